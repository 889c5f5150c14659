import { rowCodec } from '#server/link/on-site/rows.js'

const LONGEST_TEXT = 512

// Their size is limited with their shape, and cutting them would break them.
const JSON_COLUMNS = ['data', 'json', 'abilities', 'features']

function clipped(row) {
  for (const [name, value] of Object.entries(row)) {
    if (typeof value !== 'string' || JSON_COLUMNS.includes(name)) continue
    row[name] = value.slice(0, LONGEST_TEXT)
  }
  return row
}

/** A controller's rows as we store them: our columns only, with our ids. */
export async function takeRows({ db, ids }, table, rows, omit) {
  const { take } = await rowCodec(db, table, omit)
  return ids.inward.all(rows).map((row) => clipped(take(row)))
}

export const inSite = ({ site }, rows) =>
  rows.map((row) => ({ ...row, siteId: site.id }))
