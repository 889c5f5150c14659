// The lines of a backup: a header, then for each table its name and its rows as
// arrays. They are the same on both engines.
import { isPostgres } from '#server/platform/db/open.js'
import { columnsOf, countRows, dataTables } from '#server/platform/db/schema.js'
import { appliedMigrations } from '#server/platform/db/upgrade.js'
import { readDataKey } from '#server/platform/db/vault.js'
import { VERSION } from '#server/platform/settings.js'

export const FORMAT = 1

const ROWS_PER_READ = 200

const ENCODERS = {
  bytes: (value) => value.toString('base64'),
  boolean: Boolean,
  plain: (value) => value
}

const line = (value) => `${JSON.stringify(value)}\n`

async function* postgresPages(db, table) {
  await db.raw('declare pages no scroll cursor for select * from ??', [table])
  for (;;) {
    const { rows } = await db.raw(`fetch ${ROWS_PER_READ} from pages`)
    if (rows.length === 0) break
    yield rows
  }
  await db.raw('close pages')
}

async function* sqlitePages(db, table) {
  let after = Number.MIN_SAFE_INTEGER
  for (;;) {
    const rows = await db(table)
      .select('*', 'rowid as _rowid')
      .where('rowid', '>', after)
      .orderBy('rowid')
      .limit(ROWS_PER_READ)
    if (rows.length === 0) break
    yield rows
    after = rows.at(-1)._rowid
  }
}

/** Calls `work` with a view of one moment, which holds up no writer. */
export async function inSnapshot(db, work) {
  if (isPostgres(db)) {
    return db.transaction(work, { isolationLevel: 'repeatable read' })
  }
  // Knex's own transaction would take the write lock. There is one connection.
  await db.raw('begin deferred')
  try {
    return await work(db)
  } finally {
    await db.raw('rollback')
  }
}

export async function describe(db, settings) {
  const tables = {}
  for (const table of await dataTables(db)) {
    tables[table] = {
      columns: await columnsOf(db, table),
      rows: await countRows(db(table))
    }
  }
  return {
    format: FORMAT,
    version: VERSION,
    createdAt: new Date().toISOString(),
    migrations: await appliedMigrations(db, settings),
    dataKey: await readDataKey(db, settings),
    tables
  }
}

export const totalRows = ({ tables }) =>
  Object.values(tables).reduce((total, { rows }) => total + rows, 0)

export async function* dump(db, header, onRows) {
  yield line(header)
  const pagesOf = isPostgres(db) ? postgresPages : sqlitePages
  for (const [table, { columns }] of Object.entries(header.tables)) {
    yield line(table)
    const valuesOf = (row) =>
      columns.map(({ name, kind }) =>
        row[name] === null ? null : ENCODERS[kind](row[name])
      )
    for await (const rows of pagesOf(db, table)) {
      yield rows.map((row) => line(valuesOf(row))).join('')
      await onRows?.(rows.length)
    }
  }
}
