import { groupBy } from '#server/platform/collections.js'
import { Buckets } from './buckets.js'
import { bitsPerSecond } from './figures.js'
import { KINDS, RX, TX } from './kinds.js'
import { SUMS } from './summaries.js'
import { RAW, SITE_KEY, TIERS, floorTo, shardOf, slotFrom } from './tiers.js'

const POINTS = 48

/** Equal buckets on a tier's grid. The last one stretches to the range's end. */
function planSparkline(fromMs, toMs) {
  const to = slotFrom(toMs)
  const width = Math.max(1, Math.round((to - slotFrom(fromMs)) / POINTS))
  const tier = TIERS.findLast(({ step }) => width % step === 0)
  const from = floorTo(to, tier.step) - POINTS * width
  const starts = Array.from({ length: POINTS }, (_, n) => from + n * width)
  return { tier, from, to, edges: [...starts, to] }
}

function meanRates({ table, columns }) {
  return Array.from({ length: POINTS }, (_, index) => {
    const row = index * columns.width
    let bytesPerSlot = null
    for (const field of [RX, TX]) {
      const slots = table[row + columns.known + field]
      if (slots) bytesPerSlot += table[row + SUMS + field] / slots
    }
    return bytesPerSlot === null ? null : bitsPerSecond(bytesPerSlot)
  })
}

/**
 * Each site's mean traffic, both ways together, in bit/s. It leaves out the
 * minutes that wait in the inbox, except for a site that has only just begun
 * (or resumed) reporting and would otherwise look silent.
 */
export async function sparklines({ db }, siteIds, fromMs, toMs) {
  const { tier, from, to, edges } = planSparkline(fromMs, toMs)
  const chunks = await db('series_sites')
    .crossJoin('series_chunks')
    .select('siteId', 'start', 'data')
    .whereIn('siteId', siteIds)
    .where('siteKey', db.ref('key'))
    .where({ level: tier.level, shard: shardOf(tier, SITE_KEY) })
    .whereBetween('start', [floorTo(from, tier.window), to - 1])
  const current = await db('series_sites')
    .whereIn('siteId', siteIds)
    .where('foldedTo', '>=', to - 2 * RAW.window)
    .pluck('siteId')
  const isCurrent = new Set(current)
  const unfolded = await db('series_inbox')
    .select('siteId', 'start', 'equipment as data')
    .whereIn(
      'siteId',
      siteIds.filter((siteId) => !isCurrent.has(siteId))
    )
    .whereBetween('start', [floorTo(to, RAW.window) - 2 * RAW.window, to - 1])

  const chunksBySite = groupBy(chunks, (row) => row.siteId)
  const unfoldedBySite = groupBy(unfolded, (row) => row.siteId)
  return new Map(
    siteIds.map((siteId) => {
      const buckets = new Buckets(KINDS.site, edges)
      const chunks = chunksBySite.get(siteId) ?? []
      buckets.addSegment({ tier, from, to, chunks }, SITE_KEY)
      buckets.addInbox(
        groupBy(unfoldedBySite.get(siteId) ?? [], (row) => row.start),
        null
      )
      return [siteId, meanRates(buckets)]
    })
  )
}
