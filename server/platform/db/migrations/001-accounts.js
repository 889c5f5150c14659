import { idColumn, parentColumn } from '../columns.js'

export const up = (db) =>
  db.schema
    .createTable('server_values', (table) => {
      table.string('name').primary()
      table.text('value').notNullable()
    })
    .createTable('users', (table) => {
      idColumn(table)
      table.text('name').notNullable()
      table.text('email').notNullable().unique()
      table.text('authProvider').notNullable()
      table.text('passwordHash')
      table.bigint('createdAt').notNullable()
    })
    .createTable('accounts', (table) => {
      idColumn(table)
      table.text('name').notNullable()
      table.bigint('createdAt').notNullable()
    })
    .createTable('account_members', (table) => {
      parentColumn(table, 'userId', 'users')
      parentColumn(table, 'accountId', 'accounts').index()
      table.boolean('isOwner').notNullable()
      table.bigint('joinedAt').notNullable()
      table.primary(['userId', 'accountId'])
    })
    .createTable('sessions', (table) => {
      idColumn(table)
      parentColumn(table, 'userId', 'users').index()
      table.text('tokenHash').notNullable().unique()
      table.text('kind').notNullable()
      table.text('label').notNullable()
      table.bigint('createdAt').notNullable()
      table.bigint('lastUsedAt').notNullable()
      table.bigint('expiresAt').notNullable()
    })
    .createTable('invites', (table) => {
      idColumn(table)
      parentColumn(table, 'accountId', 'accounts').index()
      parentColumn(table, 'invitedBy', 'users')
      table.text('tokenHash').notNullable().unique()
      table.text('role').notNullable()
      table.text('siteIds').notNullable()
      table.bigint('createdAt').notNullable()
      table.bigint('expiresAt').notNullable()
    })
    .createTable('attempts', (table) => {
      table.text('key').primary()
      table.integer('count').notNullable()
      table.bigint('expiresAt').notNullable()
    })
    // Names are copied in, so that an event outlives its actor and its site.
    .createTable('audit_events', (table) => {
      table.bigIncrements('id')
      table.bigint('at').notNullable()
      table.string('accountId', 36)
      table.string('siteId', 36)
      table.text('siteName')
      table.string('actorId', 36)
      table.text('actorName').notNullable()
      table.text('action').notNullable()
      table.text('target').notNullable()
      table.text('detail').notNullable()
      table.text('searchText').notNullable()
      // The columns after `id` let counts and the list of filters read no rows.
      table.index(['accountId', 'id', 'at', 'action'])
      table.index(['accountId', 'siteId', 'id'])
      table.index(
        ['accountId', 'actorId', 'id', 'actorName', 'action'],
        'audit_events_of_actor'
      )
    })

export { irreversible as down } from '../columns.js'
