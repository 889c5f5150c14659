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

const household = () => ({
  clients: [
    { mac: PHONE, rxBytes: 100, txBytes: 10, rssiDbm: -55 },
    { mac: TV, rxBytes: 9000, txBytes: 90, rssiDbm: null }
  ],
  site: { rxBytes: 9100, txBytes: 100, clients: 2, latencyMs: 12.3, lossPct: 0 }
})

test('charts and top clients agree on every range', async (t) => {
  const now = NOON + 7 * MINUTE + 3456
  const { server, owner, site, append, foldAll } = await startSite(t, { now })
  await append(batchesBetween(NOON - 31 * DAY, NOON - HOUR, household, HOUR))
  await append(batchesBetween(NOON - HOUR, NOON + 7 * MINUTE, household))
  await foldAll()
  await server.services
    .db('clients')
    .insert({ siteId: site.id, mac: TV, hostname: 'tv', firstSeenAt: now })

  const custom = 'from=2027-01-03T14:10:20&to=2027-01-05T12:31:40'
  for (const span of [
    'range=1h',
    'range=24h',
    'range=7d',
    'range=30d',
    custom
  ]) {
    const get = (path) => owner.get(`/sites/${site.id}/${path}?${span}`)
    const { items } = await get('top-clients')
    assert.deepEqual(
      items.map(({ name }) => name),
      ['tv', PHONE]
    )
    for (const { mac, rxBytes, txBytes } of items) {
      const { totals, points } = await get(`clients/${mac}/telemetry`)
      assert.deepEqual([totals.rxBytes, totals.txBytes], [rxBytes, txBytes])
      assert.equal(
        points.reduce((sum, point) => sum + point.rxBytes, 0),
        rxBytes
      )
      assert.ok(points.length <= 400)
    }
    assert.equal((await get('telemetry')).totals.latencyMs, 12.3)
  }
})

test("a device's chart has its own fields, and only its site's people may read it", async (t) => {
  const { server, owner, site, append } = await startSite(t)
  const { id } = await owner.post(`/sites/${site.id}/devices`, {
    serial: '00:00:5e:00:53:01'
  })
  const device = { rxBytes: 500, txBytes: 50, clients: 3, poeW: 12.5 }
  await append([{ sourceId: id, from: NOON - 10_000, to: NOON, device }])

  const viewer = await server.addMember(owner, 'viewer', [site.id])
  const { subjectId, points } = await viewer.get(
    `/devices/${id}/telemetry?range=1h`
  )
  assert.equal(subjectId, id)
  assert.deepEqual(points, [
    {
      at: '2027-01-05T11:59:50.000Z',
      coveredS: 10,
      rxPeakBps: 400,
      txPeakBps: 40,
      ...device
    }
  ])
  const stranger = await server.signUp()
  for (const path of [
    `/devices/${id}/telemetry`,
    `/sites/${site.id}/telemetry`,
    `/sites/${site.id}/top-clients`,
    `/sites/${site.id}/clients/${PHONE}/telemetry`
  ]) {
    assert.equal((await stranger.request('GET', path)).status, 404)
    assert.equal((await server.anonymous.request('GET', path)).status, 401)
  }
})

test("CSV and daily totals put a late evening on the site's own day", async (t) => {
  const at = Date.parse('2027-07-01T02:30:00Z')
  const { owner, site, append } = await startSite(t, {
    now: at + HOUR,
    timezone: 'America/New_York'
  })
  await append([{ from: at, to: at + 10_000, ...phoneGets(1250) }])
  const path = `/sites/${site.id}/clients/0200.0000.0001/telemetry`

  const csv = await owner.request(
    'GET',
    `${path}?from=2027-06-30 22:00&format=csv&points=1000`
  )
  assert.match(csv.headers.get('content-type'), /^text\/csv/)
  assert.deepEqual(csv.body.split('\r\n'), [
    'at,coveredS,resolutionS,rxBytes,txBytes,rxPeakBps,txPeakBps,rssiDbm',
    '2027-06-30T22:30:00-04:00,10,10,1250,0,1000,0,-60',
    ''
  ])
  const daily = await owner.get(`${path}?range=30d&points=31`)
  assert.equal(daily.timezone, 'America/New_York')
  assert.deepEqual(
    daily.points.map(({ at }) => at),
    ['2027-06-30T04:00:00.000Z']
  )
})

test('bad requests are told what is wrong, and an empty range is not one', async (t) => {
  const { owner, site } = await startSite(t)
  const ask = (path) => owner.request('GET', `/sites/${site.id}/${path}`)
  for (const [path, field] of [
    ['telemetry?points=10001', 'points'],
    ['telemetry?range=2h', 'range'],
    ['telemetry?from=yesterday', 'from'],
    ['top-clients?limit=0', 'limit']
  ]) {
    const { status, body } = await ask(path)
    assert.deepEqual([status, Object.keys(body.fields)], [422, [field]])
  }
  assert.equal((await ask('clients/printer/telemetry')).status, 404)
  assert.equal((await ask(`clients/${PHONE}/telemetry`)).status, 404)

  for (const span of [
    'from=2027-01-05T10:00:01Z&to=2027-01-05T10:00:02Z',
    'from=1965-01-01&to=1966-01-01&points=1',
    'from=9998-01-01&to=9999-01-01'
  ]) {
    const { status, body } = await ask(`telemetry?${span}`)
    assert.deepEqual([status, body.points, body.totals.rxBytes], [200, [], 0])
    assert.deepEqual(
      (await ask(`top-clients?${span.replace('points', 'limit')}`)).body,
      { items: [] }
    )
  }
})
