import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startSimulation } from './testing/site.js'

const accessPoints = (...names) =>
  names.map((name) => ({ kind: 'wifi6', name }))

const DEVICES = [
  { kind: 'router', name: 'Router' },
  { kind: 'switch', name: 'Switch' },
  ...accessPoints('Steady', 'Restarts', 'Unplugged')
]

test('every way to drop off is told from every other', async (t) => {
  const simulation = await startSimulation(t, { devices: DEVICES })
  const { site, owner, server, pathOf, eventsOf, deploy } = simulation
  const { stage } = site
  const changed = await deploy({ name: 'Changed' })
  // Just after the incidents below: 13:12 in the site's zone, on a Tuesday.
  const closesAt = '2027-01-05T12:12:00.000Z'
  const closing = await owner.post(`/sites/${site.id}/schedules`, {
    name: 'Closing time',
    blocks: [{ day: 2, start: '13:12', end: '24:00' }]
  })
  await deploy({ name: 'Evening', scheduleProfileId: closing.id })
  await site.step(40)

  const till = (near, ssid = 'Office') =>
    site.addClient({ kind: 'till', near, ssid })
  const byCause = {
    leftNormally: till('Steady'),
    idleTimeout: till('Steady'),
    weakSignal: till('Steady'),
    unknown: till('Steady'),
    blocked: till('Steady'),
    networkChanged: till('Steady', 'Changed'),
    schedule: till('Steady', 'Evening'),
    apRestarted: till('Restarts'),
    apOffline: till('Unplugged')
  }
  const mistypes = till('Steady')
  const bystander = till('Steady')
  for (const client of [...Object.values(byCause), bystander]) {
    stage.join(client)
  }
  await site.skip(600)

  // All at once, so that nothing can be told by its being the only thing near.
  stage.tryWrongPassword(mistypes)
  stage.leave(byCause.leftNormally)
  stage.goIdle(byCause.idleTimeout)
  stage.fadeOut(byCause.weakSignal)
  stage.dropUnexplained(byCause.unknown)
  stage.restart(site.device('Restarts'))
  stage.powerOff(site.device('Unplugged'))
  await owner.put(pathOf(byCause.blocked), { blocked: true })
  await owner.put(`/ssids/${changed.id}`, { password: 'a new password' })
  await owner.post(`/ssids/${changed.id}/deploy`)
  await site.step(420)
  stage.powerOn(site.device('Unplugged'))
  await site.step(60)
  await server.services.jobs.run('schedules.log')

  const causes = {}
  for (const [code, client] of Object.entries(byCause)) {
    const drops = await eventsOf(client, 'disconnect')
    causes[code] = drops[0]?.cause
    await t.test(code, () => {
      assert.deepEqual(
        drops.map(({ cause }) => cause.code),
        [code]
      )
    })
  }
  const [refusal] = await eventsOf(mistypes)
  assert.equal(refusal.type, 'failedJoin')
  assert.equal(refusal.cause.code, 'wrongPassword')

  const sentences = [refusal.cause, ...Object.values(causes)].map((c) => c.text)
  assert.equal(new Set(sentences).size, sentences.length)
  assert.match(causes.networkChanged.text, /Site owner/)
  assert.match(causes.schedule.text, /Closing time/)
  const switches = await eventsOf(byCause.schedule, 'scheduledOff')
  assert.deepEqual(
    switches.map(({ at }) => at),
    [closesAt]
  )
  assert.equal(causes.weakSignal.likely, true)
  assert.equal(causes.leftNormally.likely, false)
  assert.deepEqual(await eventsOf(bystander, 'disconnect'), [])
})

test('a client that stayed on Wi-Fi while the WAN was down is told so', async (t) => {
  const { site, read, eventsOf } = await startSimulation(t)
  const till = site.addClient({ kind: 'till' })
  site.stage.join(till)
  await site.step(60)
  site.stage.failWan({ forMs: 300_000 })
  await site.step(400)

  const { summary, context } = await read(till, '/timeline?range=1h')
  assert.equal(summary.drops, 0)
  assert.ok(context.some(({ type }) => type === 'wanDown'))
  assert.match(summary.notes.join(' '), /stayed .*Wi.Fi/i)
  const wanEvents = await eventsOf(site, 'wanDown,wanUp')
  assert.deepEqual(wanEvents.map(({ type }) => type).slice(-2), [
    'wanDown',
    'wanUp'
  ])
})

test('a roam is not a drop, though the old access point lists the client for minutes', async (t) => {
  const { site, read, eventsOf } = await startSimulation(t)
  const phone = site.addClient({ near: 'Front' })
  site.stage.join(phone)
  await site.step(30)
  site.stage.roam(phone, { ap: site.device('Back') })
  await site.step(400)

  const events = await eventsOf(phone)
  assert.deepEqual(
    events.map(({ type, apName }) => [type, apName]),
    [
      ['connect', 'Front'],
      ['roam', 'Back']
    ]
  )
  const { online, apName } = await read(phone)
  assert.deepEqual({ online, apName }, { online: true, apName: 'Back' })
})

test('clients that keep dropping or bouncing are flagged, and no others', async (t) => {
  const { site, read } = await startSimulation(t)
  const clients = [1, 2, 3].map(() => site.addClient({ near: 'Front' }))
  for (const client of clients) site.stage.join(client)
  await site.step(30)
  site.stage.keepDropping(clients[0], { times: 6, everyMs: 180_000 })
  site.stage.bounce(clients[1], { between: ['Back', 'Front'].map(site.device) })
  await site.step(1300)

  const shown = await Promise.all(clients.map((client) => read(client)))
  assert.deepEqual(
    shown.map(({ flag }) => flag),
    ['dropping', 'bouncing', null]
  )
})
