// An inbox row holds what one commit brought for one site and one raw window.
// It is a run of blocks, one per batch:
//
//   source id, batch end, start, slots, resolution,
//   the device's fields, the site's fields, then each client's MAC and fields
import { FIRST_GAUGE, KINDS, macToNumber, storedValue } from '../kinds.js'
import { FIELDS, RESOLUTION, SLOTS, START, bytesBetween } from '../samples.js'
import { entryOf } from '../support.js'
import { ByteReader, ByteWriter, unzigzag, zigzag } from './bytes.js'

const UNKNOWN = 0
const batchWriter = new ByteWriter()
const rowWriter = new ByteWriter()

function writeFields(kind, reading, { offset, slots, resolution }) {
  for (let field = 0; field < kind.fields.length; field++) {
    const value = reading ? storedValue(kind, field, reading, resolution) : NaN
    if (Number.isNaN(value)) batchWriter.varint(UNKNOWN)
    else if (field >= FIRST_GAUGE) batchWriter.varint(1 + zigzag(value))
    else {
      const bytes = bytesBetween(value, resolution, offset, offset + slots)
      batchWriter.varint(1 + bytes)
    }
  }
}

/**
 * A piece is the part of a batch inside one window: `slots` slots from `start`,
 * which is `offset` slots into a batch of `resolution` slots.
 */
export function encodeInboxRow(pieces) {
  const blocks = pieces.map((piece) => {
    const { batch, start, slots, offset, resolution } = piece
    batchWriter.length = 0 // a bad MAC may have cut the last call short
    batchWriter.block(Buffer.from(String(batch.sourceId)))
    batchWriter.varint(start - offset + resolution)
    batchWriter.varint(start)
    batchWriter.varint(slots)
    batchWriter.varint(resolution)
    writeFields(KINDS.device, batch.device, piece)
    writeFields(KINDS.site, batch.site, piece)
    for (const client of batch.clients ?? []) {
      batchWriter.uint48(macToNumber(client.mac))
      writeFields(KINDS.client, client, piece)
    }
    return batchWriter.take()
  })
  for (const block of blocks) rowWriter.block(block)
  return rowWriter.take()
}

/** Fills in a sample's fields, and says whether any of them is known. */
function readFields(reader, kind, sample) {
  let anyKnown = false
  for (let field = 0; field < kind.fields.length; field++) {
    const code = reader.varint()
    let value = NaN
    if (code !== UNKNOWN) {
      value = field < FIRST_GAUGE ? code - 1 : unzigzag(code - 1)
      anyKnown = true
    }
    sample[FIELDS + field] = value
  }
  return anyKnown
}

const sample = new Float64Array(FIELDS + KINDS.site.fields.length)

function readBatch(reader, end, { isNew, withClients, visit }) {
  const sourceId = reader.text()
  if (!isNew(sourceId, reader.varint())) return
  sample[START] = reader.varint()
  sample[SLOTS] = reader.varint()
  sample[RESOLUTION] = reader.varint()
  const { device, site, client } = KINDS
  if (readFields(reader, device, sample)) visit(device, sourceId, sample)
  if (readFields(reader, site, sample)) visit(site, null, sample)
  while (withClients && reader.offset < end) {
    const mac = reader.uint48()
    if (readFields(reader, client, sample)) visit(client, mac, sample)
  }
}

/**
 * Calls `visit(kind, identity, sample)` for the samples of each batch that
 * `isNew(sourceId, batchEnd)` accepts; `sample` is reused between calls.
 * With `mentioning`, batches that lack those bytes are skipped unread.
 */
export function readInboxRow(data, options) {
  const { mentioning } = options
  const reader = new ByteReader(data)
  let mention = mentioning ? data.indexOf(mentioning) : 0
  while (!reader.done && mention >= 0) {
    const end = reader.blockEnd()
    if (mention < end) {
      readBatch(reader, end, options)
      if (mentioning) mention = data.indexOf(mentioning, end)
    }
    reader.offset = end
  }
}

/** The bytes that every batch about a client or a device contains. */
export function mentionOf(kind, identity) {
  if (kind === KINDS.site) return undefined
  if (kind === KINDS.device) return Buffer.from(identity)
  const bytes = Buffer.alloc(6)
  bytes.writeUIntBE(identity, 0, 6)
  return bytes
}

/** An `isNew` that accepts the first copy of each batch in one window. */
export function firstCopies() {
  const endsBySource = new Map()
  return (sourceId, batchEnd) => {
    const ends = entryOf(endsBySource, sourceId, () => new Set())
    return ends.size < ends.add(batchEnd).size
  }
}
