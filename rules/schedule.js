// A schedule's blocks, as ranges of minutes of the week on a wall clock.
// Minute 0 is Sunday 00:00, and a range `[from, to]` leaves out its end.

export const DAY_MINUTES = 24 * 60
export const WEEK_MINUTES = 7 * DAY_MINUTES

const twoDigits = (number) => String(number).padStart(2, '0')

export const timeOf = (minutes) =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`

export function minutesOf(time) {
  const [hours, minutes] = time.split(':').map(Number)
  return hours * 60 + minutes
}

/** Sorted, with ranges that overlap or touch made one. */
export function mergeRanges(ranges) {
  const merged = []
  for (const [from, to] of [...ranges].sort((a, b) => a[0] - b[0])) {
    const last = merged[merged.length - 1]
    if (last && from <= last[1]) last[1] = Math.max(last[1], to)
    else merged.push([from, to])
  }
  return merged
}

export const withoutRange = (ranges, [cutFrom, cutTo]) =>
  ranges
    .flatMap(([from, to]) => [
      [from, Math.min(to, cutFrom)],
      [Math.max(from, cutTo), to]
    ])
    .filter(([from, to]) => from < to)

export const covers = (ranges, minute) =>
  ranges.some(([from, to]) => from <= minute && minute < to)

function rangesOfBlock({ day, start, end, crossesMidnight }) {
  const from = day * DAY_MINUTES + minutesOf(start)
  const to = (crossesMidnight ? day + 1 : day) * DAY_MINUTES + minutesOf(end)
  if (to <= WEEK_MINUTES) return [[from, to]]
  return [
    [from, WEEK_MINUTES],
    [0, to - WEEK_MINUTES]
  ]
}

export const rangesOf = (blocks) => mergeRanges(blocks.flatMap(rangesOfBlock))

/** Saturday night and Sunday morning as one range, which ends past the week's end. */
function joinedAcrossWeeks(ranges) {
  const first = ranges[0]
  const last = ranges[ranges.length - 1]
  if (first === last || first[0] > 0 || last[1] < WEEK_MINUTES) return ranges
  return [...ranges.slice(1, -1), [last[0], WEEK_MINUTES + first[1]]]
}

function blocksOfRange([from, to]) {
  const day = Math.floor(from / DAY_MINUTES)
  const midnight = (day + 1) * DAY_MINUTES
  const block = { day: day % 7, start: timeOf(from % DAY_MINUTES) }
  if (to <= midnight) {
    const end = timeOf(to - day * DAY_MINUTES)
    return [{ ...block, end, crossesMidnight: false }]
  }
  if (to - from <= DAY_MINUTES) {
    return [{ ...block, end: timeOf(to - midnight), crossesMidnight: true }]
  }
  return [...blocksOfRange([from, midnight]), ...blocksOfRange([midnight, to])]
}

/** Blocks that cover exactly these ranges and do not overlap, in week order. */
export const blocksOf = (ranges) =>
  joinedAcrossWeeks(mergeRanges(ranges))
    .flatMap(blocksOfRange)
    .sort((a, b) => a.day - b.day || minutesOf(a.start) - minutesOf(b.start))
