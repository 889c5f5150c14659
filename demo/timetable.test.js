import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { DAY, MINUTE } from '#rules/time.js'
import { FINEST_MS, stretchesOf } from './timetable.js'

const START = Date.parse('2027-01-01T00:00:00Z')

test('whenever the demo starts, history has no gap and the owner acts on time', () => {
  const ends = fc.nat(8640).map((slot) => START + 4 * DAY + slot * FINEST_MS)
  const times = fc.nat(3 * 1440).map((minute) => START + (minute + 5) * MINUTE)
  const check = (end, at) => {
    const action = (at) => ({ at, lastsMs: 2 * MINUTE, byOwner() {} })
    const stretches = stretchesOf([action(START), action(at)], START, end)

    let reached = START
    for (const { from, to, everyMs } of stretches) {
      assert.deepEqual([from, from % everyMs, to % everyMs], [reached, 0, 0])
      reached = to
    }
    assert.equal(reached, end)
    assert.deepEqual(
      stretches.filter(({ byOwner }) => byOwner).map(({ from }) => from),
      [START, at]
    )
  }
  fc.assert(fc.property(ends, times, check), { seed: 1 })
})
