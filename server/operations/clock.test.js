import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createJobs } from '#server/db/jobs.js'
import { manualClock, startTestServer } from '#server/testing/server.js'
import { adoptSimulatedSite } from '../../simulator/adopt.js'
import { createClockWatch } from './clock-watch.js'
import { until } from '#server/testing/until.js'

const HOUR = 3_600_000
const DAY = 24 * HOUR

test('after a jump, which is logged, nothing is deleted for its age for a day', async (t) => {
  const server = await startTestServer()
  t.after(() => server.close())
  const [clock, steady] = [manualClock(), manualClock()]
  const warnings = []
  const log = { warn: ({ seconds }) => warnings.push(seconds) }
  const clockWatch = createClockWatch({ clock, log }, steady)
  assert.equal(clockWatch.isInDoubt(), false)

  clock.advance(1000 * DAY)
  const jobs = createJobs({ ...server.services, clockWatch })
  const runs = { plain: 0, deleting: 0 }
  jobs.every('plain', 1, () => runs.plain++)
  jobs.every('deleting', 1, () => runs.deleting++, { deletesByAge: true })
  await until(() => runs.plain > 5)
  assert.equal(runs.deleting, 0)

  for (const each of [clock, steady]) each.advance(DAY)
  await until(() => runs.deleting > 0)
  await jobs.close()
  assert.deepEqual(warnings, [1000 * 86_400])
})

const JUMPS = {
  'an hour back': -HOUR,
  'three years back': -1100 * DAY,
  'an hour ahead': HOUR,
  'three years ahead': 1100 * DAY
}

for (const [name, jumpMs] of Object.entries(JUMPS)) {
  test(`the server's clock goes ${name}, and is put right`, async (t) => {
    const trueClock = manualClock()
    let errorMs = 0
    const server = await startTestServer({
      clock: { now: () => trueClock.now() + errorMs }
    })
    t.after(() => server.close())
    const owner = await server.signUp()
    const { id } = await owner.addSite()
    const site = await adoptSimulatedSite({
      api: owner,
      siteId: id,
      clock: trueClock,
      clients: [{ kind: 'camera' }]
    })
    const { series, live, db } = server.services
    async function totalsBetween(from, to) {
      const [start, end] = [from, to].map((ms) => new Date(ms).toISOString())
      return (await owner.get(`/sites/${id}/telemetry?from=${start}&to=${end}`))
        .totals
    }
    async function reportFor(seconds) {
      await site.step(30)
      await site.skip(seconds - 30)
      await series.foldAll()
      const devices = [...(await live.devices(db, [id])).values()]
      assert.deepEqual(
        devices.map(({ online }) => online),
        [true, true, true, true]
      )
    }

    const startedAt = trueClock.now()
    await reportFor(300)
    const before = await totalsBetween(startedAt, startedAt + 240_000)
    errorMs = jumpMs
    await reportFor(120)
    errorMs = 0
    const mendedAt = trueClock.now()
    await reportFor(300)

    assert.deepEqual(
      await totalsBetween(startedAt, startedAt + 240_000),
      before
    )
    const after = await totalsBetween(mendedAt + 60_000, mendedAt + 240_000)
    assert.equal(after.coveredS, 180)
    assert.ok(after.rxBytes > 0)
    assert.equal((await owner.get(`/sites/${id}`)).wanStatus, 'up')

    const [camera] = site.clients
    const cameraPath = `/sites/${id}/clients/${camera.mac}`
    assert.equal((await owner.get(cameraPath)).online, true)
    site.stage.leave(camera)
    await site.step(60)
    assert.equal((await owner.get(cameraPath)).online, false)
    site.stage.join(camera)
    await site.step(60)
    assert.equal((await owner.get(cameraPath)).online, true)
  })
}
