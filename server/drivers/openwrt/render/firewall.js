// A site's rules for fw4. They govern what passes through the router, never the way to it.
import { isIP } from 'node:net'
import { sidesOf } from '#rules/firewall.js'
import { distinct } from '#server/platform/collections.js'
import { RenderError } from './batch.js'
import { vlanZoneChange, zonesBySide } from './zones.js'

const TARGETS = { allow: 'ACCEPT', block: 'REJECT' }
const HTTPS_PORT = '443'
const DNS_PORT = '53'

// With "all", fw4 would ignore the ports and match everything.
function protoOf({ protocol, ports }) {
  if (protocol !== 'any') return protocol
  return ports ? 'tcp udp' : 'all'
}

/**
 * A rule is written once for each zone that it can start in. A packet meets the rules
 * of one zone only, in this order; a rule from '*' would run before them all.
 */
function sectionsOf(rule, number, zones) {
  const sides = sidesOf({ ...rule, hasSource: Boolean(rule.sources) })
  const sources = sides.flatMap((side) => zones[side])
  if (sources.length === 0) {
    throw new RenderError(
      `It has no firewall zone that rule ${number} could apply to`
    )
  }
  return sources.map((zone, index) => ({
    config: 'firewall',
    section: `sitewave_rule${number}_${index}`,
    type: 'rule',
    options: {
      name: `Sitewave rule ${number}`,
      src: zone,
      dest: '*',
      proto: protoOf(rule),
      src_ip: rule.sources ?? undefined,
      dest_ip: rule.destinations ?? undefined,
      dest_port: rule.ports ?? undefined,
      target: TARGETS[rule.action]
    }
  }))
}

/** What a device needs to call the server at one of these URLs. A name may lead anywhere. */
function needsOf(serverUrls) {
  const urls = serverUrls
    .filter((url) => URL.canParse(url))
    .map((url) => new URL(url))
  if (urls.length === 0) return {}
  const hosts = distinct(
    urls.map(({ hostname }) => hostname.replace(/^\[|]$/g, ''))
  )
  const server = {
    proto: 'tcp',
    dest_port: distinct(urls.map(({ port }) => port || HTTPS_PORT))
  }
  return hosts.every(isIP)
    ? { server: { ...server, dest_ip: hosts } }
    : { server, dns: { proto: 'tcp udp', dest_port: [DNS_PORT] } }
}

/** Ahead of every rule, so that none can cut the site's other devices off from the server. */
function pathsToServer(
  { equipment = [] },
  { deviceId, serverUrls = [] },
  zones
) {
  const macs = equipment
    .filter((one) => one.deviceId !== deviceId)
    .flatMap((one) => one.macs)
  if (macs.length === 0) return []
  return Object.entries(needsOf(serverUrls)).flatMap(([service, match]) =>
    zones.map((zone, index) => ({
      config: 'firewall',
      section: `sitewave_devices_${service}_${index}`,
      type: 'rule',
      options: {
        name: 'Sitewave devices',
        src: zone,
        dest: '*',
        src_mac: macs,
        ...match,
        target: 'ACCEPT'
      }
    }))
  )
}

export function firewallChanges(configuration, device) {
  const { firewall = [] } = configuration
  const { layout, installed } = device.facts
  if (firewall.length === 0 || !layout?.wan) return []
  if (!installed.includes('fw4')) {
    throw new RenderError(
      'Firewall rules need the package firewall4. Install it on the router.'
    )
  }
  const { inside, outside } = zonesBySide(device)
  const zones = { in: outside, out: inside }
  return [
    vlanZoneChange(),
    ...pathsToServer(configuration, device, inside),
    ...firewall.flatMap((rule, index) => sectionsOf(rule, index + 1, zones))
  ]
}
