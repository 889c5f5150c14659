import { createPacer } from '#server/platform/pacer.js'
import { HOUR_SLOTS, RECEIPTS, TIERS, horizon } from './tiers.js'

const CHUNKS_PER_DELETE = 100

/** Deletes the chunks that `narrow` picks, in small commits, until the deadline. */
async function deleteChunks({ db, deadline, pause }, narrow) {
  while (performance.now() < deadline) {
    await pause()
    const ids = await narrow(db('series_chunks'))
      .limit(CHUNKS_PER_DELETE)
      .pluck('id')
    if (ids.length === 0) return { finished: true }
    await db('series_chunks').whereIn('id', ids).del()
  }
  return { finished: false }
}

async function expire(work, site, nowMs) {
  for (const tier of [RECEIPTS, ...TIERS]) {
    // The spare hour is for late batches that were accepted and not yet folded.
    const lastExpired = horizon(tier, nowMs) - HOUR_SLOTS - tier.window
    await deleteChunks(work, (chunks) =>
      chunks
        .where({ siteKey: site.key, level: tier.level })
        .where('start', '<=', lastExpired)
    )
  }
}

async function remove(work, { key, version }) {
  const { finished } = await deleteChunks(work, (chunks) =>
    chunks.where('siteKey', key)
  )
  if (!finished) return
  await work.db.transaction(async (trx) => {
    // After a fold in between, the site stays and the next run finishes the job.
    const removed = await trx('series_sites').where({ key, version }).del()
    if (removed) await trx('series_members').where('siteKey', key).del()
  })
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
