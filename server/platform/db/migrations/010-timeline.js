import { parentColumn } from '../columns.js'

export const up = (db) =>
  db.schema
    // A row is a fact that one device or person supplied. `type` and the three
    // columns after it are derived, and change when an earlier fact arrives late.
    .createTable('events', (table) => {
      table.bigIncrements('id')
      // No reference: a removed site's events are cleared in small steps.
      table.string('siteId', 36).notNullable()
      table.bigint('at').notNullable()
      // joined, left, refused, wan or note
      table.text('kind').notNullable()
      table.string('mac', 17)
      // No reference: a client's history outlives a forgotten access point.
      table.string('deviceId', 36)
      table.text('band')
      table.text('ssid')
      table.text('data').notNullable()
      // Null hides the row, as with the old access point's goodbye after a roam.
      table.text('type')
      table.string('previousDeviceId', 36)
      table.bigint('connectedAt')
      // On a join, dropping or bouncing. On a disconnect, leftNormally.
      table.text('remark')
      // For a copy of a linked controller's event: its id there.
      table.bigint('remoteId')

      const partial = (name, columns, condition) =>
        table.index(columns, name, { predicate: db.whereRaw(condition) })
      table.unique(['siteId', 'remoteId'], {
        predicate: db.whereNotNull('remoteId')
      })
      // With `type`, a search for a rare one reads no rows of the others.
      table.index(['siteId', 'at', 'id', 'type'])
      table.index(['deviceId', 'at', 'type', 'remark'])
      // Holds all that a client's timeline draws, so that it reads no rows.
      partial(
        'events_of_client',
        ['siteId', 'mac', 'at', 'id', 'type', 'deviceId', 'band', 'remark'],
        'mac is not null'
      )
      partial('events_notes', ['siteId', 'at'], "kind = 'note'")
      partial(
        'events_blocks',
        ['siteId', 'mac', 'at'],
        "type in ('blocked', 'unblocked')"
      )
      partial('events_wan', ['siteId', 'at'], "kind = 'wan'")
      partial(
        'events_quick_returns',
        ['siteId', 'at', 'mac', 'remark'],
        "kind = 'joined' and remark is not null"
      )
    })
    // Where each client's events have left it.
    .createTable('client_presence', (table) => {
      parentColumn(table, 'siteId', 'sites')
      table.string('mac', 17).notNullable()
      table.string('deviceId', 36).notNullable()
      table.text('band')
      table.text('ssid')
      table.string('ssidId', 36)
      table.bigint('connectedAt')
      table.bigint('joinedAt')
      table.bigint('leftAt')
      table.primary(['siteId', 'mac'])
      table.index(['siteId', 'mac'], 'client_presence_wired', {
        predicate: db.whereRaw("band = 'wired'")
      })
    })

export { irreversible as down } from '../columns.js'
