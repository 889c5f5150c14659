// A router, and an access point that is cabled to it.
import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { needsProgram } from '#server/testing/programs.js'
import { createDevice } from './testing/device.js'
import { adoptedDevice } from './testing/site.js'
import { bridgeMacOf } from './testing/wired.js'

const SERIAL = '02:00:5e:00:53:b2'

async function routerAndAccessPoint(t) {
  const setting = await adoptedDevice(t, { router: true })
  const { device: router, owner, site, clock, installLine } = setting
  const ap = await createDevice({ clock, serial: SERIAL })
  t.after(() => ap.close())
  router.plugIn({
    mac: bridgeMacOf(SERIAL),
    ip: '192.168.1.2',
    name: '*',
    port: 'lan2'
  })
  await router.advance(12)

  const isApCutOff = () => Boolean(router.uci('network').sitewave_vlan20)
  async function advance(seconds) {
    for (let passed = 0; passed < seconds; passed += 2) {
      ap.faults.uplink = ap.isUnplugged || isApCutOff() ? 'down' : 'up'
      await router.advance(1)
      await ap.advance(1)
    }
  }
  async function adoptAp() {
    await owner.post(`${site}/devices`, { serial: SERIAL, name: 'Hall' })
    await ap.run(installLine)
    await advance(40)
  }
  const setPortVlan = () =>
    owner.post(`${site}/port-settings`, {
      deviceId: setting.item.split('/').at(-1),
      port: 'lan2',
      vlanId: 20
    })
  return { ...setting, router, ap, advance, adoptAp, setPortVlan, isApCutOff }
}

describe('an access point behind a router', needsProgram('busybox'), () => {
  it('stops being a client when it is adopted', async (t) => {
    const { owner, site, adoptAp } = await routerAndAccessPoint(t)
    const counts = async () => [
      (await owner.get(`${site}/clients`)).items.length,
      (await owner.get(site)).clientCount
    ]
    assert.deepEqual(await counts(), [1, 1])

    await adoptAp()

    assert.deepEqual(await counts(), [0, 0])
  })

  it('is let through to the server by a firewall that blocked everything before it came', async (t) => {
    const { router, owner, site, server, adoptAp } =
      await routerAndAccessPoint(t)
    await owner.post(`${site}/firewall-rules`, {
      action: 'block',
      direction: 'out'
    })
    await router.advance(40)

    await adoptAp()

    const fromLan = Object.values(router.uci('firewall')).filter(
      ({ src }) => src === 'lan'
    )
    assert.deepEqual(
      fromLan.map(({ target, src_mac, dest_port }) => [
        target,
        src_mac,
        dest_port
      ]),
      [
        [
          'ACCEPT',
          [SERIAL, bridgeMacOf(SERIAL)],
          [new URL(server.deviceUrl).port]
        ],
        ['REJECT', undefined, undefined]
      ]
    )
  })

  it("comes back, because the router undoes a port's VLAN that cut it off", async (t) => {
    const setting = await routerAndAccessPoint(t)
    const { owner, site, item, advance, adoptAp, setPortVlan, isApCutOff } =
      setting
    await adoptAp()

    await setPortVlan()
    await advance(60)
    assert.equal(isApCutOff(), true)
    await advance(280)

    assert.equal(isApCutOff(), false)
    assert.match(
      (await owner.get(item)).configFailure,
      /^Hall could not reach the server after the change, so it went back/
    )
    assert.equal((await owner.get(site)).deviceCounts.online, 2)
  })

  it('is missed in the next trial too, if the power fails in the first', async (t) => {
    const setting = await routerAndAccessPoint(t)
    const { router, owner, item, advance, adoptAp, setPortVlan } = setting
    await adoptAp()
    await setPortVlan()
    await advance(70)

    await router.reboot()
    await advance(130)

    assert.equal(setting.isApCutOff(), true)
    assert.equal((await owner.get(item)).status, 'updating')
  })

  it('holds back no change if it was offline already', async (t) => {
    const setting = await routerAndAccessPoint(t)
    const { ap, owner, item, advance, adoptAp, setPortVlan } = setting
    await adoptAp()
    ap.isUnplugged = true
    await advance(60)

    await setPortVlan()
    await advance(50)

    const { status, configFailure } = await owner.get(item)
    assert.deepEqual([status, configFailure], ['online', null])
  })
})
