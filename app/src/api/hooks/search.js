import { api } from '../resources'
import { useRead } from './base'

export const useSearch = (q) =>
  useRead(['search'], ({ signal }) => api.search.find(q, { signal }), {
    query: { q },
    enabled: q.trim() !== '',
    gcTime: 30_000
  })
