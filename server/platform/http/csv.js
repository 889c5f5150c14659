import { stringify } from 'csv-stringify/sync'
import Joi from 'joi'
import { DateTime } from 'luxon'
import { chunksOf } from '#server/platform/db/bulk.js'
import { createPacer } from '#server/platform/pacer.js'

export const formatParameter = Joi.string().valid('json', 'csv').insensitive()

/** A time for a CSV cell: the site's wall clock, with its offset. */
export const zonedTime = (time, zone) =>
  time == null
    ? null
    : DateTime.fromJSDate(new Date(time), { zone }).toISO({
        suppressMilliseconds: true
      })

const ROWS_AT_ONCE = 200

// Text that a spreadsheet would run as a formula is escaped.
const FORMAT = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n;]/,
  escape_formulas: true,
  cast: {
    boolean: String,
    number: (value) => ({ value: String(value), escape_formulas: false })
  }
}

/**
 * Answers with a CSV download, with turns for other requests meanwhile. The byte
 * order mark makes Excel read UTF-8.
 */
export async function csvReply(
  reply,
  name,
  columns,
  items,
  rowOf = (item) => item
) {
  const pause = createPacer()
  let text = stringify([], { ...FORMAT, columns, header: true, bom: true })
  for (const some of chunksOf(items, ROWS_AT_ONCE)) {
    text += stringify(some.map(rowOf), { ...FORMAT, columns })
    await pause()
  }
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`)
  return text
}
