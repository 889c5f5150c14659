import path from 'node:path'
import knex from 'knex'
import { SetupError } from '#server/platform/setup-error.js'
import { causeOf } from './faults.js'
import { SqliteClient } from './sqlite.js'

const CONNECT_TIMEOUT_MS = 5000

// A machine that loses power closes no connection. This frees its locks in 20 s.
const NOTICE_SILENCE = `set tcp_keepalives_idle = 5; set tcp_keepalives_interval = 5;
  set tcp_keepalives_count = 3`

/** How our connections show in PostgreSQL's list of them. */
export const APPLICATION_NAME = 'sitewave'

export const sqliteFile = (dataDir) => path.join(dataDir, 'sitewave.db')

const sqliteOptions = (dataDir) => ({
  client: SqliteClient,
  connection: { filename: sqliteFile(dataDir) },
  useNullAsDefault: true,
  pool: { min: 1, max: 1 }
})

async function postgresOptions(connectionString) {
  const { types, TypeOverrides } = await import('pg')
  // Times and byte counts stay far below 2^53, so read them as SQLite does.
  const asNumbers = new TypeOverrides()
  asNumbers.setTypeParser(types.builtins.INT8, Number)
  asNumbers.setTypeParser(types.builtins.NUMERIC, Number)
  return {
    client: 'pg',
    connection: {
      connectionString,
      types: asNumbers,
      application_name: APPLICATION_NAME,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true
    },
    pool: {
      min: 0,
      max: 16,
      afterCreate: (connection, done) => connection.query(NOTICE_SILENCE, done)
    }
  }
}

export const isPostgres = (db) => db.client.dialect === 'postgresql'

/** The database in words, without its password. */
export function databaseName({ dataDir, databaseUrl }) {
  if (!databaseUrl) return sqliteFile(dataDir)
  const [address] = databaseUrl.replace(/^.*(@|:\/\/)/, '').split('?')
  return `PostgreSQL at ${address}`
}

/** Opens SQLite or PostgreSQL as it is. */
export async function connect(settings, log) {
  const { dataDir, databaseUrl } = settings
  // Knex would print these as plain text. Its callers get the errors too.
  const note = (message) => log?.debug(message)
  const db = knex({
    ...(databaseUrl
      ? await postgresOptions(databaseUrl)
      : sqliteOptions(dataDir)),
    // Otherwise a failed query puts its values, secrets too, in the error.
    compileSqlOnError: false,
    log: { warn: note, error: note }
  })
  try {
    await db.raw('select 1')
    return db
  } catch (error) {
    await db.destroy()
    throw new SetupError(
      `Cannot open ${databaseName(settings)}: ${causeOf(error)}.${databaseUrl ? ' Check DATABASE_URL, and that the database is running.' : ''}`
    )
  }
}
