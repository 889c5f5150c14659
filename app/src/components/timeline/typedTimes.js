// Loaded only when someone types a time, since the parser is large.
import { LONGEST_RANGE_DAYS, LONGEST_RANGE_MS } from '#rules/ranges.js'
import { endOfTime, parseTime } from './parseTime'
import { t } from './words'

/** A typed time as { at, hasTime, end, isFuture }, or { problem }. */
export function readTime(text, timezone, now) {
  const time = parseTime(text, timezone, now)
  if (!time) return { problem: t('jump.notUnderstood') }
  if (time.at < now - LONGEST_RANGE_MS) {
    return { problem: t('jump.tooOld', { days: LONGEST_RANGE_DAYS }) }
  }

  return { ...time, end: endOfTime(time, timezone), isFuture: time.at > now }
}
