import assert from 'node:assert/strict'
import { setTimeout as sleep } from 'node:timers/promises'

/** Resolves with the first truthy result of `check`. */
export async function until(check, withinMs = 60_000) {
  const deadline = performance.now() + withinMs
  for (;;) {
    const result = await check()
    if (result) return result
    assert.ok(performance.now() < deadline, `Never came true: ${check}`)
    await sleep(25)
  }
}
