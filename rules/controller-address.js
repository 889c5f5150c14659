import ipaddr from 'ipaddr.js'

export const DEFAULT_PORT = 443

/** What the test of an address goes through, in order. */
export const TEST_STEPS = ['lookup', 'port', 'certificate', 'product', 'signIn']

const NAME = /^([a-z0-9_][a-z0-9_-]{0,62}\.)*[a-z_][a-z0-9_-]{0,62}$/
const HOST_AND_PORT = /^(?:\[(.+)\]|([^:]+))(?::(\d+))?$/

/** One spelling for each host, so that it is never added twice. Null if it is none. */
function normalizeHost(text) {
  if (ipaddr.IPv4.isValidFourPartDecimal(text)) return text
  if (ipaddr.IPv6.isValid(text) && !text.includes('%')) {
    return ipaddr.IPv6.parse(text).toRFC5952String()
  }
  const name = text.replace(/\.$/, '')
  return NAME.test(name) ? name : null
}

/**
 * Reads a name, an IP address, `host:port` or a pasted URL. `port` is undefined
 * unless the text names one. Null if the text is none of these.
 */
export function parseAddress(text) {
  const authority = text
    .trim()
    .toLowerCase()
    .replace(/^[a-z]+:\/\//, '')
    .replace(/[/?#].*$/, '')
    .replace(/^.*@/, '')
  const [, bracketed, plain, port] = HOST_AND_PORT.exec(authority) ?? []
  const host = normalizeHost(bracketed ?? plain ?? authority)
  return host && { host, port: port && Number(port) }
}

export const formatAddress = ({ host, port }) =>
  `${host.includes(':') ? `[${host}]` : host}:${port}`
