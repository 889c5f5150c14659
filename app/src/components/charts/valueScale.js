import { range, tickStep } from 'd3-array'

/**
 * A vertical scale with round ticks that holds `low`..`high`. The top of the
 * plot is y = 0.
 */
export function valueScale(low, high, height, count) {
  const step = tickStep(low, high, count)
  const first = Math.floor(low / step)
  const last = Math.ceil(high / step)
  // Multiples of 0.1 and the like pick up rounding noise.
  const ticks = range(first, last + 1).map((n) => +(n * step).toPrecision(12))
  const bottom = ticks[0]
  const top = ticks.at(-1)
  return { ticks, y: (value) => ((top - value) / (top - bottom)) * height }
}
