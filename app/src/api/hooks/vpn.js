import { api } from '../resources'
import { useRead, useSave, useWrite } from './base'

const CHANGES = ['vpnTunnels']

/** Holds pre-shared keys, so it is never kept offline. */
export const useVpnTunnels = (siteId) =>
  useRead(['vpnTunnels', siteId], () => api.vpnTunnels.list(siteId), {
    live: true
  })
export const useSaveVpnTunnel = (siteId) =>
  useSave(api.vpnTunnels, siteId, CHANGES)
export const useRemoveVpnTunnel = () => useWrite(api.vpnTunnels.remove, CHANGES)
