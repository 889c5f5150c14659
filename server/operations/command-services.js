import { withExistingDatabase } from '#server/platform/db/existing.js'
import { databaseName } from '#server/platform/db/open.js'
import { isUpgradeDue } from '#server/platform/db/upgrade.js'
import { createServices } from '#server/services.js'
import { SetupError } from '#server/platform/setup-error.js'

/**
 * Calls `work(services, trx)` for a command. Only a server may make or upgrade the
 * database: the folder may be the wrong one, or an older release may still serve it.
 */
export async function inCommandTransaction(settings, work) {
  if (
    await withExistingDatabase(settings, (db) => isUpgradeDue(db, settings))
  ) {
    throw new SetupError(
      `${databaseName(settings)} is from an older Sitewave. Restart the server, which upgrades it, and try again.`
    )
  }
  const services = await createServices({ ...settings, logLevel: 'silent' })
  try {
    return await services.db.transaction((trx) => work(services, trx))
  } finally {
    await services.close()
  }
}
