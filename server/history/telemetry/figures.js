// What the API tells of a bucket, or of a whole range.
import { FIRST_GAUGE, RX, TX } from './kinds.js'
import { SUMS } from './summaries.js'
import { SLOT_S } from './tiers.js'

const TRAFFIC = [
  ...['coveredS', 'resolutionS', 'rxBytes', 'txBytes'],
  ...['rxPeakBps', 'txPeakBps']
]
const COVERED = 0
export const RESOLUTION = 1
export const BYTES = 2
const PEAKS = 4

/** In the order of JSON and CSV. */
export const figureNames = (kind) => [
  ...TRAFFIC,
  ...kind.fields.slice(FIRST_GAUGE).map(({ name }) => name)
]

export const bitsPerSecond = (bytesInSlot) =>
  Math.round((bytesInSlot * 8) / SLOT_S)

/** Fills `figures` from a summary row, with NaN for what is not known. */
export function describe({ kind, columns, table }, row, figures) {
  const known = row + columns.known
  figures[COVERED] = Math.max(table[known + RX], table[known + TX]) * SLOT_S
  figures[RESOLUTION] = table[row + columns.resolution] * SLOT_S
  for (let field = 0; field < FIRST_GAUGE; field++) {
    const isKnown = table[known + field] > 0
    const peak = table[row + columns.peaks + field]
    figures[BYTES + field] = isKnown ? table[row + SUMS + field] : NaN
    figures[PEAKS + field] = isKnown ? bitsPerSecond(peak) : NaN
  }
  for (let field = FIRST_GAUGE; field < kind.fields.length; field++) {
    const units = table[known + field] * kind.fields[field].scale
    const tenths = Math.round((table[row + SUMS + field] * 10) / units)
    figures[TRAFFIC.length + field - FIRST_GAUGE] = tenths / 10
  }
}
