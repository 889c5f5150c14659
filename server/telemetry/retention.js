import { createPacer } from './support.js'
import { HOUR, RECEIPTS, TIERS, horizon } from './tiers.js'

const ROWS_PER_DELETE = 200

/** Deletes what `select()` matches in small commits; returns whether it is all gone. */
async function deleteInSteps({ db, deadline, pause }, table, column, select) {
  while (performance.now() < deadline) {
    await pause()
    const doomed = await select(db(table)).limit(ROWS_PER_DELETE).pluck(column)
    if (doomed.length === 0) return true
    await select(db(table)).whereIn(column, doomed).del()
  }
  return false
}

async function expire(work, site, nowMs) {
  for (const tier of [RECEIPTS, ...TIERS]) {
    // The spare hour is for late batches that were accepted and not yet folded.
    const lastExpired = horizon(tier, nowMs) - HOUR - tier.window
    await deleteInSteps(work, 'series_chunks', 'id', (chunks) =>
      chunks
        .where({ siteKey: site.key, level: tier.level })
        .where('start', '<=', lastExpired)
    )
  }
}

async function remove(work, { key, version }) {
  const ofSite = (rows) => rows.where('siteKey', key)
  const isEmpty =
    (await deleteInSteps(work, 'series_chunks', 'id', ofSite)) &&
    (await deleteInSteps(work, 'series_members', 'key', ofSite))
  // After a fold in between, the row stays and the next run finishes the job.
  if (isEmpty) await work.db('series_sites').where({ key, version }).del()
}

/** Drops history that has passed its tier's age, and that of deleted sites. */
export async function applyRetention(store, deadline) {
  const work = { ...store, deadline, pause: createPacer() }
  const sites = await store
    .db('series_sites')
    .leftJoin('sites', 'sites.id', 'series_sites.siteId')
    .select('series_sites.key', 'series_sites.version', 'sites.id as liveId')
  for (const site of sites) {
    if (site.liveId === null) await remove(work, site)
    else await expire(work, site, store.clock.now())
  }
}
