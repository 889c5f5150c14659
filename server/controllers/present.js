import { isoTime } from '#server/platform/http/range.js'
import { assumedCountry } from './offered-sites.js'
import { storedProblem } from './status.js'

const lagOf = ({ syncedUpTo }, now) =>
  syncedUpTo === null
    ? null
    : Math.max(0, Math.round((now - syncedUpTo) / 1000))

/** Controllers as the API shows them, never with their credentials. */
export async function presentControllers({ db, now, services }, rows) {
  const sites = await db('sites')
    .whereIn(
      'controllerId',
      rows.map(({ id }) => id)
    )
    .orderBy('name')
    .select('id', 'name', 'controllerId')
  const { capabilitiesOf, driverOf } = services.controllers
  return rows.map((row) => ({
    id: row.id,
    accountId: row.accountId,
    kind: 'local',
    name: row.name,
    host: row.host,
    port: row.port,
    product: row.product,
    version: row.version,
    capabilities: capabilitiesOf(row),
    needsUpgradeFor: driverOf(row)?.needsUpgradeFor?.(row) ?? [],
    fingerprint: row.fingerprint,
    credentialKinds: JSON.parse(row.traits)?.credentials ?? [],
    // Null where changes need no switch.
    allowChanges: capabilitiesOf(row)?.startsReadOnly
      ? Boolean(row.allowChanges)
      : null,
    status: row.status,
    since: isoTime(row.statusSince),
    problem: storedProblem(row),
    lastSyncAt: isoTime(row.lastSyncAt),
    lagS: lagOf(row, now),
    sites: sites
      .filter(({ controllerId }) => controllerId === row.id)
      .map(({ id, name }) => ({ id, name })),
    revision: row.revision
  }))
}

export async function presentController(call, id = call.item.id) {
  const rows = await call.db('controllers').where({ id })
  const [controller] = await presentControllers(call, rows)
  return controller
}

/** What a controller offers. An imported site has its `siteId`, and one with no country the one it would get. */
export async function presentOffer({ db }, controller, offered) {
  const assumed = await assumedCountry(db, controller.accountId)
  const rows = await db('sites')
    .where({ controllerId: controller.id })
    .select('id', 'remoteKey')
  const idByKey = new Map(rows.map((site) => [site.remoteKey, site.id]))
  return offered.map(({ key, name, country }) => ({
    key,
    name,
    ...(idByKey.has(key)
      ? { siteId: idByKey.get(key) }
      : !country && { assumedCountry: assumed })
  }))
}
