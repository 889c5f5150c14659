import { http, route } from '../http'

/** The methods of something that a site's people create and edit, served under `path`. */
export const siteResource = (path) => ({
  list: (siteId, query) => http.get(route`/sites/${siteId}/${path}`, query),
  create: (siteId, values) =>
    http.post(route`/sites/${siteId}/${path}`, values),
  update: (id, values) => http.put(route`/${path}/${id}`, values),
  remove: (id) => http.delete(route`/${path}/${id}`)
})
