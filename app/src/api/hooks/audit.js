import { api } from '../resources'
import { usePages, useRead } from './base'

export const useAudit = (query) =>
  usePages(['audit', 'list', query.siteId], api.audit.list, {
    query,
    live: true
  })

export const useAuditFacets = () =>
  useRead(['audit', 'facets'], () => api.audit.facets())
