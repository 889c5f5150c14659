import { http, route } from '../http'

export const ssids = {
  list: (siteId, query) => http.get(route`/sites/${siteId}/ssids`, query),
  create: (siteId, values) => http.post(route`/sites/${siteId}/ssids`, values),
  update: (id, values) => http.put(route`/ssids/${id}`, values),
  remove: (id) => http.delete(route`/ssids/${id}`),
  deploy: (id) => http.post(route`/ssids/${id}/deploy`)
}
