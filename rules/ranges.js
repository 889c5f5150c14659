const HOUR_MS = 3_600_000

export const RANGES = {
  '1h': HOUR_MS,
  '24h': 24 * HOUR_MS,
  '7d': 7 * 24 * HOUR_MS,
  '30d': 30 * 24 * HOUR_MS
}

export const DEFAULT_RANGE = '24h'
