import { HOUR, MINUTE, SECOND } from '#rules/time.js'

export const DEFAULT_INTERVAL_S = 10
const LEAST_PATIENCE_S = 45
const MISSED_REPORTS = 3
const USUAL_RESTART_MS = MINUTE
// The series store takes a day at most.
const LONGEST_SAMPLE_MS = 23 * HOUR

/** How long a device that reports every `intervalS` may be silent and still be online. */
export const patienceMs = (intervalS) =>
  Math.max(LEAST_PATIENCE_S, MISSED_REPORTS * intervalS) * SECOND

function hasRestarted(state, { bootId, uptimeS }) {
  if (bootId && state.bootId) return bootId !== state.bootId
  return uptimeS != null && uptimeS < state.uptimeS
}

/** False for a repeated or overtaken observation. The server's clock may have been set back. */
export function isNews(state, observation, now) {
  if (state.at === null || observation.at > state.at) return true
  const sameBoot = observation.bootId === state.bootId
  if (sameBoot) return observation.uptimeS > state.uptimeS
  return state.at > now + MINUTE
}

/**
 * What lies between a device's previous observation and this one. `watched`
 * means no silence, and `counted` that the counters' growth belongs to this step.
 */
export function stepBetween(state, observation) {
  const { at, uptimeS } = observation
  const intervalS = observation.intervalS ?? DEFAULT_INTERVAL_S
  const step = { at, intervalS, isFirst: state.at === null }
  if (step.isFirst) return { ...step, from: at - intervalS * SECOND }

  const patience = patienceMs(Math.max(intervalS, state.intervalS))
  step.previousAt = step.from = state.at
  step.watched = at - state.at <= patience
  step.restarted = hasRestarted(state, observation)
  if (step.restarted) {
    const bootAt = at - (uptimeS ?? 0) * SECOND
    step.from = Math.max(bootAt, state.at + 1)
    // It went down just after its last report, unless reports are far apart.
    const likelyDownAt = step.watched ? bootAt - USUAL_RESTART_MS : 0
    step.downAt = Math.max(likelyDownAt, state.at + 1)
  }
  // Counters were last read with the last sample, which a thinned report lacks.
  const readAt = step.restarted ? step.from : (state.slot?.filledAt ?? 0)
  step.counted = at - step.from <= patience && at - readAt <= LONGEST_SAMPLE_MS
  step.seconds = Math.max(1, (at - readAt) / SECOND)
  return step
}
