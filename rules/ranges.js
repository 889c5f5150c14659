const HOUR_MS = 3_600_000
const DAY_MS = 24 * HOUR_MS

/** The named ranges, each of which ends now, and their lengths. */
export const RANGES = {
  '1h': HOUR_MS,
  '24h': DAY_MS,
  '7d': 7 * DAY_MS,
  '30d': 30 * DAY_MS
}

export const DEFAULT_RANGE = '24h'

/** One sample: charts zoom in no further. */
export const SHORTEST_RANGE_MS = 10_000

/** All the history that is kept. */
export const LONGEST_RANGE_DAYS = 400
export const LONGEST_RANGE_MS = LONGEST_RANGE_DAYS * DAY_MS
