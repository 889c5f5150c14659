import { MINUTE } from '#rules/time.js'
import { indexBy } from '#server/platform/collections.js'

// Who is really connected. UniFi's list lags its log, keeps clients for minutes
// after they have gone, and may list a phone that has left as wired.

const GONE_AFTER_MS = 5 * MINUTE
const GRACE_MS = 2 * MINUTE

const NO_COUNTERS = { rxCounter: null, txCounter: null, uptimeS: null }

const isAlive = (station, first) =>
  station.seenAt > first.seenAt &&
  (station.rxCounter > first.rxCounter || station.txCounter > first.txCounter)

/**
 * A Wi-Fi client that turns wired is believed once it shows signs of life. Until then
 * it stays where it was, for a grace time. `doubts` is what the last call returned.
 */
export function doubtNewlyWired(stations, doubts = new Map(), now) {
  const next = new Map()
  const believed = stations.flatMap((station) => {
    const { mac, isWired, ssid } = station
    if (!isWired) {
      next.set(mac, { onWifi: station })
      return station
    }
    const known = doubts.get(mac) ?? { isProven: !ssid }
    const { onWifi, first = station, since = now } = known
    const isProven = known.isProven || isAlive(station, first)
    next.set(mac, isProven ? { isProven } : { onWifi, first, since })
    if (isProven) return station
    return onWifi && now - since < GRACE_MS ? { ...onWifi, ...NO_COUNTERS } : []
  })
  return { stations: believed, doubts: next }
}

/** The clients of one device at its report `at`. The log wins where it is newer than the list. */
export function clientsAt(at, { listed, stationsByMac, events }) {
  const latest = indexBy(
    events.filter((event) => event.at <= at),
    (event) => event.mac
  )
  const clients = listed.filter(({ mac, isWired, seenAt }) => {
    if (seenAt !== null && at - seenAt > GONE_AFTER_MS) return false
    const event = latest.get(mac)
    const hasLeft = event?.kind === 'left' && event.at >= (seenAt ?? Infinity)
    return isWired || !hasLeft
  })
  const isAwaited = ({ kind, mac, band, at: joinedAt }) =>
    kind === 'joined' &&
    band &&
    at - joinedAt < GRACE_MS &&
    !clients.some((client) => client.mac === mac) &&
    !(stationsByMac.get(mac)?.seenAt > joinedAt)
  const awaited = [...latest.values()].filter(isAwaited)
  return [...clients, ...awaited.map((event) => ({ ...event, ...NO_COUNTERS }))]
}
