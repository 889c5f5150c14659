import { SECOND } from '#rules/time.js'
import {
  couldHaveMoved,
  NO_TRAFFIC_KNOWN,
  setCounters,
  trafficBetween,
  trafficFromZero
} from './counters.js'
import { addLeaver, countLastBytes, settleLeavers } from './leavers.js'

// Follows the clients that one access point lists. The log says when they come
// and go; the station list fills in what the log missed. Nothing here knows
// about other access points: the timeline works out roams.

// A report's log and station list are read this far apart, at most.
const SKEW_MS = 2 * SECOND

export const listingKey = ({ mac, band }) => `${mac} ${band}`

function sameNetwork(a, b) {
  if (a.ssidId && b.ssidId) return a.ssidId === b.ssidId
  return !a.ssid || !b.ssid || a.ssid === b.ssid
}

function occurrenceAbout(
  { mac, band, ssid, ssidId, rssiDbm },
  kind,
  at,
  details
) {
  return { kind, at, mac, band, ssid, ssidId, rssiDbm, ...details }
}

function open(round, station, at, details) {
  const { mac, band, ssid, ssidId, rssiDbm } = station
  const listing = { mac, band, ssid, ssidId, rssiDbm, joinedAt: at }
  const occurrence = occurrenceAbout(listing, 'joined', at, details)
  round.listings.set(listingKey(listing), listing)
  round.occurrences.push(occurrence)
  return { listing, occurrence }
}

function close(round, listing, at, details) {
  round.listings.delete(listingKey(listing))
  const leftAt = Math.max(at, listing.joinedAt)
  addLeaver(round.leavers, listing, leftAt)
  round.occurrences.push(occurrenceAbout(listing, 'left', leftAt, details))
}

function reasonFromRadios(radios, { band, ssid }) {
  if (!radios || !ssid) return null
  const stillCarried = radios.some(
    (radio) =>
      radio.up &&
      radio.band === band &&
      radio.ssids.some(({ name }) => name === ssid)
  )
  return stillCarried ? null : 'radioDown'
}

/** A log line may name an interface that is gone, and so no band. */
function listingFor(round, event) {
  if (event.band) return round.listings.get(listingKey(event))
  return [...round.listings.values()].find(({ mac }) => mac === event.mac)
}

function applyJoin(round, event) {
  const before = listingFor(round, event)
  // The previous station list was a moment ahead of its log.
  if (before && Math.abs(before.joinedAt - event.at) < SKEW_MS) {
    if (sameNetwork(before, event) && event.at <= round.step.previousAt) return
  }
  const at = Math.max(event.at, before?.joinedAt ?? 0)
  const { listing, occurrence } = open(round, event, at, {
    evidence: event.evidence
  })
  round.logged.set(listingKey(listing), { occurrence, before })
  if (round.step.counted) setCounters(listing, 0)
}

function applyLeave(round, event) {
  const listing = listingFor(round, event)
  const { at, reasonCode, evidence } = event
  if (listing && sameNetwork(listing, event)) {
    const reason = event.reason ?? reasonFromRadios(round.radios, listing)
    listing.rssiDbm = event.rssiDbm ?? listing.rssiDbm
    close(round, listing, at, { reason, reasonCode, evidence })
    round.logged.set(listingKey(listing), { leftAt: at })
  } else if (!listing && round.step.isFirst) {
    // It joined before the oldest line that the log still holds.
    applyAsItIs(round, event, 'left')
  }
}

function applyAsItIs(round, event, kind) {
  const { at, reason, reasonCode, evidence } = event
  round.occurrences.push(
    occurrenceAbout(event, kind, at, { reason, reasonCode, evidence })
  )
}

function applyCount(round, event) {
  const listing = listingFor(round, event)
  const isItsOwn = listing && sameNetwork(listing, event)
  countLastBytes(round.leavers, event, isItsOwn ? listing : null)
}

function applyEvent(round, event) {
  if (event.revised) applyAsItIs(round, event, 'revised')
  else if (event.kind === 'left') applyLeave(round, event)
  else if (event.kind === 'refused') applyAsItIs(round, event, 'refused')
  else if (event.kind === 'counted') applyCount(round, event)
  // Without a band, the station list will say more.
  else if (event.band) applyJoin(round, event)
}

function trafficAfterJoin({ step }, station, { occurrence, before }) {
  const seconds = (step.at - occurrence.at + SKEW_MS) / SECOND
  if (couldHaveMoved(station, seconds)) return trafficFromZero(station)
  // These are still the previous association's counters.
  return trafficBetween(before, station, step)
}

/** Brings a station's listing up to date, and returns it with its traffic. */
function follow(round, station) {
  const { step, lostEvents } = round
  const key = listingKey(station)
  const listing = round.listings.get(key)
  const logged = round.logged.get(key)
  const rejoin = (traffic) => {
    const found = open(round, station, step.at, {
      inferred: true,
      alreadyThere: !round.knewStations || null
    })
    return { listing: found.listing, traffic }
  }
  if (!listing || !sameNetwork(listing, station)) {
    const isNew = round.knewStations && !logged
    return rejoin(isNew ? trafficFromZero(station) : NO_TRAFFIC_KNOWN)
  }
  if (logged) {
    logged.occurrence.rssiDbm = station.rssiDbm
    return { listing, traffic: trafficAfterJoin(round, station, logged) }
  }
  const traffic = trafficBetween(listing, station, {
    seconds: step.seconds,
    mayHaveReset: lostEvents
  })
  // An entry taken for stale that still sends is a return that no log showed.
  const cameBack =
    traffic.txBytes > 0 && round.staleAt(listing) < step.from - SKEW_MS
  return traffic.wasReset || cameBack ? rejoin(traffic) : { listing, traffic }
}

/** A radio may list a client on its previous network too. */
function distinctStations({ listings }, stations) {
  const chosen = new Map()
  for (const station of stations) {
    const key = listingKey(station)
    const isCurrent = () => sameNetwork(listings.get(key) ?? {}, station)
    if (!chosen.has(key) || isCurrent()) chosen.set(key, station)
  }
  return chosen
}

function readStations(round, stations) {
  const { step } = round
  const listed = distinctStations(round, stations)
  const samples = []
  for (const [key, station] of listed) {
    // It left after this list was read.
    if (round.logged.get(key)?.leftAt > step.at - SKEW_MS) continue
    const { listing, traffic } = follow(round, station)
    listing.rxCounter = station.rxCounter
    listing.txCounter = station.txCounter
    listing.rssiDbm = station.rssiDbm
    const { rxBytes, txBytes } = step.counted
      ? (station.traffic ?? traffic)
      : NO_TRAFFIC_KNOWN
    const { mac, joinedAt, rssiDbm } = listing
    samples.push({ mac, joinedAt, rssiDbm, rxBytes, txBytes })
  }
  for (const [key, listing] of round.listings) {
    if (listed.has(key)) continue
    if (round.logged.has(key) && listing.joinedAt > step.at - SKEW_MS) continue
    close(round, listing, step.at, {
      reason: reasonFromRadios(round.radios, listing),
      inferred: true,
      uncertainMs: step.intervalS * SECOND,
      unwatched: !step.watched || null,
      lostEvents: round.lostEvents || null
    })
  }
  return samples
}

/**
 * Updates `state.listings` and adds to `occurrences`. Returns `stations`, a sample for each listed
 * client or null when the list could not be read, and the last traffic of the `departed`.
 */
export function trackStations(
  state,
  observation,
  { step, occurrences, staleAt }
) {
  const { radios, lostEvents, events, stations } = observation
  const round = {
    listings: state.listings,
    knewStations: state.knewStations || step.restarted,
    logged: new Map(),
    leavers: state.leavers ?? [],
    radios,
    lostEvents,
    step,
    occurrences,
    staleAt
  }
  if (step.restarted) {
    for (const listing of state.listings.values()) {
      close(round, listing, step.downAt, {
        reason: 'restart',
        bootAt: step.from
      })
    }
  }
  if (step.restarted || !step.counted) round.leavers = []
  if (!step.counted) {
    for (const listing of state.listings.values()) setCounters(listing, null)
  }
  for (const event of events ?? []) {
    // A boot time is only as exact as an uptime in whole seconds.
    const at = Math.round(Math.max(event.at, step.downAt ?? 0))
    applyEvent(round, { ...event, at })
  }
  state.leavers = round.leavers
  if (!stations) return { stations: null, departed: [] }
  state.knewStations = true
  const samples = readStations(round, stations)
  const { departed, waiting } = settleLeavers(round.leavers, step.at)
  state.leavers = waiting
  return { stations: samples, departed }
}
