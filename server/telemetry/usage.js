import { shardOf } from './catalog.js'
import { eachEntry } from './format/chunk.js'
import { firstCopies, readInboxRow } from './format/inbox.js'
import { decodeTable } from './format/table.js'
import { KINDS, RX, TX, numberToMac } from './kinds.js'
import { layoutOf } from './layouts.js'
import { FIELDS, SLOTS, START, bytesBetween } from './samples.js'
import { scan } from './scan.js'
import { SUMS } from './summaries.js'
import { createPacer, entryOf } from './support.js'
import { DAY, RAW, TIERS, floorTo, toSlotRange } from './tiers.js'

const CHUNKS_PER_SCAN = 1000

/** A client's bytes so far. `seen` tells no traffic from no samples. */
const createTally = () => ({ rxBytes: 0, txBytes: 0, seen: false })

function addSample(tally, samples, row, { from, to }) {
  const start = samples[row + START]
  const slots = samples[row + SLOTS]
  const first = Math.max(from - start, 0)
  const last = Math.min(to - start, slots)
  if (first >= last) return
  const rx = samples[row + FIELDS + RX] || 0
  const tx = samples[row + FIELDS + TX] || 0
  tally.rxBytes += bytesBetween(rx, slots, first, last)
  tally.txBytes += bytesBetween(tx, slots, first, last)
  tally.seen = true
}

function addSummary(tally, summaries, row, { from, to }) {
  const start = summaries[row + START]
  if (start < from || start >= to) return
  tally.rxBytes += summaries[row + SUMS + RX]
  tally.txBytes += summaries[row + SUMS + TX]
  tally.seen = true
}

function addSegment(tallies, { macs }, segment) {
  const { tier } = segment
  const add = tier === RAW ? addSample : addSummary
  const width = (tier === RAW ? FIELDS : SUMS) + TX + 1
  const upToBytes = layoutOf(tier, KINDS.client).slice(0, width)
  for (const { start, data } of segment.chunks) {
    const grid = { start, step: tier.step }
    eachEntry(data, (key, offset) => {
      if (!macs[key]) return
      const tally = entryOf(tallies, macs[key], createTally)
      const table = decodeTable(data, offset, upToBytes, grid)
      for (let row = 0; row < table.length; row += width) {
        add(tally, table, row, segment)
      }
    })
  }
}

function addInbox(tallies, { keys, macs }, windows, range) {
  const byNumber = new Map()
  const visit = (kind, mac, sample) => {
    if (kind !== KINDS.client) return
    const tally = entryOf(byNumber, mac, () =>
      entryOf(tallies, macs[keys.get(mac)] ?? numberToMac(mac), createTally)
    )
    addSample(tally, sample, 0, range)
  }
  for (const blobs of windows.values()) {
    const options = { withClients: true, isNew: firstCopies(), visit }
    for (const data of blobs) readInboxRow(data, options)
  }
}

/** The bytes of every client with samples in a range, by MAC. */
export async function usage(store, { siteId, from, to }) {
  const range = toSlotRange(from, to, store.clock.now())
  const { memberCount } = await store.catalog.guess(siteId)
  // A long range of a large site goes in slices. They share no slot, so the sum
  // is exact even when a fold falls between two of them.
  const days = Math.ceil(CHUNKS_PER_SCAN / (shardOf(memberCount) + 1))
  const pause = createPacer()
  const tallies = new Map()
  for (let start = range.from; start < range.to;) {
    const end = Math.min(range.to, floorTo(start, DAY) + (days + 1) * DAY)
    const slice = { from: start, to: end }
    const found = await scan(store, siteId, slice, TIERS.at(-1))
    for (const segment of found.segments) {
      await pause()
      addSegment(tallies, found.site.members, segment)
    }
    addInbox(tallies, found.site.members, found.inbox, slice)
    start = end
  }

  const result = new Map()
  for (const [mac, { rxBytes, txBytes, seen }] of tallies) {
    if (seen) result.set(mac, { rxBytes, txBytes })
  }
  return result
}
