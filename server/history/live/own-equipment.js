// A router sees the site's other devices as hosts, and did so before their adoption too.
import { WIRED } from '#server/history/timeline/store/rows.js'
import { clientLabel } from '#server/inventory/clients.js'
import { deviceNames } from '#server/inventory/devices.js'
import { invalid } from '#server/platform/http/errors.js'

/** `{ deviceId, macs }` for each device of a site that has reported. */
export async function equipmentOf(db, siteId) {
  const rows = await db('devices')
    .join('device_parts', 'deviceId', 'id')
    .where({ siteId, 'device_parts.name': 'equipment' })
    .orderBy('id')
    .select('deviceId', 'serial', 'json')
  return rows.map(({ deviceId, serial, json }) => ({
    deviceId,
    // A bridge's MAC is often not the one on the label.
    macs: [...new Set([serial].concat(JSON.parse(json).macs ?? []))]
  }))
}

export const macsOf = (equipment) => equipment.flatMap(({ macs }) => macs)

/** Takes a site's devices off its wired clients, with any block or profile that they had. */
export async function forgetEquipmentAsClients(db, siteId) {
  const own = macsOf(await equipmentOf(db, siteId))
  const rowsOf = (table, macs) =>
    db(table).where({ siteId }).whereIn('mac', macs)
  const onWifi = rowsOf('client_presence', own).whereNot({ band: WIRED })
  const macs = await rowsOf('clients', own)
    .whereNotIn('mac', onWifi.select('mac'))
    .pluck('mac')
  if (macs.length === 0) return
  for (const table of ['events', 'client_presence', 'clients']) {
    await rowsOf(table, macs).delete()
  }
}

/** A device that joins over Wi-Fi is still listed, and a block or a schedule would cut it off. */
export async function refuseOwnEquipment({ db, site }, clients, fields) {
  const field = ['blocked', 'scheduleProfileId'].find((name) => fields[name])
  if (!field) return
  for (const { deviceId, macs } of await equipmentOf(db, site.id)) {
    const client = clients.find(({ mac }) => macs.includes(mac))
    if (!client) continue
    const name = (await deviceNames(db, site.id)).get(deviceId)
    throw invalid({
      [field]: `${clientLabel(client)} is this site's device ${name}, which must stay online`
    })
  }
}
