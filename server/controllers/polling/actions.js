// What a person waits for. Each is done in the controller and read back before
// Sitewave saves it, so a refusal is the answer to their request.
import { refused } from '../failures.js'

const withMac = (records, mac) => records.find((record) => record.mac === mac)

async function findClient({ remote, brand }, mac) {
  const client = withMac(await remote.clients(), mac)
  if (client) return client
  throw refused(`${brand} no longer knows this client.`)
}

async function findDevice({ remote, brand }, mac) {
  const device = withMac(await remote.devices(), mac)
  if (device) return device
  throw refused(`${brand} no longer lists this device.`)
}

const notKept = ({ brand }, what) =>
  refused(`${brand} accepted ${what}, but did not keep it.`)

async function blockClients(job, { macs, blocked }) {
  const lagging = async () => {
    const clients = await job.remote.clients()
    const blockedMacs = new Set(
      clients.filter((c) => c.blocked).map((c) => c.mac)
    )
    return macs.filter((mac) => blockedMacs.has(mac) !== blocked)
  }
  for (const mac of await lagging()) await job.remote.blockClient(mac, blocked)
  if ((await lagging()).length > 0) throw notKept(job, 'the change')
}

const renaming =
  (find, call) =>
  async (job, { mac, name }) => {
    await job.remote[call](await find(job, mac), name)
    if ((await find(job, mac)).name !== name) throw notKept(job, 'the name')
  }

const renameDevice = renaming(findDevice, 'renameDevice')

async function adoptDevice(job, { mac, name }) {
  const device = withMac(await job.remote.devices(), mac)
  if (!device) {
    throw refused(
      `${job.brand} has not discovered a device with this MAC address. Plug it into the site's network, and it is listed here within a minute or two.`
    )
  }
  if (device.state !== 'pending') return
  await job.remote.adoptDevice(mac)
  if (name) await renameDevice(job, { mac, name })
}

async function forgetDevice({ remote, brand }, { mac }) {
  if (!withMac(await remote.devices(), mac)) return
  throw refused(`Remove this device in ${brand}. It then leaves this list too.`)
}

function changeProbe({ brand }) {
  throw refused(
    `The gateway checks the internet by itself. Set its host in ${brand}.`
  )
}

export const ACTIONS = {
  blockClients,
  renameClient: renaming(findClient, 'renameClient'),
  renameDevice,
  adoptDevice,
  forgetDevice,
  restartDevice: ({ remote }, { mac }) => remote.restartDevice(mac),
  changeProbe
}
