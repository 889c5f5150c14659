import { existsSync } from 'node:fs'
import { SetupError } from '#server/platform/setup-error.js'
import { connect, databaseName, sqliteFile } from './open.js'
import { appliedMigrations } from './upgrade.js'

/** Calls `work(db)` with a database that a server has used. It is neither made nor upgraded. */
export async function withExistingDatabase(settings, work) {
  const missing = new SetupError(
    `There is no Sitewave data in ${databaseName(settings)}. Give this command the server's DATA_DIR or DATABASE_URL.`
  )
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir))) {
    throw missing
  }
  const db = await connect(settings)
  try {
    if ((await appliedMigrations(db, settings)).length === 0) throw missing
    return await work(db)
  } finally {
    await db.destroy()
  }
}
