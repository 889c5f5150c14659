import { http, route } from '../http'

const ofSite = (siteId) => route`/sites/${siteId}/clients`
export const clientPath = (siteId, mac) => ofSite(siteId) + route`/${mac}`

export const clients = {
  list: (siteId, query, options) => http.get(ofSite(siteId), query, options),
  csv: (siteId, query) => http.csv(ofSite(siteId), query),
  get: (siteId, mac) => http.get(clientPath(siteId, mac)),
  update: (siteId, mac, values) => http.put(clientPath(siteId, mac), values),
  updateMany: (siteId, values) => http.post(`${ofSite(siteId)}/bulk`, values)
}
