import assert from 'node:assert/strict'
import { once } from 'node:events'
import http from 'node:http'
import { test } from 'node:test'
import { freePort } from '#server/testing/ports.js'
import { startBackend } from './testing/backend.js'
import { importSites, linkController } from './testing/link.js'
import { API_KEY, startPlainController } from './testing/plain-controller.js'

const credentials = { apiKey: API_KEY }
const add = (owner, fields) =>
  owner.request('POST', '/controllers', {
    host: '127.0.0.1',
    name: 'Back office',
    ...fields
  })
const stepIn = (state, { steps }) =>
  steps.find((step) => step.state === state)?.step
const sentCredentials = (plain) =>
  plain.requests.filter(({ credential }) => credential)

test('an unreachable controller is kept as offline, once, and imports nothing', async (t) => {
  const { owner } = await startBackend(t)
  const port = await freePort()
  const [{ status, body }] = await Promise.all([
    add(owner, { port }),
    add(owner, { port })
  ])
  assert.equal(status, 502)
  assert.equal(body.message, `Controller unreachable at 127.0.0.1:${port}`)
  assert.deepEqual(
    body.steps.map(({ state }) => state),
    ['passed', 'failed', 'notRun', 'notRun', 'notRun']
  )
  assert.match(body.advice, /nothing listens on this port/)

  await add(owner, { host: ` HTTPS://127.0.0.1:${port}/manage?x=1 ` })
  const { items } = await owner.get('/controllers')
  assert.deepEqual(
    items.map((item) => [item.kind, item.status, item.port]),
    [['local', 'offline', port]]
  )
  const imported = await owner.request(
    'POST',
    `/controllers/${items[0].id}/import`,
    { keys: ['shop'] }
  )
  assert.equal(imported.status, 502)
  assert.equal((await owner.get('/sites')).total, 0)
})

test('retrying one that was never reached carries on to its sites', async (t) => {
  const { owner } = await startBackend(t)
  const plain = await startPlainController(t)
  await plain.stop()
  const { controller } = (await add(owner, { port: plain.port })).body
  await plain.start()

  const retry = `/controllers/${controller.id}/retry`
  const { fingerprint } = (await owner.request('POST', retry, {})).body
  const done = await owner.post(retry, { fingerprint, credentials })
  assert.deepEqual(
    [done.controller.id, done.controller.status, done.sites.length],
    [controller.id, 'online', 2]
  )
})

test('it asks for the fingerprint, then credentials, and sends none before approval', async (t) => {
  const { owner, server } = await startBackend(t)
  const plain = await startPlainController(t)
  const { port } = plain

  const first = await add(owner, { port, credentials })
  assert.deepEqual(
    [first.status, first.body.needs, stepIn('waiting', first.body)],
    [428, 'fingerprint', 'certificate']
  )
  assert.equal((await owner.get('/controllers')).total, 0)

  const wrong = await add(owner, {
    port,
    credentials,
    fingerprint: '0'.repeat(64)
  })
  assert.deepEqual(
    [wrong.status, wrong.body.controller.status],
    [428, 'unauthorized']
  )
  assert.deepEqual(sentCredentials(plain), [])

  const fingerprint = first.body.fingerprint.replaceAll(':', ' ').toLowerCase()
  const second = await add(owner, { port, fingerprint })
  assert.deepEqual(
    [second.status, second.body.needs, second.body.credentialKinds],
    [428, 'credentials', ['apiKey']]
  )

  const refused = await add(owner, {
    port,
    fingerprint,
    credentials: { apiKey: 'another' }
  })
  assert.deepEqual(
    [refused.status, stepIn('failed', refused.body)],
    [422, 'signIn']
  )
  assert.equal(refused.body.controller.status, 'unauthorized')

  const { status, body } = await add(owner, { port, fingerprint, credentials })
  assert.deepEqual(
    [status, body.controller.status, body.controller.version],
    [201, 'online', '1.0']
  )
  assert.deepEqual(body.sites, [
    { key: 'shop', name: 'Shop' },
    { key: 'depot', name: 'Depot', assumedCountry: 'US' }
  ])

  const stored = await server.services.db('controllers')
  assert.equal(stored.length, 1)
  assert.ok(
    !JSON.stringify([stored, body, await owner.get('/audit')]).includes(API_KEY)
  )
})

test('a failure names the step: a port without TLS, a web server that is no controller', async (t) => {
  const { owner } = await startBackend(t)
  const web = http.createServer().listen(0, '127.0.0.1')
  await once(web, 'listening')
  t.after(() => web.close())
  const noTls = await add(owner, { port: web.address().port })
  assert.deepEqual(
    [noTls.status, stepIn('failed', noTls.body)],
    [502, 'certificate']
  )
  assert.match(noTls.body.advice, /does not speak HTTPS/)

  const other = await startPlainController(t)
  other.intercept = (_request, response) =>
    response.writeHead(404).end('<html>')
  const unknown = await add(owner, { port: other.port })
  assert.deepEqual(
    [unknown.status, stepIn('failed', unknown.body)],
    [502, 'product']
  )
})

test('a redirect is not followed', async (t) => {
  const { owner } = await startBackend(t)
  const [redirecting, elsewhere] = [
    await startPlainController(t),
    await startPlainController(t)
  ]
  const location = `https://127.0.0.1:${elsewhere.port}/plain`
  redirecting.intercept = (_request, response) =>
    response.writeHead(302, { location }).end()
  assert.equal((await add(owner, { port: redirecting.port })).status, 502)
  assert.deepEqual(elsewhere.requests, [])
})

test('a server does not link to itself', async (t) => {
  const { owner, server } = await startBackend(t)
  const { status, body } = await add(owner, { host: server.deviceUrl })
  assert.equal(status, 502)
  assert.match(
    body.message,
    /^Controller unreachable at 127.0.0.1:\d+: that is this server/
  )
})

test('other accounts reach private addresses only while the operator allows it', async (t) => {
  const { owner, server } = await startBackend(t)
  const tenant = await server.signUp()
  const plain = await startPlainController(t)
  for (const host of ['127.0.0.1', 'localhost', '::ffff:127.0.0.1']) {
    const { status, body } = await add(tenant, { host, port: plain.port })
    assert.equal(status, 502)
    assert.match(
      body.message,
      /^Controller unreachable at .*: only this server's operator/
    )
  }
  assert.deepEqual(plain.requests, [])

  await owner.put('/server/settings', { privateControllers: 'everyone' })
  const { controller } = await linkController(tenant, {
    port: plain.port,
    credentials
  })

  await owner.put('/server/settings', { privateControllers: 'operator' })
  await server.services.controllers.sync(controller.id)
  assert.match(
    (await tenant.get(`/controllers/${controller.id}`)).problem.message,
    /only this server's operator/
  )
})

test('the same controller under another name is not added twice', async (t) => {
  const { owner, addPlain } = await startBackend(t)
  const { plain, controller } = await addPlain()
  const { fingerprint } = controller
  const { status, body } = await add(owner, {
    host: 'localhost',
    port: plain.port,
    fingerprint,
    credentials
  })
  assert.equal(status, 409)
  assert.match(body.message, /already added, as Back office/)
  assert.equal((await owner.get('/controllers')).total, 1)
})

test('more sites can be imported later, never twice', async (t) => {
  const { owner, addPlain } = await startBackend(t)
  const { controller, site, path } = await addPlain()
  assert.deepEqual(
    [site.timezone, site.country, site.controllerId],
    ['Europe/Oslo', 'NO', controller.id]
  )
  assert.deepEqual((await owner.get(`${path}/sites`)).items, [
    { key: 'shop', name: 'Shop', siteId: site.id },
    { key: 'depot', name: 'Depot', assumedCountry: 'NO' }
  ])

  const both = () => importSites(owner, controller, ['depot', 'shop', 'depot'])
  const [[depot, shop]] = await Promise.all([both(), both()])
  assert.deepEqual(
    [shop.id, depot.timezone, depot.country],
    [site.id, 'UTC', 'NO']
  )
  assert.equal((await owner.get('/sites')).total, 2)
  assert.equal(
    (await owner.request('POST', `${path}/import`, { keys: ['nowhere'] }))
      .status,
    422
  )
})

test('odd sites in a list are tidied or left out', async (t) => {
  const { owner, addPlain } = await startBackend(t)
  const { plain, controller, path } = await addPlain()
  plain.sites = [
    null,
    { key: 7 },
    { key: 'a\0' },
    {
      key: 'odd',
      name: `A\nB${'c'.repeat(200)}`,
      timezone: 'Mars/Base',
      country: 276
    }
  ]
  assert.equal((await owner.get(`${path}/sites`)).total, 1)
  const [site] = await importSites(owner, controller, ['odd'])
  assert.deepEqual(
    [site.name.slice(0, 4), site.name.length, site.timezone],
    ['A Bc', 64, 'UTC']
  )
})

test('bad input is refused by field, and only owners add or see controllers', async (t) => {
  const { owner, server, addPlain } = await startBackend(t)
  const { body } = await add(owner, {
    host: 'two words',
    port: 65536,
    name: '',
    credentials: { username: 'only' }
  })
  assert.deepEqual(Object.keys(body.fields).sort(), [
    'credentials',
    'host',
    'name',
    'port'
  ])
  assert.match(body.fields.credentials, /username and password/)

  const { site, plain } = await addPlain()
  const manager = await server.addMember(owner, 'manager', [site.id])
  assert.equal(
    (await add(manager, { port: plain.port, accountId: owner.accountId }))
      .status,
    403
  )
  assert.equal((await manager.get('/controllers')).total, 0)
})
