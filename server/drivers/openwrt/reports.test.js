import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import fc from 'fast-check'
import { LIMITS } from './limits.js'
import { secondsToNextReport } from './pacing.js'
import { accessPoint, log, PHONE } from './testing/output.js'
import { BOOTED_AT, observer, reportText } from './testing/requests.js'

const JOINED = `phy1-ap0: AP-STA-CONNECTED ${PHONE}`
const YEAR_MS = 365 * 86_400_000

const whole = (sequence, options) =>
  reportText(sequence, accessPoint(), options)
const sinceBoot = (items) => items.map(({ at }) => at - BOOTED_AT)

describe('order', () => {
  test('a report that is sent again is taken once', () => {
    const { send } = observer()
    send({ uptime: 20 }, [whole(1), whole(2)])
    assert.deepEqual(
      sinceBoot(send({ uptime: 30 }, [whole(1), whole(2), whole(3)])),
      [30_000]
    )
  })

  test('an agent that counts from the start again loses nothing', () => {
    const { send } = observer()
    send({ uptime: 500 }, [whole(50)])
    assert.equal(send({ uptime: 510 }, [whole(1, { uptimeS: 510 })]).length, 1)
  })

  test('a straggler from before a restart is dropped, but never locks a device out', () => {
    const { send } = observer()
    const at = (seconds) => ({ receivedAt: BOOTED_AT + seconds * 1000 })
    send({ uptime: 10 }, [whole(1)])
    assert.equal(
      send({ boot: 'boot-2', uptime: 10 }, [whole(1)], at(60)).length,
      1
    )
    assert.equal(send({ uptime: 20 }, [whole(2)], at(65)).length, 0)
    assert.equal(send({ uptime: 900 }, [whole(90)], at(900)).length, 1)
  })

  test('a report that cannot be read does not block those behind it', () => {
    const reports = [whole(1), '@report 2 soon\n@devices\n{}\n', whole(3)]
    assert.deepEqual(
      sinceBoot(observer().send({ uptime: 30 }, reports)),
      [10_000, 30_000]
    )
  })

  test('large reports are taken a few at a time', () => {
    const padding = 'x'.repeat(LIMITS.reportBytes * 0.6)
    const reports = [1, 2, 3].map((sequence) =>
      reportText(sequence, accessPoint({ padding }))
    )
    assert.equal(observer().send({ uptime: 30 }, reports).length, 2)
  })

  test('nothing is observed before the facts have come', () => {
    assert.equal(observer().next({ devices: {} }), undefined)
  })

  test('skipped reports were watched, unless their log was lost', () => {
    const { send, stable } = observer()
    const [, thinned, dropped] = send({ uptime: 900 }, [
      whole(1),
      reportText(31, {}),
      reportText(90, { 'log lost': log() })
    ])
    assert.deepEqual([thinned.intervalS, dropped.intervalS], [300, undefined])
    assert.equal(stable().factsAreCurrent, false)
  })
})

describe('time', () => {
  test('a backlog and its events get their true times from a clock that is years off', () => {
    const wrong = BOOTED_AT - 3 * YEAR_MS
    const sections = accessPoint({ log: log([wrong + 14_500, JOINED]) })
    const observations = observer().send({ uptime: 7200 }, [
      whole(1, { clockS: wrong / 1000 + 10 }),
      reportText(2, sections, { clockS: wrong / 1000 + 20 })
    ])
    assert.deepEqual(sinceBoot(observations), [10_000, 20_000])
    assert.deepEqual(sinceBoot(observations[1].events), [14_500])
  })

  test('events on both sides of an NTP step are right', () => {
    const wrong = BOOTED_AT - YEAR_MS
    const device = observer()
    device.next(accessPoint(), { clockS: wrong / 1000 + 10 })
    const { events } = device.next({
      log: log([wrong + 12_000, JOINED], [BOOTED_AT + 17_000, JOINED])
    })
    assert.deepEqual(sinceBoot(events), [12_000, 17_000])
  })

  test('an event never lies before the boot or after its report', () => {
    const lines = log([0, JOINED], [BOOTED_AT + YEAR_MS, JOINED])
    assert.deepEqual(
      sinceBoot(observer().next(accessPoint({ log: lines })).events),
      [0, 10_000]
    )
  })

  test('delay on the way does not disturb the spacing', () => {
    const delays = fc.array(fc.nat(15_000), { minLength: 1, maxLength: 20 })
    const staysEven = (delaysMs) => {
      const { send } = observer()
      let [previous] = send({ uptime: 10 }, [whole(1)])
      for (const [index, delay] of delaysMs.entries()) {
        const uptime = (index + 2) * 10
        const receivedAt = BOOTED_AT + uptime * 1000 + delay
        const [next] = send({ uptime }, [reportText(index + 2, {})], {
          receivedAt
        })
        assert.ok(Math.abs(next.at - previous.at - 10_000) < 50)
        previous = next
      }
    }
    fc.assert(fc.property(delays, staysEven), { seed: 1, numRuns: 30 })
  })

  test('a slow crystal, and a server clock that is set, are followed', () => {
    const { send } = observer()
    send({ uptime: 10 }, [whole(1)])
    const errors = [
      [8640, 4000],
      [8641, YEAR_MS],
      [8642, 0]
    ].map(([sequence, aheadMs]) => {
      const receivedAt = BOOTED_AT + sequence * 10_000 + aheadMs
      return (
        send({ uptime: sequence * 10 }, [whole(sequence)], { receivedAt })[0]
          .at - receivedAt
      )
    })
    assert.deepEqual(errors, [0, 0, 0])
  })
})

describe('pacing', () => {
  /** The second of the interval in which a device ends up reporting. */
  function settledSecond(index, fleetSize) {
    let takenAt = BOOTED_AT + ((index * 3571) % 10_000)
    for (let round = 0; round < 5; round++) {
      const now = takenAt + 2000
      const next = secondsToNextReport({
        deviceId: `device-${index}`,
        fleetSize,
        takenAt,
        now
      })
      const gap = next === null ? 10_000 : now + next * 1000 + 500 - takenAt
      assert.ok(gap >= 6000 && gap <= 14_000)
      takenAt += gap
    }
    return Math.round(takenAt / 1000) % 10
  }
  const fleetOf = (size) =>
    Array.from({ length: size }, (_, index) => settledSecond(index, size))

  test('a small fleet comes together', () => {
    assert.ok(fleetOf(40).every((second) => [9, 0, 1].includes(second)))
  })

  test('a large fleet is spread over the interval', () => {
    const seconds = fleetOf(3000)
    for (let second = 0; second < 10; second++) {
      assert.ok(seconds.filter((other) => other === second).length < 400)
    }
  })
})
