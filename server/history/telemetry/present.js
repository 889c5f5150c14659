// A series as the API returns it.
import { isoTime } from '#server/platform/http/range.js'
import { withFigures } from './figures.js'
import { START } from './samples.js'
import { SLOT_MS, SLOT_S } from './tiers.js'

const timeOf = (slot) => isoTime(slot * SLOT_MS)

function pointsOf(buckets, stepS) {
  const { table, columns } = buckets
  const points = []
  for (let row = 0; row < table.length; row += columns.width) {
    if (buckets.isEmpty(row)) continue
    const point = withFigures({ at: timeOf(table[row + START]) }, buckets, row)
    // A point names its resolution only if that is coarser than the step.
    if (point.resolutionS <= stepS) point.resolutionS = undefined
    points.push(point)
  }
  return points
}

/** `range` and `step` are in slots. */
export function presentSeries({ subject, range, step, timezone, buckets }) {
  const stepS = step * SLOT_S
  const { resolutionS, ...totals } = withFigures({}, buckets.total(), 0)
  totals.rxBytes ??= 0
  totals.txBytes ??= 0
  return {
    subjectId: subject.key,
    from: timeOf(range.from),
    to: timeOf(range.to),
    stepS,
    resolutionS: Math.max(resolutionS, range.finest.step * SLOT_S),
    timezone,
    points: pointsOf(buckets, stepS),
    totals
  }
}
