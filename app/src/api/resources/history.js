import { http, route } from '../http'
import { clientPath } from './clients'

function pathOf({ kind, siteId, id }) {
  if (kind === 'client') return clientPath(siteId, id)
  return kind === 'device' ? route`/devices/${id}` : route`/sites/${siteId}`
}

const read = (part) => (subject, query, options) =>
  http.get(`${pathOf(subject)}/${part}`, query, options)

const readCsv = (part) => (subject, query) =>
  http.csv(`${pathOf(subject)}/${part}`, query)

/** What happened to a subject: `{ kind: 'client' | 'device' | 'site', siteId, id }`. */
export const history = {
  telemetry: read('telemetry'),
  timeline: read('timeline'),
  events: read('events'),
  telemetryCsv: readCsv('telemetry'),
  eventsCsv: readCsv('events')
}
