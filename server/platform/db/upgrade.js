import { readdirSync, renameSync, rmSync } from 'node:fs'
import path from 'node:path'
import { SetupError } from '#server/platform/setup-error.js'
import { causeOf } from './faults.js'
import { connect, databaseName, isPostgres } from './open.js'
import { allTables } from './schema.js'

const FOLDER = new URL('migrations/', import.meta.url)

/** This release's migrations in order, each `{ name, load() }`. */
export const MIGRATIONS = readdirSync(FOLDER)
  .sort()
  .map((name) => ({ name, load: () => import(new URL(name, FOLDER)) }))

/** None, if the database is empty. Another program's is refused: we delete from any table. */
export async function appliedMigrations(db, settings) {
  const tables = await allTables(db)
  if (tables.length === 0) return []
  if (!tables.includes('server_values')) {
    throw new SetupError(
      `${databaseName(settings)} holds another program's tables, such as ${tables[0]}. Give Sitewave a database of its own.`
    )
  }
  return db('knex_migrations').orderBy('name').pluck('name')
}

export function refuseNewer(applied, what, known = MIGRATIONS) {
  const unknown = applied.find((name) => !known.some((m) => m.name === name))
  if (!unknown) return
  throw new SetupError(
    `${what} is from a newer Sitewave: this release does not know its migration ${unknown}. Nothing was changed. Install the newer release.`
  )
}

export async function isUpgradeDue(db, settings) {
  const applied = await appliedMigrations(db, settings)
  refuseNewer(applied, databaseName(settings))
  return applied.length < MIGRATIONS.length
}

/**
 * A transaction that may change tables, one process at a time. SQLite alters a
 * table by making it anew, which must not cascade: it checks references at the end.
 */
export const changingSchema = (db, work) =>
  db.transaction(
    async (trx) => {
      if (isPostgres(trx)) {
        await trx.raw("select pg_advisory_xact_lock(hashtext('schema'))")
      }
      return work(trx)
    },
    { enforceForeignCheck: false }
  )

export const migrate = (trx, migrations = MIGRATIONS) =>
  trx.migrate.latest({
    disableTransactions: true,
    migrationSource: {
      getMigrations: async () => migrations,
      getMigrationName: ({ name }) => name,
      getMigration: ({ load }) => load()
    }
  })

/** Copies a SQLite database to `name` in its folder, and returns the path. */
export async function keepCopy(db, dataDir, name) {
  const file = path.join(dataDir, name)
  const partial = `${file}.partial`
  try {
    rmSync(partial, { force: true })
    await db.raw('vacuum into ?', [partial])
    renameSync(partial, file)
    return file
  } catch (error) {
    rmSync(partial, { force: true })
    throw new SetupError(
      `Cannot first copy the database to ${file}, so nothing was changed: ${causeOf(error)}`
    )
  }
}

async function upgrade(db, settings, log, migrations) {
  const database = databaseName(settings)
  const applied = await appliedMigrations(db, settings)
  refuseNewer(applied, database, migrations)
  const next = migrations.find(({ name }) => !applied.includes(name))
  if (!next) return

  if (applied.length > 0) {
    const name = `before-${path.parse(next.name).name}.db`
    const copy = isPostgres(db)
      ? undefined
      : await keepCopy(db, settings.dataDir, name)
    log?.info({ copy }, 'Upgrading the database')
  }
  try {
    await changingSchema(db, (trx) => migrate(trx, migrations))
  } catch (error) {
    throw new SetupError(
      `Could not upgrade ${database}, so nothing was changed: ${error.message}`
    )
  }
}

/** Opens SQLite or PostgreSQL, and brings its tables up to date: wholly or not at all. */
export async function openDatabase(settings, log, migrations = MIGRATIONS) {
  const db = await connect(settings, log)
  try {
    await upgrade(db, settings, log, migrations)
    return db
  } catch (error) {
    await db.destroy()
    throw error
  }
}
