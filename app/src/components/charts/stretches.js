// Sorted, non-overlapping lists of { from, to }: samples, spans and gaps.
import { bisector } from 'd3-array'

const byEnd = bisector((stretch) => stretch.to)

/** The stretch that holds `at`, if any. */
export function stretchAt(stretches, at) {
  const stretch = stretches[byEnd.right(stretches, at)]
  return stretch?.from <= at ? stretch : undefined
}

/** The stretches that reach into `window`. */
export function stretchesIn(stretches, window) {
  const found = []
  let index = byEnd.right(stretches, window.from)
  while (stretches[index]?.from < window.to) found.push(stretches[index++])
  return found
}

/** The parts of `window` that no stretch covers. */
export function uncovered(stretches, window) {
  const holes = []
  let reached = window.from
  for (const { from, to } of stretchesIn(stretches, window)) {
    if (from > reached) holes.push({ from: reached, to: from })
    reached = to
  }
  if (reached < window.to) holes.push({ from: reached, to: window.to })
  return holes
}

/** The parts of the stretches that lie inside `window`. */
export const cutTo = (stretches, window) =>
  stretchesIn(stretches, window).map((stretch) => ({
    ...stretch,
    from: Math.max(stretch.from, window.from),
    to: Math.min(stretch.to, window.to)
  }))
