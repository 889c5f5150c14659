import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, HOUR, MINUTE } from '#rules/time.js'
import { floorTo } from '#server/history/telemetry/tiers.js'
import { error } from './testing/endpoints.js'
import { MACS } from './testing/estate.js'
import { startImported } from './testing/imported.js'

const { phone, counterAp, terraceAp } = MACS
const visitor = '02:55:00:00:01:09'

const aVisit = (at) => [
  { type: 'connect', at, mac: visitor, ap: counterAp },
  {
    type: 'roam',
    at: at + 5 * MINUTE,
    mac: visitor,
    fromAp: counterAp,
    ap: terraceAp
  },
  {
    type: 'disconnect',
    at: at + 20 * MINUTE,
    mac: visitor,
    ap: terraceAp,
    signal: -86
  }
]

const typesOf = (events) => events.map(({ type }) => type)

for (const isConsole of [true, false]) {
  const log = isConsole ? 'system log' : 'old event list'
  test(`the ${log} gives a timeline from before the import`, async (t) => {
    const { owner, path, eventsOf, poll } = await startImported(t, {
      isConsole,
      before: ({ sites }, clock) =>
        (sites[0].log = aVisit(clock.now() - 2 * DAY))
    })
    await poll(2)
    const events = await eventsOf(visitor)
    assert.deepEqual(typesOf(events), ['connect', 'roam', 'disconnect'])
    assert.equal(events[2].cause.code, isConsole ? 'weakSignal' : 'unknown')
    const { summary } = await owner.get(
      `${path}/clients/${visitor}/timeline?range=7d`
    )
    assert.equal(summary.connectedMs, 20 * MINUTE)
  })
}

test('an empty log does not make the time before the import an absence', async (t) => {
  const { owner, path } = await startImported(t)
  for (const mac of [phone, MACS.television]) {
    const { spans } = await owner.get(
      `${path}/clients/${mac}/timeline?range=24h`
    )
    assert.ok(
      spans.every(({ state }) => state !== 'away'),
      mac
    )
  }
})

test('events on several pages are stored once, although polls overlap', async (t) => {
  const { cafe, clock, poll, eventsOf } = await startImported(t)
  cafe.log = Array.from({ length: 150 }, (_, index) => ({
    type: index % 2 ? 'disconnect' : 'connect',
    at: clock.now() + 100 * (index + 1),
    mac: visitor,
    ap: counterAp
  }))
  await poll(3)
  assert.equal((await eventsOf(visitor)).length, 150)
})

test('with no log at all, charts go on and the timeline comes from polls', async (t) => {
  const { cafe, path, poll, eventsOf, totalsOf } = await startImported(t, {
    before(unifi) {
      unifi.intercept = ({ endpoint }) =>
        endpoint === 'system-log/all' && error(404, 'NotFound')
    }
  })
  await poll()
  cafe.stations.splice(1, 1)
  await poll()
  assert.deepEqual(typesOf(await eventsOf(phone)), ['connect', 'disconnect'])
  assert.equal(
    (await totalsOf(`${path}/clients/${MACS.till}`)).rxBytes,
    120_000
  )
})

test('a client list that lags the log invents no drop and no return', async (t) => {
  const { cafe, clock, poll, eventsOf } = await startImported(t)
  const at = clock.now() + 5000
  cafe.stations[1].frozen = true
  cafe.log.push(
    { type: 'connect', at, mac: visitor, ap: counterAp },
    { type: 'disconnect', at, mac: phone, ap: counterAp }
  )
  await poll(2)
  cafe.stations.push({ ...cafe.stations[0], mac: visitor })
  await poll(4)
  assert.deepEqual(typesOf(await eventsOf(visitor)), ['connect'])
  assert.deepEqual(typesOf(await eventsOf(phone)), ['connect', 'disconnect'])
})

test("reports fill the charts before the import, each at UniFi's resolution", async (t) => {
  const { owner, clock, path, device } = await startImported(t, {
    historyHours: 30
  })
  const read = (subject, fromAgo, toAgo) => {
    const [from, to] = [fromAgo, toAgo].map((ago) =>
      new Date(clock.now() - ago).toISOString()
    )
    return owner.get(`${subject}/telemetry?from=${from}&to=${to}`)
  }
  const client = `${path}/clients/${phone}`
  const recent = await read(client, 2 * HOUR, HOUR)
  const older = await read(client, 28 * HOUR, 27 * HOUR)
  assert.deepEqual([recent.resolutionS, older.resolutionS], [300, 3600])

  const whole = async (subject) =>
    (await read(subject, 30 * HOUR, HOUR)).totals.rxBytes
  const seconds = 29 * 3600
  assert.equal(await whole(client), 50_000 * seconds)
  assert.equal(await whole(path), 452_000 * seconds)
  assert.equal(
    await whole(`/devices/${(await device(counterAp)).id}`),
    52_000 * seconds
  )
})

test('two hours without Sitewave are filled in, with nothing doubled', async (t) => {
  const { server, owner, cafe, clock, path, poll, eventsOf, list } =
    await startImported(t, { historyHours: 3 })
  await poll(2)
  await server.stop()
  const from = new Date(clock.now()).toISOString()
  cafe.log = aVisit(clock.now() + 30 * MINUTE)
  clock.advance(2 * HOUR)
  await server.start()
  await poll(12)

  assert.deepEqual(typesOf(await eventsOf(visitor)), [
    'connect',
    'roam',
    'disconnect'
  ])
  assert.deepEqual(typesOf(await eventsOf(phone)), ['connect'])
  assert.deepEqual(await list('events?range=24h&type=offline,restart'), [])

  const range = `from=${from}&to=${new Date(clock.now()).toISOString()}`
  const { totals } = await owner.get(
    `${path}/clients/${phone}/telemetry?${range}`
  )
  assert.equal(totals.rxBytes, 50_000 * totals.coveredS)
  assert.ok(totals.coveredS >= 2 * 3600 - 300, `${totals.coveredS} s`)

  const { spans } = await owner.get(`${path}/timeline?${range}`)
  assert.deepEqual(
    spans.map(({ state }) => state).slice(-2),
    ['unobserved', 'up'],
    'nothing says how the WAN fared'
  )
})

test('a report that is too large is read in smaller pieces', async (t) => {
  const { path, poll, totalsOf } = await startImported(t, {
    historyHours: 3,
    before(unifi, clock) {
      unifi.intercept = ({ endpoint, body }) =>
        endpoint === 'stat/report/5minutes.user' &&
        body.end > clock.now() - 3 * HOUR &&
        body.end - body.start > 0.75 * HOUR && [504, 'Gateway Timeout']
    }
  })
  await poll(4)
  const { coveredS } = await totalsOf(`${path}/clients/${phone}`, '24h')
  assert.ok(coveredS >= 3 * 3600 - 600, `${coveredS} s`)
})

test('of two rows for one client and bucket, the first counts', async (t) => {
  const { owner, clock, path } = await startImported(t, {
    before(unifi, { now }) {
      const time = floorTo(now() - 90 * MINUTE, 5 * MINUTE)
      const rows = [600, 0].map((bytes) => ({
        user: phone,
        time,
        tx_bytes: bytes
      }))
      unifi.intercept = ({ endpoint }) =>
        endpoint === 'stat/report/5minutes.user' && [200, { data: rows }]
    }
  })
  const [from, to] = [2 * HOUR, HOUR].map((ago) =>
    new Date(clock.now() - ago).toISOString()
  )
  const { totals } = await owner.get(
    `${path}/clients/${phone}/telemetry?from=${from}&to=${to}`
  )
  assert.equal(totals.rxBytes, 600)
})
