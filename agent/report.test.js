import assert from 'node:assert/strict'
import { statSync } from 'node:fs'
import { describe, it } from 'node:test'
import { needsProgram } from '#server/testing/programs.js'
import { flashFiles } from './testing/folder.js'
import { adoptedDevice, LAPTOP, PHONE, sentTexts } from './testing/site.js'

const headingsOf = (text) => text.match(/^@[\w-]+/gm)

describe('reporting', needsProgram('busybox'), () => {
  it('shows a client with its signal and traffic', async (t) => {
    const { device, owner, site } = await adoptedDevice(t, { ownNetwork: true })
    device.join(PHONE, { signal: -61 })
    await device.advance(20)
    device.transfer(PHONE, { down: 6_000_000_000, up: 6_000_000 })
    await device.advance(30)

    const client = await owner.get(`${site}/clients/${PHONE}`)

    assert.deepEqual(
      [client.online, client.ssid, client.band, client.rssiDbm],
      [true, 'Back office', '2.4', -61]
    )
    assert.deepEqual(
      [client.rxBytes, client.txBytes],
      [6_000_000_000, 6_000_000]
    )
    assert.deepEqual(device.errors, [])
  })

  it("shows a router's WAN and wired clients", async (t) => {
    const { device, owner, site } = await adoptedDevice(t, { router: true })
    const till = '02:00:00:00:00:09'
    await owner.put(site, { probeHost: '192.0.2.1' })
    device.plugIn({ mac: till, ip: '192.168.1.9', name: 'till', port: 'lan2' })
    await device.advance(50)

    const { wan } = await owner.get(`${site}/dashboard`)
    const client = await owner.get(`${site}/clients/${till}`)

    assert.deepEqual([wan.status, wan.latencyMs], ['up', 12])
    assert.deepEqual(
      [client.wired, client.online, client.hostname, client.ip],
      [true, true, 'till', '192.168.1.9']
    )
    assert.match(sentTexts(device).join(''), /^@macs\nlan2 02:.*:09\n@/m)
  })

  it('sees no outage when only the host that it pings goes away', async (t) => {
    const { device, owner, site } = await adoptedDevice(t, { router: true })
    await device.run(
      'uci delete system.ntp.server; for n in 1 2; do uci add_list system.ntp.server=192.0.2.$n; done; uci commit'
    )
    await device.advance(50)
    assert.equal((await owner.get(site)).wanStatus, 'up')

    device.faults.silentHost = '192.0.2.1'
    await device.advance(60)

    const { wan, availability } = await owner.get(`${site}/dashboard`)
    assert.deepEqual([wan.status, availability.outages], ['up', []])
  })

  it('records one outage for a restart of the router', async (t) => {
    const { device, owner, site, clock } = await adoptedDevice(t, {
      router: true
    })
    await owner.put(site, { probeHost: '192.0.2.1' })
    await device.advance(50)
    const lastReportAt = Date.parse(
      (await owner.get(`${site}/devices`)).items[0].lastContactAt
    )

    device.faults.uplink = 'down'
    await device.reboot(() => clock.advance(60_000))
    await device.advance(25)
    device.faults.uplink = 'up'
    await device.advance(60)

    const { outages } = (await owner.get(`${site}/dashboard`)).availability
    assert.deepEqual(
      outages.map(({ from, to }) => [
        Date.parse(from) - lastReportAt,
        Math.round((Date.parse(to) - lastReportAt) / 20_000)
      ]),
      [[0, 5]]
    )
  })

  it('keeps 25 clients within 8 kB, and repeats no facts', async (t) => {
    const { device } = await adoptedDevice(t, { ownNetwork: true })
    for (let n = 10; n < 35; n += 1) {
      const mac = `02:00:00:${n}:${((n * 7) % 90) + 10}:${n + 50}`
      device.join(mac, { signal: -30 - n })
      device.transfer(mac, { down: n ** 6 + 7, up: n ** 5 + 3 })
    }
    await device.run('"$SITEWAVE_ROOT/etc/init.d/sitewave" restart')
    device.requests.length = 0
    await device.advance(35)

    const sizes = device.requests.map(({ body }) => body.length)
    t.diagnostic(`bytes a request: ${sizes}`)
    assert.ok(Math.max(...sizes) <= 8000)
    assert.deepEqual(headingsOf(sentTexts(device).at(-1)), [
      '@report',
      '@clients',
      '@devices',
      '@end'
    ])
  })

  it('sends no Wi-Fi password, and only the log lines that the server understands', async (t) => {
    const { device, deploy } = await adoptedDevice(t, { ownNetwork: true })
    // hostapd logs it in a line of its configuration.
    await deploy({ password: `x: AP-STA-CONNECTED ${LAPTOP} till and scanner` })
    device.log.write('dropbear[99]: Bad password for "root" hostapd: x')
    device.join(PHONE)
    await device.advance(45)

    const sent = sentTexts(device).join('')

    assert.match(sent, /"ssid": ?"Shop"/)
    assert.match(sent, /AP-STA-CONNECTED/)
    assert.doesNotMatch(sent, /till and scanner|owner’s secret|dropbear[[:]/)
  })

  it('sends each log line once, and says when some were overwritten', async (t) => {
    const { device } = await adoptedDevice(t, { ownNetwork: true })
    const logSections = () =>
      sentTexts(device)
        .join('')
        .match(/^@log.*\n.*/gm)
    device.join(PHONE)
    await device.advance(30)
    assert.equal(logSections().length, 1)

    for (let n = 0; n < 600; n += 1) device.log.write('kernel: noise')
    await device.advance(10)
    assert.equal(logSections()[1], '@log lost\n{"log":[]}')

    device.log.restart()
    device.leave(PHONE)
    await device.advance(10)
    assert.match(logSections()[2], /^@log\n.*AP-STA-DISCONNECTED/)
  })

  it('writes nothing to flash while nothing changes', async (t) => {
    const { device, owner, site, deploy } = await adoptedDevice(t, {
      router: true
    })
    await owner.put(site, { probeHost: '192.0.2.1' })
    await deploy()
    await device.advance(45)
    const changeTimes = () =>
      flashFiles(device.files).map((file) => [
        file,
        statSync(device.files.at(file)).ctimeMs
      ])
    const before = changeTimes()

    device.join(PHONE)
    await device.advance(30)
    device.faults.uplink = 'down'
    await device.advance(30)

    assert.deepEqual(changeTimes(), before)
  })
})
