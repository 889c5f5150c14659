import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import {
  brief,
  every,
  logged,
  ms,
  PHONE,
  port,
  station,
  useWorld,
  wan
} from '#server/history/live/testing/site.js'

const STAFF_ID = randomUUID()

const world = useWorld()

async function connectedPhone(fields) {
  const site = await world.addSite()
  const ap = await site.add('Hall')
  await ap.report(0, { stations: [station(fields)] })
  const cause = async (type = 'disconnect') => {
    const [event] = await site.events(site.client(), `type=${type}`)
    return event.cause
  }
  const leave = (reason) =>
    ap.report(10, { events: [logged('left', 8, { reason })] })
  return { site, ap, cause, leave }
}

const verdict = ({ code, likely }) => (likely ? `likely ${code}` : code)

for (const [reason, rssiDbm, expected] of [
  ['leftNormally', -55, 'leftNormally'],
  ['leftNormally', -86, 'likely weakSignal'],
  ['idle', -55, 'idleTimeout'],
  ['idle', -86, 'likely weakSignal'],
  ['outOfRange', null, 'likely weakSignal'],
  ['radioDown', -86, 'radioDown'],
  ['kicked', -55, 'unknown'],
  [null, null, 'unknown']
]) {
  test(`leaving for reason ${reason} at ${rssiDbm} dBm reads ${expected}`, async () => {
    const { site, ap, cause, leave } = await connectedPhone({ rssiDbm })
    await leave(reason)
    const found = await cause()
    assert.equal(verdict(found), expected)
    assert.ok(found.evidence.includes('logged: left'))
    assert.equal(found.text.startsWith('Cause unknown'), expected === 'unknown')
    const { summary } = await site.timeline(site.client())
    assert.equal(summary.leftNormally, expected === 'leftNormally' ? 1 : 0)
    const { marks } = await site.timeline(`/devices/${ap.id}`)
    assert.equal(
      marks.some((mark) => mark.leftNormally),
      expected === 'leftNormally'
    )
  })
}

test('a reason that is logged in the next report still explains the drop', async () => {
  const { ap, cause, leave } = await connectedPhone()
  await leave(null)
  const revised = { reason: 'idle', revised: true, evidence: 'inactivity' }
  await ap.report(20, { events: [logged('left', 8, revised)] })
  assert.equal((await cause()).code, 'idleTimeout')
  assert.equal((await cause()).evidence[0], 'inactivity')
})

test('a restart names who asked for it', async () => {
  const { ap, cause } = await connectedPhone()
  await world.owner.post(`/devices/${ap.id}/restart`)
  ap.boot(20)
  await ap.report(70)
  const found = await cause()
  assert.equal(verdict(found), 'apRestarted')
  assert.equal(found.text, 'Owner restarted Hall.')
})

test('a power cut is first a roam, and a drop once the access point is back', async () => {
  const { site, ap, cause } = await connectedPhone()
  const yard = await site.add('Yard')
  await yard.report(every(10, 0, 600), (s) => ({
    stations: s >= 20 ? [station()] : []
  }))
  assert.equal(verdict(await cause('roam')), 'likely apOffline')

  ap.boot(560)
  await ap.report(600)
  assert.deepEqual(brief(await site.events(site.client())), [
    ...['connect 0', 'disconnect 0.001', 'connect 20']
  ])
  assert.equal(verdict(await cause()), 'likely apOffline')
  const { context, summary } = await site.timeline(site.client())
  assert.deepEqual(
    context.map(({ text }) => text),
    ['Hall was out of contact']
  )
  assert.equal(summary.drops, 1)
})

test('a block explains the drop and the refusals, until it is lifted', async () => {
  const { site, ap, cause, leave } = await connectedPhone()
  await world.owner.put(site.client(), { blocked: true })
  await leave('kicked')
  const refused = (s) => ({
    events: [logged('refused', s, { reason: 'denied' })]
  })
  await ap.report(20, refused(15))
  await world.owner.put(site.client(), { blocked: false })
  await ap.report(4000, refused(4000))

  assert.equal((await cause()).text, 'Owner blocked this client.')
  const refusals = await site.events(site.client(), 'type=failedJoin')
  assert.deepEqual(
    refusals.map((event) => event.cause.code),
    ['blocked', 'unknown']
  )
})

test('a schedule explains drops from its own client or network alone', async () => {
  const causeWith = async (target) => {
    const { site, cause, leave } = await connectedPhone({ ssidId: STAFF_ID })
    await site.note(7, {
      kind: 'scheduledOff',
      scheduleName: 'Night',
      ...target
    })
    await leave('kicked')
    return (await cause()).text
  }
  assert.equal(
    await causeWith({ mac: PHONE }),
    'The schedule Night switched this client off.'
  )
  assert.equal(
    await causeWith({ ssidId: STAFF_ID }),
    'The schedule Night switched Staff off.'
  )
  assert.match(await causeWith({ ssidId: randomUUID() }), /^Cause unknown/)
})

test('a deploy that waited for a day is named when it takes effect, and only then', async () => {
  const causeWith = async (appliedAtS) => {
    const { site, ap, cause, leave } = await connectedPhone()
    await site.note(-86_400, { kind: 'deploy', actorName: 'Bo', ssid: 'Staff' })
    const applied = { kind: 'deploy', deviceId: ap.id, outcome: 'applied' }
    await site.note(appliedAtS, applied)
    await leave('radioDown')
    return cause()
  }
  assert.equal(
    (await causeWith(30)).text,
    'Bo deployed Staff, and Hall reloaded its Wi-Fi.'
  )
  assert.equal((await causeWith(-86_380)).code, 'radioDown')
})

test("a wired client's drop is put down to its port losing its link", async () => {
  const site = await world.addSite()
  const router = await site.add('Router', 'router')
  await router.report(every(10, 0, 60), (s) => ({
    hosts: [{ mac: PHONE, ip: '10.0.0.5', present: s < 60 }],
    ports: [
      port({ name: 'lan2', up: s < 20, clientMac: s < 20 ? PHONE : null })
    ]
  }))
  const [{ cause }] = await site.events(site.client(), 'type=disconnect')
  assert.equal(verdict(cause), 'likely linkDown')
  assert.match(cause.text, /lan2 of Router/)
})

test('repeated wrong passwords are one event, whichever access point reports first', async () => {
  const site = await world.addSite()
  const [hall, yard] = [await site.add('Hall'), await site.add('Yard')]
  const attempt = (s) => ({
    intervalS: 480,
    events: [logged('refused', s, { reason: 'wrongPassword' })]
  })
  await hall.report([0, 480], attempt)
  await yard.report(240, attempt)

  const events = await site.events(site.client())
  assert.deepEqual(brief(events), ['failedJoin 0'])
  assert.equal(events[0].detail, '3 attempts in 8 min')
  assert.equal(events[0].cause.text, 'It tried a wrong password for Staff.')
  assert.equal((await world.owner.get(site.client())).online, false)
})

test('a client that stayed on Wi-Fi while the WAN was down is told so', async () => {
  const { site, ap } = await connectedPhone()
  const router = await site.add('Router', 'router')
  await ap.report(every(10, 10, 600), { stations: [station()] })
  await router.report(every(10, 0, 600), (s) => ({
    wan: wan(s >= 60 && s < 360 && { lossPct: 100, latencyMs: null })
  }))
  const { summary, context } = await site.timeline(site.client())
  assert.deepEqual(summary.notes, [
    'Stayed on Wi-Fi while the internet was down, for 5 min from 5 Jan 13:01.'
  ])
  assert.deepEqual(
    context.map(({ type, from, to }) => [
      type,
      Date.parse(from),
      Date.parse(to)
    ]),
    [['wanDown', ms(60), ms(360)]]
  )
  assert.equal(summary.drops, 0)
})
