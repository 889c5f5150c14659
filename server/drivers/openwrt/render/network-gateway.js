// What a router adds for each VLAN: an address, a DHCP pool, and a way to the internet only.
import ipaddr from 'ipaddr.js'
import { familyOf, parseCidr } from '#rules/subnets.js'
import { RenderError } from './batch.js'
import { vlanInterface } from './vlans.js'
import { VLAN_ZONE, vlanZoneChange, wanZone } from './zones.js'

const PREFIX_LENGTH = 24

/** No two VLANs share a candidate, so adding one never renumbers another. */
function candidateAddresses(vlanId) {
  const [high, low] = [Math.floor(vlanId / 256), vlanId % 256]
  return [
    `10.${100 + high}.${low}.1`,
    `172.${16 + high}.${low}.1`,
    `10.${200 + high}.${low}.1`,
    ...(high === 0 ? [`192.168.${low}.1`] : [])
  ]
}

const parseSubnets = (subnets) =>
  subnets.filter((subnet) => familyOf(subnet) === 4).map(parseCidr)

const isClearOf = (subnets) => (address) => {
  const ip = ipaddr.IPv4.parse(address)
  return !subnets.some(([other, length]) =>
    ip.match(other, Math.min(length, PREFIX_LENGTH))
  )
}

function chooseAddress(vlanId, inUse, remote) {
  const free = candidateAddresses(vlanId).filter(isClearOf(inUse))
  if (free.length === 0) {
    throw new RenderError(`It has no free subnet for VLAN ${vlanId}`)
  }
  // A tunnel may claim nearly everything, as 0.0.0.0/1 does.
  return free.find(isClearOf(remote)) ?? free[0]
}

function vlanChanges(vlanId, address, instance) {
  const network = vlanInterface(vlanId)
  return [
    {
      config: 'network',
      section: network,
      options: { ipaddr: address, netmask: '255.255.255.0' }
    },
    {
      config: 'dhcp',
      section: network,
      type: 'dhcp',
      options: {
        interface: network,
        instance,
        start: 10,
        limit: 240,
        leasetime: '12h'
      }
    }
  ]
}

const fromZone = (type, options, part = type) => ({
  config: 'firewall',
  section: `sitewave_vlans_${part}`,
  type,
  options: { src: VLAN_ZONE, ...options }
})

/** What a zone sends to other zones falls to the router's default, which an owner may have opened. */
function fenceChanges(wan) {
  const rule = (part, dest, target) =>
    fromZone('rule', { name: `VLAN ${part}`, dest, proto: 'all', target }, part)
  return [rule('internet', wan, 'ACCEPT'), rule('fence', '*', 'REJECT')]
}

function zoneChanges(vlanIds, wan) {
  return [
    vlanZoneChange(vlanIds.map(vlanInterface)),
    fromZone('forwarding', { dest: wan }),
    fromZone('rule', {
      name: 'VLAN DNS and DHCP',
      proto: 'tcp udp',
      dest_port: [53, 67],
      target: 'ACCEPT'
    })
  ]
}

export function gatewayChanges(vlanIds, { vpnTunnels = [] }, device) {
  if (vlanIds.length === 0) return []
  const { ownConfig, layout } = device.facts
  const [instance] = ownConfig.dnsmasq
  const wan = wanZone(device)
  if (!instance || !wan) {
    const lacking = instance ? 'firewall zone for its WAN' : 'dnsmasq'
    throw new RenderError(
      `It cannot route VLAN ${vlanIds[0]}: it has no ${lacking}`
    )
  }
  const inUse = parseSubnets(layout.subnets)
  const remote = parseSubnets(
    vpnTunnels.flatMap((tunnel) => tunnel.remoteSubnets)
  )
  return [
    ...vlanIds.flatMap((vlanId) =>
      vlanChanges(vlanId, chooseAddress(vlanId, inUse, remote), instance)
    ),
    ...zoneChanges(vlanIds, wan),
    ...(ownConfig.forwardsByDefault ? fenceChanges(wan) : [])
  ]
}
