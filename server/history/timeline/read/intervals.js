// Lists of `{ from, to }` in milliseconds, sorted and not overlapping.

export function clip(intervals, { from, to }) {
  return intervals
    .filter((interval) => interval.to > from && interval.from < to)
    .map((interval) => ({
      ...interval,
      from: Math.max(interval.from, from),
      to: Math.min(interval.to, to)
    }))
}

/** The parts of `intervals` that lie in one of `others`. */
export function intersect(intervals, others) {
  const shared = []
  let first = 0
  for (const interval of intervals) {
    while (others[first]?.to <= interval.from) first++
    for (let i = first; others[i]?.from < interval.to; i++) {
      shared.push(...clip([interval], others[i]))
    }
  }
  return shared
}

/** The look of a time that nobody could have seen. */
export const UNOBSERVED = { state: 'unobserved' }

export const sameLook = (a, b) =>
  a.state === b.state && a.apId === b.apId && a.band === b.band

/** Adds a span to the end of `spans`, or lengthens the last one if it looks the same. */
export function extend(spans, span) {
  if (span.to <= span.from) return
  const last = spans.at(-1)
  if (last?.to === span.from && sameLook(last, span)) last.to = span.to
  else spans.push(span)
}

/** Lays the intervals that `coverOf(span)` returns over each span, with `look`. */
export function overlay(spans, coverOf, look) {
  const result = []
  for (const span of spans) {
    let { from } = span
    for (const cover of coverOf(span)) {
      if (cover.from >= span.to) break
      if (cover.to <= from) continue
      const to = Math.min(cover.to, span.to)
      extend(result, { ...span, from, to: cover.from })
      extend(result, { ...look, from: Math.max(from, cover.from), to })
      from = to
    }
    extend(result, from === span.from ? span : { ...span, from })
  }
  return result
}

export const totalMs = (intervals) =>
  intervals.reduce((sum, { from, to }) => sum + to - from, 0)
