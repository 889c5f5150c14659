import assert from 'node:assert/strict'
import { test } from 'node:test'
import { pick } from '#server/platform/http/edits.js'
import { error, ok } from './testing/endpoints.js'
import { MACS, anAccessPoint } from './testing/estate.js'
import { startImported } from './testing/imported.js'

const assertHas = (item, expected) =>
  assert.deepEqual(pick(item, Object.keys(expected)), expected)

test('an import brings the site, its devices, ports, PoE, clients and WAN', async (t) => {
  const { owner, path, device, client } = await startImported(t)
  assertHas(await owner.get(path), {
    name: 'Harbour Cafe',
    country: 'PT',
    timezone: 'Europe/Lisbon',
    wanStatus: 'up',
    publicIp: '203.0.113.40',
    latencyMs: 14,
    clientCount: 3,
    deviceCounts: { total: 4, online: 4, offline: 0, pending: 1 }
  })

  const detailsOf = async (mac) =>
    owner.get(`/devices/${(await device(mac)).id}`)
  const cellar = await detailsOf(MACS.switch)
  assertHas(cellar, { type: 'switch', poeBudgetW: 52, poeUsedW: 11.75 })
  assertHas(cellar.ports[1], { poeW: 6.25, vlanIds: [1, 20] })
  assertHas(cellar.ports[4], { name: 'Port 5', up: false, speedMbps: null })
  assertHas((await detailsOf(MACS.gateway)).ports[1], {
    role: 'wan',
    vlanIds: []
  })
  assertHas((await detailsOf(MACS.counterAp)).radios[1], {
    band: '5',
    channel: 44
  })

  assertHas(await client(MACS.phone), {
    label: 'phone',
    online: true,
    apName: 'Counter AP',
    ssid: 'Staff',
    rssiDbm: -58
  })
  assertHas(await client(MACS.television), { online: true, wired: true })
})

test("download and upload are the client's, on Wi-Fi and on a cable", async (t) => {
  const { path, poll, totalsOf } = await startImported(t)
  await poll(2)
  assertHas(await totalsOf(`${path}/clients/${MACS.phone}`), {
    rxBytes: 3_000_000,
    txBytes: 300_000
  })
  assertHas(await totalsOf(`${path}/clients/${MACS.television}`), {
    rxBytes: 24_000_000,
    txBytes: 2_400_000
  })
  assertHas(await totalsOf(path), { rxBytes: 452_000 * 60 })
})

test('polling faster than a device reports gives an even rate, at its real resolution', async (t) => {
  const { owner, path, poll } = await startImported(t, {
    before: ({ sites }) => (sites[0].devices[2].next_interval = 60)
  })
  await poll(4)
  const { totals, resolutionS } = await owner.get(
    `${path}/clients/${MACS.till}/telemetry?range=1h`
  )
  assertHas(totals, { rxBytes: 240_000, coveredS: 120, rxPeakBps: 16_000 })
  assert.equal(resolutionS, 60)
})

test('a gateway that restarts its counters makes no spike and no negative', async (t) => {
  const { cafe, path, poll, totalsOf, list } = await startImported(t, {
    before: ({ sites }) => (sites[0].stations = [])
  })
  const [gateway] = cafe.devices
  for (const [counter, uptime] of [[9500], [200, -10], [700]]) {
    gateway.wan1.rx_bytes = counter
    gateway.uptime = uptime ?? gateway.uptime
    await poll()
  }
  assert.equal((await totalsOf(path)).rxBytes, 500 + 200 + 500)
  assert.equal((await list('events?type=restart')).length, 1)
})

test('counters that run on after a roam are not counted again', async (t) => {
  const { cafe, path, poll, totalsOf, eventsOf } = await startImported(t)
  cafe.stations[1].ap_mac = MACS.terraceAp
  await poll(2)
  const { rxBytes } = await totalsOf(`${path}/clients/${MACS.phone}`)
  assert.equal(rxBytes, 3_000_000)
  const types = (await eventsOf(MACS.phone)).map(({ type }) => type)
  assert.deepEqual(types, ['connect', 'roam'])
})

test('a phone that left and lingers as wired goes offline once; one that is plugged in stays', async (t) => {
  const { cafe, poll, client, eventsOf } = await startImported(t)
  const [till, phone] = cafe.stations
  const onCable = {
    is_wired: true,
    sw_mac: MACS.switch,
    'wired-tx_bytes': 0,
    'wired-rx_bytes': 0
  }
  Object.assign(till, onCable)
  Object.assign(phone, onCable, { frozen: true })
  await poll()
  assert.equal((await client(MACS.till)).online, true)
  await poll(12)

  assertHas(await client(MACS.phone), { online: false, wired: false })
  const typesOf = async (mac) => (await eventsOf(mac)).map(({ type }) => type)
  assert.deepEqual(await typesOf(MACS.phone), ['connect', 'disconnect'])
  assertHas(await client(MACS.till), { online: true, wired: true })

  till.is_wired = false
  await poll()
  assertHas(await client(MACS.till), { online: true, wired: false })
  assert.ok(!(await typesOf(MACS.till)).includes('roam'))
})

test("the WAN follows UniFi's verdict on the internet", async (t) => {
  const { cafe, owner, path, poll } = await startImported(t)
  const statuses = []
  for (const internet of ['warning', 'error', 'ok', 'unknown']) {
    cafe.internet = internet
    await poll()
    statuses.push((await owner.get(path)).wanStatus)
  }
  assert.deepEqual(statuses, ['degraded', 'down', 'up', null])
})

test('devices go offline and leave as they do in UniFi', async (t) => {
  const spare = '02:55:00:00:00:09'
  const { cafe, clock, poll, device, list } = await startImported(t, {
    before: ({ sites }) =>
      sites[0].devices.push(anAccessPoint(spare, { state: 0 }))
  })
  assertHas(await device(spare), { status: 'offline', model: 'UAP6MP' })

  cafe.devices[3].state = 0
  await poll(4)
  assert.equal((await device(MACS.terraceAp)).status, 'offline')

  cafe.devices.length = 3
  clock.advance(3_600_000)
  await poll()
  assert.equal((await list('devices')).length, 3)
})

test('a device that UniFi upgrades or provisions is updating', async (t) => {
  const { cafe, poll, device } = await startImported(t)
  const statuses = []
  for (const state of [4, 5, 1]) {
    cafe.devices[3].state = state
    await poll()
    statuses.push((await device(MACS.terraceAp)).status)
  }
  assert.deepEqual(statuses, ['updating', 'updating', 'online'])
})

test("a controller's wrong clock moves no time here", async (t) => {
  const { clock, poll, device } = await startImported(t, {
    aheadMs: -3_600_000
  })
  await poll()
  assertHas(await device(MACS.counterAp), {
    status: 'online',
    lastContactAt: new Date(clock.now()).toISOString()
  })
})

test('odd records and missing endpoints stop nothing else', async (t) => {
  const { unifi, path, poll, totalsOf, controller, cafe } =
    await startImported(t)
  cafe.devices.push({ mac: '02:55:00:00:00:0a', type: 'uph', port_table: 7 })
  cafe.stations.push({ mac: 12, rate: 0, frozen: true })
  cafe.users.push({ mac: 12 })
  unifi.intercept = ({ endpoint }) => {
    if (endpoint === 'rest/wlanconf') return ok([null, 'text', { name: [] }])
    if (endpoint === 'rest/user') return [504, 'Gateway Timeout']
    const works = !endpoint || ['stat/device', 'stat/sta'].includes(endpoint)
    return !works && error(404, 'NotFound')
  }
  await poll(2)
  assert.equal((await controller()).status, 'online')
  const { rxBytes } = await totalsOf(`${path}/clients/${MACS.phone}`)
  assert.equal(rxBytes, 3_000_000)
})

test('only imported sites are polled, and a slow one leaves the other fresh', async (t) => {
  const { unifi, owner, sites, clock, sync, device, controller } =
    await startImported(t, { siteCount: 50, importCount: 2 })
  const slowKey = unifi.sites[1].name
  let giveUp
  const stall = new Promise((_, reject) => (giveUp = reject))
  unifi.intercept = ({ siteKey, endpoint }) =>
    siteKey === slowKey && endpoint === 'stat/device' && stall
  unifi.requests.length = 0
  clock.advance(120_000)
  const syncs = [sync()]

  const now = new Date(clock.now()).toISOString()
  while ((await device(MACS.counterAp)).lastContactAt !== now);
  syncs.push(sync())
  const polled = unifi.requests.filter((r) => r.endpoint === 'stat/device')
  assert.deepEqual(polled.map((r) => r.siteKey).sort(), ['default', slowKey])

  stall.catch(() => {})
  giveUp(new Error('The stand-in drops the connection'))
  await Promise.all(syncs)
  assert.equal((await controller()).status, 'online')
  const slow = await owner.get(`/sites/${sites[1].id}`)
  assert.equal(slow.problems[0].code, 'noContact')
})

test('the firewall is said to be managed in UniFi, and no rule is ever written', async (t) => {
  const { owner, path, writes } = await startImported(t, { allowChanges: true })
  const { capabilities, limits } = await owner.get(path)
  assert.equal(capabilities.firewall, false)
  assert.match(limits['firewall.edit'], /managed in UniFi/)
  const { status } = await owner.request('POST', `${path}/firewall-rules`, {})
  assert.deepEqual([status, writes()], [409, []])
})
