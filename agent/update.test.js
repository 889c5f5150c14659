import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { readdirSync, readFileSync } from 'node:fs'
import { gunzipSync } from 'node:zlib'
import { describe, it } from 'node:test'
import { needsProgram } from '#server/testing/programs.js'
import { program } from './bundle.js'
import { adoptedDevice, LAPTOP, PHONE, ssidsOnAir } from './testing/site.js'

const PROGRAM = '/usr/sbin/sitewave'
// The agent of each release, as its server served it.
const RELEASES = new URL('testing/releases/', import.meta.url)

/** Makes the server seem to offer `text`, and to serve `served` for it. */
function offer(device, text, served = text) {
  const sha256 = createHash('sha256').update(text).digest('hex')
  device.requests.length = 0
  device.faults.rewriteAnswer = (path, answer) =>
    path === '/agent/program'
      ? served
      : answer.replace(/^(status .*\n)/, `$1update ${sha256}\n`)
}

const released = (name) =>
  String(gunzipSync(readFileSync(new URL(name, RELEASES))))

/** Starts the device with another agent, and keeps the server's from it. */
async function keepRunning(device, text) {
  device.faults.rewriteAnswer = (path, answer) =>
    answer.replace(/^update .*\n/m, '')
  device.files.write(PROGRAM, text)
  await device.reboot()
}

const downloads = (device) =>
  device.requests.filter(({ path }) => path === '/agent/program').length

describe('updating the agent', needsProgram('busybox'), () => {
  it("replaces an older agent with the server's", async (t) => {
    const { device, owner, item } = await adoptedDevice(t)
    device.files.write(PROGRAM, `${program().text}# older\n`)
    device.requests.length = 0

    await device.reboot()
    await device.advance(60)

    assert.equal(device.files.read(PROGRAM), program().text)
    assert.equal(downloads(device), 1)
    assert.equal((await owner.get(item)).status, 'online')
    assert.deepEqual(device.errors, [])
  })

  for (const name of readdirSync(RELEASES)) {
    it(`replaces ${name}, and keeps the block and the downtime that it had in force`, async (t) => {
      const { device, owner, site, deploy, clock, causesOf } =
        await adoptedDevice(t, { ownNetwork: true })
      await keepRunning(device, released(name))
      device.join(LAPTOP)
      const { id: scheduleProfileId } = await owner.post(`${site}/schedules`, {
        name: 'Night',
        blocks: [{ day: 2, start: '22:00', end: '23:00' }]
      })
      await deploy({ bands: ['5'], scheduleProfileId })
      await device.advance(45)
      await owner.put(`${site}/clients/${LAPTOP}`, { blocked: true })
      clock.set(Date.parse('2027-01-05T22:00+01:00'))
      await device.advance(22)
      assert.equal(device.files.read(PROGRAM), released(name))
      // What the old agent did wrong is not the new one's fault.
      device.errors.length = 0

      device.faults.rewriteAnswer = null
      await device.advance(40)
      device.join(PHONE, { password: 'mistyped' })
      await device.advance(12)

      assert.equal(device.files.read(PROGRAM), program().text)
      assert.deepEqual(
        [device.join(LAPTOP), ssidsOnAir(device)],
        [false, ['Back office']]
      )
      assert.equal((await causesOf(PHONE, 'failedJoin')).length, 1)
      await owner.put(`${site}/clients/${LAPTOP}`, { blocked: false })
      clock.set(Date.parse('2027-01-05T23:00+01:00'))
      await device.advance(22)
      assert.deepEqual(
        [device.join(LAPTOP), ssidsOnAir(device)],
        [true, ['Back office', 'Shop']]
      )
      assert.deepEqual(device.errors, [])
    })

    it(`replaces ${name} though the server no longer speaks its protocol`, async (t) => {
      const { device } = await adoptedDevice(t)
      device.files.write(
        PROGRAM,
        released(name).replace('protocol 1', 'protocol 0')
      )

      await device.reboot()
      await device.advance(30)

      assert.equal(device.files.read(PROGRAM), program().text)
    })
  }

  it('keeps the old agent if the new one can only deliver what the old one queued', async (t) => {
    const { device } = await adoptedDevice(t)
    device.faults.uplink = 'down'
    await device.advance(330)
    offer(device, program().text.replace('run_ucode report', 'false'))

    device.faults.uplink = 'up'
    await device.advance(140)

    assert.equal(downloads(device), 1)
    assert.equal(device.files.read(PROGRAM), program().text)
  })

  const broken = {
    'is not valid shell': 'if then',
    'exits at once': 'exit 0',
    'never reaches the server': program().text.replace('/agent/report', '/x')
  }
  for (const [fault, text] of Object.entries(broken)) {
    it(`keeps the old agent if the new one ${fault}`, async (t) => {
      const { device, owner, item } = await adoptedDevice(t)
      offer(device, text)

      await device.advance(160)

      assert.equal(device.files.read(PROGRAM), program().text)
      assert.equal(downloads(device), 1)
      assert.equal((await owner.get(item)).status, 'online')
    })
  }

  it('does not run a download with the wrong checksum', async (t) => {
    const { device } = await adoptedDevice(t)
    offer(device, 'the real one', ': >"$SITEWAVE_ROOT/tmp/ran"')

    await device.advance(15)

    assert.ok(downloads(device) > 0)
    assert.equal(device.files.exists('/tmp/ran'), false)
    assert.equal(device.files.read(PROGRAM), program().text)
  })
})
