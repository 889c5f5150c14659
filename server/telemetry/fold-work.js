// The computing half of a fold. It reads the database but never writes to it
// and holds no transaction, so it can pause for requests as often as it likes.
import { SITE_KEY } from './catalog.js'
import { ChunkSet } from './chunk-set.js'
import { readInboxRow } from './format/inbox.js'
import { TIMES } from './format/table.js'
import { KINDS, numberToMac } from './kinds.js'
import { layoutOf } from './layouts.js'
import { mergeSamples, pushSample } from './samples.js'
import { Summaries } from './summaries.js'
import { entryOf } from './support.js'
import { RAW, RECEIPTS, TIERS, floorTo } from './tiers.js'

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
      this.newMembers.push([this.site.key, key, kind.name, name])
      return key
    })
  }
}

/** One window's samples by member key, without batches that came before. */
async function unpackWindow({ keys, pause }, receipts, start, blobs) {
  const subjects = new Map()
  const batchEnds = new Map()
  const options = {
    withClients: true,
    isNew(sourceId, batchEnd) {
      const key = keys.keyOf(KINDS.device, sourceId)
      const stored = () => new Set(receipts.read(start, key, RECEIPT_LAYOUT))
      const ends = entryOf(batchEnds, key, stored)
      return ends.size < ends.add(batchEnd).size
    },
    visit(kind, identity, sample) {
      const key = keys.keyOf(kind, identity)
      const subject = entryOf(subjects, key, () => ({ kind, table: [] }))
      pushSample(kind, subject.table, sample)
    }
  }
  for (const data of blobs) {
    readInboxRow(data, options)
    await pause()
  }
  for (const [key, ends] of batchEnds) {
    const ascending = [...ends].sort((a, b) => a - b)
    receipts.write(start, key, RECEIPT_LAYOUT, ascending)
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
 * start to its rows' data) change in every tier. Coarser points are recomputed
 * from the tier below, never adjusted, so peaks stay right under late data.
 */
export async function computeFold(db, site, inboxWindows, pause) {
  const keys = new KeyIssuer(site)
  const receipts = new ChunkSet(site, RECEIPTS)
  await receipts.load(db, [...inboxWindows.keys()], [SITE_KEY])
  let changes = new Map()
  for (const [start, blobs] of inboxWindows) {
    const subjects = await unpackWindow({ keys, pause }, receipts, start, blobs)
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
