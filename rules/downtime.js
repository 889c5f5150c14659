// When a schedule's ranges are in force. The site's wall clock rules: minutes that
// a clock change skips never happen, and those that it repeats happen twice.
import { IANAZone } from 'luxon'
import { covers, DAY_MINUTES, WEEK_MINUTES } from './schedule.js'
import { MINUTE } from './time.js'

// 1 January 1970 was a Thursday.
const EPOCH_WEEK_MINUTE = 4 * DAY_MINUTES

// Below, a `minute` is counted from the epoch.
const offsetAt = (timezone, minute) =>
  IANAZone.create(timezone).offset(minute * MINUTE)

const weekMinuteAt = (timezone, minute) =>
  (minute + offsetAt(timezone, minute) + EPOCH_WEEK_MINUTE) % WEEK_MINUTES

/** The first minute up to `last` at which the clocks have changed, or else `last`. */
function clockChangeOr(timezone, first, last) {
  const offset = offsetAt(timezone, first)
  if (offsetAt(timezone, last) === offset) return last
  let [before, after] = [first, last]
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2)
    if (offsetAt(timezone, middle) === offset) before = middle
    else after = middle
  }
  return after
}

export const isOffAt = (ranges, timezone, ms) =>
  covers(ranges, weekMinuteAt(timezone, Math.floor(ms / MINUTE)))

/** The first time after `ms` at which the state changes, or null if it never does. */
export function nextSwitch(ranges, timezone, ms) {
  const edges = ranges.flat()
  if (edges.every((edge) => edge % WEEK_MINUTES === 0)) return null
  const wasOff = isOffAt(ranges, timezone, ms)
  let minute = Math.floor(ms / MINUTE)
  do {
    const now = weekMinuteAt(timezone, minute)
    const edge = edges.find((one) => one > now) ?? WEEK_MINUTES + edges[0]
    minute = clockChangeOr(timezone, minute, minute + edge - now)
  } while (isOffAt(ranges, timezone, minute * MINUTE) === wasOff)
  return minute * MINUTE
}

/** Each `{ at, off }` after `from`, up to and including `to`. */
export function switchesBetween(ranges, timezone, from, to) {
  const switches = []
  let at = nextSwitch(ranges, timezone, from)
  while (at !== null && at <= to) {
    switches.push({ at, off: isOffAt(ranges, timezone, at) })
    at = nextSwitch(ranges, timezone, at)
  }
  return switches
}
