import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { firewallGroupSchema, firewallRuleSchema } from './schemas/firewall.js'
import { vpnTunnelSchema } from './schemas/vpn.js'
import { contains, excluding, readSubnet } from './subnets.js'
import { validate } from './validate.js'

const GROUP_ID = '0b6f3a52-6d0e-4f0e-9c55-0d2f1f6e7a10'

const group = (fields) =>
  validate(firewallGroupSchema, { name: 'Cameras', ...fields })
const rule = (fields) =>
  validate(firewallRuleSchema, { action: 'block', ...fields })
const tunnel = (fields) =>
  validate(vpnTunnelSchema, {
    peer: '203.0.113.9',
    psk: 'long enough',
    remoteSubnets: ['10.20.0.0/24'],
    ...fields
  })

test('a port is read as people type it', () => {
  const typed = [
    [554, '554'],
    [' 0554 ', '554'],
    ['65535', '65535'],
    ['8000 – 8010', '8000-8010'],
    ['8000:8010', '8000-8010'],
    ['', null],
    ['  ', null]
  ]
  for (const [dstPort, expected] of typed) {
    const { value, fields } = rule({ dstPort })
    assert.deepEqual([value.dstPort, fields], [expected, null])
  }
})

test('what is no port is refused at its field', () => {
  for (const dstPort of [
    70000,
    '65536',
    '0',
    0,
    '-1',
    '1.5',
    '1e3',
    'rtsp',
    '80,443',
    '80-',
    '{#x}'
  ]) {
    assert.match(rule({ dstPort }).fields.dstPort, /not a port from 1 to 65535/)
  }
  for (const dstPort of ['90-80', '80-80']) {
    assert.match(rule({ dstPort }).fields.dstPort, /must end above/)
  }
})

test('ports that would be ignored are refused', () => {
  assert.match(
    rule({ protocol: 'ICMP', dstPort: '80' }).fields.dstPort,
    /ICMP has no ports/
  )
  assert.match(
    rule({ protocol: 'icmp', dstPortGroupId: GROUP_ID }).fields.dstPortGroupId,
    /ICMP has no ports/
  )
  assert.match(
    rule({ dstPort: '80', dstPortGroupId: GROUP_ID }).fields.dstPortGroupId,
    /not both/
  )
})

test('a rule is simple unless it uses what simple mode hides', () => {
  assert.equal(rule({ dstPort: '554' }).value.mode, 'simple')
  assert.equal(rule({ protocol: 'udp' }).value.mode, 'advanced')
  assert.equal(rule({ order: 3 }).value.mode, 'advanced')
})

test("a group's members may be pasted with any separators", () => {
  const members =
    '192.168.1.20,192.168.1.20; 10.1.2.3 / 8\r\n2001:DB8:0::1\n\n172.16.0.0/255.255.0.0 '
  assert.deepEqual(group({ members }).value.members, [
    '192.168.1.20',
    '10.0.0.0/8',
    '2001:db8::1',
    '172.16.0.0/16'
  ])
  assert.deepEqual(
    group({ kind: 'port', members: [80, '443, 8000 - 8010'] }).value.members,
    ['80', '443', '8000-8010']
  )
})

test('a faulty member is named, and a group is neither empty nor huge', () => {
  const faulty = [
    '192.168.1',
    '192.168.1.256',
    '010.0.0.1',
    '10.0.0.0/33',
    '10.0.0.0/',
    '::/129',
    'fe80::1%eth0',
    '::1.2.3.4',
    'camera',
    '!10.0.0.1',
    '554'
  ]
  for (const member of faulty) {
    const { fields } = group({ members: ['10.0.0.1', member] })
    assert.ok(fields?.members.startsWith(`"${member}"`), member)
  }
  assert.match(group({ members: ' , ' }).fields.members, /at least one/)
  assert.match(
    group({ members: Array(257).fill('::1') }).fields.members,
    /at most 256/
  )
})

test('a suffix mask is refused in those words, and never read as something else', () => {
  for (const members of ['::10/::ffff:ffff:ffff:ffff', '0.0.0.10/0.0.0.255']) {
    assert.match(
      group({ members }).fields.members,
      /suffix masks are not supported/
    )
  }
})

test('a remote subnet may start at 0.0.0.0, but not be everything', () => {
  const remoteSubnets = ['0.0.0.0/8', '0.0.0.0/1', '::/1']
  assert.equal(tunnel({ remoteSubnets }).fields, null)
  for (const subnet of [
    '0.0.0.0/0',
    '::/0',
    '10.0.0.0/00',
    '0:0::0/0',
    '0.0.0.0/0.0.0.0'
  ]) {
    assert.match(
      tunnel({ remoteSubnets: [subnet] }).fields.remoteSubnets,
      /all traffic into the tunnel/
    )
  }
  assert.match(
    tunnel({ remoteSubnets: '10.20.0.0' }).fields.remoteSubnets,
    /needs a prefix length/
  )
})

test('a tunnel has one peer, and DH groups from the five', () => {
  const { peer, dhGroups } = tunnel({ peer: ' VPN.Example.com. ' }).value
  assert.deepEqual([peer, dhGroups], ['vpn.example.com', [19]])
  assert.deepEqual(tunnel({ dhGroups: ['21', 5, 21] }).value.dhGroups, [21, 5])
  for (const peer of [
    'any',
    '0.0.0.0',
    '10.0.0.0/24',
    '203.0.113.9:500',
    '1.2.3',
    'a b',
    'a\n}'
  ]) {
    assert.ok(tunnel({ peer }).fields?.peer, peer)
  }
  for (const dhGroups of [[], [2]]) {
    assert.match(tunnel({ dhGroups }).fields.dhGroups, /5, 14, 19, 20, 21/)
  }
})

test('a subnet with holes cut out holds exactly the other addresses', () => {
  const byte = fc.nat(255)
  const subnet = fc
    .tuple(byte, fc.integer({ min: 24, max: 32 }))
    .map(([last, length]) => readSubnet(`10.0.0.${last}/${length}`).value)
  const property = fc.property(
    subnet,
    fc.array(subnet, { maxLength: 3 }),
    byte,
    (whole, holes, last) => {
      const holds = (cidr) => contains(cidr, `10.0.0.${last}/32`)
      const expected = holds(whole) && !holes.some(holds)
      assert.equal(
        excluding(holes)(whole).filter(holds).length,
        Number(expected)
      )
    }
  )
  fc.assert(property, { seed: 1, numRuns: 300 })
})
