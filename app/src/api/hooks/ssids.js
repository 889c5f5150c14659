import { api } from '../resources'
import {
  DEPLOY_POLL_MS,
  isBeingApplied,
  POLL_MS,
  useRead,
  useSave,
  useWrite
} from './base'

const CHANGES = ['ssids', 'sites', 'schedules']

/** Holds passwords, so it is never kept offline. */
export const useSsids = (siteId) =>
  useRead(['ssids', siteId], () => api.ssids.list(siteId), {
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ deployment }) => isBeingApplied(deployment))
        ? DEPLOY_POLL_MS
        : POLL_MS
  })

/** Creates an SSID, or updates its draft when given its `id`. */
export const useSaveSsid = (siteId) => useSave(api.ssids, siteId, CHANGES)

export const useDeploySsid = () => useWrite(api.ssids.deploy, CHANGES)
export const useRemoveSsid = () => useWrite(api.ssids.remove, CHANGES)

export const useImportPasswords = (siteId) =>
  useWrite((file) => api.ssids.importPasswords(siteId, file), CHANGES)
