import { DAY } from '#rules/time.js'
import { groupBy, indexBy } from '#server/platform/collections.js'
import { ifPossible, unlessRefused } from '../failures.js'
import { loadClients, storeClients } from './clients.js'
import { storeDevices } from './devices.js'
import { LOG_OVERLAP_MS, readerOf } from './events.js'
import { observe } from './observation.js'

const LOG_KEPT_MS = 7 * DAY

/** A site that was not polled for this long has a gap, which the controller's history fills. */
export const GAP_MS = 90_000

/** A wired client behind a switch of another make belongs to the gateway. */
function placeStations(stations, devices) {
  const macs = new Set(devices.map(({ mac }) => mac))
  const online = devices.filter(({ state }) => state === 'online')
  const fallback =
    online.find(({ identity }) => identity.type === 'router') ?? online[0]
  const isStray = ({ isWired, deviceMac }) => isWired && !macs.has(deviceMac)
  const placed = stations
    .filter(({ mac }) => !macs.has(mac))
    .map((station) =>
      isStray(station)
        ? { ...station, deviceMac: fallback?.mac, portIndex: null }
        : station
    )
  return groupBy(placed, (station) => station.deviceMac)
}

async function readStations(job, devices) {
  const stations = await unlessRefused(job.remote.connectedClients())
  if (!stations) return {}
  await storeClients(job, await loadClients(job), stations)
  return {
    stationsOf: placeStations(stations, devices),
    stationsByMac: indexBy(stations, (station) => station.mac)
  }
}

/** From when the log can stand in for polls that were not made, if there were any. */
function replayStart(log, polledAt, now) {
  if (!log || now - polledAt <= GAP_MS) return Infinity
  // Before its first entry, nothing shows that the log was kept at all.
  return polledAt ? log.since : (log.events[0]?.at ?? Infinity)
}

async function readPoll(job, devices) {
  const { db, clock, remote, site, memory, progress } = job
  const now = clock.now()
  const stations = await readStations(job, devices)
  const health = await ifPossible(remote.health())
  const polledAt = progress.polledAt ?? 0
  const from = Math.max(polledAt - LOG_OVERLAP_MS, now - LOG_KEPT_MS)
  const log = await ifPossible(remote.log(from, now))
  const events = log?.events ?? []
  const ssids = await db('ssids').where({ siteId: site.id })
  return {
    ...stations,
    health,
    events,
    eventsOf: groupBy(events, (event) => event.deviceMac),
    hasLog: Boolean(log),
    replaySince: replayStart(log, polledAt, now),
    ssidIds: new Map(ssids.map(({ name, id }) => [name, id])),
    meter: memory.meter
  }
}

/** Counters move only when a device reports to its controller, so its report sets the time. */
function recordReport({ live, clock, memory }, device, row, poll) {
  const now = clock.now()
  const at = Math.min(device.seenAt ?? now, now)
  const before = memory.reports.get(device.mac)
  if (device.seenAt && device.seenAt === before?.seenAt) return null
  memory.reports.set(device.mac, { at, seenAt: device.seenAt })
  const seconds = before ? (at - before.at) / 1000 : null
  const observation = observe(device, poll, { at, seconds })
  const read = readerOf(observation, device, poll)
  return live.record(row, read, { urgent: true })
}

/** Records what the site's devices last reported. Returns their rows by MAC. */
export async function pollSite(job, devices) {
  const { log, clock, memory } = job
  const rows = await storeDevices(job, devices)
  if (!rows) return new Map()
  const poll = await readPoll(job, devices)
  const outcomes = await Promise.allSettled(
    devices
      .filter(({ state }) => state === 'online')
      .map(async (device) =>
        recordReport(job, device, rows.get(device.mac), poll)
      )
  )
  for (const { reason: err } of outcomes.filter(({ reason }) => reason)) {
    log.error({ err }, "A polled device's report was not recorded")
  }
  memory.meter.prune(clock.now())
  for (const mac of memory.reports.keys()) {
    if (!rows.has(mac)) memory.reports.delete(mac)
  }
  return rows
}
