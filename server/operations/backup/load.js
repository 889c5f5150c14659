// Makes a database equal to a backup's lines, in the caller's transaction.
import { insertRows } from '#server/platform/db/bulk.js'
import { isPostgres } from '#server/platform/db/open.js'
import {
  allTables,
  countRows,
  dataTables,
  separateIndexes
} from '#server/platform/db/schema.js'
import { MIGRATIONS, migrate } from '#server/platform/db/upgrade.js'
import { SetupError } from '#server/platform/setup-error.js'

// Few enough for the statement to be prepared once and reused.
const ROWS_PER_WRITE = 100

async function dropEverything(trx) {
  const tables = await allTables(trx)
  if (!isPostgres(trx)) {
    for (const table of tables) await trx.schema.dropTable(table)
    return
  }
  const { rows: functions } = await trx.raw(`
    select distinct tgfoid::regproc as name from pg_trigger
    join pg_class on pg_class.oid = tgrelid
    where not tgisinternal and relnamespace = current_schema()::regnamespace`)
  for (const table of tables) await trx.raw('drop table ?? cascade', [table])
  for (const { name } of functions) await trx.raw(`drop function ${name}`)
}

/** What triggers once wrote is in the backup already. */
async function withoutTriggers(trx, tables, work) {
  if (isPostgres(trx)) {
    const switchAll = async (to) => {
      for (const table of tables) {
        await trx.raw(`alter table ?? ${to} trigger user`, [table])
      }
    }
    await switchAll('disable')
    await work()
    return switchAll('enable')
  }
  const triggers = await trx('sqlite_master').where({ type: 'trigger' })
  for (const { name } of triggers) await trx.raw('drop trigger ??', [name])
  await work()
  for (const { sql } of triggers) await trx.raw(sql)
}

/** Building an index from all its rows is several times quicker than adding to it. */
async function withoutIndexes(trx, work) {
  const indexes = await separateIndexes(trx)
  for (const { name } of indexes) await trx.raw('drop index ??', [name])
  await work()
  for (const { sql } of indexes) await trx.raw(sql)
}

/** SQLite does this by itself. */
async function advanceSequences(trx) {
  const { rows } = await trx.raw(`
    select table_name as table, column_name as column,
      pg_get_serial_sequence(quote_ident(table_name), column_name) as sequence
    from information_schema.columns
    where table_schema = current_schema() and column_default like 'nextval%'`)
  for (const { table, column, sequence } of rows) {
    await trx.raw('select setval(?, max(??)) from ??', [
      sequence,
      column,
      table
    ])
  }
}

function rowOf(columns, values) {
  const row = {}
  columns.forEach(({ name, kind }, index) => {
    const value = values[index]
    const isBytes = kind === 'bytes' && value !== null
    row[name] = isBytes ? Buffer.from(value, 'base64') : value
  })
  return row
}

async function insertAll(trx, tables, lines, onRows) {
  let table
  const waiting = []
  async function flush() {
    onRows(waiting.length)
    await insertRows(trx, table, waiting.splice(0))
  }
  for await (const line of lines) {
    const isName = typeof line === 'string'
    if (isName || waiting.length === ROWS_PER_WRITE) await flush()
    if (isName) table = line
    else if (tables.has(table))
      waiting.push(rowOf(tables.get(table).columns, line))
    else onRows(1)
  }
  await flush()
}

async function checkCounts(trx, tables) {
  for (const [table, { rows }] of tables) {
    if ((await countRows(trx(table))) === rows) continue
    throw new SetupError(
      `The backup lacks rows of ${table}. Nothing was changed.`
    )
  }
}

/**
 * The rows go into tables of the backup's own release, which are then upgraded.
 * Returns the names of tables that some other program had added, which are left out.
 */
export async function load(trx, header, lines, onRows) {
  await dropEverything(trx)
  await migrate(
    trx,
    MIGRATIONS.filter(({ name }) => header.migrations.includes(name))
  )
  const names = await dataTables(trx)
  const tables = new Map(
    Object.entries(header.tables).filter(([name]) => names.includes(name))
  )
  await withoutTriggers(trx, names, () =>
    withoutIndexes(trx, () => insertAll(trx, tables, lines, onRows))
  )
  await checkCounts(trx, tables)
  if (isPostgres(trx)) await advanceSequences(trx)
  await migrate(trx)
  return Object.keys(header.tables).filter((name) => !tables.has(name))
}
