import { existsSync, readdirSync } from 'node:fs'
import path from 'node:path'

// Debian keeps PostgreSQL's server programs off the PATH.
const POSTGRES = '/usr/lib/postgresql'
const postgresReleases = existsSync(POSTGRES) ? readdirSync(POSTGRES) : []

// Daemons live in sbin, which an ordinary user's PATH often lacks.
const FOLDERS = [
  ...process.env.PATH.split(path.delimiter),
  '/usr/sbin',
  '/sbin',
  ...postgresReleases.map((release) => path.join(POSTGRES, release, 'bin'))
]

export const findProgram = (name) =>
  FOLDERS.map((folder) => path.join(folder, name)).find(existsSync)

/**
 * Options for a suite that needs system programs: it is skipped, with the
 * reason, when one is missing. In CI that is a failure instead.
 */
export function needsProgram(...names) {
  const missing = names.filter((name) => !findProgram(name))
  if (missing.length === 0) return { skip: false }
  const reason = `needs ${missing.join(' and ')}, which is not installed`
  if (process.env.CI) throw new Error(`This suite ${reason}`)
  return { skip: reason }
}
