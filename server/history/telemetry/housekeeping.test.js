import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  DAY,
  HOUR,
  MINUTE,
  NOON,
  PHONE,
  batchesBetween,
  phoneGets,
  startSite,
  storeOf
} from './testing/site.js'

const lastHour = () =>
  batchesBetween(NOON - HOUR, NOON, (from) =>
    phoneGets(from === NOON - MINUTE ? 5000 : 100)
  )
const LAST_HOUR_BYTES = 359 * 100 + 5000

async function keepHouse({ services }) {
  await services.jobs.run('telemetry.fold')
  await services.jobs.run('telemetry.retention')
}

const storedLevels = ({ services }) =>
  services.db('series_chunks').distinct().orderBy('level').pluck('level')

test('10 s samples last 31 days, and totals and peaks 13 months', async (t) => {
  const { server, clock, append, readPhone, usage } = await startSite(t)
  await append(lastHour())

  clock.set(NOON - HOUR + 31 * DAY)
  await keepHouse(server)
  const detailed = await readPhone(NOON - HOUR, NOON)
  assert.equal(detailed.points.length, 360)
  assert.equal(detailed.resolutionS, 10)

  clock.set(NOON + 397 * DAY)
  await keepHouse(server)
  assert.deepEqual(await storedLevels(server), [2, 3])
  const coarse = await readPhone(NOON - HOUR - MINUTE, NOON - MINUTE)
  assert.equal(coarse.resolutionS, 1800)
  assert.equal(coarse.to, new Date(NOON).toISOString())
  assert.equal(coarse.points.length, 2)
  assert.deepEqual(coarse.totals, detailed.totals)
  const used = await usage(NOON - DAY, clock.now())
  assert.equal(used.get(PHONE).rxBytes, LAST_HOUR_BYTES)

  clock.set(NOON + 402 * DAY)
  await keepHouse(server)
  assert.deepEqual(await storedLevels(server), [])
})

test('a copy that comes after its 10 s samples expired is not counted again', async (t) => {
  const { server, clock, append, readPhone } = await startSite(t)
  await append(lastHour())
  clock.advance(40 * DAY)
  await keepHouse(server)
  await append(lastHour())
  await keepHouse(server)
  const { totals } = await readPhone(NOON - DAY, NOON)
  assert.equal(totals.rxBytes, LAST_HOUR_BYTES)
})

test("a deleted site's history goes, and its neighbour's stays", async (t) => {
  const { server, clock, owner, site, append } = await startSite(t)
  const { db } = server.services
  const neighbour = storeOf(
    server.services,
    (await owner.addSite({ name: 'Shop' })).id
  )
  const rowCounts = async () => {
    const tables = ['sites', 'members', 'chunks', 'inbox']
    const rows = await Promise.all(tables.map((name) => db(`series_${name}`)))
    return rows.map(({ length }) => length)
  }
  clock.advance(HOUR)
  await neighbour.append(lastHour())
  await keepHouse(server)
  const neighbourAlone = await rowCounts()

  await append(batchesBetween(NOON - DAY, NOON, () => phoneGets(1), HOUR))
  await keepHouse(server)
  await append(lastHour())
  await owner.delete(`/sites/${site.id}`)
  await keepHouse(server)

  assert.deepEqual(await rowCounts(), neighbourAlone)
  const { totals } = await neighbour.readPhone(NOON - DAY, NOON)
  assert.equal(totals.rxBytes, LAST_HOUR_BYTES)
})

test('damaged data in one site does not stop the others from folding', async (t) => {
  const { server, clock, owner, append, foldAll } = await startSite(t)
  const { db } = server.services
  await append(lastHour())
  await foldAll()
  await db('series_chunks').update({ data: Buffer.from([1, 1, 0]) })
  const shop = await owner.addSite({ name: 'Shop' })
  await storeOf(server.services, shop.id).append(lastHour())
  await append(lastHour())

  clock.advance(HOUR)
  await assert.rejects(foldAll(), /Could not fold site/)
  assert.deepEqual(await db('series_inbox').where({ siteId: shop.id }), [])
})
