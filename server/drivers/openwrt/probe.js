// Which host a router pings to learn whether the internet answers. Unless the site names
// one, it is a host that the router talks to anyway. Some of those ignore pings, so
// silence counts only once one has answered, or all have been tried.
import { distinct } from '#server/platform/collections.js'
import { addressOf, publicAddress } from '#server/platform/ip.js'
import { cleanText } from '#server/drivers/values.js'
import { parsePing } from './parse/ping.js'

const PUBLIC_NAME =
  /^[a-z0-9][a-z0-9.-]*\.(?!(lan|local|internal|arpa)$)[a-z]+$/i

/** `proven` is `{ host, address }` of the last answer; `silent` lists hosts tried since, oldest first. */
export const NO_PROBES = Object.freeze({ proven: null, silent: [] })

const isBeyondGateway = (host) =>
  addressOf(host) ? publicAddress(host) : PUBLIC_NAME.test(host)

/** The uplink's public DNS servers, then the time servers. */
function candidatesOf({ layout, ownConfig }) {
  const timeServers = ownConfig?.timeServers.filter(isBeyondGateway) ?? []
  return [...layout.wan.resolvers, ...timeServers]
}

// A pool's name leads to ever new machines, so the address that answered comes first.
function hostsToTry(facts, { proven }) {
  const candidates = candidatesOf(facts)
  const isStillUsed = candidates.includes(proven?.host)
  return distinct(isStillUsed ? [proven.address, ...candidates] : candidates)
}

export function chooseProbeHost(facts, probes, siteHost) {
  if (siteHost) return siteHost
  if (!facts.layout?.wan) return null
  const hosts = hostsToTry(facts, probes)
  return (
    hosts.find((host) => !probes.silent.includes(host)) ??
    probes.silent.find((host) => hosts.includes(host)) ??
    null
  )
}

/** A report's `@probe` as `result`, if it can be believed, and what is now known as `probes`. */
export function readProbe(section, { facts, probes, siteHost }) {
  const host = cleanText(section?.argument, 253)
  if (!host) return { result: null, probes }
  const { address, lossPct, latencyMs } = parsePing(section.text)
  const result = { probeHost: host, lossPct, latencyMs }
  if (host === siteHost || !facts.layout?.wan) return { result, probes }

  if (lossPct < 100) {
    const isPinned = host === probes.proven?.address
    const proven = isPinned ? probes.proven : { host, address: address ?? host }
    return { result, probes: { proven, silent: [] } }
  }
  const hosts = hostsToTry(facts, probes)
  const silent = [
    ...probes.silent.filter((other) => other !== host),
    host
  ].filter((other) => hosts.includes(other))
  const isBelievable = probes.proven || silent.length === hosts.length
  return { result: isBelievable ? result : null, probes: { ...probes, silent } }
}
