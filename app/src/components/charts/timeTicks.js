import { range } from 'd3-array'
import { DateTime, IANAZone } from 'luxon'

import { DAY, HOUR, MINUTE, SECOND } from '#rules/time.js'

const MONTH = 30 * DAY

const STEPS = [
  ...[1, 2, 5, 10, 15, 30].map((n) => n * SECOND),
  ...[1, 2, 5, 10, 15, 30].map((n) => n * MINUTE),
  ...[1, 2, 3, 6, 12].map((n) => n * HOUR),
  ...[1, 2, 4, 7, 14].map((n) => n * DAY),
  ...[1, 2, 3, 6].map((n) => n * MONTH)
]

// Counting days from a Monday puts weekly ticks on Mondays.
const FIRST_MONDAY = Date.UTC(1970, 0, 5)
const dayNumber = ({ year, month, day }) =>
  (Date.UTC(year, month - 1, day) - FIRST_MONDAY) / DAY
const monthNumber = ({ year, month }) => (year - 1970) * 12 + month - 1

/** Round times on the wall clock, on both sides of a clock change. */
function clockTimes({ from, to }, zone, step) {
  const offsetAt = (at) => zone.offset(at) * MINUTE
  const offsets = new Set([offsetAt(from), offsetAt(to)])
  return [...offsets].flatMap((offset) => {
    const first = Math.ceil((from + offset) / step) * step - offset
    return range(first, to + 1, step).filter((at) => offsetAt(at) === offset)
  })
}

/** Midnights, found by counting days or months so that panning does not move them. */
function calendarTimes({ from, to }, zone, step) {
  const [first, last] = [from, to].map((at) =>
    DateTime.fromMillis(at, { zone })
  )
  const multiples = (numberOf, every) =>
    range(Math.ceil(numberOf(first) / every) * every, numberOf(last) + 1, every)
  const dates =
    step < MONTH
      ? multiples(dayNumber, step / DAY).map(
          (days) => FIRST_MONDAY + days * DAY
        )
      : multiples(monthNumber, step / MONTH).map((months) =>
          Date.UTC(1970, months)
        )
  return dates
    .map((date) =>
      DateTime.fromMillis(date, { zone: 'utc' })
        .setZone(zone, { keepLocalTime: true })
        .toMillis()
    )
    .filter((at) => at >= from)
}

function describe(at, zone, step) {
  const time = DateTime.fromMillis(at, { zone, locale: 'en-US' })
  const tick = (format, major) => ({ at, label: time.toFormat(format), major })
  if (step >= MONTH) return tick(time.month === 1 ? 'yyyy' : 'LLL', false)
  if (step >= DAY) return tick('d LLL', false)
  if (at === time.startOf('day').toMillis()) return tick('ccc d', true)
  return tick(step < MINUTE ? 'HH:mm:ss' : 'HH:mm', false)
}

/** At most about `count` ticks, at times that are round in `timezone`. */
export function timeTicks(window, timezone, count) {
  const zone = IANAZone.create(timezone)
  const wanted = (window.to - window.from) / count
  const step = STEPS.find((size) => size >= wanted) ?? STEPS.at(-1)
  const times = (step < DAY ? clockTimes : calendarTimes)(window, zone, step)
  // A clock change can bring two ticks so close that their labels would touch.
  return times
    .filter((at, index) => index === 0 || at - times[index - 1] > step * 0.6)
    .map((at) => describe(at, zone, step))
}
