import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { noteClients } from '#server/history/live/client-directory.js'
import { siteConfiguration } from '#server/network/configuration.js'
import { onlineDevice, station } from '#server/testing/equipment.js'
import { manualClock, startTestServer } from '#server/testing/server.js'

const TILL = 'b8:27:eb:00:00:01'
const PHONE = 'da:a1:19:00:00:02'
const SCANNER = '00:00:5e:00:53:03'

let server, owner, site, clients
before(async () => {
  const clock = manualClock()
  server = await startTestServer({ clock })
  owner = await server.signUp()
  site = await owner.addSite()
  clients = `/sites/${site.id}/clients`
  const ap = await onlineDevice(server, owner, site, { hostname: 'ap-dock' })
  const stations = (rxCounter) => [
    station(TILL, { rssiDbm: -48, rxCounter }),
    station(PHONE, { rssiDbm: -71 })
  ]
  clock.advance(10_000)
  await ap.report({ stations: [...stations(0), station(SCANNER)] })
  for (const rxCounter of [1000, 5000, 9000]) {
    clock.advance(10_000)
    await ap.report({ stations: stations(rxCounter) })
  }
  clock.advance(10_000)
  await owner.put(`${clients}/${TILL}`, { name: 'Café till' })
  await owner.put(`${clients}/${PHONE}`, { name: '=1+1' })
})
after(() => server.close())

const macsFor = async (query) =>
  (await owner.get(`${clients}?${query}`)).items.map(({ mac }) => mac)

test('a client shows its maker, place and usage, under any spelling of its MAC', async () => {
  const till = await owner.get(`${clients}/B8-27-EB-00-00-01`)
  assert.deepEqual(
    [till.maker, till.apName, till.rssiDbm, till.rxBytes, till.online],
    ['Raspberry Pi Foundation', 'ap-dock', -48, 9000, true]
  )
  const phone = await owner.get(`${clients}/${PHONE}`)
  assert.deepEqual([phone.maker, phone.privateMac], [null, true])
})

test('the list is searched, filtered, sorted and paged on the server', async () => {
  assert.deepEqual(await macsFor('q=TILL+cafe'), [TILL])
  assert.deepEqual(await macsFor('q=daa1.1900'), [PHONE])
  assert.deepEqual(await macsFor('q=till+DOCK'), [TILL])
  const { ssid } = await owner.get(`${clients}/${TILL}`)
  assert.deepEqual(await macsFor(`q=till+${ssid}`), [TILL])
  assert.deepEqual(await macsFor('status=offline'), [SCANNER])
  assert.deepEqual(await macsFor('status=online&sort=rssiDbm'), [PHONE, TILL])

  const first = await owner.get(`${clients}?sort=mac&limit=2`)
  assert.equal(first.total, 3)
  assert.deepEqual(await macsFor(`sort=mac&cursor=${first.next}`), [PHONE])
})

test('a large site is sorted by usage or signal across pages, and each client is whole', async () => {
  const { clock } = server.services
  const hall = await owner.addSite({ name: 'Hall' })
  const ap = await onlineDevice(server, owner, hall)
  const macOf = (n) =>
    `02:00:00:00:${n.toString(16).padStart(4, '0').replace(/../, '$&:')}`
  for (const round of [0, 1]) {
    clock.advance(10_000)
    await ap.report({
      stations: Array.from({ length: 600 }, (_, n) =>
        station(macOf(n), {
          rxCounter: round * n,
          rssiDbm: n === 300 ? -40 : -70
        })
      )
    })
  }
  clock.advance(10_000)
  const list = async (query) =>
    (await owner.get(`/sites/${hall.id}/clients?${query}`)).items

  const all = await list('sort=-usage')
  assert.deepEqual(
    all.map(({ rxBytes }) => rxBytes),
    Array.from({ length: 600 }, (_, index) => 599 - index)
  )
  assert.deepEqual(
    await list('sort=-usage&limit=3&cursor=10'),
    all.slice(10, 13)
  )
  assert.deepEqual(await list('sort=-rssiDbm&limit=1'), [all[599 - 300]])
})

test('in CSV a name stays text and a signal stays a number', async () => {
  const csv = await owner.get(`${clients}?format=csv&q=${PHONE}`)
  assert.match(csv, /\r\n'=1\+1,da:a1:19:00:00:02,.*,-71,.*\+01:00\r\n$/)
})

test('search finds a client from any of the sites, for their people only', async () => {
  const { items } = await owner.get('/search?q=B827EB')
  assert.deepEqual(
    items.map(({ kind, label, siteName }) => [kind, label, siteName]),
    [['client', 'Café till', 'Warehouse']]
  )
  const stranger = await server.signUp()
  assert.deepEqual((await stranger.get('/search?q=B827EB')).items, [])
})

test('blocks enter the site configuration, one at a time or in bulk', async () => {
  const blockedMacs = async () =>
    (await siteConfiguration(server.services, server.services.db, site.id))
      .blockedMacs
  const till = await owner.put(`${clients}/${TILL}`, { blocked: true })
  assert.deepEqual([till.name, await blockedMacs()], ['Café till', [TILL]])

  const bulk = (macs, blocked) =>
    owner.request('POST', `${clients}/bulk`, { macs, blocked })
  assert.equal((await bulk([PHONE, '00:00:5e:00:53:ff'], true)).status, 422)
  assert.deepEqual((await bulk([PHONE, TILL], true)).body, { changed: 1 })
  await bulk([TILL], false)
  assert.deepEqual(await blockedMacs(), [PHONE])
})

test("a site's own device is no client, and one that joins over Wi-Fi cannot be cut off", async () => {
  const depot = await owner.addSite({ name: 'Depot' })
  const path = `/sites/${depot.id}`
  const [LABEL, BRIDGE, UPLINK] = [10, 11, 12].map((n) => `00:00:5e:00:53:${n}`)
  const ip = '192.168.1.7'
  const seen = (mac, fields) => ({ siteId: depot.id, mac, at: 0, ...fields })
  // The phone had that address once.
  await noteClients(server.services.db, [
    seen(LABEL),
    seen(BRIDGE, { ip }),
    seen(PHONE, { ip })
  ])
  const block = (mac) =>
    owner.request('PUT', `${path}/clients/${mac}`, { blocked: true })
  await block(BRIDGE)
  const repeater = await onlineDevice(server, owner, depot, {
    serial: LABEL,
    ip
  })
  const other = await onlineDevice(server, owner, depot, {
    serial: '00:00:5e:00:53:20'
  })
  server.services.clock.advance(10_000)
  await other.report({ stations: [station(UPLINK)] })
  await repeater.report({ macs: [BRIDGE, UPLINK] })

  const { items } = await owner.get(`${path}/clients`)
  assert.deepEqual(items.map(({ mac }) => mac).sort(), [PHONE, UPLINK].sort())
  const schedule = await owner.post(`${path}/schedules`, {
    name: 'Night',
    blocks: [{ day: 2, start: '22:00', end: '23:00' }]
  })
  const refusals = [
    await block(UPLINK),
    await owner.request('POST', `${path}/clients/bulk`, {
      macs: [PHONE, UPLINK],
      scheduleProfileId: schedule.id
    })
  ]
  for (const { body } of refusals)
    assert.match(body.message, /must stay online/)
  assert.equal((await block(PHONE)).status, 200)
})
