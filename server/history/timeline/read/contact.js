import { groupBy } from '#server/platform/collections.js'
import { inOrder, notesOf } from '../store/rows.js'
import { clip, intersect } from './intervals.js'

// When each device was heard from. A silence is stored only once it has ended
// without a backfill, so one that is still going on is worked out here.

export const loadContact = (db, siteId) =>
  db('device_status')
    .where({ siteId })
    .whereNotNull('lastAt')
    .orderBy('deviceId')
    .select('deviceId', 'firstAt', 'lastAt', 'overdueAt')

/** An `offline` event for each device that is silent now. Their ids sort below stored ones. */
export function ongoingSilences(siteId, contact, now) {
  return contact
    .map((device, index) => ({ ...device, id: -1 - index }))
    .filter(({ overdueAt }) => overdueAt < now)
    .map(({ id, deviceId, lastAt }) => ({
      id,
      siteId,
      at: lastAt,
      type: 'offline',
      deviceId,
      data: { ongoing: true }
    }))
}

const NEVER_SILENT = []
const NEVER_HEARD = [{ from: -Infinity, to: Infinity }]

/**
 * `of(deviceId)` lists a device's silences, the time before its first report
 * included. `ofSite` lists when no device at all was heard, from `firstAt` on.
 */
export async function loadSilences(db, siteId, from, now) {
  const contact = await loadContact(db, siteId)
  const returns = await inOrder(
    notesOf(db, siteId).where('at', '>', from).where({ type: 'online' })
  ).select('at', 'deviceId', 'data')
  const returnsOf = groupBy(returns, (row) => row.deviceId)

  const byDevice = new Map()
  for (const { deviceId, firstAt, lastAt, overdueAt } of contact) {
    const silences = [{ from: -Infinity, to: firstAt }]
    for (const { at, data } of returnsOf.get(deviceId) ?? []) {
      const { silentSince, restarted } = JSON.parse(data)
      if (silentSince) silences.push({ from: silentSince, to: at, restarted })
    }
    if (overdueAt < now) silences.push({ from: lastAt, to: Infinity })
    byDevice.set(deviceId, silences)
  }
  const firstAt = Math.min(...contact.map((device) => device.firstAt))
  const shared = [...byDevice.values()].reduce(
    (all, silences) => intersect(all, silences),
    NEVER_HEARD
  )
  return {
    contact,
    firstAt,
    knows: (deviceId) => byDevice.has(deviceId),
    of: (deviceId) => byDevice.get(deviceId) ?? NEVER_SILENT,
    ofSite: clip(shared, { from: firstAt, to: Infinity })
  }
}
