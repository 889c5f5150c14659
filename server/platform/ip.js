// What kind of address a caller has.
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
