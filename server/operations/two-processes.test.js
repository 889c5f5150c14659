import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { endOf, startLinked } from '#server/link/backend/testing/linked.js'
import { connect } from '#server/platform/db/open.js'
import { countRows } from '#server/platform/db/schema.js'
import { httpClient } from '#server/testing/http-client.js'
import { emptyPlace, scratchFolder } from '#server/testing/place.js'
import { serveInProcess } from '#server/testing/process.js'
import { until } from '#server/testing/until.js'
import { adoptSimulatedSite } from '../../simulator/adopt.js'
import { WITH_SHIFTED_CLOCK } from './testing/load.js'

const HANDOVER_MS = 30_000

async function serve(t, env, command) {
  const server = await serveInProcess(
    { ...env, DATA_DIR: scratchFolder(t) },
    command
  )
  t.after(() => server.stop('SIGKILL'))
  return server
}

/** A stopped backend with a linked controller, series to fold, and a network that is due off at 13:00 UTC. */
async function backendWithWork(t) {
  const { clock, backend, owner } = await startLinked(t)
  const { id: siteId } = await owner.addSite({ name: 'Shop', timezone: 'UTC' })
  const own = await adoptSimulatedSite({
    api: owner,
    siteId,
    clock,
    clients: [{ kind: 'till' }]
  })
  const schedule = await owner.post(`/sites/${siteId}/schedules`, {
    name: 'Lunch',
    blocks: [{ day: 2, start: '13:00', end: '14:00' }]
  })
  const ssid = await owner.post(`/sites/${siteId}/ssids`, {
    name: 'Guests',
    password: 'open sesame',
    scheduleProfileId: schedule.id
  })
  await owner.post(`/ssids/${ssid.id}/deploy`)
  await own.step(60)
  const { totals } = await owner.get(`/sites/${siteId}/telemetry?range=24h`)
  await backend.stop()
  const { dataDir, databaseUrl } = backend.settings
  const env = {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: readFileSync(path.join(dataDir, 'secret.key'), 'utf8'),
    CLOCK_SHIFT_MS: Date.parse('2027-01-05T13:20:00Z') - Date.now(),
    METRICS_TOKEN: 'a token for the metrics'
  }
  return { settings: backend.settings, env, siteId, totals, token: owner.token }
}

if (process.env.TEST_DATABASE_URL) {
  test('two processes that start at once on an empty database are one installation', async (t) => {
    const env = { ...(await emptyPlace(t)).env, SECRET_KEY: 'k'.repeat(32) }
    const servers = await Promise.all([serve(t, env), serve(t, env)])
    const [one, other] = await Promise.all(
      servers.map(({ url }) => httpClient(url).get('/authority.crt'))
    )
    assert.equal(one, other)
  })

  test('schedules, folding and sync each run once, and move when their process is killed', async (t) => {
    const { settings, env, siteId, totals, token } = await backendWithWork(t)
    const db = await connect(settings)
    const controller = () => db('controllers').first()
    const blocked = () =>
      countRows(
        db('pg_stat_activity')
          .whereRaw('datname = current_database()')
          .where({ wait_event_type: 'Lock' })
      )

    // These locks stop both jobs halfway, in whichever process runs them.
    const obstacle = await db.transaction()
    t.after(() => obstacle.rollback().finally(() => db.destroy()))
    await obstacle('schedule_ledgers').where({ siteId }).forUpdate()
    await obstacle('series_inbox').where({ siteId }).forUpdate()
    const first = await serve(t, env, WITH_SHIFTED_CLOCK)
    await until(async () => (await blocked()) === 2)
    const { leaseHolder } = await controller()

    // Three more syncs span a turn of each job in the second process.
    const second = await serve(t, env, WITH_SHIFTED_CLOCK)
    const syncs = new Set()
    await until(async () => {
      const row = await controller()
      assert.equal(row.leaseHolder, leaseHolder)
      return syncs.add(row.syncedUpTo).size > 3
    })
    assert.equal(await blocked(), 2)
    const metrics = httpClient(second.url, { token: env.METRICS_TOKEN })
    assert.doesNotMatch(await metrics.get('/metrics'), /job_seconds_count/)

    await first.stop('SIGKILL')
    const killedAt = performance.now()
    const { syncedUpTo } = await controller()
    await obstacle.rollback()
    const { read, events } = endOf(httpClient(second.url, { token }), siteId)
    const switches = async () =>
      (await events('range=24h&type=scheduledOff')).filter(({ mac }) => !mac)
    await Promise.all(
      [
        async () => (await switches()).length,
        async () => !(await db('series_inbox').where({ siteId }).first()),
        async () => (await controller()).syncedUpTo > syncedUpTo
      ].map((isDone) => until(isDone, HANDOVER_MS))
    )
    t.diagnostic(`All moved in ${Math.round(performance.now() - killedAt)} ms`)
    assert.equal((await switches()).length, 1)
    assert.ok(totals.rxBytes > 0)
    assert.equal(
      (await read('/telemetry?range=24h')).totals.rxBytes,
      totals.rxBytes
    )
  })
}
