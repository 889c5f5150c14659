import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  accessPoint,
  addressed,
  board,
  networkInterface,
  PHONE,
  router,
  uciShow,
  via,
  WAN_DOWN
} from './testing/output.js'
import { observeOnce, observer } from './testing/requests.js'

const typeWith = (...list) =>
  observeOnce(accessPoint({ interfaces: { interface: list } })).identity.type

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
      routing: false,
      ssh: false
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
    routing: false,
    ssh: false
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

test('a WAN by name alone does not make a router', () => {
  const uplink = { proto: 'dhcp', ...via('192.168.1.1') }
  const lan = networkInterface('lan', 'br-lan', addressed('192.168.9.1'))
  const unmanaged = networkInterface('lan', 'br-lan', { proto: 'none' })
  assert.equal(typeWith(lan, networkInterface('wan', 'br-lan', uplink)), 'ap')
  assert.equal(
    typeWith(unmanaged, networkInterface('wan', 'wan', uplink)),
    'ap'
  )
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
