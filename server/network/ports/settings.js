import { portSettingSchema } from '#rules/schemas/ports.js'
import { deviceName } from '#server/inventory/devices.js'
import { defineResource } from '#server/network/resource.js'
import { conflict, invalid } from '#server/platform/http/errors.js'
import { PORT_SETTING_FIELDS } from '../answers.js'

async function refuseUnfit({ db, services }, { id, value }) {
  const { deviceId, port: name, vlanId } = value
  const state = await services.live.device(db, deviceId)
  const port = state?.ports.find((found) => found.name === name)
  if (!port) throw invalid({ port: `This device reports no port ${name}` })
  if (vlanId && port.role === 'wan') {
    throw invalid({ vlanId: 'A WAN port cannot carry a LAN VLAN' })
  }
  const other = await db('port_settings')
    .where({ deviceId, port: name })
    .whereNot({ id })
    .first('id')
  if (other) throw conflict(`Port ${name} has settings already. Edit those.`)
}

async function auditTarget({ db }, { deviceId, port }) {
  const device = await db('devices').where({ id: deviceId }).first()
  return `${port} of ${deviceName(device)}`
}

export const portSettingResource = defineResource({
  name: 'port',
  noun: 'port setting',
  table: 'port_settings',
  path: 'port-settings',
  schema: portSettingSchema,
  shows: PORT_SETTING_FIELDS,
  columns: {},
  editedWith: 'ports.edit',
  labelOf: ({ port }) => port,
  auditTarget,
  references: { deviceId: 'devices', colorLabelId: 'port_labels' },
  appliesOnSave: true,
  beforeSave: refuseUnfit
})
