import { ByteWriter } from './bytes.js'

// The most bits that fit in a 32-bit integer beside a partly used byte.
const WORD_BITS = 24
const WORD = 2 ** WORD_BITS
const POWERS_OF_TWO = Array.from({ length: 64 }, (_, power) => 2 ** power)

export const bitLength = (value) =>
  value < 2 ** 32 ? 32 - Math.clz32(value) : 64 - Math.clz32(value / 2 ** 32)

export class BitWriter {
  bytes = new ByteWriter()
  pending = 0
  pendingBits = 0

  bits(value, count) {
    if (count > WORD_BITS) {
      const high = Math.floor(value / WORD)
      this.bits(high, count - WORD_BITS)
      this.bits(value - high * WORD, WORD_BITS)
      return
    }
    const { bytes } = this
    bytes.reserve(4)
    this.pending = (this.pending << count) | value
    this.pendingBits += count
    while (this.pendingBits >= 8) {
      this.pendingBits -= 8
      bytes.buffer[bytes.length++] = this.pending >>> this.pendingBits
    }
  }

  /** Exponential-Golomb code: shortest for values of about `order` bits. */
  golomb(value, order) {
    const shifted = value + POWERS_OF_TWO[order]
    this.bits(shifted, 2 * bitLength(shifted) - order - 1)
  }

  /** Returns what was written, padded to whole bytes, and starts again. */
  take() {
    this.bits(0, (8 - this.pendingBits) % 8)
    return this.bytes.take()
  }
}

const endsTooEarly = () =>
  new RangeError('Stored telemetry is damaged: it ends too early')

/** The 32 bits from a position on, with zeros past the buffer's end. */
function wordAt(buffer, position) {
  const at = position >>> 3
  if (at + 5 > buffer.length) return lastWordAt(buffer, position)
  const used = position & 7
  const word =
    (buffer[at] << 24) |
    (buffer[at + 1] << 16) |
    (buffer[at + 2] << 8) |
    buffer[at + 3]
  return (word << used) | (buffer[at + 4] >>> (8 - used))
}

function lastWordAt(buffer, position) {
  const at = position >>> 3
  if (at >= buffer.length) throw endsTooEarly()
  let word = 0
  for (let index = at; index < buffer.length; index++) {
    word |= buffer[index] << (24 - 8 * (index - at))
  }
  return word << (position & 7)
}

export class BitReader {
  constructor(buffer, offset) {
    this.buffer = buffer
    this.position = offset * 8
  }

  /** Reads one bit or more. */
  bits(count) {
    if (count > WORD_BITS) {
      return this.bits(count - WORD_BITS) * WORD + this.bits(WORD_BITS)
    }
    const value = wordAt(this.buffer, this.position) >>> (32 - count)
    this.position += count
    return value
  }

  golomb(order) {
    const word = wordAt(this.buffer, this.position)
    const length = 2 * Math.clz32(word) + order + 1
    if (length >= 32) return this.longGolomb(order, Math.clz32(word))
    this.position += length
    return (word >>> (32 - length)) - (1 << order)
  }

  longGolomb(order, zeros) {
    // A longer run of zeros reads like a code of a higher order after them.
    const skipped = Math.min(zeros, WORD_BITS)
    this.position += skipped
    const shifted =
      zeros < WORD_BITS
        ? this.bits(zeros + order + 1)
        : this.golomb(order + skipped) + POWERS_OF_TWO[order + skipped]
    return shifted - POWERS_OF_TWO[order]
  }

  bit() {
    const { buffer, position } = this
    if (position >>> 3 >= buffer.length) throw endsTooEarly()
    this.position = position + 1
    return (buffer[position >>> 3] >>> (7 - (position & 7))) & 1
  }
}
