import { isPostgres } from '../open.js'

// Unlike increments(), this costs SQLite no extra page write in every commit.
const rowIdColumn = (db, table) =>
  isPostgres(db)
    ? table.bigIncrements('id')
    : table.specificType('id', 'integer primary key')

// Times here are 10 s slots since 1970. Nothing cascades from `sites`: a site's
// history can be gigabytes, so housekeeping removes it in small steps.
export async function up(db) {
  await db.schema
    .createTable('series_sites', (table) => {
      table.increments('key')
      table.string('siteId', 36).notNullable().unique()
      table.integer('version').notNullable().defaultTo(1)
      table.bigint('foldedTo').notNullable().defaultTo(0)
      table.integer('memberCount').notNullable().defaultTo(0)
    })
    .createTable('series_members', (table) => {
      table.integer('siteKey').notNullable()
      table.integer('key').notNullable()
      table.text('kind').notNullable()
      table.text('name').notNullable()
      table.primary(['siteKey', 'key'])
    })
    .createTable('series_inbox', (table) => {
      rowIdColumn(db, table)
      table.string('siteId', 36).notNullable()
      table.bigint('start').notNullable()
      table.binary('equipment').notNullable()
      table.binary('clients').notNullable()
      table.index(['siteId', 'start'])
    })
    .createTable('series_chunks', (table) => {
      rowIdColumn(db, table)
      table.integer('siteKey').notNullable()
      table.smallint('level').notNullable()
      table.bigint('start').notNullable()
      table.integer('shard').notNullable()
      // The site's version that last wrote it, by which a backend finds what is new.
      table.integer('version').notNullable().defaultTo(0)
      table.binary('data').notNullable()
      table.index(['siteKey', 'version', 'id'])
      table.unique(['siteKey', 'level', 'start', 'shard'])
    })
  if (!isPostgres(db)) return
  // The data is packed already, so compressing it again only costs time. The
  // inbox turns over every few minutes and needs vacuuming as often.
  await db.raw(`
    alter table series_chunks alter data set storage external;
    alter table series_inbox alter clients set storage external;
    alter table series_inbox set (
      autovacuum_vacuum_scale_factor = 0, toast.autovacuum_vacuum_scale_factor = 0
    )`)
}

export { irreversible as down } from '../columns.js'
