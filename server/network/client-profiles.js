// Which filter and schedule profile each client has.
import { clientLabel } from '#server/inventory/clients.js'
import { groupBy } from '#server/platform/collections.js'
import { chunksOf } from '#server/platform/db/bulk.js'
import { invalid } from '#server/platform/http/errors.js'

/** A client's field, and the table of the profile that it names. */
export const PROFILE_TABLES = {
  filterProfileId: 'filter_profiles',
  scheduleProfileId: 'schedule_profiles'
}

/** Profile id to the rows of the clients that have it, in MAC order. */
export async function clientsByProfile(db, siteIds, field) {
  const rows = await db('clients')
    .whereIn('siteId', siteIds)
    .whereNotNull(field)
    .orderBy('mac')
    .select('mac', 'name', 'hostname', field)
  return groupBy(rows, (row) => row[field])
}

/** Phrases for the clients that have the profile `call.item`. */
export async function clientsUsing({ db, site, item }, field) {
  const rows = await db('clients')
    .where({ siteId: site.id, [field]: item.id })
    .orderBy('mac')
  return rows.map((row) => `the client "${clientLabel(row)}"`)
}

/** The rows of `macs`. An unknown one is an error of the request's `field`. */
export async function knownClients({ db, site }, macs, field) {
  const rows = []
  for (const some of chunksOf(macs)) {
    rows.push(
      ...(await db('clients').where({ siteId: site.id }).whereIn('mac', some))
    )
  }
  const known = new Set(rows.map(({ mac }) => mac))
  const unknown = macs.find((mac) => !known.has(mac))
  if (unknown) throw invalid({ [field]: `This site has not seen ${unknown}` })
  return rows
}

export async function updateClients({ db, site }, rows, fields) {
  for (const some of chunksOf(rows.map(({ mac }) => mac))) {
    await db('clients')
      .where({ siteId: site.id })
      .whereIn('mac', some)
      .update(fields)
      .increment('revision')
  }
}

/** For the site configuration. A block beats both profiles, so blocked clients are left out. */
export const clientPolicies = (db, siteId) =>
  db('clients')
    .where({ siteId, blocked: false })
    .where((either) =>
      either.whereNotNull('filterProfileId').orWhereNotNull('scheduleProfileId')
    )
    .orderBy('mac')
    .select('mac', ...Object.keys(PROFILE_TABLES))
