// A table is a flat array of whole numbers, row after row, with NaN for
// "not known". It is stored column by column, each in the code that its layout
// names, so that a reader can stop after the columns it needs.
import { BitReader, BitWriter, bitLength } from './bits.js'
import { unzigzag, zigzag } from './bytes.js'

/** Times: distance to the row before, in steps. */
export const TIMES = 'times'
/** Never negative, and unrelated to the row before, like bytes. */
export const AMOUNTS = 'amounts'
/** Close to the row before, like signal strength. */
export const LEVELS = 'levels'

const Known = { ALL: 0, SOME: 1, NONE: 2 }
const Shape = { CONSTANT: 0, VARYING: 1, OFTEN_ZERO: 2 }
const ORDER_BITS = 6
const SMALL = 2 // the code order for counts and single values

const writer = new BitWriter()
// Above the largest possible table: one receipt for each slot of a day.
const MAX_CELLS = 2 ** 14
// Copying this is the quickest way to get an array of unboxed numbers.
const UNKNOWNS = Array.from({ length: MAX_CELLS }, () => NaN)

/** Room for any one column. */
export const newColumn = () => new Float64Array(MAX_CELLS)
const codes = newColumn()
const knownRows = new Uint8Array(MAX_CELLS)

/** Tables start from this, since code that meets only one type of array runs faster. */
export const emptyTable = () => UNKNOWNS.slice(0, 0)

function writeCodes(from, to) {
  if (from === to) return
  let zeros = 0
  let totalBits = 0
  let constant = true
  for (let index = from; index < to; index++) {
    if (codes[index] === 0) zeros++
    else totalBits += bitLength(codes[index])
    if (codes[index] !== codes[from]) constant = false
  }
  if (constant) {
    writer.golomb(Shape.CONSTANT, 0)
    writer.golomb(codes[from], SMALL)
    return
  }
  const count = to - from
  const typicalBits = totalBits / (count - zeros)
  const flagZeros = zeros * (typicalBits - 1) > count
  const order = Math.max(
    0,
    Math.round((flagZeros ? typicalBits : totalBits / count) - 0.8)
  )
  writer.golomb(flagZeros ? Shape.OFTEN_ZERO : Shape.VARYING, 0)
  writer.bits(order, ORDER_BITS)
  for (let index = from; index < to; index++) {
    if (flagZeros) writer.bits(codes[index] === 0 ? 0 : 1, 1)
    if (!flagZeros || codes[index] !== 0) writer.golomb(codes[index], order)
  }
}

/** Writes which rows have a value, and leaves those values in `codes`. */
function writeKnown(table, column, width) {
  let count = 0
  for (let cell = column; cell < table.length; cell += width) {
    if (!Number.isNaN(table[cell])) codes[count++] = table[cell]
  }
  if (count * width === table.length) writer.golomb(Known.ALL, 0)
  else if (count === 0) writer.golomb(Known.NONE, 0)
  else {
    writer.golomb(Known.SOME, 0)
    for (let cell = column; cell < table.length; cell += width) {
      writer.bits(Number.isNaN(table[cell]) ? 0 : 1, 1)
    }
  }
  return count
}

function writeValues(coding, count, grid) {
  if (coding === AMOUNTS) return writeCodes(0, count)
  const isTime = coding === TIMES
  for (let index = count - 1; index > 0; index--) {
    const change = codes[index] - codes[index - 1]
    codes[index] = isTime ? change / grid.step : zigzag(change)
  }
  const first = isTime ? (codes[0] - grid.start) / grid.step : zigzag(codes[0])
  writer.golomb(first, isTime ? 0 : 3 * SMALL)
  writeCodes(1, count)
}

/** `layout` names each column's coding; `grid` is `{ start, step }` for times. */
export function encodeTable(table, layout, grid) {
  const width = layout.length
  writer.golomb(table.length / width, SMALL)
  for (let column = 0; column < width; column++) {
    const count = writeKnown(table, column, width)
    if (count > 0) writeValues(layout[column], count, grid)
  }
  return writer.take()
}

function readCodes(reader, values, from, to) {
  if (from === to) return
  const shape = reader.golomb(0)
  if (shape === Shape.CONSTANT) {
    const code = reader.golomb(SMALL)
    for (let index = from; index < to; index++) values[index] = code
    return
  }
  const order = reader.bits(ORDER_BITS)
  for (let index = from; index < to; index++) {
    const isZero = shape === Shape.OFTEN_ZERO && reader.bit() === 0
    values[index] = isZero ? 0 : reader.golomb(order)
  }
}

function readValues(reader, values, coding, count, { start, step }) {
  if (count === 0) return
  if (coding === AMOUNTS) return readCodes(reader, values, 0, count)
  const isTime = coding === TIMES
  const first = reader.golomb(isTime ? 0 : 3 * SMALL)
  let value = isTime ? start + first * step : unzigzag(first)
  values[0] = value
  readCodes(reader, values, 1, count)
  for (let index = 1; index < count; index++) {
    value += isTime ? values[index] * step : unzigzag(values[index])
    values[index] = value
  }
}

/** Reads a stored table's columns in turn, from the first. */
export class ColumnReader {
  constructor(buffer, offset, layout, grid) {
    this.reader = new BitReader(buffer, offset)
    this.layout = layout
    this.grid = grid
    this.column = 0
    this.rows = this.reader.golomb(SMALL)
    if (!(this.rows * layout.length <= MAX_CELLS)) {
      throw new RangeError('Stored telemetry is damaged: a table is too long')
    }
  }

  /** Leaves the next column in the first `rows` of `values`. */
  next(values) {
    const { reader, rows, grid } = this
    const coding = this.layout[this.column++]
    const known = reader.golomb(0)
    if (known === Known.ALL) {
      return readValues(reader, values, coding, rows, grid)
    }
    let count = 0
    for (let row = 0; row < rows; row++) {
      knownRows[row] = known === Known.NONE ? 0 : reader.bit()
      count += knownRows[row]
    }
    readValues(reader, values, coding, count, grid)
    for (let row = rows - 1; row >= 0; row--) {
      values[row] = knownRows[row] ? values[--count] : NaN
    }
  }
}

export function decodeTable(buffer, offset, layout, grid) {
  const columns = new ColumnReader(buffer, offset, layout, grid)
  const { rows } = columns
  const width = layout.length
  const table = UNKNOWNS.slice(0, rows * width)
  for (let column = 0; column < width; column++) {
    columns.next(codes)
    for (let row = 0; row < rows; row++) {
      table[row * width + column] = codes[row]
    }
  }
  return table
}
