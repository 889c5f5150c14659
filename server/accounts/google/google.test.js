import assert from 'node:assert/strict'
import { test } from 'node:test'
import { phoneNonce } from '#rules/google.js'
import { readSettings } from '#server/platform/settings.js'
import { httpClient } from '#server/testing/http-client.js'
import { PASSWORD, startTestServer } from '#server/testing/server.js'
import { startGoogle } from '../testing/google.js'

async function start(t) {
  const google = await startGoogle()
  const server = await startTestServer(google.settings)
  t.after(() => Promise.all([server.close(), google.stop()]))
  const send = (body, headers) =>
    server.anonymous.request('POST', '/auth/google', body, headers)
  const enter = async (claims, body, headers) =>
    send({ idToken: await google.idToken(claims), ...body }, headers)
  return { google, server, send, enter }
}

const secondsAgo = (seconds) => Math.floor(Date.now() / 1000) - seconds

test('it is off until set, and half a setting is refused', async (t) => {
  const server = await startTestServer()
  t.after(() => server.close())
  assert.equal((await server.anonymous.get('/server')).google, null)
  for (const [path, body] of [
    ['', { idToken: 'x' }],
    ['/start', {}]
  ]) {
    const { status } = await server.anonymous.request(
      'POST',
      `/auth/google${path}`,
      body
    )
    assert.equal(status, 404)
  }
  assert.throws(
    () => readSettings({}, { GOOGLE_CLIENT_ID: 'x' }),
    /GOOGLE_CLIENT_SECRET/
  )
  assert.throws(
    () => readSettings({}, { GOOGLE_ISSUER: 'http://localhost.example' }),
    /https/
  )
})

test("a person is known by Google's id, whatever becomes of their email", async (t) => {
  const { server, enter } = await start(t)
  const { token, user } = (await enter()).body
  assert.deepEqual(
    [user.email, user.name, user.authProvider],
    ['google.user@example.com', 'Google User', 'google']
  )
  assert.equal((await httpClient(server.url, { token }).get('/me')).id, user.id)
  assert.equal(
    (await enter({ email: 'new@example.com' })).body.user.id,
    user.id
  )
  assert.equal((await enter({ sub: '1002' })).status, 409)
  assert.doesNotMatch(
    JSON.stringify(await server.anonymous.get('/server')),
    /web-secret/
  )
})

test('it never takes over a password account', async (t) => {
  const { server, enter } = await start(t)
  const { email } = await server.signUp({ email: 'google.user@example.com' })
  const { status, body } = await enter()
  assert.deepEqual([status, body.token], [409, undefined])
  assert.match(body.message, /Sign in with its password/)
  await server.anonymous.post('/auth/login', { email, password: PASSWORD })
})

test('a token that proves nothing for this server is refused', async (t) => {
  const { google, server, send, enter } = await start(t)
  for (const claims of [
    { aud: 'another-app' },
    { iss: 'https://issuer.example' },
    { exp: secondsAgo(300) },
    { iat: secondsAgo(1800) }
  ]) {
    assert.equal((await enter(claims)).status, 401, JSON.stringify(claims))
  }
  const [header, , signature] = (await google.idToken()).split('.')
  const [, payload] = (await google.idToken({ sub: 'other' })).split('.')
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url')
  for (const idToken of [
    `${header}.${payload}.${signature}`,
    `${unsigned}.${payload}.`,
    'nonsense'
  ]) {
    assert.equal((await send({ idToken })).status, 401)
  }
  assert.equal((await enter({ email_verified: false })).status, 403)
  assert.equal(
    (await enter({ nonce: phoneNonce('https://other.example', 'x') })).status,
    403
  )
  assert.deepEqual(await server.services.db('users'), [])
  assert.equal(
    (await enter({ nonce: phoneNonce(server.deviceUrl, 'x') })).status,
    200
  )
})

test('the setup code, the sign-up policy and invites apply', async (t) => {
  const { server, enter } = await start(t)
  const early = await enter({}, {}, { 'x-forwarded-for': '203.0.113.7' })
  assert.ok(early.body.fields.setupCode)

  const owner = await server.signUp()
  await owner.put('/server/settings', { signUp: 'closed' })
  assert.equal((await enter()).status, 403)

  const { url } = await owner.post(`/accounts/${owner.accountId}/invites`, {
    role: 'owner'
  })
  const invite = new URL(url).hash.slice(1)
  const { user } = (await enter({}, { invite })).body
  assert.deepEqual(
    user.accounts.map(({ id }) => id),
    [owner.accountId]
  )
  assert.equal((await enter()).status, 200)
  assert.equal(
    (await enter({ sub: '1002', email: 'b@example.com' }, { invite })).status,
    422
  )
})

test("a browser's return counts only in the browser that set out", async (t) => {
  const { server } = await start(t)
  const post = (path, body, headers) =>
    server.anonymous.request('POST', `/auth/google/${path}`, body, headers)
  async function setOut() {
    const { body, headers } = await post('start', { next: '/settings' })
    const reply = await fetch(body.url, { redirect: 'manual' })
    const back = new URL(reply.headers.get('location'))
    assert.equal(back.origin + back.pathname, `${server.url}/app/google`)
    const cookie = headers.get('set-cookie').split(';')[0]
    return { cookie, answer: Object.fromEntries(back.searchParams) }
  }
  const [{ answer, cookie }, other] = [await setOut(), await setOut()]
  assert.equal((await post('finish', { answer })).status, 401)
  assert.equal(
    (await post('finish', { answer }, { cookie: other.cookie })).status,
    401
  )
  const { body } = await post('finish', { answer }, { cookie })
  assert.deepEqual([body.user.name, body.next], ['Google User', '/settings'])
})

test('an unreachable provider is named as the cause', async (t) => {
  const { google, send } = await start(t)
  const idToken = await google.idToken()
  await google.stop()
  const { status, body } = await send({ idToken })
  assert.deepEqual(
    [status, /cannot reach Google/.test(body.message)],
    [502, true]
  )
})
