// Which of this server's sites a backend manages, and handing them over and back.
import { randomUUID } from 'node:crypto'
import { recordAudit } from '#server/accounts/audit/record.js'
import { readValue } from '#server/platform/db/values.js'
import { notFound } from '#server/platform/http/errors.js'
import { advanceConfiguration } from '#server/network/version.js'
import { digestOf } from '../messages/protocol.js'
import { hasConsoleKeys } from '../ssh/shared-keys.js'
import { RESOURCES, readConfiguration } from '../stored-configuration.js'

export const operatorAccountId = (db) => readValue(db, 'operatorAccountId')

/** The operator's own sites. Other accounts' and imported ones are never offered. */
export const offeredSites = (db) =>
  db('sites')
    .where(
      'accountId',
      db('server_values').where({ name: 'operatorAccountId' }).select('value')
    )
    .whereNull('controllerId')

export async function lockOfferedSite(db, id) {
  const site = await offeredSites(db).where({ id }).forNoKeyUpdate().first()
  if (!site) throw notFound('This controller has no such site')
  return site
}

export const managedSites = (db) =>
  db('sites').whereNotNull('managedFrom').orderBy('id')

/** What a backend does is in this server's audit trail too, under its name. */
export const auditLink = (call, event) =>
  recordAudit(call, { actor: { name: call.link.name }, ...event })

// The columns have the names that they were released with.
export const linkedSite = (db, { id }) =>
  db('linked_sites')
    .where({ siteId: id })
    .first('*', 'term as importId', 'editMark as editTag')

export const updateLinked = (db, { id }, columns) =>
  db('linked_sites').where({ siteId: id }).update(columns)

/** Changes with any edit. It is made of revisions, so that an upgrade that adds fields leaves it alone. */
async function configurationDigest({ services, db }, { id }) {
  const configuration = await readConfiguration(services, db, id)
  const { revision } = await db('sites').where({ id }).first()
  const items = [...Object.keys(RESOURCES), 'clients', 'devices']
    .flatMap((section) => configuration[section])
    .map((item) => [
      item.id ?? item.mac ?? item.serial,
      item.revision ?? item.name
    ])
  return digestOf([configuration.version, revision, items.sort()])
}

/** Puts a site in the backend's hands, if it is not, and returns its row of linked_sites. */
export async function claimSite(call, site) {
  const { db, link } = call
  const linked = () => linkedSite(db, site)
  if (site.managedFrom) return linked()

  const before = await linked()
  if (!before) {
    await db('linked_sites').insert({
      siteId: site.id,
      historyId: randomUUID()
    })
  } else if (
    before.digestAtUnlink !== (await configurationDigest(call, site))
  ) {
    // Its owner took over meanwhile, so the backend must import it again.
    await updateLinked(db, site, { term: null })
  }
  await db('sites').where({ id: site.id }).update({ managedFrom: link.name })
  // Its devices gain the SSH keys. And a version that was used up at the unlink
  // may since have been given to other content at the backend.
  if ((await hasConsoleKeys(db)) || (before && site.configVersion > 0)) {
    site.configVersion = await advanceConfiguration({ db, site })
  }
  await auditLink(call, { site, action: 'site.link', target: site.name })
  return linked()
}

/** Gives a site back to this server's people, with all as the backend left it. */
export async function releaseSite(call, site) {
  const { db } = call
  await db('sites').where({ id: site.id }).update({ managedFrom: null })
  // Its devices lose the SSH keys.
  if (await hasConsoleKeys(db)) await advanceConfiguration({ db, site })
  await updateLinked(db, site, {
    digestAtUnlink: await configurationDigest(call, site)
  })
}

/** The backend no longer has this site, so its changes need no journal. */
export async function forgetSite(call, site) {
  await releaseSite(call, site)
  for (const table of ['linked_sites', 'link_journal']) {
    await call.db(table).where({ siteId: site.id }).delete()
  }
  await auditLink(call, { site, action: 'site.unlink', target: site.name })
}

/** After a restore, makes a backend copy the history afresh. */
export const restartLinkedHistory = (db) =>
  db('linked_sites').update({ historyId: randomUUID() })
