import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sectionName } from '../names.js'
import { describeVpn } from '../strongswan.js'
import { accessPoint, router, SHOP_ID, uciShow } from '../testing/output.js'
import { factsOf } from '../testing/requests.js'
import { firewallChanges } from './firewall.js'
import { vpnChanges } from './vpn.js'

const ZONES = uciShow({
  'firewall.a=zone': { name: 'lan', network: ['lan'] },
  'firewall.b=zone': { name: 'wan', network: ['wan', 'wan6'] },
  'firewall.c=zone': { name: 'guest', network: ['guest'] }
})
const routerWith = (installed = 'fw4 swanctl strongswan-openssl', more) => ({
  facts: factsOf(
    router({ uci: ZONES, installed: installed.replaceAll(' ', '\n'), ...more })
  )
})

const RULE = {
  action: 'block',
  protocol: 'any',
  direction: 'any',
  sources: null,
  destinations: null,
  ports: null
}
const TUNNEL = {
  id: SHOP_ID,
  peer: '203.0.113.9',
  psk: 'a "key" #}',
  dhGroups: [19],
  remoteSubnets: ['10.20.0.0/24'],
  ownAddress: null
}

const rules = (list, device = routerWith()) =>
  firewallChanges(
    { ssids: [], firewall: list.map((rule) => ({ ...RULE, ...rule })) },
    device
  )
    .filter(({ type }) => type === 'rule')
    .map(({ options }) => options)

function tunnel(fields, device = routerWith()) {
  const changes = vpnChanges({ vpnTunnels: [{ ...TUNNEL, ...fields }] }, device)
  return (type) =>
    changes
      .filter((change) => change.type === type)
      .map(({ options }) => options)
}

test('every zone has the rules in their order', () => {
  const written = rules([
    { action: 'allow', sources: ['10.0.0.1'] },
    { direction: 'in' },
    { direction: 'out' }
  ])
  const targetsFrom = (zone) =>
    written
      .filter(({ src }) => src === zone)
      .map(({ name, target }) => `${name.at(-1)} ${target}`)
  assert.deepEqual(targetsFrom('lan'), ['1 ACCEPT', '3 REJECT'])
  assert.deepEqual(targetsFrom('guest'), ['1 ACCEPT', '3 REJECT'])
  assert.deepEqual(targetsFrom('wan'), ['1 ACCEPT', '2 REJECT'])
  assert.ok(written.every(({ dest }) => dest === '*'))
})

test("no rule comes between the site's other devices and the server", () => {
  const equipment = [
    { deviceId: 'router', macs: ['02:00:00:00:00:01'] },
    { deviceId: 'ap', macs: ['02:00:00:00:00:02', '06:00:00:00:00:02'] }
  ]
  const fromLan = (...serverUrls) =>
    firewallChanges(
      { firewall: [RULE], equipment },
      { ...routerWith(), deviceId: 'router', serverUrls }
    )
      .map(({ options }) => options)
      .filter(({ src }) => src === 'lan')
      .map((rule) => [
        rule.target,
        rule.proto,
        rule.src_mac,
        rule.dest_port,
        rule.dest_ip
      ])
  const { macs } = equipment[1]
  const blocked = ['REJECT', 'all', undefined, undefined, undefined]

  assert.deepEqual(fromLan('https://[2001:db8::1]:7443', undefined), [
    ['ACCEPT', 'tcp', macs, ['7443'], ['2001:db8::1']],
    blocked
  ])
  assert.deepEqual(fromLan('https://192.0.2.1:7443', 'https://wifi.example'), [
    ['ACCEPT', 'tcp', macs, ['7443', '443'], undefined],
    ['ACCEPT', 'tcp udp', macs, ['53'], undefined],
    blocked
  ])
})

test('allowing anyone lets the internet in only when the direction says so', () => {
  const zonesOf = (rule) =>
    rules([{ action: 'allow', ...rule }]).map(({ src }) => src)
  assert.deepEqual(zonesOf({}), ['lan', 'guest', 'sitewave'])
  assert.deepEqual(zonesOf({ direction: 'in' }), ['wan'])
})

test('a port with any protocol means TCP and UDP', () => {
  const protoOf = (rule) => rules([rule])[0].proto
  assert.deepEqual(
    [{}, { ports: ['554'] }, { protocol: 'udp', ports: ['554'] }].map(protoOf),
    ['all', 'tcp udp', 'udp']
  )
})

test('only routers take rules and tunnels, and rules need fw4', () => {
  const device = { facts: factsOf(accessPoint()) }
  assert.deepEqual(
    [rules([{}], device), tunnel({}, device)('remote')],
    [[], []]
  )
  assert.throws(() => rules([{}], routerWith('dnsmasq')), /firewall4/)
})

test('a tunnel offers its DH groups in order, with a key that needs no quoting', () => {
  const sections = tunnel({ dhGroups: [21, 20, 19, 14, 5] })
  assert.deepEqual(
    sections('crypto_proposal').map((options) => options.dh_group),
    ['ecp521', 'ecp384', 'ecp256', 'modp2048', 'modp1536']
  )
  const [remote] = sections('remote')
  assert.equal(remote.crypto_proposal[0], 'sitewave_dh21')
  assert.equal(remote.pre_shared_key, '0sYSAia2V5IiAjfQ==')
})

test('a tunnel opens the firewall to its peer and its subnets alone, without NAT', () => {
  const sections = tunnel({})
  const [lan, far] = ['192.168.1.0/24', '10.20.0.0/24']
  const summary = ({
    src,
    src_ip,
    dest = 'router',
    dest_ip,
    dest_port,
    proto,
    mark,
    target
  }) =>
    [
      src,
      src_ip,
      '>',
      dest,
      dest_ip,
      proto,
      dest_port,
      mark && 'encrypted',
      target
    ]
      .filter(Boolean)
      .join(' ')
  assert.deepEqual(sections('rule').map(summary), [
    'wan 203.0.113.9 > router udp 500,4500 ACCEPT',
    'wan 203.0.113.9 > router esp ACCEPT',
    `wan ${far} > lan ${lan} all encrypted ACCEPT`,
    `lan ${lan} > wan ${far} all encrypted ACCEPT`,
    `lan ${lan} > wan ${far} all DROP`
  ])
  assert.deepEqual(
    sections('nat').map(({ dest_ip, target }) => [dest_ip, target]),
    [[far, 'ACCEPT']]
  )
})

test('unencrypted tunnel traffic is dropped both ways, with or without strongSwan', () => {
  const remoteSubnets = ['10.20.0.0/24', 'fd00:20::/48']
  for (const device of [routerWith(), routerWith('fw4')]) {
    const [{ text }, { options }] = vpnChanges(
      { vpnTunnels: [{ ...TUNNEL, remoteSubnets }] },
      device
    )
    assert.deepEqual(text.match(/^.* drop$/gm), [
      'ip saddr { 10.20.0.0/24 } ip daddr { 192.168.1.0/24 } meta ipsec missing drop',
      'ip saddr { 192.168.1.0/24 } ip daddr { 10.20.0.0/24 } rt ipsec missing drop',
      'ip6 saddr { fd00:20::/48 } ip6 daddr { ::/0 } meta ipsec missing drop',
      'ip6 saddr { ::/0 } ip6 daddr { fd00:20::/48 } rt ipsec missing drop'
    ])
    assert.equal(options.path, '/tmp/sitewave-files/tunnels.nft')
  }
})

test("a remote subnet never swallows the router's own", () => {
  const [child] = tunnel({ remoteSubnets: ['192.168.0.0/22', '0.0.0.0/8'] })(
    'tunnel'
  )
  assert.deepEqual(child.remote_subnet, [
    '192.168.0.0/24',
    '192.168.2.0/23',
    '0.0.0.0/8'
  ])
  assert.throws(
    () => tunnel({ remoteSubnets: ['192.168.1.0/24'] }),
    /one of its own networks/
  )
})

test('a tunnel that the router lacks a package for is left out, and the package is named', () => {
  const [bare, partial] = [routerWith('fw4'), routerWith('fw4 swanctl')]
  const written = (dhGroups, device) =>
    tunnel({ dhGroups }, device)('remote').length
  assert.deepEqual(
    [written([5], bare), written([19], partial), written([5, 14], partial)],
    [0, 0, 1]
  )
  assert.match(describeVpn(bare.facts).advice, /strongswan-default/)
  assert.match(describeVpn(partial.facts).advice, /strongswan-mod-openssl/)
})

test('a tunnel is up only once its child is installed', () => {
  const [ike, esp] = ['ike', 'esp'].map((part) => sectionName(SHOP_ID, part))
  const seen = (...lines) =>
    describeVpn(routerWith(undefined, { tunnels: lines.join('\n') }).facts)
      .tunnels
  assert.deepEqual(seen('own ESTABLISHED', `${ike} ESTABLISHED`), [
    { tunnelId: SHOP_ID, state: 'connecting' }
  ])
  assert.deepEqual(
    seen(
      `${ike} ESTABLISHED`,
      `${esp} INSTALLED`,
      `${esp} DELETED`,
      `${ike} CONNECTING`
    ),
    [{ tunnelId: SHOP_ID, state: 'up' }]
  )
})
