// A linked controller sends chunks as they are stored, so the codec reads another machine's bytes.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { decodeChunk, encodeChunk } from './chunk.js'
import { AMOUNTS, LEVELS, TIMES, decodeTable, encodeTable } from './table.js'

const LAYOUT = [TIMES, AMOUNTS, LEVELS]
const GRID = { start: 179_000_010, step: 30 }

const table = Array.from({ length: 20 }, (_, row) => [
  GRID.start + row * GRID.step,
  row ** 9,
  -40 - row
]).flat()
const encoded = encodeTable(table, LAYOUT, GRID)
const CHUNK = encodeChunk(
  new Map([
    [1, encoded],
    [300, encoded]
  ])
)

const spliced = fc
  .tuple(fc.nat(CHUNK.length), fc.nat(8), fc.uint8Array({ maxLength: 8 }))
  .map(([at, removed, inserted]) =>
    Buffer.concat([
      CHUNK.subarray(0, at),
      inserted,
      CHUNK.subarray(at + removed)
    ])
  )
const noise = fc
  .uint8Array({ maxLength: 200 })
  .map((bytes) => Buffer.from(bytes))

test('a damaged chunk is refused as damaged, or read as tables of bounded size', () => {
  function isRefusedOrBounded(bytes) {
    let tables
    try {
      tables = [...decodeChunk(bytes).values()].map((entry) =>
        decodeTable(entry, 0, LAYOUT, GRID)
      )
    } catch (error) {
      return assert.match(error.message, /damaged/)
    }
    for (const { length } of tables) {
      assert.ok(length % LAYOUT.length === 0 && length < 100_000, `${length}`)
    }
  }
  fc.assert(
    fc.property(fc.oneof(spliced, noise), isRefusedOrBounded),
    fuzzRuns(3000)
  )
})
