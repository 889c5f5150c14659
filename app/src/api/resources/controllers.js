import { http, route } from '../http'

export const controllers = {
  list: (query) => http.get('/controllers', query),
  get: (id) => http.get(route`/controllers/${id}`),
  add: (values) => http.post('/controllers', values),
  update: (id, values) => http.put(route`/controllers/${id}`, values),
  retry: (id, answers) => http.post(route`/controllers/${id}/retry`, answers),
  remove: (id) => http.delete(route`/controllers/${id}`),
  outages: (id) => http.get(route`/controllers/${id}/outages`),
  sites: (id) => http.get(route`/controllers/${id}/sites`),
  importSites: (id, keys) =>
    http.post(route`/controllers/${id}/import`, { keys })
}
