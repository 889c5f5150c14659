import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  brief,
  briefSpans,
  every,
  iso,
  logged,
  ms,
  queriesDuring,
  secondsOf,
  station,
  TILL,
  useWorld,
  wan
} from '#server/history/live/testing/site.js'
import { testOnSqlite } from '#server/testing/engines.js'

const world = useWorld()

const DAY_S = 86_400

/** The phone is on for 40 s of every minute, for an hour. */
async function restlessPhone() {
  const site = await world.addSite()
  const ap = await site.add('Hall')
  await ap.report(every(60, 0, 3600), (s) => ({
    intervalS: 60,
    events: s ? [logged('joined', s - 55), logged('left', s - 15)] : []
  }))
  return site
}

test('pages hold every event once, newest first, ongoing silences included', async () => {
  const site = await restlessPhone()
  await (await site.add('Yard')).report(1800)
  await (await site.add('Shed')).report(1800)
  const paged = []
  let cursor = ''
  do {
    const page = await world.owner.get(
      `${site.path}/events?range=24h&limit=3&cursor=${cursor}`
    )
    paged.push(...page.items)
    cursor = page.next
  } while (cursor)
  assert.equal(paged.length, 120 + 3 + 2)
  assert.deepEqual(paged.reverse(), await site.events(site.path))
})

test("a timeline's size is bounded by its buckets, and its summary is exact", async () => {
  const site = await restlessPhone()
  const { spans, marks, summary } = await site.timeline(
    site.client(),
    'buckets=7'
  )
  assert.deepEqual(briefSpans({ spans }), [
    ...['unobserved -600', 'connected Hall 0']
  ])
  assert.deepEqual(
    marks.map(({ types }) => types),
    Array(6).fill({ connect: 10, disconnect: 10 })
  )
  assert.deepEqual([summary.connectedMs, summary.drops], [2_400_000, 60])
})

test('zoomed in, a mark names its event, and the band starts from what came before', async () => {
  const site = await restlessPhone()
  const range = `from=${iso(100)}&to=${iso(110)}`
  const timeline = await world.owner.get(`${site.client()}/timeline?${range}`)
  const { items } = await world.owner.get(`${site.client()}/events?${range}`)
  assert.deepEqual(briefSpans(timeline), ['connected Hall 100', 'away 105'])
  assert.deepEqual(
    timeline.marks.map(({ eventId }) => eventId),
    items.map(({ id }) => id)
  )
  assert.equal(items.length, 1)
})

test("the timeline, the evidence and the CSV all use the site's zone", async () => {
  const site = await world.addSite({ timezone: 'America/New_York' })
  const ap = await site.add('=Hall')
  const s = secondsOf('2027-07-01T02:30:00Z')
  await ap.report(s, { stations: [station()] })
  ap.boot(s + 15)
  await ap.report(s + 40)
  world.clock.set(ms(0))

  const range = 'from=2027-06-30 22:00&to=2027-06-30 23:00'
  const csv = await world.owner.get(
    `${site.client()}/events?${range}&format=csv`
  )
  const [header, drop, join] = csv.split('\r\n')
  assert.match(header, /^at,type,clientName,mac,apName,/)
  assert.match(join, /^2027-06-30T22:30:00-04:00,connect,/)
  assert.match(drop, /started again at 22:30:15/)
  assert.match(drop, /,'=Hall,/, 'a name must not run as a formula')
  const timeline = await world.owner.get(`${site.client()}/timeline?${range}`)
  assert.equal(timeline.timezone, 'America/New_York')
  assert.equal(timeline.from, '2027-07-01T02:00:00.000Z')
})

test('a CSV holds the whole range, not one page', async () => {
  const site = await restlessPhone()
  const csv = await world.owner.get(
    `${site.client()}/events?range=24h&limit=5&format=csv&type=Connect, roam`
  )
  assert.equal(csv.trim().split('\r\n').length, 1 + 60)
})

testOnSqlite("reading a client never scans its site's events", async () => {
  const site = await restlessPhone()
  const { db } = world.services
  const queries = await queriesDuring(db, async () => {
    await site.events(site.client())
    await site.timeline(site.client())
  })
  const ofEvents = queries.filter(({ sql }) => sql.includes('`events`'))
  assert.ok(ofEvents.length > 0)
  for (const { sql, bindings } of ofEvents) {
    const plan = await db.raw(`explain query plan ${sql}`, bindings)
    assert.doesNotMatch(
      JSON.stringify(plan),
      /SCAN events|events_siteid_at/,
      sql
    )
  }
})

test('bad input is refused by name, and other accounts see nothing', async () => {
  const site = await restlessPhone()
  const { request } = world.owner
  for (const [query, field] of [
    ['events?type=connect,exploded', 'type'],
    ['events?cursor=yesterday', 'cursor'],
    ['timeline?buckets=1000000', 'buckets']
  ]) {
    const { status, body } = await request('GET', `${site.path}/${query}`)
    assert.deepEqual([status, Object.keys(body.fields)], [422, [field]])
  }
  const unknown = await request('GET', `${site.client(TILL)}/events`)
  assert.equal(unknown.status, 404)
  const stranger = await world.server.signUp()
  const foreign = await stranger.request('GET', `${site.client()}/timeline`)
  assert.equal(foreign.status, 404)
})

test('events and clients expire after 13 months, apart from those that still hold', async () => {
  const site = await world.addSite()
  const router = await site.add('Router', 'router')
  const steady = { wan: wan(), stations: [station({ mac: TILL })] }
  await router.report(every(60, 0, 12_000), (s) => ({
    ...steady,
    intervalS: 60,
    events: s ? [logged('joined', s - 55), logged('left', s - 15)] : []
  }))
  await router.report(401 * DAY_S, { ...steady, intervalS: 401 * DAY_S })
  await world.services.jobs.run('timeline.expire')

  const { db, timeline } = world.services
  const left = await db('events').where({ siteId: site.id }).orderBy('kind')
  assert.deepEqual(
    left.map(({ kind, mac }) => [kind, mac]),
    [
      ['joined', TILL],
      ['wan', null]
    ]
  )
  const lastDay = [ms(400 * DAY_S), ms(401 * DAY_S)]
  const { uptimePct } = await timeline.availability(db, site.id, ...lastDay)
  assert.equal(uptimePct, 100)
  world.clock.set(ms(0))
  assert.deepEqual(brief(await site.events(site.client(TILL))), ['connect 0'])
  const { items } = await world.owner.get(`${site.path}/clients`)
  assert.deepEqual(
    items.map(({ mac }) => mac),
    [TILL]
  )
})
