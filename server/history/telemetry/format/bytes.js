export const zigzag = (value) => (value < 0 ? -2 * value - 1 : 2 * value)
export const unzigzag = (code) => (code % 2 ? -(code + 1) / 2 : code / 2)

/** A growing buffer. Numbers are whole, from 0 to 2^53. */
export class ByteWriter {
  buffer = Buffer.allocUnsafe(1024)
  length = 0

  reserve(count) {
    if (this.length + count <= this.buffer.length) return
    const larger = Buffer.allocUnsafe(2 * (this.length + count))
    this.buffer.copy(larger, 0, 0, this.length)
    this.buffer = larger
  }

  varint(value) {
    this.reserve(10)
    let rest = value
    while (rest >= 128) {
      this.buffer[this.length++] = (rest & 127) | 128
      rest = Math.floor(rest / 128)
    }
    this.buffer[this.length++] = rest
  }

  /** Low byte first: a MAC's varies most, which makes searching for one quick. */
  uint48(value) {
    this.reserve(6)
    this.length = this.buffer.writeUIntLE(value, this.length, 6)
  }

  /** Bytes, after their length. */
  block(bytes) {
    this.varint(bytes.length)
    this.reserve(bytes.length)
    this.buffer.set(bytes, this.length)
    this.length += bytes.length
  }

  text(text) {
    const length = Buffer.byteLength(text)
    this.varint(length)
    this.reserve(length)
    this.length += this.buffer.write(text, this.length)
  }

  /** Makes a block of what was written since `start`. */
  closeBlock(start) {
    const size = this.length - start
    this.varint(size)
    const lengthBytes = this.length - start - size
    this.buffer.copyWithin(start + lengthBytes, start, start + size)
    this.length = start
    this.varint(size)
    this.length += size
  }

  /** Returns a copy of what was written and starts again. */
  take() {
    const bytes = Buffer.allocUnsafe(this.length)
    this.buffer.copy(bytes, 0, 0, this.length)
    this.length = 0
    return bytes
  }
}

const HASHED_BYTES = 6
const recentTexts = new Array(4096).fill({ bytes: new Uint8Array(), text: '' })

function holds(buffer, start, end, bytes) {
  if (bytes.length !== end - start) return false
  for (let at = 0; at < bytes.length; at++) {
    if (buffer[start + at] !== bytes[at]) return false
  }
  return true
}

export class ByteReader {
  constructor(buffer) {
    this.buffer = buffer
    this.offset = 0
  }

  get done() {
    return this.offset >= this.buffer.length
  }

  varint() {
    let byte = this.buffer[this.offset++]
    let value = byte & 127
    for (let weight = 128; byte >= 128; weight *= 128) {
      byte = this.buffer[this.offset++]
      value += (byte & 127) * weight
    }
    return value
  }

  uint24() {
    const { buffer, offset } = this
    this.offset += 3
    return (
      buffer[offset] | (buffer[offset + 1] << 8) | (buffer[offset + 2] << 16)
    )
  }

  uint48() {
    return this.uint24() + this.uint24() * 2 ** 24
  }

  /** Reads a block's length and returns the offset where the block ends. */
  blockEnd() {
    const length = this.varint()
    return this.offset + length
  }

  /** For ids, which repeat: comparing bytes is much quicker than decoding. */
  text() {
    const { buffer } = this
    const end = this.blockEnd()
    const start = this.offset
    this.offset = end
    let hash = 0
    for (let at = Math.max(start, end - HASHED_BYTES); at < end; at++) {
      hash = (hash * 31 + buffer[at]) & (recentTexts.length - 1)
    }
    if (!holds(buffer, start, end, recentTexts[hash].bytes)) {
      const bytes = new Uint8Array(buffer.subarray(start, end))
      recentTexts[hash] = { bytes, text: buffer.toString('utf8', start, end) }
    }
    return recentTexts[hash].text
  }
}
