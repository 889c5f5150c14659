import assert from 'node:assert/strict'
import { adoptedDevice, LAPTOP, PHONE, sentTexts, using } from './site.js'

const YEAR_MS = 365 * 86_400_000

/**
 * The phone streams throughout. The laptop comes for a minute and a half in
 * every ten. Returns what the server should end up knowing.
 */
async function liveThrough(minutes, { device, clock }) {
  const truth = { [PHONE]: 0, [LAPTOP]: 0, events: [] }
  const note = (type) => truth.events.push({ type, at: clock.now() })
  for (let step = 0; step < minutes * 2; step += 1) {
    if (step % 20 === 3 && device.join(LAPTOP)) note('connect')
    if (step % 20 === 6) {
      device.leave(LAPTOP)
      note('disconnect')
    }
    for (const mac of [PHONE, LAPTOP].filter(device.isConnected)) {
      const down = 1_000_003 + step * 7919
      device.transfer(mac, { down })
      truth[mac] += down
    }
    await device.advance(30)
  }
  return truth
}

export async function assertBackfilled(
  truth,
  { server, owner, site },
  exactMacs
) {
  await server.services.series.foldAll()
  const history = (mac, part) =>
    owner.get(`${site}/clients/${mac}/${part}?range=24h`)
  for (const mac of exactMacs) {
    assert.equal((await history(mac, 'telemetry')).totals.rxBytes, truth[mac])
  }
  const events = (await history(LAPTOP, 'events')).items.reverse()
  assert.deepEqual(
    events.map(({ type }) => type),
    truth.events.map(({ type }) => type)
  )
  for (const [index, { at }] of truth.events.entries()) {
    assert.ok(Math.abs(Date.parse(events[index].at) - at) <= 1000)
  }
  const ofPhone = (await history(PHONE, 'events')).items
  assert.deepEqual(
    ofPhone.map(({ type }) => type),
    ['connect']
  )
}

export async function outage(t, { minutes, uplink = 'down', atEnd, env }) {
  const setting = await adoptedDevice(t, {
    ownNetwork: true,
    clockErrorMs: -YEAR_MS,
    env
  })
  const { device } = setting
  device.join(PHONE)
  await device.advance(20)

  device.faults.uplink = uplink
  device.requests.length = 0
  const truth = await liveThrough(minutes, setting)
  await atEnd?.(device)
  device.faults.uplink = 'up'
  await device.advance(70)

  assert.deepEqual(device.errors, [])
  return { setting, truth, sent: sentTexts(device).join('') }
}

export const reportCount = (sent) => sent.match(/^@report/gm).length

/** Does to every pack what a full buffer does to the oldest. */
export const thinning =
  (...steps) =>
  async (device) => {
    for (const step of steps) {
      await device.run(
        `${using('queue.sh')}; while thin_oldest ${step}; do :; done`
      )
    }
  }
