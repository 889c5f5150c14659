import { randomUUID } from 'node:crypto'
import { after, before } from 'node:test'
import { manualClock, startTestServer } from '#server/testing/server.js'

// A site whose devices hand observations straight to `live`, as a driver does.
// Times are given in seconds from START.

export const START = Date.parse('2027-01-05T12:00:00Z')
export const PHONE = '02:00:00:00:00:01'
export const TILL = '02:00:00:00:00:02'

export const ms = (seconds) => START + Math.round(seconds * 1000)
export const iso = (seconds) => new Date(ms(seconds)).toISOString()
export const secondsOf = (time) => (new Date(time) - START) / 1000

const NETWORK = { mac: PHONE, band: '5', ssid: 'Staff', ssidId: null }

export const station = (fields) => ({
  ...NETWORK,
  rssiDbm: -55,
  rxCounter: 0,
  txCounter: 0,
  ...fields
})

export const logged = (kind, seconds, fields) => ({
  ...NETWORK,
  kind,
  at: ms(seconds),
  reason: null,
  evidence: `logged: ${kind}`,
  ...fields
})

export const port = (fields) => ({
  name: 'lan1',
  index: 1,
  role: 'lan',
  up: true,
  vlanIds: [],
  ...fields
})

export const wan = (fields) => ({
  linkUp: true,
  address: '192.168.0.2',
  publicIp: '203.0.113.7',
  latencyMs: 12,
  lossPct: 0,
  probeHost: '192.0.2.1',
  rxCounter: 0,
  txCounter: 0,
  ...fields
})

/** The times from `from` to `to`, both included. */
export const every = (stepS, from, to) =>
  Array.from({ length: (to - from) / stepS + 1 }, (_, i) => from + i * stepS)

let serials = 0

async function addDevice({ services, clock }, siteId, name, type) {
  const digits = (serials++).toString(16).padStart(6, '0').match(/../g)
  const device = { id: randomUUID(), siteId }
  const serial = `00:00:5e:${digits.join(':')}`
  await services
    .db('devices')
    .insert({ ...device, serial, name, adoption: 'adopted', createdAt: START })
  let boot = { id: 'boot-0', atS: -1e9 }

  const observation = (seconds, fields) => ({
    at: ms(seconds),
    bootId: boot.id,
    uptimeS: Math.floor(seconds - boot.atS),
    identity: {
      type,
      model: 'Test model',
      firmware: '24.10.0',
      abilities: { bands: [] }
    },
    radios: null,
    stations: type === 'ap' ? [] : null,
    hosts: null,
    ports: null,
    poe: null,
    wan: null,
    events: [],
    lostEvents: false,
    ...fields
  })

  /** Moves the clock on to the last observation, if it is behind. */
  function send(observations) {
    clock.set(Math.max(clock.now(), observations.at(-1).at))
    const read = (driverState) => ({ observations, driverState })
    return services.live.record(device, read, { urgent: true })
  }

  return {
    ...device,
    serial,
    observation,
    send,
    /** One report for each of `times`. `fields` may be a function of the time. */
    report: (times, fields) =>
      send(
        [times].flat().map((seconds) => {
          const given = typeof fields === 'function' ? fields(seconds) : fields
          return observation(seconds, given)
        })
      ),
    boot: (atS) => (boot = { id: `boot-${atS}`, atS })
  }
}

async function addSite(world, fields) {
  const { owner, services, clock } = world
  clock.set(START)
  const { id } = await owner.addSite(fields)
  const path = `/sites/${id}`
  const window = () =>
    `from=${iso(-600)}&to=${new Date(clock.now() + 1).toISOString()}`
  const get = (subject, part, query = '') =>
    owner.get(`${subject}/${part}?${window()}&${query}`)
  return {
    id,
    path,
    client: (mac = PHONE) => `${path}/clients/${mac}`,
    add: (name, type = 'ap') => addDevice(world, id, name, type),
    /** Oldest first. */
    events: async (subject, query = 'limit=1000') =>
      (await get(subject, 'events', query)).items.reverse(),
    timeline: (subject, query) => get(subject, 'timeline', query),
    async telemetry(subject) {
      await services.series.foldAll()
      return get(subject, 'telemetry')
    },
    note: (seconds, occurrence) =>
      services.timeline.record(services.db, [
        { siteId: id, at: ms(seconds), ...occurrence }
      ])
  }
}

/** The real server with one owner and a clock that reports move. */
export async function startWorld(settings) {
  const clock = manualClock(START)
  const server = await startTestServer({ clock, ...settings })
  const owner = await server.signUp({ name: 'Owner' })
  const world = { clock, server, owner, services: server.services }
  return { ...world, addSite: (fields) => addSite(world, fields) }
}

/** One world for all the tests of a file. Each test adds a site of its own. */
export function useWorld(settings) {
  const world = {}
  before(async () => Object.assign(world, await startWorld(settings)))
  after(() => world.server.close())
  return world
}

export const brief = (events) =>
  events.map(({ type, at }) => `${type} ${secondsOf(at)}`)

export const briefSpans = ({ spans }) =>
  spans.map(({ state, apName, from }) =>
    [state, apName, secondsOf(from)].filter((part) => part != null).join(' ')
  )

/** The `{ sql, bindings }` that `db` runs while `work` does. */
export async function queriesDuring(db, work) {
  const queries = []
  const listen = (query) => queries.push(query)
  db.on('query', listen)
  await work()
  db.off('query', listen)
  return queries
}
