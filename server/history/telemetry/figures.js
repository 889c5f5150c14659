// What the API tells of a bucket, or of a whole range.
import { FIRST_GAUGE, RX, TX } from './kinds.js'
import { SUMS } from './summaries.js'
import { SLOT_S } from './tiers.js'

const TRAFFIC = [
  ...['coveredS', 'resolutionS', 'rxBytes', 'txBytes'],
  ...['rxPeakBps', 'txPeakBps']
]

/** In the order of JSON and CSV. */
export const figureNames = (kind) => [
  ...TRAFFIC,
  ...kind.fields.slice(FIRST_GAUGE).map(({ name }) => name)
]

export const bitsPerSecond = (bytesInSlot) =>
  Math.round((bytesInSlot * 8) / SLOT_S)

/** Adds a summary row's figures to `target`, with null for what is not known. */
export function withFigures(target, { kind, columns, table }, row) {
  const known = (field) => table[row + columns.known + field]
  const sum = (field) => table[row + SUMS + field]
  const peak = (field) => bitsPerSecond(table[row + columns.peaks + field])
  target.coveredS = Math.max(known(RX), known(TX)) * SLOT_S
  target.resolutionS = table[row + columns.resolution] * SLOT_S
  target.rxBytes = known(RX) ? sum(RX) : null
  target.txBytes = known(TX) ? sum(TX) : null
  target.rxPeakBps = known(RX) ? peak(RX) : null
  target.txPeakBps = known(TX) ? peak(TX) : null
  for (let field = FIRST_GAUGE; field < kind.fields.length; field++) {
    const { name, scale } = kind.fields[field]
    const units = known(field) * scale
    target[name] = units ? Math.round((sum(field) * 10) / units) / 10 : null
  }
  return target
}
