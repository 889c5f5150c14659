import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { sortBy } from './lists.js'

const SORTS = { name: (item) => item.name, size: (item) => item.size }

test('the first few of a sort are those of the whole sort, ties included', () => {
  const item = fc.record({
    name: fc.constantFrom('a', 'A', 'b2', 'b10', null),
    size: fc.option(fc.nat(3))
  })
  const property = fc.property(
    fc.array(item, { maxLength: 60, size: 'max' }),
    fc.constantFrom('name', '-name', 'size', '-size'),
    fc.integer({ min: 1, max: 12 }),
    (found, sort, count) => {
      const items = found.map((fields, place) => ({ ...fields, place }))
      assert.deepEqual(
        sortBy(items, SORTS, sort, count),
        sortBy(items, SORTS, sort).slice(0, count)
      )
    }
  )
  fc.assert(property, fuzzRuns(300))
})
