import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startLinked } from '#server/link/backend/testing/linked.js'

test('a linked site follows its schedule and filter with the link cut, and logs each switch once', async (t) => {
  const linked = await startLinked(t)
  const { owner, here, there, simulated, relay, run } = linked
  const till = simulated.addClient({ kind: 'till' })
  simulated.stage.join(till)
  await run()

  // The clock started at 13:00 on a Tuesday, site time.
  const { id } = await owner.post(`${here.path}/schedules`, {
    name: 'Lunch',
    blocks: [{ day: 2, start: '13:05', end: '13:07' }]
  })
  await owner.put(`${here.path}/clients/${till.mac}`, { scheduleProfileId: id })
  await owner.post(`${here.path}/filters`, {
    name: 'Tills',
    categories: ['video'],
    clientMacs: [till.mac]
  })
  await run(60)
  const [filter] = await here.list('/filters')
  assert.deepEqual([filter.deployment.applied, filter.deployment.total], [1, 1])
  assert.deepEqual((await there.list('/filters'))[0].clientMacs, [till.mac])

  relay.cut()
  for (const seconds of [0, 420]) {
    await simulated.step(seconds)
    for (const { services } of [linked.onSite, linked.backend]) {
      await services.jobs.run('schedules.log')
    }
  }
  relay.restore()
  await run()

  const switches = await here.events('range=1h&type=scheduledOff,scheduledOn')
  assert.deepEqual(
    switches.map(({ type, at }) => [type, at.slice(11, 19)]),
    [
      ['scheduledOn', '12:07:00'],
      ['scheduledOff', '12:05:00']
    ]
  )
  const [drop] = await here.events('range=1h&type=disconnect')
  assert.equal(drop.cause.text, 'The schedule Lunch switched this client off.')
})

test("a linked site's router cuts a wired client with the link cut, while another feature has failed", async (t) => {
  const { owner, here, simulated, relay, run } = await startLinked(t)
  const nas = simulated.addClient({ kind: 'nas' })
  simulated.stage.join(nas)
  await run(120)

  const { id } = await owner.post(`${here.path}/schedules`, {
    name: 'Lunch',
    blocks: [{ day: 2, start: '13:05', end: '13:07' }]
  })
  await owner.put(`${here.path}/clients/${nas.mac}`, { scheduleProfileId: id })
  await owner.post(`${here.path}/vpn-tunnels`, {
    peer: '203.0.113.9',
    psk: 'a shared secret',
    remoteSubnets: [`${nas.ip}/32`]
  })
  await run(60)
  const onRouter = async (feature) =>
    (await here.read(`/router-deployment?feature=${feature}`)).devices[0]
  assert.equal((await onRouter('schedules')).state, 'applied')
  assert.match((await onRouter('vpn')).reason, /one of its own networks/)

  relay.cut()
  async function movesTraffic(afterS) {
    await simulated.step(afterS)
    const before = nas.total.rxBytes
    await simulated.step(30)
    return nas.total.rxBytes > before
  }
  // It is 13:03:30.
  assert.equal(await movesTraffic(0), true)
  assert.equal(await movesTraffic(80), false)
  assert.equal(await movesTraffic(90), true)
})
