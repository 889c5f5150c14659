import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import fc from 'fast-check'
import { defaultSixGhzChannels, isPsc, sixGhzChannels } from './channels.js'
import { isPrivateMac, normalizeMac } from './mac.js'
import { poeLevel } from './poe.js'
import { can } from './roles.js'
import { siteSchema } from './schemas/site.js'
import { ssidSchema } from './schemas/ssid.js'
import { validate } from './validate.js'

describe('MAC addresses', () => {
  test('every usual spelling gives the same address', () => {
    const bytes = fc.uint8Array({ minLength: 6, maxLength: 6 })
    const property = fc.property(bytes, (octets) => {
      const hex = Buffer.from(octets).toString('hex')
      const mac = hex.match(/../g).join(':')
      const spellings = [
        hex,
        ` ${mac.toUpperCase()}\n`,
        mac.replaceAll(':', '-'),
        mac.replaceAll(':', ' '),
        hex.match(/..../g).join('.'),
        [...octets].map((octet) => octet.toString(16)).join(':')
      ]
      for (const spelling of spellings)
        assert.equal(normalizeMac(spelling), mac)
    })
    fc.assert(property, { seed: 1 })
  })

  test('other text is no address', () => {
    for (const text of [
      '',
      ':::::',
      '00:00:5e:00:53',
      '00005e0053011',
      '00:00:5e:00:53:0g'
    ]) {
      assert.equal(normalizeMac(text), null, text)
    }
  })

  test('a locally administered address is private', () => {
    assert.equal(isPrivateMac('da:a1:19:00:00:01'), true)
    assert.equal(isPrivateMac('00:00:5e:00:53:01'), false)
  })
})

test('6 GHz channels follow the country, with PSC as the default', () => {
  assert.equal(sixGhzChannels('US').at(-1), 233)
  assert.deepEqual(defaultSixGhzChannels('DE'), [5, 21, 37, 53, 69, 85])
  assert.equal(defaultSixGhzChannels('US').at(-1), 229)
  assert.deepEqual(sixGhzChannels('CN'), [])
  assert.equal(isPsc(9), false)
})

test('PoE is near its budget from 90% up to the budget itself', () => {
  const levels = [134.9, 135, 150, 150.1].map((used) => poeLevel(used, 150))
  assert.deepEqual(levels, ['ok', 'near', 'near', 'over'])
  assert.equal(poeLevel(12, null), null)
})

test('someone without a role may do nothing', () => {
  assert.equal(can(null, 'site.read'), false)
  assert.throws(() => can('owner', 'site.raed'), /Unknown permission/)
})

describe('an SSID', () => {
  const check = (fields, country = 'DE') =>
    validate(
      ssidSchema,
      { name: 'Staff', password: '12345678', ...fields },
      { country }
    )

  test('keeps its name and password exactly as typed', () => {
    const typed = { name: " Café 'A' ", password: ' $pass\\word ' }
    const { value, fields } = check(typed)
    assert.equal(fields, null)
    assert.deepEqual([value.name, value.password], [typed.name, typed.password])
  })

  test('saves on 6 GHz with WPA3 and a non-PSC channel', () => {
    const { value, fields } = check({
      bands: [6, '5'],
      security: 'WPA3',
      sixGhzAllowedChannels: [9]
    })
    assert.equal(fields, null)
    assert.deepEqual([value.bands, value.security], [['5', '6'], 'wpa3'])
  })

  const refusals = [
    [{ password: '1234567' }, 'password', /8 to 63/],
    [{ password: 'x'.repeat(64) }, 'password', /8 to 63/],
    [{ password: 'é'.repeat(32) }, 'password', /63 bytes/],
    [{ password: 12345678 }, 'password', /must be text/],
    [{ name: 'é'.repeat(17) }, 'name', /32 bytes; this one takes 34/],
    [{ name: 'a\nb' }, 'name', /control characters/],
    [{ name: '' }, 'name', /required/],
    [{ bands: [] }, 'bands', /at least one/],
    [{ bands: ['60'] }, 'bands', /2.4, 5 or 6/],
    [{ bands: ['6'], security: 'wpa2' }, 'security', /requires WPA3/],
    [{ bands: ['6'], security: 'wpa2wpa3' }, 'security', /requires WPA3/],
    [
      { bands: ['6'], sixGhzAllowedChannels: [] },
      'sixGhzAllowedChannels',
      /at least one/
    ],
    [
      { bands: ['6'], sixGhzAllowedChannels: [101] },
      'sixGhzAllowedChannels',
      /101.*DE/
    ],
    [{ hiden: true }, 'hiden', /not a known field/]
  ]
  for (const [input, field, message] of refusals) {
    test(`refuses ${JSON.stringify(input).slice(0, 60)}`, () => {
      const { fields } = check(input)
      assert.deepEqual(Object.keys(fields), [field])
      assert.match(fields[field], message)
    })
  }

  test('cannot use 6 GHz where the band is closed', () => {
    assert.match(check({ bands: ['6'] }, 'CN').fields.bands, /not open.*CN/)
  })
})

describe('a site', () => {
  const check = (fields) =>
    validate(siteSchema, { name: 'Shop', country: 'DE', ...fields })

  test('takes its zone and country in any letter case', () => {
    const { value } = check({ timezone: ' europe/berlin', country: 'de ' })
    assert.deepEqual([value.timezone, value.country], ['Europe/Berlin', 'DE'])
    assert.equal(
      check({ timezone: 'Asia/Kolkata' }).value.timezone,
      'Asia/Kolkata'
    )
  })

  test('refuses unknown zones, abbreviations and countries', () => {
    assert.match(check({ timezone: 'Mars/Base' }).fields.timezone, /by name/)
    assert.match(check({ timezone: 'CST' }).fields.timezone, /by name/)
    assert.match(check({ country: 'UK' }).fields.country, /two-letter/)
    assert.match(check({ probeHost: '-f' }).fields.probeHost, /host name/)
  })
})
