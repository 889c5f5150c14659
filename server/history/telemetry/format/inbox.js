// An inbox row holds what one commit brought for one site and one raw window.
// It has two parts, so that a site's chart need not fetch every client. Each
// part is a run of blocks, one per batch, and a block starts with
//
//   source id, batch end, start, slots, resolution
//
// In `equipment` the device's and the site's fields follow; in `clients`, each
// client's MAC and fields.
import { entryOf } from '#server/platform/collections.js'
import { FIRST_GAUGE, KINDS, macToNumber, storedValue } from '../kinds.js'
import { FIELDS, RESOLUTION, SLOTS, START, bytesBetween } from '../samples.js'
import { ByteReader, ByteWriter, unzigzag, zigzag } from './bytes.js'

const UNKNOWN = 0
const writer = new ByteWriter()

function writeFields(kind, reading, { offset, slots, resolution }) {
  for (let field = 0; field < kind.fields.length; field++) {
    const value = reading ? storedValue(kind, field, reading, resolution) : NaN
    if (Number.isNaN(value)) writer.varint(UNKNOWN)
    else if (field >= FIRST_GAUGE) writer.varint(1 + zigzag(value))
    else
      writer.varint(1 + bytesBetween(value, resolution, offset, offset + slots))
  }
}

const sample = new Float64Array(FIELDS + KINDS.site.fields.length)

/** Fills in the sample's fields, and says whether any of them is known. */
function readFields(reader, kind) {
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

const { device, site, client } = KINDS

export const EQUIPMENT = {
  column: 'equipment',
  write(piece) {
    writeFields(device, piece.batch.device, piece)
    writeFields(site, piece.batch.site, piece)
  },
  read(reader, end, sourceId, visit) {
    if (readFields(reader, device)) visit(device, sourceId, sample)
    if (readFields(reader, site)) visit(site, null, sample)
  }
}

export const CLIENTS = {
  column: 'clients',
  write(piece) {
    for (const reading of piece.batch.clients ?? []) {
      writer.uint48(macToNumber(reading.mac))
      writeFields(client, reading, piece)
    }
  },
  read(reader, end, sourceId, visit) {
    while (reader.offset < end) {
      const mac = reader.uint48()
      if (readFields(reader, client)) visit(client, mac, sample)
    }
  }
}

/** A row's size, in SQL. */
export const ROW_BYTES = 'length("equipment") + length("clients")'

export const partOf = (kind) => (kind === client ? CLIENTS : EQUIPMENT)

/**
 * A piece is the stretch of a batch inside one window: `slots` slots from
 * `start`, which is `offset` slots into a batch of `resolution` slots.
 */
export function encodePart(part, pieces) {
  writer.length = 0 // a bad MAC may have cut the last call short
  for (const piece of pieces) {
    const { batch, start, slots, offset, resolution } = piece
    const blockStart = writer.length
    writer.text(batch.sourceId)
    writer.varint(start - offset + resolution)
    writer.varint(start)
    writer.varint(slots)
    writer.varint(resolution)
    part.write(piece)
    writer.closeBlock(blockStart)
  }
  return writer.take()
}

/**
 * Calls `visit(kind, identity, sample)` for the samples of each batch that
 * `isNew(sourceId, batchEnd)` accepts; `sample` is reused between calls.
 * With `mentioning`, batches that lack those bytes are skipped unread.
 */
export function readPart(part, data, { isNew, visit, mentioning }) {
  const reader = new ByteReader(data)
  let mention = mentioning ? data.indexOf(mentioning) : 0
  while (!reader.done && mention >= 0) {
    const end = reader.blockEnd()
    if (mention < end) {
      const sourceId = reader.text()
      if (isNew(sourceId, reader.varint())) {
        sample[START] = reader.varint()
        sample[SLOTS] = reader.varint()
        sample[RESOLUTION] = reader.varint()
        part.read(reader, end, sourceId, visit)
      }
      if (mentioning) mention = data.indexOf(mentioning, end)
    }
    reader.offset = end
  }
}

/** A copy of a part, with each source's id passed through `rename`. */
export function renameSources(data, rename) {
  const reader = new ByteReader(data)
  writer.length = 0
  while (!reader.done) {
    const end = reader.blockEnd()
    const sourceEnd = reader.blockEnd()
    if (!(sourceEnd <= end && end <= data.length)) {
      throw new RangeError(
        'Copied telemetry is damaged: a batch ends too early'
      )
    }
    const blockStart = writer.length
    writer.text(rename(data.toString('utf8', reader.offset, sourceEnd)))
    writer.reserve(end - sourceEnd)
    writer.length += data.copy(writer.buffer, writer.length, sourceEnd, end)
    writer.closeBlock(blockStart)
    reader.offset = end
  }
  return writer.take()
}

/** The bytes that every batch about a client or a device contains. */
export function mentionOf(kind, identity) {
  if (kind === site) return undefined
  if (kind === device) return Buffer.from(identity)
  const bytes = Buffer.alloc(6)
  bytes.writeUIntLE(identity, 0, 6)
  return bytes
}

/**
 * An `isNew` that accepts the first copy of each batch in one window.
 * `endsBefore(sourceId)` lists the batches that were taken earlier.
 */
export function firstCopies(endsBefore = () => []) {
  const endsBySource = new Map()
  const create = (sourceId) => new Set(endsBefore(sourceId))
  function isNew(sourceId, batchEnd) {
    const ends = entryOf(endsBySource, sourceId, create)
    return ends.size < ends.add(batchEnd).size
  }
  return { isNew, endsBySource }
}
