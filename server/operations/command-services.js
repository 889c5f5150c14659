import { withExistingDatabase } from '#server/platform/db/existing.js'
import { databaseName } from '#server/platform/db/open.js'
import { isUpgradeDue } from '#server/platform/db/upgrade.js'
import { openVault } from '#server/platform/db/vault.js'
import { SetupError } from '#server/platform/setup-error.js'
import { openAuthority } from '#server/platform/tls/authority.js'

/**
 * Gives `work` a call like a route's, in a transaction. Only a server may make or upgrade
 * the database: the folder may be the wrong one, or an older release may still serve it.
 */
export const inCommandTransaction = (settings, work) =>
  withExistingDatabase(settings, async (db) => {
    if (await isUpgradeDue(db, settings)) {
      throw new SetupError(
        `${databaseName(settings)} is from an older Sitewave. Restart the server, which upgrades it, and try again.`
      )
    }
    const vault = await openVault(db, settings)
    const services = { settings, authority: await openAuthority({ db, vault }) }
    return db.transaction((trx) => work({ services, db: trx, now: Date.now() }))
  })
