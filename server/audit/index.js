import Joi from 'joi'
import { id } from '#rules/schemas/common.js'
import { ownedAccountIds, visibleSites } from '#server/accounts/access.js'
import { csvReply, formatParameter, zonedTime } from '#server/http/csv.js'
import { invalid } from '#server/http/errors.js'
import {
  foldText,
  limitParameter,
  searchParameter
} from '#server/http/lists.js'
import { isoTime, parseTime, timeParameter } from '#server/http/range.js'

const MOST_CSV_ROWS = 50_000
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

/** Owners see their accounts whole; others see their sites and their own sign-ins. */
async function visibilityOf({ db, user }) {
  const accountIds = await ownedAccountIds(db, user.id)
  const siteIds = await db('memberships')
    .where({ userId: user.id })
    .pluck('siteId')
  return (events) =>
    events
      .whereIn('accountId', accountIds)
      .orWhereIn('siteId', siteIds)
      .orWhere({ actorId: user.id, accountId: null })
}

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
  for (const word of q ? foldText(q).split(/\s+/) : []) {
    whereLike(events, 'searchText', `%${escapeLike(word)}%`)
  }
}

const presentEvent = ({ accountId, searchText, ...event }) => ({
  ...event,
  id: String(event.id),
  at: isoTime(event.at),
  detail: JSON.parse(event.detail)
})

async function exportEvents({ db, user, reply }, events, total) {
  if (total > MOST_CSV_ROWS) {
    throw invalid({
      from: `An export holds at most ${MOST_CSV_ROWS} events. Choose a shorter time.`
    })
  }
  const sites = await visibleSites(db, user.id)
  const zones = new Map(sites.map(({ id, timezone }) => [id, timezone]))
  const rows = (await events).map((event) => ({
    ...event,
    at: zonedTime(event.at, zones.get(event.siteId) ?? 'UTC')
  }))
  return csvReply(reply, 'audit', CSV_COLUMNS, rows)
}

async function listEvents(call) {
  const { db, query } = call
  const { limit, cursor, sort } = query
  const events = db('audit_events')
    .where(await visibilityOf(call))
    .modify(applyFilters, query)
  const [{ total }] = await events.clone().count({ total: '*' })

  const newestFirst = sort === '-at'
  events.orderBy('id', newestFirst ? 'desc' : 'asc')
  if (query.format === 'csv') return exportEvents(call, events, total)

  if (cursor) events.where('id', newestFirst ? '<' : '>', cursor)
  const rows = await events.limit(limit + 1)
  const items = rows.slice(0, limit).map(presentEvent)
  return { items, next: rows.length > limit ? items.at(-1).id : null, total }
}

async function listFacets(call) {
  const pairs = await call
    .db('audit_events')
    .where(await visibilityOf(call))
    .distinct('actorId', 'actorName', 'action')
    .orderBy('actorName')
  const actors = new Map(
    pairs.map(({ actorId, actorName }) => [actorId, actorName])
  )
  actors.delete(null)
  return {
    actors: [...actors].map(([id, name]) => ({ id, name })),
    actions: [...new Set(pairs.map(({ action }) => action))].sort()
  }
}

export const routes = [
  {
    method: 'GET',
    path: '/audit',
    summary: 'List audit events, newest first',
    access: 'signedIn',
    query: auditQuery,
    read: listEvents
  },
  {
    method: 'GET',
    path: '/audit/facets',
    summary: 'List the actors and actions that audit events can be filtered by',
    access: 'signedIn',
    read: listFacets
  }
]
