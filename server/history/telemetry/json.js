// A series as the API returns it.
import { isoTime } from '#server/platform/http/range.js'
import { BYTES, RESOLUTION, describe, figureNames } from './figures.js'
import { JsonWriter } from './format/json.js'
import { KINDS, RX, TX } from './kinds.js'
import { START } from './samples.js'
import { SLOT_MS, SLOT_S } from './tiers.js'

const FIRST_POINT = Buffer.from('{"at":"')
const NEXT_POINT = Buffer.from('},{"at":"')
const QUOTE = Buffer.from('"')
const KEYS = new Map(
  Object.values(KINDS).map((kind) => [
    kind,
    figureNames(kind).map((name) => Buffer.from(`,"${name}":`))
  ])
)

const writer = new JsonWriter()

const timeOf = (slot) => isoTime(slot * SLOT_MS)

function writePoints(buckets, stepS) {
  const { table, columns } = buckets
  const keys = KEYS.get(buckets.kind)
  const figures = new Float64Array(keys.length)
  let opening = FIRST_POINT
  for (let row = 0; row < table.length; row += columns.width) {
    if (buckets.isEmpty(row)) continue
    describe(buckets, row, figures)
    writer.raw(opening)
    writer.ascii(timeOf(table[row + START]))
    writer.raw(QUOTE)
    for (let index = 0; index < keys.length; index++) {
      if (index === RESOLUTION && figures[index] <= stepS) continue
      writer.raw(keys[index])
      writer.number(figures[index])
    }
    opening = NEXT_POINT
  }
  if (opening === NEXT_POINT) writer.ascii('}')
}

function totalsOf(total) {
  const names = figureNames(total.kind)
  const figures = new Float64Array(names.length)
  describe(total, 0, figures)
  figures[BYTES + RX] ||= 0
  figures[BYTES + TX] ||= 0
  return Object.fromEntries(names.map((name, index) => [name, figures[index]]))
}

/** The bytes of the answer. `range` and `step` are in slots. */
export function seriesJson({ subject, range, step, timezone, buckets, total }) {
  const stepS = step * SLOT_S
  const { resolutionS, ...totals } = totalsOf(total)
  const head = JSON.stringify({
    subjectId: subject.key,
    from: timeOf(range.from),
    to: timeOf(range.to),
    stepS,
    resolutionS: Math.max(resolutionS, range.finest.step * SLOT_S),
    timezone
  })
  writer.length = 0
  writer.raw(Buffer.from(`${head.slice(0, -1)},"points":[`))
  writePoints(buckets, stepS)
  writer.ascii(`],"totals":${JSON.stringify(totals)}}`)
  return writer.take()
}
