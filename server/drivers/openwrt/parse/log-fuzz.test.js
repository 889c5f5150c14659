import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { accessPoint, LAPTOP, log, PHONE } from '../testing/output.js'
import { BOOTED_AT, observer } from '../testing/requests.js'

const oddText = fc.string({ unit: 'binary', maxLength: 12 })
const mostly = (...texts) =>
  fc.oneof({ arbitrary: fc.constantFrom(...texts), weight: 6 }, oddText)
const joined = (...parts) => fc.tuple(...parts).map((words) => words.join(' '))

const radio = mostly('phy1-ap0:', 'gone0:', '__proto__:')
const mac = mostly(PHONE, LAPTOP, 'FF:FF:FF:FF:FF:FF', PHONE.slice(3))
const line = fc.oneof(
  joined(
    radio,
    mostly(
      'AP-STA-CONNECTED',
      'AP-STA-DISCONNECTED',
      'AP-STA-POSSIBLE-PSK-MISMATCH',
      'AP-DISABLED'
    ),
    mac,
    oddText
  ),
  joined(
    radio,
    mostly('STA'),
    mac,
    mostly('IEEE 802.11:'),
    mostly(
      'disassociated',
      'disassociated due to inactivity',
      'deauthenticated due to local deauth request'
    )
  )
)
const time = fc.oneof(
  fc.nat(20_000).map((ms) => BOOTED_AT + ms),
  fc.maxSafeInteger()
)
const logs = fc.array(fc.array(fc.tuple(time, line), { maxLength: 30 }), {
  minLength: 1,
  maxLength: 3
})

test('any log lines, at any times, give only well-formed events', () => {
  let count = 0
  function isWellFormed(reports) {
    const device = observer()
    for (const lines of reports) {
      const { at, events } = device.next(accessPoint({ log: log(...lines) }))
      for (const event of events) {
        count += 1
        assert.ok(['joined', 'left', 'refused'].includes(event.kind))
        assert.match(event.mac, /^([0-9a-f]{2}:){5}[0-9a-f]{2}$/)
        assert.ok(Number.isInteger(event.at) && event.at <= at)
        assert.doesNotMatch(event.evidence, /\p{Cc}|\p{Cs}/u)
      }
    }
  }
  fc.assert(fc.property(logs, isWellFormed), fuzzRuns(300))
  assert.ok(count > 100, `Only ${count} lines were events`)
})
