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

/** The lists that a site has added to these categories, each `{ category, domains }`. */
export const addedLists = (db, siteId, categories) =>
  db('category_lists')
    .where({ siteId })
    .whereIn('category', categories)
    .orderBy(['createdAt', 'id'])
    .select('category', 'domains')
