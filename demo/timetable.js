import { DAY, HOUR, MINUTE, SECOND } from '#rules/time.js'

export const FINEST_MS = 10 * SECOND

// How often devices report, by age. Every 10 s for a month would take minutes
// to load; these are as fine as the 30 d, 7 d and 24 h charts can show.
const TIERS = [
  { youngerThanMs: 2 * HOUR, everyMs: FINEST_MS },
  { youngerThanMs: 2 * DAY, everyMs: 5 * MINUTE },
  { youngerThanMs: Infinity, everyMs: 30 * MINUTE }
]
const MARGIN_MS = 10 * MINUTE

export const floorTo = (time, step) => Math.floor(time / step) * step

/**
 * Cuts one site's history into stretches of one resolution, with the finest
 * around each incident. An owner's action gets a stretch of its own.
 */
export function stretchesOf(incidents, start, end) {
  function resolutionAt(time) {
    const isNear = ({ at, lastsMs }) =>
      time >= floorTo(at - MARGIN_MS, 5 * MINUTE) &&
      time < at + lastsMs + MARGIN_MS
    if (incidents.some(isNear)) return FINEST_MS
    return TIERS.find((tier) => end - time <= tier.youngerThanMs).everyMs
  }

  // The longest step that starts on its own boundary and skips nothing finer.
  function stepAt(time) {
    const fits = ({ everyMs }) =>
      time % everyMs === 0 &&
      [0, 0.5, 1].every(
        (part) => resolutionAt(time + part * everyMs) >= everyMs
      )
    return TIERS.findLast(fits)?.everyMs ?? FINEST_MS
  }

  // Reports are sent at the end of a stretch, and a power cut would lose them.
  const isImminent = (time) =>
    incidents.some(({ at }) => at > time && at <= time + FINEST_MS)

  const stretches = []
  for (let from = start; from < end; from = stretches.at(-1).to) {
    const action = incidents.find(({ at, byOwner }) => byOwner && at === from)
    const everyMs = stepAt(from)
    const last = stretches.at(-1)
    if (action) {
      const { lastsMs, byOwner } = action
      stretches.push({ from, to: from + lastsMs, everyMs: FINEST_MS, byOwner })
    } else if (last.everyMs === everyMs && !last.byOwner && !isImminent(from)) {
      last.to += everyMs
    } else stretches.push({ from, to: from + everyMs, everyMs })
  }
  return stretches
}
