import { indexBy } from '#server/platform/collections.js'
import { selectInChunks, upsertRows } from '#server/platform/db/bulk.js'

const IDENTITY_COLUMNS = ['model', 'type', 'firmware', 'ip', 'hostname']

/** Map of device id to `{ status, sections }`, as `unpackState` takes it. */
export async function loadDevices(db, deviceIds, sectionNames) {
  const rowsOf = (table, narrow = () => {}) =>
    selectInChunks(deviceIds, (some) =>
      db(table).whereIn('deviceId', some).modify(narrow)
    )
  const statuses = indexBy(await rowsOf('device_status'), (row) => row.deviceId)
  const sections = await rowsOf('device_parts', (query) => {
    if (sectionNames) query.whereIn('name', sectionNames)
  })
  const stored = new Map(
    deviceIds.map((id) => [id, { status: statuses.get(id), sections: {} }])
  )
  for (const { deviceId, name, json } of sections) {
    stored.get(deviceId).sections[name] = json
  }
  return stored
}

function identityColumns(identity) {
  const columns = { abilities: JSON.stringify(identity.abilities) }
  for (const name of IDENTITY_COLUMNS) {
    columns[name] = identity[name] ?? undefined
  }
  return columns
}

async function saveIdentity(trx, { id, state, loaded }) {
  const before = JSON.parse(loaded.sections.equipment ?? '{}').identity
  if (JSON.stringify(state.identity) === JSON.stringify(before)) return
  const columns = identityColumns(state.identity)
  if (Object.values(columns).every((value) => value === undefined)) return
  await trx('devices').where({ id }).update(columns)
}

/** Writes each device's status, and only those sections that differ from what was `loaded`. */
export async function saveDevices(trx, devices) {
  const statuses = []
  const sections = []
  for (const device of devices) {
    const { id: deviceId, siteId, clientCount, loaded, packed } = device
    statuses.push({ deviceId, siteId, clientCount, ...packed.status })
    for (const [name, json] of Object.entries(packed.sections)) {
      if (json === loaded.sections[name]) continue
      sections.push({ deviceId, name, json })
      if (name === 'equipment') await saveIdentity(trx, device)
    }
  }
  // Setting an indexed column, even to the same value, rewrites its index.
  const changing = Object.keys(statuses[0]).filter((name) => name !== 'siteId')
  await upsertRows(trx, 'device_status', statuses, ['deviceId'], changing)
  await upsertRows(trx, 'device_parts', sections, ['deviceId', 'name'])
}
