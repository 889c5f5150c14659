import ipaddr from 'ipaddr.js'

const NEVER = {
  linkLocal: 'link-local addresses are never reached',
  unspecified: 'that is not the address of a machine',
  multicast: 'that is not the address of a machine',
  broadcast: 'that is not the address of a machine'
}

// Where the IPv4 address sits in the IPv6 ranges that carry one.
const IPV4_OFFSETS = { rfc6052: 12, rfc6145: 12, '6to4': 2 }

function rangeReached(text) {
  const address = ipaddr.process(text)
  const offset = IPV4_OFFSETS[address.range()]
  if (!offset) return address.range()
  const bytes = address.toByteArray().slice(offset, offset + 4)
  return ipaddr.fromByteArray(bytes).range()
}

/** Why this IP address may not be connected to, or null if it may. */
export function refusalOf(address, mayReachPrivate) {
  const range = rangeReached(address)
  if (NEVER[range]) return NEVER[range]
  if (range === 'unicast' || mayReachPrivate) return null
  return "only this server's operator may reach private addresses"
}
