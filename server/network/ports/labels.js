import { portLabelSchema } from '#rules/schemas/ports.js'
import { deviceName } from '#server/inventory/devices.js'
import { defineResource } from '#server/network/resource.js'
import { PORT_LABEL_FIELDS } from '../answers.js'

async function labelledPorts({ db, item }) {
  const rows = await db('port_settings')
    .join('devices', 'devices.id', 'port_settings.deviceId')
    .where({ 'port_settings.siteId': item.siteId, colorLabelId: item.id })
    .orderBy(['devices.createdAt', 'port'])
    .select('port', 'devices.*')
  return rows.map((row) => `port ${row.port} of "${deviceName(row)}"`)
}

export const portLabelResource = defineResource({
  name: 'portLabel',
  noun: 'port label',
  table: 'port_labels',
  path: 'port-labels',
  schema: portLabelSchema,
  shows: PORT_LABEL_FIELDS,
  columns: {},
  editedWith: 'ports.edit',
  usedBy: labelledPorts
})
