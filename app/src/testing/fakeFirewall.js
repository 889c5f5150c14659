import { describeRule, GROUP_FIELDS } from '#rules/firewall.js'
import { ApiError } from 'api'
import { listOf } from './fixtures'

/** Firewall and VPN. Like the server, it labels rules and keeps a group that one uses. */
export function fakeFirewall(data, { remove, siteResource }) {
  const labelOf = (rule) =>
    describeRule(
      rule,
      new Map(data.firewallGroups.map((group) => [group.id, group]))
    )

  function removeGroup(id) {
    const user = data.firewallRules.find((rule) =>
      Object.keys(GROUP_FIELDS).some((field) => rule[field] === id)
    )
    if (!user) return remove('firewallGroups')(id)
    throw new ApiError(409, {
      message: `It is used by the rule "${labelOf(user)}"`
    })
  }

  return {
    firewallGroups: { ...siteResource('firewallGroups'), remove: removeGroup },
    firewallRules: {
      ...siteResource('firewallRules'),
      list: () =>
        listOf(
          data.firewallRules.map((rule) => ({ ...rule, label: labelOf(rule) }))
        )
    },
    vpnTunnels: siteResource('vpnTunnels', (tunnel) => ({
      ...tunnel,
      state: 'pending',
      problem: null
    }))
  }
}
