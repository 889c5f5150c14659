// Addresses are only judged here. Nothing connects to them.
import assert from 'node:assert/strict'
import { X509Certificate } from 'node:crypto'
import { test } from 'node:test'
import fc from 'fast-check'
import { formatAddress, parseAddress } from '#rules/controller-address.js'
import { controllerSchema } from '#rules/schemas/controller.js'
import { validate } from '#rules/validate.js'
import {
  createAuthority,
  issueCertificate
} from '#server/platform/tls/authority.js'
import { certificateOf, isTrusted } from './certificates.js'
import { refusalOf } from './reach.js'

const read = (host, port) =>
  validate(controllerSchema, { host, port, name: 'Attic' })

test('hosts are read as people type and paste them', () => {
  const expected = {
    ' UniFi.Example.com. ': 'unifi.example.com:443',
    'unifi_controller:8443': 'unifi_controller:8443',
    'https://admin:secret@192.0.2.10:11443/network/default?a=b#c':
      '192.0.2.10:11443',
    'https://unifi.example.com/': 'unifi.example.com:443',
    '2001:DB8:0:0::10': '[2001:db8::10]:443',
    '[2001:db8::10]': '[2001:db8::10]:443',
    'https://[2001:db8::10]:7443/app': '[2001:db8::10]:7443'
  }
  for (const [typed, address] of Object.entries(expected)) {
    assert.equal(formatAddress(read(typed).value), address)
  }
  assert.equal(read('attic', '8443').value.port, 8443)
})

test('what is no host or port is refused at its field', () => {
  for (const host of [
    '',
    'two words',
    '192.0.2',
    '192.0.2.256',
    '2130706433',
    'a..b',
    'attic:0',
    'attic:70000',
    'attic:x',
    'fe80::1%eth0'
  ]) {
    assert.deepEqual(Object.keys(read(host).fields ?? {}), ['host'], host)
  }
  for (const port of [0, 65536, 1.5, 'x'])
    assert.match(read('attic', port).fields.port, /1 to 65535/)
})

test('an address that was formatted reads back the same', () => {
  const hosts = fc.oneof(fc.ipV4(), fc.ipV6(), fc.domain())
  const roundTrip = (text, port) => {
    const address = { host: parseAddress(text).host, port }
    assert.deepEqual(parseAddress(formatAddress(address)), address)
  }
  fc.assert(fc.property(hosts, fc.integer({ min: 1, max: 65535 }), roundTrip), {
    seed: 1
  })
})

test('link-local is never reached, private only with leave, public always', () => {
  const verdict = (address) =>
    [false, true].map((leave) => refusalOf(address, leave) === null)
  for (const address of [
    '169.254.1.1',
    'fe80::1',
    '::ffff:169.254.1.1',
    '64:ff9b::a9fe:101',
    '2002:a9fe:101::1',
    '0.0.0.0',
    '::',
    '224.0.0.1'
  ]) {
    assert.deepEqual(verdict(address), [false, false], address)
  }
  for (const address of [
    '127.0.0.1',
    '::1',
    '10.1.2.3',
    '192.168.1.1',
    '100.64.0.1',
    'fd12::1',
    '::ffff:10.1.2.3',
    '64:ff9b::a01:203'
  ]) {
    assert.deepEqual(verdict(address), [false, true], address)
  }
  for (const address of ['93.184.215.14', '2600::1'])
    assert.deepEqual(verdict(address), [true, true], address)
})

test("an authority's pin holds only for certificates that it signed", async () => {
  const [ours, theirs] = [await createAuthority(), await createAuthority()]
  const pinned = new X509Certificate(ours.certificate)
  async function trusts(signer, authorized = false) {
    const { raw, fingerprint256 } = new X509Certificate(
      (await issueCertificate(signer, ['a.test'])).cert
    )
    const peer = { raw, fingerprint256, issuerCertificate: { raw: pinned.raw } }
    const certificate = certificateOf({
      authorized,
      getPeerCertificate: () => peer
    })
    return isTrusted(certificate, {
      pins: 'authority',
      fingerprint: pinned.fingerprint256
    })
  }
  assert.deepEqual(
    [await trusts(ours), await trusts(theirs), await trusts(theirs, true)],
    [true, false, false]
  )
})
