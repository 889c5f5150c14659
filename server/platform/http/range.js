import Joi from 'joi'
import { LRUCache } from 'lru-cache'
import { DateTime } from 'luxon'
import { DEFAULT_RANGE, LONGEST_RANGE_DAYS, RANGES } from '#rules/ranges.js'
import { DAY, MINUTE, SECOND } from '#rules/time.js'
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
  if (to - from > LONGEST_RANGE_DAYS * DAY) {
    throw invalid({ to: `A range spans at most ${LONGEST_RANGE_DAYS} days` })
  }
  return { from, to }
}

const dates = new LRUCache({
  max: 1000,
  memoMethod: (day) => `${new Date(day * DAY).toISOString().split('T')[0]}T`
})
const padded = (count, digits) =>
  Array.from({ length: count }, (_, n) => String(n).padStart(digits, '0'))
const TWO_DIGITS = padded(60, 2)
const CLOCK_FACES = padded(24, 2).flatMap((hour) =>
  TWO_DIGITS.map((minute) => `${hour}:${minute}:`)
)
const FRACTIONS = padded(1000, 3).map((digits) => `.${digits}Z`)

/** What toISOString() gives, four times as fast: an answer may hold thousands. */
export function isoTime(ms) {
  if (ms == null) return null
  const day = Math.floor(ms / DAY)
  const rest = (ms - day * DAY) | 0
  return (
    dates.memo(day) +
    CLOCK_FACES[Math.floor(rest / MINUTE)] +
    TWO_DIGITS[Math.floor((rest % MINUTE) / SECOND)] +
    FRACTIONS[rest % SECOND]
  )
}
