// The computing half of a fold. It reads the database but never writes to it
// and holds no transaction, so it can pause for requests as often as it likes.
import { entryOf } from '#server/platform/collections.js'
import { ChunkSet } from './chunk-set.js'
import { layoutOf } from './layouts.js'
import { mergeSamples } from './samples.js'
import { Summaries } from './summaries.js'
import { RAW, RECEIPTS, SITE_KEY, TIERS, floorTo } from './tiers.js'
import { KeyIssuer, unpackWindow } from './unpack.js'

const SUBJECTS_PER_PAUSE = 64

function merged(tier, start, stored, change) {
  if (tier !== RAW)
    return stored.length > 0 ? change.over(stored) : change.table
  const samples = stored.length > 0 ? stored.concat(change.table) : change.table
  return mergeSamples(change.kind, samples, start)
}

/** Merges one subject's change into a tier, and notes what the next must redo. */
function applyChange(chunks, start, key, change, nextChanges) {
  const { tier } = chunks
  const { kind } = change
  const layout = layoutOf(tier, kind)
  const table = merged(tier, start, chunks.read(start, key, layout), change)
  chunks.write(start, key, layout, table)

  const next = TIERS[tier.level + 1]
  if (!next) return
  const nextStart = floorTo(start, next.window)
  const subjects = entryOf(nextChanges, nextStart, () => new Map())
  const summaries = entryOf(subjects, key, () => new Summaries(kind))
  if (tier === RAW) summaries.rollUpSamples(table, start)
  else summaries.rollUpSummaries(table, next.step)
}

/** `changes` maps a window's start to its subjects. Returns those of the next tier. */
async function applyChanges(chunks, changes, pause) {
  const nextChanges = new Map()
  let done = 0
  for (const [start, subjects] of changes) {
    for (const [key, change] of subjects) {
      applyChange(chunks, start, key, change, nextChanges)
      if (++done % SUBJECTS_PER_PAUSE === 0) await pause()
    }
  }
  return nextChanges
}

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
    const subjects = await unpackWindow({ keys, receipts, pause }, start, rows)
    changes.set(start, subjects)
  }

  const windows = [...changes.values()]
  const touched = [...new Set(windows.flatMap((each) => [...each.keys()]))]
  const chunkRows = receipts.changedRows()
  for (const tier of TIERS) {
    const chunks = new ChunkSet(site, tier)
    await chunks.load(db, [...changes.keys()], touched)
    await pause()
    changes = await applyChanges(chunks, changes, pause)
    chunkRows.push(...chunks.changedRows())
    await pause()
  }
  return { members: keys.newMembers, chunks: chunkRows }
}
