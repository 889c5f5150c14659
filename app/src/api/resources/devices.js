import { http, route } from '../http'

const ofSite = (siteId) => route`/sites/${siteId}/devices`

export const devices = {
  list: (siteId, query, options) => http.get(ofSite(siteId), query, options),
  csv: (siteId, query) => http.csv(ofSite(siteId), query),
  addBySerial: (siteId, values) => http.post(ofSite(siteId), values),
  enrolment: (siteId) => http.post(route`/sites/${siteId}/enrolment`),
  get: (id) => http.get(route`/devices/${id}`),
  update: (id, values) => http.put(route`/devices/${id}`, values),
  adopt: (id) => http.post(route`/devices/${id}/adopt`),
  dismiss: (id) => http.post(route`/devices/${id}/dismiss`),
  restart: (id) => http.post(route`/devices/${id}/restart`),
  forget: (id) => http.delete(route`/devices/${id}`)
}
