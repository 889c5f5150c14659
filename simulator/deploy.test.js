import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startSimulation } from './testing/site.js'

const onAir = (device) =>
  device.networks
    .filter(({ up }) => up)
    .map(({ ssid, radio }) => `${ssid} on ${radio.band}`)

async function deployStates(owner, { id }) {
  const { deployState, deployment } = await owner.get(`/ssids/${id}`)
  const devices = deployment.devices.map(({ name, state }) => [name, state])
  return { deployState, ...Object.fromEntries(devices) }
}

test('a deploy waits for an offline device, and is applied when it returns', async (t) => {
  const { site, owner, deploy } = await startSimulation(t, {
    existingSsid: null
  })
  const [front, back] = ['Front', 'Back'].map(site.device)
  const laptop = site.addClient({ kind: 'laptop', near: 'Front' })
  site.stage.join(laptop)
  site.stage.powerOff(back)
  await site.step(120)
  assert.equal(laptop.station, null)

  const name = "Baker's café"
  const ssid = await deploy({ name, security: 'wpa3', bands: ['5', '6'] })
  await site.step(40)
  assert.deepEqual(await deployStates(owner, ssid), {
    deployState: 'deployed',
    Front: 'applied',
    Back: 'pending'
  })
  assert.deepEqual(onAir(front), [`${name} on 5`])
  assert.equal(laptop.station.network.key, 'open sesame')

  site.stage.powerOn(back)
  await site.step(40)
  assert.equal((await deployStates(owner, ssid)).Back, 'applied')
  assert.deepEqual(onAir(back), [`${name} on 5`, `${name} on 6`])
})

test("a failed deploy shows the device's reason, and can be tried again", async (t) => {
  const { site, owner, deploy } = await startSimulation(t)
  const front = site.device('Front')
  front.deployFailure = 'radio1 did not come up'
  const ssid = await deploy({ name: 'Guests' })
  await site.step(40)

  const { deployState, deployment } = await owner.get(`/ssids/${ssid.id}`)
  assert.equal(deployState, 'failed')
  const { reason } = deployment.devices.find(({ id }) => id === front.id)
  assert.equal(reason, 'radio1 did not come up')
  assert.deepEqual(onAir(front), ['Office on 2.4', 'Office on 5'])

  front.deployFailure = null
  await owner.post(`/ssids/${ssid.id}/deploy`)
  await site.step(40)
  assert.equal((await deployStates(owner, ssid)).deployState, 'deployed')
})

test('a device is updating from being sent a deploy until it confirms it', async (t) => {
  const { site, read, deploy } = await startSimulation(t)
  await site.step(20)
  await deploy({ name: 'Guests' })
  const statuses = new Set()
  for (let report = 0; report < 4; report++) {
    await site.step(10)
    statuses.add((await read(site.device('Front'))).status)
  }
  assert.deepEqual([...statuses], ['updating', 'online'])
})

test('a block drops one client until it is lifted, and spares the others', async (t) => {
  const { site, owner, read, pathOf, eventsOf } = await startSimulation(t)
  const [blocked, other] = [1, 2].map(() => site.addClient({ near: 'Front' }))
  site.stage.join(blocked)
  site.stage.join(other)
  await site.step(20)

  await owner.put(pathOf(blocked), { blocked: true })
  await site.step(60)
  assert.equal((await read(blocked)).online, false)

  await owner.put(pathOf(blocked), { blocked: false })
  await site.step(30)
  assert.equal((await read(blocked)).online, true)
  assert.deepEqual(await eventsOf(other, 'disconnect,roam'), [])
})

test('a restart asked for in the app happens once', async (t) => {
  const { site, owner, read, eventsOf } = await startSimulation(t)
  const front = site.device('Front')
  await owner.post(`/devices/${front.id}/restart`)
  await site.step(180)

  assert.equal((await eventsOf(front, 'restart')).length, 1)
  const { status, uptimeS } = await read(front)
  assert.deepEqual({ status, uptimeS }, { status: 'online', uptimeS: 120 })
})

test('each kind of device is known by what it reports', async (t) => {
  const kinds = ['router', 'switch', 'wifi6', 'wifi6e', 'wifi7']
  const { site, read } = await startSimulation(t, {
    devices: kinds.map((kind) => ({ kind }))
  })
  const shown = await Promise.all(site.devices.map((device) => read(device)))
  assert.deepEqual(
    shown.map(({ type, abilities }) => [type, abilities.wifi]),
    [
      ['router', null],
      ['switch', null],
      ['ap', '6'],
      ['ap', '6E'],
      ['ap', '7']
    ]
  )
  assert.deepEqual([shown[1].poeUsedW, shown[1].poeBudgetW], [55.1, 150])
})
