// The store's hot statements are plain SQL that both engines accept: Knex's
// builder costs more than SQLite does to run them.

const ROWS_PER_INSERT = 250

export async function selectRows(db, sql, bindings) {
  const result = await db.raw(sql, bindings)
  return result.rows ?? result
}

/** Inserts rows given as arrays. `suffix` can hold an ON CONFLICT clause. */
export async function insertRows(db, table, columns, rows, suffix = '') {
  const names = columns.map((column) => `"${column}"`).join()
  const placeholders = `(${columns.map(() => '?').join()})`
  for (let first = 0; first < rows.length; first += ROWS_PER_INSERT) {
    const group = rows.slice(first, first + ROWS_PER_INSERT)
    const values = group.map(() => placeholders).join()
    await db.raw(
      `insert into "${table}" (${names}) values ${values} ${suffix}`,
      group.flat()
    )
  }
}
