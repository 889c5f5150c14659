// A site can have millions of events, so they do not go with it in one transaction.
import { createPacer } from '#server/platform/pacer.js'

const ROWS_PER_STEP = 500
// The rest is left for the next run, so that shutting down never waits long.
const LONGEST_RUN_MS = 5000

/** Hops along the index, one row a site. */
async function* sitesWithEvents(db) {
  const after = (siteId) =>
    db('events').where('siteId', '>', siteId).orderBy('siteId').first('siteId')
  for (let row = await after(''); row; row = await after(row.siteId)) {
    yield row.siteId
  }
}

export async function clearRemovedSites({ db }) {
  const deadline = performance.now() + LONGEST_RUN_MS
  const pause = createPacer()
  for await (const siteId of sitesWithEvents(db)) {
    await pause()
    if (await db('sites').where({ id: siteId }).first('id')) continue
    const some = db('events')
      .where({ siteId })
      .limit(ROWS_PER_STEP)
      .select('id')
    while (await db('events').whereIn('id', some).delete()) {
      if (performance.now() > deadline) return
      await pause()
    }
  }
}
