// Carries the site's VLANs through a device's LAN bridge.
import { distinct } from '#server/platform/collections.js'
import { portOf, splitVlan } from '../parse/interfaces.js'
import { changesIn, RenderError } from './batch.js'
import { gatewayChanges } from './network-gateway.js'
import { lanBridge, portsOn, vlanInterface, vlansOn } from './vlans.js'

const change = changesIn('network')

const tagged = (port) => `${port}:t`
const untagged = (port) => `${port}:u*`

/** The first bridge-vlan turns filtering on, so what passed untouched must be spelled out. */
function implicitVlans(bridge, interfaces) {
  const onTop = interfaces
    .map(({ device }) => splitVlan(device ?? ''))
    .filter(({ base, vlanId }) => base === bridge.name && vlanId)
  return distinct([bridge.lanVlanId, ...onTop.map(({ vlanId }) => vlanId)]).map(
    (id) => ({
      id,
      members: bridge.ports.map(id === bridge.lanVlanId ? untagged : tagged)
    })
  )
}

function bridgeVlanChanges(bridge, existing, vlans, portSettings) {
  // Only the LAN's own ports take part, which keeps a WAN port on the same bridge out.
  const lanPorts =
    existing.find(({ id }) => id === bridge.lanVlanId)?.members.map(portOf) ??
    []
  const stray = portSettings.find(({ port }) => !lanPorts.includes(port))
  if (stray) {
    throw new RenderError(
      `Port ${stray.port} is not on its LAN, so it cannot be given a VLAN`
    )
  }
  const dedicated = new Map(
    portSettings.map(({ port, vlanId }) => [port, vlanId])
  )
  const added = vlans
    .filter(({ vlanId }) => !existing.some(({ id }) => id === vlanId))
    .map(({ vlanId }) => ({ id: vlanId, members: lanPorts.map(tagged) }))

  return [...existing, ...added].flatMap(({ id, section, members }) => {
    const ports = [
      ...members.filter((member) => !dedicated.has(portOf(member))),
      ...lanPorts.filter((port) => dedicated.get(port) === id).map(untagged)
    ]
    if (section) {
      return String(ports) === String(members) ? [] : change(section, { ports })
    }
    const options = { device: bridge.name, vlan: id, ports }
    return change(`sitewave_vlan${id}`, options, 'bridge-vlan')
  })
}

export function networkChanges(configuration, device) {
  const vlans = vlansOn(configuration, device)
  if (vlans.length === 0) return []
  const { facts } = device
  const { interfaces } = facts.ownConfig
  const bridge = lanBridge(facts)
  const onBridge = (vlanId) => `${bridge.name}.${vlanId}`
  const existing =
    bridge.vlans.length > 0 ? bridge.vlans : implicitVlans(bridge, interfaces)
  const ours = vlans.filter(({ isOurs }) => isOurs).map(({ vlanId }) => vlanId)

  return [
    ...bridgeVlanChanges(
      bridge,
      existing,
      vlans,
      portsOn(configuration, device)
    ),
    ...interfaces
      .filter((entry) => entry.device === bridge.name)
      .map(({ name }) => change(name, { device: onBridge(bridge.lanVlanId) })),
    ...ours.map((vlanId) =>
      change(
        vlanInterface(vlanId),
        {
          device: onBridge(vlanId),
          proto: facts.layout.wan ? 'static' : 'none'
        },
        'interface'
      )
    ),
    ...(facts.layout.wan ? gatewayChanges(ours, configuration, device) : [])
  ]
}
