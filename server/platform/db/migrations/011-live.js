import { parentColumn } from '../columns.js'

export const up = (db) =>
  db.schema
    // Rewritten with every report, so it holds only what changes that often.
    .createTable('device_status', (table) => {
      parentColumn(table, 'deviceId', 'devices').primary()
      parentColumn(table, 'siteId', 'sites').index()
      table.bigint('firstAt')
      table.bigint('lastAt')
      // When silence starts to mean offline.
      table.bigint('overdueAt')
      table.bigint('onlineSince')
      table.bigint('uptimeS')
      table.integer('clientCount').notNullable()
      table.double('poeBudgetW')
      table.double('poeUsedW')
      // The series' last slot, and the time of the report that filled it.
      table.bigint('slotEnd')
      table.bigint('slotFilledAt')
      table.binary('readings').notNullable()
    })
    // The rest of a device's state, each part rewritten only when it changes.
    .createTable('device_parts', (table) => {
      parentColumn(table, 'deviceId', 'devices')
      table.text('name').notNullable()
      table.text('json').notNullable()
      table.primary(['deviceId', 'name'])
    })
    // Which device speaks for the site's WAN.
    .createTable('site_status', (table) => {
      parentColumn(table, 'siteId', 'sites').primary()
      table.string('wanDeviceId', 36)
      // From when its WAN counters are the site's traffic. Null if it is no router.
      table.bigint('routedFrom')
    })
    // Clients that an access point still lists after they have moved on.
    .createTable('stale_stations', (table) => {
      parentColumn(table, 'deviceId', 'devices')
      table.string('mac', 17).notNullable()
      table.bigint('joinedAt').notNullable()
      table.bigint('staleAt').notNullable()
      table.primary(['deviceId', 'mac', 'joinedAt'])
    })

export { irreversible as down } from '../columns.js'
