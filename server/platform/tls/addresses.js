// The addresses at which this server is reached.
import { isIPv6 } from 'node:net'
import os from 'node:os'
import { rangeOf } from '#server/platform/ip.js'

const WILDCARDS = [undefined, '0.0.0.0', '::']

// Container and tunnel interfaces are seldom where the devices are.
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|tun|utun|wg|tailscale)/

export const hostOf = (url) => new URL(url).hostname.replace(/^\[|\]$/g, '')

export function urlOf(protocol, host, port) {
  const name = WILDCARDS.includes(host) ? 'localhost' : host
  return `${protocol}://${isIPv6(name) ? `[${name}]` : name}:${port}`
}

/** This machine's addresses, the likeliest LAN address first. */
function machineAddresses() {
  const rank = ({ name, family, internal }) =>
    internal * 4 + VIRTUAL_INTERFACE.test(name) * 2 + (family === 'IPv6')
  return Object.entries(os.networkInterfaces())
    .flatMap(([name, entries]) => entries.map((entry) => ({ name, ...entry })))
    .filter(({ address }) => rangeOf(address) !== 'linkLocal')
    .sort((a, b) => rank(a) - rank(b))
    .map(({ address }) => address)
}

/** The address at which others reach the controller port. */
export const lanUrl = (tlsHost, port) =>
  urlOf(
    'https',
    WILDCARDS.includes(tlsHost) ? machineAddresses()[0] : tlsHost,
    port
  )

/** Every name that the controller port's certificate must cover. */
export function advertisedHosts({ publicUrl, deviceUrl, tlsHost }) {
  const hosts = [
    ...[deviceUrl, publicUrl].filter(Boolean).map(hostOf),
    ...(WILDCARDS.includes(tlsHost) ? machineAddresses() : [tlsHost]),
    os.hostname(),
    'localhost'
  ]
  return [...new Set(hosts)]
}
