// A sample is { from, to, ... }: what was measured over one stretch of time.

// Samples at least this wide are drawn as steps, since a slope between them
// would show values that nobody measured.
const STEP_PIXELS = 7

/** Splits samples wherever time is missing or the value is unknown. */
export function unbrokenRuns(samples, valueOf) {
  const runs = []
  let previous = null
  for (const sample of samples) {
    if (valueOf(sample) == null) continue
    if (previous && sample.from <= previous.to) runs.at(-1).push(sample)
    else runs.push([sample])
    previous = sample
  }
  return runs
}

function outline(run, valueOf, x, y) {
  return run.flatMap((sample, index) => {
    const left = x(sample.from)
    const right = x(sample.to)
    const level = y(valueOf(sample))
    const isWide = right - left >= STEP_PIXELS
    const corners = []
    if (isWide || index === 0) corners.push([left, level])
    if (!isWide) corners.push([(left + right) / 2, level])
    if (isWide || index === run.length - 1) corners.push([right, level])
    return corners
  })
}

const trace = (corners) =>
  'M' + corners.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')

/** SVG path data for a line that breaks at gaps, and for the area under it. */
export function seriesPaths(samples, valueOf, { x, y, floor }) {
  const outlines = unbrokenRuns(samples, valueOf).map((run) =>
    outline(run, valueOf, x, y)
  )
  const closed = (corners) =>
    `${trace([[corners[0][0], floor], ...corners, [corners.at(-1)[0], floor]])}Z`
  return {
    line: outlines.map(trace).join(''),
    area: outlines.map(closed).join('')
  }
}

/** One path of rectangles, so that a thousand spans cost one element. */
export function barsPath(stretches, scale, top, height, minWidth = 0) {
  return stretches
    .map(({ from, to }) => {
      const left = Math.max(scale.x(from), 0)
      const right = Math.min(scale.x(to), scale.width)
      const width = Math.max(right - left, minWidth)
      const start = (left + right - width) / 2
      return `M${start.toFixed(1)} ${top}h${width.toFixed(1)}v${height}h${(-width).toFixed(1)}Z`
    })
    .join('')
}
