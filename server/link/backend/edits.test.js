import assert from 'node:assert/strict'
import { test } from 'node:test'
import { pairingCredentials } from '#server/link/on-site/testing/backend.js'
import { callingDevice } from '#server/testing/equipment.js'
import { assertSame, startLinked } from './testing/linked.js'

const PASSWORD = 'open sesame'
const SERIAL = '00:00:5e:00:53:42'

async function deploy({ api, path }, name, fields) {
  const ssid = await api.post(`${path}/ssids`, {
    name,
    password: PASSWORD,
    ...fields
  })
  return api.post(`/ssids/${ssid.id}/deploy`)
}

const bySerial = async (end) =>
  (await end.list('/devices')).find(({ serial }) => serial === SERIAL)

async function pairAgain({ owner, operator, controller, sync }) {
  const credentials = await pairingCredentials(operator)
  await owner.put(`/controllers/${controller.id}`, { credentials })
  return sync()
}

test('an import brings the configuration, and changes nothing on a device', async (t) => {
  let version
  const versionOn = async ({ services }) =>
    (await services.db('sites').first()).configVersion
  const linked = await startLinked(t, {
    clients: [{ kind: 'till' }],
    async before({ operator, simulated, onSite }) {
      const path = `/sites/${simulated.id}`
      await deploy({ api: operator, path }, 'Staff')
      await operator.put(path, { probeHost: '192.0.2.1' })
      await operator.put(`${path}/clients/${simulated.clients[0].mac}`, {
        name: 'Till',
        blocked: true
      })
      await simulated.step(40)
      version = await versionOn(onSite)
    }
  })
  await linked.run()
  const { ssids, clients } = await assertSame(linked)
  assert.deepEqual(
    [ssids[0].password, ssids[0].deployState],
    [PASSWORD, 'deployed']
  )
  assert.deepEqual([clients[0].name, clients[0].blocked], ['Till', true])
  assert.equal((await linked.here.read()).probeHost, '192.0.2.1')
  assert.equal(await versionOn(linked.onSite), version)
})

test('a deploy passes through to the devices, and its result comes back', async (t) => {
  const linked = await startLinked(t)
  const { here, simulated, run } = linked
  // It looks like an id, and must not be translated as one.
  const password = 'a3bb189e-8bf9-3888-9912-ace4e6543002'
  const { id } = await deploy(here, 'Staff', { password })
  await run(40)
  const till = simulated.addClient({ kind: 'till', ssid: 'Staff' })
  simulated.stage.join(till)
  await run()

  const { deployState, deployment } = await here.ssid('Staff')
  assert.deepEqual([deployState, deployment.applied], ['deployed', 2])
  assert.equal((await here.read(`/clients/${till.mac}`)).ssidId, id)
  assert.equal((await assertSame(linked)).ssids[0].password, password)

  simulated.device('Back').deployFailure = 'No space left'
  await deploy(here, 'Guests')
  await run(40)
  const failed = (await here.ssid('Guests')).deployment.devices.find(
    ({ state }) => state === 'failed'
  )
  assert.deepEqual([failed.name, failed.reason], ['Back', 'No space left'])
})

test('a block drops the client once, and names the person at the backend', async (t) => {
  const linked = await startLinked(t, { clients: [{ kind: 'till' }] })
  const { here, owner, simulated, run } = linked
  const client = `${here.path}/clients/${simulated.clients[0].mac}`
  await owner.put(client, { blocked: true, name: 'Till' })
  await run(40)

  const [drop] = await here.events('range=1h&type=disconnect')
  assert.match(drop.cause.text, /Backend owner/)
  assert.equal((await here.events('range=1h&type=blocked')).length, 1)
  await owner.put(client, { blocked: false, name: null })
  await run()
  assert.equal((await assertSame(linked)).clients[0].blocked, false)
})

test('edits wait while the link is down, and all arrive on its return', async (t) => {
  const linked = await startLinked(t)
  const { here, there, owner, relay, simulated, sync, run } = linked
  const [first, second] = [await deploy(here, 'One'), await deploy(here, 'Two')]
  const back = await here.device('Back')
  await run(40)
  await relay.cut()
  await owner.post(`/devices/${back.id}/restart`)
  await simulated.skip(360)

  await deploy(here, 'Staff')
  await owner.delete(`/ssids/${first.id}`)
  await owner.put(`/ssids/${second.id}`, { name: 'One' })
  await owner.put(`/devices/${back.id}`, { name: 'Yard' })
  await owner.put(here.path, { name: 'Depot', timezone: 'Europe/Paris' })
  assert.equal((await sync()).status, 'offline')
  const { deployment } = await here.ssid('Staff')
  assert.deepEqual(
    deployment.devices.map(({ state }) => state),
    ['pending', 'pending']
  )

  await relay.restore()
  await run(60)
  const { ssids, events } = await assertSame(linked)
  assert.deepEqual(
    ssids.map(({ name, deployState }) => [name, deployState]),
    [
      ['One', 'draft'],
      ['Staff', 'deployed']
    ]
  )
  assert.equal((await there.read()).name, 'Depot')
  assert.ok(await there.device('Yard'))
  assert.ok(
    !events.some(({ type }) => type === 'restart'),
    'a stale restart lapses'
  )
})

test('devices are adopted, approved, turned away, restarted and forgotten through the controller', async (t) => {
  const linked = await startLinked(t)
  const { here, there, owner, operator, onSite, simulated, sync, run } = linked
  const enrol = () =>
    callingDevice(onSite, operator, simulated, { serial: SERIAL })

  const { installLine } = await owner.post(`${here.path}/enrolment`)
  assert.ok(installLine.includes(onSite.deviceUrl))

  const device = await enrol()
  await sync()
  const { id, status } = await bySerial(here)
  assert.equal(status, 'pending')
  await owner.post(`/devices/${id}/adopt`)
  await sync()
  assert.equal((await device.identify()).device.adoption, 'adopted')

  const seen = await enrol()
  await sync()
  await linked.relay.cut()
  await owner.post(`/devices/${id}/adopt`)
  const later = await enrol()
  await linked.relay.restore()
  await sync()
  assert.equal(await seen.identify(), null)
  assert.equal(
    (await later.identify()).approved,
    false,
    'only the key that was seen'
  )
  await owner.post(`/devices/${id}/adopt`)
  await sync()
  assert.equal((await later.identify()).approved, true)
  assert.equal(
    await linked.backend.services.equipment.identify(later.key),
    null
  )

  const stranger = await enrol()
  await sync()
  await owner.post(`/devices/${id}/dismiss`)
  await sync()
  assert.deepEqual(await stranger.identify(), { forgotten: true })

  await owner.delete(`/devices/${id}`)
  await owner.post(`/devices/${(await here.device('Back')).id}/restart`)
  await run(150)
  assert.deepEqual(await later.identify(), { forgotten: true })
  assert.equal(await bySerial(there), undefined)
  const [restart] = await here.events('range=1h&type=restart')
  assert.equal(restart.apName, 'Back')

  const reserved = await owner.post(`${here.path}/devices`, {
    serial: SERIAL,
    name: 'Loft'
  })
  await sync()
  await (await enrol()).report()
  await sync()
  const { name, status: now } = await owner.get(`/devices/${reserved.id}`)
  assert.deepEqual([name, now], ['Loft', 'online'])
  await assertSame(linked)
})

test('the controller shows who manages it, refuses edits, and takes over on unlink', async (t) => {
  const linked = await startLinked(t)
  const { here, there, operator, backend, simulated, sync, run } = linked
  await deploy(here, 'Staff')
  await run(40)
  const edit = async () =>
    operator.request('PUT', `/ssids/${(await there.ssid('Staff')).id}`, {
      hidden: true
    })

  const refused = await edit()
  const name = new URL(backend.deviceUrl).host
  assert.equal(refused.status, 409)
  assert.ok(refused.body.message.includes(`managed from ${name}`))
  const link = (await operator.get('/server/link')).backend
  assert.deepEqual([link.name, link.sites.length], [name, 1])

  await operator.delete('/server/link')
  assert.equal((await sync()).status, 'unauthorized')
  assert.equal((await there.ssid('Staff')).deployState, 'deployed')
  assert.equal((await edit()).status, 200)
  assert.match((await here.read()).limits['wifi.edit'], /has been unlinked/)

  await simulated.step(30)
  assert.equal((await pairAgain(linked)).status, 'online')
  assert.equal((await assertSame(linked)).ssids[0].hidden, true)
})

test('pairing again keeps waiting edits if nobody took over', async (t) => {
  const linked = await startLinked(t)
  await linked.relay.cut()
  await deploy(linked.here, 'Staff')
  await linked.operator.delete('/server/link')
  await linked.relay.restore()
  await pairAgain(linked)
  await linked.run(40)
  assert.equal((await assertSame(linked)).ssids[0].deployState, 'deployed')
})

test('a site that was removed on site keeps its history here, and refuses edits', async (t) => {
  const linked = await startLinked(t)
  const { here, there, operator } = linked
  await operator.delete('/server/link')
  await operator.delete(there.path)
  assert.equal((await pairAgain(linked)).status, 'online')
  const { status, body } = await here.api.request(
    'POST',
    `${here.path}/ssids`,
    { name: 'Staff', password: PASSWORD }
  )
  assert.equal(status, 409)
  assert.match(body.message, /controller no longer has it/)
  const moved = await here.api.request('PUT', here.path, { country: 'NO' })
  assert.equal(moved.status, 409)
  assert.equal((await here.list('/devices')).length, 4)
  await here.api.delete(here.path)
})

test('removing the site or the controller at the backend leaves the site running', async (t) => {
  const { here, there, owner, operator, controller, sync } =
    await startLinked(t)
  await owner.delete(here.path)
  await sync()
  const { limits, deviceCounts } = await there.read()
  assert.deepEqual([limits, deviceCounts.online], [{}, 4])

  await owner.delete(`/controllers/${controller.id}`)
  assert.deepEqual(await operator.get('/server/link'), { backend: null })
})

test('a backend that is back from a backup still gets its edits applied', async (t) => {
  const linked = await startLinked(t)
  await deploy(linked.here, 'Staff')
  await deploy(linked.here, 'Guests')
  await linked.run(40)
  const { db } = linked.backend.services
  await db('ssids').where({ name: 'Guests' }).delete()
  await db('sites').update({ configVersion: 1 })
  await linked.run(40)
  assert.equal((await assertSame(linked)).ssids.length, 1)
})
