import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { LIMITS } from './limits.js'
import {
  accessPoint,
  addressed,
  board,
  LAPTOP,
  networkInterface,
  PHONE,
  router,
  routing,
  SHOP_ID,
  station,
  uciShow,
  via,
  WIFI_PASSWORD
} from './testing/output.js'
import { observeOnce, observer } from './testing/requests.js'

const WAN_DOWN = routing({ up: false, route: [], 'ipv4-address': [] })

const typeWith = (...list) =>
  observeOnce(accessPoint({ interfaces: { interface: list } })).identity.type

describe('identity', () => {
  test('an access point that kept its stock WAN does not route', () => {
    const { identity, wan, hosts, ports } = observeOnce(accessPoint())
    assert.deepEqual(identity, {
      model: 'Example AX1',
      hostname: 'hall',
      firmware: 'OpenWrt 24.10.2',
      type: 'ap',
      ip: '192.168.1.2',
      abilities: {
        bands: ['2.4', '5', '6'],
        wifi: '6E',
        poe: false,
        routing: false
      }
    })
    assert.deepEqual([wan, hosts], [null, null])
    assert.deepEqual(
      ports.map(({ role }) => role),
      ['lan', 'lan']
    )
  })

  test('the Wi-Fi generation comes from the radios', () => {
    const cases = [
      ['2g', 'HT20', '4'],
      ['5g', 'VHT80', '5'],
      ['5g', 'HE160', '6'],
      ['6g', 'HE80', '6E'],
      ['6g', 'EHT320', '7']
    ]
    for (const [band, htmode, wifi] of cases) {
      const uci = uciShow({ 'wireless.radio0=wifi-device': { band, htmode } })
      const { identity } = observeOnce(accessPoint({ uci, wireless: {} }))
      assert.equal(identity.abilities.wifi, wifi)
    }
  })

  test('a Wi-Fi 7 radio that is set to an older mode is still Wi-Fi 7', () => {
    const hardware = {
      wlan: { phy0: { info: { bands: { '5G': { eht: true } } } } }
    }
    const { identity } = observeOnce(accessPoint({ 'board-json': hardware }))
    assert.equal(identity.abilities.wifi, '7')
  })

  test('a device with neither radios nor a WAN is a switch', () => {
    const { identity } = observeOnce(
      accessPoint({ uci: '', wireless: {}, poe: '' })
    )
    assert.equal(identity.type, 'switch')
    assert.deepEqual(identity.abilities, {
      bands: [],
      wifi: null,
      poe: true,
      routing: false
    })
  })

  test('the factory host name is no name', () => {
    const stock = accessPoint({ board: { ...board(), hostname: 'OpenWrt' } })
    assert.equal(observeOnce(stock).identity.hostname, null)
  })

  test('a management VLAN, a guest network or a tunnel does not make a router', () => {
    const lan = networkInterface('lan', 'br-lan.1', addressed('192.168.1.2'))
    const connectedLan = { ...lan, ...via('192.168.1.1') }
    const management = networkInterface('admin', 'br-lan.99', via('10.9.0.1'))
    const guest = networkInterface('guest', 'br-guest', addressed('10.3.0.1'))
    const tunnel = networkInterface('vpn', 'vpn', {
      proto: 'wireguard',
      ...via('0.0.0.0')
    })
    assert.equal(typeWith(lan, management), 'ap')
    assert.equal(typeWith(connectedLan, guest), 'ap')
    assert.equal(typeWith(connectedLan, tunnel), 'ap')
  })

  test('an uplink is found under any name, and on a VLAN of the LAN bridge', () => {
    const lan = networkInterface('lan', 'br-lan.1', addressed('192.168.1.1'))
    assert.equal(
      typeWith(lan, networkInterface('fibre', 'eth1', via('10.0.0.1'))),
      'router'
    )
    assert.equal(
      typeWith(lan, networkInterface('wan', 'br-lan.2', via('10.0.0.1'))),
      'router'
    )
  })

  test('a router stays a router while its WAN is down', () => {
    const device = observer()
    device.next(router())
    const { identity, wan } = device.next(router({ interfaces: WAN_DOWN }))
    assert.deepEqual([identity.type, identity.ip], ['router', '192.168.1.1'])
    assert.deepEqual([wan.linkUp, wan.address], [false, null])
  })

  test('first seen without an uplink, it is a router only if it serves DHCP', () => {
    const typeFor = (leases) =>
      observeOnce(router({ interfaces: WAN_DOWN, leases })).identity.type
    assert.equal(typeFor(`0 ${PHONE} 192.168.1.9 * *`), 'router')
    assert.equal(typeFor(''), 'ap')
  })
})

describe('radios and stations', () => {
  test('a radio shows its live channel and its networks', () => {
    assert.deepEqual(observeOnce(accessPoint()).radios, [
      {
        name: 'radio1',
        band: '5',
        channel: 44,
        widthMhz: 80,
        up: true,
        ssids: [{ name: 'Shop', ssidId: SHOP_ID }]
      }
    ])
  })

  test('a radio that listens for radar is not up yet', () => {
    const listening = {
      'bss phy1-ap0': { status: 'DFS', freq: 5260, channel: 52 }
    }
    assert.equal(observeOnce(accessPoint(listening)).radios[0].up, false)
  })

  test("what the access point sent is the client's download", () => {
    const clients = {
      [PHONE.toUpperCase()]: station(600e6, 6e6),
      [LAPTOP]: { authorized: false }
    }
    const { stations } = observeOnce(
      accessPoint({ 'clients phy1-ap0': { freq: 5220, clients } })
    )
    assert.deepEqual(stations, [
      {
        mac: PHONE,
        band: '5',
        ssid: 'Shop',
        ssidId: SHOP_ID,
        rssiDbm: -55,
        rxCounter: 600e6,
        txCounter: 6e6
      }
    ])
  })

  test('figures that a driver does not give are unknown, not zero', () => {
    const reply = {
      freq: 5955,
      clients: { [PHONE]: { authorized: true, signal: 0 } }
    }
    const [found] = observeOnce(
      accessPoint({ 'clients phy1-ap0': reply })
    ).stations
    assert.deepEqual(
      [found.band, found.rssiDbm, found.rxCounter],
      ['6', null, null]
    )
  })

  test('a failed call makes the list unknown, and a lasting one does not hide the rest', () => {
    const device = observer()
    const failing = accessPoint({ 'clients phy0-ap0': '' })
    assert.equal(device.next(failing).stations, null)
    assert.equal(device.next(failing).stations.length, 1)
  })

  test('a list over the limit is unknown', () => {
    const clients = Object.fromEntries(
      Array.from({ length: LIMITS.stations + 1 }, (_, index) => [index, {}])
    )
    const { stations, ports } = observeOnce(
      accessPoint({ 'clients phy1-ap0': { clients } })
    )
    assert.equal(stations, null)
    assert.equal(ports.length, 2)
  })

  test('the cursor holds no password', () => {
    const device = observer()
    const { uci } = accessPoint()
    device.next(
      accessPoint({ uci: `${uci}\nsystem.ntp.key='${WIFI_PASSWORD}'` })
    )
    assert.ok(device.stored().includes('Shop'))
    assert.ok(!device.stored().includes(WIFI_PASSWORD))
  })
})

describe('WAN', () => {
  test('the public IP is never a private address', () => {
    const cases = [
      ['100.64.0.9', '192.168.1.1', null],
      ['192.0.0.2', 'fd00::1', null],
      ['10.0.0.2', '::ffff:127.0.0.1', null],
      ['100.64.0.9', '::ffff:203.0.113.7', '203.0.113.7'],
      ['198.51.100.4', '192.168.1.1', '198.51.100.4'],
      ['198.51.100.4', '2001:db8::1', '198.51.100.4'],
      ['100.64.0.9', '2001:db8::1', '2001:db8::1']
    ]
    for (const [own, address, publicIp] of cases) {
      const { wan } = observeOnce(
        router({ interfaces: routing(addressed(own)) }),
        { address }
      )
      assert.deepEqual([wan.address, wan.publicIp], [own, publicIp])
    }
  })

  test("what the uplink receives is the site's download, counted once", () => {
    const interfaces = routing()
    interfaces.interface.push(
      networkInterface('wan6', 'wan', { proto: 'dhcpv6' })
    )
    const { wan } = observeOnce(router({ interfaces }))
    assert.deepEqual(
      [wan.linkUp, wan.rxCounter, wan.txCounter],
      [true, 900, 100]
    )
  })

  test('a backup uplink keeps the WAN up', () => {
    const backup = networkInterface('wanb', 'lte0', {
      ...addressed('10.8.0.2'),
      ...via('10.8.0.1')
    })
    const interfaces = { interface: [...WAN_DOWN.interface, backup] }
    const { wan } = observeOnce(router({ interfaces }))
    assert.deepEqual([wan.linkUp, wan.address], [true, '10.8.0.2'])
  })
})

test('hosts join leases and LAN neighbours', () => {
  const [printer, away, modem] = [3, 4, 5].map(
    (last) => `02:00:00:00:00:0${last}`
  )
  const { hosts } = observeOnce(
    router({
      leases: [
        'duid 00:01:00:01:2c:00:00:00',
        `0 ${PHONE} 192.168.1.10 annas-phone *`,
        `1799 ${LAPTOP} 192.168.1.11 * *`,
        `1799 ${away} 192.168.1.12 tablet *`
      ].join('\n'),
      neighbours: [
        `192.168.1.10 dev br-lan lladdr ${PHONE} REACHABLE`,
        `192.168.1.99 dev br-lan lladdr ${LAPTOP} STALE`,
        `192.168.1.5 dev br-lan lladdr ${printer} DELAY`,
        `100.64.0.1 dev wan lladdr ${modem} REACHABLE`
      ].join('\n')
    })
  )
  assert.deepEqual(hosts.map(Object.values), [
    [PHONE, '192.168.1.10', 'annas-phone', true, false],
    [LAPTOP, '192.168.1.11', null, null, null],
    [away, '192.168.1.12', 'tablet', false, null],
    [printer, '192.168.1.5', null, true, null]
  ])
})

describe('missing parts', () => {
  test('facts that are absent or unreadable keep their last value', () => {
    const device = observer()
    const { identity, radios } = device.next(router())
    for (const sections of [
      {},
      { board: '', wireless: '{"cut', interfaces: '[]' }
    ]) {
      const later = device.next(sections)
      assert.deepEqual([later.identity, later.radios], [identity, radios])
    }
  })

  test('one broken section never loses the others', () => {
    for (const name of Object.keys(router())) {
      const { stations, ports } = observeOnce(router({ [name]: '{"cut' }))
      assert.equal(stations === null, name.startsWith('clients'), name)
      assert.equal(ports === null, name === 'devices', name)
    }
  })

  test('a section over the limit is unknown', () => {
    const devices = { padding: 'x'.repeat(LIMITS.sectionBytes) }
    const { ports, stations } = observeOnce(accessPoint({ devices }))
    assert.deepEqual([ports, stations.length], [null, 1])
  })

  test('a thinned report has unknown samples, not empty ones', () => {
    const device = observer()
    device.next(router({ poe: { budget: 60, consumption: 4 } }))
    const { stations, ports, poe, wan, identity } = device.next(
      {},
      { thinned: true }
    )
    assert.deepEqual(
      [stations, ports, poe, wan.rxCounter],
      [null, null, null, null]
    )
    assert.equal(identity.abilities.poe, true)
  })
})
