import { entryOf } from '#server/platform/collections.js'
import { insertRows } from '#server/platform/db/bulk.js'
import { CLIENTS, EQUIPMENT, encodePart } from './format/inbox.js'
import { DAY_SLOTS, RAW, SLOT_MS, floorTo, horizon } from './tiers.js'

function slotsOf({ sourceId, from, to }) {
  const first = from / SLOT_MS
  const resolution = (to - from) / SLOT_MS
  const isOnGrid = Number.isInteger(first) && Number.isInteger(resolution)
  if (!isOnGrid || resolution < 1 || resolution > DAY_SLOTS) {
    throw new RangeError(
      `A batch must span 10 s to 24 h on 10 s boundaries, but ${sourceId} sent ${from} to ${to}`
    )
  }
  return { first, resolution }
}

/**
 * Stores batches in the inbox as part of the caller's transaction: one row per
 * site and raw window. Slots past raw retention are dropped, because there is
 * no record left to tell them from a duplicate.
 */
export async function append(trx, batches, nowMs) {
  const oldest = horizon(RAW, nowMs)
  const piecesBySite = new Map()
  for (const batch of batches) {
    const { first, resolution } = slotsOf(batch)
    const windows = entryOf(piecesBySite, batch.siteId, () => new Map())
    for (let start = Math.max(first, oldest); start < first + resolution;) {
      const windowStart = floorTo(start, RAW.window)
      const end = Math.min(first + resolution, windowStart + RAW.window)
      entryOf(windows, windowStart, () => []).push({
        batch,
        start,
        slots: end - start,
        offset: start - first,
        resolution
      })
      start = end
    }
  }

  const rows = []
  for (const [siteId, windows] of piecesBySite) {
    for (const [start, pieces] of windows) {
      rows.push({
        siteId,
        start,
        equipment: encodePart(EQUIPMENT, pieces),
        clients: encodePart(CLIENTS, pieces)
      })
    }
  }
  await insertRows(trx, 'series_inbox', rows)
}
