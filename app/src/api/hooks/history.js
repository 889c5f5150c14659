import { api } from '../resources'
import { KEPT_OFFLINE, usePages, useRead } from './base'

const about = (part, { kind, siteId, id }) => [
  'history',
  part,
  kind,
  siteId,
  id
]

// A named range ends now, so it moves; `from` and `to` stand still.
const following = (query, options) => ({
  query,
  live: Boolean(query.range),
  ...(query.range ? { meta: KEPT_OFFLINE } : { gcTime: 30_000 }),
  ...options
})

export const useTelemetry = (subject, query, options) =>
  useRead(
    about('telemetry', subject),
    ({ signal }) => api.history.telemetry(subject, query, { signal }),
    following(query, options)
  )

/** `{ telemetry, timeline }` as one answer, so that a chart is drawn once for both. */
export const useChartData = (subject, query, options) =>
  useRead(
    about('chart', subject),
    async ({ signal }) => {
      const [telemetry, timeline] = await Promise.all([
        api.history.telemetry(subject, query, { signal }),
        api.history.timeline(subject, query, { signal })
      ])
      return { telemetry, timeline }
    },
    following(query, options)
  )

export const useEvents = (subject, query, options) =>
  usePages(
    about('events', subject),
    (...page) => api.history.events(subject, ...page),
    following(query, options)
  )

export const useTopClients = (siteId, query, options) =>
  useRead(
    ['history', 'topClients', siteId],
    () => api.sites.topClients(siteId, query),
    following(query, options)
  )
