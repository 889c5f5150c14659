import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  brief,
  briefSpans,
  every,
  logged,
  ms,
  station,
  useWorld
} from '#server/history/live/testing/site.js'

const world = useWorld()

const listed = (fields, ...events) => ({ stations: [station(fields)], events })

async function twoAccessPoints() {
  const site = await world.addSite()
  const [hall, yard] = [await site.add('Hall'), await site.add('Yard')]
  await yard.report(0)
  await hall.report(0, listed({}, logged('joined', -5)))
  return { site, hall, yard }
}

test("the old radio's late goodbyes make one roam and no disconnect", async () => {
  const site = await world.addSite()
  const ap = await site.add('Hall')
  const old = { band: '2.4' }
  await ap.report(0, listed(old, logged('joined', -5, old)))
  await ap.report(10, listed({}, logged('joined', 5), logged('left', 5, old)))
  await ap.report(
    40,
    listed({}, logged('left', 35, { ...old, reason: 'idle' }))
  )

  const events = await site.events(site.client())
  assert.deepEqual(brief(events), ['connect -5', 'roam 5'])
  assert.equal(events[1].detail, 'Changed band')
  const client = await world.owner.get(site.client())
  assert.deepEqual([client.online, client.band], [true, '5'])
})

test('a goodbye that is reported first turns into a roam', async () => {
  const { site, hall, yard } = await twoAccessPoints()
  await hall.report(10, { events: [logged('left', 4)] })
  await yard.report(10, listed({}, logged('joined', 5)))

  const events = await site.events(site.client())
  assert.deepEqual(brief(events), ['connect -5', 'roam 5'])
  assert.deepEqual(
    [events[1].previousApName, events[1].apName],
    ['Hall', 'Yard']
  )
  const { since } = await world.owner.get(site.client())
  assert.equal(Date.parse(since), ms(-5))
})

test('a backfill two hours late puts its events at their true times', async () => {
  const { site, hall, yard } = await twoAccessPoints()
  await yard.report(every(10, 10, 7200), (s) => {
    if (s === 3000) return listed({}, logged('joined', 2995))
    return s > 3000 ? listed() : {}
  })
  assert.deepEqual(brief(await site.events(site.client())).at(-1), 'roam 2995')

  await hall.report(every(10, 10, 7200), (s) => ({
    stations: s < 600 ? [station()] : [],
    events: s === 600 ? [logged('left', 597)] : []
  }))
  assert.deepEqual(brief(await site.events(site.client())), [
    ...['connect -5', 'disconnect 597', 'connect 2995']
  ])
})

test('a lost management link is unobserved until backfilled, and no disconnect', async () => {
  const site = await world.addSite()
  const ap = await site.add('Hall')
  await ap.report(0, listed({}, logged('joined', 0)))
  world.clock.set(ms(180))
  assert.deepEqual(briefSpans(await site.timeline(site.client())), [
    'unobserved -600'
  ])
  assert.deepEqual(brief(await site.events(`/devices/${ap.id}`)), [
    ...['offline 0', 'online 0', 'connect 0']
  ])

  await ap.report(every(10, 10, 180), listed())
  assert.deepEqual(briefSpans(await site.timeline(site.client())), [
    ...['unobserved -600', 'connected Hall 0']
  ])
  assert.deepEqual(brief(await site.events(site.path)), [
    'online 0',
    'connect 0'
  ])
})

test('a silence that is never backfilled stays unobserved, in one connection', async () => {
  const { site, hall } = await twoAccessPoints()
  await hall.report([10, 190, 200], listed())
  assert.deepEqual(brief(await site.events(site.client())), ['connect -5'])
  assert.deepEqual(briefSpans(await site.timeline(site.client())).slice(1), [
    ...['connected Hall 0', 'unobserved 10', 'connected Hall 190']
  ])
})

test('polls with no log give connects, roams and disconnects', async () => {
  const site = await world.addSite()
  const [hall, yard] = [await site.add('Hall'), await site.add('Yard')]
  const poll = (isListed) => (s) => ({
    intervalS: 60,
    stations: isListed(s) ? [station()] : []
  })
  await hall.report(
    every(60, 0, 600),
    poll((s) => s >= 60 && s < 240)
  )
  await yard.report(
    every(60, 40, 580),
    poll((s) => s > 240 && s < 500)
  )
  assert.deepEqual(brief(await site.events(site.client())), [
    ...['connect 60', 'roam 280', 'disconnect 520']
  ])
  assert.deepEqual(await site.events(site.path, 'type=offline'), [])
})

test('a return to an access point that still lists the client is found by its traffic', async () => {
  const { site, hall, yard } = await twoAccessPoints()
  await yard.report(10, listed({}, logged('joined', 5)))
  await hall.report([10, 20], listed())
  await hall.report(30, listed({ txCounter: 900 }))
  assert.deepEqual(brief(await site.events(site.client())), [
    ...['connect -5', 'roam 5', 'roam 30']
  ])
  assert.equal((await world.owner.get(site.client())).apName, 'Hall')
})

test('an unreadable client list disconnects nobody', async () => {
  const { site, hall } = await twoAccessPoints()
  await hall.report(10, { stations: null })
  assert.deepEqual(brief(await site.events(site.client())), ['connect -5'])
})

test('a client that keeps dropping is flagged, and one that comes and goes is not', async () => {
  const flagAfter = async (awayS) => {
    const site = await world.addSite()
    const ap = await site.add('Hall')
    await ap.report(every(3600, 3600, 6 * 3600), (s) => ({
      intervalS: 3600,
      ...listed({}, logged('left', s - 5 - awayS), logged('joined', s - 5))
    }))
    const { summary } = await site.timeline(site.client())
    assert.equal(summary.drops, 6)
    assert.equal((await world.owner.get(site.client())).flag, summary.flag)
    return summary.flag
  }
  assert.equal(await flagAfter(30), 'dropping')
  assert.equal(await flagAfter(3000), null)
})

test('a client that goes back and forth between access points is flagged', async () => {
  const { site, hall, yard } = await twoAccessPoints()
  for (const s of every(20, 10, 70)) {
    await yard.report(s, listed({}, logged('joined', s - 3)))
    await hall.report(s + 10, listed({}, logged('joined', s + 7)))
  }
  const { summary } = await site.timeline(site.client())
  assert.deepEqual(
    [summary.roams, summary.drops, summary.flag],
    [8, 0, 'bouncing']
  )
})

test("a client's history outlives a forgotten access point", async () => {
  const { site, hall } = await twoAccessPoints()
  await hall.report(10, { events: [logged('left', 8)] })
  await world.owner.delete(`/devices/${hall.id}`)
  const events = await site.events(site.client())
  assert.deepEqual(brief(events), ['connect -5', 'disconnect 8'])
  assert.equal(events[1].apName, null)
})
