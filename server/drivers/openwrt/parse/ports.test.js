import assert from 'node:assert/strict'
import { test } from 'node:test'
import { accessPoint, link, PHONE, router, routing } from '../testing/output.js'
import { observeOnce } from '../testing/requests.js'

const FOUR_PORTS = {
  network: { lan: { ports: ['lan1', 'lan2', 'lan3'] }, wan: { device: 'wan' } }
}

const bridge = (vlans) =>
  link({
    'bridge-members': ['lan1', 'lan2', 'lan3', 'wan', 'phy0-ap0'],
    'bridge-vlans': Object.entries(vlans).map(([id, ports]) => ({
      id: Number(id),
      ports
    }))
  })

const layoutOf = (sections) =>
  observeOnce(sections).ports.map(({ name, role, vlanIds }) =>
    [name, role, ...vlanIds].join(' ')
  )

test('a port has its link, VLANs, power, sole client and counters', () => {
  const { ports, poe } = observeOnce(
    accessPoint({
      'board-json': FOUR_PORTS,
      devices: {
        switch: bridge({ 20: ['lan1:t'], 1: ['lan1:*', 'lan2'] }),
        lan1: link({ speed: '2500F' }),
        lan2: link({ carrier: false }),
        lan3: link({ speed: '-1F' })
      },
      macs: `lan1 ${PHONE}`,
      poe: {
        budget: 150,
        consumption: 6.5,
        ports: { lan1: { consumption: 6.5 }, lan2: { status: 'Searching' } }
      }
    })
  )
  assert.deepEqual(poe, { budgetW: 150, usedW: 6.5 })
  assert.deepEqual(ports[0], {
    name: 'lan1',
    index: 1,
    role: 'lan',
    up: true,
    speedMbps: 2500,
    vlanIds: [1, 20],
    poeW: 6.5,
    clientMac: PHONE,
    rxCounter: 900,
    txCounter: 100
  })
  assert.deepEqual(
    ports.slice(1).map(({ up, speedMbps, poeW }) => [up, speedMbps, poeW]),
    [
      [false, null, 0],
      [true, null, null],
      [false, null, null]
    ]
  )
})

test('a budget of zero is no known budget', () => {
  const { poe } = observeOnce(
    accessPoint({ poe: { budget: 0, consumption: 3 } })
  )
  assert.deepEqual(poe, { budgetW: null, usedW: 3 })
})

test('a WAN port in the LAN bridge lists only its own VLAN', () => {
  const layout = layoutOf(
    router({
      'board-json': FOUR_PORTS,
      interfaces: routing({ device: 'br-lan.7' }),
      devices: {
        'br-lan': bridge({
          1: ['lan1:*', 'lan2:*', 'wan:t'],
          7: ['wan:t', 'lan2:t']
        }),
        'br-lan.7': link()
      }
    })
  )
  assert.deepEqual(layout, [
    'lan1 lan 1',
    'lan2 lan 1 7',
    'lan3 lan',
    'wan wan 7'
  ])
})

test('PPPoE on a tagged port makes that port the WAN, whatever its label', () => {
  const layout = layoutOf(
    router({
      'board-json': FOUR_PORTS,
      interfaces: routing({
        proto: 'pppoe',
        device: 'lan3.7',
        l3_device: 'pppoe-wan'
      }),
      devices: {
        lan3: link(),
        'lan3.7': link(),
        'lan3.20': link(),
        'lan1.20': link()
      }
    })
  )
  assert.deepEqual(layout, ['lan1 lan 20', 'lan2 lan', 'lan3 wan 7', 'wan lan'])
})

test('the WAN socket of an access point is a LAN port with its VLANs', () => {
  const devices = { 'br-lan': bridge({ 1: ['wan:*'], 20: ['wan:t'] }) }
  assert.equal(
    layoutOf(accessPoint({ 'board-json': FOUR_PORTS, devices })).at(-1),
    'wan lan 1 20'
  )
})

test('bridged ports that board.json omits are listed, and radios are not', () => {
  const layout = layoutOf(
    router({
      'board-json': {
        network: { lan: { device: 'eth0' }, wan: { device: 'eth1' } }
      },
      interfaces: routing({ device: 'eth1' }),
      devices: {
        'br-lan': link({ 'bridge-members': ['eth3', 'eth0', 'eth2', 'wlan0'] })
      }
    })
  )
  assert.deepEqual(layout, ['eth0 lan', 'eth1 wan', 'eth2 lan', 'eth3 lan'])
})
