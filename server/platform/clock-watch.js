import { DAY, MINUTE, SECOND } from '#rules/time.js'
import { readValue, writeValue } from '#server/platform/db/values.js'
import { SetupError } from './setup-error.js'

const EARLIEST = '2026-01-01'
const LONGEST_DOUBT_MS = 7 * DAY
// A long weekend. Doubting shorter stops, a machine that is mostly off would never delete.
const LONGEST_USUAL_STOP_MS = 4 * DAY
const STORED = 'clock'

/**
 * A board without a clock of its own starts in 1970. Devices would take that time
 * for their schedules, and a new authority would have expired in 2000.
 */
export function refuseUnsetClock(now) {
  if (now >= Date.parse(EARLIEST)) return
  throw new SetupError(
    `This machine's clock says ${new Date(now).toISOString()}, so it has not been set. Start Sitewave again once NTP has set it.`
  )
}

/**
 * A clock that is years ahead makes all history look old enough to delete. So time
 * that we did not see pass, in a jump or a long stop, is doubted for as long again.
 */
export async function createClockWatch(
  { db, clock, log },
  steady = performance
) {
  const offsetNow = () => clock.now() - steady.now()
  let offset = offsetNow()
  let doubtUntil = steady.now()

  const doubtLeft = () => Math.max(0, doubtUntil - steady.now())
  function doubt(ms) {
    doubtUntil = steady.now() + Math.min(doubtLeft() + ms, LONGEST_DOUBT_MS)
  }
  const warn = (ms, message) =>
    log.warn({ seconds: Math.round(ms / SECOND) }, message)

  function isInDoubt() {
    const jumpMs = offsetNow() - offset
    offset += jumpMs
    if (Math.abs(jumpMs) > MINUTE) {
      doubt(jumpMs)
      warn(jumpMs, 'The clock jumped. Check that it is right.')
    }
    return doubtLeft() > 0
  }

  const stored = await readValue(db, STORED)
  if (stored) {
    const { at, doubtMs } = JSON.parse(stored)
    const gapMs = clock.now() - at
    const isOdd = gapMs > LONGEST_USUAL_STOP_MS || gapMs < -MINUTE
    doubt(doubtMs + (isOdd ? gapMs : 0))
    if (isOdd) {
      const then = new Date(at).toISOString()
      warn(gapMs, `It was ${then} in the last run. Check the clock.`)
    }
  }

  return {
    isInDoubt,
    /** For the next start. */
    remember() {
      const doubtMs = isInDoubt() ? doubtLeft() : 0
      const note = JSON.stringify({ at: clock.now(), doubtMs })
      return writeValue(db, STORED, note)
    }
  }
}
