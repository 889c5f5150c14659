import { DAY, SLOT_MS, floorTo } from './tiers.js'

// toISOString() takes longer than all the rest of a chart's point, so the date
// and the time of day are each formatted once.
const timesOfDay = new Array(DAY)
let dayStart = NaN
let date

const format = (slot) => new Date(slot * SLOT_MS).toISOString().split('T')

/** A slot's start in ISO 8601. */
export function timeOf(slot) {
  if (floorTo(slot, DAY) !== dayStart) {
    dayStart = floorTo(slot, DAY)
    date = `${format(slot)[0]}T`
  }
  return date + (timesOfDay[slot - dayStart] ??= format(slot)[1])
}
