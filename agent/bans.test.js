import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { needsProgram } from '#server/testing/programs.js'
import {
  adoptedDevice,
  advanceUntil,
  LAPTOP,
  PHONE,
  ssidsOnAir
} from './testing/site.js'

async function phoneBlocked(t) {
  const setting = await adoptedDevice(t)
  const { device, owner, site, deploy } = setting
  await deploy()
  await device.advance(45)
  device.join(PHONE)
  device.join(LAPTOP)
  await device.advance(10)
  const block = (blocked) => owner.put(`${site}/clients/${PHONE}`, { blocked })
  await block(true)
  await device.advance(12)
  return { ...setting, block }
}

describe('blocking a client', needsProgram('busybox'), () => {
  it('drops it at the next report, spares the others, and can be undone', async (t) => {
    const { device, block } = await phoneBlocked(t)

    assert.equal(device.isConnected(PHONE), false)
    assert.equal(device.join(PHONE), false)
    await block(false)
    await device.advance(12)

    assert.equal(device.join(PHONE), true)
    assert.equal(device.isConnected(LAPTOP), true)
    assert.deepEqual(device.errors, [])
  })

  it('leaves no ban on a network that restarts, which can crash hostapd', async (t) => {
    const { device, owner, site } = await phoneBlocked(t)
    const [{ id }] = (await owner.get(`${site}/ssids`)).items
    await owner.put(`/ssids/${id}`, { name: 'Renamed' })
    await owner.post(`/ssids/${id}/deploy`, {})
    await advanceUntil(device, () => ssidsOnAir(device).includes('Renamed'))

    device.join(PHONE)
    await device.advance(11)
    assert.equal(device.isConnected(PHONE), false)
    await device.advance(15)
    assert.equal(device.join(PHONE), false)
    assert.deepEqual(device.errors, [])
  })

  it('holds across a reboot, and is renewed, with the server away', async (t) => {
    const { device, server, clock } = await phoneBlocked(t)
    await server.stop()

    await device.reboot()
    await device.advance(12)
    assert.equal(device.join(PHONE), false)

    // Each leap is shorter than one of hostapd's bans, and both are longer.
    clock.advance(20 * 60_000)
    await device.advance(12)
    clock.advance(20 * 60_000)
    assert.equal(device.join(PHONE), false)
    assert.equal(device.join(LAPTOP), true)
  })
})
