import { api } from '../resources'
import { usePages, useRead } from './base'

export const useAudit = (siteId, query) =>
  usePages(['audit', 'list', siteId], api.audit.list, {
    query: { ...query, siteId },
    live: true
  })

export const useAuditFacets = () =>
  useRead(['audit', 'facets'], () => api.audit.facets())
