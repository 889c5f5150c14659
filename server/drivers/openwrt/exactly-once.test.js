import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { manualClock, startTestServer } from '#server/testing/server.js'
import { adoptedDevice } from './testing/caller.js'
import { accessPoint, log, PHONE, station } from './testing/output.js'

const REPORTS = 8
const AWAY_IN = [4, 5]
const LOG_LINES = { 4: 'AP-STA-DISCONNECTED', 6: 'AP-STA-CONNECTED' }

/** The phone downloads 1,000 bytes a report, leaves, and comes back. */
function sectionsOf(number, now) {
  const associatedFor = number > AWAY_IN[0] ? number - AWAY_IN[1] : number
  const clients = AWAY_IN.includes(number)
    ? {}
    : { [PHONE]: station(associatedFor * 1000, 0) }
  const line = LOG_LINES[number]
  return {
    ...(number === 1 && accessPoint()),
    'clients phy1-ap0': { freq: 5220, clients },
    log: line && log([now + 4000, `phy1-ap0: ${line} ${PHONE}`])
  }
}

// After each report the agent sends all that is unacknowledged. Each copy of that request
// arrives so many turns late, and the reply may be lost.
const fates = fc.array(
  fc.record({
    delays: fc.array(fc.nat(3), { maxLength: 3 }),
    isAnswered: fc.boolean()
  }),
  { minLength: REPORTS, maxLength: REPORTS }
)
const ON_TIME = { delays: [0], isAnswered: true }

async function run(world, fateOfEach) {
  const { clock, owner } = world
  const site = await owner.addSite({ name: `Site ${clock.now()}` })
  const device = await adoptedDevice({ ...world, site })
  const start = clock.now()
  const arriving = Array.from({ length: REPORTS + 3 }, () => [])
  let queue = []

  for (const [turn, { delays, isAnswered }] of fateOfEach.entries()) {
    queue.push(device.take(sectionsOf(turn + 1, clock.now())))
    // The first report is on time, since only a prompt one can tell when the device booted.
    for (const delay of turn === 0 ? [0] : delays) {
      arriving[turn + delay].unshift(device.bodyOf(queue))
    }
    const replies = await Promise.all(arriving[turn].map(device.deliver))
    const ack = isAnswered
      ? Math.max(...replies.map((reply) => reply.ack ?? 0))
      : 0
    queue = queue.filter((report) => report.split(' ')[1] > ack)
  }
  for (const body of [
    device.bodyOf(queue),
    ...arriving.slice(REPORTS).flat()
  ]) {
    assert.equal((await device.deliver(body)).status, 'adopted')
  }

  clock.advance(10_000)
  await world.server.services.series.foldAll()
  const client = `/sites/${site.id}/clients/${PHONE}`
  const { items } = await owner.get(`${client}/events?range=1h`)
  const { totals } = await owner.get(`${client}/telemetry?range=1h`)
  return {
    events: items
      .reverse()
      .map(({ type, at }) => [
        type,
        Math.round((Date.parse(at) - start) / 1000)
      ]),
    downloaded: totals.rxBytes
  }
}

test('lost, repeated and reordered requests leave the same history', async (t) => {
  const clock = manualClock()
  const server = await startTestServer({ clock })
  t.after(() => server.close())
  const world = { server, clock, owner: await server.signUp() }

  const expected = await run(world, Array(REPORTS).fill(ON_TIME))
  assert.deepEqual(expected.events.slice(-2), [
    ['disconnect', 34],
    ['connect', 54]
  ])
  assert.equal(expected.downloaded, 5000)

  const matches = async (fateOfEach) =>
    assert.deepEqual(await run(world, fateOfEach), expected)
  await fc.assert(fc.asyncProperty(fates, matches), { seed: 1, numRuns: 12 })
})
