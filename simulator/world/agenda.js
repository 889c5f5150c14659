import TinyQueue from 'tinyqueue'

/** The world's clock, and what is planned to happen on it. */
export function createAgenda(start) {
  const plans = new TinyQueue([], (a, b) => a.at - b.at || a.order - b.order)
  let now = start
  let order = 0

  const at = (time, action) => {
    plans.push({ at: Math.max(now, Math.round(time)), order: order++, action })
  }

  return {
    now: () => now,
    at,
    after: (ms, action) => at(now + ms, action),
    runUntil(time) {
      while (plans.length > 0 && plans.peek().at <= time) {
        const plan = plans.pop()
        now = plan.at
        plan.action()
      }
      now = Math.max(now, time)
    }
  }
}
