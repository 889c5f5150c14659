import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startLinked } from '#server/link/backend/testing/linked.js'
import { startSimulation } from '../../simulator/testing/site.js'

async function wiredSite(t) {
  const simulation = await startSimulation(t)
  const { owner, site, read } = simulation
  const portOf = async (device, name) =>
    (await read(site.device(device))).ports.find((port) => port.name === name)
  const setPort = (device, port, fields) =>
    owner.request('POST', `/sites/${site.id}/port-settings`, {
      deviceId: site.device(device).id,
      port,
      ...fields
    })
  return { ...simulation, portOf, setPort }
}

test("an SSID's VLAN runs from access point to router, and not out of the WAN port", async (t) => {
  const { owner, site, deploy, portOf } = await wiredSite(t)
  const { id } = await deploy({ name: 'Guests', vlanId: ' 20 ' })
  await site.step(40)

  const { deployment, vlanSubnet } = await owner.get(`/ssids/${id}`)
  assert.deepEqual([deployment.applied, deployment.total], [4, 4])
  assert.equal(vlanSubnet, '10.100.20.0/24')
  for (const [device, port] of [
    ['Front', 'eth0'],
    ['Switch', 'lan2'],
    ['Router', 'lan1']
  ]) {
    assert.deepEqual((await portOf(device, port)).vlanIds, [1, 20])
  }
  assert.deepEqual((await portOf('Router', 'wan')).vlanIds, [])

  await owner.delete(`/ssids/${id}`)
  await site.step(40)
  assert.deepEqual((await portOf('Switch', 'lan2')).vlanIds, [1])
})

test('a LAN port can be given to one VLAN, and a WAN port cannot', async (t) => {
  const { site, portOf, setPort } = await wiredSite(t)
  await setPort('Switch', 'lan9', { vlanId: 30 })
  await site.step(40)

  assert.deepEqual((await portOf('Switch', 'lan9')).vlanIds, [30])
  assert.deepEqual((await portOf('Router', 'lan1')).vlanIds, [1, 30])
  const refusal = async (...args) => (await setPort(...args)).body.message
  assert.match(await refusal('Router', 'wan', { vlanId: 30 }), /WAN port/)
  assert.match(await refusal('Router', 'lan9', {}), /no port lan9/)
  assert.match(await refusal('Switch', 'lan9', {}), /has settings already/)
  assert.match(await refusal('Switch', 'lan8', { vlanId: 4095 }), /1 to 4094/)
})

test('a port shows its label, which cannot be deleted meanwhile', async (t) => {
  const { owner, site, portOf, setPort } = await wiredSite(t)
  const labels = `/sites/${site.id}/port-labels`
  const { id } = await owner.post(labels, { name: 'Cams', color: 'F00' })
  await setPort('Switch', 'lan9', { colorLabelId: id })
  await owner.put(`/port-labels/${id}`, { name: 'Cameras' })

  assert.equal((await owner.get('/audit')).items[1].target, 'lan9 of Switch')
  const port = await portOf('Switch', 'lan9')
  assert.equal(port.deviceId, site.device('Switch').id)
  assert.deepEqual(port.colorLabel, {
    name: 'Cameras',
    color: '#ff0000'
  })
  const removal = await owner.request('DELETE', `/port-labels/${id}`)
  assert.match(removal.body.message, /used by port lan9 of "Switch"/)
  const { body } = await owner.request('POST', labels, {
    name: 'x'.repeat(25),
    color: 'url(x)'
  })
  assert.deepEqual(Object.keys(body.fields), ['name', 'color'])
})

test('VLANs and ports are set from the backend of a linked site too', async (t) => {
  const { owner, site, run } = await startLinked(t)
  const { id: deviceId } = (
    await owner.get(`/sites/${site.id}/devices?type=switch`)
  ).items[0]
  await owner.post(`/sites/${site.id}/port-settings`, {
    deviceId,
    port: 'lan9',
    vlanId: 20
  })
  const ssid = await owner.post(`/sites/${site.id}/ssids`, {
    name: 'Guests',
    password: 'welcome all',
    vlanId: 20
  })
  await owner.post(`/ssids/${ssid.id}/deploy`)
  await run(40)

  assert.equal(
    (await owner.get(`/ssids/${ssid.id}`)).vlanSubnet,
    '10.100.20.0/24'
  )
  assert.deepEqual(
    (await owner.get(`/devices/${deviceId}`)).ports[8].vlanIds,
    [20]
  )
})
