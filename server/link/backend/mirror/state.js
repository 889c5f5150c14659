// The copy of a site's devices and how they are now. Each part comes whole.
import { chunksOf, insertRows, upsertRows } from '#server/platform/db/bulk.js'
import { forgetEquipmentAsClients } from '#server/history/live/own-equipment.js'
import { KEPT_OF_DEVICE } from '#server/link/on-site/changes.js'
import { storedClaim } from '../orders.js'
import { inSite, takeRows } from './rows.js'

// More than the way here can explain.
const CLOCK_TOLERANCE_MS = 15_000

const deviceIdsOf = ({ db, site }) =>
  db('devices').where({ siteId: site.id }).pluck('id')

async function storeDevices(copy, sent) {
  const { db, site } = copy
  const rows = await takeRows(copy, 'devices', sent, KEPT_OF_DEVICE)
  const wanted = new Set(rows.map(({ id }) => id))
  const gone = (await deviceIdsOf(copy)).filter((id) => !wanted.has(id))
  for (const ids of chunksOf(gone)) {
    await db('devices').where({ siteId: site.id }).whereIn('id', ids).delete()
  }
  const devices = rows.map((row) => ({
    ...row,
    keyHash: null,
    claimKeyHash: storedClaim(row.id, row.claimKeyHash)
  }))
  await upsertRows(db, 'devices', inSite(copy, devices), ['id'])
}

/** Only rows about the site's own devices are taken. */
async function takeOwn(copy, table, sent) {
  const own = new Set(await deviceIdsOf(copy))
  const rows = await takeRows(copy, table, sent)
  return rows.filter(({ deviceId }) => own.has(deviceId))
}

async function storeParts(copy, sent) {
  const { db, site } = copy
  const own = db('devices').where({ siteId: site.id }).select('id')
  await db('device_parts').whereIn('deviceId', own).delete()
  await insertRows(
    db,
    'device_parts',
    await takeOwn(copy, 'device_parts', sent)
  )
  // The link carries no removal of a client.
  await forgetEquipmentAsClients(db, site.id)
}

async function storeStatuses(copy, sent) {
  // Our clock says when a device is overdue, even if the controller's is wrong.
  const skewMs = Math.abs(copy.skewMs) > CLOCK_TOLERANCE_MS ? copy.skewMs : 0
  const rows = (await takeOwn(copy, 'device_status', sent)).map((row) => ({
    ...row,
    overdueAt: row.overdueAt && row.overdueAt + Math.round(skewMs)
  }))
  await upsertRows(copy.db, 'device_status', inSite(copy, rows), ['deviceId'])
}

async function storeWan(copy, sent) {
  const rows = await takeRows(copy, 'site_status', sent)
  await upsertRows(copy.db, 'site_status', inSite(copy, rows), ['siteId'])
}

export async function storeState(copy, { devices, parts, statuses, wan }) {
  if (devices) await storeDevices(copy, devices)
  if (parts) await storeParts(copy, parts)
  if (statuses) await storeStatuses(copy, statuses)
  if (wan) await storeWan(copy, wan)
}
