import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { ApiError } from '#server/platform/http/errors.js'
import { readRequest } from './message.js'
import { chooseProbeHost } from './probe.js'
import { renderAll } from './testing/rendered.js'
import {
  link,
  log,
  PHONE,
  ping,
  router,
  routing,
  SHOP_ID
} from './testing/output.js'
import {
  BOOTED_AT,
  observer,
  reportText,
  requestText
} from './testing/requests.js'

const SECTIONS = router({
  'board-json': {
    network: { lan: { ports: ['lan1'] }, wan: { device: 'wan' } },
    wlan: { phy0: { info: { bands: { '5G': { he: true } } } } },
    switch: { switch0: { ports: [{ device: 'eth0' }] } }
  },
  interfaces: routing({ metric: 1, 'dns-server': ['192.0.2.53'] }),
  devices: {
    wan: link(),
    'br-lan': link({
      'bridge-members': ['lan1'],
      'bridge-vlans': [{ id: 1, ports: ['lan1:*'] }]
    })
  },
  poe: { budget: 60, consumption: 2, ports: { lan1: { consumption: 2 } } },
  leases: `0 ${PHONE} 192.168.1.9 phone *`,
  neighbours: `192.168.1.9 dev br-lan lladdr ${PHONE} REACHABLE`,
  macs: `lan1 ${PHONE}`,
  'probe 192.0.2.53': ping('192.0.2.53', 0),
  log: log([BOOTED_AT + 5000, `phy1-ap0: AP-STA-DISCONNECTED ${PHONE}`])
})

const SITE = {
  country: 'DE',
  ssids: [
    {
      id: SHOP_ID,
      name: 'Shop',
      security: 'wpa3',
      password: 'long enough',
      bands: ['5', '6'],
      sixGhzAllowedChannels: [5]
    }
  ]
}

const ODD_VALUES = [
  null,
  true,
  -1,
  0.5,
  1e300,
  '',
  '__proto__',
  "a\n\0'; reboot\ud800",
  'x'.repeat(5000),
  [],
  [null],
  [[]],
  {},
  { toString: 1, valueOf: 1 }
]

/** Copies of `value`, each with one member, at any depth, replaced by `odd`. */
function* withOneReplaced(value, odd) {
  if (typeof value !== 'object') return
  for (const [key, member] of Object.entries(value)) {
    for (const changed of [odd, ...withOneReplaced(member, odd)]) {
      yield Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
        [key]: changed
      })
    }
  }
}

function assertPlain(value) {
  if (typeof value === 'string') {
    assert.ok(value.length < 300 && !/\p{Cc}|\p{Cs}/u.test(value), value)
  } else if (typeof value === 'number') assert.ok(Number.isFinite(value))
  else if (typeof value === 'object')
    Object.values(value ?? {}).forEach(assertPlain)
  else assert.equal(typeof value, 'boolean')
}

function assertSurvives(sections) {
  const device = observer()
  const observation = device.next(sections)
  assert.equal(observation.at, BOOTED_AT + 10_000)
  const { facts, probes } = device.stable()
  assertPlain([observation, device.next({}), facts])
  assert.match(chooseProbeHost(facts, probes) ?? 'none', /^\w[\w.:-]*$/)
  for (const line of renderAll(SITE, { deviceId: 'hall', facts }).lines ?? []) {
    assert.match(
      line,
      /^(set|add_list|delete) wireless(\.\w+){1,2}(=wifi-iface|='([^'\n]|'\\'')*')?$/
    )
  }
}

test('any one value of any type, anywhere in a report, is survived', () => {
  for (const odd of ODD_VALUES) {
    for (const sections of withOneReplaced(SECTIONS, odd))
      assertSurvives(sections)
  }
})

const splice = fc.record({
  position: fc.double({ min: 0, max: 1, noNaN: true }),
  removed: fc.nat(20),
  inserted: fc.string({ unit: fc.constantFrom(...'\n\0 \'"\\={}[].:9a$é') })
})

function spliced(text, { position, removed, inserted }) {
  const from = Math.floor(position * text.length)
  return text.slice(0, from) + inserted + text.slice(from + removed)
}

test('damaged text in any section is survived', () => {
  const section = fc.constantFrom(...Object.entries(SECTIONS))
  const survives = ([name, content], change) => {
    const text = typeof content === 'string' ? content : JSON.stringify(content)
    assertSurvives({ ...SECTIONS, [name]: spliced(text, change) })
  }
  fc.assert(fc.property(section, splice, survives), fuzzRuns(600))
})

test('a damaged frame is read or refused with a reason', () => {
  const text = requestText({ uptime: 20 }, [
    reportText(1, { devices: {}, leases: '' }),
    reportText(2, {})
  ])
  const isReadOrRefused = (change, marker) => {
    try {
      const inserted = marker + change.inserted
      assert.ok(
        readRequest(spliced(text, { ...change, inserted })).reports.length <= 3
      )
    } catch (error) {
      assert.ok(error instanceof ApiError, error)
    }
  }
  const marker = fc.constantFrom('', '\n@', '\n@end\n', '\n@report ')
  fc.assert(fc.property(splice, marker, isReadOrRefused), fuzzRuns(500))
})
