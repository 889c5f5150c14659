// The series store. docs/maintainers/series-store.md describes its format and guarantees.
import { append } from './append.js'
import { createCatalog } from './catalog.js'
import { prepareCopy } from './copy/receive.js'
import { foldDue } from './fold.js'
import { read } from './read.js'
import { applyRetention } from './retention.js'
import { sparklines } from './sparklines.js'
import { usage } from './usage.js'

export { routes } from './routes.js'

const FOLD_EVERY_MS = 10_000
const RETENTION_EVERY_MS = 600_000
// A backlog is left for the next run, so that shutting down never waits long.
const LONGEST_RUN_MS = 5000

export function createSeries({ db, clock, jobs, supportFor }) {
  const store = { db, clock, supportFor, catalog: createCatalog(db) }
  const deadline = () => performance.now() + LONGEST_RUN_MS

  jobs.every('telemetry.fold', FOLD_EVERY_MS, () => foldDue(store, deadline()))
  jobs.every(
    'telemetry.retention',
    RETENTION_EVERY_MS,
    () => applyRetention(store, deadline()),
    { deletesByAge: true }
  )

  return {
    append: (trx, batches) => append(trx, batches, clock.now()),
    read: (query) => read(store, query),
    usage: (query) => usage(store, query),
    sparklines: (siteIds, from, to) => sparklines(store, siteIds, from, to),
    prepareCopy: (siteId, changes, rename) =>
      prepareCopy(store, siteId, changes, rename),
    /** Folds the whole backlog now, as after a bulk load. */
    foldAll: () => foldDue(store)
  }
}
