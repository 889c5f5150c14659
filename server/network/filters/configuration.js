import { isWithin } from '#rules/domains.js'
import { categoryDomains } from './categories.js'

/**
 * The profiles that have clients, oldest first, as `{ id, blocked, allowed }`.
 * Allowed beats blocked, so nothing in `blocked` lies within an allowed domain.
 * A domain that is in two lists is there twice: looking for repeats would double the time.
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
    const blocked = JSON.parse(row.blockedDomains).concat(
      ...JSON.parse(row.categories).map((one) => domainsOf.get(one))
    )
    return {
      id: row.id,
      blocked: blocked.filter((domain) => !isWithin(allowed, domain)),
      allowed: [...allowed]
    }
  })
}
