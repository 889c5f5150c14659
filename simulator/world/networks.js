import { startUp } from './devices.js'
import { SECOND } from './time.js'
import { kick, logNetwork, removeStation, retryJoins } from './wifi.js'

const RELOAD_MS = 4 * SECOND

function stopNetwork(world, network) {
  if (!network.up) return
  for (const station of network.stations.values()) removeStation(world, station)
  network.up = false
  logNetwork(world, network, 'interface state ENABLED->DISABLED')
  logNetwork(world, network, 'AP-DISABLED')
}

export function startNetwork(world, network) {
  const { device } = network
  if (network.up || !device.powered || !device.networks.includes(network))
    return
  network.up = true
  logNetwork(world, network, 'interface state COUNTRY_UPDATE->ENABLED')
  logNetwork(world, network, 'AP-ENABLED')
  retryJoins(world)
}

/**
 * Makes a device carry exactly the `wanted` networks, each
 * `{ radio, section, ifname, ssid, encryption, key, … }`.
 * As with `wifi reload`, only those that changed are restarted.
 */
export function setNetworks(world, device, wanted, reloadMs = RELOAD_MS) {
  const before = device.networks
  device.networks = wanted.map((settings) => {
    const unchanged = before.find((network) =>
      Object.keys(settings).every((name) => network[name] === settings[name])
    )
    if (unchanged) return unchanged
    const network = { ...settings, device, up: false, stations: new Map() }
    world.after(reloadMs, () => startNetwork(world, network))
    return network
  })
  for (const network of before) {
    if (!device.networks.includes(network)) stopNetwork(world, network)
  }
}

export function setBans(world, device, macs) {
  const lifted = [...device.bans].some((mac) => !macs.includes(mac))
  device.bans = new Set(macs)
  for (const { stations } of device.networks) {
    for (const station of macs.map((mac) => stations.get(mac))) {
      if (station) kick(world, station)
    }
  }
  if (lifted) retryJoins(world)
}

/** Cuts the power, so nothing is logged. */
export function powerOff(world, device) {
  device.powered = false
  for (const network of device.networks) {
    for (const station of network.stations.values()) {
      if (station.client.station === station) station.client.station = null
    }
    network.stations.clear()
    network.up = false
  }
  retryJoins(world)
}

export function powerOn(world, device) {
  if (device.powered) return
  startUp(world, device)
  world.after(RELOAD_MS, () => {
    for (const network of device.networks) startNetwork(world, network)
  })
}

export function restart(world, device, downMs = 50 * SECOND) {
  powerOff(world, device)
  world.after(downMs, () => powerOn(world, device))
}
