// Removing a member or a device ends its access with the very next request.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  adoptedDevice,
  controllerClient,
  enrolmentCode,
  testDevice
} from './drivers/openwrt/testing/caller.js'
import { httpClient } from './testing/http-client.js'
import { startInstallation } from './testing/installation.js'
import { readablePaths } from './testing/readings.js'
import { manualClock, startTestServer } from './testing/server.js'

test('a removed owner reads nothing more, and what they handed out stops working', async (t) => {
  const { backend, owner, own, clock } = await startInstallation(t)
  const account = `/accounts/${owner.accountId}`
  const leaver = await backend.addMember(owner, 'owner')
  const script = httpClient(
    backend.url,
    await leaver.post('/me/tokens', { label: 'Script' })
  )
  const invite = await leaver.post(`${account}/invites`, { role: 'owner' })
  const code = await enrolmentCode(leaver, own)
  await script.get(`/sites/${own.id}`)

  await owner.delete(`${account}/members/${leaver.user.id}`)
  for (const url of await readablePaths(backend.services.db)) {
    const isOfItem = /[0-9a-f-]{36}/.test(url)
    const { status, body } = await script.request('GET', url)
    if (isOfItem)
      assert.ok([401, 404].includes(status), `${url} answered ${status}`)
    else assert.ok(!JSON.stringify(body).includes(own.id), url)
  }
  const preview = { invite: new URL(invite.url).hash.slice(1) }
  const { status } = await backend.anonymous.request(
    'POST',
    '/invites/preview',
    preview
  )
  assert.ok(status >= 400 && status < 500)
  const enrolled = await testDevice(backend, clock, '02:10:00:00:00:01').enrol(
    code
  )
  assert.match(enrolled.message, /expired/)
})

test('a forgotten device is sent no configuration, and its reports are not taken', async (t) => {
  const clock = manualClock()
  const server = await startTestServer({ clock })
  t.after(() => server.close())
  const owner = await server.signUp()
  const site = await owner.addSite()
  const device = await adoptedDevice({ server, clock, owner, site })
  const ssid = await owner.post(`/sites/${site.id}/ssids`, {
    name: 'Staff',
    password: 'open sesame'
  })
  await owner.post(`/ssids/${ssid.id}/deploy`)
  assert.match(JSON.stringify(await device.report()), /open sesame/)

  await owner.delete(`/devices/${device.id}`)
  assert.deepEqual(await device.report(), {
    status: 'adopted',
    uninstall: true
  })
  const file = await controllerClient(server).call(
    '/agent/file',
    device.bodyOf([])
  )
  assert.equal(file.status, 404)
  assert.deepEqual(await server.services.db('device_status'), [])
})
