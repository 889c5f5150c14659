import { api } from '../resources'
import { KEPT_OFFLINE, usePages, useRead, useWrite } from './base'

const CHANGES = ['clients', 'filters', 'schedules']

export const useClients = (siteId, query) =>
  usePages(
    ['clients', 'list', siteId],
    (...page) => api.clients.list(siteId, ...page),
    { query, live: true, meta: KEPT_OFFLINE }
  )

export const useClient = (siteId, mac) =>
  useRead(['clients', 'one', siteId, mac], () => api.clients.get(siteId, mac), {
    live: true,
    meta: KEPT_OFFLINE
  })

export const useUpdateClient = (siteId) =>
  useWrite(
    ({ mac, ...values }) => api.clients.update(siteId, mac, values),
    CHANGES
  )

export const useUpdateClients = (siteId) =>
  useWrite((values) => api.clients.updateMany(siteId, values), CHANGES)
