import { en } from 'chrono-node'
import { greatest } from 'd3-array'
import { DateTime } from 'luxon'

const LONGEST_TEXT = 80
const FIELDS = ['year', 'month', 'day', 'hour', 'minute', 'second']

// Spellings of a time of day that chrono does not know: 1410, 14h10 and 9.30.
const tidy = (text) =>
  text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/\b(\d{1,2})h(\d\d)\b/i, '$1:$2')
    .replace(/^((?:[a-z]+ )*)([01]?\d|2[0-3])\.?([0-5]\d)$/i, '$1$2:$3')

/** How far back to look when the text leaves the day or the year open. */
function openPeriod(parsed) {
  if (parsed.isOnlyTime()) return { days: 1 }
  if (parsed.isOnlyWeekdayComponent()) return { weeks: 1 }
  return parsed.isDateWithUnknownYear() ? { years: 1 } : null
}

function read(parser, text, now) {
  const reference = { instant: now.toJSDate(), timezone: now.offset }
  const [result] = parser.parse(text, reference)
  // Understanding half of the text would land on a time that nobody asked for.
  const ignored = text.replace(result?.text, '').replace(/\b(at|on)\b|\W/gi, '')
  if (!result || result.end || ignored) return null

  const parsed = result.start
  const hasTime = parsed.isCertain('hour')
  if (parsed.isCertain('timezoneOffset')) {
    return { at: parsed.date().getTime(), hasTime }
  }
  const clock = FIELDS.slice(0, hasTime ? 6 : 3).map((f) => [f, parsed.get(f)])
  let time = DateTime.fromObject(Object.fromEntries(clock), { zone: now.zone })
  const period = openPeriod(parsed)
  if (period && time > now) time = time.minus(period)
  return { at: time.toMillis(), hasTime }
}

/**
 * Reads "yesterday 14:10", "tue 2pm", "5 Jan" and the like on the site's wall
 * clock. Whatever is left open, 5/1 included, means the latest such time that
 * has passed. Returns { at, hasTime } (midnight without a time), or null.
 */
export function parseTime(text, timezone, nowMs) {
  if (text.length > LONGEST_TEXT) return null
  const now = DateTime.fromMillis(nowMs, { zone: timezone })
  const readings = [en.GB, en.casual]
    .map((parser) => read(parser, tidy(text), now))
    .filter(Boolean)
  const passed = readings.filter(({ at }) => at <= nowMs)
  return greatest(passed, ({ at }) => at) ?? readings[0] ?? null
}

/** Where a parsed time ends. A date alone lasts until the next midnight in `zone`. */
export const endOfTime = ({ at, hasTime }, zone) =>
  hasTime ? at : DateTime.fromMillis(at, { zone }).plus({ days: 1 }).toMillis()
