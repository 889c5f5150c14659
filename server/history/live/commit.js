import { isDeepStrictEqual } from 'node:util'
import { distinct } from '#server/platform/collections.js'
import { batchOf } from './batches.js'
import {
  forgetNewEquipment,
  ignoreOwnEquipment,
  loadWiredMacs,
  noteClients
} from './client-directory.js'
import { digest } from './device/digest.js'
import { packState } from './device/state.js'
import { chooseWanSources, lockSites } from './site-sources.js'
import { loadStaleStations } from './stale-stations.js'
import { loadDevices, saveDevices } from './stored-devices.js'

/** Moves the state that a report was read against on by its observations. */
function takeReport(report, { stale, now }) {
  const { id, siteId, loaded, state, observations } = report
  const knownMacs = state.at && String(state.macs)
  const result = digest(state, observations, {
    now,
    staleAt: (listing) => stale.staleAt(id, listing)
  })
  const packed = packState(state, loaded.sections)
  const hasNewMacs = knownMacs !== String(state.macs)
  return { id, siteId, loaded, state, packed, hasNewMacs, ...result }
}

async function recordEvents(timeline, trx, devices) {
  await ignoreOwnEquipment(trx, devices)
  const all = (name) =>
    devices.flatMap(({ id: deviceId, siteId, state, [name]: items }) => {
      const { knowsWiring } = state.identity ?? {}
      return items.map((item) => ({ siteId, deviceId, knowsWiring, ...item }))
    })
  const occurrences = all('occurrences')
  const aboutClients = occurrences.filter((occurrence) => occurrence.mac)
  await noteClients(trx, [...aboutClients, ...all('sightings')])
  return timeline.record(trx, occurrences)
}

async function recordSeries(series, trx, devices, { sites, stale }) {
  const wiredMacs = await loadWiredMacs(trx, devices)
  const batches = devices.flatMap((device) => {
    const context = {
      device,
      site: sites.get(device.siteId),
      wiredMacs: wiredMacs.get(device.siteId),
      staleAt: stale.staleAt
    }
    const own = device.samples.map((sample) => batchOf(sample, context))
    device.clientCount =
      own.at(-1)?.device.clients ?? device.loaded.status?.clientCount ?? 0
    return own
  })
  if (batches.length > 0) await series.append(trx, batches)
}

/**
 * Commits the state, events and series of what `readReports` gave, in `trx`.
 * Returns `{ driverState }` or `{ error }` for each, or null for one that must be read again.
 */
export async function commitReports({ clock, series, timeline }, trx, reports) {
  const idsOf = (key) => distinct(reports.flatMap((one) => one?.[key] ?? []))
  const sites = await lockSites(trx, idsOf('siteId'))
  const stored = await loadDevices(trx, idsOf('id'))
  const stale = await loadStaleStations(trx, idsOf('id'))
  const now = clock.now()

  const byId = new Map()
  const outcomes = reports.map((report) => {
    // Another process may have taken the same report since this one was read.
    if (!report || !isDeepStrictEqual(stored.get(report.id), report.loaded))
      return null
    if (report.error) return { error: report.error }
    try {
      byId.set(report.id, takeReport(report, { stale, now }))
      return { driverState: report.state.driverState }
    } catch (error) {
      return { error }
    }
  })
  if (byId.size === 0) return outcomes

  const devices = [...byId.values()]
  await chooseWanSources(trx, sites, byId)
  const { superseded } = await recordEvents(timeline, trx, devices)
  await stale.add(superseded)
  await stale.prune(byId)
  await recordSeries(series, trx, devices, { sites, stale })
  await saveDevices(trx, devices)
  await forgetNewEquipment(trx, devices)
  return outcomes
}
