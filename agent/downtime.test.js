import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { httpClient } from '#server/testing/http-client.js'
import { needsProgram } from '#server/testing/programs.js'
import {
  adoptedDevice,
  flashContents,
  LAPTOP,
  PHONE,
  ssidsOnAir
} from './testing/site.js'

const NIGHTS = [0, 1, 2, 3, 4, 5, 6].map((day) => ({
  day,
  start: '00:00',
  end: '05:00'
}))

async function shopWithNights(t) {
  const setting = await adoptedDevice(t)
  const { owner, site, clock, device } = setting
  await owner.put(site, { timezone: 'Europe/Berlin' })
  const { id } = await owner.post(`${site}/schedules`, {
    name: 'Night',
    blocks: NIGHTS
  })

  /** Leaps to a time, and gives the agent two turns. */
  async function at(time) {
    clock.set(Date.parse(time))
    await device.advance(22)
  }
  return { ...setting, scheduleProfileId: id, at }
}

describe('scheduled downtime', needsProgram('busybox'), () => {
  it('is right after a restart at any hour', async (t) => {
    const { device, deploy, scheduleProfileId, at } = await shopWithNights(t)
    await deploy({ bands: ['5'], scheduleProfileId })
    await device.advance(45)

    await at('2027-01-06T16:00+01:00')
    await device.reboot()
    await device.advance(22)
    assert.deepEqual(ssidsOnAir(device), ['Shop'])

    await at('2027-01-07T02:00+01:00')
    await device.reboot()
    await device.advance(22)
    assert.deepEqual(ssidsOnAir(device), [])

    // What someone else commits during downtime must not outlast it.
    await device.run('uci commit')
    await at('2027-01-07T05:00+01:00')
    assert.deepEqual(ssidsOnAir(device), ['Shop'])
    assert.deepEqual(device.errors, [])
  })

  it('needs no server, but stays on and says so while the time is unknown', async (t) => {
    const { device, owner, server, item, deploy, scheduleProfileId, at } =
      await shopWithNights(t)
    await deploy({ bands: ['5'], scheduleProfileId })
    await device.advance(45)
    // A sign-in would not last as long.
    const { token } = await owner.post('/me/tokens', { label: 'Test' })
    const flash = flashContents(device)
    device.faults.uplink = 'down'

    // Summer time has begun since the last word from the server.
    await at('2027-03-28T23:59+02:00')
    assert.deepEqual(ssidsOnAir(device), ['Shop'])
    await at('2027-03-29T00:00+02:00')
    assert.deepEqual(ssidsOnAir(device), [])

    await device.reboot()
    await at('2027-03-29T00:05+02:00')
    assert.deepEqual(ssidsOnAir(device), ['Shop'])
    assert.match(
      (await device.run('sitewave status')).stdout,
      /time is unknown/
    )

    await device.syncClock()
    await device.advance(12)
    assert.deepEqual(ssidsOnAir(device), [])
    assert.deepEqual(flashContents(device), flash)

    device.faults.uplink = 'up'
    await device.advance(12)
    const { items } = await httpClient(server.url, { token }).get(
      `${item}/events?range=1h&type=deploy`
    )
    assert.match(items[0].detail, /did not know the time/)
  })

  it('drops one client, spares the others, and lets it back in', async (t) => {
    const { device, owner, site, deploy, scheduleProfileId, at } =
      await shopWithNights(t)
    await deploy({ bands: ['5'] })
    await device.advance(45)
    device.join(PHONE)
    device.join(LAPTOP)
    await device.advance(12)
    await owner.put(`${site}/clients/${PHONE}`, { scheduleProfileId })
    await device.advance(12)

    await at('2027-01-06T04:58+01:00')
    assert.equal(device.join(PHONE), false)
    assert.equal(device.isConnected(LAPTOP), true)
    await at('2027-01-06T05:00+01:00')
    assert.equal(device.join(PHONE), true)
    assert.deepEqual(device.errors, [])
  })
})
