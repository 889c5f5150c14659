import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR } from '#rules/time.js'
import { MACS } from '../testing/estate.js'
import { startImported } from '../testing/imported.js'

const ON = { network: true, client: true }
const OFF = { network: false, client: false }

/** It is Tuesday noon at the site, and this ends an hour into the downtime. */
async function startInDowntime(t) {
  const imported = await startImported(t, { allowChanges: true })
  const { owner, path, cafe, clock, ssid, poll } = imported
  const { id: scheduleProfileId } = await owner.post(`${path}/schedules`, {
    name: 'Siesta',
    blocks: [{ day: 2, start: '13:00', end: '15:00' }]
  })
  await owner.put(`/ssids/${(await ssid('Staff')).id}`, { scheduleProfileId })
  await owner.put(`${path}/clients/${MACS.television}`, { scheduleProfileId })
  const inUnifi = () => ({
    network: cafe.wlans[0].enabled,
    client: !cafe.users[2].blocked
  })
  await poll()
  assert.deepEqual(inUnifi(), ON)
  clock.advance(2 * HOUR)
  await poll(3)
  assert.deepEqual(inUnifi(), OFF)
  return { ...imported, inUnifi }
}

test('downtime ends on time after a restart, and never reads as a block or a pause', async (t) => {
  const { server, clock, poll, inUnifi, client, ssid } =
    await startInDowntime(t)
  assert.equal((await client(MACS.television)).blocked, false)
  assert.equal((await ssid('Staff')).readOnly, null)

  await server.stop()
  clock.advance(HOUR)
  await server.start()
  await poll()
  assert.deepEqual(inUnifi(), ON)
})

test('a client blocked during its downtime stays blocked after it', async (t) => {
  const { owner, path, clock, poll, inUnifi } = await startInDowntime(t)
  await owner.put(`${path}/clients/${MACS.television}`, { blocked: true })
  clock.advance(HOUR)
  await poll()
  assert.deepEqual(inUnifi(), { network: true, client: false })
})

test('a switch that UniFi refuses is shown and tried again', async (t) => {
  const { unifi, clock, poll, inUnifi, ssid } = await startInDowntime(t)
  unifi.viewOnly = true
  clock.advance(HOUR)
  await poll()
  assert.match((await ssid('Staff')).failure, /schedule could not switch/)
  unifi.viewOnly = false
  await poll()
  assert.deepEqual([inUnifi(), (await ssid('Staff')).failure], [ON, null])
})

const LETTING_GO = {
  'changes are turned off': ({ owner, controllerPath }) =>
    owner.put(controllerPath, { allowChanges: false }),
  'the site is removed': ({ owner, path }) => owner.delete(path),
  'the controller is removed': ({ owner, controllerPath }) =>
    owner.delete(controllerPath)
}

for (const [when, letGo] of Object.entries(LETTING_GO)) {
  test(`nothing is left off when ${when}`, async (t) => {
    const imported = await startInDowntime(t)
    await letGo(imported)
    await imported.sync()
    assert.deepEqual(imported.inUnifi(), ON)
  })
}
