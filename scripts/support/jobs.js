import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdirSync, rmSync, writeFileSync } from 'node:fs'
import os from 'node:os'
import { stripVTControlCharacters } from 'node:util'
import pMap from 'p-map'

const LOGS = '.cache/test-logs'
// Two jobs would leave two cores idle whenever a test waits.
const JOBS = Math.max(3, os.availableParallelism())

const sum = (numbers) => numbers.reduce((total, one) => total + one, 0)

async function capture([program, ...args], env) {
  const child = spawn(program, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe']
  })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text))
  }
  const [code] = await once(child, 'close').catch((error) => {
    output += error.message
    return [1]
  })
  return { isOk: code === 0, output: stripVTControlCharacters(output) }
}

/** A job without `counts`, such as a linter, counts as one test. One that should count tests and finds none fails. */
function tally({ counts }, { isOk, output }) {
  if (!counts) return { passed: +isOk, failed: +!isOk, skipped: 0 }
  const [passed, failed, skipped] = ['passed', 'failed', 'skipped'].map(
    (kind) => sum([...output.matchAll(counts[kind])].map(([, n]) => Number(n)))
  )
  const isBroken = !isOk || passed + skipped === 0
  return { passed, failed: Math.max(failed, +isBroken), skipped }
}

const inWords = ({ passed, failed }) => `${passed} passed, ${failed} failed`

async function runJob(job) {
  const title = `${job.step}: ${job.name}`
  if (job.skip) {
    console.log(`skip ${title}, which ${job.skip}`)
    return { title, passed: 0, failed: 0, skipped: 1 }
  }
  const startedAt = performance.now()
  const run = await capture(job.command, job.env)
  const seconds = Math.round((performance.now() - startedAt) / 1000)
  const result = tally(job, run)
  writeFileSync(`${LOGS}/${title.replace(/\W+/g, '-')}.log`, run.output)
  if (result.failed) console.log(run.output)
  console.log(
    `${result.failed ? 'FAIL' : 'ok  '} ${title} (${inWords(result)}, ${seconds} s)`
  )
  return { title, ...result }
}

/**
 * Runs jobs side by side, starting them in order, and returns whether all passed.
 * A job is `{ step, name, command, env, counts, skip }`, where `counts` holds the
 * patterns that find its `passed`, `failed` and `skipped` tests in its output.
 */
export async function runJobs(jobs) {
  rmSync(LOGS, { recursive: true, force: true })
  mkdirSync(LOGS, { recursive: true })
  const concurrency = Number(process.env.TEST_JOBS ?? JOBS)
  const results = await pMap(jobs, runJob, { concurrency })

  const [passed, failed, skipped] = ['passed', 'failed', 'skipped'].map(
    (kind) => sum(results.map((result) => result[kind]))
  )
  console.log(`\nEach job's output is in ${LOGS}.`)
  for (const result of results) {
    if (result.failed) console.log(`Failed: ${result.title}`)
    if (result.skipped)
      console.log(`Skipped ${result.skipped} in ${result.title}`)
  }
  console.log(inWords({ passed, failed }))
  return failed === 0 && !(process.env.CI && skipped)
}
