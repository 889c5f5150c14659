// The copy of a site's clients and events.
import {
  insertRows,
  overwriting,
  upsertRows
} from '#server/platform/db/bulk.js'
import { SEEN_OF_CLIENT } from '#server/link/on-site/configuration.js'
import { rowCodec } from '#server/link/on-site/rows.js'
import { unusable } from '../client.js'
import { inSite, takeRows } from './rows.js'

const MOST_CLIENTS = 150_000
const CLIENT_KEY = ['siteId', 'mac']

/** A page's clients and events as our rows. It needs no transaction. */
export async function takeHistory(copy, changes) {
  const take = async (...what) => inSite(copy, await takeRows(copy, ...what))
  const { names: edited } = await rowCodec(copy.db, 'clients', [
    'mac',
    ...SEEN_OF_CLIENT
  ])
  const clients = await take('clients', changes.clients, edited)
  const macs = new Set(clients.map(({ mac }) => mac))
  const presence = changes.presence.filter(({ mac }) => macs.has(mac))
  const events = changes.events.map((event) => ({
    ...event,
    remoteId: event.id
  }))
  return {
    clients,
    presence: await take('client_presence', presence),
    events: await take('events', events, ['id']),
    removedEventIds: changes.removedEventIds
  }
}

export async function storeClients({ db, site }, { clients, presence }) {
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
export async function storeEvents({ db, site }, { events, removedEventIds }) {
  if (removedEventIds.length > 0) {
    await db('events')
      .where({ siteId: site.id })
      .whereNotNull('remoteId')
      .whereIn('remoteId', removedEventIds)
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
