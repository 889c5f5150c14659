import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  every,
  logged,
  secondsOf,
  port,
  station,
  TILL,
  useWorld,
  wan
} from './testing/site.js'

const world = useWorld()

const bytesOf = ({ totals }) => [totals.rxBytes, totals.txBytes]
const listing = (rxCounter, txCounter, fields) => ({
  stations: [station({ rxCounter, txCounter })],
  ...fields
})

/** The phone's totals after two reports, 10 s apart. */
async function totalsAcross(first, second, between) {
  const site = await world.addSite()
  const ap = await site.add('Hall')
  await ap.report(0, first)
  between?.(ap)
  await ap.report(10, second)
  return (await site.telemetry(site.client())).totals
}

test("a Wi-Fi client's download and upload are not swapped", async () => {
  const totals = await totalsAcross(listing(0, 0), listing(600e6, 6e6))
  assert.deepEqual(bytesOf({ totals }), [600e6, 6e6])
})

test("what a port sends to a wired client is that client's download", async () => {
  const site = await world.addSite()
  const router = await site.add('Router', 'router')
  await router.report(every(10, 0, 60), (s) => ({
    hosts: [{ mac: TILL, ip: '10.0.0.5', present: true, wired: null }],
    ports: [port({ clientMac: TILL, txCounter: s * 10e6, rxCounter: s * 1e5 })]
  }))
  const series = await site.telemetry(site.client(TILL))
  assert.deepEqual(bytesOf(series), [600e6, 6e6])
})

test('a counter that wraps at 32 bits gives the bytes across the wrap', async () => {
  const totals = await totalsAcross(
    listing(4_294_000_000, 500),
    listing(1_032_704, 900)
  )
  assert.equal(totals.rxBytes, 2_000_000)
  assert.equal(totals.rxPeakBps, 1_600_000)
})

test('after a restart the counter itself is the traffic', async () => {
  const totals = await totalsAcross(
    listing(4_294_000_000, 500),
    listing(1_032_704, 900),
    (ap) => ap.boot(2)
  )
  assert.equal(totals.rxBytes, 1_032_704)
})

test('a fall that could be a wrap or a reset leaves a gap', async () => {
  const totals = await totalsAcross(
    listing(4_294_000_000, 500),
    listing(1_032_704, 900, { lostEvents: true })
  )
  assert.equal(totals.coveredS, 0)
})

test('a new association counts from zero, logged or not', async () => {
  const silent = await totalsAcross(listing(9000, 800), listing(200, 30))
  assert.deepEqual(bytesOf({ totals: silent }), [200, 30])
  const events = [logged('left', 3), logged('joined', 4)]
  const higher = await totalsAcross(
    listing(100, 10),
    listing(5000, 70, { events })
  )
  assert.deepEqual(bytesOf({ totals: higher }), [5000, 70])
})

test("a client's last counters never count its session again", async () => {
  const before = listing(5e9, 5e9)
  const counted = (seconds, fields) =>
    logged('counted', seconds, {
      rxCounter: 5e9 + 1000,
      txCounter: 5e9,
      ...fields
    })
  const guest = { ssid: 'Guest' }
  const cases = {
    'it leaves': { stations: [], events: [logged('left', 5), counted(6)] },
    'it starts its join again as the report is taken': listing(5e9 + 900, 5e9, {
      events: [counted(10)]
    }),
    'it has joined another network': {
      stations: [station(guest)],
      events: [
        logged('left', 4),
        logged('joined', 4, guest),
        counted(5),
        counted(6)
      ]
    }
  }
  for (const [name, second] of Object.entries(cases)) {
    assert.equal((await totalsAcross(before, second)).rxBytes, 1000, name)
  }
})

test('idle time is zero traffic, and time away or unobserved has no points', async () => {
  const site = await world.addSite()
  const ap = await site.add('Hall')
  await ap.report([0, 10, 20], listing(50, 5))
  await ap.report([30, 40], { stations: [] })
  await ap.report([300, 310], { stations: [] })
  const downloads = async (subject) =>
    (await site.telemetry(subject)).points
      .filter((point) => point.coveredS > 0)
      .map((point) => `${secondsOf(point.at)}: ${point.rxBytes}`)
  assert.deepEqual(await downloads(site.client()), ['0: 0', '10: 0'])
  assert.deepEqual(await downloads(`/devices/${ap.id}`), [
    ...['0: 0', '10: 0', '20: 0', '30: 0', '300: 0']
  ])
})

test('totals and peaks stay true across a thinned backfill', async () => {
  const site = await world.addSite()
  const ap = await site.add('Hall')
  const at = (s, fields) => ap.observation(s, listing(s * 1000, s, fields))
  await ap.send([
    at(0),
    at(10),
    at(290, { intervalS: 280, stations: null }),
    at(300),
    at(600, { intervalS: 300 }),
    at(610)
  ])
  const series = await site.telemetry(site.client())
  assert.deepEqual(bytesOf(series), [610_000, 610])
  assert.equal(series.totals.rxPeakBps, 8000)
  assert.deepEqual(await site.events(site.path, 'type=offline'), [])
})

test('reports that come faster than every 10 s lose no bytes', async () => {
  const site = await world.addSite()
  const ap = await site.add('Hall')
  for (const s of [0, 1, 2, 4.9, 5.1, 9, 14.9, 25.1, 40]) {
    await ap.report(s, listing(Math.round(s * 1000), 0))
  }
  assert.equal((await site.telemetry(site.client())).totals.rxBytes, 40_000)
})

test('a stale entry on the old access point is neither presence nor signal', async () => {
  const site = await world.addSite()
  const [hall, yard] = [await site.add('Hall'), await site.add('Yard')]
  await hall.report(0, { stations: [station({ rssiDbm: -40 })] })
  await yard.report(0)
  await yard.report([10, 20], (s) => ({
    stations: [station({ rssiDbm: -70 })],
    events: s === 10 ? [logged('joined', 1)] : []
  }))
  await hall.report([10, 20], { stations: [station({ rssiDbm: -40 })] })

  const { points } = await site.telemetry(site.client())
  assert.deepEqual(
    points.map((point) => point.rssiDbm),
    [-40, -70, -70]
  )
  const { clientCount, devices } = await world.owner.get(
    `${site.path}/dashboard`
  )
  assert.equal(clientCount, 1)
  assert.equal(devices.find(({ id }) => id === hall.id).clientCount, 0)
})

for (const order of ['router first', 'access point first']) {
  test(`a site's traffic is counted once, with the ${order}`, async () => {
    const site = await world.addSite()
    const [router, ap] = [await site.add('R', 'router'), await site.add('Hall')]
    const times = every(10, 0, 60)
    const sends = [
      () => router.report(times, (s) => ({ wan: wan({ rxCounter: s * 100 }) })),
      () => ap.report(times, (s) => listing(s * 100, 0))
    ]
    if (order !== 'router first') sends.reverse()
    for (const send of sends) await send()
    await router.report(70, { wan: wan({ rxCounter: 7000 }) })
    await ap.report(70, listing(7000, 0))
    assert.equal((await site.telemetry(site.path)).totals.rxBytes, 7000)
  })
}

test('access points carry the site again once its router is forgotten', async () => {
  const site = await world.addSite()
  const [router, ap] = [await site.add('R', 'router'), await site.add('Hall')]
  await router.report([0, 10], (s) => ({ wan: wan({ rxCounter: s }) }))
  await ap.report([0, 10], (s) => listing(s, 0))
  await world.owner.delete(`/devices/${router.id}`)
  await ap.report(20, listing(25, 0))
  assert.equal((await site.telemetry(site.path)).totals.rxBytes, 25)
})
