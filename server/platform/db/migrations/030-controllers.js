import { idColumn, parentColumn, revisionColumn } from '../columns.js'

export const up = (db) =>
  db.schema
    .createTable('controllers', (table) => {
      idColumn(table)
      parentColumn(table, 'accountId', 'accounts')
      table.text('name').notNullable()
      table.text('host').notNullable()
      table.integer('port').notNullable()
      // Null until it has been reached once.
      table.text('product')
      table.text('traits')
      table.text('identity')
      table.text('version')
      // Null for a publicly trusted certificate.
      table.text('fingerprint')
      table.text('credentials')
      table.boolean('allowChanges').notNullable().defaultTo(false)
      table.text('status').notNullable()
      table.bigint('statusSince').notNullable()
      table.text('problem')
      table.bigint('lastSyncAt')
      table.bigint('syncedUpTo')
      // Which process syncs it, and how often other processes asked it to.
      table.string('leaseHolder', 36)
      table.bigint('leaseUntil').notNullable().defaultTo(0)
      table.integer('wakes').notNullable().defaultTo(0)
      revisionColumn(table)
      table.bigint('createdAt').notNullable()
      table.unique(['accountId', 'host', 'port'])
    })
    .createTable('controller_outages', (table) => {
      table.bigIncrements('id')
      parentColumn(table, 'controllerId', 'controllers').index()
      table.bigint('startedAt').notNullable()
      table.bigint('endedAt')
      table.text('kind').notNullable()
      table.text('message').notNullable()
    })

export { irreversible as down } from '../columns.js'
