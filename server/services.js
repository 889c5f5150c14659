import { mkdirSync } from 'node:fs'
import { HOUR } from '#rules/time.js'
import { createGoogle } from './accounts/google/provider.js'
import { createControllers } from './controllers/index.js'
import { scheduleExpiry } from './platform/db/expiry.js'
import { createJobs } from './platform/db/jobs.js'
import { openDatabase } from './platform/db/upgrade.js'
import { openVault } from './platform/db/vault.js'
import { createEquipment } from './inventory/equipment/index.js'
import { createLive } from './history/live/index.js'
import { keepScheduleLog } from './network/schedules/log.js'
import { createClockWatch } from './operations/clock-watch.js'
import { createLog } from './operations/log.js'
import { createMetrics } from './operations/metrics.js'
import { createSshConsole } from './link/ssh/console/service.js'
import { createSeries } from './history/telemetry/index.js'
import { createTimeline } from './history/timeline/index.js'
import { openAuthority } from './platform/tls/authority.js'

// In order: each may use those before it, and they close in reverse.
const FACTORIES = {
  vault: ({ db, settings }) => openVault(db, settings),
  authority: openAuthority,
  metrics: createMetrics,
  clockWatch: createClockWatch,
  jobs: createJobs,
  series: createSeries,
  timeline: createTimeline,
  live: createLive,
  equipment: createEquipment,
  google: createGoogle,
  sshConsole: createSshConsole,
  controllers: createControllers
}

/** Everything that routes and jobs share. `urls` is set once the ports are open. */
export async function createServices(settings, { clock = Date, log } = {}) {
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 })
  log ??= createLog(settings.logLevel)
  const services = {
    settings,
    clock,
    log,
    db: await openDatabase(settings, log),
    urls: null,
    async close() {
      await services.jobs?.close()
      for (const name of Object.keys(FACTORIES).reverse()) {
        await services[name]?.close?.()
      }
      await services.db.destroy()
    }
  }
  try {
    for (const [name, create] of Object.entries(FACTORIES)) {
      services[name] = await create(services)
    }
  } catch (error) {
    await services.close()
    throw error
  }
  services.jobs.every('clock', HOUR, services.clockWatch.remember)
  scheduleExpiry(services)
  keepScheduleLog(services)
  return services
}
