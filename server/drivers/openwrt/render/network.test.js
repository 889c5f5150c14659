import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { DateTime } from 'luxon'
import { NO_FACTS } from '../facts.js'
import { parseOwnConfig } from '../parse/uci.js'
import { SHOP_ID, STOCK_WIRELESS, uciShow } from '../testing/output.js'
import { renderAll } from '../testing/rendered.js'
import { networkChanges } from './network.js'
import { offsetLines } from './offsets.js'

const PLAIN_BRIDGE = {
  'network.cfg030f15=device': {
    name: 'br-lan',
    type: 'bridge',
    ports: 'lan1 lan2'
  },
  'network.lan=interface': { device: 'br-lan' }
}
const REALTEK = {
  'network.switch=device': { name: 'switch', type: 'bridge' },
  'network.lan_vlan=bridge-vlan': {
    device: 'switch',
    vlan: '1',
    ports: 'lan1 lan2 lan3'
  },
  'network.lan=interface': { device: 'switch.1' }
}
const ROUTER = {
  ...PLAIN_BRIDGE,
  'dhcp.cfg01411c=dnsmasq': {},
  'firewall.cfg02dc81=zone': { name: 'lan', network: 'lan' },
  'firewall.cfg03dc81=zone': { name: 'outside', network: 'wan wan6' }
}
const GUESTS = {
  id: SHOP_ID,
  name: 'Guests',
  security: 'wpa2',
  password: '12345678',
  bands: ['5'],
  vlanId: 20
}

function render(
  sections,
  { subnets, switchLinks = [], ...configuration } = {}
) {
  const facts = {
    ...NO_FACTS,
    ownConfig: parseOwnConfig(uciShow(sections)),
    hardware: { switchLinks },
    layout: { lanName: 'lan', subnets, wan: subnets && { names: ['wan'] } }
  }
  return renderAll(
    { country: 'DE', ssids: [GUESTS], ...configuration },
    { deviceId: 'hall', facts }
  )
}

/** The values that the lines give an option, with spaces between. */
const valueOf = ({ lines }, path) =>
  lines
    .filter((line) => line.includes(` ${path}=`))
    .map((line) => line.split("'")[1])
    .join(' ')

test('an access point keeps its LAN when its bridge starts to filter', () => {
  const result = render({
    ...STOCK_WIRELESS,
    ...PLAIN_BRIDGE,
    'network.own=interface': { device: 'br-lan.30' }
  })

  assert.equal(valueOf(result, 'network.lan.device'), 'br-lan.1')
  assert.equal(
    valueOf(result, 'network.sitewave_vlan1.ports'),
    'lan1:u* lan2:u*'
  )
  assert.equal(
    valueOf(result, 'network.sitewave_vlan20.ports'),
    'lan1:t lan2:t'
  )
  assert.equal(
    valueOf(result, 'network.sitewave_vlan30.ports'),
    'lan1:t lan2:t'
  )
  assert.equal(valueOf(result, 'network.sitewave_v20.proto'), 'none')
  assert.match(result.lines.join('\n'), /radio1\.network='sitewave_v20'/)
})

test('a Realtek switch keeps its own VLAN 1, less the port that is given away', () => {
  const ports = [
    { deviceId: 'hall', port: 'lan3', vlanId: 20 },
    { deviceId: 'another', port: 'lan2', vlanId: 40 }
  ]
  const result = render(REALTEK, { ports })

  assert.equal(valueOf(result, 'network.lan.device'), '')
  assert.equal(valueOf(result, 'network.lan_vlan.ports'), 'lan1 lan2')
  assert.equal(
    valueOf(result, 'network.sitewave_vlan20.ports'),
    'lan1:t lan2:t lan3:u*'
  )
  assert.equal(
    valueOf(result, 'network.sitewave_vlan40.ports'),
    'lan1:t lan2:t'
  )
})

test('a router serves the VLAN on a subnet that is in no other use', () => {
  const addressWith = (subnets, remoteSubnets = []) => {
    const configuration = { ssids: [GUESTS], vpnTunnels: [{ remoteSubnets }] }
    const facts = {
      ownConfig: parseOwnConfig(uciShow(ROUTER)),
      layout: { lanName: 'lan', subnets, wan: { names: ['wan'] } }
    }
    return networkChanges(configuration, { facts }).find(
      ({ options }) => options.ipaddr
    ).options.ipaddr
  }
  assert.equal(addressWith(['192.168.1.0/24']), '10.100.20.1')
  assert.equal(addressWith(['10.100.20.128/25']), '172.16.20.1')
  assert.equal(addressWith(['10.0.0.0/8'], ['172.16.0.0/12']), '192.168.20.1')

  const result = render(ROUTER, { subnets: [] })
  assert.equal(valueOf(result, 'dhcp.sitewave_v20.instance'), 'cfg01411c')
  assert.equal(
    valueOf(result, 'firewall.sitewave_vlans_forwarding.dest'),
    'outside'
  )
})

test('a router that forwards by default still keeps its VLANs from the LAN', () => {
  const rulesWith = (forward) => {
    const sections = { ...ROUTER, 'firewall.cfg01e63d=defaults': { forward } }
    return render(sections, { subnets: [] })
      .lines.filter((line) => /_(internet|fence)\.(dest|target)=/.test(line))
      .map((line) => line.split("'")[1])
  }
  assert.deepEqual(rulesWith('ACCEPT'), ['outside', 'ACCEPT', '*', 'REJECT'])
  assert.deepEqual(rulesWith('REJECT'), [])
})

test("a VLAN that the owner set up is used as it is, unless it is the WAN's", () => {
  const sections = (name) => ({
    ...STOCK_WIRELESS,
    ...ROUTER,
    ...REALTEK,
    'network.own_vlan=bridge-vlan': {
      device: 'switch',
      vlan: '20',
      ports: 'lan4'
    },
    [`network.${name}=interface`]: { device: 'switch.20' }
  })
  const { lines } = render(sections('guests'), { subnets: [] })
  assert.ok(lines.every((line) => line.includes(' wireless.')))
  assert.match(lines.join('\n'), /\.network='guests'/)

  assert.match(
    render(sections('wan'), { subnets: [] }).failure,
    /VLAN 20 is its WAN/
  )
})

test('a device that cannot carry a VLAN says why, if it has to carry it', () => {
  const swconfig = (ssid) =>
    render(
      { ...STOCK_WIRELESS, ...PLAIN_BRIDGE },
      { switchLinks: ['eth0'], ssids: [{ ...GUESTS, ...ssid }] }
    )
  assert.match(
    swconfig().failure,
    /cannot carry VLAN 20: its switch uses swconfig/
  )
  assert.equal(swconfig({ bands: [] }).failure, undefined)
  assert.equal(swconfig({ vlanId: 1 }).failure, undefined)

  assert.match(
    render({ 'network.lan=interface': { device: 'eth0' } }).failure,
    /not on a bridge/
  )
  const ports = [{ deviceId: 'hall', port: 'sfp', vlanId: 20 }]
  assert.match(render(REALTEK, { ports }).failure, /Port sfp is not on its LAN/)
  assert.match(render(PLAIN_BRIDGE, { subnets: [] }).failure, /has no dnsmasq/)
})

test("the offsets give a site's wall clock for ten years", () => {
  const now = Date.parse('2027-01-06T00:00Z')
  const zones = [
    'Europe/Berlin',
    'Australia/Lord_Howe',
    'Africa/Casablanca',
    'Asia/Kolkata'
  ]
  const times = fc.integer({ min: now / 1000, max: now / 1000 + 3650 * 86_400 })
  fc.assert(
    fc.property(fc.constantFrom(...zones), times, (zone, seconds) => {
      const [, , offset] = offsetLines(zone, now)
        .map((line) => line.split(' '))
        .findLast(([, from]) => from <= seconds)
      assert.equal(offset / 60, DateTime.fromSeconds(seconds, { zone }).offset)
    }),
    { seed: 1, numRuns: 500 }
  )
})
