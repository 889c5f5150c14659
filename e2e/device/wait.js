import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND } from '#rules/time.js'

const interruption = new AbortController()

/** Ends every wait. A running command finishes, so that cleaning up never races with it. */
export const interrupt = () => interruption.abort(new Error('Interrupted'))
export const isInterrupted = () => interruption.signal.aborted

/** Resolves with the first truthy result of `check`, even after an interruption. */
export async function insistOn(what, check, withinS = 45) {
  const deadline = performance.now() + withinS * SECOND
  for (;;) {
    const result = await check()
    if (result) return result
    if (performance.now() > deadline) {
      throw new Error(`Waited ${withinS} s in vain for ${what}`)
    }
    await sleep(SECOND / 2)
  }
}

/** The same for a step, which an interruption ends. */
export const waitFor = (what, check, withinS) =>
  insistOn(
    what,
    () => {
      interruption.signal.throwIfAborted()
      return check()
    },
    withinS
  )

export const waitUntilTime = (time) =>
  waitFor('the clock', () => Date.now() >= time, Infinity)
