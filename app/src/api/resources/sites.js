import { http, route } from '../http'

export const sites = {
  list: (query) => http.get('/sites', query),
  create: (values) => http.post('/sites', values),
  update: (id, values) => http.put(route`/sites/${id}`, values),
  remove: (id) => http.delete(route`/sites/${id}`),
  dashboard: (id) => http.get(route`/sites/${id}/dashboard`),
  routerDeployment: (id, query) =>
    http.get(route`/sites/${id}/router-deployment`, query),
  topClients: (id, query) => http.get(route`/sites/${id}/top-clients`, query)
}
