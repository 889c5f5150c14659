import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startSimulation } from './testing/site.js'

const MINUTE = 60_000

/** Joins clients only once the server is watching, so that it can see every byte. */
function joinClients(site, kinds) {
  const clients = kinds.map((kind) => site.addClient({ kind }))
  for (const client of clients) site.stage.join(client)
  return clients
}

const LAYOUTS = {
  'a router, a switch and access points': {
    devices: ['router', 'switch', 'wifi6', 'wifi7'],
    clients: ['laptop', 'tv', 'phone', 'camera']
  },
  'a router with radios of its own': {
    devices: ['wifiRouter', 'wifi6e'],
    clients: ['laptop', 'tv', 'phone', 'till', 'nas']
  },
  'access points alone': {
    devices: ['wifi6', 'wifi6e'],
    clients: ['laptop', 'tv', 'phone']
  }
}

for (const [layout, { devices, clients }] of Object.entries(LAYOUTS)) {
  test(`traffic is counted once with ${layout}`, async (t) => {
    const { site, read, bytesOf } = await startSimulation(t, {
      devices: devices.map((kind) => ({ kind }))
    })
    const [laptop, tv] = joinClients(site, clients)
    for (const ap of site.world.accessPoints()) {
      site.stage.roam(laptop, { ap })
      await site.step(120)
    }

    assert.ok(tv.total.rxBytes > 10 * tv.total.txBytes)
    assert.deepEqual(await bytesOf(tv), tv.total)
    assert.deepEqual(await bytesOf(laptop), laptop.total)
    assert.deepEqual(await bytesOf(site), site.world.total)
    assert.equal((await read(site)).clientCount, clients.length)
  })
}

test('after two hours without the server, events have their true times and totals match', async (t) => {
  const { site, clock, read, eventsOf, bytesOf } = await startSimulation(t)
  const [laptop, till, phone] = joinClients(site, ['laptop', 'till', 'phone'])
  site.stage.roam(laptop, { ap: site.device('Front') })
  site.stage.roam(phone, { ap: site.device('Front') })
  site.device('Front').clockErrorMs = -3 * 365 * 24 * 60 * MINUTE
  await site.step(60)

  const cutAt = clock.now()
  const staged = [
    ['roam', 17.3, () => site.stage.roam(laptop, { ap: site.device('Back') })],
    ['disconnect', 48.9, () => site.stage.leave(laptop)],
    ['connect', 95.05, () => site.stage.join(laptop)]
  ]
  for (const [, minutes, action] of staged) {
    site.world.at(cutAt + minutes * MINUTE, action)
  }
  site.stage.loseServer()
  await site.skip(2 * 3600)
  assert.equal((await read(site)).deviceCounts.online, 0)
  site.stage.regainServer()
  await site.step(20)

  const events = (await eventsOf(laptop)).filter(
    ({ at }) => Date.parse(at) > cutAt
  )
  assert.deepEqual(
    events.map(({ type, at }) => [type, Date.parse(at) - cutAt]),
    staged.map(([type, minutes]) => [type, Math.round(minutes * MINUTE)])
  )
  assert.deepEqual(await eventsOf(till, 'disconnect'), [])
  for (const client of [laptop, till, phone]) {
    assert.deepEqual(await bytesOf(client), client.total)
  }
  assert.deepEqual(await bytesOf(site), site.world.total)
  assert.equal((await read(site)).deviceCounts.online, site.devices.length)
})
