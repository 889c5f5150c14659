import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { needsProgram } from '#server/testing/programs.js'
import { startTestServer } from '#server/testing/server.js'
import { installer, installLine as lineFor, program } from './bundle.js'
import {
  adoptedDevice,
  flashContents,
  PHONE,
  sentTexts,
  settingsOf,
  siteAndDevice,
  ssidsOnAir
} from './testing/site.js'

const keyOf = (device) =>
  device.files.read('/etc/sitewave/server').trim().split(' ')[1]

async function otherServer(t, clock) {
  const server = await startTestServer({ clock })
  t.after(() => server.close())
  return server
}

describe('installing the agent', needsProgram('busybox'), () => {
  it('makes the device pending, then online once adopted', async (t) => {
    const { device, owner, site, installLine } = await siteAndDevice(t)
    const before = settingsOf(device)

    const { code, stdout } = await device.run(installLine)
    assert.equal(code, 0)
    assert.match(stdout, /installed on 02:00:5e:00:53:a1\.\nNow adopt it/)
    assert.equal(device.files.read('/usr/sbin/sitewave'), program().text)
    await device.advance(12)
    const [found] = (await owner.get(`${site}/devices`)).items
    assert.deepEqual(
      [found.serial, found.status, found.model, found.type],
      [device.serial, 'pending', 'BusyBox Test AP', 'ap']
    )

    await owner.post(`/devices/${found.id}/adopt`, {})
    await device.advance(22)
    assert.equal((await owner.get(`/devices/${found.id}`)).status, 'online')
    assert.match((await device.run('sitewave status')).stdout, /: adopted/)
    assert.deepEqual(settingsOf(device), before)
    assert.deepEqual(device.errors, [])
  })

  it('does not run an installer that was changed on the way', async (t) => {
    const { device, installLine } = await siteAndDevice(t)
    const before = flashContents(device)
    device.faults.rewriteAnswer = (path, text) => `echo ran\n${text}`

    const { code, stdout } = await device.run(installLine)

    assert.notEqual(code, 0)
    assert.match(stdout, /FAILED\n$/)
    assert.deepEqual(sentTexts(device), [])
    assert.deepEqual(flashContents(device), before)
  })

  it('keeps the code from a server with another authority', async (t) => {
    const { device, server, clock } = await siteAndDevice(t)
    const impostor = await otherServer(t, clock)
    const authorityPem = server.services.authority.certificate
    // It passes the genuine installer on, so the checksum holds.
    device.faults.rewriteAnswer = () => installer(authorityPem).text

    const { code, stderr } = await device.run(
      lineFor({ url: impostor.deviceUrl, code: 'secret', authorityPem })
    )

    assert.notEqual(code, 0)
    assert.match(stderr, /Invalid SSL certificate\n.*code was not sent/)
    assert.deepEqual(sentTexts(device), [])
  })

  it('says that a line has expired, and leaves nothing behind', async (t) => {
    const { device, clock, installLine } = await siteAndDevice(t)
    const before = flashContents(device)
    clock.advance(25 * 3_600_000)

    const { code, stderr } = await device.run(installLine)

    assert.notEqual(code, 0)
    assert.match(stderr, /install line has expired/)
    assert.deepEqual(flashContents(device), before)
    assert.deepEqual(device.files.list('/tmp'), ['/tmp/TZ'])
  })

  it('stays adopted when the line is pasted again', async (t) => {
    const { device, owner, item, installLine, deploy } = await adoptedDevice(t)
    const { progress } = await deploy()
    await device.advance(45)
    const key = keyOf(device)
    const applied = () => device.files.read('/etc/sitewave/applied')
    const before = applied()

    assert.equal((await device.run(installLine)).code, 0)
    assert.equal(applied(), before)
    await device.advance(60)

    assert.equal(keyOf(device), key)
    assert.equal((await owner.get(item)).status, 'online')
    assert.equal((await progress()).state, 'applied')
    assert.deepEqual(device.errors, [])
  })

  it("drops a site's networks and passwords once it is adopted in another", async (t) => {
    const { device, owner, deploy } = await adoptedDevice(t)
    const before = settingsOf(device)
    await deploy({ password: 'of the first site' })
    await device.advance(45)

    const other = `/sites/${(await owner.addSite({ name: 'Other' })).id}`
    const { installLine } = await owner.post(`${other}/enrolment`, {})
    await owner.post(`${other}/devices`, { serial: device.serial })
    await device.run(installLine)
    await device.advance(45)

    assert.deepEqual(settingsOf(device), before)
    assert.doesNotMatch(
      Object.values(flashContents(device)).join(),
      /of the first site/
    )
    assert.deepEqual(device.errors, [])
  })

  it('makes a new key for another server', async (t) => {
    const { device, clock } = await adoptedDevice(t)
    const oldKey = keyOf(device)
    const owner = await (await otherServer(t, clock)).signUp()
    const site = `/sites/${(await owner.addSite()).id}`
    const { installLine } = await owner.post(`${site}/enrolment`, {})

    assert.equal((await device.run(installLine)).code, 0)

    assert.notEqual(keyOf(device), oldKey)
    assert.equal((await owner.get(`${site}/devices`)).items.length, 1)
  })

  it('comes back after a restart from the app, and after two upgrades', async (t) => {
    const { device, owner, item } = await adoptedDevice(t)
    const bootId = () => device.files.read('/proc/sys/kernel/random/boot_id')
    const firstBoot = bootId()
    const installed = flashContents(device)

    await owner.post(`${item}/restart`, {})
    await device.advance(12)
    assert.notEqual(bootId(), firstBoot)
    await device.sysupgrade()
    await device.sysupgrade()
    await device.advance(60)

    assert.deepEqual(flashContents(device), installed)
    assert.equal((await owner.get(item)).status, 'online')
  })
})

describe('removing the agent', needsProgram('busybox'), () => {
  it('leaves no trace on a device that had no deploy', async (t) => {
    const { device, installLine } = await siteAndDevice(t)
    const before = flashContents(device)
    await device.run(installLine)

    const { code, stdout } = await device.run('sitewave uninstall')

    assert.equal(code, 0)
    assert.match(stdout, /Sitewave is removed/)
    assert.deepEqual(flashContents(device), before)
  })

  const removals = {
    'at the shell': ({ device }) => device.run('sitewave uninstall'),
    'by forgetting the device': ({ owner, item }) => owner.delete(item)
  }
  for (const [how, remove] of Object.entries(removals)) {
    it(`${how} brings back the original settings`, async (t) => {
      const setting = await adoptedDevice(t, { ownNetwork: true })
      const { device, owner, site, deploy } = setting
      const before = settingsOf(device)
      device.join(PHONE)
      await deploy()
      await device.advance(45)
      await owner.put(`${site}/clients/${PHONE}`, { blocked: true })
      await device.advance(12)
      assert.equal(device.join(PHONE), false)

      await remove(setting)
      await device.advance(20)

      assert.deepEqual(settingsOf(device), before)
      assert.deepEqual(ssidsOnAir(device), ['Back office'])
      assert.equal(device.join(PHONE), true)
      assert.equal(device.agentIsRunning(), false)
      const left = device.files
        .list('/')
        .filter((file) => /sitewave/.test(file))
      assert.deepEqual(left, [])
      assert.deepEqual(device.errors, [])
    })
  }
})
