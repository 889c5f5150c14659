import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  DAY,
  HOUR,
  MINUTE,
  NOON,
  PHONE,
  TV,
  batchesBetween,
  phoneGets,
  startSite
} from './testing/site.js'

const iso = (ms) => new Date(ms).toISOString()
const rateOf = ({ rxBytes, coveredS }) => (rxBytes * 8) / coveredS

test('a partly filled chart is averaged over its data, not over its width', async (t) => {
  const { append, foldAll, readPhone } = await startSite(t)
  const eightMegabits = () => phoneGets(10_000_000)
  await append(batchesBetween(NOON - HOUR, NOON - 45 * MINUTE, eightMegabits))

  for (const prepare of [() => {}, foldAll]) {
    await prepare()
    const fine = await readPhone(NOON - HOUR, NOON)
    assert.equal(rateOf(fine.totals), 8_000_000)
    assert.equal(fine.totals.coveredS, 15 * 60)
    assert.equal(fine.points.at(-1).at, iso(NOON - 45 * MINUTE - 10_000))
    const coarse = await readPhone(NOON - 30 * DAY, NOON)
    assert.deepEqual(coarse.points.map(rateOf), [8_000_000])
    assert.equal(coarse.totals.rssiDbm, -60)
  }
})

test('no traffic, unknown traffic and no sample are three different answers', async (t) => {
  const { append, readPhone } = await startSite(t)
  const unknown = { mac: PHONE, rxBytes: null, txBytes: null, rssiDbm: -70 }
  await append([
    { from: NOON - 30_000, to: NOON - 20_000, ...phoneGets(0) },
    { from: NOON - 20_000, to: NOON - 10_000, clients: [unknown] },
    { from: NOON - 10_000, to: NOON, clients: [] }
  ])
  const { points } = await readPhone(NOON - HOUR, NOON)
  assert.deepEqual(
    points.map(({ coveredS, rxBytes, rssiDbm }) => [
      coveredS,
      rxBytes,
      rssiDbm
    ]),
    [
      [10, 0, -60],
      [0, null, -70]
    ]
  )
})

test("a month's chart keeps a 10 s peak, and a site's is that of its summed shares", async (t) => {
  const { append, foldAll, readSite } = await startSite(t)
  const start = NOON - 20 * DAY
  const share = (sourceId, bytes) =>
    batchesBetween(start, start + 30_000, (from) => ({
      sourceId,
      site: { rxBytes: bytes[(from - start) / 10_000], txBytes: 0, clients: 2 }
    }))
  await append(share('ap-1', [900, 600, 0]))
  await foldAll()
  await append(share('ap-2', [0, 650, 900]))
  await foldAll()

  const { totals, stepS } = await readSite(NOON - 30 * DAY, NOON)
  assert.equal(stepS, 7200)
  assert.equal(totals.rxPeakBps, ((600 + 650) * 8) / 10)
  assert.equal(totals.clients, 4)
})

test('coarse samples keep their resolution and their exact total', async (t) => {
  const { append, foldAll, readPhone, usage } = await startSite(t)
  const [from, to] = [NOON - 3 * HOUR, NOON - 2 * HOUR]
  await append([{ from, to, ...phoneGets(1_000_003) }])
  await foldAll()

  const zoomed = await readPhone(from, from + MINUTE)
  assert.equal(zoomed.stepS, 10)
  assert.equal(zoomed.resolutionS, 3600)
  assert.equal(zoomed.points[0].resolutionS, 3600)
  const cut = from + 17 * MINUTE + 12_345
  const before = await readPhone(from - DAY, cut)
  const after = await usage(cut, NOON)
  assert.equal(before.totals.rxBytes + after.get(PHONE).rxBytes, 1_000_003)
})

test("days follow the site's clock, across a clock change too", async (t) => {
  const now = Date.parse('2027-03-16T12:00:00Z')
  const { append, foldAll, readPhone } = await startSite(t, { now })
  const steady = () => phoneGets(1000)
  await append(batchesBetween(now - 6 * DAY, now, steady, HOUR))
  await foldAll()
  const daysIn = async (timezone) => {
    const options = { timezone, maxPoints: 5 }
    const { points, stepS } = await readPhone(now - 4 * DAY, now, options)
    assert.equal(stepS, 86_400)
    return points.slice(1, -1).map(({ at, coveredS }) => [at, coveredS / 3600])
  }

  assert.deepEqual(await daysIn('America/New_York'), [
    ['2027-03-13T05:00:00.000Z', 24],
    ['2027-03-14T05:00:00.000Z', 23],
    ['2027-03-15T04:00:00.000Z', 24]
  ])
  assert.deepEqual((await daysIn('Asia/Kathmandu'))[0], [
    '2027-03-12T18:15:00.000Z',
    24
  ])
})

test('an impossible reading becomes unknown and spares the rest of its batch', async (t) => {
  const { append, readPhone, usage } = await startSite(t)
  const clients = [
    { mac: PHONE, rxBytes: -5, txBytes: 2 ** 64, rssiDbm: -50 },
    { mac: TV, rxBytes: 7, txBytes: 1, rssiDbm: Infinity }
  ]
  await append([{ from: NOON - 10_000, to: NOON, clients }])
  const { points } = await readPhone(NOON - HOUR, NOON)
  assert.deepEqual([points[0].rxBytes, points[0].txBytes], [null, null])
  const used = await usage(NOON - HOUR, NOON)
  assert.deepEqual(used.get(TV), { rxBytes: 7, txBytes: 1 })
})

test('a batch off the 10 s grid, or longer than a day, is refused', async (t) => {
  const { append } = await startSite(t)
  for (const from of [NOON - 9999, NOON, NOON - DAY - 10_000]) {
    await assert.rejects(append([{ from, to: NOON }]), /10 s to 24 h/)
  }
})

test('clients keep their own series in a site of many shards', async (t) => {
  const { append, foldAll, usage } = await startSite(t)
  const macOf = (n) => `02:00:00:00:01:${n.toString(16).padStart(2, '0')}`
  const crowd = (count) => () => ({
    clients: Array.from({ length: count }, (_, n) => ({
      mac: macOf(n),
      rxBytes: n,
      txBytes: 1
    }))
  })
  await append(batchesBetween(NOON - 2 * HOUR, NOON - HOUR, crowd(40), MINUTE))
  await foldAll()
  await append(batchesBetween(NOON - HOUR, NOON, crowd(200), MINUTE))
  await foldAll()

  const used = await usage(NOON - 400 * DAY, NOON)
  assert.equal(used.size, 200)
  for (let n = 0; n < 200; n++) {
    const minutes = n < 40 ? 120 : 60
    const expected = { rxBytes: n * minutes, txBytes: minutes }
    assert.deepEqual(used.get(macOf(n)), expected)
  }
})

test('sparklines give mean rates, gaps, and a new site at once', async (t) => {
  const { server, owner, site, append, foldAll } = await startSite(t)
  const [fresh, silent] = [
    await owner.addSite({ name: 'Fresh' }),
    await owner.addSite({ name: 'Silent' })
  ]
  const traffic = () => ({ site: { rxBytes: 1000, txBytes: 250 } })
  await append(batchesBetween(NOON - 40 * MINUTE, NOON, traffic))
  await foldAll()
  await append([
    { siteId: fresh.id, from: NOON - 10_000, to: NOON, ...traffic() }
  ])

  const ids = [site.id, fresh.id, silent.id]
  const lines = await server.services.series.sparklines(ids, NOON - DAY, NOON)
  const gaps = (count) => Array(count).fill(null)
  assert.deepEqual(lines.get(site.id), [...gaps(46), 1000, 1000])
  assert.deepEqual(lines.get(fresh.id), [...gaps(47), 1000])
  assert.deepEqual(lines.get(silent.id), gaps(48))
})
