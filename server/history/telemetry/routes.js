import Joi from 'joi'
import {
  clientLabels,
  findClient,
  macInPath
} from '#server/inventory/clients.js'
import { orCsv } from '#server/platform/http/answers.js'
import {
  csvReply,
  formatParameter,
  zonedTime
} from '#server/platform/http/csv.js'
import { rangeQuery, resolveRange } from '#server/platform/http/range.js'
import { SERIES_ANSWERS, topClientsAnswer } from '../answers.js'
import { figureNames } from './figures.js'
import { KINDS } from './kinds.js'
import { DEFAULT_POINTS } from './read.js'

// Enough for a day of 10 s samples in one export.
const MAX_POINTS = 10_000

const seriesQuery = rangeQuery.keys({
  points: Joi.number()
    .integer()
    .min(1)
    .max(MAX_POINTS)
    .default(DEFAULT_POINTS)
    .description('The most buckets to return'),
  format: formatParameter
})

function asCsv(reply, kind, { points, timezone, stepS }) {
  const rows = points.map((point) => ({
    ...point,
    resolutionS: point.resolutionS ?? stepS,
    at: zonedTime(point.at, timezone)
  }))
  const columns = ['at', ...figureNames(KINDS[kind])]
  return csvReply(reply, `${kind}-telemetry`, columns, rows)
}

/** `confirm` may refuse a subject that turned out to have no data. */
function seriesRoute({ kind, path, on, keyOf, confirm }) {
  return {
    method: 'GET',
    path: `${path}/telemetry`,
    summary: `A ${kind}'s traffic and readings over time`,
    access: { can: 'site.read', on },
    query: seriesQuery,
    answer: orCsv(SERIES_ANSWERS[kind]),
    async read(call) {
      const { services, site, query, reply } = call
      const subject = { kind, key: keyOf(call) }
      const series = await services.series.read({
        ...resolveRange(call),
        siteId: site.id,
        subject,
        maxPoints: query.points,
        timezone: site.timezone
      })
      if (series.points.length === 0) await confirm?.(call)
      return query.format === 'csv' ? asCsv(reply, kind, series) : series
    }
  }
}

async function topClients(call) {
  const { services, db, site, query } = call
  const usage = await services.series.usage({
    ...resolveRange(call),
    siteId: site.id
  })
  const ranked = []
  for (const [mac, { rxBytes, txBytes }] of usage) {
    const total = rxBytes + txBytes
    if (total > 0) ranked.push({ mac, rxBytes, txBytes, total })
  }
  ranked.sort((a, b) => b.total - a.total || (a.mac < b.mac ? -1 : 1))
  const top = ranked.slice(0, query.limit)

  const macs = top.map(({ mac }) => mac)
  const names = await clientLabels(db, site.id, macs)
  return {
    items: top.map(({ mac, rxBytes, txBytes }) => ({
      mac,
      name: names.get(mac) ?? mac,
      rxBytes,
      txBytes
    }))
  }
}

export const routes = [
  seriesRoute({
    kind: 'site',
    path: '/sites/:id',
    on: 'sites',
    keyOf: ({ site }) => site.id
  }),
  seriesRoute({
    kind: 'device',
    path: '/devices/:id',
    on: 'devices',
    keyOf: ({ item }) => item.id
  }),
  seriesRoute({
    kind: 'client',
    path: '/sites/:id/clients/:mac',
    on: 'sites',
    keyOf: macInPath,
    confirm: findClient
  }),
  {
    method: 'GET',
    path: '/sites/:id/top-clients',
    summary: 'The clients that moved the most data',
    access: { can: 'site.read', on: 'sites' },
    query: rangeQuery.keys({
      limit: Joi.number().integer().min(1).max(500).default(10)
    }),
    answer: topClientsAnswer,
    read: topClients
  }
]
