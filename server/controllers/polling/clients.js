import { DAY } from '#rules/time.js'
import { indexBy } from '#server/platform/collections.js'
import { insertRows } from '#server/platform/db/bulk.js'
import { differences, inSite } from './writes.js'

// A controller may remember every passing phone for ever.
const RECENT_MS = 31 * DAY

const isWorthListing = ({ name, blocked, seenAt }, now) =>
  name || blocked || seenAt === null || now - seenAt < RECENT_MS

/** Names and blocks as they are before the controller is asked, so that an edit made meanwhile is kept. */
export async function loadClients({ db, site }) {
  const rows = await db('clients').where({ siteId: site.id })
  return indexBy(rows, (row) => row.mac)
}

async function updateClient(
  { timeline, clock, brand, site },
  trx,
  row,
  changes
) {
  const { mac, revision } = row
  const isEdit = 'name' in changes || 'blocked' in changes
  const updated = await trx('clients')
    .where({ siteId: site.id, mac, revision })
    .update({ ...changes, revision: revision + Number(isEdit) })
  if (!updated || !('blocked' in changes)) return
  await timeline.record(trx, [
    {
      siteId: site.id,
      at: clock.now(),
      kind: changes.blocked ? 'blocked' : 'unblocked',
      mac,
      actorName: `Someone in ${brand}`
    }
  ])
}

/**
 * Takes over what the controller says of `clients`. `rows` is from `loadClients`, and
 * `editsOf(client)` picks the name and block, from a list that can be trusted with them.
 */
export async function storeClients(job, rows, clients, editsOf = () => ({})) {
  const now = job.clock.now()
  const added = []
  const changed = []
  for (const client of clients) {
    const { mac, hostname, ip } = client
    const row = rows.get(mac)
    if (row) {
      const changes = differences(
        { ...row, blocked: Boolean(row.blocked) },
        {
          hostname: hostname ?? undefined,
          ip: ip ?? undefined,
          ...editsOf(client)
        }
      )
      if (changes) changed.push({ row, changes })
    } else if (isWorthListing(client, now)) {
      const { name, blocked = false } = {
        name: client.name,
        ...editsOf(client)
      }
      const firstSeenAt = Math.min(client.firstSeenAt ?? now, now)
      const siteId = job.site.id
      added.push({ siteId, mac, name, hostname, ip, blocked, firstSeenAt })
    }
  }
  if (added.length + changed.length === 0) return
  await inSite(job, async (trx) => {
    await insertRows(trx, 'clients', added, 'on conflict do nothing')
    for (const { row, changes } of changed) {
      await updateClient(job, trx, row, changes)
    }
  })
}
