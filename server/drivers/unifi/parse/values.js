// UniFi sends any number as a string and the reverse, and its replies hold secrets.
// The parsers copy named fields through these, so nothing else leaves a reply.
import { cleanText, listOf, macOf, numberIn } from '#server/drivers/values.js'

export { listOf, macOf }

const BANDS = new Map([
  ['ng', '2.4'],
  ['na', '5'],
  ['6e', '6']
])

const LATEST_TIME_MS = Date.UTC(2200, 0)

export const bandOf = (radio) => BANDS.get(radio) ?? null

export const textOf = (value) =>
  cleanText(typeof value === 'number' ? String(value) : value)

export const nameOf = (value) => textOf(value)?.trim() || null

/** An id that is safe to put in a path. */
export const idOf = (value) =>
  typeof value === 'string' && /^[\w-]{1,64}$/.test(value) ? value : null

export const isTrue = (value) => value === true || value === 'true'

export function numberOf(value, min = 0, max = Number.MAX_SAFE_INTEGER) {
  const isNumeric = typeof value === 'string' && value.trim() !== ''
  return numberIn(isNumeric ? Number(value) : value, min, max)
}

export function wholeOf(value, min, max) {
  const number = numberOf(value, min, max)
  return number === null ? null : Math.round(number)
}

export const signalOf = (value) => wholeOf(value, -127, -1)

export const timeOf = (value) => wholeOf(value, 1, LATEST_TIME_MS)

export function timeOfSeconds(value) {
  const seconds = wholeOf(value, 1, LATEST_TIME_MS / 1000)
  return seconds && seconds * 1000
}

/** What `parse` makes of each record of a list, leaving out those that it cannot use. */
export const recordsOf = (list, parse, most = Infinity) =>
  listOf(list)
    .slice(0, most)
    .flatMap((row, index) =>
      row && typeof row === 'object' ? (parse(row, index) ?? []) : []
    )

/** The first record for each value of `key`. */
export function uniqueBy(records, key) {
  const seen = new Set()
  return records.filter(
    ({ [key]: value }) => !seen.has(value) && seen.add(value)
  )
}
