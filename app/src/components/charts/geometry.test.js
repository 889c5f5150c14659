import { sum } from 'd3-array'
import fc from 'fast-check'
import { clusterMarks } from './clusters'
import { seriesPaths, unbrokenRuns } from './paths'
import { cutTo, stretchAt, uncovered } from './stretches'
import { lengthOf } from './timeWindow'
import { valueScale } from './valueScale'

fc.configureGlobal({ seed: 1410 })

const valueOf = (sample) => sample.value
const flat = { x: (at) => at, y: (value) => value, floor: 100 }

// Ten-wide slots, each measured, unknown (null) or missing (undefined).
const slots = fc.array(fc.oneof(fc.nat(99), fc.constantFrom(null, undefined)))
const samplesOf = (values) =>
  values
    .map((value, slot) => ({ from: slot * 10, to: slot * 10 + 10, value }))
    .filter(({ value }) => value !== undefined)

describe('lines', () => {
  test('break at every gap and nowhere else', () => {
    fc.assert(
      fc.property(slots, (values) => {
        const expected = values
          .map((value) => value ?? '|')
          .join(' ')
          .split('|')
          .map((run) => run.trim())
          .filter(Boolean)
        const runs = unbrokenRuns(samplesOf(values), valueOf)
        expect(runs.map((run) => run.map(valueOf).join(' '))).toEqual(expected)
      })
    )
  })

  test('draw zero as a value and a gap as nothing', () => {
    const { line } = seriesPaths(samplesOf([0, undefined, 5]), valueOf, flat)
    expect(line).toBe('M0.0 0.0L10.0 0.0M20.0 5.0L30.0 5.0')
  })

  test('give a lone narrow sample its whole width', () => {
    const lone = [{ from: 4, to: 6, value: 9 }]
    expect(seriesPaths(lone, valueOf, flat).line).toBe(
      'M4.0 9.0L5.0 9.0L6.0 9.0'
    )
  })
})

test('every moment of a window is in one sample or one gap', () => {
  fc.assert(
    fc.property(slots, fc.nat(60), fc.nat(90), (values, from, length) => {
      const window = { from, to: from + length + 1 }
      const samples = samplesOf(values)
      const gaps = uncovered(samples, window)
      expect(sum([...cutTo(samples, window), ...gaps], lengthOf)).toBe(
        lengthOf(window)
      )
      for (let at = window.from; at < window.to; at++) {
        expect(!stretchAt(samples, at)).toBe(Boolean(stretchAt(gaps, at)))
      }
    })
  )
})

const dropsIn = (mark) => mark.types.disconnect ?? 0

test('a cluster stands where its weightiest event happened', () => {
  const marks = [
    { from: 1, to: 1, types: { roam: 1 } },
    { from: 7, to: 7, types: { disconnect: 1 } },
    { from: 8, to: 9, types: { roam: 2 } }
  ]
  expect(clusterMarks(marks, 10, dropsIn)).toEqual([
    { at: 7, from: 1, to: 9, count: 4, types: { roam: 3, disconnect: 1 } }
  ])
})

test('clusters keep every event and never crowd each other', () => {
  const marks = fc
    .array(fc.tuple(fc.nat(1000), fc.constantFrom('roam', 'disconnect')))
    .map((events) =>
      events
        .sort(([a], [b]) => a - b)
        .map(([at, type], eventId) => {
          return { from: at, to: at, count: 1, types: { [type]: 1 }, eventId }
        })
    )
  fc.assert(
    fc.property(marks, fc.integer({ min: 1, max: 300 }), (all, spacing) => {
      const clusters = clusterMarks(all, spacing, dropsIn)
      const roams = (list) => sum(list, (mark) => mark.types.roam)
      expect(sum(clusters, (cluster) => cluster.count)).toBe(all.length)
      expect(roams(clusters)).toBe(roams(all))
      clusters.forEach((cluster, index) => {
        expect(cluster.eventId !== undefined).toBe(cluster.count === 1)
        const next = clusters[index + 1]?.at ?? Infinity
        expect(next - cluster.at).toBeGreaterThanOrEqual(spacing)
      })
    })
  )
})

test('a value scale holds its values between a few round ticks', () => {
  const low = fc.integer({ min: -100, max: 0 })
  const length = fc.double({ min: 0.01, max: 1e10, noNaN: true })
  fc.assert(
    fc.property(low, length, (bottom, size) => {
      const { ticks, y } = valueScale(bottom, bottom + size, 100, 3)
      expect(y(bottom)).toBeLessThanOrEqual(100.0001)
      expect(y(bottom + size)).toBeGreaterThanOrEqual(-0.0001)
      expect(ticks.length).toBeLessThanOrEqual(7)
    })
  )
})
