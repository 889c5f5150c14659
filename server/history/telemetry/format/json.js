// A chart is thousands of numbers under a few keys. Making objects and then
// strings of them takes longer than finding them, so they go straight to bytes.
import { ByteWriter } from './bytes.js'

const [ZERO, MINUS, POINT] = Buffer.from('0-.')
const MOST_DIGITS = 9
const TOO_MANY_DIGITS = 10 ** MOST_DIGITS

export class JsonWriter extends ByteWriter {
  /** Bytes that are JSON already. For a few, a loop beats a call to copy them. */
  raw(bytes) {
    this.reserve(bytes.length)
    const { buffer, length } = this
    for (let at = 0; at < bytes.length; at++) buffer[length + at] = bytes[at]
    this.length = length + bytes.length
  }

  /** The same for text. */
  ascii(text) {
    this.reserve(text.length)
    const { buffer, length } = this
    for (let at = 0; at < text.length; at++) {
      buffer[length + at] = text.charCodeAt(at)
    }
    this.length = length + text.length
  }

  /** A number that is rounded to a tenth, or null for NaN. */
  number(value) {
    const size = Math.abs(value)
    if (!(size < TOO_MANY_DIGITS)) return this.ascii(JSON.stringify(value))
    this.reserve(MOST_DIGITS + '-.0'.length)
    const { buffer } = this
    if (value < 0) buffer[this.length++] = MINUS
    const whole = size | 0
    let end = this.length + 1
    for (let limit = 10; whole >= limit; limit *= 10) end++
    for (let at = end - 1, rest = whole; at >= this.length; at--) {
      const tens = (rest / 10) | 0
      buffer[at] = ZERO + rest - tens * 10
      rest = tens
    }
    if (whole !== size) {
      buffer[end++] = POINT
      buffer[end++] = ZERO + Math.round((size - whole) * 10)
    }
    this.length = end
  }
}
