import {
  addTraffic,
  hasCounters,
  NO_TRAFFIC_KNOWN,
  rebaseInterfaces,
  statedTraffic
} from './counters.js'
import { noteContact, trackClock, trackPorts } from './equipment.js'
import { trackHosts } from './hosts.js'
import { trackRadios } from './radios.js'
import { placeSample } from './slots.js'
import { trackStations } from './stations.js'
import { isNews, stepBetween } from './step.js'
import { trackWan } from './wan.js'

const NOTHING_SENT = { rxBytes: 0, txBytes: 0 }

/** A router's traffic is its WAN's, a switch's its uplink's, and an access point's its clients'. */
function deviceTraffic(type, { wan, uplink, stations, departed }, step) {
  if (type === 'router') return addTraffic(wan)
  if (type === 'switch') return addTraffic(uplink)
  if (!stations || !step.counted) return NO_TRAFFIC_KNOWN
  return [...stations, ...departed].reduce(addTraffic, NOTHING_SENT)
}

function presentHosts({ hosts }) {
  return [...hosts.values()].filter((host) => host.present)
}

/** A controller counts for each wired client, even where several share a port. */
const hostTraffic = (hosts, step) =>
  (hosts ?? []).map((host) => ({ mac: host.mac, ...statedTraffic(host, step) }))

function digestOne(state, observation, context) {
  const { step } = context
  noteContact(state, context)
  rebaseInterfaces(state, step)
  state.identity = observation.identity ?? state.identity
  state.macs = observation.macs?.length ? observation.macs : state.macs
  state.poe = observation.poe ?? state.poe
  state.vpn = observation.vpn ?? state.vpn
  state.vlans = observation.vlans ?? state.vlans
  trackClock(state, observation.lacksClock, context)
  trackRadios(state, observation, context)
  trackHosts(state, observation.hosts, context)
  const { stations, departed } = trackStations(state, observation, context)
  const { uplink, ...byPort } = trackPorts(state, observation.ports, context)
  const portClients = state.identity?.knowsWiring
    ? hostTraffic(observation.hosts, step)
    : byPort.portClients
  const wan = trackWan(state, observation, context)
  state.at = step.at
  state.intervalS = step.intervalS
  state.bootId = observation.bootId
  state.uptimeS = observation.uptimeS

  // Replayed from a log: its series come from elsewhere, so counting starts afresh.
  if (observation.replayed) {
    state.slot = undefined
    return null
  }

  // A thinned report has events only. The next sample accounts for its time.
  const hasSample =
    stations || observation.ports || hasCounters(observation.wan)
  const isThinned = !hasSample && wan?.lossPct == null
  if (isThinned && step.counted && !step.restarted) return null

  const { type } = state.identity ?? {}
  const device = {
    ...deviceTraffic(type, { wan, uplink, stations, departed }, step),
    poeW: observation.poe?.usedW ?? null
  }
  const hosts = presentHosts(state)
  const sample = {
    stations,
    owedClients: departed,
    portClients,
    hosts,
    device,
    wan
  }
  return placeSample(state, { at: step.at, ...sample }, step)
}

/**
 * Moves one device's `state` on by its observations, oldest first. Returns
 * timeline `occurrences`, `samples` for the series, and `sightings` of hosts.
 * `staleAt(listing)` is when a listed client is known to have moved elsewhere.
 */
export function digest(state, observations, { now, staleAt }) {
  const result = { occurrences: [], samples: [], sightings: [] }
  for (const given of observations) {
    if (!Number.isFinite(given.at)) {
      throw new TypeError('An observation needs a time')
    }
    const observation = { ...given, at: Math.round(given.at) }
    if (!isNews(state, observation, now)) continue
    const step = stepBetween(state, observation)
    const sample = digestOne(state, observation, { ...result, step, staleAt })
    if (sample) result.samples.push(sample)
  }
  return result
}
