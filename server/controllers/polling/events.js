import { MINUTE } from '#rules/time.js'
import { patienceMs } from '#server/history/live/device/step.js'

/** A controller may log an event minutes after its time, so each poll reads this far back. */
export const LOG_OVERLAP_MS = 10 * MINUTE

/**
 * What the log says of a stretch in which the controller watched and we did not. The device's
 * uptime vouches for it since its last start. Nothing vouches for the WAN.
 */
function replay(observation, events, since) {
  const { at, uptimeS, identity, wan } = observation
  const bootAt = at - (uptimeS ?? 0) * 1000
  const start = Math.max(since, bootAt)
  const end = at - 1
  if (start >= end) return [{ ...observation, events }]
  const replayed = (time, fields) => ({
    at: time,
    replayed: true,
    uptimeS: time === bootAt ? 0 : null,
    identity,
    wan: wan && { condition: 'unknown' },
    ...fields
  })
  return [
    replayed(start, {
      intervalS: observation.intervalS,
      events: events.filter((event) => event.at <= start)
    }),
    replayed(end, {
      intervalS: (end - start) / 1000,
      events: events.filter((event) => event.at > start)
    }),
    observation
  ]
}

/** Clients that joined before the log begins. */
function earlierJoins(listed, events) {
  const logged = new Set(events.map(({ mac }) => mac))
  return listed
    .filter(({ mac, isWired, joinedAt }) => {
      return !isWired && joinedAt && !logged.has(mac)
    })
    .map(({ mac, band, ssid, joinedAt }) => {
      return { kind: 'joined', at: joinedAt, mac, band, ssid }
    })
    .sort((a, b) => a.at - b.at)
}

function withWiredJoins(observation, { stationsByMac }) {
  const withJoin = (host) => {
    const { joinedAt } = stationsByMac.get(host.mac)
    return { ...host, joinedAt: Math.min(joinedAt ?? Infinity, observation.at) }
  }
  return { ...observation, hosts: observation.hosts?.map(withJoin) }
}

/**
 * The `read` that live takes for one report. Its state holds the ids of the
 * latest events, so that each is stored once although polls overlap.
 */
export const readerOf = (observation, device, poll) => (last) => {
  const { at, intervalS } = observation
  const { seenAt } = device
  if (last && (at <= last.at || (seenAt && seenAt === last.seenAt))) {
    return { observations: [], driverState: last }
  }
  const logged = (poll.eventsOf.get(device.mac) ?? []).filter((e) => e.at <= at)
  const stored = new Set(last?.stable)
  const listed = poll.stationsOf?.get(device.mac) ?? []
  const events = [
    ...(last ? [] : earlierJoins(listed, poll.events)),
    ...logged.filter(
      (event) =>
        !last || (event.at > last.at - LOG_OVERLAP_MS && !stored.has(event.id))
    )
  ]
    .filter((event) => event.at <= at)
    .map(({ id, deviceMac, ...event }) => ({
      ...event,
      ssidId: poll.ssidIds.get(event.ssid)
    }))

  const latest = last ? observation : withWiredJoins(observation, poll)
  const wasMissed = !last || at - last.at > patienceMs(intervalS)
  const since = Math.max(poll.replaySince, (last?.at ?? 0) + 1)
  const recent = logged.filter((event) => event.at > at - LOG_OVERLAP_MS)
  return {
    observations: wasMissed
      ? replay(latest, events, since)
      : [{ ...observation, events }],
    driverState: {
      at,
      seenAt,
      stable: poll.hasLog ? recent.map(({ id }) => id) : last?.stable
    }
  }
}
