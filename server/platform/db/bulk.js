import { isPostgres } from './open.js'

// Knex writes a many-row SQLite insert as a UNION of at most 500 SELECTs, which
// is several times slower than the VALUES list that both engines accept.

const ROWS_PER_STATEMENT = 500

export function* chunksOf(items, size = ROWS_PER_STATEMENT) {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size)
  }
}

const quoted = (columns) => columns.map((name) => `"${name}"`).join(', ')

/** Every row needs the first row's keys. `suffix` is SQL, such as an ON CONFLICT clause. */
export async function insertRows(db, table, rows, suffix = '') {
  if (rows.length === 0) return
  const columns = Object.keys(rows[0])
  const placeholders = `(${columns.map(() => '?')})`
  for (const chunk of chunksOf(rows)) {
    const bindings = []
    for (const row of chunk) {
      for (const name of columns) bindings.push(row[name] ?? null)
    }
    const sql = `insert into "${table}" (${quoted(columns)})
      values ${chunk.map(() => placeholders)} ${suffix}`
    await db.raw(sql, bindings)
  }
}

/** The end of an ON CONFLICT clause that takes the new values of `columns`. */
export const overwriting = (columns) =>
  `do update set ${columns.map((name) => `"${name}" = excluded."${name}"`)}`

/** Inserts rows, or overwrites `columns` (by default, all) of those whose `key` is taken. */
export async function upsertRows(db, table, rows, key, columns) {
  if (rows.length === 0) return
  const changing = (columns ?? Object.keys(rows[0])).filter(
    (name) => !key.includes(name)
  )
  const onConflict = `on conflict (${quoted(key)}) ${overwriting(changing)}`
  await insertRows(db, table, rows, onConflict)
}

/** Runs `query(someValues)` for as many values as one statement takes, and joins the rows. */
export async function selectInChunks(values, query) {
  const results = []
  for (const chunk of chunksOf(values)) results.push(await query(chunk))
  return results.flat()
}

/**
 * An array of values for each of `columns`, with the rows in no promised order. For
 * thousands of small rows, this is three times quicker than a driver's objects.
 */
export async function selectColumns(query, columns) {
  const arrayOf = isPostgres(query) ? 'json_agg' : 'json_group_array'
  const texts = await query.first(
    columns.map((name) =>
      query.client.raw(`cast(${arrayOf}(??) as text) as ??`, [name, name])
    )
  )
  return Object.fromEntries(
    columns.map((name) => [name, JSON.parse(texts[name] ?? '[]')])
  )
}

/** The same, put together as rows. */
export async function selectMany(query, columns) {
  const values = Object.values(await selectColumns(query, columns))
  return values[0].map((_, index) => {
    const row = {}
    for (let i = 0; i < columns.length; i++) row[columns[i]] = values[i][index]
    return row
  })
}
