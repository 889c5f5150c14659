// The raw tier's table. A row is one sample: where it starts, how many slots it
// covers, the resolution it was measured at, and then its kind's fields.
import { AMOUNTS, LEVELS, TIMES } from './format/table.js'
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
 * with the remainder in the first slots, so any set of cuts adds up exactly.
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

function addToSlot(kind, merged, target, samples, row, offset) {
  merged[target + RESOLUTION] = Math.max(
    merged[target + RESOLUTION] || 0,
    samples[row + RESOLUTION]
  )
  for (let field = 0; field < kind.fields.length; field++) {
    let value = samples[row + FIELDS + field]
    if (Number.isNaN(value)) continue
    if (field < FIRST_GAUGE) {
      value = bytesBetween(value, samples[row + SLOTS], offset, offset + 1)
    }
    const earlier = merged[target + FIELDS + field]
    merged[target + FIELDS + field] = Number.isNaN(earlier)
      ? value
      : kind.fields[field].combine(earlier, value)
  }
}

/**
 * Puts one window's samples in order, with no two in the same slot. This is
 * where a site's shares, or a roaming client's two access points, become one.
 */
export function mergeSamples(kind, samples, windowStart) {
  const width = sampleWidth(kind)
  if (isDisjoint(samples, width)) return samples

  const merged = new Array(RAW.window * width).fill(NaN)
  for (let row = 0; row < samples.length; row += width) {
    for (let offset = 0; offset < samples[row + SLOTS]; offset++) {
      const target = (samples[row + START] + offset - windowStart) * width
      addToSlot(kind, merged, target, samples, row, offset)
    }
  }

  let length = 0
  for (let slot = 0; slot < RAW.window; slot++) {
    const row = slot * width
    if (Number.isNaN(merged[row + RESOLUTION])) continue
    merged[length + START] = windowStart + slot
    merged[length + SLOTS] = 1
    for (let column = RESOLUTION; column < width; column++) {
      merged[length + column] = merged[row + column]
    }
    length += width
  }
  merged.length = length
  return merged
}
