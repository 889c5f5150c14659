import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { JsonWriter } from './json.js'

/** Each list goes through one writer, so that it has to grow and change days. */
function writesLikeStringify(method, values, meaning = (value) => value) {
  const writer = new JsonWriter()
  const lists = fc.array(values, { maxLength: 300, size: 'max' })
  const check = (list) => {
    for (const value of list) writer[method](value)
    assert.equal(
      writer.take().toString(),
      list.map((value) => JSON.stringify(meaning(value))).join('')
    )
  }
  fc.assert(fc.property(lists, check), fuzzRuns(100))
}

test('numbers are written as JSON.stringify writes them', () => {
  const nearPowerOfTen = fc
    .tuple(fc.nat(20), fc.constantFrom(-1, 0, 1))
    .map(([power, offset]) => 10 ** power + offset)
  const tenths = fc.oneof(
    fc.integer({ min: -200, max: 200 }),
    fc.integer(),
    fc.maxSafeInteger(),
    nearPowerOfTen,
    fc.constantFrom(NaN, -0)
  )
  writesLikeStringify(
    'number',
    tenths.map((count) => count / 10)
  )
})

test('times are written as JSON.stringify writes them', () => {
  const seconds = fc.oneof(
    fc.integer({ min: 1_800_000_000, max: 1_800_200_000 }),
    fc.integer({ min: -1e10, max: 1e12 })
  )
  writesLikeStringify(
    'time',
    seconds.map((count) => count * 1000),
    (ms) => new Date(ms)
  )
})
