// Moves closed windows from the inbox into chunks, a bounded step at a time.
import { groupBy } from '#server/platform/collections.js'
import { chunksOf } from '#server/platform/db/bulk.js'
import { fixedQuery } from '#server/platform/db/fixed.js'
import { createPacer } from '#server/platform/pacer.js'
import { computeFold } from './fold-work.js'
import { enrolSite, writeFolded } from './folded.js'
import { ROW_BYTES } from './format/inbox.js'
import { RAW, SLOT_MS, shardOf } from './tiers.js'

/** How long a window stays open for reports that are merely on their way. */
const GRACE_SLOTS = 3

// A step ends at the first window boundary past any of these.
const STEP_BYTES = 200_000
const STEP_INBOX_ROWS = 1000
const STEP_CHUNKS = 200

const sitesDue = fixedQuery((db, lastDue) =>
  db('series_inbox').where('start', '<=', lastDue).distinct('siteId')
)

/** The rows of a controller that keeps its own history are copies, which it folds itself. */
async function sitesToFold({ db, supportFor }, lastDue) {
  const due = new Set((await sitesDue(db, lastDue)).map((row) => row.siteId))
  for (const some of chunksOf([...due])) {
    const imported = db('sites')
      .whereIn('id', some)
      .whereNotNull('controllerId')
    for (const site of await imported) {
      const { capabilities } = await supportFor(db, site)
      if (capabilities.ownHistory) due.delete(site.id)
    }
  }
  return [...due]
}

/** The start of the last window that the next step should take, or undefined. */
async function lastWindowOfStep(db, site, lastDue) {
  const sizes = await db('series_inbox')
    .select('start', db.raw(`${ROW_BYTES} as "bytes"`))
    .where('siteId', site.siteId)
    .where('start', '<=', lastDue)
    .orderBy('start')
    .limit(STEP_INBOX_ROWS)
  const chunksPerWindow = shardOf(RAW, site.memberCount) + 2
  let last
  let bytes = 0
  let chunks = 0
  for (const row of sizes) {
    if (row.start !== last) {
      if (bytes >= STEP_BYTES || chunks >= STEP_CHUNKS) break
      chunks += chunksPerWindow
      last = row.start
    }
    bytes += row.bytes
  }
  return last
}

/** Writes a step, unless another process has folded this site meanwhile. */
async function commit(trx, site, inboxRows, { members, chunks }) {
  const version = site.version + 1
  const won = await trx('series_sites')
    .where({ key: site.key, version: site.version })
    .update({
      version,
      foldedTo: Math.max(site.foldedTo, inboxRows.at(-1).start + RAW.window),
      memberCount: site.memberCount + members.length
    })
  if (!won) return
  for (const ids of chunksOf(inboxRows.map((row) => row.id))) {
    await trx('series_inbox').whereIn('id', ids).del()
  }
  await writeFolded(trx, { key: site.key, version }, members, chunks)
}

/** Returns whether the site may have more to fold. */
async function foldStep({ db, catalog }, siteId, lastDue, pause) {
  const site = await catalog.load(siteId)
  const last = await lastWindowOfStep(db, site, lastDue)
  if (last === undefined) return false
  if (!site.key) {
    await enrolSite(db, siteId)
    return true
  }
  const inboxRows = await db('series_inbox')
    .select('id', 'start', 'equipment', 'clients')
    .where({ siteId })
    .where('start', '<=', last)
    .orderBy(['start', 'id'])
  if (inboxRows.length === 0) return true

  const result = await computeFold(
    db,
    site,
    groupBy(inboxRows, (row) => row.start),
    pause
  )
  await pause()
  await db.transaction((trx) => commit(trx, site, inboxRows, result))
  return true
}

/**
 * Folds every window that has closed. Sites take turns, so that one's backlog
 * does not hold up the others, and one that fails does not stop them.
 */
export async function foldDue(store, deadline = Infinity) {
  const now = Math.floor(store.clock.now() / SLOT_MS)
  const lastDue = now - GRACE_SLOTS - RAW.window
  const waiting = await sitesToFold(store, lastDue)
  const pause = createPacer()
  const failures = []
  while (waiting.length > 0 && performance.now() < deadline) {
    const siteId = waiting.shift()
    try {
      if (await foldStep(store, siteId, lastDue, pause)) waiting.push(siteId)
    } catch (cause) {
      failures.push(new Error(`Could not fold site ${siteId}`, { cause }))
    }
    await pause()
  }
  if (failures.length > 0) throw failures[0]
}
