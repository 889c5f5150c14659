import { plugIn } from './devices.js'
import { PROFILES } from './profiles.js'
import { associate, deauthenticate, fallSilent } from './wifi.js'

const PRIVATE_PREFIXES = ['2', '6', 'a', 'e']

function createMac(random, prefix) {
  if (prefix) return `${prefix}:${random.hex(3, ':')}`
  const first = random.hex(1)[0] + random.pick(PRIVATE_PREFIXES)
  return `${first}:${random.hex(5, ':')}`
}

/** Numbers repeats of a maker's name, as an installer would. Phones just repeat. */
function chooseHostname(world, product, prefix) {
  if (!prefix) return product
  const taken = world.clients.filter((client) => client.product === product)
  return taken.length === 0 ? product : `${product}-${taken.length + 1}`
}

/**
 * Adds a client that is not there yet. It takes any SSID unless `ssid` names
 * one, and knows every password unless `password` gives the one it tries.
 */
export function addClient(world, { kind = 'phone', near, ...chosen }) {
  const profile = PROFILES[kind]
  if (!profile) throw new Error(`Unknown kind of client: ${kind}`)
  const { random } = world
  const [product, prefix] = random.pick(profile.products)
  const number = world.clients.length
  const client = {
    profile,
    product,
    mac: createMac(random, prefix),
    hostname: chooseHostname(world, product, prefix),
    ip: `${world.subnet}.${1 + Math.floor(number / 200)}.${20 + (number % 200)}`,
    wired: profile.bands.length === 0,
    bands: profile.bands,
    roams: profile.roams === true,
    drawW: profile.drawW ?? 0,
    near: near ? world.device(near) : random.pick(world.accessPoints()),
    ssid: null,
    password: null,
    forcedDbm: null,
    powered: false,
    station: null,
    leasedUntil: 0,
    activity: { inUse: false, until: 0, bytesPerMs: 0 },
    total: { rxBytes: 0, txBytes: 0 },
    ...chosen
  }
  if (client.wired) plugIn(world, client)
  world.clients.push(client)
  return client
}

export function arrive(world, client, target = {}) {
  client.near = target.ap ?? client.near
  if (!client.powered) client.arrivedAt = world.now()
  client.powered = true
  if (!client.wired) associate(world, client, target)
}

export const isConnected = (client) =>
  client.wired ? client.powered : client.station !== null

/** Switches its Wi-Fi off, and tells the access point. */
export function leave(world, client) {
  client.powered = false
  deauthenticate(world, client)
}

/** Goes to sleep or out of the door, and is timed out. */
export function vanish(world, client, noticedAfterMs) {
  client.powered = false
  fallSilent(world, client, noticedAfterMs)
}
