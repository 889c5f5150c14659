// Finding, ordering and exporting a site's devices.
import Joi from 'joi'
import { devicesOf } from '#server/history/live/devices.js'
import {
  csvReply,
  formatParameter,
  zonedTime
} from '#server/platform/http/csv.js'
import {
  ipSortKey,
  listQuery,
  matcherFor,
  pageOf,
  sortBy
} from '#server/platform/http/lists.js'
import { presentDevice } from './present.js'

const STATUSES = ['pending', 'offline', 'adopting', 'updating', 'online']

const SORTS = {
  name: (device) => device.name,
  status: (device) => STATUSES.indexOf(device.status),
  type: (device) => device.type,
  model: (device) => device.model,
  ip: (device) => ipSortKey(device.ip),
  firmware: (device) => device.firmware,
  clientCount: (device) => device.clientCount,
  uptimeS: (device) => device.uptimeS
}

const CSV_COLUMNS = [
  'name',
  'serial',
  'type',
  'model',
  'status',
  'firmware',
  'ip',
  'clientCount',
  'uptimeS',
  'poeUsedW',
  'poeBudgetW',
  'lastContactAt'
]

export const deviceQuery = listQuery(SORTS).keys({
  type: Joi.string().valid('ap', 'switch', 'router').empty(''),
  status: Joi.string()
    .valid(...STATUSES)
    .empty(''),
  format: formatParameter
})

const hasStatus = (device, status) =>
  device.status === status ||
  (device.status === 'updating' && status === 'online')

export async function listDevices(call) {
  const { q, type, status, sort = 'name', format } = call.query
  const matches = q && matcherFor(q)
  const found = (await devicesOf(call, [call.site.id]))
    .map(presentDevice)
    .filter((device) => !type || device.type === type)
    .filter((device) => !status || hasStatus(device, status))
    .filter(
      ({ name, model, ip, firmware, serial }) =>
        !matches || matches([name, model, ip, firmware], serial)
    )
  const sorted = sortBy(found, SORTS, sort)
  if (format !== 'csv') return pageOf(sorted, call.query)
  const rows = sorted.map((device) => ({
    ...device,
    lastContactAt: zonedTime(device.lastContactAt, call.site.timezone)
  }))
  return csvReply(call.reply, 'devices', CSV_COLUMNS, rows)
}
