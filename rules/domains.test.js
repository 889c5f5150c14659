import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { readDomains } from './domains.js'
import { filterSchema } from './schemas/filter.js'
import { validate } from './validate.js'

const check = (blockedDomains) =>
  validate(filterSchema, { name: 'Children', blockedDomains })

test('a domain is read from whatever is pasted', () => {
  const spellings = [
    ' Example.COM. ',
    '*.example.com',
    'www.example.com',
    'https://www.example.com/watch?v=1,2&t=3#top',
    'http://user:secret@example.com:8080',
    'example.com/a/b',
    '"example.com",',
    '||example.com^',
    '0.0.0.0 example.com # a note'
  ]
  for (const text of spellings) {
    assert.deepEqual(check(text).value.blockedDomains, ['example.com'], text)
  }
  assert.deepEqual(
    check([
      'a.example, b.example;A.example',
      '',
      'bücher.example\r\nhttps://c.example/,d.example'
    ]).value.blockedDomains,
    [
      'a.example',
      'b.example',
      'xn--bcher-kva.example',
      'c.example',
      'd.example'
    ]
  )
})

test('what is no domain is refused by name', () => {
  for (const text of [
    'facebook',
    '192.0.2.1',
    'a..example',
    'me@example.com',
    '{#label}'
  ]) {
    assert.equal(
      check(`ok.example ${text}`).fields.blockedDomains.split(' is not')[0],
      `"${text}"`
    )
  }
  const many = Array.from({ length: 2001 }, (_, n) => `d${n}.example`)
  assert.match(check(many).fields.blockedDomains, /at most 2000/)
  assert.match(check([null]).fields.blockedDomains, /must be text/)
})

test('a hosts file gives what it blocks, and nothing that it only names', () => {
  const file = [
    '\ufeff# A list',
    '127.0.0.1 localhost localhost.localdomain',
    '255.255.255.255 broadcasthost',
    'fe80::1%lo0 localhost',
    '0.0.0.0 0.0.0.0',
    '0.0.0.0\tads.example  more.example # two',
    ':: six.example',
    '192.0.2.7 printer.example',
    '@@||allowed.example^',
    '||partly.example/ads/*',
    'page.example##.banner'
  ]
  const { domains, unread } = readDomains(file.join('\r\n'))
  assert.deepEqual(domains, ['ads.example', 'more.example', 'six.example'])
  assert.deepEqual(
    unread.map(({ line }) => line),
    [8, 9, 10, 11]
  )
})

test('whatever is read is safe in a dnsmasq line, and reads back as itself', () => {
  const piece = fc.oneof(
    fc.constantFrom('.', '/', '#', '\n', ' ', 'example', 'a.example', '://'),
    fc.string({ unit: 'binary', maxLength: 3 })
  )
  const property = fc.property(fc.array(piece), (pieces) => {
    const { domains } = readDomains(pieces.join(''))
    for (const domain of domains) assert.match(domain, /^[a-z0-9_.-]{3,253}$/)
    assert.deepEqual(readDomains(domains.join('\n')).domains, domains)
  })
  fc.assert(property, { seed: 2027, numRuns: 2000 })
})
