import assert from 'node:assert/strict'
import { test } from 'node:test'
import { error, ok } from './testing/endpoints.js'
import { DEVICE_SECRET, MACS } from './testing/estate.js'
import { startImported } from './testing/imported.js'
import { ACCOUNT, API_KEY } from './testing/stand-in.js'

const isLogin = ({ path }) => path.endsWith('/login')
const loginsAt = (unifi) => unifi.requests.filter(isLogin).length

const withAccount = (t, options) =>
  startImported(t, { credentials: ACCOUNT, ...options })

test('one sign-in serves ten sites, and one more when it expires under parallel reads', async (t) => {
  const { unifi, poll, controller } = await withAccount(t, {
    siteCount: 10,
    importCount: 10
  })
  await poll()
  assert.equal(loginsAt(unifi), 1)

  unifi.tokens.clear()
  await poll()
  assert.equal(loginsAt(unifi), 2)
  assert.equal((await controller()).status, 'online')
})

test('a sign-in that is turned away again is not repeated', async (t) => {
  const { unifi, poll, controller } = await withAccount(t, { importCount: 2 })
  unifi.intercept = ({ endpoint }) => endpoint && [401, 'Unauthorized']
  await poll(3)
  assert.equal(loginsAt(unifi), 2)
  assert.equal((await controller()).status, 'unauthorized')
})

test('a request that starts after the new sign-in was turned away causes no third', async (t) => {
  const { unifi, server, controller } = await withAccount(t)
  const { id } = await controller()
  const listSites = () =>
    server.services.controllers.withSession(id, (session) =>
      session.listSites()
    )
  unifi.intercept = (request) => !isLogin(request) && [401, 'Unauthorized']
  await assert.rejects(listSites())
  await assert.rejects(listSites())
  assert.equal(loginsAt(unifi), 2)
})

test('throttled sign-ins are waited out, keeping the data and blaming no password', async (t) => {
  const { unifi, clock, poll, controller, list } = await withAccount(t)
  unifi.tokens.clear()
  unifi.intercept = (request) =>
    isLogin(request) && [429, { code: 'AUTHENTICATION_FAILED_LIMIT_REACHED' }]
  await poll(4)
  const { status, problem } = await controller()
  assert.deepEqual([status, problem.kind], ['offline', 'throttled'])
  assert.equal(loginsAt(unifi), 2)
  assert.equal((await list('clients')).length, 3)

  unifi.intercept = null
  clock.advance(5 * 60_000)
  await poll()
  assert.equal((await controller()).status, 'online')
})

for (const [isConsole, reply] of [
  [true, [499, { data: { mfaCookie: 'cookie' } }]],
  [false, error(400, 'Ubic2faTokenRequired')]
]) {
  test(`a two-factor account gets advice and no retry (HTTP ${reply[0]})`, async (t) => {
    const { unifi, poll, controller } = await withAccount(t, { isConsole })
    unifi.tokens.clear()
    unifi.intercept = (request) => isLogin(request) && reply
    await poll(3)
    const { status, problem } = await controller()
    assert.equal(status, 'unauthorized')
    assert.match(problem.advice, /local account.*API key/)
    assert.equal(loginsAt(unifi), 2)
  })
}

test('writes carry the newest CSRF token', async (t) => {
  const { unifi, owner, path, poll, writes } = await withAccount(t, {
    allowChanges: true
  })
  const rename = (name) => owner.put(`${path}/clients/${MACS.till}`, { name })
  const first = unifi.csrfToken
  await rename('Till')

  unifi.intercept = ({ endpoint }) => {
    if (endpoint !== 'stat/health') return null
    unifi.csrfToken = 'newer'
    return [...ok(), { 'x-updated-csrf-token': 'newer' }]
  }
  await poll()
  await rename('Front till')
  assert.deepEqual(
    writes().map(({ headers }) => headers['x-csrf-token']),
    [first, 'newer']
  )
})

test('a controller that is starting is offline, not unauthorized', async (t) => {
  const { unifi, poll, controller } = await startImported(t)
  for (const reply of [
    [502, 'Bad Gateway'],
    [200, '<html>Starting</html>']
  ]) {
    unifi.intercept = () => reply
    await poll()
    const { status, problem } = await controller()
    assert.deepEqual([status, problem.kind], ['offline', 'unreachable'])
  }
})

test('a site deleted in UniFi causes no sign-in and stops no other site', async (t) => {
  const { unifi, poll, controller, device } = await withAccount(t, {
    importCount: 2
  })
  unifi.sites.pop()
  await poll(4)
  assert.equal(loginsAt(unifi), 1)
  assert.equal((await controller()).status, 'online')
  assert.equal((await device(MACS.gateway)).status, 'online')
})

test('a web server that answers every path is not taken for UniFi', async (t) => {
  const { unifi, owner } = await startImported(t)
  unifi.intercept = () => [200, '<html>A printer</html>']
  const { status, body } = await owner.request('POST', '/controllers', {
    name: 'Printer',
    host: 'localhost',
    port: unifi.port
  })
  assert.deepEqual([status, body.product], [502, null])
})

test("UniFi's secrets reach neither the database nor a message", async (t) => {
  const { unifi, server, poll, controller } = await startImported(t)
  unifi.intercept = () => [400, { meta: { rc: 'error', msg: DEVICE_SECRET } }]
  await poll()
  const stored = [await controller()]
  const tables = [
    'controllers',
    'devices',
    'device_parts',
    'ssids',
    'polled_wlans'
  ]
  for (const table of tables) stored.push(await server.services.db(table))
  for (const secret of [DEVICE_SECRET, API_KEY, 'flat white']) {
    assert.ok(!JSON.stringify(stored).includes(secret), secret)
  }
})
