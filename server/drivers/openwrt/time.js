// A device's clock may be years off, but its uptime is steady. Every time is therefore
// the moment of its boot, on the server's clock, plus an uptime.
import { MINUTE, SECOND } from '#rules/time.js'

// Crystals drift by less than this.
const MAX_DRIFT = 0.0002
// No request is this long on its way, so the server's clock was set or the device slept.
const MAX_DELAY_MS = MINUTE

const clamp = (value, min, max) => Math.min(Math.max(value, min), max)

/**
 * Delay on the way makes a boot look later than it was, so the earliest estimate wins,
 * and moves later only as fast as clocks drift. `last` is null for a new boot.
 */
export function estimateBoot(request, receivedAt, last) {
  const estimate = receivedAt - request.uptimeMs
  if (!last || estimate - last.bootAt > MAX_DELAY_MS) return estimate
  const drift = Math.max(0, request.uptimeMs - last.sentUptimeMs) * MAX_DRIFT
  return Math.min(estimate, last.bootAt + Math.ceil(drift))
}

export const reportTime = (report, { bootAt, previousAt, receivedAt }) =>
  clamp(bootAt + report.uptimeMs, (previousAt ?? -Infinity) + 1, receivedAt)

// The report's clock has whole seconds, so a line may seem up to this much newer than it.
const CLOCK_STEP_MS = SECOND
// The log is read last, and a slow device takes a while to get there.
const READING_MS = 3 * SECOND

/**
 * Gives each log line an `at` between `since` and the report's own, in order. If the clock
 * was set meanwhile, as NTP does after a boot, earlier lines fit the previous report's clock.
 */
export function timeLogLines(lines, { at, clockMs, since, previous }) {
  const offsets = [at - clockMs]
  if (previous) offsets.push(previous.at - previous.clockMs)
  const fits = (time) =>
    time >= since - CLOCK_STEP_MS && time <= at + CLOCK_STEP_MS + READING_MS
  let earliest = Math.min(since, at)
  return lines.map(({ time, text }) => {
    const offset = offsets.find((other) => fits(time + other)) ?? offsets[0]
    earliest = clamp(Math.round(time + offset), earliest, at)
    return { at: earliest, text }
  })
}
