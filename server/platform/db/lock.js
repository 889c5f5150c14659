import { mkdirSync } from 'node:fs'
import path from 'node:path'
import Database from 'better-sqlite3'
import { SetupError } from '#server/platform/setup-error.js'
import { APPLICATION_NAME, sqliteFile } from './open.js'

// Long enough to outlast another command's look at the lock.
const WAIT_MS = 300

// Node cannot lock a file, but SQLite can. The lock dies with its process.
function tryLock(dataDir) {
  let lock
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 })
    lock = new Database(path.join(dataDir, 'server.lock'), { timeout: WAIT_MS })
    lock.exec('pragma journal_mode = memory; begin exclusive')
    return () => lock.close()
  } catch (error) {
    lock?.close()
    if (error.code === 'SQLITE_BUSY') return null
    throw new SetupError(`Cannot use DATA_DIR ${dataDir}: ${error.message}`)
  }
}

/** Keeps a second server off a SQLite file. Returns the function that unlocks. */
export function lockDataFolder({ dataDir, databaseUrl }) {
  if (databaseUrl) return () => {}
  const unlock = tryLock(dataDir)
  if (unlock) return unlock
  throw new SetupError(
    `Another Sitewave process is using ${sqliteFile(dataDir)}. Stop it, or choose another DATA_DIR. Several servers can only share PostgreSQL.`
  )
}

/** Whether another process has the database in use. `db` must have one connection open. */
export async function isInUse(db, { dataDir, databaseUrl }) {
  if (!databaseUrl) {
    const unlock = tryLock(dataDir)
    unlock?.()
    return !unlock
  }
  const other = await db('pg_stat_activity')
    .where({ application_name: APPLICATION_NAME })
    .whereRaw('datname = current_database() and pid <> pg_backend_pid()')
    .first('pid')
  return Boolean(other)
}
