import assert from 'node:assert/strict'
import {
  importSites,
  linkController
} from '#server/controllers/testing/link.js'
import { startRelay } from '#server/controllers/testing/relay.js'
import { pairingCredentials } from '#server/link/on-site/testing/backend.js'
import { startTestServer } from '#server/testing/server.js'
import { startSimulation } from '../../../../simulator/testing/site.js'

/** Syncs until nothing is left or it fails, and returns the controller. */
export async function syncFully({ clock, backend, owner, controller: { id } }) {
  for (;;) {
    clock.advance(1)
    await backend.services.controllers.sync(id)
    const row = await backend.services.db('controllers').where({ id }).first()
    if (row.problem || row.syncedUpTo === clock.now()) {
      return owner.get(`/controllers/${id}`)
    }
  }
}

/**
 * Two real servers on one manual clock, with a relay between them. The one on
 * site has a simulated site, which `before(parts)` may prepare for the import.
 */
export async function startLinked(t, { before, ...simulation } = {}) {
  const started = await startSimulation(t, simulation)
  const { clock, server: onSite, owner: operator, site: simulated } = started
  const backend = await startTestServer({ clock, log: simulation.log })
  t.after(() => backend.close())
  const owner = await backend.signUp({ name: 'Backend owner' })
  const relay = await startRelay(t, onSite.settings.tlsPort)
  const parts = { clock, onSite, operator, simulated, backend, owner, relay }
  await before?.(parts)

  const { controller } = await linkController(owner, {
    port: relay.port,
    credentials: await pairingCredentials(operator)
  })
  const [site] = await importSites(owner, controller, [simulated.id])

  const sync = () => syncFully({ ...parts, controller })

  /** Delivers edits, lets the devices report for a while, and fetches the outcome. */
  async function run(seconds = 30) {
    await sync()
    await simulated.step(seconds)
    assert.equal((await sync()).problem, null)
  }

  await sync()
  const here = endOf(owner, site.id)
  const there = endOf(operator, simulated.id)
  return { ...parts, controller, site, sync, run, here, there }
}

/** One server's view of the site, through its API. */
export function endOf(api, siteId) {
  const path = `/sites/${siteId}`
  const read = (part = '') => api.get(path + part)
  const list = async (part) => (await read(part)).items
  const named = (part) => async (name) =>
    (await list(part)).find((item) => item.name === name)

  async function events(query = 'range=30d') {
    const items = []
    let next = ''
    do {
      const page = await read(`/events?${query}&limit=200&cursor=${next}`)
      items.push(...page.items)
      next = page.next
    } while (next)
    return items
  }
  return {
    api,
    path,
    read,
    list,
    events,
    device: named('/devices'),
    ssid: named('/ssids')
  }
}

// Each end has its own ids and counts its own edits.
const OWN = /^(id|revision|sparkline|site)$|Id$/
const withoutOwn = (value) =>
  JSON.parse(
    JSON.stringify(value, (key, item) => (OWN.test(key) ? undefined : item))
  )

export async function pictureOf(
  { api, read, list, events },
  range = 'range=30d'
) {
  const devices = await list('/devices')
  const clients = await list('/clients?sort=mac')
  const ofEach = (items, get) => Promise.all(items.map(get))
  const { wan, availability } = await read('/dashboard')
  return withoutOwn({
    wan,
    availability,
    clients,
    ssids: (await list('/ssids')).map(({ deployment, ...ssid }) => ssid),
    devices: await ofEach(devices, ({ id }) => api.get(`/devices/${id}`)),
    // Silences that began together are listed by their devices' ids.
    events: (await events(range)).sort((a, b) =>
      a.type === 'offline' && b.type === 'offline' && a.at === b.at
        ? a.apName.localeCompare(b.apName)
        : 0
    ),
    siteSeries: await read(`/telemetry?${range}`),
    lastHour: await read('/telemetry?range=1h'),
    deviceSeries: await ofEach(devices, ({ id }) =>
      api.get(`/devices/${id}/telemetry?${range}`)
    ),
    clientSeries: await ofEach(clients, ({ mac }) =>
      read(`/clients/${mac}/telemetry?${range}`)
    )
  })
}

/** Both ends must show the same state, events and series. Returns what they show. */
export async function assertSame({ here, there }, range) {
  const picture = await pictureOf(there, range)
  assert.deepEqual(await pictureOf(here, range), picture)
  return picture
}
