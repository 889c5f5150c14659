import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { needsProgram } from '#server/testing/programs.js'
import {
  adoptedDevice,
  advanceUntil,
  sentTexts,
  settingsOf,
  ssidsOnAir
} from './testing/site.js'

const hasState = (progress, state) => async () =>
  (await progress()).state === state

describe('deploying', needsProgram('busybox'), () => {
  it('puts a network on a stock device, never its open one', async (t) => {
    const { device, deploy } = await adoptedDevice(t)
    const name = ` Zoë's "$(id)" \\ a.b=c `
    const password = " it's `id` #$HOME\\ "

    const { progress } = await deploy({ name, password, security: 'wpa3' })
    await advanceUntil(device, hasState(progress, 'applied'))

    assert.deepEqual(
      device.networks().map((one) => [one.band, one.ssid, one.key]),
      [
        ['2g', name, password],
        ['5g', name, password]
      ]
    )
    assert.equal(device.uci('wireless').radio0.country, 'DE')
    assert.deepEqual([...device.everBroadcast], [name])
    assert.deepEqual(device.errors, [])
  })

  it('takes back what is no longer wanted, and keeps what the owner added', async (t) => {
    const { device, owner, deploy } = await adoptedDevice(t)
    const before = device.uci('wireless')
    const { path, progress } = await deploy()
    await advanceUntil(device, hasState(progress, 'applied'))
    await device.run('uci set wireless.radio0.txpower=14 && uci commit')

    await owner.put(path, { bands: ['5'] })
    await owner.post(`${path}/deploy`, {})
    await advanceUntil(device, hasState(progress, 'applied'))
    assert.deepEqual(
      device.networks().map(({ band }) => band),
      ['5g']
    )
    await owner.delete(path)
    await device.advance(45)

    before.radio0.txpower = '14'
    assert.deepEqual(device.uci('wireless'), before)
    assert.deepEqual([...device.everBroadcast], ['Shop'])
  })

  it('leaves on the networks that the owner adds to a radio that it switched on', async (t) => {
    const { device, owner, deploy } = await adoptedDevice(t)
    const { path, progress } = await deploy({ bands: ['5'] })
    await advanceUntil(device, hasState(progress, 'applied'))
    await device.addOwnNetwork({ device: 'radio1', ssid: 'Mine' })
    await device.addOwnNetwork({
      device: 'radio1',
      ssid: 'Cafe',
      encryption: 'none'
    })
    await device.advance(12)

    await owner.put(path, { name: 'Renamed' })
    await owner.post(`${path}/deploy`, {})
    await advanceUntil(device, hasState(progress, 'applied'), 90)

    assert.deepEqual(ssidsOnAir(device).sort(), ['Cafe', 'Mine', 'Renamed'])
    assert.equal(device.everBroadcast.has('OpenWrt'), false)
  })

  it('lets stock radios choose a channel, until the owner sets one', async (t) => {
    const { device, owner, deploy } = await adoptedDevice(t)
    const channels = () =>
      ['radio0', 'radio1'].map((name) => device.uci('wireless')[name].channel)
    const { path, progress } = await deploy()
    await advanceUntil(device, hasState(progress, 'applied'))
    assert.deepEqual(channels(), ['auto', 'auto'])

    await device.run('uci set wireless.radio0.channel=13 && uci commit && wifi')
    await device.advance(12)
    await owner.put(path, { name: 'Renamed' })
    await owner.post(`${path}/deploy`, {})
    await advanceUntil(device, hasState(progress, 'applied'), 90)

    assert.deepEqual(channels(), ['13', 'auto'])
  })

  it('has nothing to do on a device without Wi-Fi', async (t) => {
    const { device, deploy } = await adoptedDevice(t)
    device.files.remove('/etc/config/wireless')
    await device.advance(12)

    await deploy()
    await device.advance(12)

    assert.match(sentTexts(device).join(''), /^@wireless\n{ ?}$/m)
    assert.doesNotMatch(
      sentTexts(device).join(''),
      /^(applied|trying|failed) /m
    )
    assert.deepEqual(device.errors, [])
  })

  it('keeps its networks when the server no longer knows it', async (t) => {
    const { device, deploy } = await adoptedDevice(t)
    await advanceUntil(device, hasState((await deploy()).progress, 'applied'))
    device.faults.rewriteAnswer = () => 'status unknown\nuninstall\n@end\n'
    device.requests.length = 0

    await device.advance(100)

    assert.deepEqual(ssidsOnAir(device), ['Shop', 'Shop'])
    assert.equal(device.requests.length, 2)
    assert.match((await device.run('sitewave status')).stdout, /refused/)
  })

  it('rolls back a change that cuts the device off, and tries it only once', async (t) => {
    const { device, deploy } = await adoptedDevice(t)
    await advanceUntil(device, hasState((await deploy()).progress, 'applied'))
    const working = settingsOf(device)
    device.faults.cutOffBySsid = 'Loop'

    const { progress } = await deploy({ name: 'Loop' })
    await device.advance(60)
    assert.ok(ssidsOnAir(device).includes('Loop'))
    await advanceUntil(device, hasState(progress, 'failed'), 160)

    assert.match((await progress()).reason, /could not reach the server/)
    await device.reboot()
    await device.advance(30)
    assert.deepEqual(settingsOf(device), working)
    assert.equal((await progress()).state, 'failed')
  })

  it('names a network that does not start', async (t) => {
    const { device, deploy } = await adoptedDevice(t)
    const before = settingsOf(device)
    device.faults.deadRadio = 'radio1'

    const { progress } = await deploy()
    await advanceUntil(device, hasState(progress, 'failed'), 220)

    assert.match((await progress()).reason, /"Shop" on radio1 did not start/)
    assert.deepEqual(settingsOf(device), before)
  })

  it('rolls back at boot, ahead of the network, after a power cut on trial', async (t) => {
    const { device, deploy } = await adoptedDevice(t)
    const before = settingsOf(device)
    device.faults.cutOffBySsid = 'Loop'
    const { progress } = await deploy({ name: 'Loop' })
    await advanceUntil(device, () => ssidsOnAir(device).includes('Loop'))
    device.everBroadcast.clear()

    await device.reboot()
    await device.advance(22)

    assert.deepEqual(settingsOf(device), before)
    assert.equal(device.everBroadcast.size, 0)
    assert.match((await progress()).reason, /restarted before the change/)
  })

  it('refuses what it must not or cannot do, and changes nothing', async (t) => {
    const { device } = await adoptedDevice(t)
    const before = settingsOf(device)
    const refusals = [
      ["@uci\nset wireless.radio0.disabled='0'", /open network default_radio0/],
      ['@uci\ndelete network.lan', /Not allowed: delete network.lan$/],
      ["@uci\nset wireless.gone.key='hush'", /set wireless.gone.key \(Inv/],
      ['@uci\nset absent.sitewave_1=remote', /no absent configuration/],
      ['@uci\n@later', /cannot apply @later/]
    ]

    for (const [token, [parts, reason]] of refusals.entries()) {
      device.faults.rewriteAnswer = (path, text) => {
        device.faults.rewriteAnswer = null
        return text.replace('@end', `@config ${token}\n${parts}\n@end`)
      }
      await device.advance(12)
      const [failure] = sentTexts(device)
        .at(-1)
        .match(/^failed .*/m)
      assert.match(failure, reason)
      assert.doesNotMatch(failure, /hush/)
    }
    assert.deepEqual(settingsOf(device), before)
    assert.equal(device.everBroadcast.size, 0)
  })

  it('ignores a reply that was cut short', async (t) => {
    const { device, deploy } = await adoptedDevice(t)
    const before = settingsOf(device)
    device.faults.rewriteAnswer = (path, text) => text.slice(0, -30)

    const { progress } = await deploy()
    await device.advance(22)
    assert.deepEqual(settingsOf(device), before)

    device.faults.rewriteAnswer = null
    await advanceUntil(device, hasState(progress, 'applied'))
  })
})
