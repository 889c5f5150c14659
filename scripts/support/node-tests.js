import { readFileSync } from 'node:fs'
import path from 'node:path'
import { filesUnder } from './files.js'
import { IN_MEMORY } from './temporary.js'

const FOLDERS = [
  'agent',
  'demo',
  'simulator',
  'server',
  'bench',
  'rules',
  'docs'
]
const OWN_IMPORT = /^(?:import .*|export .*|\}) from '([#.].*\.js)'$/gm
const HANG_MS = 20 * 60_000

// The agent's files are slow, and would hold up the end of a run.
const filesPerProcess = (folder) => (folder === 'agent' ? 3 : 8)

export const isLong = (file) => file.endsWith('.long.test.js')

export const testFiles = () =>
  FOLDERS.flatMap(filesUnder).filter((file) => file.endsWith('.test.js'))

/** Whether a file imports the tests' database, however indirectly. */
export function usesDatabase(file, seen = new Set()) {
  if (file === 'server/testing/database.js') return true
  if (seen.has(file)) return false
  seen.add(file)
  const imports = readFileSync(file, 'utf8').matchAll(OWN_IMPORT)
  return [...imports]
    .map(([, name]) =>
      name.startsWith('#') ? name.slice(1) : path.join(file, '..', name)
    )
    .some((next) => usesDatabase(next, seen))
}

/** Neighbours share a process. The groups do not depend on the machine, so a failure repeats. */
function groupsOf(files) {
  const groups = []
  for (const file of files) {
    const folder = path.dirname(file).split(path.sep).slice(0, 2).join('/')
    const group = groups.find(
      (one) =>
        one.folder === folder && one.files.length < filesPerProcess(folder)
    )
    if (group) group.files.push(file)
    else groups.push({ folder, files: [file] })
  }
  return groups
}

export const nodeJobs = (files, env) =>
  groupsOf(files).map((group) => ({
    name: `${group.files[0]}${group.files[1] ? ` and ${group.files.length - 1} more` : ''}`,
    command: [
      process.execPath,
      '--test',
      '--test-reporter=spec',
      `--test-timeout=${HANG_MS}`,
      'scripts/support/test-group.js'
    ],
    env: { ...IN_MEMORY, ...env, TEST_FILES: JSON.stringify(group.files) },
    counts: {
      passed: /^ℹ pass (\d+)/gm,
      failed: /^ℹ (?:fail|cancelled) (\d+)/gm,
      skipped: /^ℹ skipped (\d+)/gm
    }
  }))
