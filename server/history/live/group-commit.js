import { setImmediate as nextTurn } from 'node:timers/promises'

// Keeps one commit well under the 100 ms that a request may be made to wait.
const MOST_PER_COMMIT = 100

/**
 * Gathers work for `windowMs`, so that many reports share one write to disk.
 * `commit(items)` returns `{ driverState }` or `{ error }` for each item, or null
 * to have it offered again in the next commit.
 */
export function createGroupCommit(commit, windowMs) {
  const waiting = []
  let timer = null
  let draining = null

  async function settle(entries) {
    let outcomes
    try {
      outcomes = await commit(entries.map((entry) => entry.item))
    } catch (error) {
      if (entries.length === 1) return entries[0].reject(error)
      // The database refused something. Halve the group until the culprit is alone.
      const half = entries.length >> 1
      await settle(entries.slice(0, half))
      return settle(entries.slice(half))
    }
    entries.forEach(({ resolve, reject }, index) => {
      const outcome = outcomes[index]
      if (outcome?.error) reject(outcome.error)
      else if (outcome) resolve(outcome.driverState)
    })
    const putOff = entries.filter((_, index) => !outcomes[index])
    if (putOff.length === 0) return
    await nextTurn()
    await settle(putOff)
  }

  async function drain() {
    await nextTurn()
    while (waiting.length > 0) {
      await settle(waiting.splice(0, MOST_PER_COMMIT))
      await nextTurn()
      const mayWait =
        waiting.length < MOST_PER_COMMIT && !waiting.some(({ due }) => due)
      if (mayWait) break
    }
    draining = null
    if (waiting.length > 0) timer = setTimeout(flush, windowMs)
  }

  /** Commits all that is waiting now. */
  function flush() {
    clearTimeout(timer)
    timer = null
    for (const entry of waiting) entry.due = true
    return (draining ??= drain())
  }

  function add(item, { urgent } = {}) {
    return new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject })
      if (urgent || waiting.length === MOST_PER_COMMIT) flush()
      else if (!draining) timer ??= setTimeout(flush, windowMs)
    })
  }

  return { add, flush }
}
