import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { describe, test } from 'node:test'
import fc from 'fast-check'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { sixGhzChannels } from '#rules/channels.js'
import { sectionName } from '../names.js'
import {
  accessPoint,
  board,
  SHOP_ID,
  STOCK_WIRELESS,
  uciShow
} from '../testing/output.js'
import { factsOf } from '../testing/requests.js'
import { batchText, RenderError } from './batch.js'
import { renderAll } from '../testing/rendered.js'

const SHOP = {
  id: SHOP_ID,
  name: "Baker's shop",
  security: 'wpa2',
  password: 'p@ss $word\\',
  bands: ['2.4'],
  hidden: false,
  sixGhzAllowedChannels: [5, 21, 37]
}
const OTHER_ID = SHOP_ID.replace('0b', '1c')

function render(
  ssids,
  { country = 'DE', wireless = STOCK_WIRELESS, release, deviceId = 'hall' } = {}
) {
  const facts = factsOf(
    accessPoint({ board: board(release), uci: uciShow(wireless) })
  )
  return renderAll(
    { country, ssids: ssids.map((ssid) => ({ ...SHOP, ...ssid })) },
    { deviceId, facts }
  )
}

/** What the lines set in one section. A list becomes its values with spaces between. */
function optionsOf({ lines }, section) {
  const options = {}
  for (const line of lines) {
    const [, name, option, value] =
      /^\w+ wireless\.(\w+)\.(\w+)='(.*)'$/.exec(line) ?? []
    if (name !== section) continue
    options[option] = options[option] ? `${options[option]} ${value}` : value
  }
  return options
}

test('a first deploy to a stock device', () => {
  const section = `wireless.${sectionName(SHOP_ID, 'radio0')}`
  const { lines } = render([{}])
  const ifname = optionsOf({ lines }, sectionName(SHOP_ID, 'radio0')).ifname
  assert.match(ifname, /^[\w-]{1,15}$/)
  assert.deepEqual(lines, [
    "set wireless.default_radio0.disabled='1'",
    "set wireless.default_radio1.disabled='1'",
    "set wireless.default_radio2.disabled='1'",
    "set wireless.radio0.country='DE'",
    "set wireless.radio0.disabled='0'",
    "set wireless.radio1.country='DE'",
    "set wireless.radio2.country='DE'",
    `set ${section}=wifi-iface`,
    `set ${section}.device='radio0'`,
    `set ${section}.mode='ap'`,
    `set ${section}.ifname='${ifname}'`,
    `set ${section}.network='lan'`,
    `set ${section}.ssid='Baker'\\''s shop'`,
    `set ${section}.encryption='psk2'`,
    `set ${section}.key='p@ss $word\\'`,
    `delete ${section}.hostapd_bss_options`,
    `add_list ${section}.hostapd_bss_options='logger_syslog_level=1'`,
    `add_list ${section}.hostapd_bss_options='logger_syslog=65'`
  ])
})

test('security and hidden', () => {
  const cases = [
    [{ security: 'wpa3' }, ['sae', '2', undefined]],
    [{ security: 'wpa2wpa3', hidden: true }, ['sae-mixed', '1', '1']]
  ]
  for (const [ssid, expected] of cases) {
    const options = optionsOf(render([ssid]), sectionName(SHOP_ID, 'radio0'))
    assert.deepEqual(
      [options.encryption, options.ieee80211w, options.hidden],
      expected
    )
  }
})

test("adding or removing a network leaves another's lines as they were", () => {
  const alone = render([{ bands: ['2.4', '5'] }]).lines
  const together = render([
    { id: OTHER_ID, name: 'Guests' },
    { bands: ['2.4', '5'] }
  ]).lines
  const others = sectionName(OTHER_ID, 'radio0')
  assert.deepEqual(
    together.filter((line) => !line.includes(others)),
    alone
  )
  assert.equal(new Set(together.join().match(/sw-\w+/g)).size, 3)
})

test('a device that carries nothing is asked for nothing', () => {
  assert.deepEqual(render([]), { lines: [], files: [] })
  assert.deepEqual(
    render([{}], { wireless: { 'network.lan=interface': {} } }),
    { lines: [], files: [] }
  )
})

test("the owner's networks are left alone, also on a radio that was off", () => {
  const own = (device, more) => ({
    device,
    ssid: 'Mine',
    encryption: 'none',
    ...more
  })
  const wireless = {
    'wireless.radio0=wifi-device': { band: '2g', channel: 11 },
    'wireless.radio1=wifi-device': { band: '5g', disabled: 1 },
    'wireless.default_radio0=wifi-iface': own('radio0'),
    'wireless.parked=wifi-iface': own('radio1', { disabled: 1 }),
    'wireless.cfg053579=wifi-iface': own('radio1')
  }
  const result = render([{ bands: ['2.4', '5'] }], { wireless })
  assert.deepEqual(
    result.lines.filter((line) => !line.includes('sitewave_')),
    [
      "set wireless.radio0.country='DE'",
      "set wireless.radio1.country='DE'",
      "set wireless.radio1.disabled='0'"
    ]
  )
})

describe('2.4 and 5 GHz channels', () => {
  function channelsFor(radio, { network, deviceId } = {}) {
    const wireless = {
      'wireless.radio0=wifi-device': radio,
      'wireless.first=wifi-iface': {
        device: 'radio0',
        ssid: 'OpenWrt',
        ...network
      }
    }
    const result = render([{ bands: ['2.4', '5'] }], { wireless, deviceId })
    const { channel, channels } = optionsOf(result, 'radio0')
    return [channel, channels]
  }
  const LOW = { band: '2g', channel: 1, htmode: 'HE20' }
  const HIGH = { band: '5g', channel: 36, htmode: 'EHT80' }
  const UNTOUCHED = [undefined, undefined]

  test('a Wi-Fi 6 or 7 radio on its factory channel chooses by itself', () => {
    assert.deepEqual(channelsFor(LOW), ['auto', '1 6 11'])
    assert.deepEqual(channelsFor({ ...HIGH, disabled: 1 }), [
      'auto',
      '36 40 44 48 52 56 60 64 100 104 108 112'
    ])
  })

  test('older radios are spread over 1, 6 and 11, and left alone on 5 GHz', () => {
    const chosen = [...'abcdefghijkl'].map(
      (deviceId) => channelsFor({ ...LOW, htmode: 'HT20' }, { deviceId })[0]
    )
    assert.deepEqual(new Set(chosen), new Set(['1', '6', '11']))
    assert.deepEqual(channelsFor({ ...HIGH, htmode: 'VHT80' }), UNTOUCHED)
  })

  test('a channel that the owner chose, or runs a network on, stays', () => {
    assert.deepEqual(channelsFor({ ...LOW, channel: 11 }), UNTOUCHED)
    const network = { ssid: 'Backhaul', mode: 'mesh' }
    assert.deepEqual(channelsFor(HIGH, { network }), UNTOUCHED)
  })
})

describe('6 GHz', () => {
  const radioFor = (lists, options) => {
    const ssids = lists.map((sixGhzAllowedChannels, index) => ({
      id: index ? OTHER_ID : SHOP_ID,
      security: 'wpa3',
      bands: ['6'],
      sixGhzAllowedChannels
    }))
    const result = render(ssids, options)
    return result.failure ?? optionsOf(result, 'radio2')
  }

  test('from 25.12 the radio picks from the legal channels that all networks allow', () => {
    const { channel, channels } = radioFor(
      [
        [5, 9, 37, 101],
        [9, 37, 53, 101]
      ],
      { release: '25.12.5' }
    )
    assert.deepEqual([channel, channels], ['auto', '9 37'])
  })

  test('any other release gets one fixed channel, PSC if it can', () => {
    for (const release of ['23.05.6', '24.10-SNAPSHOT', 'SNAPSHOT']) {
      const { channel, channels } = radioFor([[1, 9, 21]], { release })
      assert.deepEqual([channel, channels], ['21', undefined])
    }
    assert.equal(radioFor([[9]]).channel, '9')
  })

  test('access points do not all get the same channel', () => {
    const chosen = [...'abcdefgh'].map(
      (deviceId) => radioFor([[5, 21, 37]], { deviceId }).channel
    )
    assert.deepEqual([...new Set(chosen)].sort(), ['21', '37', '5'])
  })

  test('the width narrows at the edge of the band', () => {
    const wide = {
      'wireless.radio2=wifi-device': { band: '6g', htmode: 'EHT320' }
    }
    const modeFor = (channel, country) =>
      radioFor([[channel]], { country, wireless: wide }).htmode
    assert.deepEqual(
      [
        modeFor(37, 'DE'),
        modeFor(85, 'DE'),
        modeFor(229, 'US'),
        modeFor(233, 'US')
      ],
      ['EHT320', 'EHT160', 'EHT40', 'EHT20']
    )
  })

  test('every legal channel can be had on its own', () => {
    for (const channel of sixGhzChannels('US')) {
      assert.equal(
        radioFor([[channel]], { country: 'US' }).channel,
        String(channel)
      )
    }
  })

  test('no legal channel is a failure with its reason', () => {
    assert.match(radioFor([[101]]), /No 6 GHz channel is both legal in DE/)
  })
})

describe('the batch', () => {
  const linesFor = (section, value) =>
    batchText({ config: 'wireless', section, options: { ssid: value } })
  const AWKWARD = fc.string({
    unit: fc.constantFrom(...'\'"\\$`;#=@ (){}|&*aé☕'),
    minLength: 1
  })

  // uci reads quotes as a shell does, so a shell shows what it would store.
  test('any text stays one value', () => {
    const values = fc.sample(AWKWARD, fuzzRuns(300))
    const lines = values.flatMap((value) => linesFor('ours', value))
    const script = lines.map((line) => `printf '%s\\n' ${line}`).join('\n')
    const words = execFileSync('sh', { input: script, encoding: 'utf8' })
    assert.equal(
      words,
      values.map((value) => `set\nwireless.ours.ssid=${value}\n`).join('')
    )
  })

  test('no name or value adds a line', () => {
    const breaks = fc.constantFrom('\n', '\r', '\0', '\x7f', '\x85', '\ud800')
    const isRefused = (before, character, after) => {
      const text = before + character + after
      assert.throws(() => linesFor('ours', text), RenderError)
      assert.throws(() => linesFor('ours', ['fine', text]), RenderError)
      assert.throws(() => linesFor(text, 'fine'), RenderError)
    }
    fc.assert(
      fc.property(fc.string(), breaks, fc.string(), isRefused),
      fuzzRuns(100)
    )
  })

  test('a refusal names the option and not its value', () => {
    assert.deepEqual(render([{ password: 'top\nsecret' }]), {
      failure: 'The value of "key" holds a control character'
    })
  })
})
