import { setTimeout as delay } from 'node:timers/promises'
import { signal } from './processes.js'

// Both kinds of time have `now()`, `sleep(seconds, caller)`, `advance(seconds)`
// and `during(promise)`, which lets time pass until the promise settles.

export const realTime = () => ({
  now: () => Date.now(),
  sleep: (seconds) => delay(seconds * 1000, undefined, { ref: false }),
  advance: (seconds) => delay(seconds * 1000),
  during: (promise) => promise
})

const isAlive = (pid) => pid > 0 && signal(pid, 0)

/**
 * Time that jumps to the next wake-up whenever everything on the device is
 * asleep. Work takes no time, so a test does not depend on the machine's speed.
 */
export function steppedTime(clock, processes, isChangingState) {
  let sleepers = []
  let woken

  const isAsleep = (pid) => sleepers.some((sleeper) => sleeper.pid === pid)
  const isResting = (pid) => !isAlive(pid) || isAsleep(pid)

  function isIdle() {
    const groups = processes.groups()
    sleepers = sleepers.filter(
      ({ group, pid }) => !group || (groups.includes(group) && isAlive(pid))
    )
    return (
      !isChangingState() &&
      isResting(woken) &&
      sleepers.every(({ job }) => isResting(job)) &&
      groups.every((id) => sleepers.some(({ group }) => group === id))
    )
  }

  async function runUntil(limit, isDone) {
    for (;;) {
      do await delay(1)
      while (!isIdle() && !isDone())
      sleepers.sort((a, b) => a.wakeAt - b.wakeAt)
      if (isDone() || !(sleepers[0]?.wakeAt <= limit)) return
      const { wakeAt, pid, wake } = sleepers.shift()
      clock.set(Math.max(wakeAt, clock.now()))
      woken = pid
      wake()
    }
  }

  return {
    now: clock.now,
    sleep: (seconds, caller) =>
      new Promise((wake) =>
        sleepers.push({ ...caller, wake, wakeAt: clock.now() + seconds * 1000 })
      ),
    async advance(seconds) {
      const limit = clock.now() + seconds * 1000
      await runUntil(limit, () => false)
      clock.set(limit)
    },
    async during(promise) {
      let isDone = false
      const settled = promise.finally(() => (isDone = true))
      await runUntil(Infinity, () => isDone)
      return settled
    }
  }
}
