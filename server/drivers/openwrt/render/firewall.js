// A site's rules for fw4. They govern what passes through the router, never the way to it.
import { sidesOf } from '#rules/firewall.js'
import { RenderError } from './batch.js'
import { vlanZoneChange, zonesBySide } from './zones.js'

const TARGETS = { allow: 'ACCEPT', block: 'REJECT' }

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

export function firewallChanges({ firewall = [] }, device) {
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
    ...firewall.flatMap((rule, index) => sectionsOf(rule, index + 1, zones))
  ]
}
