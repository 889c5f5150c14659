// The present state of a site's devices, in the lists that differ from what a backend has.
import { unpackState } from '#server/history/live/device/state.js'
import { loadDevices } from '#server/history/live/stored-devices.js'
import { devicesSchema } from '../messages/devices.js'
import { digestOf } from '../messages/protocol.js'
import { writerOf } from '../messages/shape.js'
import { claimOf } from './orders.js'

const writeDevices = writerOf(devicesSchema)

const inventoryEntry = (row) => ({
  ...row,
  abilities: JSON.parse(row.abilities),
  claim: claimOf(row),
  areas: Object.entries(JSON.parse(row.features) ?? {}).map(
    ([name, result]) => ({ ...result, name })
  )
})

const statusEntry = ({ status, state: { wan, ports = [], listings } }) => ({
  ...status,
  latencyMs: wan?.latencyMs,
  lossPct: wan?.lossPct,
  poePorts: ports.filter(({ poeW }) => poeW !== null),
  signals: [...listings.values()]
})

async function readDevices(db, siteId) {
  const rows = await db('devices').where({ siteId }).orderBy('id')
  const ids = rows.map(({ id }) => id)
  const stored = await loadDevices(db, ids, ['equipment', 'stations'])
  const reported = [...stored.values()]
    .filter(({ status }) => status)
    .map((device) => ({ status: device.status, state: unpackState(device) }))
  const source = await db('site_status').where({ siteId }).first()
  return writeDevices({
    inventory: rows.map(inventoryEntry),
    equipment: reported.map(({ status: { deviceId }, state }) => ({
      ...state,
      deviceId
    })),
    statuses: reported.map(statusEntry),
    wanSource: { deviceId: source?.wanDeviceId }
  })
}

/** `{ changes, position }`, where a position holds the digest of each list. */
export async function readDeviceChanges(db, siteId, known) {
  const changes = await readDevices(db, siteId)
  const position = {}
  for (const [name, list] of Object.entries(changes)) {
    // Statuses fill in the ports and the WAN, so they come again with the equipment.
    const basis = name === 'statuses' ? position.equipment : null
    position[name] = digestOf([list, basis])
    if (position[name] === known[name]) delete changes[name]
  }
  return { changes, position }
}
