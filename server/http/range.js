import Joi from 'joi'
import { DateTime } from 'luxon'
import { DEFAULT_RANGE, LONGEST_RANGE_DAYS, RANGES } from '#rules/ranges.js'
import { invalid } from './errors.js'

export const timeParameter = Joi.string().trim().max(40)

/** Extend it with `.keys()` for a route's other parameters. */
export const rangeQuery = Joi.object({
  range: Joi.string()
    .valid(...Object.keys(RANGES))
    .insensitive(),
  from: timeParameter,
  to: timeParameter
})
  .without('range', ['from', 'to'])
  .with('to', 'from')

/** ISO 8601, read in `timezone` when it names no offset, or milliseconds since 1970. */
export function parseTime(field, text, timezone = 'UTC') {
  if (/^\d{12,14}$/.test(text)) return Number(text)
  // A space stands for the T as people type it, and for an unescaped + in a URL.
  const iso = text.replace(/^(\d{4}-\d\d-\d\d) /, '$1T').replace(' ', '+')
  // `setZone` spares a time that names its offset a slow look-up of the zone's.
  const time = DateTime.fromISO(iso, { zone: timezone, setZone: true })
  if (time.isValid && /^\d{4}-/.test(iso)) return time.toMillis()
  throw invalid({
    [field]: `${field} must be an ISO 8601 time, such as 2027-01-05T14:10:00Z`
  })
}

/** The `{ from, to }` in milliseconds that a call with `rangeQuery` asks for. */
export function resolveRange({ query, now, site }) {
  if (!query.from) {
    return { from: now - RANGES[query.range ?? DEFAULT_RANGE], to: now }
  }
  const from = parseTime('from', query.from, site.timezone)
  const to = query.to ? parseTime('to', query.to, site.timezone) : now
  if (to <= from) throw invalid({ to: 'to must be later than from' })
  if (to - from > LONGEST_RANGE_DAYS * RANGES['24h']) {
    throw invalid({ to: `A range spans at most ${LONGEST_RANGE_DAYS} days` })
  }
  return { from, to }
}

export const isoTime = (ms) => (ms == null ? null : new Date(ms).toISOString())
