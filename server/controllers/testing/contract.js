// What every driver must do, tested through the API against its own equipment.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { SITE_EDITS } from '#rules/roles.js'
import { capabilitiesSchema } from '#server/contracts/capabilities.js'
import { assertFits } from '#server/contracts/testing/check.js'
import { manualClock, startTestServer } from '#server/testing/server.js'
import { importSites, linkController } from './link.js'
import { startRelay } from './relay.js'

/**
 * Registers the shared tests. `start(t, { clock })` starts a controller on
 * loopback with two or more sites, the first with a device, and resolves with
 * `{ product, port, credentials(), wrongCredentials, revoke() }`.
 */
export function driverContract(start) {
  async function setUp(t) {
    const clock = manualClock()
    const server = await startTestServer({ clock })
    t.after(() => server.close())
    const remote = await start(t, { clock })
    const relay = await startRelay(t, remote.port)
    return { clock, server, remote, relay, owner: await server.signUp() }
  }

  async function linked(t) {
    const parts = await setUp(t)
    const { clock, server, remote, relay, owner } = parts
    const { controller, sites: offered } = await linkController(owner, {
      port: relay.port,
      credentials: await remote.credentials()
    })
    const [site] = await importSites(owner, controller, [offered[0].key])
    const path = `/controllers/${controller.id}`

    async function sync() {
      clock.advance(60_000)
      await server.services.controllers.sync(controller.id)
      return owner.get(path)
    }
    async function serialsOf({ id }) {
      const { items } = await owner.get(`/sites/${id}/devices`)
      return items.map(({ serial }) => serial).sort()
    }
    await sync()
    return { ...parts, controller, offered, site, path, sync, serialsOf }
  }

  test('is recognised on any port, and takes only the right credentials', async (t) => {
    const { owner, remote, relay } = await setUp(t)
    const address = { host: '127.0.0.1', port: relay.port, name: 'Back office' }
    const add = (answers) =>
      owner.request('POST', '/controllers', { ...address, ...answers })

    const { status, body } = await add()
    assert.deepEqual(
      [status, body.needs, body.product],
      [428, 'fingerprint', remote.product]
    )
    const { fingerprint } = body
    assert.equal((await add({ fingerprint })).body.needs, 'credentials')

    const refused = await add({
      fingerprint,
      credentials: remote.wrongCredentials
    })
    assert.deepEqual(
      [refused.status, refused.body.controller.status],
      [422, 'unauthorized']
    )

    const added = await add({
      fingerprint,
      credentials: await remote.credentials()
    })
    assert.deepEqual(
      [added.status, added.body.controller?.status],
      [201, 'online']
    )
    assert.match(added.body.controller.version, /^\d+\.\d+/)
    assert.ok(added.body.sites.length >= 2)
  })

  test('imports the chosen site with its devices, once, and touches no other', async (t) => {
    const { owner, controller, offered, site, sync, serialsOf } =
      await linked(t)
    const own = await owner.addSite()
    const serials = await serialsOf(site)
    assert.equal(site.name, offered[0].name)
    assert.ok(serials.length > 0)

    const [again] = await importSites(owner, controller, [offered[0].key])
    assert.equal((await sync()).status, 'online')
    assert.equal(again.id, site.id)
    assert.deepEqual(await serialsOf(site), serials)
    assert.deepEqual(await serialsOf(own), [])
    assert.equal((await owner.get('/sites')).total, 2)
  })

  test('names its limits by known permissions, and gives one for all that it cannot apply', async (t) => {
    const { owner, site, path } = await linked(t)
    const { limits, capabilities } = await owner.get(`/sites/${site.id}`)
    assertFits(capabilitiesSchema, capabilities)
    assert.deepEqual((await owner.get(path)).capabilities, capabilities)
    assert.deepEqual(
      Object.keys(limits).filter((key) => !SITE_EDITS.includes(key)),
      []
    )
    assert.deepEqual(
      ['filters', 'firewall', 'vpn', 'ports'].filter(
        (name) => !capabilities[name] && !limits[`${name}.edit`]
      ),
      []
    )
  })

  test('goes offline when the link is cut, and returns by itself', async (t) => {
    const { owner, relay, path, sync } = await linked(t)
    await relay.cut()
    const away = await sync()
    assert.equal(away.status, 'offline')
    assert.equal(
      away.problem.message,
      `Controller unreachable at 127.0.0.1:${relay.port}`
    )

    await relay.restore()
    assert.equal((await sync()).status, 'online')
    const { items } = await owner.get(`${path}/outages`)
    assert.deepEqual(
      items.map(({ kind, to }) => [kind, to !== null]),
      [['unreachable', true]]
    )
  })

  test('moves to another port while offline, keeping its sites', async (t) => {
    const { owner, remote, relay, path, site, sync, serialsOf } =
      await linked(t)
    const serials = await serialsOf(site)
    await relay.cut()
    await sync()

    const { port } = await startRelay(t, remote.port)
    await owner.put(path, { port })
    const moved = await sync()
    assert.deepEqual(
      [moved.status, moved.port, moved.sites[0].id],
      ['online', port, site.id]
    )
    assert.deepEqual(await serialsOf(site), serials)
  })

  test('is unauthorized once its credentials are revoked', async (t) => {
    const { remote, sync } = await linked(t)
    await remote.revoke()
    const { status, problem } = await sync()
    assert.deepEqual([status, problem?.kind], ['unauthorized', 'credentials'])
  })

  test('stops syncing a site that is removed', async (t) => {
    const { owner, site, sync } = await linked(t)
    await owner.delete(`/sites/${site.id}`)
    const { status, sites } = await sync()
    assert.deepEqual([status, sites], ['online', []])
    assert.equal((await owner.get('/sites')).total, 0)
  })

  test('leaves its sites behind when removed, and can be added again', async (t) => {
    const { owner, remote, relay, path, offered, site, serialsOf, server } =
      await linked(t)
    const serials = await serialsOf(site)
    await owner.delete(path)
    const kept = await owner.get(`/sites/${site.id}`)
    assert.deepEqual([kept.controller, kept.limits], [null, {}])
    assert.deepEqual(await serialsOf(site), serials)

    const { controller } = await linkController(owner, {
      port: relay.port,
      credentials: await remote.credentials()
    })
    const [again] = await importSites(owner, controller, [offered[0].key])
    await server.services.controllers.sync(controller.id)
    assert.equal(
      (await owner.get(`/controllers/${controller.id}`)).problem,
      null
    )
    assert.deepEqual(await serialsOf(again), serials)
  })
}
