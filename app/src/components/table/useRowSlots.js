import { useMemo } from 'react'

function createSlots() {
  const slots = new Map()
  return (id) => {
    if (!slots.has(id)) slots.set(id, String(slots.size))
    return slots.get(id)
  }
}

/**
 * Gives each item a React key. It keeps it while the list refreshes, so focus
 * stays with the item. A new `scope` (search, filters or sort) hands the same
 * keys out afresh, since refilling a row costs far less than building one.
 */
export function useRowSlots(scope) {
  return useMemo(() => ({ scope, slotOf: createSlots() }), [scope]).slotOf
}
