import { fileURLToPath } from 'node:url'
import path from 'node:path'
import knex from 'knex'
import { LRUCache } from 'lru-cache'

const MIGRATIONS = fileURLToPath(new URL('migrations', import.meta.url))

/** Knex prepares every statement anew, which costs more than most take to run. */
function reuseStatements(connection) {
  const prepare = connection.prepare.bind(connection)
  const statements = new LRUCache({
    max: 500,
    maxSize: 500_000,
    maxEntrySize: 4000,
    sizeCalculation: (statement, sql) => sql.length,
    // SQLite plans a statement anew each time a bare LIMIT parameter is bound.
    memoMethod: (sql) => prepare(sql.replaceAll(' limit ?', ' limit 0 + ?'))
  })
  connection.prepare = (sql) => statements.memo(sql)
}

function sqliteOptions(dataDir) {
  const afterCreate = (connection, done) => {
    // Small pages keep each commit small, which spares SD cards. Must precede WAL.
    connection.pragma('page_size = 1024')
    connection.pragma('journal_mode = WAL')
    connection.pragma('synchronous = FULL')
    // 4 MB, as with usual pages. Each checkpoint writes the busiest pages again.
    connection.pragma('wal_autocheckpoint = 4000')
    connection.pragma('foreign_keys = ON')
    reuseStatements(connection)
    done()
  }
  return {
    client: 'better-sqlite3',
    connection: { filename: path.join(dataDir, 'sitewave.db') },
    useNullAsDefault: true,
    pool: { min: 1, max: 1, afterCreate }
  }
}

async function postgresOptions(connectionString) {
  const { types, TypeOverrides } = await import('pg')
  // Times and byte counts stay far below 2^53, so read them as SQLite does.
  const asNumbers = new TypeOverrides()
  asNumbers.setTypeParser(types.builtins.INT8, Number)
  asNumbers.setTypeParser(types.builtins.NUMERIC, Number)
  return {
    client: 'pg',
    connection: { connectionString, types: asNumbers },
    pool: { min: 0, max: 16 }
  }
}

export const isPostgres = (db) => db.client.dialect === 'postgresql'

/** Opens SQLite or PostgreSQL, and brings its tables up to date. */
export async function openDatabase({ dataDir, databaseUrl }) {
  const db = knex({
    ...(databaseUrl
      ? await postgresOptions(databaseUrl)
      : sqliteOptions(dataDir)),
    // Otherwise a failed query puts its values, secrets too, in the error.
    compileSqlOnError: false
  })
  try {
    await db.migrate.latest({ directory: MIGRATIONS })
    return db
  } catch (error) {
    await db.destroy()
    throw error
  }
}
