import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createServices } from '#server/services.js'
import { testOnPostgres } from '#server/testing/engines.js'
import { onlineDevice, station } from '#server/testing/equipment.js'
import { manualClock, startTestServer } from '#server/testing/server.js'

const [PHONE, TABLET, TILL] = ['11', '12', '13'].map(
  (n) => `00:00:5e:00:53:${n}`
)

const daily = (times) => [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, ...times }))

/** A site in Berlin at 21:00 on Tuesday 5 January, with a schedule from 22:00 to 24:00. */
async function evening(t) {
  const clock = manualClock('2027-01-05T21:00+01:00')
  const server = await startTestServer({ clock })
  t.after(() => server.close())
  const owner = await server.signUp()
  const site = await owner.addSite()
  const path = `/sites/${site.id}`
  const schedule = await owner.post(`${path}/schedules`, {
    name: 'Late',
    blocks: daily({ start: '22:00', end: '24:00' })
  })
  const scheduled = { scheduleProfileId: schedule.id }
  const addSsid = (name, fields) =>
    owner.post(`${path}/ssids`, { name, password: '12345678', ...fields })

  /** Moves to a Berlin time of January, such as "05T22:01", and lets the server look. */
  async function at(time) {
    if (time) clock.set(`2027-01-${time}+01:00`)
    await server.services.jobs.run('schedules.log')
  }
  /** Oldest first, as "UTC time, type, subject". */
  async function logged() {
    const query = 'range=7d&type=scheduledOff,scheduledOn'
    const { items } = await owner.get(`${path}/events?${query}`)
    return items
      .map((e) => `${e.at.slice(8, 16)} ${e.type.slice(9)} ${e.mac ?? e.ssid}`)
      .sort()
  }
  return {
    server,
    clock,
    owner,
    site,
    path,
    schedule,
    scheduled,
    addSsid,
    at,
    logged
  }
}

async function seeing({ server, owner, site }, ...stations) {
  const ap = await onlineDevice(server, owner, site)
  server.services.clock.advance(10_000)
  await ap.report({ stations })
  return ap
}

test('an SSID is off at 22:01, and each switch is logged once, with no clients too', async (t) => {
  const { owner, scheduled, addSsid, at, logged } = await evening(t)
  const { id, schedule } = await addSsid('Guest', scheduled)
  assert.deepEqual(schedule, {
    name: 'Late',
    off: false,
    until: '2027-01-05T21:00:00.000Z'
  })

  await at('05T22:01')
  await at()
  assert.equal((await owner.get(`/ssids/${id}`)).schedule.off, true)
  assert.deepEqual(await logged(), ['05T21:00 Off Guest'])

  await at('06T00:00')
  await at('05T21:30')
  await at('06T00:05')
  assert.equal((await owner.get(`/ssids/${id}`)).schedule.off, false)
  assert.deepEqual(await logged(), ['05T21:00 Off Guest', '05T23:00 On Guest'])
})

test('after a clock that was years ahead is put right, the timeline follows the schedule again', async (t) => {
  const { owner, clock, scheduled, addSsid, at, logged } = await evening(t)
  const { id } = await addSsid('Guest', scheduled)
  clock.set('2029-01-05T12:00Z')
  await at()
  await at('05T21:10')
  await at('05T22:30')
  await owner.put(`/ssids/${id}`, { scheduleProfileId: null })
  await at('07T12:00')
  assert.deepEqual(await logged(), ['05T21:00 Off Guest', '05T21:30 On Guest'])
})

test('assigning a schedule applies on save, and leaves a deployed SSID deployed', async (t) => {
  const world = await evening(t)
  const { owner, scheduled, addSsid, at, logged } = world
  const ap = await seeing(world)
  const { id } = await addSsid('Guest')
  await owner.post(`/ssids/${id}/deploy`)
  await ap.answerConfiguration()

  await at('05T22:30')
  const saved = await owner.put(`/ssids/${id}`, scheduled)
  assert.equal(saved.deployState, 'deployed')
  const progress = async () =>
    (await owner.get(`/schedules/${world.schedule.id}`)).deployment.applied
  assert.equal(await progress(), 0)
  await ap.answerConfiguration()
  assert.equal(await progress(), 1)

  await at('05T22:40')
  await owner.put(`/ssids/${id}`, { scheduleProfileId: null })
  await at('06T23:00')
  assert.deepEqual(await logged(), ['05T21:30 Off Guest', '05T21:40 On Guest'])
})

test('a change of blocks or of time zone takes over from that moment', async (t) => {
  const { owner, path, schedule, scheduled, addSsid, at, logged, clock } =
    await evening(t)
  await addSsid('Guest', scheduled)
  clock.set('2027-01-05T22:30+01:00')
  await owner.put(`/schedules/${schedule.id}`, {
    blocks: daily({ start: '23:00', end: '24:00' })
  })
  await owner.put(path, { timezone: 'Europe/London' })
  await at()
  await at('06T00:30')
  assert.deepEqual(await logged(), [
    '05T21:00 Off Guest',
    '05T21:30 On Guest',
    '05T23:00 Off Guest'
  ])
})

test('after the server was away, clients are logged by where their backlog puts them', async (t) => {
  const world = await evening(t)
  const { server, owner, clock, scheduled, addSsid, at, logged } = world
  const guest = await addSsid('Guest', scheduled)
  const staff = await addSsid('Staff')
  const on = (mac, { id, name }) => station(mac, { ssid: name, ssidId: id })
  const ap = await seeing(world, on(PHONE, guest), on(TILL, staff))
  const { device } = await ap.identify()
  const backlog = []
  const record = t.mock.method(server.services.live, 'record', (_, read) =>
    backlog.push(...read().observations)
  )
  const reports = {
    '21:30:00': [on(TILL, staff)],
    '21:59:55': [on(TABLET, guest), on(TILL, staff)],
    '22:00:05': [on(TILL, staff)]
  }
  for (const [time, stations] of Object.entries(reports)) {
    clock.set(`2027-01-05T${time}+01:00`)
    await ap.report({ stations })
  }
  record.mock.restore()

  clock.set('2027-01-05T21:00:20+01:00')
  await server.stop()
  clock.set('2027-01-06T08:00+01:00')
  await server.start()
  await at()
  assert.deepEqual(await logged(), ['05T21:00 Off Guest', '05T23:00 On Guest'])

  await server.services.live.record(device, () => ({
    observations: backlog,
    driverState: {}
  }))
  await at('06T08:01')
  await at('06T08:02')
  assert.deepEqual(await logged(), [
    `05T21:00 Off ${TABLET}`,
    '05T21:00 Off Guest',
    `05T23:00 On ${TABLET}`,
    '05T23:00 On Guest'
  ])
  const { items } = await owner.get(
    `${world.path}/clients/${TABLET}/events?range=24h&type=disconnect`
  )
  assert.equal(items[0].cause.text, 'The schedule Late switched Guest off.')
})

testOnPostgres('two processes log a switch once', async (t) => {
  const { server, clock, scheduled, addSsid, at, logged } = await evening(t)
  await addSsid('Guest', scheduled)
  const second = await createServices(server.settings, { clock })
  clock.set('2027-01-05T22:01+01:00')
  await Promise.all([at(), second.jobs.run('schedules.log')])
  await second.jobs.run('schedules.log')
  await second.close()
  assert.deepEqual(await logged(), ['05T21:00 Off Guest'])
})

test("a block beats a client's schedule", async (t) => {
  const world = await evening(t)
  const { owner, path, scheduled, at, logged } = world
  await seeing(world, station(PHONE), station(TABLET))
  const macs = [PHONE, TABLET]
  assert.deepEqual(
    await owner.post(`${path}/clients/bulk`, { macs, ...scheduled }),
    { changed: 2 }
  )
  await owner.put(`${path}/clients/${TABLET}`, { blocked: true })

  await at('05T22:30')
  assert.equal((await owner.get(`${path}/clients/${PHONE}`)).schedule.off, true)
  assert.deepEqual(await logged(), [`05T21:00 Off ${PHONE}`])

  await owner.put(`${path}/clients/${TABLET}`, { blocked: false })
  assert.deepEqual(await logged(), [
    `05T21:00 Off ${PHONE}`,
    `05T21:30 Off ${TABLET}`
  ])
})

test('a schedule in use is not deleted, and the message names its users', async (t) => {
  const world = await evening(t)
  const { owner, path, schedule, scheduled, addSsid, at } = world
  await seeing(world, station(PHONE))
  const ssid = await addSsid('Guest', scheduled)
  await owner.put(`${path}/clients/${PHONE}`, { name: 'Phone', ...scheduled })
  await at('05T22:30')

  const { status, body } = await owner.request(
    'DELETE',
    `/schedules/${schedule.id}`
  )
  assert.equal(status, 409)
  assert.equal(
    body.message,
    '"Late" cannot be deleted while it is used by the Wi-Fi network "Guest" and the client "Phone"'
  )
  await owner.delete(`/ssids/${ssid.id}`)
  await owner.put(`${path}/clients/${PHONE}`, { scheduleProfileId: null })
  await owner.delete(`/schedules/${schedule.id}`)
  assert.equal((await owner.get(`${path}/schedules`)).total, 0)
})

test("another site's schedule cannot be assigned", async (t) => {
  const { owner, scheduled } = await evening(t)
  const shop = await owner.addSite({ name: 'Shop' })
  const { status, body } = await owner.request(
    'POST',
    `/sites/${shop.id}/ssids`,
    {
      name: 'Guest',
      password: '12345678',
      ...scheduled
    }
  )
  assert.equal(status, 422)
  assert.match(body.fields.scheduleProfileId, /not in this site/)
})
