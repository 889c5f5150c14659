import { http, route } from '../http'
import { siteResource } from './siteResource'

export const schedules = siteResource('schedules')

export const filters = {
  ...siteResource('filters'),
  listAll: (query) => http.get('/filters', query),
  categories: (siteId) => http.get(route`/sites/${siteId}/filter-categories`),
  addList: (siteId, values) =>
    http.post(route`/sites/${siteId}/category-lists`, values),
  removeList: (id) => http.delete(route`/category-lists/${id}`)
}
