// A site's rules for fw4. They govern what passes through the router, never the way to it.
import { sidesOf } from '#rules/firewall.js'
import { unique } from '../parse/values.js'
import { RenderError } from './batch.js'
import { insideZones } from './zones.js'

const TARGETS = { allow: 'ACCEPT', block: 'REJECT' }

/** The owner's own zones count as inside, unless they hold a WAN. */
function zonesBySide(configuration, device) {
  const { ownConfig, layout } = device.facts
  const outside = ownConfig.zones
    .filter(({ networks }) =>
      networks.some((name) => layout.wan.names.includes(name))
    )
    .map(({ name }) => name)
  const all = [
    ...ownConfig.zones.map(({ name }) => name),
    ...insideZones(configuration, device)
  ]
  return {
    in: outside,
    out: unique(all).filter((name) => name && !outside.includes(name))
  }
}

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

export function firewallChanges(configuration, device) {
  const { firewall = [] } = configuration
  const { layout, installed } = device.facts
  if (firewall.length === 0 || !layout?.wan) return []
  if (!installed.includes('fw4')) {
    throw new RenderError(
      'Firewall rules need the package firewall4. Install it on the router.'
    )
  }
  const zones = zonesBySide(configuration, device)
  return firewall.flatMap((rule, index) => sectionsOf(rule, index + 1, zones))
}

/**
 * Access points ban blocked clients. This also stops those on a cable, at the router.
 * It is from '*', so that no Allow comes first.
 */
export function blockChanges({ blockedMacs = [] }, { facts }) {
  const canBlock = facts.layout?.wan && facts.installed.includes('fw4')
  if (blockedMacs.length === 0 || !canBlock) return []
  const options = {
    name: 'Sitewave blocked clients',
    src: '*',
    dest: '*',
    proto: 'all',
    src_mac: blockedMacs,
    target: TARGETS.block
  }
  return [
    { config: 'firewall', section: 'sitewave_blocked', type: 'rule', options }
  ]
}
