// Why a client dropped or could not join, from the air to the timeline.
import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { needsProgram } from '#server/testing/programs.js'
import { adoptedDevice, LAPTOP, PHONE } from './testing/site.js'

const NIGHT = {
  name: 'Night',
  blocks: [{ day: 2, start: '22:00', end: '23:00' }]
}

/** One 2.4 GHz network for each name, oldest first, with the default security. */
async function shopWith(t, names, deviceOptions) {
  const setting = await adoptedDevice(t, deviceOptions)
  const { device, deploy, clock } = setting
  const add = async (name) => {
    clock.advance(1)
    return (await deploy({ name, bands: ['2.4'], security: 'wpa2wpa3' })).path
  }
  const paths = {}
  for (const name of names) paths[name] = await add(name)
  await device.advance(45)
  return { ...setting, add, paths }
}

describe('a departure', needsProgram('busybox'), () => {
  it('with a deauthentication is normal, unless its code says otherwise', async (t) => {
    const { device, causesOf } = await shopWith(t, ['Shop'])
    for (const mac of [PHONE, LAPTOP]) device.join(mac)
    await device.advance(12)
    device.leave(PHONE)
    device.leave(LAPTOP, 34)
    await device.advance(12)

    assert.deepEqual(await causesOf(PHONE), [
      'leftNormally: It left the network by itself (reason 3: leaving).'
    ])
    assert.match(
      (await causesOf(LAPTOP))[0],
      /^clientGaveUp: .*reason 34: too many/
    )
  })

  it("from the owner's own network is normal too, and that network is left alone", async (t) => {
    const { device, causesOf } = await adoptedDevice(t, { ownNetwork: true })
    device.join(LAPTOP)
    // For longer than one run of the listener.
    for (const seconds of [12, 620]) {
      device.join(PHONE)
      await device.advance(seconds)
      device.leave(PHONE)
    }
    await device.advance(12)

    assert.deepEqual(
      await causesOf(PHONE),
      Array(2).fill('leftNormally: It left the network by itself.')
    )
    assert.equal(device.isConnected(LAPTOP), true)
  })

  it('is listened for without a say in who may join', async (t) => {
    const { device } = await adoptedDevice(t, { ownNetwork: true })
    assert.equal(device.askSubscribers(PHONE), 0)

    // Even a yes would overrule a steering daemon.
    device.startService('usteer')
    await device.advance(2)
    assert.equal(device.askSubscribers(PHONE), null)
  })

  it('keeps the bytes that the client moved since the last report', async (t) => {
    const { device, owner, site, item } = await shopWith(t, ['Shop'])
    device.join(PHONE)
    device.transfer(PHONE, { down: 1000, up: 10 })
    await device.advance(20)
    // The laptop is in no report at all.
    device.join(LAPTOP)
    for (const mac of [PHONE, LAPTOP]) {
      device.transfer(mac, { down: 7_000_000, up: 30_000 })
      device.leave(mac)
    }
    await device.advance(40)

    const totalsOf = async (path) => {
      const { totals } = await owner.get(`${path}/telemetry?range=1h`)
      return [totals.rxBytes, totals.txBytes]
    }
    assert.deepEqual(
      await totalsOf(`${site}/clients/${PHONE}`),
      [7_001_000, 30_010]
    )
    assert.deepEqual(
      await totalsOf(`${site}/clients/${LAPTOP}`),
      [7_000_000, 30_000]
    )
    assert.deepEqual(await totalsOf(item), [14_001_000, 60_010])
  })
})

describe('a failed join', needsProgram('busybox'), () => {
  it('names a wrong password, with WPA3 as with WPA2', async (t) => {
    const { device, causesOf } = await shopWith(t, ['Shop'], {
      ownNetwork: true
    })
    device.join(PHONE, { ssid: 'Shop', password: 'mistyped' })
    device.join(LAPTOP, { ssid: 'Back office', password: 'mistyped' })
    await device.advance(12)

    assert.deepEqual(
      [
        await causesOf(PHONE, 'failedJoin'),
        await causesOf(LAPTOP, 'failedJoin')
      ],
      [
        ['wrongPassword: It tried a wrong password for Shop.'],
        ['wrongPassword: It tried a wrong password for Back office.']
      ]
    )
  })

  it('names the block that turned the client away, and cannot flood the log', async (t) => {
    const { device, owner, site, causesOf } = await shopWith(t, ['Shop'])
    device.join(PHONE)
    await device.advance(12)
    await owner.put(`${site}/clients/${PHONE}`, { blocked: true })
    await device.advance(22)
    for (let attempt = 0; attempt < 1000; attempt++) device.join(PHONE)
    await device.advance(12)

    assert.deepEqual(await causesOf(PHONE, 'failedJoin'), [
      'blocked: User 1 blocked this client.'
    ])
    assert.equal(
      device.log.messages().filter((line) => /refused/.test(line)).length,
      1
    )
  })
})

describe('a change to one network', needsProgram('busybox'), () => {
  for (const release of ['24.10', '25.12']) {
    it(`by a schedule leaves the others up on ${release}`, async (t) => {
      const setting = await shopWith(t, [...'ABCDE'], { release })
      const { device, owner, site, clock, paths, item } = setting
      const { id: scheduleProfileId } = await owner.post(
        `${site}/schedules`,
        NIGHT
      )
      await owner.put(paths.A, { scheduleProfileId })
      await owner.put(paths.D, { scheduleProfileId })
      await device.advance(12)
      device.join(PHONE, { ssid: 'C' })

      for (const [time, expected] of [
        ['22:00', 'BCE'],
        ['23:00', 'ABCDE']
      ]) {
        clock.set(Date.parse(`2027-01-05T${time}+01:00`))
        await device.advance(22)
        const { radios } = await owner.get(item)
        assert.equal(
          device
            .networks()
            .map(({ ssid }) => ssid)
            .join(''),
          expected
        )
        assert.equal(radios[0].ssids.map(({ name }) => name).join(''), expected)
        assert.equal(device.isConnected(PHONE), true)
      }
      assert.deepEqual(device.errors, [])
    })
  }

  it('by a schedule tells its clients on 25.12, where its beacon goes on', async (t) => {
    const setting = await shopWith(t, [...'AB'], { release: '25.12' })
    const { device, owner, site, clock, paths } = setting
    const { id: scheduleProfileId } = await owner.post(
      `${site}/schedules`,
      NIGHT
    )
    await owner.put(paths.A, { scheduleProfileId })
    device.join(PHONE, { ssid: 'A' })
    await device.advance(12)
    clock.set(Date.parse('2027-01-05T22:00+01:00'))
    await device.advance(12)

    assert.match(
      device.log.messages().join(),
      new RegExp(`${PHONE} was sent away`)
    )
  })

  it("by a schedule leaves no beacon on 25.12 if it is the radio's last", async (t) => {
    const setting = await shopWith(t, ['Shop'], { release: '25.12' })
    const { device, owner, site, clock, paths } = setting
    const { id: scheduleProfileId } = await owner.post(
      `${site}/schedules`,
      NIGHT
    )
    await owner.put(paths.Shop, { scheduleProfileId })
    await device.advance(12)
    clock.set(Date.parse('2027-01-05T22:00+01:00'))
    await device.advance(90)

    assert.deepEqual([...device.everBroadcast], ['Shop'])
    assert.deepEqual(device.networks(), [])
    assert.deepEqual((await owner.get(site)).problems, [])
  })

  it('is named where 25.12 drops the clients of another, and never the change before it', async (t) => {
    const setting = await shopWith(t, [...'AB'], { release: '25.12' })
    const { device, owner, paths, add, causesOf } = setting
    device.join(PHONE, { ssid: 'B' })
    await device.advance(12)
    await add('C')
    await device.advance(12)
    // While its own network's deploy is still on trial.
    device.join(PHONE, { ssid: 'C' })
    await owner.delete(paths.A)
    await device.advance(70)

    const causes = await causesOf(PHONE)
    assert.equal(causes.length, 2)
    assert.match(
      causes[0],
      /^networkChanged: User 1 deployed C, and .* reloaded/
    )
    assert.match(
      causes[1],
      /^networkChanged: User 1 removed A, and .* reloaded/
    )
  })

  it('by the owner does not move a radio that Sitewave has tuned', async (t) => {
    const { device } = await shopWith(t, ['Shop'], { release: '25.12' })
    await device.addOwnNetwork({ device: 'radio0', ssid: 'Mine' })
    await device.advance(45)

    assert.equal(device.uci('wireless').radio0.channel, 'auto')
  })
})

describe(
  'a radio that hostapd refuses to start',
  needsProgram('busybox'),
  () => {
    it('is down, a problem of its site, and the cause of its drops', async (t) => {
      const { device, owner, site, item, causesOf } = await shopWith(t, [
        'Shop'
      ])
      const state = async () => {
        const [{ status, up, ssids }] = (await owner.get(item)).radios
        const { problems } = await owner.get(site)
        return [status, up, ssids.length, problems.map(({ code }) => code)]
      }
      device.join(PHONE)
      await device.advance(12)

      await device.addOwnNetwork({
        device: 'radio0',
        ssid: 'Mine',
        bss_transition: 1
      })
      await device.advance(12)
      assert.deepEqual(await state(), ['starting', false, 0, []])
      await device.advance(60)
      assert.deepEqual(await state(), ['down', false, 0, ['radiosDown']])
      assert.match(
        (await causesOf(PHONE))[0],
        /^radioDown: .* stopped, and did not start again/
      )

      await device.run(
        'uci delete wireless.Mine.bss_transition; uci commit; wifi'
      )
      await device.advance(12)
      assert.deepEqual(await state(), ['on', true, 2, []])
      const { items } = await owner.get(
        `${item}/events?range=1h&type=radioDown,radioUp`
      )
      assert.deepEqual(
        items.map(({ type }) => type),
        ['radioUp', 'radioDown']
      )
    })

    it('is told from one that listens for radar', async (t) => {
      const { device, owner, site, item, deploy } = await adoptedDevice(t)
      device.faults.radarWaits = 2
      await deploy({ bands: ['5'] })
      await device.advance(110)

      assert.equal((await owner.get(item)).radios[1].status, 'listening')
      assert.deepEqual((await owner.get(site)).problems, [])
    })
  }
)
