// Which VLANs a device carries, and on which of its interfaces.
import { distinct, groupBy } from '#server/platform/collections.js'
import { splitVlan } from '../parse/interfaces.js'
import { RenderError } from './batch.js'
import { oncePer } from './once.js'

const DEFAULT_LAN_VLAN = 1

export const vlanInterface = (vlanId) => `sitewave_v${vlanId}`

/** The bridge under the LAN, with the LAN's VLAN on it. Null if there is none. */
export function lanBridge({ ownConfig, layout }) {
  const lan = ownConfig.interfaces.find(({ name }) => name === layout?.lanName)
  const { base, vlanId } = splitVlan(lan?.device ?? '')
  const bridge = ownConfig.bridges.find(({ name }) => name === base)
  return bridge ? { ...bridge, lanVlanId: vlanId ?? DEFAULT_LAN_VLAN } : null
}

function obstacleOf(facts, bridge) {
  if (facts.hardware?.switchLinks.length > 0) {
    return 'its switch uses swconfig, which Sitewave cannot set up'
  }
  return bridge ? null : 'its LAN is not on a bridge'
}

/** An access point can do without the VLANs that none of its networks and ports use. */
function neededVlans({ ssids }, { facts }, all, ownPorts) {
  const { radios } = facts.ownConfig
  if (facts.layout?.wan || radios.length === 0) return all
  const onAir = ssids.filter(({ bands }) =>
    radios.some(({ band }) => bands.includes(band))
  )
  return [...onAir, ...ownPorts].flatMap(({ vlanId }) => vlanId ?? [])
}

const summaryOf = oncePer(({ ssids, ports = [] }) => ({
  vlanIds: distinct([...ssids, ...ports].map(({ vlanId }) => vlanId)),
  portsByDevice: groupBy(ports, ({ deviceId }) => deviceId)
}))

export const portsOn = (configuration, { deviceId }) =>
  summaryOf(configuration).portsByDevice.get(deviceId) ?? []

/**
 * `[{ vlanId, network, isOurs }]` for the site's VLANs other than the LAN's. `network` is the
 * interface, which is the owner's if they have set that VLAN up by hand.
 */
export function vlansOn(configuration, device) {
  const { facts } = device
  const wanted = summaryOf(configuration).vlanIds
  if (wanted.length === 0) return []

  const bridge = lanBridge(facts)
  const isNotLan = (id) => id !== (bridge?.lanVlanId ?? DEFAULT_LAN_VLAN)
  const obstacle = obstacleOf(facts, bridge)
  if (obstacle) {
    const ownPorts = portsOn(configuration, device)
    const needed = neededVlans(configuration, device, wanted, ownPorts).find(
      isNotLan
    )
    if (!needed) return []
    throw new RenderError(`It cannot carry VLAN ${needed}: ${obstacle}`)
  }
  return wanted
    .filter(isNotLan)
    .sort((a, b) => a - b)
    .map((vlanId) => {
      const own = facts.ownConfig.interfaces.find(
        (entry) => entry.device === `${bridge.name}.${vlanId}`
      )
      if (own && facts.layout.wan?.names.includes(own.name)) {
        throw new RenderError(`VLAN ${vlanId} is its WAN. Choose another VLAN.`)
      }
      return {
        vlanId,
        network: own?.name ?? vlanInterface(vlanId),
        isOurs: !own
      }
    })
}
