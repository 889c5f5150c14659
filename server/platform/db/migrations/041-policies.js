import { idColumn, parentColumn, revisionColumn } from '../columns.js'

function siteItem(table) {
  idColumn(table)
  parentColumn(table, 'siteId', 'sites').index()
  table.text('name').notNullable()
  table.integer('savedVersion').notNullable()
  revisionColumn(table)
  table.bigint('createdAt').notNullable()
}

export const up = (db) =>
  db.schema
    .createTable('schedule_profiles', (table) => {
      siteItem(table)
      table.text('blocks').notNullable()
    })
    // How far a site's scheduled switches have been put on its timeline.
    .createTable('schedule_ledgers', (table) => {
      parentColumn(table, 'siteId', 'sites').primary()
      table.integer('configVersion').notNullable()
      table.bigint('dueAt')
      table.text('ledger').notNullable()
    })
    .createTable('filter_profiles', (table) => {
      siteItem(table)
      table.text('categories').notNullable()
      table.text('blockedDomains').notNullable()
      table.text('allowedDomains').notNullable()
    })
    .createTable('category_lists', (table) => {
      siteItem(table)
      table.text('category').notNullable()
      table.integer('size').notNullable()
      // One a line.
      table.text('domains').notNullable()
    })

export { irreversible as down } from '../columns.js'
