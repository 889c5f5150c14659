import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { readdirSync, readFileSync } from 'node:fs'
import { gunzipSync } from 'node:zlib'
import { describe, it } from 'node:test'
import { needsProgram } from '#server/testing/programs.js'
import { program } from './bundle.js'
import { adoptedDevice, PHONE } from './testing/site.js'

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
    for (const protocol of [1, 0]) {
      it(`replaces ${name} that speaks protocol ${protocol}, and keeps what it had`, async (t) => {
        const { device, deploy, causesOf } = await adoptedDevice(t)
        const { progress } = await deploy()
        await device.advance(45)
        const released = String(
          gunzipSync(readFileSync(new URL(name, RELEASES)))
        )
        device.files.write(
          PROGRAM,
          released.replace('protocol 1', `protocol ${protocol}`)
        )

        await device.reboot()
        await device.advance(40)
        device.join(PHONE, { password: 'mistyped' })
        await device.advance(12)

        assert.equal(device.files.read(PROGRAM), program().text)
        assert.equal((await progress()).state, 'applied')
        assert.equal((await causesOf(PHONE, 'failedJoin')).length, 1)
        assert.deepEqual(device.errors, [])
      })
    }
  }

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
