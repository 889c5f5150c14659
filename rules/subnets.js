// IP addresses and subnets, as people type them and as equipment wants them.
import ipaddr from 'ipaddr.js'

// The library would also read 010.1.1.1 as octal, and ::1.2.3.4 as another address.
function parseIp(text) {
  if (ipaddr.IPv4.isValidFourPartDecimal(text)) return ipaddr.IPv4.parse(text)
  const isPlain = ipaddr.IPv6.isValid(text) && !/%|^::\d+\./.test(text)
  return isPlain ? ipaddr.IPv6.parse(text) : null
}

const bitsOf = (ip) => ip.toByteArray().length * 8

const networkOf = (ip, length) =>
  ip.constructor.networkAddressFromCIDR(`${ip}/${length}`)

/**
 * Reads an address or a subnet, with a prefix length or a netmask. Returns
 * `{ value }` in one spelling, or `{ problem }`.
 */
export function readSubnet(text) {
  const [addressText, suffix, ...extra] = text.split('/')
  const ip = parseIp(addressText)
  if (!ip || extra.length > 0) {
    return { problem: `"${text}" is not an IPv4 or IPv6 address or CIDR` }
  }
  if (suffix === undefined) return { value: ip.toString() }

  const mask = parseIp(suffix)
  const typedLength = /^\d{1,3}$/.test(suffix) ? Number(suffix) : NaN
  const length =
    mask?.kind() === ip.kind() ? mask.prefixLengthFromSubnetMask() : typedLength
  if (length === null) {
    return {
      problem: `"${text}": suffix masks are not supported. Use the whole address, or a prefix length such as /24 or /64.`
    }
  }
  if (length <= bitsOf(ip)) {
    return { value: `${networkOf(ip, length)}/${length}` }
  }
  return { problem: `"${text}" needs a prefix length up to /${bitsOf(ip)}` }
}

// The rest takes only values that `readSubnet` returned.

export const familyOf = (subnet) => (subnet.includes(':') ? 6 : 4)

// The library's own parseCIDR throws and catches for every IPv4 subnet, which is slow.
export const parseCidr = (cidr) =>
  (familyOf(cidr) === 6 ? ipaddr.IPv6 : ipaddr.IPv4).parseCIDR(cidr)

export const shareAFamily = (some, others) =>
  some.some((one) => others.some((other) => familyOf(one) === familyOf(other)))

const holds = ([outerIp, outerLength], [innerIp, innerLength]) =>
  outerIp.kind() === innerIp.kind() &&
  outerLength <= innerLength &&
  innerIp.match(outerIp, outerLength)

/** Whether all of the CIDR `inner` lies in the CIDR `outer`. */
export const contains = (outer, inner) =>
  holds(parseCidr(outer), parseCidr(inner))

function halvesOf(cidr) {
  const [ip, length] = parseCidr(cidr)
  const last = ip.constructor.broadcastAddressFromCIDR(cidr)
  return [ip, last].map((end) => `${networkOf(end, length + 1)}/${length + 1}`)
}

/** A function from a CIDR to the fewest CIDRs that cover it except for the `holes`. */
export function excluding(holes) {
  const parsedHoles = holes.map(parseCidr)
  return function restOf(cidr) {
    const whole = parseCidr(cidr)
    if (parsedHoles.some((hole) => holds(hole, whole))) return []
    if (!parsedHoles.some((hole) => holds(whole, hole))) return [cidr]
    return halvesOf(cidr).flatMap(restOf)
  }
}
