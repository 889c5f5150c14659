import { api } from '../resources'
import { LIVE_AND_KEPT, usePages, useRead, useWrite } from './base'

const CHANGES = ['clients', 'filters', 'schedules']

export const useClients = (siteId, query) =>
  usePages(
    ['clients', 'list', siteId],
    (...page) => api.clients.list(siteId, ...page),
    { query, ...LIVE_AND_KEPT }
  )

export const useClient = (siteId, mac) =>
  useRead(
    ['clients', 'one', siteId, mac],
    () => api.clients.get(siteId, mac),
    LIVE_AND_KEPT
  )

export const useUpdateClient = (siteId) =>
  useWrite(
    ({ mac, ...values }) => api.clients.update(siteId, mac, values),
    CHANGES
  )

export const useUpdateClients = (siteId) =>
  useWrite((values) => api.clients.updateMany(siteId, values), CHANGES)
