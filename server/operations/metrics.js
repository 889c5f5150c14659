import { takeCensus } from './census.js'

const CENSUS = {
  sites: ['sites', 'Sites'],
  devices: ['devices', 'Adopted devices'],
  devicesOnline: ['devices_online', 'Devices that report'],
  devicesPending: ['devices_pending', 'Devices that wait for adoption'],
  controllers: ['controllers', 'Local controllers'],
  controllersFailing: ['controllers_failing', 'Controllers that do not sync'],
  foldBacklog: ['fold_backlog_rows', 'Rows of series that wait to be folded'],
  databaseBytes: ['database_bytes', 'Size of the database']
}

/** Null without METRICS_TOKEN, so that a small box pays nothing for it. */
export async function createMetrics({ settings, db, clock, log }) {
  if (!settings.metricsToken) return null
  const { Gauge, Histogram, Registry, collectDefaultMetrics } =
    await import('prom-client')
  const register = new Registry()
  collectDefaultMetrics({ register })
  const own = (name, help) => ({
    name: `sitewave_${name}`,
    help,
    registers: [register]
  })
  const buckets = [0.005, 0.025, 0.1, 0.5, 2.5, 10]

  const requests = new Histogram({
    ...own('request_seconds', 'Requests, of people and of devices'),
    labelNames: ['method', 'route', 'status'],
    buckets
  })
  const jobs = new Histogram({
    ...own('job_seconds', 'Background jobs that this process ran'),
    labelNames: ['task', 'outcome'],
    buckets
  })
  const databaseUp = new Gauge(
    own('database_up', 'Whether the database answers')
  )
  const gauges = Object.entries(CENSUS).map(([field, [name, help]]) => ({
    field,
    gauge: new Gauge(own(name, help))
  }))

  return {
    contentType: register.contentType,
    noteRequest: (labels, ms) => requests.observe(labels, ms / 1000),
    noteJob: (labels, ms) => jobs.observe(labels, ms / 1000),
    async read() {
      try {
        const census = await takeCensus(db, clock.now())
        for (const { field, gauge } of gauges) gauge.set(census[field])
        databaseUp.set(1)
      } catch (err) {
        log.warn({ err }, 'Metrics could not read the database')
        databaseUp.set(0)
      }
      return register.metrics()
    }
  }
}
