import { readHistory, samplesOf } from './history'

const START = Date.parse('2027-01-05T12:00:00Z')
const MINUTE = 60_000
const iso = (minutes) => new Date(START + minutes * MINUTE).toISOString()
const HOUR = { from: iso(0), to: iso(60) }

const point = (minute, more) => ({
  at: iso(minute),
  coveredS: 300,
  rxBytes: 3e8,
  txBytes: 0,
  ...more
})
const span = (from, to, state) => ({ from: iso(from), to: iso(to), state })

const historyOf = (points, spans, now = START + 600 * MINUTE) =>
  readHistory(
    {
      ...HOUR,
      stepS: 300,
      resolutionS: 10,
      points,
      totals: { rxBytes: 9e8, txBytes: 0, coveredS: 900 }
    },
    { ...HOUR, spans, marks: [], context: [], summary: {} },
    now
  )

const inMinutes = (stretches) =>
  stretches.map(({ from, to, state }) => [
    (from - START) / MINUTE,
    (to - START) / MINUTE,
    state
  ])

test('an average leaves out the time that was not measured', () => {
  const { totals } = historyOf([point(0), point(5), point(10)], [])
  expect(totals).toMatchObject({ rxBps: 8e6, txBps: 0 })
})

test('a gap says whether the client was away, not observed or only not measured', () => {
  const spans = [
    span(0, 10, 'connected'),
    span(10, 25, 'away'),
    span(25, 40, 'unobserved'),
    span(40, 60, 'connected')
  ]
  const { gaps } = historyOf([point(0), point(5), point(50), point(55)], spans)
  expect(inMinutes(gaps)).toEqual([
    [10, 25, 'away'],
    [25, 40, 'unobserved'],
    [40, 50, 'unmeasured']
  ])
})

test('neither the future nor a report on its way is a gap', () => {
  const now = START + 5.5 * MINUTE
  expect(historyOf([point(0)], [span(0, 5.5, 'connected')], now).gaps).toEqual(
    []
  )
})

test('a client that left by itself is not marked as having dropped', () => {
  const mark = {
    at: iso(5),
    to: iso(6),
    types: { disconnect: 2, connect: 1 },
    leftNormally: 2
  }
  const { marks } = readHistory(
    { ...HOUR, points: [], totals: {} },
    { ...HOUR, spans: [], marks: [mark], context: [] },
    START
  )
  expect(marks[0].types).toEqual({ left: 2, connect: 1 })
})

test('a coarse sample lasts for its own resolution', () => {
  const samples = samplesOf({
    ...HOUR,
    stepS: 10,
    points: [point(0, { resolutionS: 300 }), point(20)]
  })
  expect(samples.map(({ from, to }) => to - from)).toEqual([300_000, 10_000])
})

test('the 25-hour day of a clock change does not break the line', () => {
  const points = [point(0), point(25 * 60)]
  const [first, second] = samplesOf({ to: iso(49 * 60), stepS: 86_400, points })
  expect(first.to).toBe(second.from)
})
