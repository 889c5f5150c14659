const JUMP_MS = 60_000
const DOUBT_MS = 24 * 3_600_000

/**
 * Notices when the clock is set, by comparing it with one that cannot be. A
 * clock that is years ahead makes all history look old enough to delete.
 */
export function createClockWatch({ clock, log }, steady = performance) {
  const offsetNow = () => clock.now() - steady.now()
  let offset = offsetNow()
  let jumpedAt = -Infinity

  return {
    /** Whether it has jumped within the last day. */
    isInDoubt() {
      const jumpMs = offsetNow() - offset
      offset += jumpMs
      if (Math.abs(jumpMs) > JUMP_MS) {
        jumpedAt = steady.now()
        log.warn(
          { seconds: Math.round(jumpMs / 1000) },
          'The clock jumped. Nothing is deleted for its age during the next day.'
        )
      }
      return steady.now() - jumpedAt < DOUBT_MS
    }
  }
}
