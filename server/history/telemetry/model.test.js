import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { Model } from './testing/model.js'
import { startSite, storeOf } from './testing/site.js'

const SLOT_MS = 10_000
// Twenty minutes before midnight, so that every tier's window ends in the span.
const ORIGIN = Date.parse('2027-03-09T23:40:00Z')
const SPAN = 3000
const MACS = ['02:00:00:00:00:01', '02:00:00:00:00:02', 'ff:ee:00:00:00:03']
const SOURCES = ['ap-1', 'ap-2', 'router']

const timeOf = (slot) => ORIGIN + slot * SLOT_MS
const orUnknown = (values) => fc.option(values, { freq: 8 })
const whole = (min, max) => fc.integer({ min, max })
const bytes = orUnknown(fc.oneof(whole(0, 3), whole(0, 2 ** 31 - 1)))
const traffic = { rxBytes: bytes, txBytes: bytes }
const record = (fields) => fc.record(fields, { noNullPrototype: true })

// Mostly crowded around a window boundary, so that batches meet.
const slot = fc.oneof(whole(110, 130), whole(0, 200), whole(0, SPAN))

const batch = record({
  sourceId: fc.constantFrom(...SOURCES),
  end: slot,
  slots: fc.constantFrom(1, 1, 1, 1, 3, 30, 47, 400),
  clients: fc.uniqueArray(
    record({
      mac: fc.constantFrom(...MACS),
      rssiDbm: orUnknown(whole(-95, -30)),
      ...traffic
    }),
    { selector: (client) => client.mac, maxLength: MACS.length }
  ),
  device: record({
    clients: orUnknown(whole(0, 60)),
    poeW: orUnknown(whole(0, 400)),
    ...traffic
  }),
  site: record({
    clients: orUnknown(whole(0, 60)),
    latencyMs: orUnknown(whole(1, 900)),
    lossPct: orUnknown(whole(0, 100)),
    ...traffic
  })
})

const scenario = record({
  batches: fc.uniqueArray(batch, {
    selector: ({ sourceId, end }) => `${sourceId} ${end}`,
    minLength: 1,
    maxLength: 30,
    size: 'max'
  }),
  // Each commit picks batches at random: so they repeat and come in any order.
  commits: fc.array(
    record({
      picks: fc.array(fc.nat(), { minLength: 1, maxLength: 8 }),
      foldAt: fc.option(whole(0, 300), { freq: 2 })
    }),
    { minLength: 1, maxLength: 10 }
  ),
  queries: fc.array(
    record({
      ends: fc.tuple(
        fc.oneof(slot, whole(-9000, 0)),
        fc.oneof(slot, whole(0, 9000))
      ),
      maxPoints: fc.constantFrom(12, 40, 400, 10_000)
    }),
    { minLength: 3, maxLength: 3 }
  )
})

async function compare(store, model, siteId, { ends, maxPoints }) {
  const from = timeOf(Math.min(...ends))
  const to = timeOf(Math.max(...ends) + 1)
  const subjects = [
    { kind: 'site', key: siteId },
    { kind: 'device', key: SOURCES[0] },
    ...MACS.map((key) => ({ kind: 'client', key }))
  ]
  for (const subject of subjects) {
    const chart = await store.read({ subject, from, to, maxPoints })
    assert.deepEqual(chart.points, model.points(subject, from, to, chart.stepS))
    assert.ok(chart.points.length <= maxPoints)
    const expected = model.summarize(subject, from, to)
    if (!expected) continue
    const { resolutionS, rxBytes, txBytes, ...others } = expected
    assert.equal(chart.resolutionS, resolutionS)
    assert.deepEqual(chart.totals, {
      ...others,
      rxBytes: rxBytes ?? 0,
      txBytes: txBytes ?? 0
    })
  }
  const usage = await store.usage(from, to)
  assert.deepEqual(usage, model.usage(MACS, from, to))
}

test('late, duplicate, overlapping and shuffled batches give what a plain model gives', async (t) => {
  const { server, clock } = await startSite(t, { now: ORIGIN })
  const { db, series } = server.services

  async function run({ batches, commits, queries }) {
    const siteId = randomUUID()
    const model = new Model()
    const store = storeOf(server.services, siteId)
    const check = async () => {
      for (const query of queries) await compare(store, model, siteId, query)
    }
    clock.set(ORIGIN)
    for (const { picks, foldAt } of commits) {
      const sent = picks.map((pick) => {
        const { end, slots, ...rest } = batches[pick % batches.length]
        return { ...rest, siteId, from: timeOf(end - slots), to: timeOf(end) }
      })
      await db.transaction((trx) => series.append(trx, sent))
      sent.forEach((each) => model.append(each))
      if (foldAt === null) continue
      clock.set(Math.max(clock.now(), timeOf(foldAt)))
      await series.foldAll()
    }
    // This folds in what was late. The rest is read from the inbox.
    if (commits.some(({ foldAt }) => foldAt !== null)) await series.foldAll()
    await check()
    clock.set(timeOf(2 * SPAN))
    await series.foldAll()
    await check()
  }

  await fc.assert(fc.asyncProperty(scenario, run), fuzzRuns(80, 2027))
})
