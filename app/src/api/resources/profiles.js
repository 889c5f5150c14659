import { http, route } from '../http'

export const schedules = {
  list: (siteId) => http.get(route`/sites/${siteId}/schedules`),
  create: (siteId, values) =>
    http.post(route`/sites/${siteId}/schedules`, values),
  update: (id, values) => http.put(route`/schedules/${id}`, values),
  remove: (id) => http.delete(route`/schedules/${id}`)
}

export const filters = {
  list: (siteId, query, options) =>
    http.get(route`/sites/${siteId}/filters`, query, options),
  listAll: (query, options) => http.get('/filters', query, options),
  create: (siteId, values) =>
    http.post(route`/sites/${siteId}/filters`, values),
  update: (id, values) => http.put(route`/filters/${id}`, values),
  remove: (id) => http.delete(route`/filters/${id}`),
  categories: (siteId) => http.get(route`/sites/${siteId}/filter-categories`),
  addList: (siteId, values) =>
    http.post(route`/sites/${siteId}/category-lists`, values),
  removeList: (id) => http.delete(route`/category-lists/${id}`)
}
