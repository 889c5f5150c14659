import { isIP } from 'node:net'
import ipaddr from 'ipaddr.js'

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
