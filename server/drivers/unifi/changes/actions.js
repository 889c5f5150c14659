import { refused } from '../errors.js'
import { parseClients } from '../parse/clients.js'
import { parseDevices } from '../parse/devices.js'

// What a person waits for. Each is done in UniFi and read back before Sitewave
// saves it, so a refusal is the answer to their request.

export const readClients = async (api) =>
  parseClients(await api.get('rest/user'))

const readDevices = async (api) => parseDevices(await api.get('stat/device'))

async function findIn(read, api, mac, missing) {
  const found = (await read(api)).find((record) => record.mac === mac)
  if (found) return found
  throw refused(missing)
}

const findClient = (api, mac) =>
  findIn(readClients, api, mac, 'UniFi no longer knows this client.')

const findDevice = (api, mac) =>
  findIn(readDevices, api, mac, 'UniFi no longer lists this device.')

const notKept = (what) =>
  refused(`UniFi accepted ${what}, but did not keep it.`)

export const sendBlock = (api, mac, blocked) =>
  api.post('cmd/stamgr', { cmd: blocked ? 'block-sta' : 'unblock-sta', mac })

async function blockClients(api, { macs, blocked }) {
  const lagging = async () => {
    const clients = await readClients(api)
    const blockedMacs = new Set(
      clients.filter((c) => c.blocked).map((c) => c.mac)
    )
    return macs.filter((mac) => blockedMacs.has(mac) !== blocked)
  }
  for (const mac of await lagging()) await sendBlock(api, mac, blocked)
  if ((await lagging()).length > 0) throw notKept('the change')
}

const renaming =
  (find, path) =>
  async (api, { mac, name }) => {
    const { remoteId } = await find(api, mac)
    await api.put(`${path}/${remoteId}`, { name: name ?? '' })
    if ((await find(api, mac)).name !== name) throw notKept('the name')
  }

const renameDevice = renaming(findDevice, 'rest/device')

// Open-source clients name the device in either of these ways.
const command = (api, cmd, mac) =>
  api.post('cmd/devmgr', { cmd, mac, macs: [mac] })

async function adoptDevice(api, { mac, name }) {
  const { state } = await findIn(
    readDevices,
    api,
    mac,
    "UniFi has not discovered a device with this MAC address. Plug it into the site's network, and it is listed here within a minute or two."
  )
  if (state !== 'pending') return
  await command(api, 'adopt', mac)
  if (name) await renameDevice(api, { mac, name })
}

async function forgetDevice(api, { mac }) {
  if ((await readDevices(api)).some((device) => device.mac === mac)) {
    throw refused('Remove this device in UniFi. It then leaves this list too.')
  }
}

function changeProbe() {
  throw refused(
    'The gateway checks the internet by itself. Set its host in UniFi.'
  )
}

export const ACTIONS = {
  blockClients,
  renameClient: renaming(findClient, 'rest/user'),
  renameDevice,
  adoptDevice,
  forgetDevice,
  restartDevice: (api, { mac }) => command(api, 'restart', mac),
  changeProbe
}
