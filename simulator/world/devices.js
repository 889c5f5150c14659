import { HARDWARE } from './hardware.js'
import { HOUR } from './time.js'

const CHANNELS = { 2.4: [1, 6, 11], 5: [36, 52, 100], 6: [5, 37, 69] }
const WIDTH_MHZ = { 2.4: 20, 5: 80, 6: 160 }
const LOG_RING_LINES = 1000

const createPort = (name, role) => ({
  name,
  role,
  peer: null,
  rxBytes: 0,
  txBytes: 0
})

/** Adds a running device, cabled to the last switch or router added. */
export function addDevice(world, { kind, name, mac, uptimeMs }) {
  const hardware = HARDWARE[kind]
  if (!hardware) throw new Error(`Unknown kind of device: ${kind}`)
  const number = world.devices.length + 1
  const device = {
    hardware,
    name: name ?? `${kind}-${number}`,
    mac: mac ?? `${hardware.prefix}:${world.random.hex(3, ':')}`,
    ip: `${world.subnet}.0.${number}`,
    drawW: hardware.drawW ?? 0,
    radios: Object.keys(hardware.radios)
      .sort()
      .map((band, index) => ({
        name: `radio${index}`,
        band,
        channel: CHANNELS[band][number % CHANNELS[band].length],
        widthMhz: WIDTH_MHZ[band]
      })),
    networks: [],
    bans: new Set(),
    ports: [
      ...hardware.lan.map((port) => createPort(port, 'lan')),
      ...(hardware.wan ? [createPort(hardware.wan, 'wan')] : [])
    ],
    clockErrorMs: 0,
    deployFailure: null
  }
  startUp(world, device)
  device.bootedAt -= uptimeMs ?? world.random.integer(1, 400) * HOUR

  if (hardware.wan) {
    world.router = device
    device.uplink = device.ports.at(-1)
  } else {
    device.uplink = device.ports[0]
    plugIn(world, device)
    device.uplink.peer = device.cable?.device ?? { powered: true }
  }
  if (hardware.wan || hardware.poeBudgetW) world.wiringHub = device
  world.devices.push(device)
  return device
}

/** Cables a device or a wired client to a free port, if there is any hub. */
export function plugIn(world, peer) {
  const device = world.wiringHub
  if (!device) return
  const port = device.ports.find(({ role, peer }) => role === 'lan' && !peer)
  if (!port) throw new Error(`${device.name} has no free port`)
  port.peer = peer
  peer.cable = { device, port }
}

/** Everything a device keeps in RAM starts again. */
export function startUp(world, device) {
  device.powered = true
  device.bootId = [4, 2, 2, 2, 6].map((n) => world.random.hex(n)).join('-')
  device.bootedAt = world.now()
  device.log = []
  device.nextLogId = 0
  for (const port of device.ports) port.rxBytes = port.txBytes = 0
}

export function writeLog(world, device, message) {
  device.log.push({ id: device.nextLogId++, at: world.now(), message })
  if (device.log.length > LOG_RING_LINES) {
    device.log.shift()
    device.logOverflowed = true
  }
}

/** Whether every device between this one and the internet is running. */
export function reachesInternet(world, device) {
  for (let hop = device; hop; hop = hop.cable?.device) {
    if (!hop.powered) return false
  }
  return world.wan.state !== 'down'
}

export function hasCarrier(port) {
  return port.role === 'wan' || port.peer?.powered === true
}
