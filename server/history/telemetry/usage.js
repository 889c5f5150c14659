import { createPacer } from '#server/platform/pacer.js'
import { eachEntry } from './format/chunk.js'
import { CLIENTS, firstCopies, readPart } from './format/inbox.js'
import { ColumnReader, newColumn } from './format/table.js'
import { KINDS, RX, TX } from './kinds.js'
import { layoutOf } from './layouts.js'
import { FIELDS, SLOTS, START } from './samples.js'
import { scan } from './scan.js'
import { Tallies } from './tallies.js'
import {
  DAY_SLOTS,
  RAW,
  TIERS,
  floorTo,
  shardOf,
  toSlotRange
} from './tiers.js'

const COARSEST = TIERS.at(-1)
const CHUNKS_PER_SCAN = 1000

// Only the columns up to the bytes are read, and always into these.
const [starts, lengths, skipped, downloads, uploads] = Array.from(
  { length: FIELDS + TX + 1 },
  newColumn
)

function addSamples(tally, columns, range) {
  columns.next(starts)
  columns.next(lengths)
  columns.next(skipped)
  columns.next(downloads)
  columns.next(uploads)
  for (let row = 0; row < columns.rows && starts[row] < range.to; row++) {
    tally.addSample(
      starts[row],
      lengths[row],
      downloads[row],
      uploads[row],
      range
    )
  }
}

function addSummaries(tally, columns, { from, to }) {
  columns.next(starts)
  columns.next(downloads)
  columns.next(uploads)
  for (let row = 0; row < columns.rows && starts[row] < to; row++) {
    if (starts[row] >= from) tally.add(downloads[row], uploads[row])
  }
}

function addSegment(tallies, { macs }, segment, wanted) {
  const { tier } = segment
  const layout = layoutOf(tier, KINDS.client)
  const add = tier === RAW ? addSamples : addSummaries
  for (const { start, data } of segment.chunks) {
    const grid = { start, step: tier.step }
    eachEntry(data, (key, offset) => {
      if (!macs[key] || (wanted && !wanted.has(macs[key]))) return
      const columns = new ColumnReader(data, offset, layout, grid)
      add(tallies.ofKey(key), columns, segment)
    })
  }
}

function addInbox(tallies, members, windows, range) {
  const visit = (kind, mac, sample) =>
    tallies
      .ofMac(members, mac)
      .addSample(
        sample[START],
        sample[SLOTS],
        sample[FIELDS + RX],
        sample[FIELDS + TX],
        range
      )
  for (const rows of windows.values()) {
    const options = { isNew: firstCopies().isNew, visit }
    for (const { data } of rows) readPart(CLIENTS, data, options)
  }
}

/** The bytes of every client with samples in a range, or only of `macs`, by MAC. */
export async function usage(store, { siteId, from, to, macs }) {
  const wanted = macs && new Set(macs)
  const range = toSlotRange(from, to, store.clock.now())
  let site = await store.catalog.guess(siteId)
  // A long range of a large site goes in slices. They share no slot, so the sum
  // is exact even when a fold falls between two of them.
  const days = Math.ceil(
    CHUNKS_PER_SCAN / (shardOf(COARSEST, site.memberCount) + 1)
  )
  const pause = createPacer()
  const tallies = new Tallies()
  for (let start = range.from; start < range.to;) {
    const end = Math.min(
      range.to,
      floorTo(start, DAY_SLOTS) + (days + 1) * DAY_SLOTS
    )
    const slice = { from: start, to: end }
    const found = await scan(store, siteId, slice, COARSEST, {
      kind: KINDS.client
    })
    site = found.site
    for (const segment of found.segments) {
      await pause()
      addSegment(tallies, site.members, segment, wanted)
    }
    addInbox(tallies, site.members, found.inbox, slice)
    start = end
  }
  return tallies.byMac(site.members, wanted)
}
