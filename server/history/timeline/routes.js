import Joi from 'joi'
import { findClient } from '#server/inventory/clients.js'
import { orCsv } from '#server/platform/http/answers.js'
import { formatParameter } from '#server/platform/http/csv.js'
import { invalid } from '#server/platform/http/errors.js'
import { limitParameter } from '#server/platform/http/lists.js'
import { rangeQuery, resolveRange } from '#server/platform/http/range.js'
import { EVENT_TYPES, eventListAnswer, timelineAnswer } from '../answers.js'
import { eventsCsv } from './csv.js'
import { readEvents } from './read/events.js'
import { readTimeline } from './read/timeline.js'

const CURSOR = /^(\d{1,15})_(-?\d{1,15})$/

const eventsQuery = rangeQuery.keys({
  type: Joi.string()
    .max(300)
    .empty('')
    .description('Event types, separated by commas'),
  limit: limitParameter.default(100),
  cursor: Joi.string()
    .pattern(CURSOR)
    .empty('')
    .messages({ 'string.pattern.base': "cursor must be a page's next value" }),
  format: formatParameter
})

const timelineQuery = rangeQuery.keys({
  buckets: Joi.number()
    .integer()
    .min(1)
    .max(2000)
    .default(400)
    .description('The most spans and marks to return')
})

function parseType(text) {
  const wanted = text.trim().toLowerCase()
  const type = EVENT_TYPES.find((name) => name.toLowerCase() === wanted)
  if (type) return type
  throw invalid({ type: `type must list some of ${EVENT_TYPES.join(', ')}` })
}

function parseCursor(text) {
  const [, at, id] = CURSOR.exec(text).map(Number)
  return { at, id }
}

async function listEvents(call, subject) {
  const { type, limit, cursor, format } = call.query
  const types = type?.split(',').map(parseType)
  const request = { ...resolveRange(call), types }
  if (format === 'csv') return eventsCsv(call, subject, request)
  const { items, next } = await readEvents(call, subject, {
    ...request,
    limit,
    cursor: cursor && parseCursor(cursor)
  })
  return { items, next: next && `${next.at}_${next.id}` }
}

const SUBJECTS = [
  { noun: 'site', path: '/sites/:id', on: 'sites', narrow: () => ({}) },
  {
    noun: 'device',
    path: '/devices/:id',
    on: 'devices',
    narrow: ({ item }) => ({ deviceId: item.id })
  },
  {
    noun: 'client',
    path: '/sites/:id/clients/:mac',
    on: 'sites',
    narrow: async (call) => ({ mac: (await findClient(call)).mac })
  }
]

export const routes = SUBJECTS.flatMap(({ noun, path, on, narrow }) => {
  const common = { method: 'GET', access: { can: 'site.read', on } }
  const subjectOf = async (call) => ({
    siteId: call.site.id,
    ...(await narrow(call))
  })
  return [
    {
      ...common,
      path: `${path}/events`,
      summary: `A ${noun}'s events with their causes, newest first`,
      query: eventsQuery,
      answer: orCsv(eventListAnswer),
      read: async (call) => listEvents(call, await subjectOf(call))
    },
    {
      ...common,
      path: `${path}/timeline`,
      summary: `A ${noun}'s states, event marks, context and summary`,
      query: timelineQuery,
      answer: timelineAnswer,
      read: async (call) =>
        readTimeline(call, await subjectOf(call), {
          ...resolveRange(call),
          buckets: call.query.buckets
        })
    }
  ]
})
