import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import fc from 'fast-check'
import { DAY, HOUR } from '#rules/time.js'
import { equipmentOf, macsOf } from '#server/history/live/own-equipment.js'
import { restartLinkedHistory } from '#server/link/on-site/linked-sites.js'
import { PAGE } from '#server/link/messages/protocol.js'
import { interpose } from './testing/go-between.js'
import { assertSame, endOf, startLinked } from './testing/linked.js'

const clients = [{ kind: 'till', count: 2 }, { kind: 'printer' }]

const fold = ({ onSite }) => onSite.services.series.foldAll()

/** Moves the clock on, with `hours` of traffic and one note an hour put straight in the store. */
async function liveThrough({ onSite, simulated, clock }, hours) {
  const { db, series, timeline } = onSite.services
  const siteId = simulated.id
  const start = Math.ceil(clock.now() / HOUR) * HOUR
  const starts = Array.from({ length: hours }, (_, hour) => start + hour * HOUR)
  clock.set(start + hours * HOUR)
  const traffic = { rxBytes: 1_000_001, txBytes: 7 }
  const batches = starts.map((from) => ({
    siteId,
    sourceId: simulated.device('Front').id,
    from,
    to: from + HOUR,
    clients: [{ mac: simulated.clients[0].mac, ...traffic, rssiDbm: -60 }],
    device: traffic,
    site: traffic
  }))
  await series.append(db, batches)
  await timeline.record(
    db,
    starts.map((at) => ({ siteId, at, kind: 'deploy', ssid: 'Office' }))
  )
  await series.foldAll()
}

test('an import brings devices, clients and history, the coarse older part too', async (t) => {
  const linked = await startLinked(t, {
    clients,
    async before(parts) {
      const { clock, onSite, simulated } = parts
      await simulated.step(30)
      const start = clock.now()
      clock.set(start - 60 * DAY)
      await liveThrough(parts, 24)
      clock.set(start)
      // As in service, the last window is folded long before its hour expires.
      await onSite.services.series.foldAll()
      await onSite.services.jobs.run('telemetry.retention')
    }
  })
  const now = await assertSame(linked)
  assert.equal(now.devices.length, 4)
  assert.equal(now.clients.filter(({ online }) => online).length, 3)
  assert.equal(now.wan.status, 'up')

  const old = await assertSame(linked, 'from=2026-11-01&to=2026-11-20')
  assert.equal(old.siteSeries.totals.rxBytes, 24 * 1_000_001)
  assert.equal(old.events.length, 24)
})

test('a week without the link is backfilled, page by page', async (t) => {
  const linked = await startLinked(t, { clients })
  const { onSite, simulated, relay, clock } = linked
  await relay.cut()
  await liveThrough(linked, 7 * 24)
  const joins = Array.from({ length: PAGE.events + 50 }, (_, index) => ({
    siteId: simulated.id,
    at: clock.now() - DAY + index,
    kind: 'deploy',
    ssid: `Network ${index}`
  }))
  await onSite.services.timeline.record(onSite.services.db, joins)
  await relay.restore()

  assert.equal((await linked.sync()).status, 'online')
  const { siteSeries, events } = await assertSame(linked)
  assert.ok(siteSeries.totals.rxBytes >= 7 * 24 * 1_000_001)
  assert.ok(events.length > PAGE.events + 7 * 24)
})

test('an event that a late report changes is changed here too, under the same id', async (t) => {
  const linked = await startLinked(t)
  const { simulated, onSite, clock, here } = linked
  const [front, back] = ['Front', 'Back'].map(
    (name) => simulated.device(name).id
  )
  const about = {
    siteId: simulated.id,
    mac: '02:00:00:00:00:01',
    band: '5',
    ssid: 'Office'
  }
  async function report(kind, deviceId, secondsAgo) {
    const { db, timeline } = onSite.services
    const at = clock.now() - secondsAgo * 1000
    await timeline.record(db, [{ ...about, kind, deviceId, at }])
    await linked.sync()
    return here.events('range=1h&type=connect,roam,disconnect')
  }

  const [first] = await report('joined', back, 10)
  assert.equal(first.type, 'connect')
  const [same, earlier] = await report('joined', front, 20)
  assert.deepEqual(
    [same.id, same.type, same.previousApName, earlier.apName],
    [first.id, 'roam', 'Front', 'Front']
  )
})

test('a router that lacks the lists of many filter profiles is copied whole', async (t) => {
  const { here, there, owner, onSite, sync } = await startLinked(t)
  await owner.post(`${here.path}/filters`, { name: 'Tills' })
  await sync()
  const [{ id }] = await there.list('/filters')
  const listGaps = [...Array.from({ length: 200 }, () => randomUUID()), id].map(
    (profileId) => ({ profileId, gap: 'missing' })
  )
  await onSite.services
    .db('devices')
    .where({ type: 'router' })
    .update({ features: JSON.stringify({ filters: { listGaps } }) })
  assert.equal((await sync()).problem, null)
  const [profile] = await here.list('/filters')
  assert.deepEqual(
    profile.listGaps.map(({ gap }) => gap),
    ['missing']
  )
})

test('a client that is removed on site goes here too, unless an edit of it is waiting', async (t) => {
  const linked = await startLinked(t, { clients })
  const { here, owner, onSite, simulated } = linked
  const [gone, edited, kept] = simulated.clients.map(({ mac }) => mac)
  const goBetween = await interpose(t, linked)
  await owner.put(`${here.path}/clients/${gone}`, { name: 'Taken' })
  await linked.sync()
  async function remove(mac) {
    for (const table of ['events', 'client_presence', 'clients']) {
      await onSite.services.db(table).where({ mac }).delete()
    }
    await linked.sync()
  }

  await remove(gone)
  // The edit is made while the answer is on its way.
  goBetween.alter = async ({ body }) => {
    if (!body.removedClients.includes(edited)) return
    await owner.put(`${here.path}/clients/${edited}`, { blocked: true })
  }
  await remove(edited)
  await linked.sync()
  for (const end of [here, linked.there]) {
    const blocked = (await end.list('/clients')).map((one) => [
      one.mac,
      one.blocked
    ])
    assert.deepEqual(
      new Map(blocked),
      new Map([
        [edited, true],
        [kept, false]
      ])
    )
  }
})

test('a dead radio, and the MACs of a device, are known here too', async (t) => {
  const linked = await startLinked(t)
  const { here, backend, onSite, simulated, clock } = linked
  const { db } = onSite.services
  const stored = () =>
    db('device_parts').where({
      deviceId: simulated.device('Back').id,
      name: 'equipment'
    })
  const equipment = JSON.parse((await stored().first()).json)
  Object.assign(equipment.radios[0], {
    up: false,
    wanted: true,
    downSince: clock.now()
  })
  Object.assign(equipment.radios[1], {
    up: false,
    wanted: true,
    listening: true
  })
  await stored().update({ json: JSON.stringify(equipment) })
  await linked.sync()

  await assertSame(linked)
  const { radios } = await here.api.get(
    `/devices/${(await here.device('Back')).id}`
  )
  assert.deepEqual(
    radios.slice(0, 2).map(({ status }) => status),
    ['down', 'listening']
  )
  const macsAt = async ({ services }, { id }) =>
    macsOf(await equipmentOf(services.db, id)).sort()
  assert.deepEqual(
    await macsAt(backend, linked.site),
    await macsAt(onSite, simulated)
  )
})

const WAYS_BACK = {
  'by the restore command': restartLinkedHistory,
  'by copying its files': (db) => db('series_sites').update({ version: 1 })
}

for (const [way, putBack] of Object.entries(WAYS_BACK)) {
  test(`a controller put back ${way} is copied afresh, and the old copy kept`, async (t) => {
    const linked = await startLinked(t, { clients })
    const { owner, here, onSite } = linked
    await liveThrough(linked, 3)
    await linked.sync()
    const usage = await here.list('/top-clients')
    await onSite.services.db.transaction(async (db) => {
      await db('events').where({ type: 'deploy' }).delete()
      await db('series_chunks').delete()
      await db('link_journal').delete()
      await putBack(db)
    })

    await linked.sync()
    await assertSame(linked)
    const { items } = await owner.get('/sites?q=until')
    assert.deepEqual(
      items.map(({ name }) => name),
      ['Warehouse (until 2027-01-05)']
    )
    const archive = endOf(owner, items[0].id)
    assert.deepEqual(await archive.list('/top-clients'), usage)
    assert.equal((await archive.events('range=24h&type=deploy')).length, 3)
    assert.equal((await archive.list('/clients')).length, 3)
  })
}

test('a site that is idle costs its controller no write', async (t) => {
  const linked = await startLinked(t, { clients })
  const { db } = linked.onSite.services
  await linked.sync()
  const statements = []
  db.on('query', ({ sql }) => statements.push(sql))
  await linked.sync()
  assert.ok(statements.length > 0)
  assert.deepEqual(
    statements.filter((sql) => /^\s*(insert|update|delete)/.test(sql)),
    []
  )
})

const ap = fc.constantFrom('Front', 'Back')
const STEPS = {
  pass: ({ simulated }) => simulated.step(20),
  passWindow: ({ simulated }) => simulated.skip(340),
  fold,
  foldHere: ({ backend }) => backend.services.series.foldAll(),
  sync: (linked) => linked.sync(),
  cut: ({ relay }) => relay.cut(),
  restore: ({ relay }) => relay.cut().then(relay.restore),
  // Reports then reach the controller late, after their window was folded and copied.
  loseReports: ({ simulated }) => simulated.stage.loseServer(),
  regainReports: ({ simulated }) => simulated.stage.regainServer(),
  move({ simulated, phone }, name) {
    simulated.stage.roam(phone, { ap: simulated.device(name) })
  },
  wrongPassword: ({ simulated, plug }) =>
    simulated.stage.tryWrongPassword(plug, { times: 4, everyMs: 15_000 })
}

test('both ends agree after any run of cuts, folds and late reports', async (t) => {
  const linked = await startLinked(t, { clients })
  const { simulated } = linked
  const world = {
    ...linked,
    phone: simulated.addClient({ kind: 'phone' }),
    plug: simulated.addClient({ kind: 'till' })
  }
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), ap)
  const ending = ['restore', 'sync', 'regainReports', 'pass', 'sync']

  let picture
  const agrees = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 16 }),
    async (steps) => {
      for (const [name, option] of steps) await STEPS[name](world, option)
      for (const name of ending) await STEPS[name](world)
      picture = await assertSame(linked)
    }
  )
  await fc.assert(agrees, { seed: 5, numRuns: 8, endOnFailure: true })

  const types = new Set(picture.events.map(({ type }) => type))
  assert.ok(types.has('roam') && types.has('failedJoin'), [...types].join())
  assert.ok(picture.siteSeries.totals.rxBytes > 0)

  // Also what no answer of the API shows, such as hidden events and their details.
  const storedAt = async ({ services: { db } }, order) =>
    (await db('events').orderBy(order)).map(({ kind, type, remark, data }) => {
      const { ssidId, ...details } = JSON.parse(data)
      return [kind, type, remark, Boolean(ssidId), details]
    })
  assert.deepEqual(
    await storedAt(linked.backend, 'remoteId'),
    await storedAt(linked.onSite, 'id')
  )
})
