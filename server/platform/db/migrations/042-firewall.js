import { idColumn, parentColumn, revisionColumn } from '../columns.js'

function siteItemColumns(table) {
  idColumn(table)
  parentColumn(table, 'siteId', 'sites').index()
  table.integer('savedVersion').notNullable()
  revisionColumn(table)
  table.bigint('createdAt').notNullable()
}

export const up = (db) =>
  db.schema
    .createTable('firewall_groups', (table) => {
      siteItemColumns(table)
      table.text('name').notNullable()
      table.text('kind').notNullable()
      table.text('members').notNullable()
    })
    .createTable('firewall_rules', (table) => {
      siteItemColumns(table)
      table.integer('order').notNullable()
      table.text('action').notNullable()
      table.text('protocol').notNullable()
      table.text('direction').notNullable()
      table.string('srcGroupId', 36)
      table.string('dstGroupId', 36)
      table.text('dstPort')
      table.string('dstPortGroupId', 36)
      table.text('mode').notNullable()
      table.boolean('enabled').notNullable()
    })
    .createTable('vpn_tunnels', (table) => {
      siteItemColumns(table)
      table.text('peer').notNullable()
      table.text('psk').notNullable()
      table.text('dhGroups').notNullable()
      table.text('remoteSubnets').notNullable()
      table.text('ownAddress')
    })

export { irreversible as down } from '../columns.js'
