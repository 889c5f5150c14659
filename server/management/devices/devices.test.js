import assert from 'node:assert/strict'
import { afterEach, beforeEach, test } from 'node:test'
import { createEnrolmentCode } from '#server/inventory/enrolment.js'
import { callingDevice, onlineDevice } from '#server/testing/equipment.js'
import { manualClock, startTestServer } from '#server/testing/server.js'

let server, clock, owner, site, devices
beforeEach(async () => {
  clock = manualClock()
  server = await startTestServer({ clock })
  owner = await server.signUp()
  site = await owner.addSite()
  devices = `/sites/${site.id}/devices`
})
afterEach(() => server.close())

const read = ({ id }) => owner.get(`/devices/${id}`)

test('a device goes from pending to adopting, online and offline', async () => {
  const device = await callingDevice(server, owner, site)
  assert.equal((await read(device)).status, 'pending')
  assert.equal(
    (await owner.post(`/devices/${device.id}/adopt`)).status,
    'adopting'
  )
  await device.report()
  assert.equal((await read(device)).status, 'online')
  clock.advance(600_000)
  assert.equal((await read(device)).status, 'offline')
})

test('a device that is updating counts as online, until it goes quiet', async () => {
  const device = await onlineDevice(server, owner, site)
  await server.services.equipment.noteUpdating(device, true)
  const { items } = await owner.get(`${devices}?status=online`)
  assert.equal(items[0].status, 'updating')
  assert.equal((await owner.get(`/sites/${site.id}`)).deviceCounts.online, 1)
  clock.advance(600_000)
  assert.equal((await read(device)).status, 'offline')
})

test("in CSV the last contact is in the site's time", async () => {
  await onlineDevice(server, owner, site)
  const csv = await owner.get(`${devices}?format=csv`)
  assert.match(csv, /,2027-01-05T13:00:00\+01:00\r\n$/)
})

test('a serial in any spelling adopts its pending device', async () => {
  const device = await callingDevice(server, owner, site)
  const adopted = await owner.post(devices, {
    serial: '00005E005301',
    name: 'Dock'
  })
  assert.deepEqual(
    [adopted.id, adopted.name, adopted.status],
    [device.id, 'Dock', 'adopting']
  )
  const again = await owner.request('POST', devices, {
    serial: '00-00-5e-00-53-01'
  })
  assert.match(again.body.fields.serial, /already has Dock/)
})

test('a reserved serial is adopted when it calls', async () => {
  const reserved = await owner.post(devices, { serial: '0000.5e00.5301' })
  assert.equal(reserved.reserved, true)
  await callingDevice(server, owner, site)
  const { status, model } = await read(reserved)
  assert.deepEqual([status, model], ['adopting', 'Test AP'])
})

test('a known serial with a new key waits for approval, and keeps its place', async () => {
  const original = await onlineDevice(server, owner, site)
  const reset = await callingDevice(server, owner, site)
  assert.equal(reset.id, original.id)
  assert.equal((await read(original)).awaitingApproval, true)
  assert.deepEqual(
    [(await original.identify()).approved, (await reset.identify()).approved],
    [true, false]
  )

  await owner.post(`/devices/${original.id}/adopt`)
  assert.equal(await original.identify(), null)
  assert.equal((await reset.identify()).approved, true)
})

test('a dismissed key is told to uninstall, and the device keeps its own', async () => {
  const original = await onlineDevice(server, owner, site)
  const stranger = await callingDevice(server, owner, site)
  const dismiss = `/devices/${original.id}/dismiss`

  assert.equal((await owner.post(dismiss)).awaitingApproval, false)
  assert.deepEqual(await stranger.identify(), { forgotten: true })
  assert.equal((await original.identify()).approved, true)
  assert.equal((await owner.request('POST', dismiss)).status, 409)
})

test('an install line expires after a day', async () => {
  const { db, equipment } = server.services
  const { code } = await createEnrolmentCode({
    db,
    site,
    user: owner.user,
    now: clock.now()
  })
  clock.advance(86_400_000)
  await assert.rejects(
    equipment.enrol({ code, serial: '00:00:5e:00:53:01', key: 'k' }),
    /expired/
  )
})

test('a restart is handed out once, and only while it is fresh', async () => {
  const device = await onlineDevice(server, owner, site)
  const take = async () =>
    server.services.equipment.takeCommand((await device.identify()).device)
  await owner.post(`/devices/${device.id}/restart`)
  assert.deepEqual([await take(), await take()], ['restart', null])

  await owner.post(`/devices/${device.id}/restart`)
  clock.advance(3_600_000)
  assert.equal(await take(), null)
  assert.equal(
    (await owner.request('POST', `/devices/${device.id}/restart`)).status,
    409
  )
})

test('clearing a name brings back the one that the device gives itself', async () => {
  const { id } = await onlineDevice(server, owner, site, {
    hostname: 'ap-dock'
  })
  assert.equal(
    (await owner.put(`/devices/${id}`, { name: ' Dock ' })).name,
    'Dock'
  )
  assert.equal(
    (await owner.put(`/devices/${id}`, { name: '' })).name,
    'ap-dock'
  )
})

test('a forgotten device loses its key', async () => {
  const device = await onlineDevice(server, owner, site)
  await owner.delete(`/devices/${device.id}`)
  assert.deepEqual(await device.identify(), { forgotten: true })
  assert.equal((await owner.get(devices)).total, 0)
})
