import { idColumn, parentColumn, revisionColumn } from '../columns.js'

export const up = (db) =>
  db.schema
    .createTable('sites', (table) => {
      idColumn(table)
      parentColumn(table, 'accountId', 'accounts').index()
      table.text('name').notNullable()
      table.text('timezone').notNullable()
      table.string('country', 2).notNullable()
      table.text('probeHost')
      // For an imported site: its local controller, and what that one calls it.
      table.string('controllerId', 36)
      table.text('remoteKey')
      table.unique(['controllerId', 'remoteKey'])
      // When a linked Sitewave controller handed it over.
      table.bigint('mirroredAt')
      // Since when that controller no longer has it.
      table.bigint('lostAt')
      // On a linked controller: the name of the backend that now edits this site.
      table.text('managedFrom')
      table.integer('configVersion').notNullable().defaultTo(0)
      revisionColumn(table)
      table.bigint('createdAt').notNullable()
    })
    .createTable('memberships', (table) => {
      parentColumn(table, 'userId', 'users')
      parentColumn(table, 'siteId', 'sites').index()
      table.text('role').notNullable()
      table.primary(['userId', 'siteId'])
    })
    .createTable('ssids', (table) => {
      idColumn(table)
      parentColumn(table, 'siteId', 'sites')
      table.text('name').notNullable()
      table.text('security').notNullable()
      table.text('password').notNullable()
      table.text('bands').notNullable()
      table.integer('vlanId')
      table.boolean('hidden').notNullable()
      table.text('sixGhzAllowedChannels').notNullable()
      table.string('scheduleProfileId', 36)
      // The fields as last deployed, sealed, and the site version that first held them.
      table.text('deployed')
      table.integer('deployedVersion')
      // From a controller that keeps its own settings: why it did not take the
      // last change, and why the network can only be changed there.
      table.text('failure')
      table.text('readOnly')
      revisionColumn(table)
      table.bigint('createdAt').notNullable()
      table.unique(['siteId', 'name'])
    })

export { irreversible as down } from '../columns.js'
