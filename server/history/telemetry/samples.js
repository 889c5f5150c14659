// The raw tier's table. A row is one sample: where it starts, how many slots it
// covers, the resolution it was measured at, and then its kind's fields.
import { AMOUNTS, LEVELS, TIMES, emptyTable } from './format/table.js'
import { FIRST_GAUGE } from './kinds.js'
import { RAW } from './tiers.js'

export const START = 0
export const SLOTS = 1
export const RESOLUTION = 2
export const FIELDS = 3

export const sampleWidth = (kind) => FIELDS + kind.fields.length

export const fieldCodings = (kind) =>
  kind.fields.map((_, field) => (field < FIRST_GAUGE ? AMOUNTS : LEVELS))

export const sampleLayout = (kind) => [
  TIMES,
  AMOUNTS,
  AMOUNTS,
  ...fieldCodings(kind)
]

/**
 * The bytes that fall between two offsets of a sample. They are spread evenly,
 * with the remainder in the first slots, so any way of splitting it adds up exactly.
 */
export function bytesBetween(bytes, slots, from, to) {
  if (to - from === slots) return bytes
  const remainder = bytes % slots
  const each = (bytes - remainder) / slots
  return each * (to - from) + Math.max(0, Math.min(to, remainder) - from)
}

export function pushSample(kind, samples, sample) {
  for (let column = 0; column < sampleWidth(kind); column++) {
    samples.push(sample[column])
  }
}

function isDisjoint(samples, width) {
  for (let row = width; row < samples.length; row += width) {
    const previousEnd = samples[row - width] + samples[row - width + SLOTS]
    if (samples[row + START] < previousEnd) return false
  }
  return true
}

/**
 * One window, slot by slot. This is where a site's shares, or a roaming
 * client's two access points, become one series.
 */
export class SlotWindow {
  constructor(kind, start) {
    this.fields = kind.fields
    this.width = sampleWidth(kind)
    this.start = start
    this.cells = new Array(RAW.window * this.width).fill(NaN)
  }

  add(samples, row) {
    const { cells, fields } = this
    const slots = samples[row + SLOTS]
    for (let offset = 0; offset < slots; offset++) {
      const target = (samples[row + START] + offset - this.start) * this.width
      if (!(cells[target + RESOLUTION] >= samples[row + RESOLUTION])) {
        cells[target + RESOLUTION] = samples[row + RESOLUTION]
      }
      for (let field = 0; field < fields.length; field++) {
        let value = samples[row + FIELDS + field]
        if (Number.isNaN(value)) continue
        if (field < FIRST_GAUGE) {
          value = bytesBetween(value, slots, offset, offset + 1)
        }
        const earlier = cells[target + FIELDS + field]
        if (fields[field].adds) value += earlier || 0
        else if (earlier > value) value = earlier
        cells[target + FIELDS + field] = value
      }
    }
  }

  /** One sample for each slot that has data, in order. */
  toSamples() {
    const { cells, width } = this
    const samples = emptyTable()
    for (let slot = 0; slot < RAW.window; slot++) {
      if (Number.isNaN(cells[slot * width + RESOLUTION])) continue
      samples.push(this.start + slot, 1)
      for (let column = RESOLUTION; column < width; column++) {
        samples.push(cells[slot * width + column])
      }
    }
    return samples
  }
}

/** Puts one window's samples in order, with no two in the same slot. */
export function mergeSamples(kind, samples, windowStart) {
  const width = sampleWidth(kind)
  if (isDisjoint(samples, width)) return samples
  const window = new SlotWindow(kind, windowStart)
  for (let row = 0; row < samples.length; row += width) window.add(samples, row)
  return window.toSamples()
}
