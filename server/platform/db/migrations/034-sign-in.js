import { parentColumn } from '../columns.js'

export const up = (db) =>
  db.schema
    .createTable('password_resets', (table) => {
      parentColumn(table, 'userId', 'users').primary()
      parentColumn(table, 'accountId', 'accounts')
      parentColumn(table, 'createdBy', 'users')
      table.text('tokenHash').notNullable().unique()
      table.bigint('expiresAt').notNullable()
    })
    // Google's own id of a person. Unlike an email address, it is never reassigned.
    .createTable('google_identities', (table) => {
      table.text('subject').primary()
      parentColumn(table, 'userId', 'users').unique()
    })

export { irreversible as down } from '../columns.js'
