import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { needsProgram } from '#server/testing/programs.js'
import {
  adoptedDevice,
  LAPTOP,
  PHONE,
  sentTexts,
  using
} from './testing/site.js'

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

async function assertBackfilled(truth, { server, owner, site }, exactMacs) {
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

async function outage(t, { minutes, uplink = 'down', atEnd, env }) {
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

/** Does to every pack what a full buffer does to the oldest. */
const thinning =
  (...steps) =>
  async (device) => {
    for (const step of steps) {
      await device.run(
        `${using('queue.sh')}; while thin_oldest ${step}; do :; done`
      )
    }
  }

const reportCount = (sent) => sent.match(/^@report/gm).length

const options = { ...needsProgram('busybox'), concurrency: true }

describe('an outage', options, () => {
  it('of two hours is filled in whole, with true times', async (t) => {
    const { setting, truth, sent } = await outage(t, { minutes: 120 })

    await assertBackfilled(truth, setting, [PHONE, LAPTOP])
    assert.ok(reportCount(sent) >= 720)
  })

  it('keeps every total and event when quiet samples are thinned', async (t) => {
    const atEnd = thinning('packed sparse')
    const { setting, truth, sent } = await outage(t, { minutes: 6, atEnd })

    await assertBackfilled(truth, setting, [PHONE, LAPTOP])
    assert.ok(reportCount(sent) < 30)
  })

  it('keeps every event, and the totals of clients that stay, when thinned again', async (t) => {
    const atEnd = thinning('packed sparse', 'sparse bare')
    const { setting, truth, sent } = await outage(t, { minutes: 6, atEnd })

    await assertBackfilled(truth, setting, [PHONE])
    assert.match(sent, /^@report .* thinned\n@log\n.*AP-STA-CONNECTED/m)
  })

  it('that overflows the buffer loses the oldest reports, and says so', async (t) => {
    const { setting, sent } = await outage(t, {
      minutes: 11,
      env: { SITEWAVE_BUFFER_KB: 0 }
    })

    assert.match(sent, /^@report .* thinned\n@log lost$/m)
    assert.doesNotMatch(sent, /AP-STA-CONNECTED/)
    assert.equal((await setting.owner.get(setting.item)).clientCount, 1)
  })

  it('goes on when the server takes only part of a pack', async (t) => {
    const atEnd = (device) => {
      device.faults.rewriteAnswer = (path, text) => {
        const [, first] = /^@report (\d+)/m.exec(sentTexts(device).at(-1))
        return text.replace(
          /^ack (\d+)/m,
          (line, last) => `ack ${Math.min(last, Number(first) + 9)}`
        )
      }
    }
    const { setting, truth } = await outage(t, { minutes: 6, atEnd })

    await assertBackfilled(truth, setting, [PHONE, LAPTOP])
    assert.deepEqual(
      sentTexts(setting.device).slice(0, 3).map(reportCount),
      [30, 20, 10]
    )
  })

  it('where connections hang does not hold up the reports', async (t) => {
    const { setting, truth, sent } = await outage(t, {
      minutes: 4,
      uplink: 'stalled'
    })

    await assertBackfilled(truth, setting, [PHONE, LAPTOP])
    assert.ok(reportCount(sent) >= 24)
  })
})
