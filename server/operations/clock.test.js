import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, HOUR } from '#rules/time.js'
import { createClockWatch } from '#server/platform/clock-watch.js'
import { createJobs } from '#server/platform/db/jobs.js'
import { emptyPlace } from '#server/testing/place.js'
import { serveInProcess } from '#server/testing/process.js'
import { manualClock, startTestServer } from '#server/testing/server.js'
import { until } from '#server/testing/until.js'
import { adoptSimulatedSite } from '../../simulator/adopt.js'
import { WITH_SHIFTED_CLOCK } from './testing/load.js'

/** Two clocks that `pass` together, and a watch for each start of a server. */
async function watchedClock(t) {
  const server = await startTestServer()
  t.after(() => server.close())
  const [clock, steady] = [manualClock(), manualClock()]
  const warnings = []
  const log = { warn: ({ seconds }) => warnings.push(seconds) }
  const services = { ...server.services, clock, log }
  return {
    services,
    clock,
    warnings,
    start: () => createClockWatch(services, steady),
    pass: (ms) => [clock, steady].forEach((each) => each.advance(ms))
  }
}

test('after a jump ahead, which is logged, nothing is deleted for its age for a week', async (t) => {
  const { services, clock, warnings, start, pass } = await watchedClock(t)
  const clockWatch = await start()
  assert.equal(clockWatch.isInDoubt(), false)

  clock.advance(1000 * DAY)
  const jobs = createJobs({ ...services, clockWatch })
  const runs = { plain: 0, deleting: 0 }
  jobs.every('plain', 1, () => runs.plain++)
  jobs.every('deleting', 1, () => runs.deleting++, { deletesByAge: true })
  await until(() => runs.plain > 5)
  assert.equal(runs.deleting, 0)

  pass(7 * DAY)
  await until(() => runs.deleting > 0)
  await jobs.close()
  assert.deepEqual(warnings, [1000 * 86_400])
})

test('a clock that is already ahead at start is doubted, across restarts, until it is put right', async (t) => {
  const { clock, warnings, start, pass } = await watchedClock(t)
  await (await start()).remember()
  clock.advance(1000 * DAY)
  const first = await start()
  assert.deepEqual(warnings, [1000 * 86_400])
  pass(2 * DAY)
  await first.remember()

  const second = await start()
  assert.equal(second.isInDoubt(), true)
  clock.advance(-1000 * DAY)
  assert.equal(second.isInDoubt(), false)
})

test('a machine that is off at night and at weekends still deletes', async (t) => {
  const { warnings, start, pass } = await watchedClock(t)
  await (await start()).remember()
  for (const hoursOff of [16, 16, 64]) {
    pass(hoursOff * HOUR)
    const clockWatch = await start()
    pass(8 * HOUR)
    assert.equal(clockWatch.isInDoubt(), false)
    await clockWatch.remember()
  }
  assert.deepEqual(warnings, [])
})

test('a machine that starts in 1970 is told to wait for NTP', async (t) => {
  const { env } = await emptyPlace(t)
  await assert.rejects(
    serveInProcess({ ...env, CLOCK_SHIFT_MS: -Date.now() }, WITH_SHIFTED_CLOCK),
    /Exit 1: This machine's clock says 1970.*NTP/
  )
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
