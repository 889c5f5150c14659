import { chunksOf, upsertRows } from '#server/platform/db/bulk.js'

// After a roam the old access point lists the client for minutes more. Such an
// entry counts as neither presence nor signal.

const KEY = ['deviceId', 'mac', 'joinedAt']

const keyOf = (deviceId, { mac, joinedAt }) => `${deviceId} ${mac} ${joinedAt}`

export async function loadStaleStations(trx, deviceIds) {
  const stored = await trx('stale_stations').whereIn('deviceId', deviceIds)
  const staleTimes = new Map()
  const affected = new Set()
  function remember(entry) {
    staleTimes.set(keyOf(entry.deviceId, entry), entry.staleAt)
    affected.add(entry.mac)
  }
  stored.forEach(remember)

  return {
    /** When the client of a listing joined elsewhere, or Infinity. */
    staleAt: (deviceId, listing) =>
      (affected.has(listing.mac) && staleTimes.get(keyOf(deviceId, listing))) ||
      Infinity,

    async add(superseded) {
      superseded.forEach(remember)
      const listed = superseded.filter((entry) => entry.stillListed)
      if (listed.length === 0) return
      // The old access point may have been forgotten since.
      const existing = await trx('devices')
        .whereIn('id', [...new Set(listed.map((entry) => entry.deviceId))])
        .pluck('id')
      const rows = new Map()
      for (const { deviceId, mac, joinedAt, staleAt } of listed) {
        if (!existing.includes(deviceId)) continue
        const row = { deviceId, mac, joinedAt, staleAt }
        rows.set(keyOf(deviceId, row), row)
      }
      await upsertRows(trx, 'stale_stations', [...rows.values()], KEY)
    },

    /** Forgets the entries that `devices`, a Map by id, no longer list. */
    async prune(devices) {
      const isGone = ({ deviceId, mac, joinedAt }) =>
        devices.has(deviceId) &&
        ![...devices.get(deviceId).state.listings.values()].some(
          (listing) => listing.mac === mac && listing.joinedAt === joinedAt
        )
      for (const gone of chunksOf(stored.filter(isGone))) {
        const keys = gone.map((row) => KEY.map((column) => row[column]))
        await trx('stale_stations')
          .whereIn('deviceId', [...new Set(gone.map((row) => row.deviceId))])
          .whereIn(KEY, keys)
          .delete()
      }
    }
  }
}
