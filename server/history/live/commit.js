import { distinct } from '#server/platform/collections.js'
import { batchOf } from './batches.js'
import {
  forgetNewEquipment,
  ignoreOwnEquipment,
  loadWiredMacs,
  noteClients
} from './client-directory.js'
import { digest } from './device/digest.js'
import { packState, unpackState } from './device/state.js'
import { chooseWanSources, lockSites } from './site-sources.js'
import { loadStaleStations } from './stale-stations.js'
import { loadDevices, saveDevices } from './stored-devices.js'

// After an outage every device sends its backlog at once, and one commit of it all
// would keep requests waiting. A small site's devices still go together, so that
// its roams are known before its series are written.
const OBSERVATIONS_PER_COMMIT = 300
const SMALL_SITE_DEVICES = 10

function mustWait({ device: { siteId } }, taken, observationCount) {
  if (observationCount < OBSERVATIONS_PER_COMMIT) return false
  const hasBegun = [...taken.values()].some((other) => other.siteId === siteId)
  return !hasBegun || taken.size >= SMALL_SITE_DEVICES
}

/** Works on a copy of the device's state, so a report that throws leaves no trace. */
function takeReport({ device, read }, earlier, { loaded, stale, now }) {
  const { id, siteId } = device
  const state = unpackState(earlier?.packed ?? loaded)
  const knownMacs = state.at && String(state.macs)
  const { observations, cursor } = read(state.cursor)
  const result = digest(state, observations, {
    now,
    staleAt: (listing) => stale.staleAt(id, listing)
  })
  state.cursor = cursor
  for (const part of Object.keys(result)) {
    result[part] = earlier?.[part].concat(result[part]) ?? result[part]
  }
  const { length: observationCount } = observations
  const packed = packState(state, loaded.parts)
  const hasNewMacs = earlier?.hasNewMacs || knownMacs !== String(state.macs)
  return {
    id,
    siteId,
    loaded,
    state,
    packed,
    observationCount,
    hasNewMacs,
    ...result
  }
}

async function recordEvents({ timeline }, trx, devices) {
  await ignoreOwnEquipment(trx, devices)
  const all = (part) =>
    devices.flatMap(({ id: deviceId, siteId, state, [part]: items }) => {
      const { knowsWiring } = state.identity ?? {}
      return items.map((item) => ({ siteId, deviceId, knowsWiring, ...item }))
    })
  const facts = all('facts')
  const aboutClients = facts.filter((fact) => fact.mac)
  await noteClients(trx, [...aboutClients, ...all('sightings')])
  return timeline.record(trx, facts)
}

async function recordSeries({ series }, trx, devices, { sites, stale }) {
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
 * Commits the state, cursor, events and series of many reports in `trx`.
 * Returns `{ cursor }` or `{ error }` for each, or null for one that must wait.
 */
export async function commitReports(services, trx, reports) {
  const idsOf = (key) => distinct(reports.map(({ device }) => device[key]))
  const sites = await lockSites(trx, idsOf('siteId'))
  const stored = await loadDevices(trx, idsOf('id'))
  const stale = await loadStaleStations(trx, idsOf('id'))
  const now = services.clock.now()

  const byId = new Map()
  let observationCount = 0
  const outcomes = reports.map((report) => {
    if (mustWait(report, byId, observationCount)) return null
    const { id } = report.device
    try {
      const loaded = stored.get(id)
      const taken = takeReport(report, byId.get(id), { loaded, stale, now })
      byId.set(id, taken)
      observationCount += taken.observationCount
      return { cursor: taken.state.cursor }
    } catch (error) {
      return { error }
    }
  })
  if (byId.size === 0) return outcomes

  const devices = [...byId.values()]
  await chooseWanSources(trx, sites, byId)
  const { superseded } = await recordEvents(services, trx, devices)
  await stale.add(superseded)
  await stale.prune(byId)
  await recordSeries(services, trx, devices, { sites, stale })
  await saveDevices(trx, devices)
  await forgetNewEquipment(trx, devices)
  return outcomes
}
