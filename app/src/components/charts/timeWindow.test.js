import fc from 'fast-check'
import { LONGEST_RANGE_MS, SHORTEST_RANGE_MS } from '#rules/ranges.js'
import { DAY } from '#rules/time.js'
import { fit, lengthOf, timeScale, zoom } from './timeWindow'

fc.configureGlobal({ seed: 1410 })

const NOW = Date.parse('2027-07-01T12:00:00Z')
const windowOf = (length) =>
  fc
    .tuple(fc.integer({ min: NOW - 500 * DAY, max: NOW + 5 * DAY }), length)
    .map(([from, ms]) => ({ from, to: from + ms }))
const anyWindow = windowOf(fc.integer({ min: 1, max: 900 * DAY }))
const allowedWindow = windowOf(
  fc.integer({ min: SHORTEST_RANGE_MS, max: LONGEST_RANGE_MS })
)
const share = fc.double({ min: 0, max: 1, noNaN: true })

test('any window is fitted to one that the server accepts', () => {
  fc.assert(
    fc.property(anyWindow, (window) => {
      const fitted = fit(window, NOW)
      expect(lengthOf(fitted)).toBeGreaterThanOrEqual(SHORTEST_RANGE_MS)
      expect(fitted.from).toBeGreaterThanOrEqual(NOW - LONGEST_RANGE_MS)
      expect(fitted.to).toBeLessThanOrEqual(NOW)
      expect(fit(fitted, NOW)).toEqual(fitted)
    })
  )
})

test('panning into the future stops at now without zooming', () => {
  const window = { from: NOW - DAY / 2, to: NOW + DAY / 2 }
  expect(fit(window, NOW)).toEqual({ from: NOW - DAY, to: NOW })
})

test('zooming keeps the time under the pointer where it is', () => {
  const factor = fc.double({ min: 0.001, max: 1000, noNaN: true })
  fc.assert(
    fc.property(allowedWindow, share, factor, (window, place, by) => {
      const anchor = timeScale(window, 1000).at(place * 1000)
      const zoomed = timeScale(zoom(window, by, anchor), 1000)
      expect(zoomed.x(anchor)).toBeCloseTo(place * 1000, 2)
    })
  )
})

test('zooming in stops at ten seconds', () => {
  expect(lengthOf(zoom({ from: 0, to: DAY }, 1e9))).toBe(10_000)
})
