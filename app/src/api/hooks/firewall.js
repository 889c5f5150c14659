import { api } from '../resources'
import { useRead, useSave, useWrite } from './base'

// A rule's label holds the names of its groups.
const CHANGES = ['firewallGroups', 'firewallRules']

export const useFirewallGroups = (siteId) =>
  useRead(['firewallGroups', siteId], () => api.firewallGroups.list(siteId), {
    live: true
  })
export const useSaveFirewallGroup = (siteId) =>
  useSave(api.firewallGroups, siteId, CHANGES)
export const useRemoveFirewallGroup = () =>
  useWrite(api.firewallGroups.remove, CHANGES)

export const useFirewallRules = (siteId) =>
  useRead(['firewallRules', siteId], () => api.firewallRules.list(siteId), {
    live: true
  })
export const useSaveFirewallRule = (siteId) =>
  useSave(api.firewallRules, siteId, CHANGES)
export const useRemoveFirewallRule = () =>
  useWrite(api.firewallRules.remove, CHANGES)
