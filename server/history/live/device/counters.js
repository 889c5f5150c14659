const WRAP = 2 ** 32
// More than a 32-bit counter's hardware carries, and than one Wi-Fi client moves.
const FASTEST_BYTES_PER_S = 150e6
// A fall this close to the top of the range is a wrap, whatever else is known.
const NEAR_WRAP_BYTES = WRAP / 32

export const NO_TRAFFIC_KNOWN = Object.freeze({ rxBytes: null, txBytes: null })

export const hasCounters = (reading) =>
  reading?.rxCounter != null && reading.txCounter != null

const wrappedBytes = ([before, after]) => WRAP - before + after

function couldWrap(pair, seconds) {
  const limit = Math.min(WRAP / 2, FASTEST_BYTES_PER_S * seconds)
  return pair[0] < WRAP && wrappedBytes(pair) <= limit
}

/** The traffic of counters that are known to have started from zero. */
export const trafficFromZero = (reading) =>
  hasCounters(reading)
    ? { rxBytes: reading.rxCounter, txBytes: reading.txCounter }
    : NO_TRAFFIC_KNOWN

/** Whether a new association could have moved this much in `seconds`. */
export const couldHaveMoved = (reading, seconds) =>
  Math.max(reading.rxCounter, reading.txCounter) <=
  FASTEST_BYTES_PER_S * seconds

/**
 * The bytes between two readings of `{ rxCounter, txCounter }`, with `wasReset`
 * if they started again. `mayHaveReset` says that a reset could have gone
 * unnoticed. When a wrap and a reset cannot be told apart, the bytes are null.
 */
export function trafficBetween(before, after, { seconds, mayHaveReset }) {
  if (!hasCounters(before) || !hasCounters(after)) return NO_TRAFFIC_KNOWN
  const rxBytes = after.rxCounter - before.rxCounter
  const txBytes = after.txCounter - before.txCounter
  if (rxBytes >= 0 && txBytes >= 0) return { rxBytes, txBytes }

  const fallen = [
    [before.rxCounter, after.rxCounter],
    [before.txCounter, after.txCounter]
  ].filter(([earlier, later]) => later < earlier)
  if (!fallen.every((pair) => couldWrap(pair, seconds))) {
    return { ...trafficFromZero(after), wasReset: true }
  }
  // A reset lowers both counters, and a wrap nearly always only one.
  const looksLikeWrap =
    fallen.length === 1 ||
    fallen.every((pair) => wrappedBytes(pair) <= NEAR_WRAP_BYTES)
  if (mayHaveReset || !looksLikeWrap) return NO_TRAFFIC_KNOWN
  return {
    rxBytes: rxBytes < 0 ? rxBytes + WRAP : rxBytes,
    txBytes: txBytes < 0 ? txBytes + WRAP : txBytes
  }
}

export function setCounters(reading, value) {
  reading.rxCounter = reading.txCounter = value
}

/** Counters start from zero at a restart, and mean nothing across a silence. */
export function rebaseInterfaces({ ports = [], wan }, { counted, restarted }) {
  if (counted && !restarted) return
  for (const reading of wan ? [wan, ...ports] : ports) {
    setCounters(reading, counted ? 0 : null)
  }
}

/** A driver that follows counters itself gives a reading its `traffic` since the last report. */
export const statedTraffic = ({ traffic }, step) =>
  step.counted ? traffic : NO_TRAFFIC_KNOWN

/** The traffic of a port or an uplink during a step. */
export function interfaceTraffic(before, after, step) {
  if (after.traffic) return statedTraffic(after, step)
  const { rxBytes, txBytes } = trafficBetween(before, after, step)
  return { rxBytes, txBytes }
}

/** Adds numbers of which either may be unknown. */
const addKnown = (a, b) => (a == null ? (b ?? null) : a + (b ?? 0))

export const addTraffic = (a, b) => ({
  rxBytes: addKnown(a?.rxBytes, b?.rxBytes),
  txBytes: addKnown(a?.txBytes, b?.txBytes)
})

/** What one end of a cable sent, the other received. */
export const fromOtherEnd = ({ rxBytes, txBytes }) => ({
  rxBytes: txBytes,
  txBytes: rxBytes
})
