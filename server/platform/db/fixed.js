// For the queries that every request or report makes. Knex takes several times
// longer to build and dispatch a short query than SQLite takes to answer it.
import { isPostgres } from './open.js'

/** Runs `{ sql, bindings }` and returns the driver's answer. `db` may be a transaction. */
export async function runStatement(db, statement) {
  const { client } = db
  const connection = await client.acquireConnection()
  try {
    return (await client.query(connection, statement)).response
  } finally {
    await client.releaseConnection(connection)
  }
}

/** The rows of a SELECT. */
export async function selectRows(db, statement) {
  const response = await runStatement(db, statement)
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
