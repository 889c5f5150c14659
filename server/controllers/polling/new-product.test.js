// A product that is nothing but a client gets all that controllers/polling does.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR } from '#rules/time.js'
import { manualClock, startTestServer } from '#server/testing/server.js'
import { refused } from '../failures.js'
import { importSites, linkController } from '../testing/link.js'
import {
  API_KEY,
  plainDriver,
  startPlainController
} from '../testing/plain-controller.js'
import { usePolledDriver } from '../testing/polled.js'

const AP = '00:00:5e:00:53:01'
const PHONE = '02:00:00:00:00:01'

const accessPoint = (now) => ({
  mac: AP,
  remoteId: null,
  name: 'Hall',
  state: 'online',
  isUpdating: false,
  isProvisioned: true,
  seenAt: now,
  reportsEveryS: 30,
  uptimeS: 86_400,
  identity: { type: 'ap', model: 'A1', abilities: { bands: ['2.4', '5'] } },
  radios: [],
  ports: [],
  poe: null,
  uplinks: []
})

const lacking = () => Promise.reject(refused('Acme has no such thing.'))

function siteOf(acme, clock) {
  const phone = () => ({
    mac: PHONE,
    remoteId: null,
    name: 'Till',
    hostname: null,
    ip: null,
    blocked: acme.isBlocked,
    firstSeenAt: null,
    seenAt: clock.now()
  })
  const connection = () => ({
    ...{ isWired: false, deviceMac: AP, portIndex: null, band: '5' },
    ...{ ssid: 'Staff', rssiDbm: -60, joinedAt: null, uptimeS: 3600 },
    ...{ rxCounter: acme.downloaded, txCounter: 0 }
  })
  return {
    networks: async () => [],
    devices: async () => [accessPoint(clock.now())],
    wlans: async () => structuredClone(acme.wlans),
    clients: async () => [phone()],
    connectedClients: async () => [{ ...phone(), ...connection() }],
    health: lacking,
    log: async () => null,
    usage: lacking,
    async createWlan(fields) {
      acme.wlans.push({
        id: 'w1',
        enabled: true,
        hasManyPasswords: false,
        fields
      })
      return 'w1'
    },
    // It answers "ok" and changes nothing.
    updateWlan: async () => {},
    enableWlan: async (id, enabled) => (acme.wlans[0].enabled = enabled),
    blockClient: async (mac, blocked) => (acme.isBlocked = blocked)
  }
}

async function importAcme(t) {
  const clock = manualClock()
  const server = await startTestServer({ clock })
  t.after(() => server.close())
  const acme = { wlans: [], isBlocked: false, downloaded: 0 }
  usePolledDriver(server, {
    product: 'acme',
    label: 'Acme Controller',
    brand: 'Acme',
    recognise: plainDriver.recognise,
    createClient: () => ({
      describe: async () => ({ identity: null, version: '1.0', fineHours: 1 }),
      listSites: async () => [{ key: 'shop', name: 'Shop' }],
      check: async () => {},
      site: () => siteOf(acme, clock)
    })
  })
  const owner = await server.signUp()
  const { port } = await startPlainController(t)
  const credentials = { apiKey: API_KEY }
  const { controller } = await linkController(owner, { port, credentials })
  await owner.put(`/controllers/${controller.id}`, { allowChanges: true })
  const [site] = await importSites(owner, controller, ['shop'])
  async function poll(afterMs = 30_000) {
    await server.services.controllers.sync(controller.id)
    clock.advance(afterMs)
    await server.services.controllers.sync(controller.id)
  }
  return { acme, owner, site, path: `/sites/${site.id}`, poll }
}

test('its devices, clients and traffic are imported, and a block reaches it', async (t) => {
  const { acme, owner, site, path, poll } = await importAcme(t)
  assert.equal(site.limits['ports.edit'], 'Ports are managed in Acme.')
  await poll()
  acme.downloaded = 5000
  await poll()
  await poll()

  const [device] = (await owner.get(`${path}/devices`)).items
  assert.deepEqual([device.name, device.status], ['Hall', 'online'])
  const client = `${path}/clients/${PHONE}`
  const { name, apName } = await owner.get(client)
  assert.deepEqual([name, apName], ['Till', 'Hall'])
  const { totals } = await owner.get(`${client}/telemetry?range=1h`)
  assert.equal(totals.rxBytes, 5000)

  await owner.put(client, { blocked: true })
  assert.equal(acme.isBlocked, true)
  const { status, problem } = await owner.get(
    `/controllers/${site.controllerId}`
  )
  assert.deepEqual([status, problem], ['online', null])
})

test('a network is deployed, scheduled and read back', async (t) => {
  const { acme, owner, path, poll } = await importAcme(t)
  const schedule = await owner.post(`${path}/schedules`, {
    name: 'Siesta',
    blocks: [{ day: 2, start: '13:00', end: '14:00' }]
  })
  const { id } = await owner.post(`${path}/ssids`, {
    name: 'Staff',
    password: 'open sesame',
    scheduleProfileId: schedule.id
  })
  const ssid = `/ssids/${id}`
  await owner.post(`${ssid}/deploy`)
  await poll()
  assert.equal(acme.wlans[0].fields.password, 'open sesame')
  assert.equal((await owner.get(ssid)).deployState, 'deployed')

  await poll(HOUR)
  assert.equal(acme.wlans[0].enabled, false)
  await poll(HOUR)
  assert.equal(acme.wlans[0].enabled, true)

  await owner.put(ssid, { hidden: true })
  await owner.post(`${ssid}/deploy`)
  await poll()
  assert.equal(
    (await owner.get(ssid)).failure,
    'Acme accepted the change, but did not keep the hiding.'
  )
})
