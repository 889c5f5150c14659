// A device that was seen before its adoption is in the list of clients too.
import { invalid } from '#server/http/errors.js'
import { clientLabel } from './clients.js'
import { deviceName } from './devices.js'

// A bridge's MAC is often not the one on the label. An address alone may have changed hands.
const isSeenAs = (client) => (device) =>
  client.mac === device.serial ||
  (client.ip &&
    client.ip === device.ip &&
    [null, device.hostname ?? 'OpenWrt'].includes(client.hostname))

/** A block or a schedule would have the router cut such a device off from the server. */
export async function refuseOwnEquipment({ db, site }, clients, fields) {
  const field = ['blocked', 'scheduleProfileId'].find((name) => fields[name])
  if (!field) return
  const devices = await db('devices')
    .where({ siteId: site.id, adoption: 'adopted' })
    .select('name', 'hostname', 'model', 'serial', 'ip')
  for (const client of clients) {
    const device = devices.find(isSeenAs(client))
    if (!device) continue
    throw invalid({
      [field]: `${clientLabel(client)} is this site's device ${deviceName(device)}, which must stay online`
    })
  }
}
