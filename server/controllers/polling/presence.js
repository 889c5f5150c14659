import { MINUTE } from '#rules/time.js'
import { indexBy } from '#server/platform/collections.js'

// Who is really connected. A controller's list lags its log, and keeps clients for
// minutes after they have gone.

const GONE_AFTER_MS = 5 * MINUTE
const GRACE_MS = 2 * MINUTE

export const NO_COUNTERS = { rxCounter: null, txCounter: null, uptimeS: null }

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
