// The writes that a fold and a copy from a linked controller share.
import { insertRows, upsertRows } from '#server/platform/db/bulk.js'

const CHUNK_KEY = ['siteKey', 'level', 'start', 'shard']

/** Gives a site its row of series_sites, if it has none. */
export const enrolSite = (db, siteId) =>
  db('series_sites').insert({ siteId }).onConflict('siteId').ignore()

/** Adds members and writes chunks. `version` is the site's new one. */
export async function writeFolded(trx, { key, version }, members, chunks) {
  const memberRows = members.map((member) => ({ ...member, siteKey: key }))
  const chunkRows = chunks.map((chunk) => ({ ...chunk, siteKey: key, version }))
  await insertRows(trx, 'series_members', memberRows)
  await upsertRows(trx, 'series_chunks', chunkRows, CHUNK_KEY)
}
