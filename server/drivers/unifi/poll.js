import { DAY } from '#rules/time.js'
import { groupBy, indexBy } from '#server/platform/collections.js'
import { loadClients, storeClients } from './clients.js'
import { ifPossible, unlessRefused, unlessUnreachable } from './errors.js'
import { storeDevices } from './inventory.js'
import { readLog } from './log.js'
import { observe } from './observation.js'
import { parseStations } from './parse/clients.js'
import { parseDevices } from './parse/devices.js'
import { parseHealth } from './parse/health.js'
import { doubtNewlyWired } from './presence.js'
import { LOG_OVERLAP_MS, readerOf } from './reader.js'

const LOG_KEPT_MS = 7 * DAY

/** A site that was not polled for this long has a gap, which UniFi's history fills. */
export const GAP_MS = 90_000

const inOurTime = (api) => (record) => ({
  ...record,
  seenAt: record.seenAt && api.toOurTime(record.seenAt),
  joinedAt: record.joinedAt && api.toOurTime(record.joinedAt)
})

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
  const { api, memory, services } = job
  const rows = await unlessRefused(api.get('stat/sta'))
  if (!rows) return {}
  const listed = parseStations(rows).map(inOurTime(api))
  await storeClients(job, await loadClients(job), listed)
  const { stations, doubts } = doubtNewlyWired(
    listed,
    memory.doubts,
    services.clock.now()
  )
  memory.doubts = doubts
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
  const { services, api, site, memory, progress } = job
  const now = services.clock.now()
  const stations = await readStations(job, devices)
  const health = await ifPossible(api.get('stat/health').then(parseHealth))
  const polledAt = progress.polledAt ?? 0
  const from = Math.max(polledAt - LOG_OVERLAP_MS, now - LOG_KEPT_MS)
  const log = await unlessUnreachable(readLog(api, memory, from, now))
  const events = log?.events ?? []
  const ssids = await services.db('ssids').where({ siteId: site.id })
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

/** Counters move only when a device reports to UniFi, so its report sets the time. */
function recordReport({ services, memory }, device, row, poll) {
  const now = services.clock.now()
  const at = Math.min(device.seenAt ?? now, now)
  const before = memory.reports.get(device.mac)
  if (device.seenAt && device.seenAt === before?.seenAt) return null
  memory.reports.set(device.mac, { at, seenAt: device.seenAt })
  const seconds = before ? (at - before.at) / 1000 : null
  const observation = observe(device, poll, { at, seconds })
  const read = readerOf(observation, device, poll)
  return services.live.record(row, read, { urgent: true })
}

export async function readDevices({ api, memory }) {
  const rows = await api.get('stat/device')
  return parseDevices(rows, memory.networks).map(inOurTime(api))
}

/** Records what the site's devices last reported. Returns their rows by MAC. */
export async function pollSite(job, devices) {
  const { services, memory } = job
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
    services.log.error({ err }, "A UniFi device's report was not recorded")
  }
  memory.meter.prune(services.clock.now())
  for (const mac of memory.reports.keys()) {
    if (!rows.has(mac)) memory.reports.delete(mac)
  }
  return rows
}
