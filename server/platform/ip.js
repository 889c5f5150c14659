// What kind of IP address a text is.
import { isIP } from 'node:net'
import ipaddr from 'ipaddr.js'

/** ipaddr.js's name for an address's range, such as 'loopback'. Null for other text. */
export const rangeOf = (address) =>
  ipaddr.isValid(address) ? ipaddr.process(address).range() : null

export const isLocalAddress = (address) =>
  ['loopback', 'private', 'uniqueLocal'].includes(rangeOf(address))

/** One IPv6 user holds a whole /64. */
export function networkOf(address) {
  if (!ipaddr.isValid(address)) return address
  const parsed = ipaddr.process(address)
  return parsed.kind() === 'ipv6'
    ? parsed.parts.slice(0, 4).join(':')
    : parsed.toString()
}

// ipaddr.js calls these reserved. They stand for public addresses in examples and simulations.
const DOCUMENTATION = {
  documentation: [
    '192.0.2.0/24',
    '198.51.100.0/24',
    '203.0.113.0/24',
    '2001:db8::/32'
  ].map((range) => ipaddr.parseCIDR(range))
}

export const addressOf = (value) =>
  typeof value === 'string' && isIP(value) ? value : null

/** The address in its usual spelling if the internet can reach it, or else null. */
export function publicAddress(value) {
  if (!addressOf(value) || !ipaddr.isValid(value)) return null
  const address = ipaddr.process(value)
  const isPublic =
    address.range() === 'unicast' ||
    ipaddr.subnetMatch(address, DOCUMENTATION, 'other') === 'documentation'
  return isPublic ? address.toString() : null
}
