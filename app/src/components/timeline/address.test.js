import fc from 'fast-check'
import { LONGEST_RANGE_MS, RANGES, SHORTEST_RANGE_MS } from '#rules/ranges.js'
import { lengthOf } from 'components/charts/timeWindow'
import { fixedParams, readAddress, windowParams } from './address'

fc.configureGlobal({ seed: 1410 })

const NOW = Date.parse('2027-01-05T12:00:00Z')

test('a zoomed window comes back from the URL as it was', () => {
  fc.assert(
    fc.property(
      fc.nat(1e7),
      fc.integer({ min: 10, max: 1e7 }),
      (ago, seconds) => {
        const to = NOW - ago * 1000
        const window = { from: to - seconds * 1000, to }
        expect(readAddress(fixedParams(window)).fixed).toEqual(window)
      }
    )
  )
})

test('a mangled link still opens on a range that the server accepts', () => {
  const time = fc
    .date({ noInvalidDate: true })
    .map((date) => date.toISOString())
  const text = fc.oneof(
    fc.string(),
    time,
    fc.constantFrom('7d', 'constructor', undefined)
  )
  fc.assert(
    fc.property(
      fc.record({ range: text, from: text, to: text, at: text }),
      (params) => {
        const { range, fixed, pinnedAt } = readAddress(params)
        const length = fixed ? lengthOf(fixed) : RANGES[range]
        expect(length).toBeGreaterThanOrEqual(SHORTEST_RANGE_MS)
        expect(length).toBeLessThanOrEqual(LONGEST_RANGE_MS)
        expect(pinnedAt).not.toBeNaN()
      }
    )
  )
})

test('panning back to now makes a named range live again', () => {
  const hourTo = (to) => windowParams({ from: to - RANGES['1h'], to }, NOW)
  expect(hourTo(NOW - 1000)).toEqual({ range: '1h' })
  expect(hourTo(NOW - 60_000)).toEqual({
    from: '2027-01-05T10:59:00Z',
    to: '2027-01-05T11:59:00Z'
  })
})
