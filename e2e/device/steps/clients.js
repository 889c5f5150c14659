import assert from 'node:assert/strict'
import { joinAndWatch, stayAndWatch, wayInto } from '../networks.js'
import { Skip } from '../runner.js'
import { typesOf, watchTimeline } from '../timeline.js'
import { waitFor } from '../wait.js'

// Far more than a station sends by itself, and over well before the next report.
const BURST = { count: 20, bytes: 10_000 }

async function totals({ site }) {
  const { rxBytes, txBytes } = (await site.client()) ?? {}
  return { received: rxBytes ?? 0, sent: txBytes ?? 0 }
}

export const join = {
  name: 'join',
  title: 'a WPA3 station is shown as connected, with its traffic',
  async run(check) {
    const { station, site, networks } = check
    const timeline = await watchTimeline(check)
    const way = await wayInto(check, networks.main)
    await station.join(way)
    await timeline.expect('connect', networks.main)
    const { online, ssid, band } = await site.client()
    assert.deepEqual(
      { online, ssid, band },
      { online: true, ssid: way.ssid, band: way.band }
    )

    const before = await totals(check)
    await station.ping(BURST)
    const least = before.sent + 0.9 * BURST.count * BURST.bytes
    await waitFor(
      `its upload to reach ${least} bytes`,
      async () => (await totals(check)).sent >= least
    )
  }
}

export const leave = {
  name: 'leave',
  title: 'it left normally, with reason 3, and its last bytes are counted',
  async run(check) {
    const { station, site, networks } = check
    const timeline = await stayAndWatch(check, networks.main)
    // Straight after a report, so that no list of clients ever has these bytes.
    await site.nextReport()
    const before = await totals(check)
    const moved = await station.pingAndLeave(BURST)
    assert.ok(
      moved.sent >= BURST.count * BURST.bytes,
      'The pings were not sent'
    )
    await timeline.expect(
      'disconnect',
      networks.main,
      'leftNormally',
      /reason 3\b/
    )

    await site.nextReport()
    const after = await totals(check)
    for (const [direction, bytes] of Object.entries(moved)) {
      const counted = after[direction] - before[direction]
      // The radio counts its own headers too. Counting twice would be well above this.
      assert.ok(
        counted >= 0.9 * bytes && counted <= 1.5 * bytes + 20_000,
        `The station ${direction} ${bytes} bytes, but its total grew by ${counted}`
      )
    }
  }
}

// Attempts on one network merge into one event, so each kind has its own.
const wrongPassword = (standard, method, role) => ({
  name: `wrong-${standard.toLowerCase()}`,
  title: `a wrong ${standard} password is a failed join that says so`,
  async run(check) {
    const network = { ...check.networks[role], password: check.wrongPassword }
    const timeline = await watchTimeline(check)
    await check.station.startJoining(await wayInto(check, network, { method }))
    await timeline.expect('failedJoin', network, 'wrongPassword')
    await check.station.stop()
    const there = (await timeline.events()).filter(
      ({ ssid }) => ssid === network.name
    )
    assert.deepEqual([...new Set(typesOf(there))], ['failedJoin'])
  }
})

export const wrongWpa2 = wrongPassword('WPA2', 'WPA-PSK', 'oldest')
export const wrongWpa3 = wrongPassword('WPA3', 'SAE', 'next')

export const roam = {
  name: 'roam',
  title: 'moving from 5 to 2.4 GHz is one roam and no disconnect',
  async run(check) {
    const { device, station, site, networks } = check
    if (check.bands.length < 2) {
      throw new Skip('The device and the station share only one band')
    }
    const timeline = await joinAndWatch(check, networks.main, { band: '5' })
    await station.roamTo(await device.network(networks.main.name, '2.4'))
    const { band } = await timeline.expect('roam', networks.main)
    assert.equal(band, '2.4')
    await station.ping()
    await site.catchUp()
    assert.deepEqual(typesOf(await timeline.events()), ['roam'])
  }
}

export const block = {
  name: 'block',
  title: 'a block drops it and refuses it, until it is lifted',
  async run(check) {
    const { station, site, networks } = check
    const timeline = await stayAndWatch(check, networks.main)
    await site.api.put(site.clientPath, { blocked: true })
    try {
      await timeline.expect('disconnect', networks.main, 'blocked')
      // wpa_supplicant tries again by itself.
      await timeline.expect('failedJoin', networks.main, 'blocked')
      assert.ok(!(await station.status()).connected, 'It got back in')
    } finally {
      await station.stop()
      await site.api.put(site.clientPath, { blocked: false })
      await site.catchUp()
    }
    await joinAndWatch(check, networks.main)
    await station.ping()
  }
}
