import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { isoTime } from './range.js'

test('a time is written as toISOString writes it', () => {
  const times = fc.oneof(
    fc.date({ noInvalidDate: true }).map(Number),
    fc.double({ min: 1.8e12, max: 1.8002e12, noNaN: true })
  )
  fc.assert(
    fc.property(times, (ms) => isoTime(ms) === new Date(ms).toISOString()),
    fuzzRuns(2000)
  )
  assert.equal(isoTime(null), null)
  assert.throws(() => isoTime(NaN), RangeError)
})
