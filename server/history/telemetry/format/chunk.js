// A chunk is one database row: the encoded tables of a few subjects for one
// window of one tier, each as its key and a block.
import { ByteReader, ByteWriter } from './bytes.js'

const writer = new ByteWriter()

/** Calls `visit(key, start, end)` with where each table lies in `data`. */
export function eachEntry(data, visit) {
  const reader = new ByteReader(data)
  while (!reader.done) {
    const key = reader.varint()
    const end = reader.blockEnd()
    visit(key, reader.offset, end)
    reader.offset = end
  }
}

/** Where one subject's table starts in `data`, or -1. */
export function findEntry(data, wantedKey) {
  let offset = -1
  eachEntry(data, (key, start) => {
    if (key === wantedKey) offset = start
  })
  return offset
}

export function decodeChunk(data) {
  const entries = new Map()
  eachEntry(data, (key, start, end) => {
    entries.set(key, data.subarray(start, end))
  })
  return entries
}

export function encodeChunk(entries) {
  for (const [key, table] of entries) {
    writer.varint(key)
    writer.block(table)
  }
  return writer.take()
}
