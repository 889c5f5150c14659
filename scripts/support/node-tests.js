import { mkdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { run } from './run.js'

const FAILED_LIST = '.cache/failed-tests'
const REPORTERS = [
  '--test-reporter=spec',
  '--test-reporter-destination=stdout',
  '--test-reporter=./scripts/support/failed-files.js',
  `--test-reporter-destination=${FAILED_LIST}`
]

/** In CI a file that fails gets a second try, and is named as flaky if it passes. */
export function runNodeTests(files, env) {
  const test = (args) =>
    run(process.execPath, ['--test', ...REPORTERS, ...args], { env })
  mkdirSync(path.dirname(FAILED_LIST), { recursive: true })
  try {
    test(files)
  } catch (error) {
    const failed = [
      ...new Set(readFileSync(FAILED_LIST, 'utf8').split('\n').filter(Boolean))
    ]
    if (!process.env.CI || failed.length === 0) throw error
    // A shared suite's failure names the file that defines it, which cannot be run by itself.
    const again = failed.every((file) => file.endsWith('.test.js'))
      ? failed
      : files
    test(again)
    console.log(`Flaky, passed on a second try:\n${failed.join('\n')}`)
  }
}
