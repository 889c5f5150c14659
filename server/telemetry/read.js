import { Buckets } from './buckets.js'
import { identityOf } from './catalog.js'
import { FIRST_GAUGE, KINDS, RX, TX } from './kinds.js'
import { START } from './samples.js'
import { timeOf } from './slot-time.js'
import { scan } from './scan.js'
import { planBuckets } from './steps.js'
import { SUMS, Summaries } from './summaries.js'
import { SLOT_S, toSlotRange } from './tiers.js'

export const DEFAULT_POINTS = 400

const bitsPerSecond = (bytesInSlot) => Math.round((bytesInSlot * 8) / SLOT_S)

/** A summary row in the API's terms, added to `point`. */
function describe({ kind, columns, table }, row, point) {
  const rxSlots = table[row + columns.known + RX]
  const txSlots = table[row + columns.known + TX]
  const peaks = row + columns.peaks
  point.coveredS = Math.max(rxSlots, txSlots) * SLOT_S
  point.rxBytes = rxSlots ? table[row + SUMS + RX] : null
  point.txBytes = txSlots ? table[row + SUMS + TX] : null
  point.rxPeakBps = rxSlots ? bitsPerSecond(table[peaks + RX]) : null
  point.txPeakBps = txSlots ? bitsPerSecond(table[peaks + TX]) : null
  for (let field = FIRST_GAUGE; field < kind.fields.length; field++) {
    const { name, scale } = kind.fields[field]
    const slots = table[row + columns.known + field]
    const tenths = (table[row + SUMS + field] * 10) / (slots * scale)
    point[name] = slots ? Math.round(tenths) / 10 + 0 : null // + 0: never -0
  }
  return point
}

function present(buckets, step) {
  const { table, columns } = buckets
  const total = new Summaries(buckets.kind)
  total.addRow(0)
  const points = []
  for (let row = 0; row < table.length; row += columns.width) {
    const resolution = table[row + columns.resolution]
    if (resolution === 0) continue
    total.addSummary(0, table, row)
    const point = describe(buckets, row, { at: timeOf(table[row + START]) })
    if (resolution > step) point.resolutionS = resolution * SLOT_S
    points.push(point)
  }
  const totals = describe(total, 0, {})
  totals.rxBytes ??= 0
  totals.txBytes ??= 0
  return { points, totals, resolution: total.table[columns.resolution] }
}

/** One subject's series between two times, in at most `maxPoints` buckets. */
export async function read(store, query) {
  const {
    siteId,
    subject,
    maxPoints = DEFAULT_POINTS,
    timezone = 'UTC'
  } = query
  const kind = KINDS[subject.kind]
  const identity = identityOf(kind, subject.key)
  const range = toSlotRange(query.from, query.to, store.clock.now())
  const { step, edges, tier } = planBuckets(range, maxPoints, timezone)

  const found = await scan(store, siteId, range, tier, { kind, identity })
  const buckets = new Buckets(kind, edges)
  for (const segment of found.segments) buckets.addSegment(segment, found.key)
  buckets.addInbox(found.inbox, identity)

  const { points, totals, resolution } = present(buckets, step)
  return {
    from: timeOf(range.from),
    to: timeOf(range.to),
    stepS: step * SLOT_S,
    resolutionS: Math.max(resolution, range.finest.step) * SLOT_S,
    timezone,
    points,
    totals
  }
}
