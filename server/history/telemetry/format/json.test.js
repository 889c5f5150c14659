import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { JsonWriter } from './json.js'

const nearPowerOfTen = fc
  .tuple(fc.nat(20), fc.constantFrom(-1, 0, 1))
  .map(([power, offset]) => 10 ** power + offset)

const figure = fc
  .oneof(
    fc.integer({ min: -200, max: 200 }),
    fc.integer(),
    fc.maxSafeInteger(),
    nearPowerOfTen,
    fc.constantFrom(NaN, -0)
  )
  .map((tenths) => tenths / 10)

test('numbers are written as JSON.stringify writes them, while the buffer grows', () => {
  function check(figures) {
    const writer = new JsonWriter()
    figures.forEach((value, index) => {
      if (index > 0) writer.ascii(',')
      writer.number(value)
    })
    assert.equal(`[${writer.take()}]`, JSON.stringify(figures))
  }
  fc.assert(
    fc.property(fc.array(figure, { maxLength: 300, size: 'max' }), check),
    fuzzRuns(100)
  )
})
