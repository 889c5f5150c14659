import assert from 'node:assert/strict'
import { test } from 'node:test'
import tls from 'node:tls'
import { freePort } from '#server/testing/ports.js'
import { startBackend } from './testing/backend.js'
import { API_KEY, startPlainController } from './testing/plain-controller.js'
import { startRelay } from './testing/relay.js'

const credentials = { apiKey: API_KEY }
const hasCredential = ({ credential }) => credential

test('a changed certificate gets no credential until it is approved', async (t) => {
  const { owner, addPlain } = await startBackend(t)
  const { plain, controller, path, sync } = await addPlain()
  await plain.stop()
  await plain.start()
  await sync()
  assert.equal(
    (await sync()).status,
    'online',
    'the pin holds over a new connection'
  )

  await plain.replaceCertificate()
  plain.requests = []
  await sync()
  const { status, problem } = await sync()
  assert.deepEqual(
    [status, problem.kind, plain.requests],
    ['unauthorized', 'certificate', []]
  )

  const asked = await owner.request('POST', `${path}/retry`, {})
  assert.deepEqual([asked.status, asked.body.needs], [428, 'fingerprint'])
  assert.notEqual(asked.body.fingerprint, controller.fingerprint)
  assert.deepEqual(plain.requests.filter(hasCredential), [])

  await owner.post(`${path}/retry`, { fingerprint: asked.body.fingerprint })
  assert.equal((await sync()).status, 'online')
})

test('a publicly trusted certificate in place of the pinned one needs approval too, once', async (t) => {
  const { owner, addPlain } = await startBackend(t)
  const { plain, path, sync } = await addPlain()
  const { connect } = tls
  t.mock.method(tls, 'connect', (options) => {
    const socket = connect(options)
    return socket.once('secureConnect', () => (socket.authorized = true))
  })
  // The first sync after a restart may still meet the closed socket.
  const syncAfterReplacing = async () => {
    await plain.replaceCertificate()
    plain.requests.length = 0
    await sync()
    return sync()
  }
  assert.equal((await syncAfterReplacing()).status, 'unauthorized')
  assert.deepEqual(plain.requests, [])

  const { status, body } = await owner.request('POST', `${path}/retry`, {})
  assert.deepEqual([status, body.needs], [428, 'fingerprint'])
  await owner.post(`${path}/retry`, { fingerprint: body.fingerprint })
  const renewed = await syncAfterReplacing()
  assert.deepEqual([renewed.status, renewed.fingerprint], ['online', null])
})

test('refused credentials are not sent again until the owner gives new ones', async (t) => {
  const { owner, addPlain } = await startBackend(t)
  const { plain, site, path, sync } = await addPlain()
  plain.apiKey = 'a newer key'
  assert.equal((await sync()).status, 'unauthorized')
  assert.equal(
    (await owner.get(`/sites/${site.id}`)).problems[0].code,
    'controllerUnauthorized'
  )
  plain.requests = []
  await sync()
  assert.deepEqual(plain.requests, [])

  await owner.put(path, { credentials: { apiKey: plain.apiKey } })
  assert.equal((await sync()).status, 'online')
  const [event] = (await owner.get('/audit')).items
  assert.deepEqual(
    [event.action, event.detail.changes],
    ['controller.update', { credentials: { secret: true } }]
  )
})

test('a failed edit leaves a working controller as it was', async (t) => {
  const { owner, addPlain } = await startBackend(t)
  const { controller, path, sync } = await addPlain()
  assert.equal(
    (await owner.request('PUT', path, { port: await freePort() })).status,
    502
  )
  assert.equal(
    (await owner.request('PUT', path, { credentials: { apiKey: 'mistyped' } }))
      .status,
    422
  )
  const { status, port } = await sync()
  assert.deepEqual([status, port], ['online', controller.port])
})

test('an offline controller can be renamed, and given the address it will return at', async (t) => {
  const { owner, addPlain } = await startBackend(t)
  const { plain, site, path, read, sync } = await addPlain()
  await plain.stop()
  await sync()
  assert.equal(
    (await owner.put(path, { ...(await read()), name: 'Attic' })).name,
    'Attic'
  )
  assert.equal(
    (await owner.request('PUT', path, { name: 'Stale', revision: 1 })).status,
    409
  )

  const port = await freePort()
  const early = await owner.request('PUT', path, { port })
  assert.deepEqual([early.status, early.body.controller.port], [502, port])
  await plain.start(port)
  await sync()
  const { status, sites } = await sync()
  assert.deepEqual([status, sites], ['online', [{ id: site.id, name: 'Shop' }]])
})

test('a controller can be sent back whole, with or without a fingerprint', async (t) => {
  const { owner, addPlain } = await startBackend(t)
  const { controller, path } = await addPlain()
  for (const fingerprint of [null, controller.fingerprint]) {
    const saved = await owner.put(path, {
      ...(await owner.get(path)),
      fingerprint,
      name: 'Renamed'
    })
    assert.deepEqual(
      [saved.name, saved.fingerprint],
      ['Renamed', controller.fingerprint]
    )
  }
  const stale = await owner.request('PUT', path, controller)
  assert.deepEqual(
    [stale.status, stale.body.current.fingerprint],
    [409, controller.fingerprint]
  )
})

test('a different controller at the new address needs confirming', async (t) => {
  const { owner, addPlain } = await startBackend(t)
  const { controller, path, read } = await addPlain()
  const { port } = await startPlainController(t)
  const { fingerprint } = (await owner.request('PUT', path, { port })).body

  const warned = await owner.request('PUT', path, {
    port,
    fingerprint,
    credentials
  })
  assert.deepEqual([warned.status, warned.body.needs], [409, 'confirmation'])
  assert.equal((await read()).port, controller.port)

  const moved = await owner.put(path, {
    port,
    fingerprint,
    credentials,
    confirmDifferent: true
  })
  assert.deepEqual(
    [moved.port, moved.status, moved.sites.length],
    [port, 'online', 1]
  )
})

test('stored credentials do not go to another host with another certificate', async (t) => {
  const { owner, addPlain } = await startBackend(t)
  const { path } = await addPlain()
  const stranger = await startPlainController(t)
  const address = { host: 'localhost', port: stranger.port }
  const { fingerprint } = (await owner.request('PUT', path, address)).body
  assert.equal(
    (await owner.request('PUT', path, { ...address, fingerprint })).body.needs,
    'credentials'
  )
  assert.deepEqual(stranger.requests.filter(hasCredential), [])
})

test('a controller that comes back as another is not synced', async (t) => {
  const { addPlain } = await startBackend(t)
  const { plain, sync } = await addPlain()
  await plain.stop()
  await sync()
  Object.assign(plain, { identity: 'another', requests: [] })
  await plain.start()
  const { status, problem } = await sync()
  assert.deepEqual(
    [status, problem.kind, plain.syncs()],
    ['unauthorized', 'identity', []]
  )
})

test("one controller cannot take another's address", async (t) => {
  const { owner, addPlain } = await startBackend(t)
  const [first, second] = [await addPlain(), await addPlain({ name: 'Attic' })]
  const { port } = await startRelay(t, second.plain.port)
  const { fingerprint } = second.controller
  for (const edit of [{ port: second.plain.port }, { port, fingerprint }]) {
    const { status, body } = await owner.request('PUT', first.path, edit)
    assert.equal(status, 409)
    assert.match(body.message, /Attic/)
  }
})

test('what a site cannot do is refused with the reason, until changes are on', async (t) => {
  const { owner, server, addPlain } = await startBackend(t)
  const { site, path } = await addPlain()
  const addSsid = (name) =>
    owner.request('POST', `/sites/${site.id}/ssids`, {
      name,
      password: '12345678'
    })
  assert.deepEqual(
    [site.limits, site.capabilities.filters, site.capabilities.vpn],
    [{ 'wifi.edit': 'Plain is read-only' }, true, false]
  )
  const { status, body } = await addSsid('Staff')
  assert.deepEqual([status, body.message], [409, 'Plain is read-only'])
  assert.equal(
    (await owner.request('POST', `/sites/${site.id}/enrolment`, {})).status,
    409
  )

  await owner.put(path, { allowChanges: true })
  assert.equal((await addSsid('Staff')).status, 201)

  await server.services.db('sites').update({ managedFrom: 'Head office' })
  assert.match(
    (await addSsid('Guests')).body.message,
    /managed from Head office/
  )
  assert.equal((await owner.get(`/sites/${site.id}/ssids`)).total, 1)
})

test('removing tells the controller if it can, and keeps the sites either way', async (t) => {
  const { owner, addPlain } = await startBackend(t)
  const [reached, away] = [await addPlain(), await addPlain()]
  await away.plain.stop()
  await owner.delete(reached.path)
  await owner.delete(away.path)
  assert.equal(reached.plain.requests.at(-1).url, '/release')
  assert.equal((await owner.get('/controllers')).total, 0)
  assert.deepEqual(
    (await owner.get('/sites')).items.map((site) => site.controller),
    [null, null]
  )
})

test('a controller that has no install lines is not asked for one, even while it is away', async (t) => {
  const { owner, addPlain } = await startBackend(t)
  const { plain, site, sync } = await addPlain()
  await plain.stop()
  await sync()
  const path = `/sites/${site.id}/enrolment`
  const { status, body } = await owner.request('POST', path, {})
  assert.deepEqual(
    [status, body.message],
    [409, "This site's devices are set up with its own controller"]
  )
})
