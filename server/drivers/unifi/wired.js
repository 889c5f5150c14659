// UniFi may list a phone that has left as wired.
import { MINUTE } from '#rules/time.js'
import { NO_COUNTERS } from '#server/controllers/polling/presence.js'

const GRACE_MS = 2 * MINUTE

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
