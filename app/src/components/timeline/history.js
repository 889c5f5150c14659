// Turns the server's answers into stretches of time ({ from, to } in ms).
import { RANGES } from '#rules/ranges.js'
import { cutTo, uncovered } from 'components/charts/stretches'
import { lengthOf } from 'components/charts/timeWindow'
import { LEFT } from './eventTypes'

// The newest report may still be on its way, which is not a gap.
const REPORT_DELAY_MS = 45_000

export const stretchOf = (item) => ({
  ...item,
  from: Date.parse(item.from),
  to: Date.parse(item.to)
})

/** Bits a second over the time that was measured, never over gaps. */
const rateOf = (bytes, coveredS) =>
  bytes == null || !coveredS ? null : (bytes * 8) / coveredS

const withRates = (figures) => ({
  ...figures,
  rxBps: rateOf(figures.rxBytes, figures.coveredS),
  txBps: rateOf(figures.txBytes, figures.coveredS)
})

export function samplesOf({ points, stepS, to }) {
  const starts = points.map((point) => Date.parse(point.at))
  return points.map((point, index) => {
    const from = starts[index]
    const length = Math.max(stepS, point.resolutionS ?? 0) * 1000
    // A day is an hour longer when the clocks go back.
    const slack = length >= RANGES['24h'] ? RANGES['1h'] : 0
    const next = starts[index + 1] ?? Date.parse(to)
    const end = next <= from + length + slack ? next : from + length
    return { ...withRates(point), from, to: end }
  })
}

const EXPLAINED = ['away', 'offline', 'unobserved']

/** Where there are no samples, and why: away, offline, unobserved or unmeasured. */
function gapsOf(samples, spans, window) {
  const isPending = (hole) =>
    hole.to === window.to && lengthOf(hole) < REPORT_DELAY_MS
  return uncovered(samples, window).flatMap((hole) => {
    const unknown = uncovered(spans, hole).map((part) => ({
      ...part,
      state: 'unobserved'
    }))
    const parts = [...cutTo(spans, hole), ...unknown]
      .sort((a, b) => a.from - b.from)
      .map(({ from, to, state }) => ({
        from,
        to,
        state: EXPLAINED.includes(state) ? state : 'unmeasured'
      }))
    return window.endsNow ? parts.filter((part) => !isPending(part)) : parts
  })
}

function markOf({ at, to, types, eventId, leftNormally = 0 }) {
  const counts = Object.entries({
    ...types,
    disconnect: types.disconnect - leftNormally,
    [LEFT]: leftNormally
  })
  return stretchOf({
    from: at,
    to,
    eventId,
    types: Object.fromEntries(counts.filter(([, count]) => count > 0))
  })
}

/** Whether a context item only says what the subject's own band shows. */
export const restatesBand = (kind, { type }) =>
  type === { site: 'wanDown', device: 'offline' }[kind]

export function readHistory(telemetry, timeline, now) {
  const samples = samplesOf(telemetry)
  const spans = timeline.spans.map(stretchOf)
  // The two answers are made apart, and nothing is known outside either one.
  const [measured, narrated] = [telemetry, timeline].map(stretchOf)
  const to = Math.min(measured.to, narrated.to, now)
  const known = {
    from: Math.max(measured.from, narrated.from),
    to,
    endsNow: now - to < REPORT_DELAY_MS
  }
  return {
    samples,
    spans,
    gaps: gapsOf(samples, spans, known),
    marks: timeline.marks.map(markOf),
    context: timeline.context.map((item) =>
      stretchOf({ ...item, to: item.to ?? timeline.to })
    ),
    stepMs: telemetry.stepS * 1000,
    resolutionMs: telemetry.resolutionS * 1000,
    totals: withRates(telemetry.totals),
    summary: timeline.summary
  }
}
