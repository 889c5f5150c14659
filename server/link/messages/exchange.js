// One sync of one site: the backend's edits go down, and a page of changes comes up.
import Joi from 'joi'
import { configurationSchema } from './configuration.js'
import { devicesSchema } from './devices.js'
import {
  bigCount,
  count,
  flag,
  id,
  listOf,
  mac,
  message,
  opaque,
  orNull,
  text,
  time,
  word
} from './fields.js'
import { clientSchema, eventSchema } from './history.js'
import { featuresSchema } from './link.js'
import { orderResultSchema, orderSchema } from './orders.js'
import { PAGE } from './protocol.js'
import { CODECS, seriesSchema } from './series.js'

const MOST_EVENTS = PAGE.events + PAGE.journal
const MOST_CLIENTS = MOST_EVENTS + PAGE.clients

/** How far the backend has read. Null is the start. */
const positions = Joi.object({
  // Clients and events
  timeline: orNull(opaque),
  devices: orNull(opaque),
  series: orNull(opaque)
})

export const exchangeRequest = message({
  // The import that this backend made. With any other, it may not write.
  importId: orNull(id),
  // The history that the positions are in.
  historyId: orNull(id),
  positions: positions.default(),
  codecs: listOf(word, 64).default(Object.values(CODECS)),
  // The backend has learned features since its import, and needs their values.
  wantsConfiguration: flag.default(false),
  orders: listOf(orderSchema, PAGE.orders),
  edits: Joi.object({
    // Names the state of the backend's edits, as an ETag would.
    tag: opaque.required(),
    // Large sections are left out if the edits with this tag had them.
    previousTag: orNull(opaque),
    // Those whose values the backend holds. Anything else on site is left alone.
    features: featuresSchema,
    // Checked on its own, so that a fault in it stops nothing else.
    configuration: Joi.object().required()
  })
})

const page = message({
  now: time.required(),
  // Changes with what the controller can do.
  declarationTag: orNull(word),
  importId: id.required(),
  editTag: orNull(opaque),
  configVersion: count.required(),
  // Why neither the edits nor the orders were taken.
  refusal: orNull(text),
  orders: listOf(orderResultSchema, PAGE.orders),
  // For an import, or when asked for.
  configuration: configurationSchema,
  features: featuresSchema,
  devices: devicesSchema.default({}),
  clients: listOf(clientSchema, MOST_CLIENTS),
  removedClients: listOf(mac, PAGE.journal),
  events: listOf(eventSchema, MOST_EVENTS),
  removedEvents: listOf(bigCount, PAGE.journal),
  // Missing if the two ends have no codec in common.
  series: seriesSchema,
  historyId: id.required(),
  positions: positions.required(),
  more: Joi.object({
    timeline: flag.default(false),
    series: flag.default(false)
  }).default()
})

/** `startAgain` says that the positions are in a history that the controller no longer has. */
const orStartAgain = (otherwise) =>
  Joi.alternatives().conditional('.startAgain', {
    is: true,
    then: message({ startAgain: flag }),
    otherwise
  })

export const exchangeAnswer = orStartAgain(page)

/** The same, for a reader that checks each client and event afterwards. */
export const exchangeOutline = orStartAgain(
  page.keys({
    clients: listOf(Joi.any(), MOST_CLIENTS),
    events: listOf(Joi.any(), MOST_EVENTS)
  })
)
