import { commitReports } from './commit.js'
import { createGroupCommit } from './group-commit.js'
import { readReports, readStableDriverState } from './read-reports.js'
import {
  readDevice,
  readDevices,
  readFallenSilent,
  readPresence,
  readRadiosDown,
  readSignals,
  readSites,
  readSsidsInUse
} from './views.js'

// Long enough for a site's devices, which report together, to share one commit.
const COMMIT_WINDOW_MS = 2000

/** Takes drivers' observations, and knows the present state of every site. */
export function createLive({ settings, db, clock, series, timeline }) {
  async function commit(waiting) {
    const reports = await readReports(db, waiting)
    return db.transaction((trx) =>
      commitReports({ clock, series, timeline }, trx, reports)
    )
  }
  const commits = createGroupCommit(
    commit,
    settings.commitWindowMs ?? COMMIT_WINDOW_MS
  )
  return {
    /**
     * `read(driverState)` returns `{ observations, driverState }`. It runs outside any
     * transaction, and again if the stored state changes before the commit. Resolves with the
     * new state once all is on disk. Its `stable` is written only when that changes.
     * `urgent` skips the window.
     */
    record: (device, read, options) => commits.add({ device, read }, options),
    stableDriverState: readStableDriverState,
    devices: (db, siteIds) => readDevices(db, siteIds, clock.now()),
    device: (db, deviceId) => readDevice(db, deviceId, clock.now()),
    sites: (db, siteIds) => readSites(db, siteIds, clock.now()),
    fallenSilent: readFallenSilent,
    radiosDown: readRadiosDown,
    ssidsInUse: readSsidsInUse,
    presence: (db, siteId, macs) => readPresence(db, siteId, macs, clock.now()),
    signals: readSignals,
    close: commits.flush
  }
}
