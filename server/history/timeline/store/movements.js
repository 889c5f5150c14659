import { MINUTE, SECOND } from '#rules/time.js'
import { WIRED } from './rows.js'

// Turns what each access point says about one client (joined, left) into what
// the client did (connect, roam, disconnect). The result depends only on the
// occurrences and their times, never on the order in which they arrived.

const WEAK_SIGNAL_DBM = -80
const ROAM_WITHIN_MS = 10 * SECOND
const QUICK_RETURN_MS = 15 * MINUTE
// The access point failed the client, so its next join is a new connection.
const FORCED = ['restart', 'radioDown']

export const hadWeakSignal = ({ data }) =>
  data.rssiDbm <= WEAK_SIGNAL_DBM && !data.unwatched

// The reason codes with which a client leaves because it wants to.
const ORDINARY_CODES = [1, 3, 8, 12, 36]

/** Whether a client's goodbye said that something had gone wrong. */
export const namedFault = ({ data: { reasonCode } }) =>
  Boolean(reasonCode) && !ORDINARY_CODES.includes(reasonCode)

const sameRadio = (a, b) => a.deviceId === b.deviceId && a.band === b.band

const sameNetwork = (a, b) =>
  (a.band === WIRED) === (b.band === WIRED) &&
  (!a.ssid || !b.ssid || a.ssid === b.ssid)

/** A stable sort with this keeps each device's occurrences in the order it gave them. */
export const byTime = (a, b) =>
  a.at - b.at || (a.deviceId > b.deviceId) - (a.deviceId < b.deviceId)

function isPartOfRoam(departure, join) {
  const { reason, uncertainMs = 0 } = departure.data
  return (
    !FORCED.includes(reason) &&
    !sameRadio(departure, join) &&
    sameNetwork(departure, join) &&
    join.at - departure.at <= ROAM_WITHIN_MS + uncertainMs
  )
}

function markRoam(join, previous) {
  const wentStraightBack =
    previous.previousDeviceId === join.deviceId &&
    previous.deviceId !== join.deviceId &&
    join.at - previous.at <= QUICK_RETURN_MS
  join.type = 'roam'
  join.previousDeviceId = previous.deviceId
  join.connectedAt = previous.connectedAt
  join.remark = wentStraightBack ? 'bouncing' : null
}

function markConnect(join, departure) {
  const cameStraightBack =
    departure && join.at - departure.at <= QUICK_RETURN_MS
  join.type = 'connect'
  join.connectedAt = join.at
  join.remark = cameStraightBack ? 'dropping' : null
}

function applyJoin(position, join) {
  const { arrival, departure } = position
  if (arrival && !departure && sameNetwork(arrival, join)) {
    if (sameRadio(arrival, join)) return position
    markRoam(join, arrival)
  } else if (arrival && departure && isPartOfRoam(departure, join)) {
    departure.type = departure.remark = null
    markRoam(join, arrival)
  } else {
    markConnect(join, departure)
  }
  return { arrival: join }
}

function applyLeave(position, leave) {
  const { arrival, departure } = position
  // The newest join wins: an old access point's late goodbye means nothing.
  if (departure || (arrival && !sameRadio(arrival, leave))) return position
  leave.type = 'disconnect'
  if (
    leave.data.reason === 'leftNormally' &&
    !hadWeakSignal(leave) &&
    !namedFault(leave)
  ) {
    leave.remark = 'leftNormally'
  }
  return { arrival, departure: leave }
}

/**
 * Sets the derived columns of `occurrences`, which are sorted and follow the connect
 * or roam `anchor`, if any. Returns the client's last `{ arrival, departure }`.
 */
export function deriveMovements(anchor, occurrences) {
  let position = { arrival: anchor }
  for (const occurrence of occurrences) {
    occurrence.type =
      occurrence.previousDeviceId =
      occurrence.connectedAt =
      occurrence.remark =
        null
    const apply = occurrence.kind === 'joined' ? applyJoin : applyLeave
    position = apply(position, occurrence)
  }
  return position
}

/** The joins that a later one elsewhere replaced, and whether the old radio has let go. */
export function supersededJoins(occurrences) {
  const superseded = []
  let listed = []
  let latest = null
  for (const occurrence of occurrences) {
    if (
      occurrence.kind === 'joined' &&
      latest &&
      !sameRadio(latest, occurrence)
    ) {
      const { deviceId, mac, band, at: joinedAt } = latest
      const entry = { deviceId, mac, band, joinedAt, staleAt: occurrence.at }
      superseded.push(entry)
      listed.push(entry)
    }
    listed = listed.filter((entry) => !sameRadio(entry, occurrence))
    if (occurrence.kind === 'joined') latest = occurrence
    else if (latest && sameRadio(latest, occurrence)) latest = null
  }
  for (const entry of listed) entry.stillListed = true
  return superseded
}
