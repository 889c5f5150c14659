import { setImmediate } from 'node:timers/promises'

const TURN_MS = 8

/** A map's value for a key, made on first use. */
export function entryOf(map, key, create) {
  let value = map.get(key)
  if (value === undefined) map.set(key, (value = create(key)))
  return value
}

/**
 * Returns a function to await often during long work. It lets waiting requests
 * run once the work has had its turn. (Awaiting SQLite alone never does.)
 */
export function createPacer() {
  let turnStart = performance.now()
  return async () => {
    if (performance.now() - turnStart < TURN_MS) return
    await setImmediate()
    turnStart = performance.now()
  }
}
