// Devices of the inventory, joined with what they last reported.
import { deviceName } from '#server/inventory/devices.js'
import { selectMany } from '#server/platform/db/bulk.js'

function statusOf(row, state) {
  if (row.adoption !== 'adopted') return 'pending'
  if (!state) return row.silentSince ? 'offline' : 'adopting'
  return state.online ? 'online' : 'offline'
}

/** A device's row joined with its live state, which it may not have yet. */
export const withState = (row, state) => ({
  ...row,
  name: deviceName(row),
  abilities: JSON.parse(row.abilities),
  features: JSON.parse(row.features),
  status: statusOf(row, state),
  state
})

/** All the sites' devices, or `only` those with the given column values. */
export async function devicesOf({ db, services }, siteIds, only = {}) {
  const rows = await db('devices')
    .whereIn('siteId', siteIds)
    .where(only)
    .orderBy(['createdAt', 'id'])
  const states = await services.live.devices(db, siteIds)
  return rows.map((row) => withState(row, states.get(row.id)))
}

const HEALTH_COLUMNS = [
  ...['id', 'siteId', 'adoption', 'claimKeyHash', 'createdAt', 'silentSince'],
  ...['appliedVersion', 'failedVersion', 'failedAt']
]

/** Only what a site's health depends on, in no order: quick for thousands of devices. */
export async function devicesForHealth({ db, services }, siteIds) {
  const ofSites = db('devices').whereIn('siteId', siteIds)
  const devices = await selectMany(ofSites, HEALTH_COLUMNS)
  const states = await services.live.devices(db, siteIds)
  const radiosDown = await services.live.radiosDown(db, siteIds)
  for (const device of devices) {
    device.radiosDownSince = radiosDown.get(device.id) ?? []
    device.state = states.get(device.id)
    device.status = statusOf(device, device.state)
  }
  return devices
}
