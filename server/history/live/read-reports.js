// Drivers read their reports here, outside any transaction. The commit then checks that
// each device's stored state is still the one that its report was read against.
import { distinct } from '#server/platform/collections.js'
import { unpackState } from './device/state.js'
import { loadDevices } from './stored-devices.js'

// After an outage every device sends its backlog at once, and one commit of it all
// would keep requests waiting. A small site's devices still go together, so that
// its roams are known before its series are written.
const OBSERVATIONS_PER_COMMIT = 300
const SMALL_SITE_DEVICES = 10

function mustWait({ id, siteId }, taken, observationCount) {
  // A device's next report is read against what this commit stores.
  if (taken.has(id)) return true
  if (observationCount < OBSERVATIONS_PER_COMMIT) return false
  const hasBegun = [...taken.values()].some((other) => other.siteId === siteId)
  return !hasBegun || taken.size >= SMALL_SITE_DEVICES
}

function readAgainst(loaded, read) {
  try {
    const state = unpackState(loaded)
    const { observations, driverState } = read(state.driverState)
    state.driverState = driverState
    return { state, observations }
  } catch (error) {
    return { error, observations: [] }
  }
}

/**
 * For each `{ device, read }`: the device's `id` and `siteId`, what was `loaded` of it, and its
 * `state` with the `observations`, or an `error`. Null for one that waits for the next commit.
 */
export async function readReports(db, reports) {
  const ids = distinct(reports.map(({ device }) => device.id))
  const stored = await loadDevices(db, ids)
  const taken = new Map()
  let observationCount = 0
  return reports.map(({ device, read }) => {
    if (mustWait(device, taken, observationCount)) return null
    const { id, siteId } = device
    const loaded = stored.get(id)
    const report = { id, siteId, loaded, ...readAgainst(loaded, read) }
    taken.set(id, report)
    observationCount += report.observations.length
    return report
  })
}

/** The `stable` of a device's driver state, if it has one. */
export async function readStableDriverState(db, deviceId) {
  const where = { deviceId, name: 'stable' }
  const row = await db('device_parts').where(where).first('json')
  return row && JSON.parse(row.json).stable
}
