// A router's firewall zones.
import { distinct } from '#server/platform/collections.js'

/** A zone's name has at most 11 characters. */
export const VLAN_ZONE = 'sitewave'

/**
 * All our VLANs share one zone, which forwards nothing, not even from one to another. Every
 * feature that names the zone also makes it. So rules and filters need no VLAN to exist,
 * and govern a new one from its first packet.
 */
export const vlanZoneChange = (networks) => ({
  config: 'firewall',
  section: 'sitewave_vlans',
  type: 'zone',
  options: {
    name: VLAN_ZONE,
    network: networks,
    input: 'REJECT',
    output: 'ACCEPT',
    forward: 'REJECT'
  }
})

const zoneOf = ({ ownConfig }, network) =>
  ownConfig.zones.find(({ networks }) => networks.includes(network))?.name

export const lanZone = ({ facts }) => zoneOf(facts, facts.layout.lanName)

export const wanZone = ({ facts }) =>
  facts.layout.wan.names.map((name) => zoneOf(facts, name)).find(Boolean)

/** The names of the zones. The owner's own count as inside, unless they hold a WAN. */
export function zonesBySide({ facts: { ownConfig, layout } }) {
  const holdsWan = ({ networks }) =>
    networks.some((name) => layout.wan.names.includes(name))
  const namesOf = (zones) => distinct(zones.map(({ name }) => name))
  const inside = ownConfig.zones.filter((zone) => !holdsWan(zone))
  return {
    outside: namesOf(ownConfig.zones.filter(holdsWan)),
    inside: inside.length > 0 ? [...namesOf(inside), VLAN_ZONE] : []
  }
}
