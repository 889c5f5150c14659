// The copy of a site's clients and events.
import { packed } from '#server/history/timeline/store/rows.js'
import {
  insertRows,
  overwriting,
  upsertRows
} from '#server/platform/db/bulk.js'
import { createPacer } from '#server/platform/pacer.js'
import { columnsOfType } from '../../event-types.js'
import { tolerant } from '../../messages/fields.js'
import {
  EVENT_TYPES,
  clientSchema,
  eventSchema
} from '../../messages/history.js'
import { editedClients } from '../../stored-configuration.js'
import { checked, unusable } from '../client.js'

const MOST_CLIENTS = 150_000
const CLIENT_KEY = ['siteId', 'mac']

const eventRow = (event, siteId) =>
  packed({
    siteId,
    remoteId: event.id,
    at: event.at,
    ...columnsOfType(event.type),
    mac: event.mac,
    deviceId: event.deviceId,
    band: event.band,
    ssid: event.ssid,
    previousDeviceId: event.previousDeviceId,
    connectedAt: event.connectedAt,
    remark: event.remark,
    data: event.details ?? {}
  })

const CLIENT = tolerant(clientSchema)
const EVENT = tolerant(eventSchema)

/** Checks a page's clients and events, pausing for requests, and makes our rows of them. */
export async function prepareTimeline({ site: { id: siteId }, ids }, answer) {
  const pause = createPacer()
  async function read(schema, entries) {
    const values = []
    for (const entry of entries) {
      values.push(ids.inward.all(checked(schema, entry)))
      await pause()
    }
    return values
  }
  const clients = await read(CLIENT, answer.clients)
  const events = await read(EVENT, answer.events)
  const isKnown = ({ type }) => EVENT_TYPES.includes(type)
  const unknown = events.filter((event) => !isKnown(event))
  return {
    clients: clients.map(({ presence, ...client }) => ({ ...client, siteId })),
    presence: clients.flatMap(({ mac, presence }) =>
      presence ? { ...presence, mac, siteId } : []
    ),
    removedClients: answer.removedClients,
    events: events.filter(isKnown).map((event) => eventRow(event, siteId)),
    // One that we hold may have been changed into a type that we do not know.
    removedEvents: [...answer.removedEvents, ...unknown.map(({ id }) => id)],
    hasSkipped: unknown.length > 0
  }
}

/** An edit that the controller has yet to take must not be lost with its client. */
async function removeClients({ db, site }, macs, hasWaitingEdits) {
  for (const table of ['client_presence', 'clients']) {
    const rows = db(table).where({ siteId: site.id }).whereIn('mac', macs)
    const edited = editedClients(db, site.id).select('mac')
    await (hasWaitingEdits ? rows.whereNotIn('mac', edited) : rows).delete()
  }
}

/** `hasWaitingEdits()` is asked only if it matters. */
export async function storeClients(copy, page, hasWaitingEdits) {
  const { db, site } = copy
  const { clients, presence, removedClients } = page
  if (removedClients.length > 0) {
    await removeClients(copy, removedClients, await hasWaitingEdits())
  }
  if (clients.length === 0) return
  await upsertRows(db, 'clients', clients, CLIENT_KEY)
  await upsertRows(db, 'client_presence', presence, CLIENT_KEY)

  const [{ count }] = await db('clients')
    .where({ siteId: site.id })
    .count({ count: '*' })
  if (count > MOST_CLIENTS) {
    throw unusable(`a site has more than ${MOST_CLIENTS} clients.`)
  }
}

/** An event that changed keeps its id here, since links name events by it. */
export async function storeEvents({ db, site }, { events, removedEvents }) {
  if (removedEvents.length > 0) {
    await db('events')
      .where({ siteId: site.id })
      .whereNotNull('remoteId')
      .whereIn('remoteId', removedEvents)
      .delete()
  }
  if (events.length === 0) return
  await insertRows(
    db,
    'events',
    events,
    `on conflict ("siteId", "remoteId") where "remoteId" is not null
     ${overwriting(Object.keys(events[0]))}`
  )
}
