import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { describe, it } from 'node:test'
import { needsProgram } from '#server/testing/programs.js'
import { program } from './bundle.js'
import { adoptedDevice } from './testing/site.js'

const PROGRAM = '/usr/sbin/sitewave'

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
