// What the database says of itself, so that no list of tables is kept by hand.
import { isPostgres } from './open.js'

/** The rows of whichever statement suits the engine. */
async function ask(db, { sqlite, postgres }, bindings = []) {
  if (!isPostgres(db)) return db.raw(sqlite, bindings)
  return (await db.raw(postgres, bindings)).rows
}

const namesOf = (rows) => rows.map(({ name }) => name)

const TABLES = {
  sqlite: `select name from sqlite_master
    where type = 'table' and name not glob 'sqlite_*'`,
  postgres: `select tablename as name from pg_tables
    where schemaname = current_schema()`
}

const PARENTS = {
  sqlite: 'select "table" as name from pragma_foreign_key_list(?)',
  postgres: `select relname as name from pg_constraint
    join pg_class on pg_class.oid = confrelid
    where conrelid = quote_ident(?)::regclass`
}

const SEPARATE_INDEXES = {
  sqlite: `select name, sql from sqlite_master
    where type = 'index' and sql is not null`,
  postgres: `select indexname as name, indexdef as sql from pg_indexes
    where schemaname = current_schema() and indexdef not like 'CREATE UNIQUE%'`
}

/** The `{ name, sql }` of indexes that can be dropped and made again without their table. */
export const separateIndexes = (db) => ask(db, SEPARATE_INDEXES)

export const allTables = async (db) => namesOf(await ask(db, TABLES)).sort()

/** The tables that hold data, each after those that it refers to. */
export async function dataTables(db) {
  const seen = new Set()
  const ordered = []
  async function visit(table) {
    if (seen.has(table) || table.startsWith('knex_')) return
    seen.add(table)
    const parents = namesOf(await ask(db, PARENTS, [table]))
    for (const parent of parents.sort()) await visit(parent)
    ordered.push(table)
  }
  for (const table of await allTables(db)) await visit(table)
  return ordered
}

const KINDS = { blob: 'bytes', bytea: 'bytes', boolean: 'boolean' }

/** Each column's name and kind: bytes, boolean, or plain for text and numbers. */
export async function columnsOf(db, table) {
  const columns = await db(table).columnInfo()
  return Object.keys(columns)
    .sort()
    .map((name) => ({ name, kind: KINDS[columns[name].type] ?? 'plain' }))
}

export async function countRows(query) {
  return (await query.count({ count: '*' }).first()).count
}

/** Bytes that the database takes on its disk. */
export async function databaseBytes(db) {
  const [{ bytes }] = await ask(db, {
    sqlite: `select page_count * page_size as bytes
      from pragma_page_count(), pragma_page_size()`,
    postgres: 'select pg_database_size(current_database()) as bytes'
  })
  return bytes
}
