// The table of every tier above the raw one, and of a chart's buckets. A row
// holds its start, then per field a sum and the slots it was known for, the
// busiest slot in each direction, and the coarsest resolution that went in.
// All of these combine exactly, so it does not matter which tier answers.
import { AMOUNTS, LEVELS, TIMES, emptyTable } from './format/table.js'
import { FIRST_GAUGE, RX, TX } from './kinds.js'
import {
  FIELDS,
  RESOLUTION,
  SLOTS,
  START,
  bytesBetween,
  fieldCodings,
  sampleWidth
} from './samples.js'
import { floorTo } from './tiers.js'

export const SUMS = 1

/** Where each group of columns starts. */
function summaryColumns({ fields }) {
  const known = SUMS + fields.length
  const peaks = known + fields.length
  return { known, peaks, resolution: peaks + 2, width: peaks + 3 }
}

export const summaryLayout = (kind) => [
  TIMES,
  ...fieldCodings(kind),
  ...kind.fields.map(() => LEVELS),
  AMOUNTS,
  AMOUNTS,
  AMOUNTS
]

export class Summaries {
  table = emptyTable()

  constructor(kind) {
    this.kind = kind
    this.columns = summaryColumns(kind)
  }

  /** Appends an empty row and returns its offset. */
  addRow(start) {
    const row = this.table.length
    this.table.push(start)
    for (let column = 1; column < this.columns.width; column++) {
      this.table.push(0)
    }
    return row
  }

  isEmpty(row) {
    return this.table[row + this.columns.resolution] === 0
  }

  /** A table whose one row sums up all of these. */
  total() {
    const total = new Summaries(this.kind)
    total.addRow(0)
    for (let row = 0; row < this.table.length; row += this.columns.width) {
      total.addSummary(0, this.table, row)
    }
    return total
  }

  raise(cell, value) {
    if (value > this.table[cell]) this.table[cell] = value
  }

  /** Adds the part of a sample that lies in the slots `from` to `to`. */
  addSample(target, samples, row, from, to) {
    const { table, columns } = this
    const slots = samples[row + SLOTS]
    const offset = from - samples[row + START]
    const length = to - from
    for (let field = 0; field < this.kind.fields.length; field++) {
      const value = samples[row + FIELDS + field]
      if (Number.isNaN(value)) continue
      table[target + columns.known + field] += length
      if (field >= FIRST_GAUGE) {
        table[target + SUMS + field] += value * length
        continue
      }
      const bytes = bytesBetween(value, slots, offset, offset + length)
      table[target + SUMS + field] += bytes
      this.raise(target + columns.peaks + field, Math.ceil(bytes / length))
    }
    this.raise(target + columns.resolution, samples[row + RESOLUTION])
  }

  addSummary(target, source, row) {
    const { peaks, resolution } = this.columns
    for (let column = SUMS; column < peaks; column++) {
      this.table[target + column] += source[row + column]
    }
    this.raise(target + peaks + RX, source[row + peaks + RX])
    this.raise(target + peaks + TX, source[row + peaks + TX])
    this.raise(target + resolution, source[row + resolution])
  }

  /** Appends one row for all of a raw window's samples. */
  rollUpSamples(samples, windowStart) {
    const target = this.addRow(windowStart)
    const width = sampleWidth(this.kind)
    for (let row = 0; row < samples.length; row += width) {
      const from = samples[row + START]
      this.addSample(target, samples, row, from, from + samples[row + SLOTS])
    }
  }

  /** Appends one row per `step` that a finer table has data in. */
  rollUpSummaries(source, step) {
    let target = -1
    for (let row = 0; row < source.length; row += this.columns.width) {
      const start = floorTo(source[row + START], step)
      if (target < 0 || this.table[target + START] !== start) {
        target = this.addRow(start)
      }
      this.addSummary(target, source, row)
    }
  }

  /** These rows, with those of an older table that they do not replace. */
  over(older) {
    const { table } = this
    const { width } = this.columns
    const merged = emptyTable()
    let mine = 0
    let theirs = 0
    while (mine < table.length || theirs < older.length) {
      const myStart = mine < table.length ? table[mine + START] : Infinity
      const theirStart = theirs < older.length ? older[theirs] : Infinity
      const keepMine = myStart <= theirStart
      for (let column = 0; column < width; column++) {
        merged.push(keepMine ? table[mine + column] : older[theirs + column])
      }
      if (keepMine) mine += width
      if (theirStart <= myStart) theirs += width
    }
    return merged
  }
}
