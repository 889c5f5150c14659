import { idColumn, parentColumn, revisionColumn } from '../columns.js'

export const up = (db) =>
  db.schema
    .createTable('enrolment_codes', (table) => {
      table.text('codeHash').primary()
      parentColumn(table, 'siteId', 'sites').index()
      parentColumn(table, 'createdBy', 'users')
      table.bigint('expiresAt').notNullable()
    })
    .createTable('devices', (table) => {
      idColumn(table)
      parentColumn(table, 'siteId', 'sites')
      table.text('serial').notNullable()
      table.text('name')
      table.text('hostname')
      table.text('model')
      table.text('type')
      table.text('firmware')
      table.text('ip')
      table.text('abilities')
      // reserved (typed in, has not called), pending (has called) or adopted
      table.text('adoption').notNullable()
      table.text('keyHash').unique()
      // A new key under a known serial, waiting for an owner's approval.
      table.text('claimKeyHash').unique()
      table.bigint('waitingSeenAt')
      // For one that its controller listed as offline before it ever reported to us.
      table.bigint('silentSince')
      // It is in the middle of taking a configuration or new firmware.
      table.boolean('updating').notNullable().defaultTo(false)
      table.integer('appliedVersion').notNullable().defaultTo(0)
      table.integer('failedVersion').notNullable().defaultTo(0)
      table.text('failure')
      table.bigint('failedAt')
      // JSON: those versions and the failure for each feature, while any is behind.
      table.text('features')
      table.text('command')
      table.bigint('commandAt')
      revisionColumn(table)
      table.bigint('createdAt').notNullable()
      table.bigint('adoptedAt')
      table.unique(['siteId', 'serial'])
    })
    .createTable('forgotten_keys', (table) => {
      table.text('keyHash').primary()
      table.bigint('expiresAt').notNullable()
    })
    .createTable('clients', (table) => {
      parentColumn(table, 'siteId', 'sites')
      table.string('mac', 17).notNullable()
      table.text('name')
      table.text('hostname')
      table.text('ip')
      table.boolean('blocked').notNullable().defaultTo(false)
      table.string('filterProfileId', 36)
      table.string('scheduleProfileId', 36)
      revisionColumn(table)
      table.bigint('firstSeenAt').notNullable()
      table.primary(['siteId', 'mac'])
    })

export { irreversible as down } from '../columns.js'
