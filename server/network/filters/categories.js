import { readFileSync } from 'node:fs'
import { readDomains } from '#rules/domains.js'
import { CATEGORIES } from '#rules/filters.js'

const readList = (category) =>
  readDomains(
    readFileSync(new URL(`lists/${category}.txt`, import.meta.url), 'utf8')
  )

/** Category to the domains that come with Sitewave. */
export const BUILT_IN = Object.fromEntries(
  CATEGORIES.map((category) => [category, readList(category).domains])
)

/** Category to its lists in one site, built in and added: texts with one domain a line. */
export async function categoryLists(db, siteId, categories) {
  const added = await db('category_lists')
    .where({ siteId })
    .whereIn('category', categories)
    .orderBy(['createdAt', 'id'])
    .select('category', 'domains')
  const listsOf = (category) => [
    BUILT_IN[category].join('\n'),
    ...added
      .filter((list) => list.category === category)
      .map((list) => list.domains)
  ]
  return new Map(categories.map((category) => [category, listsOf(category)]))
}
