// The system runs two name lookups at a time and cannot call one off, so a few
// names that hang would keep every other controller from being found.
import dns from 'node:dns/promises'
import { setTimeout as sleep } from 'node:timers/promises'
import { LRUCache } from 'lru-cache'

const PATIENCE_MS = 1000
const MOST_NAMES = 5000

/** A lookup that asks for each name once at a time, and uses its last answer while the next is slow. */
export function createLookup(ask, patienceMs = PATIENCE_MS) {
  const running = new Map()
  const answers = new LRUCache({ max: MOST_NAMES })

  async function refresh(host) {
    try {
      answers.set(host, await ask(host))
    } catch (error) {
      if (error.code === 'ENOTFOUND') answers.delete(host)
      if (!answers.has(host)) throw error
    } finally {
      running.delete(host)
    }
    return answers.get(host)
  }

  return (host) => {
    if (!running.has(host)) running.set(host, refresh(host))
    const fresh = running.get(host)
    if (!answers.has(host)) return fresh
    const last = sleep(patienceMs, answers.get(host), { ref: false })
    return Promise.race([fresh, last])
  }
}

export const lookUp = createLookup(async (host) =>
  dns.lookup(host, { all: true })
)
