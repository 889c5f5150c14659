// The copy of a site's devices and how they are now. Each list comes whole.
import { packState, unpackState } from '#server/history/live/device/state.js'
import { listingKey } from '#server/history/live/device/stations.js'
import {
  loadDevices,
  saveDevices
} from '#server/history/live/stored-devices.js'
import { indexBy } from '#server/platform/collections.js'
import { chunksOf, upsertRows } from '#server/platform/db/bulk.js'

// More than the way here can explain.
const CLOCK_TOLERANCE_MS = 15_000

const deviceIdsOf = ({ db, site }) =>
  db('devices').where({ siteId: site.id }).pluck('id')

const jsonOrNull = (value) => (value ? JSON.stringify(value) : null)

// No key's hash has a space, so a controller cannot make its device call us instead.
const storedClaim = (deviceId, claim) => claim && `${deviceId} ${claim}`

function deviceRow({ abilities, claim, areas, ...device }, siteId) {
  const results = areas.map(({ name, ...result }) => [name, result])
  return {
    ...device,
    siteId,
    abilities: jsonOrNull(abilities),
    features: jsonOrNull(results.length && Object.fromEntries(results)),
    keyHash: null,
    claimKeyHash: storedClaim(device.id, claim)
  }
}

async function storeInventory(copy, inventory) {
  const { db, site } = copy
  const wanted = new Set(inventory.map(({ id }) => id))
  const gone = (await deviceIdsOf(copy)).filter((id) => !wanted.has(id))
  for (const ids of chunksOf(gone)) {
    await db('devices').where({ siteId: site.id }).whereIn('id', ids).delete()
  }
  const rows = inventory.map((device) => deviceRow(device, site.id))
  await upsertRows(db, 'devices', rows, ['id'])
}

function stateWith(stored, equipment, status) {
  const state = { ...unpackState({ sections: stored.sections }), ...equipment }
  const { latencyMs, lossPct, poePorts, signals } = status
  const watts = new Map(poePorts.map(({ name, poeW }) => [name, poeW]))
  return {
    ...state,
    firstAt: status.firstAt,
    at: status.lastAt,
    onlineSince: status.onlineSince,
    uptimeS: status.uptimeS,
    poe: { budgetW: status.poeBudgetW, usedW: status.poeUsedW },
    wan: state.wan && { ...state.wan, latencyMs, lossPct },
    ports: state.ports?.map((port) => ({
      ...port,
      poeW: watts.get(port.name)
    })),
    listings: indexBy(signals, listingKey)
  }
}

/** What a list leaves out goes, so that a site never holds more than one answer can carry. */
async function dropUnlisted(db, stored, lists) {
  const unlisted = [...stored.keys()].filter(
    (id) => stored.get(id).status && lists.some((list) => !list.has(id))
  )
  for (const ids of chunksOf(unlisted)) {
    for (const table of ['device_parts', 'device_status']) {
      await db(table).whereIn('deviceId', ids).delete()
    }
  }
  for (const id of unlisted) stored.delete(id)
}

const byDevice = (list) => list && indexBy(list, ({ deviceId }) => deviceId)

async function storeStates(copy, lists) {
  // Our clock says when a device is overdue, even if the controller's is wrong.
  const skewMs = Math.abs(copy.skewMs) > CLOCK_TOLERANCE_MS ? copy.skewMs : 0
  const stored = await loadDevices(copy.db, await deviceIdsOf(copy))
  const [equipment, statuses] = [lists.equipment, lists.statuses].map(byDevice)
  await dropUnlisted(copy.db, stored, [statuses, equipment ?? statuses])
  const own = [...statuses.values()].filter(({ deviceId }) =>
    stored.has(deviceId)
  )
  const devices = own.map((status) => {
    const { deviceId: id, clientCount, overdueAt } = status
    const loaded = stored.get(id)
    const state = stateWith(loaded, equipment?.get(id), status)
    const packed = packState(state, loaded.sections)
    packed.status.overdueAt = overdueAt && overdueAt + Math.round(skewMs)
    return { id, siteId: copy.site.id, clientCount, state, loaded, packed }
  })
  if (devices.length > 0) await saveDevices(copy.db, devices)
}

/** `devices` has our ids already. */
export async function storeDevices(copy, devices) {
  const { inventory, statuses, wanSource } = devices
  if (inventory) await storeInventory(copy, inventory)
  if (statuses) await storeStates(copy, devices)
  if (!wanSource) return
  const row = { siteId: copy.site.id, wanDeviceId: wanSource.deviceId }
  await upsertRows(copy.db, 'site_status', [row], ['siteId'])
}
