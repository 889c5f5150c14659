// A window is the stretch of time on screen: { from, to } in ms.
import { LONGEST_RANGE_MS, SHORTEST_RANGE_MS } from '#rules/ranges.js'

export const clamp = (value, low, high) => Math.min(Math.max(value, low), high)

export const lengthOf = ({ from, to }) => to - from

export const contains = ({ from, to }, at) => at >= from && at <= to

/** Maps times to 0..width and back. */
export function timeScale(window, width) {
  const msPerPixel = lengthOf(window) / width
  return {
    window,
    width,
    msPerPixel,
    x: (at) => (at - window.from) / msPerPixel,
    at: (x) => window.from + clamp(x, 0, width) * msPerPixel
  }
}

const allowedLength = (length) =>
  clamp(length, SHORTEST_RANGE_MS, LONGEST_RANGE_MS)

/** The nearest window that lies between the oldest history and `now`. */
export function fit(window, now) {
  const length = allowedLength(lengthOf(window))
  const middle = (window.from + window.to) / 2
  const from = clamp(middle - length / 2, now - LONGEST_RANGE_MS, now - length)
  return { from, to: from + length }
}

/** Zooms in by `factor` (out, below 1), keeping `anchor` where it is on screen. */
export function zoom(window, factor, anchor = (window.from + window.to) / 2) {
  const length = allowedLength(lengthOf(window) / factor)
  const from = anchor - ((anchor - window.from) / lengthOf(window)) * length
  return { from, to: from + length }
}

export const pan = ({ from, to }, ms) => ({ from: from + ms, to: to + ms })

export const around = (at, length) => ({
  from: at - length / 2,
  to: at + length / 2
})

/** A window that shows `stretch` with some of what came before and after. */
export const framing = (stretch, margin) => {
  const padding = Math.max(lengthOf(stretch) / 4, margin)
  return { from: stretch.from - padding, to: stretch.to + padding }
}
