import { http } from '../http'

export const search = {
  find: (q, options) => http.get('/search', { q }, options)
}
