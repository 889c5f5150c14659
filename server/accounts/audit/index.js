import Joi from 'joi'
import { id } from '#rules/schemas/common.js'
import { visibleSites } from '#server/accounts/access.js'
import { distinct } from '#server/platform/collections.js'
import { countRows } from '#server/platform/db/schema.js'
import { orCsv } from '#server/platform/http/answers.js'
import {
  csvReply,
  formatParameter,
  zonedTime
} from '#server/platform/http/csv.js'
import { invalid } from '#server/platform/http/errors.js'
import {
  limitParameter,
  searchParameter,
  sortBy,
  wordsOf
} from '#server/platform/http/lists.js'
import {
  isoTime,
  parseTime,
  timeParameter
} from '#server/platform/http/range.js'
import { createPacer } from '#server/platform/pacer.js'
import { auditFacetsAnswer, auditListAnswer } from '../answers.js'
import { visibleEvents } from './visibility.js'

const MOST_CSV_ROWS = 50_000
const CSV_PAGE = 500
const CSV_COLUMNS = [
  'at',
  'actorName',
  'siteName',
  'action',
  'target',
  'detail'
]

const auditQuery = Joi.object({
  siteId: id.empty(''),
  actorId: id.empty(''),
  action: Joi.string()
    .empty('')
    .pattern(/^\w+(\.\w+)?$/)
    .description('An action such as ssid.update, or its first part'),
  from: timeParameter.empty(''),
  to: timeParameter.empty(''),
  q: searchParameter,
  sort: Joi.string().valid('at', '-at').empty('').default('-at'),
  limit: limitParameter.default(100),
  cursor: Joi.number().integer().min(0).empty(''),
  format: formatParameter
})

const escapeLike = (text) => text.replace(/[!%_]/g, '!$&')
const whereLike = (events, column, pattern) =>
  events.whereRaw("?? like ? escape '!'", [column, pattern])

function applyFilters(events, { siteId, actorId, action, from, to, q }) {
  if (siteId) events.where({ siteId })
  if (actorId) events.where({ actorId })
  if (action?.includes('.')) events.where({ action })
  else if (action) whereLike(events, 'action', `${escapeLike(action)}.%`)
  if (from) events.where('at', '>=', parseTime('from', from))
  if (to) events.where('at', '<', parseTime('to', to))
  for (const word of q ? wordsOf(q) : []) {
    whereLike(events, 'searchText', `%${escapeLike(word)}%`)
  }
}

const presentEvent = ({ accountId, searchText, ...event }) => ({
  ...event,
  id: String(event.id),
  at: isoTime(event.at),
  detail: JSON.parse(event.detail)
})

/** Asks each of `scopes`, and joins the answers. */
async function ofAll(scopes, ask) {
  const answers = []
  for (const scope of scopes) answers.push(await ask(scope.clone()))
  return answers.flat()
}

async function readPage(scopes, { sort, cursor, limit }) {
  const newestFirst = sort === '-at'
  const found = await ofAll(scopes, (events) => {
    if (cursor) events.where('id', newestFirst ? '<' : '>', cursor)
    return events.orderBy('id', newestFirst ? 'desc' : 'asc').limit(limit + 1)
  })
  found.sort((a, b) => (newestFirst ? b.id - a.id : a.id - b.id))
  const rows = found.slice(0, limit)
  return { rows, next: found.length > limit ? String(rows.at(-1).id) : null }
}

async function exportEvents({ db, user, query, reply }, scopes, total) {
  if (total > MOST_CSV_ROWS) {
    throw invalid({
      from: `An export holds at most ${MOST_CSV_ROWS} events. Choose a shorter time.`
    })
  }
  const sites = await visibleSites(db, user.id)
  const zones = new Map(sites.map(({ id, timezone }) => [id, timezone]))
  const inSiteTime = (event) => ({
    ...event,
    at: zonedTime(event.at, zones.get(event.siteId) ?? 'UTC')
  })
  const pause = createPacer()
  const rows = []
  let cursor
  do {
    const page = await readPage(scopes, { ...query, cursor, limit: CSV_PAGE })
    rows.push(...page.rows)
    cursor = page.next
    await pause()
  } while (cursor)
  return csvReply(reply, 'audit', CSV_COLUMNS, rows, inSiteTime)
}

async function countAll(scopes, { q }) {
  const counts = await ofAll(scopes, (events) =>
    // A search reads every row. This makes SQLite take them in their order on disk.
    countRows(q ? events.where('id', '>', 0) : events)
  )
  return counts.reduce((sum, count) => sum + count)
}

async function listEvents(call) {
  const { query } = call
  const scopes = await visibleEvents(call)
  for (const events of scopes) applyFilters(events, query)
  const total = await countAll(scopes, query)
  if (query.format === 'csv') return exportEvents(call, scopes, total)

  const { rows, next } = await readPage(total ? scopes : [], query)
  return { items: rows.map(presentEvent), next, total }
}

async function listFacets(call) {
  const pairs = await ofAll(await visibleEvents(call), (events) =>
    events.distinct('actorId', 'actorName', 'action')
  )
  const names = new Map(
    pairs.map(({ actorId, actorName }) => [actorId, actorName])
  )
  names.delete(null)
  const actors = [...names].map(([id, name]) => ({ id, name }))
  return {
    actors: sortBy(actors, { name: (actor) => actor.name }, 'name'),
    actions: distinct(pairs.map(({ action }) => action)).sort()
  }
}

export const routes = [
  {
    method: 'GET',
    path: '/audit',
    summary: 'List audit events, newest first',
    access: 'signedIn',
    query: auditQuery,
    answer: orCsv(auditListAnswer),
    read: listEvents
  },
  {
    method: 'GET',
    path: '/audit/facets',
    summary: 'List the actors and actions that audit events can be filtered by',
    access: 'signedIn',
    answer: auditFacetsAnswer,
    read: listFacets
  }
]
