// What strongSwan calls things, what it can do on a router, and how its tunnels are.
import { readSectionName } from './names.js'

export const DH_NAMES = {
  5: 'modp1536',
  14: 'modp2048',
  19: 'ecp256',
  20: 'ecp384',
  21: 'ecp521'
}

/** The DH groups that a router can use, and what to install for the others. */
export function vpnAbilities({ installed }) {
  if (!installed.includes('swanctl')) {
    return {
      dhGroups: [],
      advice:
        'The router has no strongSwan. Install the packages strongswan-default and strongswan-mod-openssl on it.'
    }
  }
  if (!installed.includes('strongswan-openssl')) {
    return {
      dhGroups: [5, 14],
      advice:
        'DH groups 19, 20 and 21 need the package strongswan-mod-openssl. Install it on the router.'
    }
  }
  return { dhGroups: Object.keys(DH_NAMES).map(Number), advice: null }
}

/** A connection ('ike') with no child ('esp'), as when the ends disagree on subnets, carries nothing. */
function describeTunnels(associations) {
  const states = new Map()
  for (const { name, state } of associations) {
    const { id, part } = readSectionName(name)
    if (part === 'esp' && state === 'INSTALLED') states.set(id, 'up')
    else if (id && !states.has(id)) states.set(id, 'connecting')
  }
  return [...states].map(([tunnelId, state]) => ({ tunnelId, state }))
}

/** The observation's `vpn`. A tunnel that is not listed is down. */
export function describeVpn(facts) {
  if (!facts.layout?.wan) return null
  return {
    ...vpnAbilities(facts),
    tunnels: describeTunnels(facts.tunnels ?? [])
  }
}
