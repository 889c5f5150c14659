import assert from 'node:assert/strict'
import { afterEach, beforeEach, test } from 'node:test'
import { callingDevice, onlineDevice } from '#server/testing/equipment.js'
import { manualClock, startTestServer } from '#server/testing/server.js'

let server, clock, owner
beforeEach(async () => {
  clock = manualClock()
  server = await startTestServer({ clock })
  owner = await server.signUp()
})
afterEach(() => server.close())

test('a new site has no devices and no WAN status', async () => {
  const site = await owner.addSite()
  assert.deepEqual(
    [site.deviceCounts.total, site.wanStatus, site.problems],
    [0, null, []]
  )
  const { wan, devices, clientCount } = await owner.get(
    `/sites/${site.id}/dashboard`
  )
  assert.deepEqual([wan.status, devices, clientCount], [null, [], 0])
})

test('a site with no country takes that of its time zone, or of the first site', async () => {
  const countryOf = async (site) => (await owner.post('/sites', site)).country
  assert.equal(await countryOf({ name: 'A', timezone: 'Europe/Oslo' }), 'NO')
  assert.equal(await countryOf({ name: 'B' }), 'NO')
})

test('a site added by hand belongs to the built-in controller', async () => {
  const { controllerId } = await owner.addSite()
  const { kind, status } = await owner.get(`/controllers/${controllerId}`)
  assert.deepEqual([kind, status], ['cloud', 'online'])
})

test('a site from the list can be sent back whole', async () => {
  await owner.addSite()
  const [site] = (await owner.get('/sites')).items
  const saved = await owner.put(`/sites/${site.id}`, { ...site, name: 'Shop' })
  assert.equal(saved.name, 'Shop')
})

test('the board puts the worst site first, with what is wrong and since when', async () => {
  const [, waiting, partial, silent] = await Promise.all(
    ['A', 'B', 'C', 'D'].map((name) => owner.addSite({ name }))
  )
  await callingDevice(server, owner, waiting)
  await onlineDevice(server, owner, partial)
  await onlineDevice(server, owner, silent)
  clock.advance(600_000)
  await onlineDevice(server, owner, partial, { serial: '00:00:5e:00:53:02' })

  const { items } = await owner.get('/sites')
  assert.deepEqual(
    items.map(({ name, problems }) => [
      name,
      ...problems.map(({ code }) => code)
    ]),
    [
      ['D', 'noContact'],
      ['C', 'devicesOffline'],
      ['B', 'devicesPending'],
      ['A']
    ]
  )
  assert.deepEqual(
    [items[0].wanStatus, items[0].problems[0].since],
    ['down', '2027-01-05T12:00:00.000Z']
  )
})

test("removing a site ends its devices' access and keeps its audit trail", async () => {
  const site = await owner.addSite()
  const device = await onlineDevice(server, owner, site)
  await owner.delete(`/sites/${site.id}`)
  assert.deepEqual(await device.identify(), { forgotten: true })
  const { items } = await owner.get(`/audit?siteId=${site.id}`)
  assert.deepEqual(
    [items[0].action, items.at(-1).siteName],
    ['site.delete', 'Warehouse']
  )
})
