import { DateTime } from 'luxon'

const DAYS_BACK = { today: 0, week: 6, month: 29 }

export const NAMED_PERIODS = Object.keys(DAYS_BACK)

/**
 * The `from` and `to` that the URL's `period` stands for: a name, or two times
 * as `from~to`. Named periods start at a midnight, so their query holds still.
 */
export function boundsOf(period, zone) {
  if (!period) return {}
  if (NAMED_PERIODS.includes(period)) {
    const start = DateTime.local({ zone })
      .minus({ days: DAYS_BACK[period] })
      .startOf('day')
    return { from: start.toUTC().toISO() }
  }
  const [from, to] = period.split('~')
  return { from, to }
}

export const periodBetween = (from, to) =>
  [from, to].map((at) => new Date(at).toISOString()).join('~')
