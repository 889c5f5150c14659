import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createServices } from '#server/services.js'
import { testOnPostgres } from '#server/testing/engines.js'
import { createLive } from './index.js'
import {
  brief,
  every,
  logged,
  queriesDuring,
  station,
  useWorld
} from './testing/site.js'

const world = useWorld({ commitWindowMs: 50 })

/** Takes the report if it is the next one, as a driver does with its driverState. */
const numbered = (number, observation) => (driverState) =>
  number === (driverState?.number ?? 0) + 1
    ? { observations: [observation], driverState: { number } }
    : { observations: [], driverState }

async function statementsDuring(work) {
  // Background work would add statements of its own.
  await world.services.jobs.close()
  await world.services.controllers.close()
  const queries = await queriesDuring(world.services.db, work)
  return queries.map(({ sql }) => sql)
}

const commitsIn = (statements) =>
  statements.filter((sql) => /^commit/i.test(sql)).length

test('reports that wait together share one transaction', async () => {
  const site = await world.addSite()
  const aps = await Promise.all(['A', 'B', 'C'].map((name) => site.add(name)))
  const statements = await statementsDuring(() =>
    Promise.all(
      aps.map((ap) =>
        world.services.live.record(ap, numbered(1, ap.observation(0)))
      )
    )
  )
  assert.equal(commitsIn(statements), 1)
  assert.equal((await site.events(site.path, 'type=online')).length, 3)
})

test("many sites' backlogs are committed in turn, and none is lost", async () => {
  const sites = [await world.addSite(), await world.addSite()]
  const aps = await Promise.all(sites.map((site) => site.add('Hall')))
  const backlog = (s) => ({ stations: [station({ rxCounter: s })] })
  const statements = await statementsDuring(() =>
    Promise.all(aps.map((ap) => ap.report(every(10, 0, 3600), backlog)))
  )
  assert.equal(commitsIn(statements), 2)
  for (const site of sites) {
    assert.equal((await site.telemetry(site.client())).totals.rxBytes, 3600)
  }
})

test('one bad report fails alone, and leaves nothing behind', async () => {
  const site = await world.addSite()
  const [good, broken, forgotten] = await Promise.all(
    ['Good', 'Broken', 'Forgotten'].map((name) => site.add(name))
  )
  await world.owner.delete(`/devices/${forgotten.id}`)
  const { record } = world.services.live
  const halfRead = () => ({
    observations: [broken.observation(0), broken.observation(NaN)],
    driverState: { number: 9 }
  })
  const outcomes = await Promise.allSettled([
    record(broken, halfRead),
    record(forgotten, numbered(1, forgotten.observation(0))),
    record(good, numbered(1, good.observation(0)))
  ])
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['rejected', 'rejected', 'fulfilled']
  )
  assert.ok(world.server.contractFaults.delete('"at" must be a number: null'))
  assert.deepEqual(
    (await site.events(site.path)).map(({ apName }) => apName),
    ['Good']
  )
  assert.deepEqual(await record(broken, numbered(1, broken.observation(0))), {
    number: 1
  })
})

test('a report is read outside the transaction, and again if another process was first', async (t) => {
  const site = await world.addSite()
  const ap = await site.add('Hall')
  const { db, live, jobs, controllers } = world.services
  await Promise.all([jobs.close(), controllers.close()])
  const open = new Set()
  function follow({ sql, __knexTxId: id }) {
    if (/^begin/i.test(sql)) open.add(id)
    if (/^commit/i.test(sql)) open.delete(id)
  }
  db.on('query', follow)
  t.after(() => db.off('query', follow))

  await live.record(ap, (state) => {
    assert.equal(open.size, 0)
    return numbered(1, ap.observation(0))(state)
  })
  const seen = []
  const read = (state) => {
    seen.push(state.number)
    return numbered(2, ap.observation(10))(state)
  }
  // The other process takes the same report between this one's reading and its commit.
  let first
  const overtaken = Object.assign((table) => db(table), {
    async transaction(work) {
      await (first ??= live.record(ap, read))
      return db.transaction(work)
    }
  })
  const late = createLive({ ...world.services, db: overtaken })
  assert.deepEqual(await late.record(ap, read), { number: 2 })
  assert.deepEqual(seen, [1, 1, 2])
})

test('a steady report rewrites only the readings', async () => {
  const site = await world.addSite()
  const ap = await site.add('Hall')
  const report = (s) =>
    world.services.live.record(ap, () => ({
      observations: [
        ap.observation(s, { stations: [station({ rxCounter: s })] })
      ],
      driverState: { s, stable: { board: 'unchanged' } }
    }))
  world.clock.advance(10_000)
  await report(0)
  const statements = await statementsDuring(() => report(10))
  const written = statements
    .map((sql) => /^(?:insert into|update|delete from) .(\w+)/.exec(sql)?.[1])
    .filter((table) => table && !/inbox/.test(table))
  assert.deepEqual(written, ['device_status'])

  const unchanged = (driverState) => ({ observations: [], driverState })
  assert.deepEqual(await world.services.live.record(ap, unchanged), {
    s: 10,
    stable: { board: 'unchanged' }
  })
})

testOnPostgres(
  'two servers on one database take each report once',
  async (t) => {
    const { settings, log, live } = world.services
    const other = await createServices(settings, { clock: world.clock, log })
    t.after(() => other.close())
    const site = await world.addSite()
    const aps = [await site.add('Hall'), await site.add('Yard')]
    world.clock.advance(100_000)
    for (const s of every(10, 10, 100)) {
      // The phone moves to the other access point before each report.
      const reports = aps.flatMap((ap, index) => {
        const isHere = (s / 10) % 2 === index
        const observation = ap.observation(s, {
          stations: isHere ? [station({ rxCounter: 100 })] : [],
          events: s > 10 ? [logged(isHere ? 'joined' : 'left', s - 5)] : []
        })
        return (index ? [live, other.live] : [other.live, live]).map((server) =>
          server.record(ap, numbered(s / 10, observation), { urgent: true })
        )
      })
      await Promise.all(reports)
    }
    assert.deepEqual(brief(await site.events(site.client())), [
      'connect 10',
      ...every(10, 15, 95).map((s) => `roam ${s}`)
    ])
    assert.equal((await site.telemetry(site.client())).totals.rxBytes, 900)
  }
)
