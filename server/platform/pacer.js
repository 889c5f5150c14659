import { setImmediate as nextTurn } from 'node:timers/promises'

const TURN_MS = 8

/**
 * Returns a function to await often during long work. It lets waiting requests
 * run once the work has had its turn. (Awaiting SQLite alone never does.)
 */
export function createPacer() {
  let turnStart = performance.now()
  return async () => {
    if (performance.now() - turnStart < TURN_MS) return
    await nextTurn()
    turnStart = performance.now()
  }
}
