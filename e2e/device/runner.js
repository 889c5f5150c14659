import { SECOND } from '#rules/time.js'
import { isInterrupted } from './wait.js'

/** Thrown by a step that does not apply to this equipment. */
export class Skip extends Error {}

const indented = (text) => text.replace(/^(?=.)/gm, '        ')

async function outcomeOf(step, check) {
  try {
    await step.run(check)
    return { result: 'passed' }
  } catch (error) {
    const isSkipped = error instanceof Skip || isInterrupted()
    return { result: isSkipped ? 'skipped' : 'failed', reason: error.message }
  }
}

/**
 * Runs `{ name, title, run, vital }` steps in order, and prints a line for each. No
 * step runs after a vital one has failed. Returns how many passed, failed and were skipped.
 */
export async function runSteps(steps, check, gatherEvidence) {
  const counts = { passed: 0, failed: 0, skipped: 0 }
  let obstacle
  for (const step of steps) {
    const startedAt = performance.now()
    const { result, reason } = obstacle
      ? { result: 'skipped', reason: obstacle }
      : await outcomeOf(step, check)
    counts[result] += 1
    const seconds = Math.round((performance.now() - startedAt) / SECOND)
    const note = result === 'skipped' ? reason : `${seconds} s`
    const label = result === 'failed' ? 'FAILED' : result
    console.log(`${label.padEnd(7)} ${step.name}: ${step.title} (${note})`)
    if (isInterrupted()) break
    if (result !== 'failed') continue
    console.log(indented(`${reason}\n${await gatherEvidence(check)}`))
    if (step.vital) obstacle = `It needs the step "${step.name}"`
  }
  return counts
}
