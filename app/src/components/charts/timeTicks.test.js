import fc from 'fast-check'
import { HOUR } from '#rules/time.js'
import { timeTicks } from './timeTicks'

const labels = (from, to, zone, count) =>
  timeTicks({ from: Date.parse(from), to: Date.parse(to) }, zone, count).map(
    (tick) => tick.label
  )

test('ticks follow the wall clock of the site, and midnight names the day', () => {
  expect(
    labels('2027-07-01T01:30Z', '2027-07-01T05:30Z', 'America/New_York', 4)
  ).toEqual(['22:00', '23:00', 'Thu 1', '01:00'])
})

test('the hour that spring skips has no tick', () => {
  expect(
    labels('2027-03-27T23:00Z', '2027-03-28T03:00Z', 'Europe/London', 4)
  ).toEqual(['23:00', 'Sun 28', '02:00', '03:00', '04:00'])
})

test('the hour that autumn repeats has two ticks', () => {
  expect(
    labels('2027-10-30T23:00Z', '2027-10-31T03:00Z', 'Europe/London', 4)
  ).toEqual(['Sun 31', '01:00', '01:00', '02:00', '03:00'])
})

test('weekly ticks fall on Mondays', () => {
  expect(
    labels('2027-03-02T00:00Z', '2027-04-01T00:00Z', 'Europe/Berlin', 5)
  ).toEqual(['8 Mar', '15 Mar', '22 Mar', '29 Mar'])
})

test('ticks are inside the window, apart, and labelled as Intl tells the time', () => {
  const clockChange = fc.constantFrom(
    ['Europe/Berlin', '2027-10-31T01:00Z'],
    ['America/New_York', '2027-03-14T07:00Z'],
    ['America/Santiago', '2027-09-05T04:00Z'],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
    ['Asia/Kathmandu', '2027-01-01T00:00Z']
  )
  const length = fc
    .double({ min: 4, max: Math.log10(9000 * HOUR), noNaN: true })
    .map((power) => Math.round(10 ** power))
  const percent = fc.integer({ min: 0, max: 100 })
  const count = fc.integer({ min: 4, max: 14 })

  const check = ([timeZone, change], ms, before, wanted) => {
    const from = Date.parse(change) - Math.round((ms * before) / 100)
    const ticks = timeTicks({ from, to: from + ms }, timeZone, wanted)
    expect(ticks.length).toBeGreaterThan(0)
    expect(ticks[0].at).toBeGreaterThanOrEqual(from)
    expect(ticks.at(-1).at).toBeLessThanOrEqual(from + ms)
    ticks.slice(1).forEach((tick, index) => {
      expect(tick.at - ticks[index].at).toBeGreaterThan((ms / wanted) * 0.6)
    })
    for (const { at, label } of ticks.filter((t) => t.label.includes(':'))) {
      const clock = new Date(at).toLocaleTimeString('en-GB', { timeZone })
      expect([label, `${label}:00`]).toContain(clock)
    }
  }
  fc.assert(fc.property(clockChange, length, percent, count, check), {
    seed: 1410
  })
})
