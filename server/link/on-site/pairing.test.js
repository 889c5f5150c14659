import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { test } from 'node:test'
import { promisify } from 'node:util'
import { CLI } from '#server/testing/process.js'
import { manualClock, startTestServer } from '#server/testing/server.js'
import { asBackend, linkToken } from './testing/backend.js'

async function start(t, clock = manualClock()) {
  const server = await startTestServer({ clock })
  t.after(() => server.close())
  const redeem = async (code) => {
    const body = { code, name: 'backend.example' }
    return (await asBackend(server).request('POST', '/link', body)).status
  }
  return { clock, server, redeem }
}

const newCode = async (operator) =>
  (await operator.post('/server/pairing-code')).code

function pair({ settings: { dataDir, databaseUrl } }) {
  const env = {
    DATA_DIR: dataDir,
    ...(databaseUrl && { DATABASE_URL: databaseUrl })
  }
  return promisify(execFile)(process.execPath, [CLI, 'pair'], { env })
}

test('a code works once, however it is typed', async (t) => {
  const { server, redeem } = await start(t)
  const code = await newCode(await server.signUp())
  assert.match(code, /^\w{4}-\w{4}-\w{4}$/)
  assert.equal(await redeem('AAAA-AAAA-AAAA'), 401)
  const typed = ` ${code.toLowerCase().replaceAll('-', ' ')}`
  const statuses = await Promise.all([redeem(typed), redeem(typed)])
  assert.deepEqual(statuses.sort(), [201, 401])
})

test('a code lapses after 15 minutes, or when a newer one is made', async (t) => {
  const { clock, server, redeem } = await start(t)
  const operator = await server.signUp()
  const [older, newer] = [await newCode(operator), await newCode(operator)]
  assert.equal(await redeem(older), 401)
  clock.advance(15 * 60_000)
  assert.equal(await redeem(newer), 401)
})

test('`sitewave pair` prints a code and the fingerprint while the server runs', async (t) => {
  const { server, redeem } = await start(t, Date)
  await assert.rejects(pair(server), /has no account yet/)
  await server.signUp()
  const { stdout } = await pair(server)
  assert.ok(stdout.includes(server.services.authority.fingerprint))
  assert.equal(await redeem(/Pairing code: (\S+)/.exec(stdout)[1]), 201)
})

test('unlinking or pairing again revokes a token, and no secret is audited', async (t) => {
  const { server } = await start(t)
  const operator = await server.signUp()
  const statusOf = async (token) =>
    (await asBackend(server, token).request('GET', '/link')).status
  const [first, second] = [
    await linkToken(server, operator),
    await linkToken(server, operator)
  ]
  assert.deepEqual([await statusOf(first), await statusOf(second)], [401, 200])
  await operator.delete('/server/link')
  assert.equal(await statusOf(second), 401)

  const { items } = await operator.get('/audit')
  const actions = items
    .map(({ action }) => action)
    .filter((action) => action.startsWith('link.'))
  assert.deepEqual(actions, [
    'link.delete',
    'link.create',
    'link.delete',
    'link.create'
  ])
  assert.ok(!JSON.stringify(items).includes(second))
})

test("a token reaches the operator's sites and no other account's", async (t) => {
  const { server } = await start(t)
  const operator = await server.signUp()
  const own = await operator.addSite()
  const foreign = await (await server.signUp()).addSite()
  const backend = asBackend(server, await linkToken(server, operator))
  const statusOf = async (site, part, body) =>
    (await backend.request('POST', `/link/sites/${site.id}/${part}`, body))
      .status

  const { sites } = await backend.get('/link/sites')
  assert.deepEqual(
    sites.map(({ key }) => key),
    [own.id]
  )
  assert.equal(await statusOf(foreign, 'exchange', {}), 404)
  assert.equal(await statusOf(own, 'enrolment'), 404, 'not before its import')
  assert.deepEqual((await operator.get(`/sites/${own.id}`)).limits, {})
})

test('a backend of 0.1.0 is told our version, and spends no code', async (t) => {
  const { server, redeem } = await start(t)
  const code = await newCode(await server.signUp())
  const older = asBackend(server, null, '1')
  const { status, body } = await older.request('POST', '/link', {
    code,
    name: 'backend.example'
  })
  assert.equal(status, 426)
  assert.match(body.version, /^\d+\.\d+/)
  assert.equal(await redeem(code), 201)
})
