import { DateTime } from 'luxon'

const WIDEST_CELL = 40

/** Names come from devices and their users, and must not steer a terminal. */
export const printable = (value) =>
  String(value).replace(/[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu, '?')

function cellOf(value, isLast) {
  const text = printable(value ?? '-')
  if (isLast || text.length <= WIDEST_CELL) return text
  return `${text.slice(0, WIDEST_CELL - 1)}…`
}

/** Rows of values, in aligned columns. */
export function aligned(rows) {
  const cells = rows.map((row) =>
    row.map((value, index) => cellOf(value, index === row.length - 1))
  )
  const widths = cells[0].map((_, index) =>
    cells.reduce((most, row) => Math.max(most, row[index].length), 0)
  )
  const lineOf = (row) =>
    row.map((cell, index) => cell.padEnd(widths[index])).join('  ')
  return cells.map((row) => lineOf(row).trimEnd()).join('\n')
}

/** `columns` maps each heading to a function that reads it from an item. */
export function table(items, columns, whenEmpty) {
  if (items.length === 0) return whenEmpty
  const readers = Object.values(columns)
  const rows = items.map((item) => readers.map((read) => read(item)))
  return aligned([Object.keys(columns), ...rows])
}

export const withUnit = (value, unit) =>
  value === null ? null : `${Math.round(value)} ${unit}`

export function uptime(seconds) {
  if (seconds === null) return null
  const minutes = Math.floor(seconds / 60)
  const hours = Math.floor(minutes / 60)
  return hours < 24
    ? `${hours}h ${minutes % 60}m`
    : `${Math.floor(hours / 24)}d ${hours % 24}h`
}

export const localTime = (time, zone) =>
  DateTime.fromJSDate(new Date(time), { zone, locale: 'en' }).toFormat(
    'yyyy-MM-dd HH:mm:ss ZZZZ'
  )
