import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { after, before, test } from 'node:test'
import { gzipSync } from 'node:zlib'
import pino from 'pino'
import { program } from '#agent/bundle.js'
import { manualClock, startTestServer } from '#server/testing/server.js'
import { LIMITS } from './limits.js'
import { digest } from './names.js'
import {
  adoptedDevice,
  controllerClient,
  enrolmentCode,
  testDevice
} from './testing/caller.js'
import { accessPoint, PHONE, router, WIFI_PASSWORD } from './testing/output.js'
import { requestText } from './testing/requests.js'

const SERIAL = '02:10:00:00:00:01'
const clock = manualClock()
let server, owner
let logged = ''

before(async () => {
  const log = pino({ level: 'trace' }, { write: (line) => (logged += line) })
  server = await startTestServer({ clock, log })
  owner = await server.signUp()
})
after(() => server.close())

let siteCount = 0
const addSite = () => owner.addSite({ name: `Site ${++siteCount}` })

async function newDevice(sections) {
  const site = await addSite()
  const device = await adoptedDevice({ server, clock, owner, site }, sections)
  return { site, device }
}

test('the install line vouches for the installer that is served', async () => {
  const site = await addSite()
  const { installLine } = await owner.post(`/sites/${site.id}/enrolment`)
  const { call } = controllerClient(server)
  const installer = await (await call('/agent/install')).text()

  assert.ok(installLine.includes(digest(installer)))
  assert.ok(installLine.includes(server.deviceUrl))
  assert.ok(installer.includes(server.services.authority.certificate.trim()))
  assert.equal(
    digest(await (await call('/agent/program')).text()),
    program().sha256
  )
})

test('a device waits, unrecorded, until it is adopted', async () => {
  const site = await addSite()
  const device = testDevice(server, clock, SERIAL)
  const code = await enrolmentCode(owner, site)
  assert.deepEqual(await device.enrol(code), { status: 'pending' })
  assert.deepEqual(await device.report(), {
    status: 'pending',
    ack: '2',
    refresh: true,
    time: String(clock.now() / 1000)
  })

  const [waiting] = (await owner.get(`/sites/${site.id}/devices`)).items
  assert.equal(waiting.model, 'Example AX1')
  assert.equal(waiting.type, 'ap')
  assert.equal((await owner.get(`/sites/${site.id}/clients`)).total, 0)

  await owner.post(`/devices/${waiting.id}/adopt`)
  const { status, ack } = await device.report()
  assert.deepEqual([status, ack], ['adopted', '3'])
  const client = await owner.get(`/sites/${site.id}/clients/${PHONE}`)
  assert.deepEqual(
    [client.online, client.ssid, client.band],
    [true, 'Shop', '5']
  )
})

test('enrolment names what is wrong with a code or a serial', async () => {
  const expired = await testDevice(server, clock, SERIAL).enrol('no-such-code')
  assert.equal(expired.status, 'error')
  assert.match(expired.message, /Copy a new one/)

  const code = await enrolmentCode(owner, await addSite())
  const nameless = await testDevice(server, clock, 'none').enrol(code)
  assert.match(nameless.message, /no MAC address/)
})

test('a new key under an adopted serial gets nothing', async () => {
  const { site, device } = await newDevice()
  await device.report()
  await owner.put(`/sites/${site.id}/clients/${PHONE}`, { blocked: true })
  const stranger = testDevice(server, clock, device.serial)
  await stranger.enrol(await enrolmentCode(owner, site))

  assert.deepEqual(Object.keys(await stranger.report()), [
    'status',
    'ack',
    'refresh',
    'time'
  ])
  assert.deepEqual((await device.report()).bans.lines, [PHONE])
})

test('only a forgotten device is told to uninstall, never an unknown one', async () => {
  const { device } = await newDevice()
  await owner.delete(`/devices/${device.id}`)
  assert.equal((await device.report()).uninstall, true)
  const stranger = testDevice(server, clock, SERIAL)
  assert.deepEqual(await stranger.report(), { status: 'unknown' })
})

test('missing facts are asked for', async () => {
  const { device } = await newDevice()
  assert.equal((await device.report({ devices: {} })).refresh, true)
  assert.equal((await device.report()).refresh, undefined)
})

test('a restart is handed out once', async () => {
  const { device } = await newDevice()
  await device.report()
  await owner.post(`/devices/${device.id}/restart`)
  assert.equal((await device.report()).restart, true)
  assert.equal((await device.report()).restart, undefined)
})

test('another agent version is offered ours', async () => {
  const { device } = await newDevice()
  device.envelope.agent = 'f'.repeat(64)
  assert.equal((await device.report()).update, program().sha256)
})

test('a router probes its own time server until the site names a host', async () => {
  const { site, device } = await newDevice(router())
  assert.equal((await device.report(router())).probe, '0.pool.example.org')
  await owner.put(`/sites/${site.id}`, { probeHost: '192.0.2.7' })
  assert.equal((await device.report(router())).probe, '192.0.2.7')
})

test('a device that is out of step is told when to report', async (t) => {
  const { device } = await newDevice()
  clock.advance(2000)
  t.after(() => clock.advance(8000))
  assert.equal((await device.report()).next, '8')
})

test('a long backlog is acknowledged in parts', async () => {
  const { device } = await newDevice()
  const backlog = Array.from({ length: LIMITS.reportsPerRequest + 5 }, () =>
    device.take(accessPoint())
  )
  const first = await device.deliver(device.bodyOf(backlog))
  const rest = await device.deliver(device.bodyOf(backlog.slice(-5)))
  assert.equal(rest.ack - first.ack, 5)
})

test('a bad request gets a 200 that names the cause', async () => {
  const { post } = controllerClient(server)
  const whole = requestText({ uptime: 5 })
  const cases = [
    [Buffer.from(whole), /not whole gzip/],
    [gzipSync(whole).subarray(0, -4), /not whole gzip/],
    [gzipSync(whole.replace('@end', '')), /cut short/],
    [gzipSync(requestText({ uptime: 5, protocol: 2 })), /speaks protocol 1/],
    [gzipSync(requestText({ uptime: 5, key: 'short' })), /"key"/],
    [gzipSync(requestText({ uptime: 'soon' })), /"uptime"/],
    [gzipSync(Buffer.alloc(LIMITS.inflatedBytes + 1)), /inflates to more/]
  ]
  for (const [body, cause] of cases) {
    const reply = await post('/agent/report', body)
    assert.equal(reply.status, 'error')
    assert.match(reply.message, cause)
  }
})

test('a known key is offered the update, whatever else its agent says', async () => {
  const { site, device } = await newDevice()
  const waiting = testDevice(server, clock, '02:00:5e:00:53:ee')
  await waiting.enrol(await enrolmentCode(owner, site))

  for (const caller of [device, waiting]) {
    for (const fields of [
      {},
      { protocol: 0 },
      { protocol: 2 },
      { uptime: 'x' }
    ]) {
      const reply = await caller.deliver(
        caller.bodyOf([], { ...fields, agent: 'another' })
      )
      assert.equal(reply.update, program().sha256)
    }
  }
})

test('a body over the limit is refused', async () => {
  const body = randomBytes(LIMITS.requestBytes + 1)
  const response = await controllerClient(server).call('/agent/report', body)
  assert.equal(response.status, 413)
})

test('Wi-Fi passwords in a report reach neither the disk nor the log', async () => {
  const { device } = await newDevice()
  const broken = `{"radio0": {"key": ${WIFI_PASSWORD}`
  assert.equal((await device.report()).status, 'adopted')
  assert.equal(
    (await device.report(accessPoint({ wireless: broken }))).status,
    'adopted'
  )

  const { dataDir } = server.settings
  const files = readdirSync(dataDir).map((name) =>
    readFileSync(path.join(dataDir, name))
  )
  for (const written of [logged, ...files]) {
    assert.ok(!written.includes(WIFI_PASSWORD))
    assert.ok(!written.includes(device.envelope.key))
  }
})
