import { macOf, recordsOf, signalOf, timeOf, wholeOf } from './values.js'

// More than any link carries in an hour.
const MOST_BYTES = 1e14
const MOST_CLIENTS = 100_000

const bytesOf = (value) => wholeOf(value, 0, MOST_BYTES)

const DOWNLOAD_AND_UPLOAD = {
  site: ['wan-rx_bytes', 'wan-tx_bytes'],
  ap: ['tx_bytes', 'rx_bytes'],
  user: ['tx_bytes', 'rx_bytes']
}

/** What to ask of the report on `subject`: 'site', 'ap' or 'user'. */
export const attributesOf = (subject) => [
  'time',
  ...DOWNLOAD_AND_UPLOAD[subject],
  subject === 'user' ? 'signal' : 'num_sta'
]

/** One record for each subject and bucket, with `at` the bucket's start. */
export function parseReport(subject, rows) {
  const [download, upload] = DOWNLOAD_AND_UPLOAD[subject]
  return recordsOf(rows, (row) => {
    const at = timeOf(row.time)
    const mac = macOf(row[subject] ?? row.oid)
    if (!at || (!mac && subject !== 'site')) return null
    return {
      at,
      mac,
      rxBytes: bytesOf(row[download]),
      txBytes: bytesOf(row[upload]),
      rssiDbm: signalOf(row.signal),
      clients: wholeOf(row.num_sta, 0, MOST_CLIENTS)
    }
  })
}
