// What a timeline keeps in the URL: `range`, or `from` and `to`; the pinned
// time `at`; the chosen `event`; and the list's filter, `show`.
import {
  DEFAULT_RANGE,
  LONGEST_RANGE_MS,
  RANGES,
  SHORTEST_RANGE_MS
} from '#rules/ranges.js'
import { around, clamp, lengthOf } from 'components/charts/timeWindow'

export const timeText = (at) => new Date(at).toISOString().replace('.000', '')

function timeIn(text) {
  const at = /^\d{4}-/.test(text) ? Date.parse(text) : NaN
  return Number.isNaN(at) ? null : at
}

/** Anything that makes no sense is left out, so a mangled link still opens. */
export function readAddress(params) {
  const [from, to, pinnedAt] = [params.from, params.to, params.at].map(timeIn)
  const isFixed = from != null && to != null && to > from
  const length = clamp(to - from, SHORTEST_RANGE_MS, LONGEST_RANGE_MS)
  return {
    range: Object.hasOwn(RANGES, params.range) ? params.range : DEFAULT_RANGE,
    fixed: isFixed ? { from: to - length, to } : null,
    pinnedAt,
    eventId: params.event
  }
}

export const rangeParams = (range) => ({
  range: range === DEFAULT_RANGE ? undefined : range,
  from: undefined,
  to: undefined
})

export function fixedParams(window) {
  const toSecond = (at) => timeText(Math.round(at / 1000) * 1000)
  return { from: toSecond(window.from), to: toSecond(window.to) }
}

/** A window that has come back to a named range follows the clock again. */
export function windowParams(window, now) {
  const isNear = (a, b) => Math.abs(a - b) < lengthOf(window) / 200
  const range = Object.keys(RANGES).find((name) =>
    isNear(RANGES[name], lengthOf(window))
  )
  return range && isNear(window.to, now)
    ? rangeParams(range)
    : fixedParams(window)
}

export const pinParams = (at, eventId) => ({
  at: at == null ? undefined : timeText(at),
  event: eventId ?? undefined
})

/** Opens another timeline on the hour around `at`. */
export const momentParams = (at, eventId) => ({
  ...fixedParams(around(at, RANGES['1h'])),
  ...pinParams(at, eventId)
})
