// When each device should report. Devices that call together share a commit, which spares
// a small server's disk; a large fleet calling together would swamp it.
import { SECOND } from '#rules/time.js'
import { spread } from './names.js'

export const INTERVAL_MS = 10 * SECOND
const DEVICES_PER_TURN = 50
const MOST_TURNS = 10
// The agent counts in whole seconds, so it cannot come closer than this.
const TOLERANCE_MS = SECOND
// Small steps keep the gap between two reports close to the interval.
const MOST_STEP_MS = 3 * SECOND

function turnOf(deviceId, fleetSize) {
  const turns = Math.min(Math.ceil(fleetSize / DEVICES_PER_TURN), MOST_TURNS)
  return turns > 1 ? (spread(deviceId, turns) * INTERVAL_MS) / turns : 0
}

/** Whole seconds from `now` to the next report, or null if the device is on time. */
export function secondsToNextReport({ deviceId, fleetSize, takenAt, now }) {
  const sinceTurn = takenAt - turnOf(deviceId, fleetSize)
  const late = sinceTurn - Math.round(sinceTurn / INTERVAL_MS) * INTERVAL_MS
  if (Math.abs(late) <= TOLERANCE_MS) return null
  const step = Math.sign(late) * Math.min(Math.abs(late), MOST_STEP_MS)
  // Rounded down, since the agent takes up to a second to notice the reply.
  const seconds = Math.floor((takenAt + INTERVAL_MS - step - now) / SECOND)
  return seconds >= 1 ? seconds : null
}
