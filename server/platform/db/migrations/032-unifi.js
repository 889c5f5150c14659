import { parentColumn } from '../columns.js'

export const up = (db) =>
  db.schema
    .createTable('unifi_sites', (table) => {
      parentColumn(table, 'siteId', 'sites').primary()
      table.bigint('polledAt')
      // The stretches of history that are still to be read.
      table.text('backlog').notNullable().defaultTo('[]')
      // The site configuration last sent, and when.
      table.integer('sentVersion').notNullable().defaultTo(0)
      table.bigint('sentAt').notNullable().defaultTo(0)
    })
    .createTable('unifi_wlans', (table) => {
      parentColumn(table, 'siteId', 'sites')
      table.text('remoteId').notNullable()
      // No reference: a row whose SSID is gone asks for the WLAN to be deleted.
      table.string('ssidId', 36).notNullable()
      // Its fields as last read from UniFi, sealed.
      table.text('seen').notNullable()
      table.primary(['siteId', 'remoteId'])
    })
    // What a schedule has switched off. It outlasts its site, to be switched on again.
    .createTable('unifi_switched_off', (table) => {
      parentColumn(table, 'controllerId', 'controllers')
      table.text('siteKey').notNullable()
      table.text('kind').notNullable()
      table.text('target').notNullable()
      table.primary(['controllerId', 'siteKey', 'kind', 'target'])
    })

export { irreversible as down } from '../columns.js'
