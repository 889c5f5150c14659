// Reads a site's stored rows for another server to copy. Every fold stamps its
// chunks with the site's new version, so late data is found like any other.
import { selectInChunks } from '#server/platform/db/bulk.js'
import { NEVER_FOLDED } from '../catalog.js'
import { ROW_BYTES } from '../format/inbox.js'

const PAGE = { members: 2000, rows: 200, bytes: 200_000 }

export const SERIES_START = {
  members: 0,
  chunkVersion: 0,
  chunkId: 0,
  inboxVersion: 0,
  inboxId: 0
}

// The lock keeps a fold from moving rows while they are read.
const loadSite = async (db, siteId) =>
  (await db('series_sites').where({ siteId }).forShare().first()) ??
  NEVER_FOLDED

export async function isAheadOfSeries(db, siteId, position) {
  const site = await loadSite(db, siteId)
  return position.inboxVersion > site.version
}

/** The first rows of `query` that fit a page. Their sizes are read before their bytes. */
async function pageOf(db, table, query, size) {
  const sizes = await query
    .from(table)
    .select('id', db.raw(`${size} as "bytes"`))
    .limit(PAGE.rows)
  const ids = []
  let total = 0
  for (const { id, bytes } of sizes) {
    if (total >= PAGE.bytes) break
    ids.push(id)
    total += bytes
  }
  const found = await selectInChunks(ids, (some) =>
    db(table).whereIn('id', some)
  )
  const byId = new Map(found.map((row) => [row.id, row]))
  return {
    // Retention may have taken one meanwhile.
    rows: ids.flatMap((id) => byId.get(id) ?? []),
    more: ids.length < sizes.length || sizes.length === PAGE.rows
  }
}

function chunksAfter(db, site, { chunkVersion, chunkId }) {
  const query = db
    .where({ siteKey: site.key })
    .whereRaw('("version", "id") > (?, ?)', [chunkVersion, chunkId])
    .orderBy(['version', 'id'])
  return pageOf(db, 'series_chunks', query, 'length("data")')
}

function inboxAfter(db, siteId, inboxId) {
  const query = db.where({ siteId }).where('id', '>', inboxId).orderBy('id')
  return pageOf(db, 'series_inbox', query, ROW_BYTES)
}

const asText = (bytes) => bytes.toString('base64')

/** `{ changes, position, more }`. The caller holds the site's lock, in the transaction `db`. */
export async function readSeriesChanges(db, siteId, position) {
  const site = await loadSite(db, siteId)
  const members = await db('series_members')
    .where({ siteKey: site.key })
    .where('key', '>', position.members)
    .orderBy('key')
    .limit(PAGE.members)
    .select('key', 'kind', 'name')
  const memberCount = position.members + members.length
  // A chunk can be checked only once its members are known.
  const chunks =
    memberCount < site.memberCount
      ? { rows: [], more: true }
      : await chunksAfter(db, site, position)
  // Between two folds the inbox only grows. After one, it is sent anew.
  const hasFolded = site.version !== position.inboxVersion
  const inboxId = hasFolded ? 0 : position.inboxId
  const inbox = await inboxAfter(db, siteId, inboxId)

  return {
    changes: {
      members,
      foldedTo: hasFolded ? site.foldedTo : null,
      chunks: chunks.rows.map(({ level, start, shard, data }) => ({
        level,
        start,
        shard,
        data: asText(data)
      })),
      batches: inbox.rows.map(({ start, equipment, clients }) => ({
        start,
        equipment: asText(equipment),
        clients: asText(clients)
      }))
    },
    position: {
      members: memberCount,
      chunkVersion: chunks.rows.at(-1)?.version ?? position.chunkVersion,
      chunkId: chunks.rows.at(-1)?.id ?? position.chunkId,
      inboxVersion: site.version,
      inboxId: inbox.rows.at(-1)?.id ?? inboxId
    },
    more: chunks.more || inbox.more
  }
}
