// A router's firewall zones.
import { unique } from '../parse/values.js'
import { vlansOn } from './vlans.js'

/** A zone's name has at most 11 characters. */
export const vlanZone = (vlanId) => `swv${vlanId}`

const zoneOf = ({ ownConfig }, network) =>
  ownConfig.zones.find(({ networks }) => networks.includes(network))

export const lanZone = ({ facts }) => zoneOf(facts, facts.layout.lanName)

export const wanZone = ({ facts }) =>
  facts.layout.wan.names.map((name) => zoneOf(facts, name)).find(Boolean)

/** The names of the zones that hold the LAN and the site's VLANs. */
export function insideZones(configuration, device) {
  const { facts } = device
  const vlanZones = vlansOn(configuration, device).map(
    ({ vlanId, network, isOurs }) =>
      isOurs ? vlanZone(vlanId) : zoneOf(facts, network)?.name
  )
  return unique([lanZone(device)?.name, ...vlanZones].filter(Boolean))
}
