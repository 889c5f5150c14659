// `npm test` runs every step; `npm test -- lint server` runs the named ones.
import { needsProgram } from '#server/testing/programs.js'
import { installedBrowser } from '../e2e/support/browser.js'
import { filesUnder } from './support/files.js'
import { runNodeTests } from './support/node-tests.js'
import { withPostgres } from './support/postgres.js'
import { ROOT, run } from './support/run.js'

const NODE_FOLDERS = ['rules', 'server', 'agent', 'simulator', 'demo', 'bench']

function nodeTests(folders, env) {
  const files = folders
    .flatMap(filesUnder)
    .filter((file) => file.endsWith('.test.js'))
  runNodeTests(files, env)
}

function ifInstalled(program, work) {
  const { skip } = needsProgram(program)
  return skip ? console.log(`Skipped: this ${skip}.`) : work()
}

const STEPS = {
  lint() {
    run('eslint', ['--max-warnings=0', '.'])
    run('prettier', ['--check', '--log-level=warn', '.'])
  },
  shellcheck: () =>
    ifInstalled('shellcheck', () => {
      const scripts = filesUnder('agent').filter((file) => file.endsWith('.sh'))
      run('shellcheck', ['.ci/run', ...scripts])
    }),
  server: () => nodeTests(NODE_FOLDERS),
  postgres: () =>
    ifInstalled('initdb', () =>
      withPostgres((url) =>
        nodeTests(['server', 'simulator'], { TEST_DATABASE_URL: url })
      )
    ),
  native: () => run('npm', ['test', '--workspace=app']),
  browser() {
    if (!installedBrowser) run('playwright', ['install', 'chromium'])
    run('playwright', ['test'])
  }
}

process.chdir(ROOT)

const asked = process.argv.slice(2)
const failed = []
for (const name of asked.length ? asked : Object.keys(STEPS)) {
  console.log(`\n== ${name}`)
  try {
    if (!STEPS[name])
      throw new Error(`The steps are ${Object.keys(STEPS).join(', ')}`)
    await STEPS[name]()
  } catch (error) {
    console.error(error.message)
    failed.push(name)
  }
}
console.log(
  failed.length ? `\nFailed: ${failed.join(', ')}` : '\nAll steps passed.'
)
process.exitCode = failed.length ? 1 : 0
