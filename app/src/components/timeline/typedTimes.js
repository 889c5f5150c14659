// Loaded only when someone types a time, since the parser is large.
import { DateTime } from 'luxon'
import { LONGEST_RANGE_DAYS, LONGEST_RANGE_MS } from '#rules/ranges.js'
import { parseTime } from './parseTime'
import { t } from './words'

/**
 * A typed time as { at, hasTime, end }, or { problem }. A date alone lasts
 * until the site's next midnight.
 */
export function readTime(text, timezone, now) {
  const time = parseTime(text, timezone, now)
  if (!time) return { problem: t('jump.notUnderstood') }
  if (time.at < now - LONGEST_RANGE_MS) {
    return { problem: t('jump.tooOld', { days: LONGEST_RANGE_DAYS }) }
  }
  const start = DateTime.fromMillis(time.at, { zone: timezone })
  const end = time.hasTime ? time.at : start.plus({ days: 1 }).toMillis()
  return { ...time, end, isFuture: time.at > now }
}
