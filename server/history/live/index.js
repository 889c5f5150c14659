import { commitReports } from './commit.js'
import { createGroupCommit } from './group-commit.js'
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
export function createLive(services) {
  const { clock, settings } = services
  const commits = createGroupCommit(
    (reports) =>
      services.db.transaction((trx) => commitReports(services, trx, reports)),
    settings.commitWindowMs ?? COMMIT_WINDOW_MS
  )
  return {
    /**
     * `read(cursor)` returns `{ observations, cursor }`, and may be called again
     * if a commit is retried. Resolves with the new cursor once all is on disk.
     * `cursor.stable` is written only when it changes. `urgent` skips the window.
     */
    record: (device, read, options) => commits.add({ device, read }, options),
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
