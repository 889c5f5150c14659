// Fetches a range of one site: chunks up to the fold mark, inbox rows past it.
import { groupBy } from '#server/platform/collections.js'
import { selectRows } from '#server/platform/db/fixed.js'
import { partOf } from './format/inbox.js'
import { RAW, TIERS, ceilTo, floorTo, shardOf } from './tiers.js'

const INBOX = -1
const VERSION = -2
const EVERYONE = Symbol('every member')

/** Covers a range with whole points of `tier`, and its ends with finer ones. */
function cover(from, to, tier) {
  if (from >= to) return []
  const first = ceilTo(from, tier.step)
  const last = floorTo(to, tier.step)
  const finer = TIERS[tier.level - 1]
  if (first >= last) return cover(from, to, finer)
  return [
    ...cover(from, first, finer),
    { tier, from: first, to: last, chunks: [] },
    ...cover(last, to, finer)
  ]
}

/**
 * One statement is one snapshot, on either engine and without a transaction.
 * It is plain SQL because building it with Knex takes longer than running it.
 */
function statementFor(site, segments, { from, to }, kind, key) {
  const selects = [
    `select ${INBOX} as "source", "start", "${partOf(kind).column}" as "data" from "series_inbox"
       where "siteId" = ? and "start" >= ? and "start" < ?`,
    `select ${VERSION}, "version", null from "series_sites" where "siteId" = ?`
  ]
  const inboxFrom = Math.max(site.foldedTo, floorTo(from, RAW.window))
  const bindings = [site.siteId, inboxFrom, to, site.siteId]
  segments.forEach(({ tier, from, to }, index) => {
    selects.push(
      `select ${index}, "start", "data" from "series_chunks"
         where "siteKey" = ? and "level" = ? and "start" >= ? and "start" < ?
         ${key === EVERYONE ? '' : 'and "shard" = ?'}`
    )
    bindings.push(site.key, tier.level, floorTo(from, tier.window), to)
    if (key !== EVERYONE) bindings.push(shardOf(tier, key))
  })
  return { sql: selects.join(' union all '), bindings }
}

/**
 * Returns the site's catalog entry, the `segments` `{ tier, from, to, chunks }`
 * that tile the folded part of the range with no tier above `coarsest`, and the
 * `inbox` windows after them. `subject` is a `kind`, and an `identity` unless
 * every one of that kind is wanted.
 */
export async function scan(store, siteId, range, coarsest, subject) {
  const { kind, identity } = subject
  let site = await store.catalog.guess(siteId)
  for (;;) {
    // Chunks hold nothing past the fold mark, so an end beyond it needs no cut.
    const { foldedTo } = site
    const to = range.to < foldedTo ? range.to : ceilTo(foldedTo, coarsest.step)
    const key =
      identity === undefined ? EVERYONE : site.members.keys.get(identity)
    const segments = key === undefined ? [] : cover(range.from, to, coarsest)
    const statement = statementFor(site, segments, range, kind, key)
    const inboxRows = []
    let version = 0
    for (const row of await selectRows(store.db, statement)) {
      if (row.source === VERSION) version = row.start
      else if (row.source === INBOX) inboxRows.push(row)
      else segments[row.source].chunks.push(row)
    }
    if (version === site.version) {
      return {
        site,
        key,
        segments,
        inbox: groupBy(inboxRows, (row) => row.start)
      }
    }
    site = await store.catalog.load(siteId)
  }
}
