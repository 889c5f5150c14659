import { isoTime } from '#server/platform/http/range.js'

export const bucketFinder =
  ({ from, to, buckets }) =>
  (at) =>
    Math.min(buckets - 1, Math.floor(((at - from) * buckets) / (to - from)))

/** A silence that is still going on has no row, and so no number of its own. */
export const eventId = ({ id, deviceId }) =>
  id < 0 ? `offline-${deviceId}` : String(id)

/** One mark for each bucket that holds events, which are in order. */
export function marksOf(events, grid) {
  const bucketOf = bucketFinder(grid)
  const marks = []
  let mark = null
  for (const event of events) {
    const bucket = bucketOf(event.at)
    if (mark?.bucket !== bucket) {
      mark = { bucket, first: event, count: 0, types: {} }
      marks.push(mark)
    }
    mark.lastAt = event.at
    mark.count++
    if (event.remark === 'leftNormally')
      mark.leftNormally = (mark.leftNormally ?? 0) + 1
    mark.types[event.type] = (mark.types[event.type] ?? 0) + 1
  }
  return marks.map(({ first, lastAt, count, types, leftNormally }) => ({
    at: isoTime(first.at),
    to: isoTime(lastAt),
    count,
    types,
    leftNormally,
    eventId: count === 1 ? eventId(first) : null
  }))
}
