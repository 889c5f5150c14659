import { WIRED } from '#server/history/timeline/store/rows.js'

const isOnCable = (host, before) =>
  host.wired !== false && (host.present ?? before?.present ?? false)

/**
 * Follows the router's leases and neighbours. Every present host is offered as
 * a wired client, and the timeline drops those that an access point has seen.
 */
export function trackHosts(state, hosts, { step, occurrences, sightings }) {
  if (!hosts) return
  const note = (kind, mac, at) =>
    occurrences.push({
      kind,
      at: at ?? step.at,
      mac,
      band: WIRED,
      inferred: true
    })
  const previous = state.hosts
  state.hosts = new Map()
  for (const host of hosts) {
    if (state.hosts.has(host.mac)) continue
    const { mac, ip = null, hostname = null } = host
    const before = previous.get(mac)
    const present = isOnCable(host, before)
    state.hosts.set(mac, { mac, ip, hostname, present })
    if (before?.ip !== ip || before.hostname !== hostname) {
      sightings.push({ mac, ip, hostname, at: step.at })
    }
    if (present && !before?.present) note('joined', mac, host.joinedAt)
  }
  for (const { mac, present } of previous.values()) {
    if (present && !state.hosts.get(mac)?.present) note('left', mac)
  }
}
