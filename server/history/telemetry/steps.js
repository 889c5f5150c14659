// Chooses a chart's buckets.
import { DateTime } from 'luxon'
import {
  DAY_SLOTS,
  HOUR_SLOTS,
  MINUTE_SLOTS,
  SLOT_MS,
  TIERS,
  ceilTo,
  floorTo
} from './tiers.js'

const CLOCK_STEPS = [
  ...[1, 2, 3],
  ...[1, 2, 5, 10, 15, 30].map((minutes) => minutes * MINUTE_SLOTS),
  ...[1, 2, 4, 6, 12].map((hours) => hours * HOUR_SLOTS)
]

// `step` is nominal: these follow the site's calendar, clock changes included.
const CALENDAR_STEPS = [
  { unit: 'day', step: DAY_SLOTS },
  { unit: 'week', step: 7 * DAY_SLOTS },
  { unit: 'month', step: 30 * DAY_SLOTS }
]

function clockEdges({ from, to }, step) {
  const edges = [from]
  for (let edge = floorTo(from, step) + step; edge < to; edge += step) {
    edges.push(edge)
  }
  return [...edges, to]
}

function calendarEdges({ from, to }, unit, zone) {
  const edges = [from]
  let time = DateTime.fromMillis(from * SLOT_MS, { zone })
  for (;;) {
    time = time.plus({ [unit]: 1 }).startOf(unit)
    const edge = Math.ceil(time.toMillis() / SLOT_MS)
    if (!(edge < to)) return [...edges, to]
    edges.push(edge)
  }
}

function chooseEdges(range, maxPoints, zone) {
  const { from, to, finest } = range
  const step = CLOCK_STEPS.find(
    (size) =>
      size >= finest.step &&
      ceilTo(to, size) - floorTo(from, size) <= size * maxPoints
  )
  if (step) return { step, edges: clockEdges(range, step) }

  for (const { unit, step } of CALENDAR_STEPS) {
    const isLast = unit === 'month'
    if (to - from > (step + HOUR_SLOTS) * maxPoints && !isLast) continue
    const edges = calendarEdges(range, unit, zone)
    if (edges.length - 1 <= maxPoints || isLast) return { step, edges }
  }
}

/**
 * The finest `step` that gives at most `maxPoints` buckets, their `edges`, and
 * the coarsest `tier` whose points never straddle one.
 */
export function planBuckets(range, maxPoints, zone) {
  const { step, edges } = chooseEdges(range, maxPoints, zone)
  const inner = edges.slice(1, -1)
  const tier = TIERS.findLast(
    (each) =>
      each === range.finest || inner.every((edge) => edge % each.step === 0)
  )
  return { step, edges, tier }
}
