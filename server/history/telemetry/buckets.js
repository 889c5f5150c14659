import { findEntry } from './format/chunk.js'
import { firstCopies, mentionOf, partOf, readPart } from './format/inbox.js'
import { decodeTable } from './format/table.js'
import { layoutOf } from './layouts.js'
import { SLOTS, START, SlotWindow, sampleWidth } from './samples.js'
import { Summaries } from './summaries.js'
import { RAW } from './tiers.js'

/** One subject's data, summed between ascending `edges` (in slots). */
export class Buckets extends Summaries {
  constructor(kind, edges) {
    super(kind)
    this.edges = edges
    this.index = 0
    for (let index = 0; index < edges.length - 1; index++) {
      this.addRow(edges[index])
    }
  }

  /** The bucket that holds a slot. Data comes in order, so it is close by. */
  seek(slot) {
    while (slot < this.edges[this.index]) this.index--
    while (slot >= this.edges[this.index + 1]) this.index++
    return this.index
  }

  addSamples(samples, from, to) {
    const width = sampleWidth(this.kind)
    for (let row = 0; row < samples.length; row += width) {
      const end = Math.min(to, samples[row + START] + samples[row + SLOTS])
      for (let slot = Math.max(from, samples[row + START]); slot < end;) {
        const index = this.seek(slot)
        const cut = Math.min(end, this.edges[index + 1])
        this.addSample(index * this.columns.width, samples, row, slot, cut)
        slot = cut
      }
    }
  }

  addSummaries(summaries, from, to) {
    const { width } = this.columns
    for (let row = 0; row < summaries.length; row += width) {
      const start = summaries[row + START]
      if (start < from || start >= to) continue
      this.addSummary(this.seek(start) * width, summaries, row)
    }
  }

  /** Adds what a segment's chunks hold under a member key. */
  addSegment({ tier, from, to, chunks }, key) {
    const layout = layoutOf(tier, this.kind)
    for (const { start, data } of chunks) {
      const offset = findEntry(data, key)
      if (offset < 0) continue
      const grid = { start, step: tier.step }
      const table = decodeTable(data, offset, layout, grid)
      if (tier === RAW) this.addSamples(table, from, to)
      else this.addSummaries(table, from, to)
    }
  }

  /** Adds what inbox windows hold about a subject. */
  addInbox(windows, identity) {
    const { kind, edges } = this
    for (const [start, rows] of windows) {
      const window = new SlotWindow(kind, start)
      const options = {
        mentioning: mentionOf(kind, identity),
        isNew: firstCopies().isNew,
        visit(sampleKind, sampleIdentity, sample) {
          if (sampleIdentity === identity) window.add(sample, 0)
        }
      }
      for (const { data } of rows) readPart(partOf(kind), data, options)
      this.addSamples(window.toSamples(), edges[0], edges.at(-1))
    }
  }
}
