import { entryOf } from '#server/collections.js'
import { createPacer } from '#server/pacer.js'
import { eachEntry } from './format/chunk.js'
import { CLIENTS, firstCopies, readPart } from './format/inbox.js'
import { decodeTable } from './format/table.js'
import { KINDS, RX, TX, macToNumber, numberToMac } from './kinds.js'
import { layoutOf } from './layouts.js'
import { FIELDS, SLOTS, START, bytesBetween } from './samples.js'
import { scan } from './scan.js'
import { SUMS } from './summaries.js'
import { DAY, RAW, TIERS, floorTo, shardOf, toSlotRange } from './tiers.js'

const COARSEST = TIERS.at(-1)
const CHUNKS_PER_SCAN = 1000

/** Each client's bytes so far: `[rx, tx]`, or nothing before its first sample. */
class Tallies {
  byKey = []
  /** By MAC as a number: clients that were never folded, and so have no key. */
  keyless = new Map()

  ofKey(key) {
    while (this.byKey.length <= key) this.byKey.push(undefined)
    return (this.byKey[key] ??= [0, 0])
  }

  ofMac({ keys }, mac) {
    const key = keys.get(mac)
    if (key !== undefined) return this.ofKey(key)
    return entryOf(this.keyless, mac, () => [0, 0])
  }

  byMac({ macs }) {
    const usage = new Map()
    const add = (mac, tally) => {
      const earlier = usage.get(mac)
      usage.set(mac, {
        rxBytes: tally[RX] + (earlier?.rxBytes ?? 0),
        txBytes: tally[TX] + (earlier?.txBytes ?? 0)
      })
    }
    this.byKey.forEach((tally, key) => tally && add(macs[key], tally))
    this.keyless.forEach((tally, mac) => add(numberToMac(mac), tally))
    return usage
  }
}

const overlaps = (samples, row, { from, to }) =>
  samples[row + START] < to &&
  samples[row + START] + samples[row + SLOTS] > from

function addSample(tally, samples, row, { from, to }) {
  const start = samples[row + START]
  const slots = samples[row + SLOTS]
  const first = Math.max(from - start, 0)
  const last = Math.min(to - start, slots)
  tally[RX] += bytesBetween(samples[row + FIELDS + RX] || 0, slots, first, last)
  tally[TX] += bytesBetween(samples[row + FIELDS + TX] || 0, slots, first, last)
}

function addSegment(tallies, { macs }, segment, wanted) {
  const { tier, from, to } = segment
  const width = (tier === RAW ? FIELDS : SUMS) + TX + 1
  const upToBytes = layoutOf(tier, KINDS.client).slice(0, width)
  for (const { start, data } of segment.chunks) {
    const grid = { start, step: tier.step }
    eachEntry(data, (key, offset) => {
      if (!macs[key] || (wanted && !wanted.has(macs[key]))) return
      const table = decodeTable(data, offset, upToBytes, grid)
      for (let row = 0; row < table.length; row += width) {
        if (tier === RAW) {
          if (!overlaps(table, row, segment)) continue
          addSample(tallies.ofKey(key), table, row, segment)
        } else if (table[row + START] >= from && table[row + START] < to) {
          const tally = tallies.ofKey(key)
          tally[RX] += table[row + SUMS + RX]
          tally[TX] += table[row + SUMS + TX]
        }
      }
    })
  }
}

function addInbox(tallies, members, windows, range, wanted) {
  const numbers = wanted && new Set([...wanted].map(macToNumber))
  const visit = (kind, mac, sample) => {
    if (!overlaps(sample, 0, range) || (numbers && !numbers.has(mac))) return
    addSample(tallies.ofMac(members, mac), sample, 0, range)
  }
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
    const end = Math.min(range.to, floorTo(start, DAY) + (days + 1) * DAY)
    const slice = { from: start, to: end }
    const found = await scan(store, siteId, slice, COARSEST, {
      kind: KINDS.client
    })
    site = found.site
    for (const segment of found.segments) {
      await pause()
      addSegment(tallies, site.members, segment, wanted)
    }
    addInbox(tallies, site.members, found.inbox, slice, wanted)
    start = end
  }
  return tallies.byMac(site.members)
}
