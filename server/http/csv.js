import { stringify } from 'csv-stringify/sync'
import Joi from 'joi'
import { DateTime } from 'luxon'

export const formatParameter = Joi.string().valid('json', 'csv').insensitive()

/** A time for a CSV cell: the site's wall clock, with its offset. */
export const zonedTime = (time, zone) =>
  time == null
    ? null
    : DateTime.fromJSDate(new Date(time), { zone }).toISO({
        suppressMilliseconds: true
      })

/**
 * Answers with a CSV download. Text that a spreadsheet would run as a formula
 * is escaped, and the byte order mark makes Excel read UTF-8.
 */
export function csvReply(reply, name, columns, rows) {
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`)
  return stringify(rows, {
    columns,
    header: true,
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
    escape_formulas: true,
    cast: {
      boolean: String,
      number: (value) => ({ value: String(value), escape_formulas: false })
    }
  })
}
