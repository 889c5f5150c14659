import { http } from '../http'

export const audit = {
  list: (query, options) => http.get('/audit', query, options),
  csv: (query) => http.csv('/audit', query),
  facets: () => http.get('/audit/facets')
}
