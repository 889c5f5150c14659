import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { MACS } from '../testing/estate.js'
import { startImported } from '../testing/imported.js'

const startEditing = (t) => startImported(t, { allowChanges: true })

test('nothing is changed until the owner turns changes on', async (t) => {
  const { owner, path, device, ssid, poll, writes } = await startImported(t)
  for (const [method, target, fields] of [
    ['PUT', `${path}/clients/${MACS.phone}`, { blocked: true }],
    ['PUT', `/ssids/${(await ssid('Staff')).id}`, { hidden: true }],
    ['POST', `/devices/${(await device(MACS.newAp)).id}/adopt`],
    ['POST', `/devices/${(await device(MACS.switch)).id}/restart`]
  ]) {
    const { status, body } = await owner.request(method, target, fields)
    assert.equal(status, 409)
    assert.match(body.message, /turn on changes/)
  }
  await poll(2)
  assert.deepEqual(writes(), [])
})

test('a client is renamed, blocked and unblocked in UniFi', async (t) => {
  const { cafe, owner, path, poll, client, eventsOf } = await startEditing(t)
  await owner.put(`${path}/clients/${MACS.phone}`, {
    name: 'Bar phone',
    blocked: true
  })
  const [, user] = cafe.users
  assert.deepEqual([user.name, user.blocked], ['Bar phone', true])
  await poll(2)
  const events = await eventsOf(MACS.phone)
  assert.deepEqual(
    events.map(({ type }) => type),
    ['connect', 'blocked', 'disconnect']
  )
  assert.equal(events[2].cause.code, 'blocked')

  await owner.post(`${path}/clients/bulk`, {
    macs: [MACS.phone],
    blocked: false
  })
  await poll(2)
  const { online, blocked, name } = await client(MACS.phone)
  assert.deepEqual([online, blocked, name], [true, false, 'Bar phone'])
})

test('an edit that names an unknown profile does not reach UniFi', async (t) => {
  const { cafe, owner, path } = await startEditing(t)
  const before = structuredClone(cafe.users)
  const edit = { blocked: true, scheduleProfileId: randomUUID() }
  const one = await owner.request('PUT', `${path}/clients/${MACS.phone}`, edit)
  const many = await owner.request('POST', `${path}/clients/bulk`, {
    ...edit,
    macs: [MACS.phone]
  })
  assert.deepEqual([one.status, many.status], [422, 422])
  assert.deepEqual(cafe.users, before)
})

test('names and blocks made in UniFi show up', async (t) => {
  const { cafe, poll, client, device, eventsOf } = await startImported(t)
  Object.assign(cafe.users[0], { name: 'Front till', blocked: true })
  cafe.devices[1].name = 'Attic switch'
  await poll(2)
  const { name, blocked } = await client(MACS.till)
  assert.deepEqual([name, blocked], ['Front till', true])
  assert.equal((await device(MACS.switch)).name, 'Attic switch')
  assert.ok((await eventsOf(MACS.till)).some(({ type }) => type === 'blocked'))
})

test('a refusal, a dropped field or an outage answers the request, and nothing is saved', async (t) => {
  const { unifi, owner, path, client } = await startEditing(t)
  const edit = async (fields) => {
    const target = `${path}/clients/${MACS.phone}`
    const { status, body } = await owner.request('PUT', target, fields)
    return `${status} ${body.message}`
  }
  unifi.drops = 'name'
  assert.match(await edit({ name: 'Bar phone' }), /^409 .*did not keep/)
  unifi.viewOnly = true
  assert.match(await edit({ blocked: true }), /^409 .*may only view/)
  await unifi.close()
  assert.match(await edit({ blocked: true }), /^502 Controller unreachable/)
  const { name, blocked } = await client(MACS.phone)
  assert.deepEqual([name, blocked], [null, false])
})

test('a discovered device is adopted, and an undiscovered one is not reserved', async (t) => {
  const { owner, path, poll, device, list } = await startEditing(t)
  const add = (serial) =>
    owner.request('POST', `${path}/devices`, { serial, name: 'Loft AP' })
  assert.match(
    (await add('02:55:00:00:00:99')).body.message,
    /has not discovered/
  )
  assert.equal((await add(MACS.newAp)).body.status, 'adopting')
  await poll(2)
  const { status, name } = await device(MACS.newAp)
  assert.deepEqual([status, name], ['online', 'Loft AP'])
  assert.equal((await list('devices')).length, 5)
})

test('a device is renamed and restarted in UniFi, and removed only there', async (t) => {
  const { cafe, owner, poll, device, eventsOf } = await startEditing(t)
  const item = `/devices/${(await device(MACS.counterAp)).id}`
  await owner.put(item, { name: 'Bar AP' })
  assert.equal(cafe.devices[2].name, 'Bar AP')

  await owner.post(`${item}/restart`)
  await poll()
  const drop = (await eventsOf(MACS.till)).find(({ cause }) => cause)
  assert.equal(drop.cause.code, 'apRestarted')
  assert.match((await owner.request('DELETE', item)).body.message, /in UniFi/)
})

test('a host to ping, which UniFi would not use, is refused', async (t) => {
  const { owner, path } = await startEditing(t)
  const { status } = await owner.request('PUT', path, {
    probeHost: '127.0.0.1'
  })
  assert.equal(status, 409)
})
