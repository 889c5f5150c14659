import { randomUUID } from 'node:crypto'
import { HOUR, MINUTE } from '#rules/time.js'
import { indexBy } from '#server/platform/collections.js'
import { differences, inSite } from './writes.js'

// A controller that is starting may list only some of its devices.
const FORGET_AFTER_MS = HOUR
// It may go on calling a device pending for a moment after it was told to adopt it.
const ADOPTION_DELAY_MS = MINUTE

function columnsOf(device, row, now) {
  const { abilities, ...identity } = device.identity
  const isBeingAdopted =
    row?.adoptedAt && now - row.adoptedAt < ADOPTION_DELAY_MS
  const isPending = device.state === 'pending' && !isBeingAdopted
  const columns = {
    name: device.name,
    adoption: isPending ? 'pending' : 'adopted',
    updating: device.isUpdating,
    silentSince:
      device.state === 'offline'
        ? (row?.silentSince ?? device.seenAt ?? now)
        : null
  }
  // Once it reports, live keeps these current.
  if (row && device.state === 'online') return columns
  return row?.adoption === 'adopted'
    ? columns
    : { ...columns, ...identity, abilities: JSON.stringify(abilities) }
}

async function forgetUnlisted({ live, clock, site }, trx, unlisted) {
  if (unlisted.length === 0) return
  const states = await live.devices(trx, [site.id])
  const longAgo = clock.now() - FORGET_AFTER_MS
  const gone = unlisted.filter(
    ({ id }) => (states.get(id)?.lastContactAt ?? 0) < longAgo
  )
  for (const { id } of gone) await trx('devices').where({ id }).delete()
}

/** Makes the site's devices those that the controller lists. Returns their rows by MAC. */
export function storeDevices(job, devices) {
  const { clock, site } = job
  const now = clock.now()
  return inSite(job, async (trx) => {
    const load = async () =>
      indexBy(await trx('devices').where({ siteId: site.id }), (r) => r.serial)
    const rows = await load()
    for (const device of devices) {
      const row = rows.get(device.mac)
      const columns = columnsOf(device, row, now)
      rows.delete(device.mac)
      if (!row) {
        await trx('devices').insert({
          ...columns,
          id: randomUUID(),
          siteId: site.id,
          serial: device.mac,
          createdAt: now
        })
      } else if (
        differences({ ...row, updating: Boolean(row.updating) }, columns)
      ) {
        await trx('devices').where({ id: row.id }).update(columns)
      }
    }
    if (devices.length > 0) await forgetUnlisted(job, trx, [...rows.values()])
    return load()
  })
}
