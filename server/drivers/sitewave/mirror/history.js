// The copy of a site's clients and events.
import { insertRows, upsertRows } from '#server/db/bulk.js'
import { SEEN_OF_CLIENT } from '#server/link/configuration.js'
import { rowCodec } from '#server/link/rows.js'
import { unusable } from '../client.js'
import { inSite, takeRows } from './rows.js'

const MOST_CLIENTS = 150_000
const CLIENT_KEY = ['siteId', 'mac']

export async function storeClients(copy, { clients, presence }) {
  const { db, site } = copy
  if (clients.length === 0) return
  const { names: edited } = await rowCodec(db, 'clients', [
    'mac',
    ...SEEN_OF_CLIENT
  ])
  const seen = await takeRows(copy, 'clients', clients, edited)
  await upsertRows(db, 'clients', inSite(copy, seen), CLIENT_KEY)

  const macs = new Set(seen.map(({ mac }) => mac))
  const known = presence.filter(({ mac }) => macs.has(mac))
  const places = await takeRows(copy, 'client_presence', known)
  await upsertRows(db, 'client_presence', inSite(copy, places), CLIENT_KEY)

  const [{ count }] = await db('clients')
    .where({ siteId: site.id })
    .count({ count: '*' })
  if (count > MOST_CLIENTS) {
    throw unusable(`a site has more than ${MOST_CLIENTS} clients.`)
  }
}

/** An event that changed keeps its id here, since links name events by it. */
export async function storeEvents(copy, { events, removedEventIds }) {
  const { db, site } = copy
  if (removedEventIds.length > 0) {
    await db('events')
      .where({ siteId: site.id })
      .whereNotNull('remoteId')
      .whereIn('remoteId', removedEventIds)
      .delete()
  }
  if (events.length === 0) return
  const sent = events.map((event) => ({ ...event, remoteId: event.id }))
  const rows = await takeRows(copy, 'events', sent, ['id'])
  const assignments = Object.keys(rows[0]).map(
    (name) => `"${name}" = excluded."${name}"`
  )
  await insertRows(
    db,
    'events',
    inSite(copy, rows),
    `on conflict ("siteId", "remoteId") where "remoteId" is not null
     do update set ${assignments}`
  )
}
