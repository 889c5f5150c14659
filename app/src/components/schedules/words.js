import { i18n } from 'i18n'

const DAYS = [0, 1, 2, 3, 4, 5, 6]
/** As the week is drawn and read out. */
export const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0]

const NAMED_DAYS = { '0123456': 'daily', 12345: 'weekdays', '06': 'weekend' }

export const dayName = (day, length = 'short') =>
  i18n.t(`schedules:days.${length}.${day}`)

/** Blocks with the same times, as one `{ days, start, end, crossesMidnight }`. */
export function repeatsOf(blocks) {
  const repeats = new Map()
  for (const { day, ...times } of blocks) {
    const key = `${times.start} ${times.end}`
    repeats.set(key, {
      ...times,
      days: [...(repeats.get(key)?.days ?? []), day]
    })
  }
  return [...repeats.values()]
}

function daysInWords(days) {
  const named = NAMED_DAYS[DAYS.filter((day) => days.includes(day)).join('')]
  if (named) return i18n.t(`schedules:days.${named}`)
  return DAYS_FROM_MONDAY.filter((day) => days.includes(day))
    .map((day) => dayName(day))
    .join(', ')
}

/** A phrase for each set of times, such as "Weekdays 22:00–06:00". */
export const blocksInWords = (blocks) =>
  repeatsOf(blocks).map(
    ({ days, start, end }) => `${daysInWords(days)} ${start}–${end}`
  )
