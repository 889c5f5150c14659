import { DAY, HOUR } from './time.js'

/** The named ranges, each of which ends now, and their lengths. */
export const RANGES = {
  '1h': HOUR,
  '24h': DAY,
  '7d': 7 * DAY,
  '30d': 30 * DAY
}

export const DEFAULT_RANGE = '24h'

/** One sample: charts zoom in no further. */
export const SHORTEST_RANGE_MS = 10_000

/** All the history that is kept. */
export const LONGEST_RANGE_DAYS = 400
export const LONGEST_RANGE_MS = LONGEST_RANGE_DAYS * DAY
