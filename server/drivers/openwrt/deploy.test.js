import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { manualClock, startTestServer } from '#server/testing/server.js'
import { adoptedDevice } from './testing/caller.js'
import { accessPoint, board, PHONE } from './testing/output.js'

const SWITCH = accessPoint({ wireless: {}, uci: 'network.lan=interface' })
const clock = manualClock()
let server, owner

before(async () => {
  server = await startTestServer({ clock })
  owner = await server.signUp()
})
after(() => server.close())

let siteCount = 0

/** A site with one reporting device, and an SSID that was just deployed. */
async function deployedSite({ sections = accessPoint(), ...fields } = {}) {
  const site = await owner.addSite({ name: `Site ${++siteCount}` })
  const device = await adoptedDevice({ server, clock, owner, site }, sections)
  const firstReply = await device.report(sections)
  const { id } = await owner.post(`/sites/${site.id}/ssids`, {
    name: 'Shop',
    security: 'wpa3',
    password: 'long enough',
    bands: ['5'],
    ...fields
  })
  const deploy = () => owner.post(`/ssids/${id}/deploy`)
  await deploy()

  /** Reports, and takes the reply's bans. The configuration is left to the test. */
  async function report(changes) {
    const reply = await device.report({ ...sections, ...changes })
    device.envelope.bans = reply.bans?.token ?? device.envelope.bans
    return reply
  }
  async function apply() {
    device.envelope.applied = (await report()).config.token
    // The second report finds it up to date, which is remembered.
    await report()
    await report()
  }
  return {
    id,
    device,
    firstReply,
    deploy,
    report,
    apply,
    block: (blocked) =>
      owner.put(`/sites/${site.id}/clients/${PHONE}`, { blocked }),
    progress: async () =>
      (await owner.get(`/ssids/${id}`)).deployment.devices[0],
    isConfirmed: async () => {
      const known = await server.services.equipment.identify(
        device.envelope.key
      )
      return known.device.appliedVersion === known.site.configVersion
    }
  }
}

test('adoption sends nothing, and a deploy is sent until it is tried', async () => {
  const { device, firstReply, report, progress } = await deployedSite()
  assert.deepEqual([firstReply.config, firstReply.bans], [undefined, undefined])

  const { config, uci } = await report()
  assert.ok(uci.lines.some((line) => line.endsWith(".key='long enough'")))
  assert.deepEqual((await report()).config, config)

  device.envelope.trying = config.token
  assert.equal((await report()).config, undefined)
  assert.equal((await progress()).state, 'deploying')

  Object.assign(device.envelope, { trying: undefined, applied: config.token })
  assert.equal((await report()).config, undefined)
  assert.equal((await progress()).state, 'applied')
})

test('what a trial has taken away is not called applied', async () => {
  const { device, apply, block, report, isConfirmed } = await deployedSite()
  await apply()
  await block(true)
  await report()
  device.envelope.trying = device.envelope.applied.replace(/\w+$/, '0')
  assert.equal((await report()).config, undefined)
  assert.equal(await isConfirmed(), false)
})

test('a block sends bans alone, and is confirmed once they are in force', async () => {
  const { apply, block, report, isConfirmed } = await deployedSite()
  await apply()
  await block(true)
  const { bans, config } = await report()
  assert.deepEqual(
    [bans.lines, config, await isConfirmed()],
    [[PHONE], undefined, false]
  )
  assert.equal((await report()).bans, undefined)
  assert.equal(await isConfirmed(), true)

  await block(false)
  assert.deepEqual((await report()).bans.lines, [])
})

test('a switch confirms a deploy with nothing to change', async () => {
  const { report, isConfirmed } = await deployedSite({ sections: SWITCH })
  assert.equal((await report()).config, undefined)
  await report()
  assert.equal(await isConfirmed(), true)
})

test('a removed SSID goes away', async () => {
  const { id, apply, report } = await deployedSite()
  await apply()
  await owner.delete(`/ssids/${id}`)
  const { config, uci, keep } = await report()
  assert.ok(config)
  assert.deepEqual([uci, keep], [undefined, undefined])
})

test("a failure shows the device's reason, and only a new deploy tries again", async () => {
  const { device, deploy, block, report, progress } = await deployedSite()
  device.envelope.failed = `${(await report()).config.token} radio1 did not start`
  await report()
  const { state, reason } = await progress()
  assert.deepEqual([state, reason], ['failed', 'radio1 did not start'])

  await block(true)
  assert.equal((await report()).config, undefined)
  await deploy()
  assert.ok((await report()).config)
  assert.equal((await progress()).state, 'deploying')
})

test('a configuration that cannot be written fails without being sent', async () => {
  const { report, progress } = await deployedSite({
    sections: accessPoint({ uci: '' })
  })
  assert.equal((await report()).config, undefined)
  assert.match((await progress()).reason, /cannot be read/)
})

test('an upgraded device gets the configuration for its new release', async () => {
  const { apply, report } = await deployedSite({ bands: ['6'] })
  await apply()
  const { uci } = await report({ board: board('25.12.5') })
  assert.ok(uci.lines.includes("set wireless.radio2.channel='auto'"))
})

test('a device that lost its configuration gets it again', async () => {
  const { device, apply, report, progress } = await deployedSite()
  await apply()
  device.envelope.applied = undefined
  assert.ok((await report()).config)
  assert.equal((await progress()).state, 'deploying')
})

test('a request that was overtaken cannot undo a confirmation', async () => {
  const { device, apply, progress } = await deployedSite()
  const straggler = device.bodyOf([device.take(accessPoint())])
  await apply()
  assert.equal((await device.deliver(straggler)).config, undefined)
  assert.equal((await progress()).state, 'applied')
})
