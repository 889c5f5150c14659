import ipaddr from 'ipaddr.js'
import { distinct } from '#server/platform/collections.js'
import { addressOf, publicAddress } from '#server/platform/ip.js'
import {
  cleanText,
  integerIn,
  jsonObject,
  listOf
} from '#server/drivers/values.js'

const MAX_INTERFACES = 128
const TUNNEL = /^(wireguard|openconnect|openfortivpn|vpnc|vti|xfrm|gre|vxlan)/
const IPV6_ONLY = /^(dhcpv6|6in4|6to4|6rd)$/

/** `wan.7` is VLAN 7 on `wan`. */
export function splitVlan(device) {
  const match = /^(.+)\.(\d{1,4})$/.exec(device)
  return match
    ? { base: match[1], vlanId: Number(match[2]) }
    : { base: device, vlanId: null }
}

/** A member of a VLAN is `lan1:t` (tagged), or `lan1:u*` or just `lan1` (untagged). */
export const portOf = (member) => member.split(':')[0]

function subnetOf(entry) {
  const cidr = `${addressOf(entry?.address)}/${integerIn(entry?.mask, 1, 32)}`
  if (!ipaddr.IPv4.isValidCIDR(cidr)) return []
  return `${ipaddr.IPv4.networkAddressFromCIDR(cidr)}/${entry.mask}`
}

function parseInterface(entry) {
  const routes = listOf(entry.route).filter((route) => route?.mask === 0)
  const route = routes.find(({ target }) => target === '0.0.0.0') ?? routes[0]
  const gateway = addressOf(route?.nexthop)
  return {
    name: cleanText(entry.interface),
    up: entry.up === true,
    proto: cleanText(entry.proto),
    // Under PPPoE this is the link that carries it, whose counters outlive a redial.
    device: cleanText(entry.device) ?? cleanText(entry.l3_device),
    address:
      addressOf(entry['ipv4-address']?.[0]?.address) ??
      addressOf(entry['ipv6-address']?.[0]?.address),
    subnets: listOf(entry['ipv4-address']).slice(0, 8).flatMap(subnetOf),
    hasDefaultRoute: entry.up === true && Boolean(route),
    metric: Number.isInteger(entry.metric) ? entry.metric : 0,
    resolvers: listOf(entry['dns-server'])
      .slice(0, 4)
      .filter((server) => server !== gateway)
      .map(publicAddress)
      .filter(Boolean)
  }
}

const byPreference = (a, b) =>
  b.hasDefaultRoute - a.hasDefaultRoute ||
  IPV6_ONLY.test(a.proto) - IPV6_ONLY.test(b.proto) ||
  a.metric - b.metric

/** `network.interface dump`, without loopback and tunnels, the best way out first. */
export function parseInterfaces(text) {
  const entries = jsonObject(text)?.interface
  if (!Array.isArray(entries)) return null
  return entries
    .slice(0, MAX_INTERFACES)
    .filter((entry) => cleanText(entry?.interface))
    .map(parseInterface)
    .filter(({ device, proto }) => device !== 'lo' && !TUNNEL.test(proto))
    .sort(byPreference)
}

function leadsOutside(entry, lan, earlierWans) {
  const { name, device, proto, hasDefaultRoute } = entry
  if (device === lan.device && proto !== 'pppoe') return false
  if (/wan/i.test(name) || earlierWans.includes(name)) return true
  const staysOnLan = splitVlan(device).base === splitVlan(lan.device).base
  return hasDefaultRoute && !staysOnLan
}

function routes(interfaces, wans, evidence) {
  const isServed = (entry) => entry.proto === 'static' && !wans.includes(entry)
  if (!interfaces.some(isServed)) return false
  const isUp = ({ hasDefaultRoute }) => hasDefaultRoute
  if (wans.some(isUp)) return true
  // An access point often keeps its stock `wan`, unplugged, and leaves through the LAN.
  if (interfaces.some(isUp)) return false
  return wans.length > 0 && evidence
}

/**
 * The device's place in its network. `wan` is null unless it routes. A router
 * whose uplink is down is known by its `earlier` layout or because it `servesDhcp`.
 */
export function describeLayout(interfaces, { earlier, servesDhcp }) {
  const lan =
    interfaces.find(({ name }) => name === 'lan') ??
    interfaces.find((entry) => entry.address && !entry.hasDefaultRoute) ??
    interfaces[0]
  if (!lan) return { lanName: null, ip: null, wan: null }

  const addressed = interfaces.filter(({ address }) => address)
  const place = {
    lanName: lan.name,
    devices: distinct(addressed.map(({ device }) => device))
  }
  const wans = interfaces.filter(
    (entry) =>
      entry !== lan && leadsOutside(entry, lan, earlier?.wan?.names ?? [])
  )
  if (!routes(interfaces, wans, Boolean(earlier?.wan) || servesDhcp)) {
    const way = interfaces.find(({ hasDefaultRoute }) => hasDefaultRoute)
    return { ...place, ip: way?.address ?? lan.address, wan: null }
  }

  // IPv6 interfaces ride on the IPv4 ones, so their devices would count twice.
  const carriers = wans.filter(({ proto }) => !IPV6_ONLY.test(proto))
  const devices = (carriers.length > 0 ? carriers : wans).map(
    ({ device }) => device
  )
  return {
    ...place,
    ip: lan.address,
    // What a new VLAN must keep clear of.
    subnets: interfaces
      .filter(({ name }) => !name.startsWith('sitewave_'))
      .flatMap(({ subnets }) => subnets),
    vlans: interfaces
      .filter((entry) => !wans.includes(entry))
      .map(({ device, subnets }) => ({
        vlanId: splitVlan(device).vlanId,
        subnet: subnets[0]
      }))
      .filter(({ vlanId, subnet }) => vlanId && subnet),
    wan: {
      names: wans.map(({ name }) => name),
      devices: distinct(devices),
      up: wans[0].hasDefaultRoute,
      address: wans[0].address,
      publicAddress: publicAddress(wans[0].address),
      resolvers: wans[0].resolvers
    }
  }
}
