import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { AMOUNTS, LEVELS, TIMES, decodeTable, encodeTable } from './table.js'

const LAYOUT = [TIMES, AMOUNTS, LEVELS, AMOUNTS]
const GRID = { start: 179_000_010, step: 30 }

const orUnknown = (values) => fc.option(values, { nil: NaN })
const anySize = fc
  .tuple(
    fc.integer({ min: 0, max: 50 }),
    fc.double({ min: 0, max: 1, noNaN: true })
  )
  .map(([bits, fraction]) => Math.floor(2 ** bits * fraction))
const row = fc.tuple(
  fc.integer({ min: 1, max: 4 }),
  orUnknown(anySize),
  orUnknown(fc.integer()),
  fc.constantFrom(0, 0, 0, 7000)
)

function tableOf(rows) {
  let time = GRID.start - GRID.step
  return rows.flatMap(([steps, ...values]) => {
    time += steps * GRID.step
    return [time, ...values]
  })
}

test('any table reads back as it was written, whole or by its first columns', () => {
  fc.assert(
    fc.property(fc.array(row, { maxLength: 40, size: 'max' }), (rows) => {
      const table = tableOf(rows)
      const bytes = encodeTable(table, LAYOUT, GRID)
      assert.deepEqual(decodeTable(bytes, 0, LAYOUT, GRID), table)
      assert.deepEqual(
        decodeTable(bytes, 0, LAYOUT.slice(0, 2), GRID),
        table.filter((_, cell) => cell % LAYOUT.length < 2)
      )
    }),
    fuzzRuns(500)
  )
})

test('the stored form stays readable by later releases', () => {
  const table = tableOf([
    [1, 1500, -61, 0],
    [1, NaN, -60, 0],
    [3, 2 ** 40, -64, 7000]
  ])
  const stored = Buffer.from(
    'fa07555330002ee0000800100000057282cbb30ab580',
    'hex'
  )
  assert.deepEqual(decodeTable(stored, 0, LAYOUT, GRID), table)
})

test('a table that is cut short is reported as damaged', () => {
  const bytes = encodeTable(tableOf([[1, 2 ** 40, 5, 1]]), LAYOUT, GRID)
  assert.throws(
    () => decodeTable(bytes.subarray(0, 4), 0, LAYOUT, GRID),
    /damaged/
  )
})
