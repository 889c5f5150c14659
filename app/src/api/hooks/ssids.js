import { api } from '../resources'
import { POLL_MS, useRead, useWrite } from './base'

const CHANGES = ['ssids', 'sites']
const DEPLOY_POLL_MS = 2000

const isBeingApplied = ({ deployment }) =>
  deployment.devices.some(({ state }) => state === 'deploying')

/** Holds passwords, so it is never kept offline. */
export const useSsids = (siteId) =>
  useRead(['ssids', siteId], () => api.ssids.list(siteId), {
    refetchInterval: ({ state }) =>
      state.data?.items.some(isBeingApplied) ? DEPLOY_POLL_MS : POLL_MS
  })

/** Creates an SSID, or updates its draft when given its `id`. */
export const useSaveSsid = (siteId) =>
  useWrite(
    ({ id, ...values }) =>
      id ? api.ssids.update(id, values) : api.ssids.create(siteId, values),
    CHANGES
  )

export const useDeploySsid = () => useWrite(api.ssids.deploy, CHANGES)
export const useRemoveSsid = () => useWrite(api.ssids.remove, CHANGES)
