// The categories of a site, and the files that its owners add to them.
import { randomUUID } from 'node:crypto'
import { readDomains } from '#rules/domains.js'
import {
  CATEGORIES,
  MOST_ADDED_DOMAINS,
  MOST_FILE_BYTES
} from '#rules/filters.js'
import {
  categoryFileSchema,
  categoryListSchema
} from '#rules/schemas/filter.js'
import { defineResource } from '#server/network/resource.js'
import { invalid } from '#server/platform/http/errors.js'
import { wholeList } from '#server/platform/http/lists.js'
import { categoriesAnswer, newCategoryListAnswer } from '../answers.js'
import { advanceConfiguration } from '../version.js'
import { BUILT_IN } from './categories.js'

const TABLE = 'category_lists'

const inFigures = (number) => number.toLocaleString('en')

const addedLists = ({ db, site }) =>
  db(TABLE)
    .where({ siteId: site.id })
    .orderBy(['createdAt', 'id'])
    .select('id', 'name', 'category', 'size')

async function listCategories(call) {
  const added = await addedLists(call)
  return wholeList(
    CATEGORIES.map((id) => {
      const lists = added.filter(({ category }) => category === id)
      const builtInSize = BUILT_IN[id].length
      const size = lists.reduce((sum, list) => sum + list.size, builtInSize)
      return { id, size, builtInSize, lists }
    })
  )
}

/** A few odd lines are usual in a list. A file with more odd than good is something else. */
function readListFile(text) {
  if (text.includes('\0')) {
    throw invalid({ text: 'This is not a UTF-8 text file. Save it as one.' })
  }
  const read = readDomains(text)
  if (read.domains.length >= Math.max(read.unreadCount, 1)) return read
  const [odd] = read.unread
  throw invalid({
    text: odd
      ? `This is not a hosts file or a list of domains: line ${odd.line} has "${odd.text}"`
      : 'This file has no domains'
  })
}

/** A file of the same name in the same category is replaced, which is how a list is updated. */
async function addList(call) {
  const { db, site, body, prepared, now } = call
  const { name, category } = body
  const size = prepared.domains.length
  await db(TABLE).where({ siteId: site.id, name, category }).delete()
  const others = await addedLists(call)
  const total = others.reduce((sum, list) => sum + list.size, size)
  if (total > MOST_ADDED_DOMAINS) {
    throw invalid({
      text: `A site's lists can hold ${inFigures(MOST_ADDED_DOMAINS)} domains. With this one they would hold ${inFigures(total)}.`
    })
  }
  const list = { id: randomUUID(), name, category, size }
  await db(TABLE).insert({
    ...list,
    siteId: site.id,
    domains: prepared.domains.join('\n'),
    savedVersion: await advanceConfiguration(call),
    createdAt: now
  })
  await call.audit({
    action: 'categoryList.create',
    target: name,
    detail: { category, size }
  })
  return {
    ...list,
    unreadCount: prepared.unreadCount,
    unread: prepared.unread
  }
}

export const categoryListResource = defineResource({
  name: 'categoryList',
  noun: 'category list',
  table: TABLE,
  path: 'category-lists',
  schema: categoryListSchema,
  columns: {},
  editedWith: 'filters.editLists',
  appliesOnSave: true
})

export const categoryRoutes = [
  {
    method: 'GET',
    path: '/sites/:id/filter-categories',
    summary:
      "List the filter categories, with their sizes and a site's added lists",
    access: { can: 'site.read', on: 'sites' },
    answer: categoriesAnswer,
    read: listCategories
  },
  {
    method: 'POST',
    path: '/sites/:id/category-lists',
    summary: 'Add a hosts or domain-list file to a category',
    access: { can: 'filters.editLists', on: 'sites' },
    body: categoryFileSchema,
    // JSON spells a line break or a tab with two characters.
    bodyLimit: 2 * MOST_FILE_BYTES,
    status: 201,
    answer: newCategoryListAnswer,
    prepare: ({ body }) => readListFile(body.text),
    write: addList
  },
  ...categoryListResource.routes.filter(({ method }) => method === 'DELETE')
]
