import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testOnPostgres } from '#server/testing/engines.js'
import { until } from '#server/testing/until.js'
import { jsonOrUndefined, openConnection } from './connection.js'
import { createLeases } from './leases.js'
import { retryDelayMs } from './scheduler.js'
import { startBackend } from './testing/backend.js'

/** Holds every sync unanswered, and lists the responses. */
function hang(plain) {
  const held = []
  plain.intercept = ({ url }, response) =>
    url.startsWith('/sync') && held.push(response)
  return held
}

test('it syncs when due and after a write, each controller with its own sites alone', async (t) => {
  const { clock, owner, addPlain } = await startBackend(t)
  const [{ plain, site, read, sync }] = [await addPlain(), await addPlain()]
  await owner.addSite()
  plain.requests = []
  await owner.put(`/sites/${site.id}`, { name: 'Corner shop' })
  await until(() => plain.syncs().length > 0)
  assert.equal(plain.syncs()[0].url, '/sync?shop')
  // No sync may be under way as the clock moves.
  await sync()

  const now = new Date(clock.advance(6000)).toISOString()
  await until(async () => (await read()).lastSyncAt === now)
  clock.advance(3000)
  assert.equal((await read()).lagS, 3)
})

test('a hanging controller is asked once at a time, and delays no other', async (t) => {
  const { clock, server, addPlain } = await startBackend(t)
  const [slow, quick] = [await addPlain(), await addPlain()]
  const held = hang(slow.plain)
  const first = slow.sync()
  await until(() => held.length > 0)
  for (let count = 0; count < 5; count += 1)
    server.services.controllers.wake(slow.controller.id)

  const now = new Date(clock.advance(1000)).toISOString()
  assert.equal((await quick.sync()).lastSyncAt, now)
  assert.equal(held.length, 1)

  held[0].end('{}')
  await first
  await until(() => held.length === 2)
})

test('a sync past its time limit is cut off and counts as an outage', async (t) => {
  const { server, addPlain } = await startBackend(t)
  const { plain, sync } = await addPlain()
  server.services.controllers.drivers[0].syncLimitMs = 50
  hang(plain)
  const { status, problem } = await sync()
  assert.equal(status, 'offline')
  assert.match(problem.advice, /too long/)
})

test('an endless answer is cut off at the size limit', async (t) => {
  const { owner, server, addPlain } = await startBackend(t)
  const { plain, controller } = await addPlain()
  plain.intercept = (_request, response) =>
    response.write('x'.repeat(2000)) || true
  const target = {
    ...controller,
    accountId: owner.accountId,
    pins: 'certificate'
  }
  const connection = openConnection(server.services, target)
  t.after(connection.close)
  await assert.rejects(connection.request('/', { maxBytes: 1000 }), {
    advice: /larger/
  })
})

test('an answer of millions of tiny values is never parsed', () => {
  const listOf = (length) => Buffer.from(`[${'{},'.repeat(length - 1)}{}]`)
  assert.equal(jsonOrUndefined(listOf(50_000)).length, 50_000)
  assert.equal(jsonOrUndefined(listOf(5_000_000)), undefined)
})

test('an outage is one entry however often it is retried, and shows on the board', async (t) => {
  const { clock, owner, addPlain } = await startBackend(t)
  const { plain, path, sync } = await addPlain()
  await owner.addSite({ name: 'A healthy site' })
  const from = new Date(clock.now()).toISOString()
  await plain.stop()
  await sync()
  clock.advance(1000)
  assert.equal((await sync()).since, from)
  const [worst] = (await owner.get('/sites')).items
  assert.deepEqual(worst.problems, [
    { code: 'controllerOffline', since: from, count: null }
  ])

  plain.version = '2.0'
  await plain.start()
  assert.equal((await sync()).version, '2.0')
  const { items } = await owner.get(`${path}/outages`)
  assert.deepEqual(
    items.map((outage) => [outage.from, outage.to]),
    [[from, new Date(clock.now()).toISOString()]]
  )
})

test('a throttled controller is left alone for a while, and not called unauthorized', async (t) => {
  const { clock, addPlain } = await startBackend(t)
  const { plain, sync } = await addPlain()
  plain.intercept = (_request, response) => response.writeHead(429).end()
  const { status, problem } = await sync()
  assert.deepEqual([status, problem.kind], ['offline', 'throttled'])

  Object.assign(plain, { intercept: null, requests: [] })
  await sync()
  assert.deepEqual(plain.requests, [])
  clock.advance(300_000)
  assert.equal((await sync()).status, 'online')
})

test('retries double from 2 s up to 30 s', () => {
  const delays = [1, 2, 3, 4, 5, 2000].map((failures) =>
    retryDelayMs(failures, () => 1)
  )
  assert.deepEqual(delays, [2000, 4000, 8000, 16_000, 30_000, 30_000])
})

testOnPostgres(
  "one process syncs each controller, and a dead one's move within 30 s",
  async (t) => {
    const { clock, server, addPlain } = await startBackend(t)
    const { plain, controller, read } = await addPlain()
    const other = createLeases(server.services)
    assert.deepEqual(await other.held(), [])

    // The other process takes it over, then dies without letting go.
    await server.services.db('controllers').update({ leaseUntil: 0 })
    assert.equal(await other.take(controller.id), true)
    plain.requests = []
    await server.services.controllers.sync(controller.id)
    assert.deepEqual([plain.requests, (await other.held())[0].wakes], [[], 1])

    const now = new Date(clock.advance(25_000)).toISOString()
    await until(async () => (await read()).lastSyncAt === now)
    assert.deepEqual(await other.held(), [])
  }
)

test('syncing goes on after the clock is set back, and the lease of a dead process still ends', async (t) => {
  const { clock, server, addPlain } = await startBackend(t)
  const { read } = await addPlain()
  const lastSyncAt = async () => Date.parse((await read()).lastSyncAt)
  const before = clock.advance(6000)
  await until(async () => (await lastSyncAt()) === before)
  await server.services
    .db('controllers')
    .update({ leaseHolder: 'dead', leaseUntil: before })

  const setBackTo = clock.advance(-86_400_000)
  await until(async () => {
    assert.ok(clock.advance(1000) < setBackTo + 3_600_000, 'it has stalled')
    return (await lastSyncAt()) < before
  })
})
