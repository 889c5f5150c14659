import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { test } from 'node:test'
import { promisify } from 'node:util'
import { httpClient } from '#server/testing/http-client.js'
import { CLI } from '#server/testing/process.js'
import {
  manualClock,
  PASSWORD,
  startTestServer
} from '#server/testing/server.js'

const NEW_PASSWORD = 'a new password'

async function start(t) {
  const clock = manualClock()
  const server = await startTestServer({ clock })
  t.after(() => server.close())
  const owner = await server.signUp()
  const member = await server.addMember(owner, 'owner')
  const memberPath = ({ user }) =>
    `/accounts/${owner.accountId}/members/${user.id}`
  const ask = (person, by = owner) =>
    by.request('POST', `${memberPath(person)}/reset-link`)
  const linkFor = async (...people) =>
    new URL((await ask(...people)).body.url).hash.slice(1)
  const use = (token, password = NEW_PASSWORD) =>
    server.anonymous.request('POST', '/auth/reset-password', {
      token,
      password
    })
  const signsIn = async ({ email }, password) =>
    (await server.anonymous.request('POST', '/auth/login', { email, password }))
      .status === 200
  return {
    clock,
    server,
    owner,
    member,
    memberPath,
    ask,
    linkFor,
    use,
    signsIn
  }
}

test('a link sets the password once, and ends sign-ins and API tokens', async (t) => {
  const { server, owner, member, linkFor, use, signsIn } = await start(t)
  const script = httpClient(
    server.url,
    await member.post('/me/tokens', { label: 'Script' })
  )
  const token = await linkFor(member)
  assert.equal((await member.request('GET', '/me')).status, 200)
  assert.match((await use(token, 'short')).body.fields.password, /at least 8/)

  const replies = await Promise.all([use(token), use(token)])
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422])
  for (const old of [member, script]) {
    assert.equal((await old.request('GET', '/me')).status, 401)
  }
  assert.equal(await signsIn(member, PASSWORD), false)
  assert.ok(await signsIn(member, NEW_PASSWORD))
  const { items } = await owner.get('/audit?q=reset')
  assert.deepEqual(
    items.map(({ action }) => action),
    ['user.resetPassword', 'member.resetLink']
  )
  assert.ok(!JSON.stringify(items).includes(token))
})

test('a link lapses after a day, with a newer one, a password change, or its maker', async (t) => {
  const { clock, owner, member, memberPath, linkFor, use } = await start(t)
  const first = await linkFor(member)
  const second = await linkFor(member)
  assert.equal((await use(first)).status, 422)
  clock.advance(24 * 3_600_000)
  assert.equal((await use(second)).status, 422)

  const third = await linkFor(member)
  await member.put('/me/password', {
    currentPassword: PASSWORD,
    password: 'another one'
  })
  assert.equal((await use(third)).status, 422)

  const kept = await linkFor(owner, member)
  await owner.delete(memberPath(member))
  assert.equal((await use(kept)).status, 422)
})

test('only someone else who belongs to this account alone can be reset', async (t) => {
  const { server, owner, member, ask, linkFor, use } = await start(t)
  const stranger = await server.signUp()
  assert.equal((await ask(stranger)).status, 404)
  assert.equal((await ask(owner)).status, 409)

  const earlier = await linkFor(member)
  const { url } = await stranger.post(
    `/accounts/${stranger.accountId}/invites`,
    { role: 'owner' }
  )
  await member.post('/invites/accept', { invite: new URL(url).hash.slice(1) })
  const { status, body } = await ask(member)
  assert.deepEqual(
    [status, /sitewave reset-password/.test(body.message)],
    [409, true]
  )
  assert.equal((await use(earlier)).status, 422)
})

test('sitewave reset-password works while the server runs', async (t) => {
  const { server, owner, signsIn } = await start(t)
  const { dataDir, databaseUrl = '' } = server.settings
  const run = (email) =>
    promisify(execFile)(process.execPath, [CLI, 'reset-password', email], {
      env: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl }
    })
  await assert.rejects(run('nobody@example.com'), {
    stderr: /Nobody has the email/
  })

  const { stdout } = await run(owner.email.toUpperCase())
  assert.ok(
    await signsIn(owner, /^New password for \S+ (\S+)$/m.exec(stdout)[1])
  )
  assert.equal(await signsIn(owner, PASSWORD), false)
  assert.equal((await owner.request('GET', '/me')).status, 401)
})
