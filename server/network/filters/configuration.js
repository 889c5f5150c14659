import { within } from '#rules/domains.js'
import { addedLists, BUILT_IN } from './categories.js'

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
 * The profiles that have clients, oldest first, as `{ id, blocked, added, allowed }`. `blocked`
 * has the typed domains and built-in categories, and `added` the site's own lists. Both hold
 * texts with one domain a line, since 200,000 strings would be slow to make and to keep.
 * Allowed beats blocked, so nothing in either lies within an allowed domain.
 * A domain that is in two lists is there twice: looking for repeats would double the time.
 */
export async function filtersInUse(db, siteId) {
  const rows = await db('filter_profiles')
    .where({ siteId })
    .whereIn('id', db('clients').where({ siteId }).select('filterProfileId'))
    .orderBy(['createdAt', 'id'])
  const categories = new Set(rows.flatMap((row) => JSON.parse(row.categories)))
  const lists = await addedLists(db, siteId, [...categories])
  return rows.map((row) => {
    const allowed = JSON.parse(row.allowedDomains)
    const chosen = JSON.parse(row.categories)
    const blocked = JSON.parse(row.blockedDomains).concat(
      chosen.map((category) => BUILT_IN[category].join('\n'))
    )
    const added = lists
      .filter(({ category }) => chosen.includes(category))
      .map(({ domains }) => domains)
    return {
      id: row.id,
      blocked: withoutAllowed(blocked, allowed),
      added: withoutAllowed(added, allowed),
      allowed
    }
  })
}
