import { MINUTE } from '#rules/time.js'

const UNKNOWN = Object.freeze({ rxBytes: null, txBytes: null })

// A client appears in a controller's list up to two minutes after it joined.
const LISTING_DELAY_S = 120
const KEPT_MS = 30 * MINUTE

function trafficBetween(before, after, seconds) {
  const { rxCounter, txCounter, uptimeS } = after
  if (rxCounter === null || txCounter === null) return UNKNOWN
  const isYoung =
    seconds !== null && uptimeS !== null && uptimeS <= seconds + LISTING_DELAY_S
  const fromZero = { rxBytes: rxCounter, txBytes: txCounter }
  if (before?.rxCounter == null || before.txCounter === null) {
    return isYoung ? fromZero : UNKNOWN
  }
  const rxBytes = rxCounter - before.rxCounter
  const txBytes = txCounter - before.txCounter
  if (rxBytes < 0 || txBytes < 0) return isYoung ? fromZero : UNKNOWN
  // Some versions restart a client's uptime at a roam, but not its counters.
  return { rxBytes, txBytes }
}

/**
 * Turns running counters into bytes per report. A client's are followed across the
 * site, since they may run on after a roam. It is only in memory: after a restart
 * of ours the first report has no traffic, and nothing is counted twice.
 */
export function createMeter() {
  const readings = new Map()
  return {
    /** `at` is the time of the reading's report, and `seconds` the time since the one before, if any. */
    take(key, { rxCounter, txCounter, uptimeS }, { at, seconds }) {
      const reading = { rxCounter, txCounter, uptimeS, at }
      const before = readings.get(key)
      readings.set(key, reading)
      return trafficBetween(before, reading, seconds)
    },
    prune(now) {
      for (const [key, { at }] of readings) {
        if (now - at > KEPT_MS) readings.delete(key)
      }
    }
  }
}
