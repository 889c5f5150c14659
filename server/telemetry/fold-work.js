// The computing half of a fold. It reads the database but never writes to it
// and holds no transaction, so it can pause for requests as often as it likes.
import { ChunkSet } from './chunk-set.js'
import { CLIENTS, EQUIPMENT, firstCopies, readPart } from './format/inbox.js'
import { TIMES } from './format/table.js'
import { KINDS, numberToMac } from './kinds.js'
import { layoutOf } from './layouts.js'
import { mergeSamples, pushSample } from './samples.js'
import { Summaries } from './summaries.js'
import { entryOf } from './support.js'
import { RAW, RECEIPTS, SITE_KEY, TIERS, floorTo } from './tiers.js'

const RECEIPT_LAYOUT = [TIMES]

/** Looks up member keys, and numbers the subjects that have none yet. */
class KeyIssuer {
  issued = new Map()
  newMembers = []

  constructor(site) {
    this.site = site
  }

  keyOf(kind, identity) {
    const known = this.site.members.keys.get(identity)
    if (known !== undefined) return known
    return entryOf(this.issued, identity, () => {
      const key = this.site.memberCount + 1 + this.newMembers.length
      const name = kind === KINDS.client ? numberToMac(identity) : identity
      this.newMembers.push({
        siteKey: this.site.key,
        key,
        kind: kind.name,
        name
      })
      return key
    })
  }
}

/** One window's samples by member key, without batches that came before. */
async function unpackWindow({ keys, pause }, receipts, start, inboxRows) {
  const subjects = new Map()
  function visit(kind, identity, sample) {
    const key = keys.keyOf(kind, identity)
    if (!subjects.has(key)) subjects.set(key, { kind, table: [] })
    pushSample(kind, subjects.get(key).table, sample)
  }
  const keyOf = (sourceId) => keys.keyOf(KINDS.device, sourceId)
  const received = (sourceId) =>
    receipts.read(start, keyOf(sourceId), RECEIPT_LAYOUT)

  let copies
  for (const part of [EQUIPMENT, CLIENTS]) {
    copies = firstCopies(received)
    for (const row of inboxRows) {
      readPart(part, row[part.column], { isNew: copies.isNew, visit })
      await pause()
    }
  }
  for (const [sourceId, ends] of copies.endsBySource) {
    const ascending = [...ends].sort((a, b) => a - b)
    receipts.write(start, keyOf(sourceId), RECEIPT_LAYOUT, ascending)
  }
  return subjects
}

/** Merges one subject's change into a tier, and notes what the next must redo. */
function applyChange(chunks, start, key, change, nextChanges) {
  const { tier } = chunks
  const { kind } = change
  const layout = layoutOf(tier, kind)
  const stored = chunks.read(start, key, layout)
  const table =
    tier === RAW
      ? mergeSamples(kind, stored.concat(change.table), start)
      : change.over(stored)
  chunks.write(start, key, layout, table)

  const next = TIERS[tier.level + 1]
  if (!next) return
  const nextStart = floorTo(start, next.window)
  const subjects = entryOf(nextChanges, nextStart, () => new Map())
  const summaries = entryOf(subjects, key, () => new Summaries(kind))
  if (tier === RAW) summaries.rollUpSamples(table, start)
  else summaries.rollUpSummaries(table, next.step)
}

const SUBJECTS_PER_PAUSE = 64

/**
 * Works out what some inbox windows (a map, in time order, from a window's
 * start to its rows) change in every tier. Coarser points are recomputed
 * from the tier below, never adjusted, so peaks stay right under late data.
 */
export async function computeFold(db, site, inboxWindows, pause) {
  const keys = new KeyIssuer(site)
  const receipts = new ChunkSet(site, RECEIPTS)
  await receipts.load(db, [...inboxWindows.keys()], [SITE_KEY])
  let changes = new Map()
  for (const [start, rows] of inboxWindows) {
    const subjects = await unpackWindow({ keys, pause }, receipts, start, rows)
    changes.set(start, subjects)
  }

  const windows = [...changes.values()]
  const touched = [...new Set(windows.flatMap((each) => [...each.keys()]))]
  const chunkRows = receipts.changedRows()
  for (const tier of TIERS) {
    const chunks = new ChunkSet(site, tier)
    await chunks.load(db, [...changes.keys()], touched)
    const nextChanges = new Map()
    let done = 0
    for (const [start, subjects] of changes) {
      for (const [key, change] of subjects) {
        applyChange(chunks, start, key, change, nextChanges)
        if (++done % SUBJECTS_PER_PAUSE === 0) await pause()
      }
    }
    chunkRows.push(...chunks.changedRows())
    changes = nextChanges
  }
  return { chunkRows, memberRows: keys.newMembers }
}
