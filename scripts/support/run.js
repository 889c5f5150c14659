import { spawnSync } from 'node:child_process'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))

/** Runs a program to its end, showing its output. Throws if it fails. */
export function run(program, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(program, args, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options
  })
  if (status === 0) return
  throw new Error(`${program} ${args[0]} failed`, { cause: error })
}

// npm hands its own flags down through the environment, and these would send an
// install elsewhere. Output goes to stderr, since `npm pack` owns stdout.
export const npm = (...args) =>
  run(
    'npm',
    ['--global=false', '--dry-run=false', `--prefix=${ROOT}`, ...args],
    {
      stdio: ['ignore', 2, 2]
    }
  )
