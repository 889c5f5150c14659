import { idColumn, parentColumn, revisionColumn } from '../columns.js'

export const up = (db) =>
  db.schema
    .createTable('port_labels', (table) => {
      idColumn(table)
      parentColumn(table, 'siteId', 'sites')
      table.text('name').notNullable()
      table.string('color', 7).notNullable()
      revisionColumn(table)
      table.bigint('createdAt').notNullable()
      table.unique(['siteId', 'name'])
    })
    .createTable('port_settings', (table) => {
      idColumn(table)
      parentColumn(table, 'siteId', 'sites').index()
      parentColumn(table, 'deviceId', 'devices')
      table.text('port').notNullable()
      table.string('colorLabelId', 36)
      table.integer('vlanId')
      table.integer('savedVersion').notNullable()
      revisionColumn(table)
      table.bigint('createdAt').notNullable()
      table.unique(['deviceId', 'port'])
    })

export { irreversible as down } from '../columns.js'
