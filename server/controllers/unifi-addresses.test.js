import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startUnifi } from '#server/drivers/unifi/testing/stand-in.js'
import { startBackend } from './testing/backend.js'
import { importSites, linkController } from './testing/link.js'
import { startRelay } from './testing/relay.js'

async function linkUnifi(t, isConsole) {
  const { clock, server, owner } = await startBackend(t)
  async function start() {
    const unifi = await startUnifi({ clock, isConsole, historyHours: 0 })
    t.after(() => unifi.close())
    return unifi
  }
  const unifi = await start()
  const relay = await startRelay(t, unifi.port)
  const { controller, sites } = await linkController(owner, {
    port: relay.port,
    credentials: unifi.credentials
  })
  const [site] = await importSites(owner, controller, [sites[0].key])
  const path = `/controllers/${controller.id}`
  async function sync() {
    clock.advance(60_000)
    await server.services.controllers.sync(controller.id)
    return owner.get(path)
  }
  return { owner, unifi, relay, site, path, start, sync }
}

test('a factory certificate is pinned, and another at that address is sent nothing', async (t) => {
  const { relay, start, sync } = await linkUnifi(t, true)
  await relay.cut()
  await sync()
  await relay.restore()
  assert.equal((await sync()).status, 'online')

  const reinstalled = await start()
  await relay.cut()
  await sync()
  await relay.restore(reinstalled.port)
  const { status, problem } = await sync()
  assert.deepEqual(
    [status, problem.kind, reinstalled.requests],
    ['unauthorized', 'certificate', []]
  )
})

test('a classic controller moves to another host and port, keeping names and history', async (t) => {
  const { owner, unifi, relay, site, path, sync } = await linkUnifi(t, false)
  const sitePath = `/sites/${site.id}`
  const points = async () =>
    (await owner.get(`${sitePath}/telemetry?range=1h`)).points
  await owner.put(sitePath, { name: 'Renamed here' })
  await sync()
  await sync()
  const [first] = await points()
  assert.ok(first)
  await relay.cut()
  assert.equal((await sync()).status, 'offline')

  await owner.put(path, { host: `https://localhost:${unifi.port}/manage` })
  const { status, host, port, sites } = await sync()
  assert.deepEqual([status, host, port], ['online', 'localhost', unifi.port])
  assert.deepEqual(sites, [{ id: site.id, name: 'Renamed here' }])
  assert.deepEqual((await points())[0], first)
})

test('another UniFi at the new address brings a warning', async (t) => {
  const { owner, path, start } = await linkUnifi(t, true)
  const { port } = await start()
  const { fingerprint } = (await owner.request('PUT', path, { port })).body
  const { status, body } = await owner.request('PUT', path, {
    port,
    fingerprint
  })
  assert.deepEqual([status, body.needs], [409, 'confirmation'])
})
