import { idColumn, parentColumn } from '../columns.js'

export const up = (db) =>
  db.schema
    // At the backend: the administrators of each controller.
    .createTable('ssh_keys', (table) => {
      idColumn(table)
      parentColumn(table, 'accountId', 'accounts')
      parentColumn(table, 'controllerId', 'controllers')
      parentColumn(table, 'addedBy', 'users')
      table.text('label').notNullable()
      table.text('publicKey').notNullable()
      table.text('fingerprint').notNullable()
      // For each site's id, the version of its configuration that first held the key.
      table.text('siteVersions').notNullable()
      table.bigint('createdAt').notNullable()
      table.unique(['controllerId', 'fingerprint'])
    })
    // At the backend: the last of a controller's audit events that was looked at.
    .createTable('ssh_audit_cursors', (table) => {
      parentColumn(table, 'controllerId', 'controllers').primary()
      table.bigint('last').notNullable().defaultTo(0)
    })
    // On site: the keys that the backend sent.
    .createTable('console_keys', (table) => {
      table.text('fingerprint').primary()
      table.text('label').notNullable()
      table.text('publicKey').notNullable()
      table.bigint('lastUsedAt')
    })

export { irreversible as down } from '../columns.js'
