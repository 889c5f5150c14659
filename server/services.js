import { mkdirSync } from 'node:fs'
import { HOUR } from '#rules/time.js'
import { createGoogle } from './accounts/google/provider.js'
import { createControllers, createFleet } from './controllers/index.js'
import { driver as openwrt } from './drivers/openwrt/index.js'
import { driver as unifi } from './drivers/unifi/index.js'
import { createLive } from './history/live/index.js'
import { createSeries } from './history/telemetry/index.js'
import { createTimeline } from './history/timeline/index.js'
import { createEquipment } from './inventory/equipment.js'
import { driver as sitewave } from './link/backend/index.js'
import { createSshConsole } from './link/ssh/console/service.js'
import { removeKeysAddedBy } from './link/ssh/key-routes.js'
import { keepScheduleLog } from './network/schedules/log.js'
import { createMetrics } from './operations/metrics.js'
import { createClockWatch } from './platform/clock-watch.js'
import { scheduleExpiry } from './platform/db/expiry.js'
import { createJobs } from './platform/db/jobs.js'
import { openDatabase } from './platform/db/upgrade.js'
import { openVault } from './platform/db/vault.js'
import { webBuildId } from './platform/http/web-app.js'
import { createLog } from './platform/log.js'
import { openAuthority } from './platform/tls/authority.js'

export const DRIVERS = { builtIn: openwrt, local: [sitewave, unifi] }

/** Builds each service from the ones that it names. A lower layer gets only single functions of a higher one. */
async function wire({ settings, clock, log, db }) {
  const vault = await openVault(db, settings)
  const authority = await openAuthority({ db, vault })
  const clockWatch = await createClockWatch({ db, clock, log })
  const metrics = await createMetrics({ settings, db, clock, log })
  const google = await createGoogle({ settings, log })
  const webBuild = webBuildId(settings.webDir)
  // Filled in once the ports are open.
  const urls = {}

  /** What a site's controller can do, and which edits it would not apply. */
  const supportFor = async (query, site) =>
    (await controllers.ofSites(query, [site])).get(site.id)

  const jobs = createJobs({ db, log, clockWatch, noteJob: metrics?.noteJob })
  const series = createSeries({ db, clock, jobs, supportFor })
  const timeline = createTimeline({ db, clock, jobs })
  const live = createLive({ settings, db, clock, series, timeline })
  const equipment = createEquipment({
    db,
    clock,
    recordEvents: timeline.record
  })
  const fleet = createFleet({ db, clock, vault, live })
  const controllers = createControllers(
    {
      settings,
      log,
      db,
      clock,
      vault,
      authority,
      urls,
      equipment,
      series,
      timeline,
      live
    },
    DRIVERS
  )
  const sshConsole = createSshConsole({
    settings,
    log,
    db,
    clock,
    vault,
    series,
    timeline,
    live,
    controllers
  })

  jobs.every('clock', HOUR, clockWatch.remember)
  scheduleExpiry({ db, clock, jobs })
  keepScheduleLog({ jobs, db, clock, log, live, timeline, supportFor })

  return {
    ...{ settings, clock, log, db, vault, authority, clockWatch, webBuild },
    ...{ urls, jobs, google, equipment, series, timeline, live, supportFor },
    ...{ fleet, controllers, sshConsole, metrics },
    removeSshKeysAddedBy: removeKeysAddedBy,
    async close() {
      for (const service of [jobs, controllers, sshConsole, live]) {
        await service.close()
      }
      await db.destroy()
    }
  }
}

/** Every service, for the top-level files and for tests. No layer is handed the whole. */
export async function createServices(settings, { clock = Date, log } = {}) {
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 })
  log ??= createLog(settings.logLevel)
  const db = await openDatabase(settings, log)
  try {
    return await wire({ settings, clock, log, db })
  } catch (error) {
    await db.destroy()
    throw error
  }
}
