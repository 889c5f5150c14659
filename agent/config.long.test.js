import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { needsProgram } from '#server/testing/programs.js'
import { adoptedDevice, advanceUntil, ssidsOnAir } from './testing/site.js'

const hasState = (progress, state) => async () =>
  (await progress()).state === state

describe('deploying through faults', needsProgram('busybox'), () => {
  it('waits for a radio that hears radar four times', async (t) => {
    const { device, deploy } = await adoptedDevice(t)
    device.faults.radarWaits = 5

    const { progress } = await deploy()
    await device.advance(295)
    assert.equal((await progress()).state, 'deploying')

    await advanceUntil(device, hasState(progress, 'applied'))
  })

  it('is all old or all new after a power cut at each write', async (t) => {
    const { device, owner, deploy } = await adoptedDevice(t)
    const { path, progress } = await deploy()
    await advanceUntil(device, hasState(progress, 'applied'))

    async function renameWithPowerCut(syncs) {
      await owner.put(path, { name: `Cut ${syncs}` })
      await owner.post(`${path}/deploy`, {})
      device.faults.powerCutAtSync = syncs
      await advanceUntil(device, () => device.faults.powerCutAtSync === 0)
      await device.advance(45)
      return [(await progress()).state, ssidsOnAir(device)[0]]
    }

    // The trial's marker and then the configuration are written, each between
    // two syncs. The fifth follows the confirmation.
    assert.deepEqual(await renameWithPowerCut(1), ['applied', 'Cut 1'])
    for (const syncs of [2, 3, 4]) {
      assert.deepEqual(await renameWithPowerCut(syncs), ['failed', 'Cut 1'])
    }
    assert.deepEqual(await renameWithPowerCut(5), ['applied', 'Cut 5'])
  })

  it('starts the same change when it is deployed again after a power cut', async (t) => {
    const { device, owner, deploy } = await adoptedDevice(t)
    const { path, progress } = await deploy()
    await advanceUntil(device, () => ssidsOnAir(device).includes('Shop'))
    await device.reboot()
    await advanceUntil(device, hasState(progress, 'failed'))

    await owner.post(`${path}/deploy`, {})
    await advanceUntil(device, hasState(progress, 'applied'))

    assert.deepEqual(ssidsOnAir(device), ['Shop', 'Shop'])
  })
})
