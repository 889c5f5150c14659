// Arguments choose what runs: `quick` (the default), `full`, steps by name, or
// paths of Node tests. See docs/maintainers/testing.md.
import { needsProgram } from '#server/testing/programs.js'
import { installedBrowser } from '../e2e/support/browser.js'
import { filesUnder } from './support/files.js'
import { runJobs } from './support/jobs.js'
import {
  isLong,
  nodeJobs,
  testFiles,
  usesDatabase
} from './support/node-tests.js'
import { startPostgres } from './support/postgres.js'
import { ROOT, run } from './support/run.js'
import { IN_MEMORY } from './support/temporary.js'

const SHELL_FOLDERS = ['agent', 'bench', 'demo', 'e2e', 'scripts', 'server']

let postgres

function browserJob(project) {
  if (!installedBrowser) run('playwright', ['install', 'chromium'])
  return {
    name: project,
    command: ['playwright', 'test', `--project=${project}`],
    env: { ...IN_MEMORY, E2E_OUTPUT_DIR: `test-results/${project}` },
    counts: {
      passed: /^ {2}(\d+) passed/gm,
      failed: /^ {2}(\d+) (?:failed|interrupted|did not run)/gm,
      skipped: /^ {2}(\d+) skipped/gm
    }
  }
}

const script = (name, file) => ({ name, command: [process.execPath, file] })

// Each step gives its jobs. The longest come first, so that all cores stay busy to the end.
const QUICK = {
  smoke: () => browserJob('smoke'),
  native: () => ({
    name: 'Jest',
    command: [
      'jest',
      '--config=app/jest.config.js',
      '--runInBand',
      '--forceExit'
    ],
    counts: {
      passed: /^Tests:.*?(\d+) passed/gm,
      failed: /^Tests:.*?(\d+) failed/gm,
      skipped: /^Tests:.*?(\d+) skipped/gm
    }
  }),
  node: () => nodeJobs(testFiles().filter((file) => !isLong(file))),
  lint: () => [
    { name: 'ESLint', command: ['eslint', '--max-warnings=0', '.'] },
    {
      name: 'Prettier',
      command: ['prettier', '--check', '--log-level=warn', '.']
    },
    {
      name: 'ShellCheck',
      command: [
        'shellcheck',
        '.ci/run',
        ...SHELL_FOLDERS.flatMap(filesUnder).filter((file) =>
          file.endsWith('.sh')
        )
      ],
      ...needsProgram('shellcheck')
    }
  ]
}

const FULL = {
  browser: () => ['phone', 'desktop'].map(browserJob),
  package: () => script('install as users do', 'scripts/check-package.js'),
  bundles: () => script('iOS and Android', 'app/scripts/check-native.js'),
  long: () => nodeJobs(testFiles().filter(isLong)),
  async postgres() {
    const { skip } = needsProgram('initdb')
    if (skip) return { name: 'PostgreSQL', skip }
    postgres = await startPostgres()
    const files = testFiles().filter(
      (file) => /^(server|simulator)\//.test(file) && usesDatabase(file)
    )
    return nodeJobs(files, { TEST_DATABASE_URL: postgres.url })
  }
}

const STEPS = { ...QUICK, ...FULL }
const SUITES = { quick: Object.keys(QUICK), full: Object.keys(FULL) }

async function jobsOf(step) {
  const jobs = STEPS[step]
    ? [await STEPS[step]()].flat()
    : nodeJobs(testFiles().filter((file) => file.startsWith(step)))
  if (jobs.length === 0) {
    const names = Object.keys({ ...SUITES, ...STEPS }).join(', ')
    throw new Error(`${step} holds no tests, and is none of ${names}`)
  }
  return jobs.map((job) => ({ step, ...job }))
}

process.chdir(ROOT)

const asked = process.argv.length > 2 ? process.argv.slice(2) : ['quick']
try {
  const jobs = []
  for (const step of new Set(asked.flatMap((name) => SUITES[name] ?? name))) {
    jobs.push(...(await jobsOf(step)))
  }
  process.exitCode = (await runJobs(jobs)) ? 0 : 1
} finally {
  postgres?.close()
}
