// Table rows as JSON that reads the same on both database engines.
import { invalid } from '#server/platform/http/errors.js'

const LATEST_DATE_MS = 8.64e15

const same = (value) => value
const isText = (value) => typeof value === 'string'
const isNumber = (value) =>
  typeof value === 'number' && Math.abs(value) <= LATEST_DATE_MS

const TYPES = [
  { named: /int/, accepts: isNumber, send: same, take: Math.round },
  { named: /float|double|real/, accepts: isNumber, send: same, take: same },
  {
    named: /bool/,
    accepts: (value) => typeof value === 'boolean',
    send: Boolean,
    take: same
  },
  {
    named: /blob|bytea/,
    accepts: isText,
    send: (bytes) => bytes.toString('base64'),
    take: (text) => Buffer.from(text, 'base64')
  },
  { named: /./, accepts: isText, send: same, take: same }
]

const typesByTable = new Map()

/** Map of a table's columns, in order of name, to their types. */
async function typesOf(db, table) {
  if (!typesByTable.has(table)) {
    const info = await db(table).columnInfo()
    const typeOf = (name) => ({
      ...TYPES.find(({ named }) => named.test(info[name].type.toLowerCase())),
      longest: Number(info[name].maxLength ?? Infinity)
    })
    const names = Object.keys(info).sort()
    typesByTable.set(table, new Map(names.map((name) => [name, typeOf(name)])))
  }
  return typesByTable.get(table)
}

/**
 * Converts the rows of `table`, without the columns in `omit`. `siteId` never
 * crosses the link: whoever takes a row says which site it is for.
 */
export async function rowCodec(db, table, omit = []) {
  const columns = [...(await typesOf(db, table))].filter(
    ([name]) => name !== 'siteId' && !omit.includes(name)
  )
  function convert(row, convertValue) {
    const converted = {}
    for (const [name, type] of columns) {
      const value = row[name] ?? null
      converted[name] = value === null ? null : convertValue(value, type, name)
    }
    return converted
  }
  function checked(value, type, name) {
    // PostgreSQL would cut off spaces, and so make an id of what we took for none.
    const fits = !(value.length > type.longest)
    if (fits && type.accepts(value)) return type.take(value)
    throw invalid({ [name]: `${table}.${name} has a value that does not fit` })
  }
  return {
    names: columns.map(([name]) => name),
    send: (row) => convert(row, (value, type) => type.send(value)),
    take: (row) => convert(row, checked)
  }
}

/** The rows that `query` finds in `table`, ready to send. */
export async function sendRows(db, table, query, omit) {
  const { send } = await rowCodec(db, table, omit)
  return (await query(db(table))).map(send)
}
