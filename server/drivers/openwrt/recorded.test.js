// Output recorded on real devices, which is not ours to publish. RECORDED_SAMPLES names its folder.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { describe, test } from 'node:test'
import { readLog } from './parse/log.js'
import { parseUciShow } from './parse/uci.js'
import { chooseProbeHost, NO_PROBES } from './probe.js'
import { renderAll } from './testing/rendered.js'
import {
  accessPoint,
  link,
  router,
  routing,
  SHOP_ID
} from './testing/output.js'
import { timedLines } from './testing/log-files.js'
import { factsOf, observeOnce } from './testing/requests.js'

const folder = process.env.RECORDED_SAMPLES
const sample = (name) =>
  readFileSync(path.join(folder, 'openwrt', name), 'utf8')
const pick = (rows, ...keys) => rows.map((row) => keys.map((key) => row[key]))

/** A configuration file as `uci -X show` prints it. */
function shown(config, file) {
  let section
  return [...sample(file).matchAll(/^\s*(config|option) (\S+) ?(.*)$/gm)]
    .map(([, keyword, name, value], index) => {
      if (keyword === 'option') return `${section}.${name}=${value}`
      section = `${config}.${value.slice(1, -1) || `cfg${index}`}`
      return `${section}=${name}`
    })
    .join('\n')
}

const storyOf = (file) =>
  readLog(timedLines(sample(file))).events.map(({ ifname, kind, reason }) =>
    [ifname, kind, reason].join(' ').trim()
  )

function identityTests() {
  test('system board', () => {
    const identities = ['xiaomi-ax3600.25.12', 'dlink-covr-x1860.23.05'].map(
      (name) =>
        observeOnce(accessPoint({ board: sample(`system-board.${name}.json`) }))
          .identity
    )
    assert.deepEqual(pick(identities, 'model', 'hostname', 'firmware'), [
      ['Xiaomi AX3600', 'router-1', 'OpenWrt 25.12.5'],
      ['D-Link COVR-X1860 A1', null, 'OpenWrt 23.05-SNAPSHOT']
    ])
  })

  test('board.json of an access point', () => {
    const hardware = sample('board-json.netgear-rbs750.partial.json')
    const { identity, ports } = observeOnce(
      accessPoint({ 'board-json': hardware, wireless: {}, uci: '' })
    )
    assert.deepEqual(identity.abilities, {
      bands: ['5'],
      wifi: '6',
      poe: false,
      routing: false,
      ssh: false
    })
    assert.deepEqual(pick(ports, 'name').flat(), ['lan1', 'lan2'])
  })

  test('board.json of a swconfig router', () => {
    const { ports } = observeOnce(
      router({
        'board-json': sample('board-json.aircube-ac.swconfig.json'),
        interfaces: routing({ device: 'eth0.2' }),
        devices: { eth0: link(), 'eth0.1': link(), 'eth0.2': link() }
      })
    )
    assert.deepEqual(pick(ports, 'name', 'role', 'vlanIds', 'speedMbps'), [
      ['eth0.1', 'lan', [1], null],
      ['eth0.2', 'wan', [2], null]
    ])
  })

  test('a stock Wi-Fi 7 configuration, whose open networks stay off', () => {
    const uci = shown(
      'wireless',
      'config-wireless.zenwifi-bt8.default.partial.uci'
    )
    const sections = accessPoint({ uci, wireless: {} })
    const { bands, wifi } = observeOnce(sections).identity.abilities
    assert.deepEqual([bands, wifi], [['2.4', '5', '6'], '7'])

    const ssid = {
      id: SHOP_ID,
      name: 'Shop',
      security: 'wpa3',
      password: 'long enough',
      bands,
      sixGhzAllowedChannels: [9]
    }
    const { lines } = renderAll(
      { country: 'DE', ssids: [ssid] },
      { deviceId: 'hall', facts: factsOf(sections) }
    )
    assert.deepEqual(
      lines.filter((line) => /default_|radio2\.(channel|htmode)=/.test(line)),
      [
        "set wireless.default_radio0.disabled='1'",
        "set wireless.default_radio1.disabled='1'",
        "set wireless.radio2.htmode='EHT80'",
        "set wireless.radio2.channel='9'"
      ]
    )
  })

  test('network configurations', () => {
    const sections = parseUciShow(
      sample('uci-show-network.dir-2150.default.txt')
    )
    assert.deepEqual(pick(sections, 'name').flat(), [
      'loopback',
      'globals',
      '@device[0]',
      'lan',
      'wan',
      'wan6'
    ])
    assert.deepEqual(sections[2].options.get('ports'), [
      'lan1',
      'lan2',
      'lan3',
      'lan4'
    ])

    const uci = shown('network', 'config-network.realtek-switch.2024.uci')
    assert.deepEqual(parseUciShow(uci)[1].options.get('vlan'), ['211'])
    assert.equal(
      observeOnce(accessPoint({ uci, wireless: {} })).identity.type,
      'switch'
    )
  })
}

function wifiTests() {
  test('wireless status, with a live status and no clients', () => {
    const { radios, stations } = observeOnce(
      accessPoint({
        wireless: sample('wireless-status.mt7622.2024.json'),
        'bss wl0-ap0': { status: 'ENABLED' },
        'bss wl1-ap0': sample('get-status.5g.2022.json'),
        'clients phy1-ap0': sample('get-clients.empty.mt7622.2024.json')
      })
    )
    const ssids = [{ name: 'Example', ssidId: null }]
    assert.deepEqual(
      pick(radios, 'band', 'channel', 'widthMhz', 'up', 'ssids'),
      [
        ['2.4', 3, 20, true, ssids],
        ['5', 52, 80, true, ssids]
      ]
    )
    assert.deepEqual(stations, [])
  })

  test('wireless status of a Wi-Fi 7 radio', () => {
    const wireless = sample('wireless-status.bpi-r4-pro.wifi7.partial.json')
    const { radios, identity } = observeOnce(
      accessPoint({
        wireless,
        'bss phy0.0-ap0': { status: 'ENABLED' },
        'bss phy0.0-ap1': { status: 'ENABLED' }
      })
    )
    assert.deepEqual(pick(radios, 'band', 'channel', 'widthMhz', 'ssids'), [
      ['2.4', 1, 40, [{ name: 'Example_2G', ssidId: null }]]
    ])
    assert.equal(identity.abilities.wifi, '7')
  })

  test('clients', () => {
    const entry = JSON.parse(sample('client-entry.2g-rate-x100.json'))
    const { stations } = observeOnce(
      accessPoint({
        'clients phy1-ap0': sample('get-clients.5g-vht.2022.json'),
        'clients phy0-ap0': { freq: 2412, clients: { [entry.mac]: entry } }
      })
    )
    assert.deepEqual(
      pick(stations, 'mac', 'band', 'rssiDbm', 'rxCounter', 'txCounter'),
      [
        ['00:00:5e:00:53:11', '5', -50, 746805, 1933667],
        ['00:00:5e:00:53:13', '2.4', -82, 27379187, 1691924]
      ]
    )
  })

  test('logs', () => {
    const stories = {
      'logread.client-leaves.rt-ac42u.2023.txt': ['wlan0 left leftNormally'],
      'logread.fast-roam-debug.2024.txt': ['phy1-ap0 joined'],
      'logread.wrong-password.23.05.txt': ['phy0-ap0 refused wrongPassword'],
      'emulated/logread-t.connect-roam-wrong-password.txt': [
        'wlan0 joined',
        'wlan1 joined',
        'wlan1 left',
        'wlan0 left',
        'wlan0-1 refused wrongPassword'
      ],
      'emulated/hostapd-2.10.connect-roam-deny.txt': [
        'wlan0 joined',
        'wlan1 joined',
        'wlan1 left',
        'wlan2 joined',
        'wlan2 left',
        'wlan0 left kicked',
        'wlan0-1 refused wrongPassword',
        'wlan0-1 joined',
        'wlan0-1 left kicked'
      ]
    }
    for (const [file, story] of Object.entries(stories)) {
      assert.deepEqual(storyOf(file), story, file)
    }
    const { events } = observeOnce(
      accessPoint({ log: sample('emulated/log-read.json') })
    )
    assert.deepEqual(pick(events, 'mac', 'reason'), [
      ['02:00:00:00:03:00', 'wrongPassword']
    ])
  })
}

function wiredTests() {
  test('a PPPoE router and its ports', () => {
    const { identity, wan, ports } = observeOnce(
      router({
        'board-json': {},
        interfaces: sample('interface-dump.pppoe-dualstack.2021.json'),
        devices: sample('device-status.dsa-router.2021.json')
      })
    )
    assert.deepEqual([identity.type, identity.ip], ['router', '10.0.0.1'])
    assert.deepEqual(
      pick([wan], 'linkUp', 'address', 'publicIp', 'rxCounter', 'txCounter'),
      [[true, '10.11.12.194', null, 470925492, 7724980929]]
    )
    assert.deepEqual(
      pick(ports, 'name', 'role', 'up', 'speedMbps', 'rxCounter'),
      [
        ['eth0', 'lan', true, 1000, 53206036390],
        ['eth1', 'wan', true, 1000, 470925492]
      ]
    )
  })

  test("a DHCP uplink behind the provider's NAT", () => {
    const uplink = JSON.parse(
      sample('interface-status-wan-dhcp.xiaomi-ax3600.25.12.json')
    )
    const sections = router({ interfaces: routing(uplink) })
    const { address, publicIp } = observeOnce(sections).wan
    assert.deepEqual([address, publicIp], ['172.16.5.20', null])
    assert.equal(chooseProbeHost(factsOf(sections), NO_PROBES), '192.0.2.53')
  })

  test('leases', () => {
    const { hosts } = observeOnce(
      router({ leases: sample('dhcp-leases.xiaomi-ax3600.25.12.txt') })
    )
    assert.deepEqual(pick(hosts, 'hostname').flat(), [
      'HostTV',
      'host-light-a_b5302',
      null,
      'host4',
      'host-5',
      null,
      null,
      null,
      'host9',
      'HOST-X1-Plus'
    ])
    assert.deepEqual(pick(hosts, 'mac', 'ip').at(-1), [
      '02:00:5e:00:53:0a',
      '192.168.1.110'
    ])
  })

  test('PoE', () => {
    const readings = [
      'delivering',
      'gs1900-8hp.idle',
      'unsupported-controller'
    ].map((name) => {
      const { poe, ports } = observeOnce(
        accessPoint({ poe: sample(`poe-info.${name}.json`) })
      )
      return [poe.budgetW, poe.usedW, ports[0].poeW]
    })
    assert.deepEqual(readings, [
      [77, 1.7, 1.7],
      [170, 0, 0],
      [77, 0, null]
    ])
  })
}

if (folder) {
  describe('recorded identity', identityTests)
  describe('recorded Wi-Fi', wifiTests)
  describe('recorded ports and uplinks', wiredTests)
}
