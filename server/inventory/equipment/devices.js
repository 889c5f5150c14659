import { selectMany } from '#server/platform/db/bulk.js'
import { isoTime } from '#server/platform/http/range.js'

/** Drivers report no host name while a device still has its factory one. */
export function deviceName({ name, hostname, model, serial }) {
  return name ?? hostname ?? (model ? `${model} (${serial.slice(-5)})` : serial)
}

/** The names of a site's devices, by id. */
export async function deviceNames(db, siteId) {
  const rows = await db('devices')
    .where({ siteId })
    .select('id', 'name', 'hostname', 'model', 'serial')
  return new Map(rows.map((row) => [row.id, deviceName(row)]))
}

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

export const updateDevice = ({ db }, { id }, columns) =>
  db('devices').where({ id }).update(columns)

/** All the sites' devices, or `only` those with the given column values. */
export async function devicesOf({ db, services }, siteIds, only = {}) {
  const rows = await db('devices')
    .whereIn('siteId', siteIds)
    .where(only)
    .orderBy(['createdAt', 'id'])
  const states = await services.live.devices(db, siteIds)
  return rows.map((row) => withState(row, states.get(row.id)))
}

const STANDING_COLUMNS = [
  ...['id', 'siteId', 'adoption', 'claimKeyHash', 'createdAt', 'silentSince'],
  ...['appliedVersion', 'failedVersion', 'failedAt']
]

/** Only what a site's health depends on, in no order: quick for thousands of devices. */
export async function deviceStandings({ db, services }, siteIds) {
  const ofSites = db('devices').whereIn('siteId', siteIds)
  const devices = await selectMany(ofSites, STANDING_COLUMNS)
  const states = await services.live.devices(db, siteIds)
  const radiosDown = await services.live.radiosDown(db, siteIds)
  for (const device of devices) {
    device.radiosDownSince = radiosDown.get(device.id) ?? []
    device.state = states.get(device.id)
    device.status = statusOf(device, device.state)
  }
  return devices
}

/** Only people are told of an update: to the rest of the server, the device is online. */
const shownStatus = ({ status, updating }) =>
  status === 'online' && updating ? 'updating' : status

export const presentDevice = ({ state, ...device }) => ({
  id: device.id,
  siteId: device.siteId,
  serial: device.serial,
  name: device.name,
  model: device.model,
  type: device.type,
  status: shownStatus(device),
  reserved: device.adoption === 'reserved',
  awaitingApproval: device.claimKeyHash !== null,
  firmware: device.firmware,
  ip: device.ip,
  abilities: device.abilities,
  since: isoTime(
    state?.since ?? device.silentSince ?? device.adoptedAt ?? device.createdAt
  ),
  lastContactAt: isoTime(
    state?.lastContactAt ?? device.silentSince ?? device.waitingSeenAt
  ),
  clientCount: state?.clientCount ?? null,
  uptimeS: state?.uptimeS ?? null,
  poeBudgetW: state?.poe?.budgetW ?? null,
  poeUsedW: state?.poe?.usedW ?? null,
  configFailure:
    device.failedVersion > device.appliedVersion ? device.failure : null,
  revision: device.revision
})
