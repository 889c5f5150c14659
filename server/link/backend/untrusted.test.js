// A controller that is broken, of another version, or lying.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { gzipSync } from 'node:zlib'
import fc from 'fast-check'
import { importSites } from '#server/controllers/testing/link.js'
import { MESSAGE_BYTES } from '#server/link/messages/protocol.js'
import { onlineDevice } from '#server/testing/equipment.js'
import { until } from '#server/testing/until.js'
import { interpose } from './testing/go-between.js'
import { assertSame, endOf, startLinked } from './testing/linked.js'

async function start(t) {
  const linked = await startLinked(t, { clients: [{ kind: 'till', count: 2 }] })
  const { backend, owner, controller, site } = linked
  const goBetween = await interpose(t, linked)
  // Each unusable answer is logged.
  backend.services.log.level = 'silent'

  /** Imports the site afresh, with each answer passed through `alter`. */
  async function importAltered(alter) {
    goBetween.alter = alter
    await backend.services
      .db('site_mirrors')
      .where({ siteId: site.id })
      .update({ term: null, cursor: null })
    await backend.services.controllers.sync(controller.id)
    return (await owner.get(`/controllers/${controller.id}`)).problem
  }
  return { ...linked, importAltered }
}

test('a controller that is too old gets a message that names both', async (t) => {
  const { importAltered } = await start(t)
  const problem = await importAltered((reply) =>
    Object.assign(reply, { status: 426, body: { version: '0.0.9' } })
  )
  assert.equal(problem.kind, 'version')
  assert.match(problem.message, /runs Sitewave 0\.0\.9 and this server runs \d/)
  assert.equal(await importAltered(null), null)
})

test("ids of another account's things reach only the controller's own site", async (t) => {
  const { backend, simulated, importAltered, here } = await start(t)
  const neighbour = await backend.signUp()
  const site = await neighbour.addSite()
  const device = await onlineDevice(backend, neighbour, site)
  const theirs = endOf(neighbour, site.id)
  const fields = { name: 'Theirs', password: 'open sesame' }
  const ssid = await neighbour.post(`${theirs.path}/ssids`, fields)
  const { id } = await here.api.post(`${here.path}/ssids`, {
    ...fields,
    name: 'Ours'
  })
  await importAltered(null)
  const picture = () =>
    Promise.all([
      theirs.list('/devices'),
      theirs.list('/ssids'),
      theirs.events(),
      theirs.list('/clients')
    ])
  const before = await picture()

  const problem = await importAltered((reply) => {
    const text = JSON.stringify(reply.body).replaceAll(
      simulated.device('Front').id,
      device.id
    )
    const { devices, events, clients, configuration } = (reply.body =
      JSON.parse(text))
    if (!configuration) return
    configuration.ssids = [{ ...ssid, createdAt: 0, password: 'stolen one' }]
    for (const rows of [events, clients, devices.inventory]) {
      for (const each of rows)
        Object.assign(each, { siteId: site.id, keyHash: 'ab' })
    }
  })
  assert.equal(problem, null)
  assert.deepEqual(await picture(), before)
  const padded = ({ body }) =>
    (body.devices.wanSource.deviceId = `${device.id} `)
  assert.notEqual(await importAltered(padded), null)
  const [copy] = await here.list('/ssids')
  assert.equal(copy.name, 'Theirs')
  assert.ok(![ssid.id, id].includes(copy.id))
  assert.deepEqual(
    await backend.services.db('devices').where({ keyHash: 'ab' }),
    []
  )
})

test("one site's damaged answers do not slow the others", async (t) => {
  const { clock, operator, owner, controller, importAltered, here } =
    await start(t)
  const annex = await operator.addSite({ name: 'Annex' })
  await importSites(owner, controller, [annex.id])
  let annexAnswers = 0
  let answers = 0
  // Sites take their turns in the order of their import.
  const damageFirstSite = (reply) => {
    if (answers++ % 2 === 0) reply.body = {}
    else annexAnswers += 1
  }
  for (let round = 0; round < 5; round += 1) {
    assert.ok(await importAltered(damageFirstSite))
  }
  clock.advance(5000)
  await until(() => annexAnswers === 6)
  assert.equal((await here.list('/devices')).length, 4)
})

test('an answer past a limit is refused, and changes nothing', async (t) => {
  const linked = await start(t)
  const adviceFor = async (alter) => (await linked.importAltered(alter)).advice
  const packed = gzipSync(Buffer.alloc(MESSAGE_BYTES + 1, ' '))
  assert.match(
    await adviceFor((reply) =>
      Object.assign(reply, {
        body: packed,
        headers: { 'content-encoding': 'gzip' }
      })
    ),
    /larger than Sitewave accepts/
  )
  assert.match(
    await adviceFor(({ body }) => {
      body.events = Array(5000).fill(body.events[0])
    }),
    /events" must contain less than/
  )
  await assertSame(linked)
})

test("devices' states cannot pile up beyond what one answer carries", async (t) => {
  const linked = await start(t)
  const { db } = linked.backend.services
  const stored = () => db('device_parts').where({ name: 'equipment' })
  for (const list of ['equipment', 'statuses']) {
    await linked.importAltered(null)
    assert.equal((await stored()).length, 4)
    const problem = await linked.importAltered(({ body: { devices } }) => {
      devices[list] &&= Array(3).fill(devices[list][0])
    })
    assert.equal(problem, null)
    assert.equal((await stored()).length, 1)
  }
  await linked.importAltered(null)
  await assertSame(linked)
})

test("a broken filter profile is refused, and does not take down other sites' list", async (t) => {
  const { owner, here, sync, importAltered } = await start(t)
  await owner.post(`${here.path}/filters`, {
    name: 'Tills',
    blockedDomains: ['ads.example']
  })
  await sync()
  for (const categories of ['x', {}, [null], [{}]]) {
    const problem = await importAltered(({ body }) => {
      body.configuration.filters[0].categories = categories
    })
    assert.match(problem.advice, /categories/)
    assert.deepEqual((await owner.get('/filters')).items[0].categories, [])
  }
})

function leavesOf(holder) {
  return Object.entries(holder).flatMap(([key, value]) => [
    { holder, key },
    ...(value && typeof value === 'object' ? leavesOf(value) : [])
  ])
}

function damage(body, place, oddValue) {
  const leaves = leavesOf(body)
  const { holder, key } = leaves[place % leaves.length]
  holder[key] = oddValue
}

function damageSeries({ series }, place, byte) {
  const rows = [...series.chunks, ...series.batches]
  const row = rows[place % rows.length]
  const column = row.data ? 'data' : 'clients'
  const bytes = Buffer.from(row[column], 'base64')
  bytes[place % bytes.length] = byte
  row[column] = bytes.toString('base64')
}

test('no damaged answer breaks the Sites board, and a sound one repairs the copy', async (t) => {
  const linked = await start(t)
  const { simulated, onSite, owner, here, importAltered } = linked
  await simulated.skip(400)
  await onSite.services.series.foldAll()

  const oddValue = fc.constantFrom(
    null,
    undefined,
    -1,
    1e300,
    2 ** 40,
    '',
    'x',
    '{}',
    '[]',
    'null',
    {},
    [],
    true
  )
  const fault = fc.record({
    place: fc.nat(),
    oddValue,
    byte: fc.nat(255),
    inSeries: fc.boolean()
  })
  let refusals = 0
  const isHarmless = fc.asyncProperty(fault, async (chosen) => {
    const { place, inSeries } = chosen
    let isFirst = true
    const problem = await importAltered(({ body }) => {
      if (isFirst && inSeries) damageSeries(body, place, chosen.byte)
      else if (isFirst) damage(body, place, chosen.oddValue)
      isFirst = false
    })
    if (problem) refusals += 1
    assert.equal((await owner.get('/sites')).total, 1)
    await owner.get('/search?q=front')
    await here.read('/telemetry?range=1h')
  })
  await fc.assert(isHarmless, { seed: 11, numRuns: 60, endOnFailure: true })
  assert.ok(refusals > 10)

  assert.equal(await importAltered(null), null)
  await assertSame(linked)
})
