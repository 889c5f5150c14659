import assert from 'node:assert/strict'
import { afterEach, beforeEach, describe, test } from 'node:test'
import { DAY } from '#rules/time.js'
import { httpClient } from '#server/testing/http-client.js'
import {
  PASSWORD,
  manualClock,
  startTestServer
} from '#server/testing/server.js'
import { pendingSetupCode } from './sign-up-policy.js'

const FROM_AFAR = { 'x-forwarded-for': '203.0.113.9' }
const person = { name: 'Owner', email: 'owner@example.com', password: PASSWORD }

let server, clock
beforeEach(async () => {
  clock = manualClock()
  server = await startTestServer({ clock })
})
afterEach(() => server.close())

const signUp = (fields, headers) =>
  server.anonymous.request(
    'POST',
    '/auth/signup',
    { ...person, ...fields },
    headers
  )
const signIn = (fields, headers) =>
  server.anonymous.request(
    'POST',
    '/auth/login',
    { email: person.email, password: PASSWORD, ...fields },
    headers
  )
const statusOfMe = async (token) =>
  (await httpClient(server.url, { token }).request('GET', '/me')).status

describe('signing up', () => {
  test('makes an empty account, the first of which operates the server', async () => {
    const first = await server.signUp()
    const second = await server.signUp()
    assert.deepEqual(
      [first.user.isOperator, second.user.isOperator],
      [true, false]
    )
    assert.notEqual(first.accountId, second.accountId)
    assert.deepEqual((await first.get('/sites')).items, [])
  })

  test('names each faulty field', async () => {
    const { status, body } = await signUp({
      name: ' ',
      email: 'x',
      password: '1234567'
    })
    assert.equal(status, 422)
    assert.deepEqual(Object.keys(body.fields), ['name', 'email', 'password'])
    assert.match(body.fields.password, /at least 8/)
  })

  test('treats an email as the same in any letter case', async () => {
    await signUp()
    assert.match(
      (await signUp({ email: ' OWNER@example.com' })).body.fields.email,
      /already/
    )
    assert.equal((await signIn({ email: 'Owner@Example.com ' })).status, 200)
  })

  test('from afar, the first account needs the setup code', async () => {
    assert.match(
      (await signUp({}, FROM_AFAR)).body.fields.setupCode,
      /setup code/
    )
    const code = await pendingSetupCode(server.services)
    const typed = code.toUpperCase().replaceAll('-', ' ')
    assert.equal((await signUp({ setupCode: typed }, FROM_AFAR)).status, 201)
    assert.equal(await pendingSetupCode(server.services), null)
  })

  test('with a public address, loopback counts as a proxy', async () => {
    await server.stop()
    await server.start({ publicUrl: 'https://wifi.example.com' })
    assert.equal((await server.anonymous.get('/server')).signUp, 'setupCode')
  })

  test('later ones follow the policy that the operator sets', async () => {
    const operator = await server.signUp()
    const statuses = async (policy) => [
      (await signUp({ email: `near-${policy}@example.com` })).status,
      (await signUp({ email: `far-${policy}@example.com` }, FROM_AFAR)).status
    ]
    assert.deepEqual(await statuses('default'), [201, 403])
    await operator.put('/server/settings', { signUp: 'open' })
    assert.deepEqual(await statuses('open'), [201, 201])
    await operator.put('/server/settings', { signUp: 'closed' })
    assert.deepEqual(await statuses('closed'), [403, 403])
    assert.ok(await server.addMember(operator, 'owner'))
  })
})

describe('signing in', () => {
  beforeEach(() => signUp())

  test('a wrong password and an unknown email get the same answer', async () => {
    const wrong = await signIn({ password: 'not the password' })
    const unknown = await signIn({ email: 'nobody@example.com' })
    assert.equal(wrong.status, 401)
    assert.deepEqual([unknown.status, unknown.body], [wrong.status, wrong.body])
  })

  test('guessing is stopped for a while, without locking out other addresses', async () => {
    const guesses = await Promise.all(
      Array.from({ length: 13 }, () =>
        signIn({ password: 'a guess' }, FROM_AFAR)
      )
    )
    assert.equal(guesses.filter(({ status }) => status === 429).length, 3)
    assert.equal(
      (await signIn({}, FROM_AFAR)).headers.get('retry-after'),
      '900'
    )
    assert.equal((await signIn()).status, 200)
    clock.advance(15 * 60_000)
    assert.equal((await signIn({}, FROM_AFAR)).status, 200)
  })

  test('a token lasts 30 days from its last use, or until sign-out', async () => {
    const [used, idle] = [
      (await signIn()).body.token,
      (await signIn()).body.token
    ]
    clock.advance(29 * DAY)
    assert.equal(await statusOfMe(used), 200)
    clock.advance(2 * DAY)
    assert.deepEqual(
      [await statusOfMe(used), await statusOfMe(idle)],
      [200, 401]
    )
    await httpClient(server.url, { token: used }).post('/auth/logout')
    assert.equal(await statusOfMe(used), 401)
  })

  test('a browser gets an HttpOnly cookie that other sites cannot write with', async () => {
    const { headers, body } = await signIn({ cookie: true })
    assert.equal(body.token, undefined)
    const cookie = headers.get('set-cookie')
    assert.match(cookie, /HttpOnly; SameSite=Strict/)

    const browser = httpClient(server.url, {
      headers: { cookie: cookie.split(';')[0] }
    })
    assert.equal((await browser.get('/me')).email, person.email)
    const rename = (more) =>
      browser.request('PUT', '/me', { name: 'New' }, more)
    assert.equal((await rename()).status, 403)
    assert.equal((await rename({ 'x-sitewave-client': 'web' })).status, 200)
  })

  test('a new password ends the other sign-ins', async () => {
    const [here, there] = [
      (await signIn()).body.token,
      (await signIn()).body.token
    ]
    const me = httpClient(server.url, { token: here })
    const change = (currentPassword) =>
      me.request('PUT', '/me/password', {
        currentPassword,
        password: 'a new password'
      })
    assert.equal((await change('wrong')).status, 422)
    assert.equal((await change(PASSWORD)).status, 204)
    assert.deepEqual(
      [await statusOfMe(here), await statusOfMe(there)],
      [200, 401]
    )
    assert.equal((await signIn({ password: 'a new password' })).status, 200)
  })

  test('an API token works until its owner revokes it, and makes no others', async () => {
    const me = httpClient(server.url, { token: (await signIn()).body.token })
    const { id, token } = await me.post('/me/tokens', {
      label: 'Nightly export'
    })
    const script = httpClient(server.url, { token })
    assert.equal(
      (await script.request('POST', '/me/tokens', { label: 'x' })).status,
      403
    )

    const stranger = await server.signUp()
    assert.equal(
      (await stranger.request('DELETE', `/me/sessions/${id}`)).status,
      404
    )
    assert.equal(await statusOfMe(token), 200)
    await me.delete(`/me/sessions/${id}`)
    assert.equal(await statusOfMe(token), 401)
  })
})
