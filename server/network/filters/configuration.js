import { within } from '#rules/domains.js'
import { categoryLists } from './categories.js'

function withoutAllowed(lists, allowed) {
  if (allowed.length === 0) return lists
  const isAllowed = within(allowed)
  return lists
    .map((list) =>
      list
        .split('\n')
        .filter((domain) => !isAllowed(domain))
        .join('\n')
    )
    .filter(Boolean)
}

/**
 * The profiles that have clients, oldest first, as `{ id, blocked, allowed }`. `blocked` holds
 * texts with one domain a line, since 200,000 strings would be slow to make and to keep.
 * Allowed beats blocked, so nothing in `blocked` lies within an allowed domain.
 * A domain that is in two lists is there twice: looking for repeats would double the time.
 */
export async function filtersInUse(db, siteId) {
  const rows = await db('filter_profiles')
    .where({ siteId })
    .whereIn('id', db('clients').where({ siteId }).select('filterProfileId'))
    .orderBy(['createdAt', 'id'])
  const categories = new Set(rows.flatMap((row) => JSON.parse(row.categories)))
  const listsOf = await categoryLists(db, siteId, [...categories])
  return rows.map((row) => {
    const allowed = JSON.parse(row.allowedDomains)
    const blocked = JSON.parse(row.blockedDomains).concat(
      ...JSON.parse(row.categories).map((one) => listsOf.get(one))
    )
    return { id: row.id, blocked: withoutAllowed(blocked, allowed), allowed }
  })
}
