import { SECOND } from '#rules/time.js'
import { hasCounters, setCounters } from './counters.js'

// A client's counters go when it does, between two reports. The kernel states them once more
// as it removes the client, a few seconds later at most. Until then the client is a leaver.

const COUNTED_WITHIN_MS = 30 * SECOND

export function addLeaver(leavers, listing, leftAt) {
  if (!hasCounters(listing)) return
  const { mac, band, rxCounter, txCounter } = listing
  leavers.push({ mac, band, rxCounter, txCounter, leftAt })
}

/** Takes a `counted` event. A client that starts its join again is removed while still `listed`. */
export function countLastBytes(leavers, event, listed) {
  const { mac, band, rxCounter, txCounter } = event
  const isWaiting = (leaver) =>
    leaver.mac === mac && !leaver.traffic && (!band || leaver.band === band)
  if (!leavers.some(isWaiting) && hasCounters(listed)) {
    addLeaver(leavers, listed, event.at)
    // The report's own reading may be from before the removal or after it.
    setCounters(listed, null)
  }
  const leaver = leavers.findLast(isWaiting)
  if (!leaver) return
  leaver.traffic = {
    rxBytes: Math.max(0, rxCounter - leaver.rxCounter),
    txBytes: Math.max(0, txCounter - leaver.txCounter)
  }
}

/** The traffic that is ready for a sample, and the leavers that are still `waiting`. */
export const settleLeavers = (leavers, at) => ({
  departed: leavers
    .filter(({ traffic }) => traffic)
    .map(({ mac, traffic }) => ({ mac, ...traffic })),
  waiting: leavers.filter(
    ({ traffic, leftAt }) => !traffic && at - leftAt <= COUNTED_WITHIN_MS
  )
})
