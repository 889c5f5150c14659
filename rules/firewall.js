export const ACTIONS = ['allow', 'block']
export const PROTOCOLS = ['any', 'tcp', 'udp', 'icmp']
/** Where a connection starts: `out` in the site's own networks, `in` outside them. */
export const DIRECTIONS = ['any', 'out', 'in']
export const MODES = ['simple', 'advanced']
export const GROUP_KINDS = ['address', 'port']

/** The fields of a rule that name a group, and the kind that each needs. */
export const GROUP_FIELDS = {
  srcGroupId: 'address',
  dstGroupId: 'address',
  dstPortGroupId: 'port'
}

const HIGHEST_PORT = 65535

/** Reads `554`, `8000-8010` or `8000:8010`. Returns `{ value }` or `{ problem }`. */
export function readPort(text) {
  const match = /^(\d{1,6})(?: *[-–:] *(\d{1,6}))?$/.exec(text)
  const ports = match?.slice(1).filter(Boolean).map(Number)
  if (!ports || ports.some((port) => port < 1 || port > HIGHEST_PORT)) {
    return {
      problem: `"${text}" is not a port from 1 to ${HIGHEST_PORT}, or a range such as 8000-8010`
    }
  }
  if (ports[0] >= ports[1]) {
    return { problem: `The range "${text}" must end above where it starts` }
  }
  return { value: ports.join('-') }
}

/** An Allow for anyone admits the internet only when its direction says so. */
export function sidesOf({ action, direction, hasSource }) {
  if (direction !== 'any') return [direction]
  return action === 'allow' && !hasSource ? ['out'] : ['out', 'in']
}

/** Whether it stops every connection that starts in the site. */
export const blocksEverything = (rule) =>
  rule.enabled &&
  rule.action === 'block' &&
  rule.protocol === 'any' &&
  rule.direction !== 'in' &&
  ['dstPort', ...Object.keys(GROUP_FIELDS)].every((field) => !rule[field])

/** A rule has no name, so it goes by what it does: "Block any to Cameras on port 554". */
export function describeRule(rule, groups) {
  const nameOf = (id) => groups.get(id)?.name
  const portGroup = nameOf(rule.dstPortGroupId)
  return [
    rule.action === 'allow' ? 'Allow' : 'Block',
    rule.protocol !== 'any' && `${rule.protocol.toUpperCase()} from`,
    `${nameOf(rule.srcGroupId) ?? 'any'} to ${nameOf(rule.dstGroupId) ?? 'any'}`,
    rule.dstPort && `on port ${rule.dstPort}`,
    portGroup && `on ${portGroup} ports`
  ]
    .filter(Boolean)
    .join(' ')
}
