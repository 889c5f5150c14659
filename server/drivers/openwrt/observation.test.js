import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { LIMITS } from './limits.js'
import {
  accessPoint,
  addressed,
  LAPTOP,
  link,
  networkInterface,
  PHONE,
  router,
  routing,
  SHOP_ID,
  station,
  via,
  WAN_DOWN,
  WIFI_PASSWORD
} from './testing/output.js'
import { sectionName } from './names.js'
import { observeOnce, observer } from './testing/requests.js'

describe('radios and stations', () => {
  test('a radio shows its live channel and its networks', () => {
    assert.deepEqual(observeOnce(accessPoint()).radios, [
      {
        name: 'radio1',
        band: '5',
        channel: 44,
        widthMhz: 80,
        up: true,
        wanted: true,
        listening: false,
        ssids: [{ name: 'Shop', ssidId: SHOP_ID }]
      }
    ])
  })

  test('a network keeps its own id while netifd mixes up the interfaces', () => {
    const network = (section, ssid, ifname) => ({
      section,
      ifname,
      config: { ssid }
    })
    const interfaces = [
      network('mine', 'Mine', 'phy1-ap0'),
      network(sectionName(SHOP_ID, 'radio1'), 'Shop')
    ]
    const [{ ssids }] = observeOnce(
      accessPoint({ wireless: { radio1: { up: true, interfaces } } })
    ).radios
    assert.deepEqual(ssids, [{ name: 'Shop', ssidId: SHOP_ID }])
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

  test('the driver state holds no password', () => {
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

  test('a static uplink without a cable is down', () => {
    const devices = { wan: link({ carrier: false }) }
    assert.equal(observeOnce(router({ devices })).wan.linkUp, false)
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

test('a neighbour that goes stale and back causes no write of the facts', () => {
  const device = observer()
  const neighbours = (state) =>
    `192.168.1.5 dev br-lan lladdr ${LAPTOP} ${state}`
  device.next(router({ neighbours: neighbours('STALE') }))
  const stable = device.stable()
  const { hosts } = device.next({ neighbours: neighbours('REACHABLE') })
  assert.equal(hosts[0].present, true)
  assert.deepEqual(device.stable(), stable)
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
    const devices = { padding: 'x'.repeat(LIMITS.reportBytes) }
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
