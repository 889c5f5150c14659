import { createAgenda } from './agenda.js'
import { addClient, isConnected } from './clients.js'
import { addDevice } from './devices.js'
import { RHYTHMS } from './profiles.js'
import { createRandom } from './random.js'
import { followRoutine, startDay } from './routine.js'
import { HOUR } from './time.js'
import { moveTraffic } from './traffic.js'

const LEASE_MS = 12 * HOUR

function byName(items, key, name) {
  const item = items.find((item) => item[key] === name)
  if (!item) throw new Error(`The simulated site has no "${name}"`)
  return item
}

function renewLeases(world) {
  const now = world.now()
  for (const client of world.clients) {
    if (isConnected(client) && client.leasedUntil - now < LEASE_MS / 2) {
      client.leasedUntil = now + LEASE_MS
    }
  }
}

/**
 * One site's equipment and clients. It knows nothing of the server, and its
 * time moves only in `advanceTo`. The options are listed in docs/maintainers/simulator.md.
 */
export function createWorld({
  start,
  seed = 1,
  timezone = 'UTC',
  rhythm = 'office',
  devices,
  clients = [],
  wan = {}
}) {
  const { runUntil, ...agenda } = createAgenda(start)
  const random = createRandom(seed)
  const world = {
    ...agenda,
    random,
    timezone,
    rhythm: RHYTHMS[rhythm],
    subnet: `10.${random.integer(10, 250)}`,
    devices: [],
    router: null,
    wiringHub: null,
    clients: [],
    commuters: [],
    serverLost: false,
    total: { rxBytes: 0, txBytes: 0 },
    wan: {
      state: 'up',
      address: `203.0.113.${random.integer(2, 254)}`,
      latencyMs: 12,
      ...wan
    },
    device: (name) => byName(world.devices, 'name', name),
    client: (hostname) => byName(world.clients, 'hostname', hostname),
    accessPoints: () => world.devices.filter(({ radios }) => radios.length > 0),
    advanceTo(time) {
      const from = world.now()
      runUntil(time)
      moveTraffic(world, from)
      renewLeases(world)
    }
  }

  for (const options of devices) addDevice(world, options)
  startDay(world)
  for (const { count = 1, ...options } of clients) {
    for (let made = 0; made < count; made++) {
      followRoutine(world, addClient(world, options))
    }
  }
  return world
}
