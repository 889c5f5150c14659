import { useState } from 'react'

const NONE = new Set()

/** Which rows are ticked. A new `scope` (search, filters or sort) starts afresh. */
export function useSelection(rows, rowKey, scope) {
  const [ticked, setTicked] = useState({ scope, keys: NONE })
  const keys = ticked.scope === scope ? ticked.keys : NONE
  const chosen =
    keys.size > 0 ? rows.filter((row) => keys.has(rowKey(row))) : []

  function tick(changed, isTicked) {
    const next = new Set(keys)
    changed.forEach((row) => next[isTicked ? 'add' : 'delete'](rowKey(row)))
    setTicked({ scope, keys: next })
  }

  return {
    chosen,
    coverage: chosen.length > 0 && (chosen.length === rows.length || 'mixed'),
    has: (row) => keys.has(rowKey(row)),
    tickOne: (row, isTicked) => tick([row], isTicked),
    tickAll: (isTicked) => tick(rows, isTicked),
    clear: () => setTicked({ scope, keys: NONE })
  }
}
