// A chart is thousands of numbers under a few keys. Making objects and then
// strings of them took longer than finding them, so they go straight to bytes.
import { DAY, HOUR, MINUTE, SECOND } from '#server/time.js'
import { ByteWriter } from './bytes.js'

const [ZERO, MINUS, POINT, COLON] = Buffer.from('0-.:')
const WHOLE_SECOND = Buffer.from('.000Z"')
const MOST_DIGITS = 9
const TOO_MANY_DIGITS = 10 ** MOST_DIGITS

export class JsonWriter extends ByteWriter {
  day = NaN
  /** `day` in ISO 8601, from the opening quote to the T. */
  date = null

  /** Bytes that are JSON already. For a few, a loop beats a call to copy them. */
  raw(bytes) {
    this.reserve(bytes.length)
    const { buffer, length } = this
    for (let at = 0; at < bytes.length; at++) buffer[length + at] = bytes[at]
    this.length = length + bytes.length
  }

  /** A number of whole tenths, or null for NaN. */
  number(value) {
    const size = Math.abs(value)
    if (!(size < TOO_MANY_DIGITS)) {
      return this.ascii(JSON.stringify(value))
    }
    this.reserve(MOST_DIGITS + '-.0'.length)
    if (value < 0) this.byte(MINUS)
    const whole = size | 0
    let count = 1
    for (let limit = 10; whole >= limit; limit *= 10) count++
    this.digits(whole, count)
    if (whole === size) return
    this.byte(POINT)
    this.byte(ZERO + Math.round((size - whole) * 10))
  }

  /** A whole second, given in ms, as an ISO 8601 string. */
  time(ms) {
    const day = Math.floor(ms / DAY)
    if (day !== this.day) {
      this.day = day
      this.date = `"${new Date(ms).toISOString().split('T')[0]}T`
    }
    this.ascii(this.date)
    const sinceMidnight = (ms - day * DAY) | 0
    this.reserve('00:00:00'.length)
    this.digits((sinceMidnight / HOUR) | 0, 2)
    this.byte(COLON)
    this.digits(((sinceMidnight % HOUR) / MINUTE) | 0, 2)
    this.byte(COLON)
    this.digits(((sinceMidnight % MINUTE) / SECOND) | 0, 2)
    this.raw(WHOLE_SECOND)
  }

  ascii(text) {
    this.reserve(text.length)
    for (let at = 0; at < text.length; at++) this.byte(text.charCodeAt(at))
  }

  // These two need room reserved.

  byte(code) {
    this.buffer[this.length++] = code
  }

  digits(whole, count) {
    const { buffer, length } = this
    let rest = whole
    for (let at = length + count - 1; at >= length; at--) {
      const tens = (rest / 10) | 0
      buffer[at] = ZERO + rest - tens * 10
      rest = tens
    }
    this.length = length + count
  }
}
