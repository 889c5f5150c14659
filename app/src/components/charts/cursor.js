import { useSyncExternalStore } from 'react'

/**
 * The time under the pointer, or null. It lives outside React's state so that
 * scrubbing redraws only the few parts that show it, and never the paths.
 */
export function createCursor() {
  let at = null
  const listeners = new Set()
  return {
    get: () => at,
    set(next) {
      at = next
      listeners.forEach((listener) => listener())
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}

export const useCursor = (cursor) =>
  useSyncExternalStore(cursor.subscribe, cursor.get)
