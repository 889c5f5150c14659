import { mkdirSync, rmSync } from 'node:fs'
import { restartLinkedHistory } from '#server/link/on-site/linked-sites.js'
import { withExistingDatabase } from '#server/platform/db/existing.js'
import { isInUse, lockDataFolder } from '#server/platform/db/lock.js'
import { connect, databaseName, isPostgres } from '#server/platform/db/open.js'
import {
  appliedMigrations,
  changingSchema,
  keepCopy,
  refuseNewer
} from '#server/platform/db/upgrade.js'
import { writeDataKey } from '#server/platform/db/vault.js'
import { SetupError } from '#server/platform/setup-error.js'
import { FORMAT, describe, dump, inSnapshot, totalRows } from './dump.js'
import { readEncrypted, writeEncrypted } from './file.js'
import { load } from './load.js'

/** The present, for a file's name: 20270105T120000Z. */
export const fileTime = () =>
  new Date().toISOString().replace(/[-:]|\.\d+/g, '')

function progressOf(header, onProgress) {
  const total = totalRows(header)
  let done = 0
  return (rows) => onProgress?.((done += rows), total)
}

/** `options` holds file, passphrase, an abort signal and onProgress(done, total). */
export async function writeBackup(settings, options) {
  const { file, passphrase, signal, onProgress } = options
  async function write(snapshot) {
    const header = await describe(snapshot, settings)
    const texts = dump(snapshot, header, progressOf(header, onProgress))
    await writeEncrypted(file, passphrase, texts, signal)
    return { rows: totalRows(header) }
  }
  return withExistingDatabase(settings, (db) => inSnapshot(db, write))
}

/** Refuses a database that must not be replaced. Returns the path of a copy, if it made one. */
async function clearTheWay(db, settings, replace) {
  const database = databaseName(settings)
  if (isPostgres(db) && (await isInUse(db, settings))) {
    throw new SetupError(
      `Another Sitewave process is using ${database}. Stop every server first.`
    )
  }
  const applied = await appliedMigrations(db, settings)
  if (applied.length === 0) return
  refuseNewer(applied, database)
  if (!replace) {
    throw new SetupError(
      `${database} holds data already. Restore into an empty one, or add --replace to replace all of it.`
    )
  }
  if (isPostgres(db)) return
  return keepCopy(db, settings.dataDir, `before-restore-${fileTime()}.db`)
}

async function restoreInto(db, settings, header, lines, options) {
  const copy = await clearTheWay(db, settings, options.replace)
  // A log as big as the database slows every read. The next to open it logs again.
  if (!isPostgres(db)) await db.raw('pragma journal_mode = delete')
  const onRows = progressOf(header, options.onProgress)
  const leftOut = await changingSchema(db, async (trx) => {
    const foreignTables = await load(trx, header, lines, onRows)
    await restartLinkedHistory(trx)
    await writeDataKey(trx, settings, header.dataKey)
    return foreignTables
  }).catch((error) => {
    if (copy) rmSync(copy)
    throw error
  })
  // Until it has looked, PostgreSQL plans for empty tables.
  if (isPostgres(db)) await db.raw('analyze')
  return { rows: totalRows(header), createdAt: header.createdAt, copy, leftOut }
}

/** All or nothing. `options` holds file, passphrase, replace and onProgress(done, total). */
export async function restoreBackup(settings, options) {
  const lines = readEncrypted(options.file, options.passphrase)
  let unlock, db
  try {
    const { value: header } = await lines.next()
    if (header?.format !== FORMAT) {
      throw new SetupError(
        `${options.file} is not a backup that this release of Sitewave can read.`
      )
    }
    refuseNewer(header.migrations, options.file)
    unlock = lockDataFolder(settings)
    mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 })
    db = await connect(settings)
    return await restoreInto(db, settings, header, lines, options)
  } finally {
    await lines.return()
    await db?.destroy()
    unlock?.()
  }
}
