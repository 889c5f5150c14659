import { isWithin } from '#rules/domains.js'
import { categoryDomains } from './categories.js'

/**
 * The profiles that have clients, oldest first, as `{ id, blocked, allowed }`.
 * Allowed beats blocked, so nothing in `blocked` lies within an allowed domain.
 */
export async function filtersInUse(db, siteId) {
  const rows = await db('filter_profiles')
    .where({ siteId })
    .whereIn('id', db('clients').where({ siteId }).select('filterProfileId'))
    .orderBy(['createdAt', 'id'])
  const categories = new Set(rows.flatMap((row) => JSON.parse(row.categories)))
  const domainsOf = await categoryDomains(db, siteId, [...categories])
  return rows.map((row) => {
    const allowed = new Set(JSON.parse(row.allowedDomains))
    const blocked = new Set([
      ...JSON.parse(row.blockedDomains),
      ...JSON.parse(row.categories).flatMap((one) => domainsOf.get(one))
    ])
    return {
      id: row.id,
      blocked: [...blocked].filter((domain) => !isWithin(allowed, domain)),
      allowed: [...allowed]
    }
  })
}
