// For the queries that every request or report makes. Knex takes several times
// longer to build a short query than SQLite takes to answer it.
import { isPostgres } from './open.js'

/** The rows of a SELECT. `db` may be a transaction. */
export async function selectRows(db, { sql, bindings }) {
  const response = await db.raw(sql, bindings)
  return isPostgres(db) ? response.rows : response
}

function compile(db, build) {
  // Knex passes bindings through untouched, so these show where each value goes.
  const slots = Array.from({ length: build.length - 1 }, () => Buffer.alloc(0))
  const { sql, bindings } = build(db, ...slots).toSQL()
  const sources = bindings.map((binding) => slots.indexOf(binding))
  return (values) => ({
    sql,
    bindings: sources.map((source, index) =>
      source < 0 ? bindings[index] : values[source]
    )
  })
}

/**
 * Makes `build(db, ...values)`, which returns a Knex SELECT, into a function of
 * the same arguments that resolves with its rows. The SQL is built once, so
 * `build` may only bind its values, and never look at them.
 */
export function fixedQuery(build) {
  const byDialect = {}
  return (db, ...values) => {
    const statementOf = (byDialect[db.client.dialect] ??= compile(db, build))
    return selectRows(db, statementOf(values))
  }
}
