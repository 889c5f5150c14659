// The shape and size of a controller's answer to an exchange.
import Joi from 'joi'
import { mac } from '#rules/schemas/common.js'
import { STORED_AS } from '#server/network/resource.js'
import { SHOWN_PARTS, cursorSchema } from '#server/link/on-site/changes.js'
import {
  MESSAGE_BYTES,
  PAGE,
  editMarkSchema
} from '#server/link/on-site/protocol.js'
import { resources } from '#server/network/index.js'
import { seriesChangesSchema } from '#server/history/telemetry/copy/schema.js'

const MOST_DEVICES = 2000
const MOST_EVENTS = PAGE.events + PAGE.journal
const MOST_CLIENTS = MOST_EVENTS + PAGE.clients

const whole = Joi.number().integer().min(0)
const time = Joi.number().min(0).max(8e15)
const word = Joi.string().max(64)
const scalar = Joi.alternatives(
  Joi.string().allow(''),
  Joi.number().unsafe(),
  Joi.boolean()
).allow(null)

/** A row. The types of its other columns are checked against the table. */
const row = (keys) => Joi.object(keys).unknown()
const rows = (most, keys) => Joi.array().items(row(keys)).max(most)

/** Text that holds JSON of this shape. */
const json = (most, shape) =>
  Joi.string()
    .max(most)
    .custom((text) => {
      Joi.assert(JSON.parse(text), shape.required(), { convert: false })
      return text
    })

// These reach lists that show other sites too, so a wrong shape must not be stored.
const abilities = row({ bands: Joi.array().items(word).required() })
const features = Joi.object().pattern(
  word,
  row({
    appliedVersion: whole.required(),
    failedVersion: whole,
    failure: scalar,
    listGaps: rows(64, { gap: word.required() })
  })
)
const equipment = row({
  ports: rows(1024),
  radios: rows(64),
  macs: Joi.array().items(mac).max(8),
  wan: row({ publicIp: scalar }).allow(null),
  wanHealth: row({
    state: Joi.valid('up', 'degraded', 'down', 'unknown').required(),
    since: time.required()
  }).allow(null)
})
const stations = Joi.array().items(Joi.array())

const stateSchema = Joi.object({
  devices: rows(MOST_DEVICES, {
    id: Joi.string().guid().lowercase().required(),
    serial: mac.required(),
    type: Joi.valid('ap', 'switch', 'router', null),
    adoption: Joi.valid('reserved', 'pending', 'adopted').required(),
    claimKeyHash: Joi.string().hex().max(64).allow(null),
    abilities: json(4096, abilities).allow(null),
    features: json(8192, features).allow(null)
  }),
  parts: rows(MOST_DEVICES * SHOWN_PARTS.length, {
    name: Joi.valid(...SHOWN_PARTS).required(),
    json: Joi.when('name', {
      is: 'equipment',
      then: json(2 ** 17, equipment).required(),
      otherwise: json(2 ** 19, stations).required()
    })
  }),
  statuses: rows(MOST_DEVICES, {
    readings: Joi.string()
      .allow('')
      .max(2 ** 17)
  }),
  wan: rows(1)
})

/** Only the type of a list's items is checked: a draft may break today's rules. */
function resourceRows({ schema, columns }) {
  function listOf(field) {
    const [{ type }] = schema.extract(field).describe().items
    return json(MESSAGE_BYTES, Joi.array().items(Joi[type]())).required()
  }
  const lists = Object.keys(columns)
    .filter((field) => columns[field] === STORED_AS.json)
    .map((field) => [field, listOf(field)])
  return Joi.array().items(row(Object.fromEntries(lists)))
}

// Filter profiles, for one, are listed with those of other sites.
const configurationSchema = row({
  resources: row(
    Object.fromEntries(resources.map((one) => [one.table, resourceRows(one)]))
  )
})

const changesSchema = Joi.object({
  state: stateSchema.required(),
  events: rows(MOST_EVENTS, {
    id: whole.required(),
    data: json(2 ** 15, Joi.object()).required()
  }).required(),
  removedEventIds: Joi.array().items(whole).max(PAGE.journal).required(),
  clients: rows(MOST_CLIENTS, { mac: mac.required() }).required(),
  presence: rows(MOST_CLIENTS, { mac: mac.required() }).required(),
  series: seriesChangesSchema.required()
})

export const answerSchema = Joi.alternatives().conditional('.startAgain', {
  is: true,
  then: Joi.object({ startAgain: true }),
  otherwise: Joi.object({
    now: time.required(),
    term: Joi.string().guid().max(36).required(),
    editMark: editMarkSchema.allow(null).required(),
    configVersion: whole.max(2e9).required(),
    configuration: configurationSchema,
    changes: changesSchema.required(),
    cursor: cursorSchema.required(),
    more: Joi.boolean().required()
  })
})
