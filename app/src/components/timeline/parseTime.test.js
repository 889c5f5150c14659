import fc from 'fast-check'
import { DateTime } from 'luxon'
import { parseTime } from './parseTime'

// Tuesday 11:00 in New York, two days after its clocks went forward.
const NOW = Date.parse('2027-03-16T15:00:00Z')
const ZONE = 'America/New_York'

test.each([
  ['yesterday 14:10', '2027-03-15T14:10-04:00'],
  ['  2:10 PM   Yesterday ', '2027-03-15T14:10-04:00'],
  ['14:10', '2027-03-15T14:10-04:00'],
  ['1410', '2027-03-15T14:10-04:00'],
  ['14h10', '2027-03-15T14:10-04:00'],
  ['9.30', '2027-03-16T09:30-04:00'],
  ['friday 14:10', '2027-03-12T14:10-05:00'],
  ['12/3 9:00', '2027-03-12T09:00-05:00'],
  ['3/12 9:00', '2027-03-12T09:00-05:00'],
  ['25 dec 8am', '2026-12-25T08:00-05:00'],
  ['20 minutes ago', '2027-03-16T10:40-04:00'],
  ['2027-03-12T14:10:05Z', '2027-03-12T14:10:05Z']
])('"%s" is %s', (text, iso) => {
  expect(parseTime(text, ZONE, NOW)).toEqual({
    at: Date.parse(iso),
    hasTime: true
  })
})

test('a date alone is midnight at the site', () => {
  expect(parseTime('5 Jan', ZONE, NOW)).toEqual({
    at: Date.parse('2027-01-05T00:00-05:00'),
    hasTime: false
  })
})

test('"yesterday" is the day before at the site, not in UTC', () => {
  const lateEvening = Date.parse('2027-07-01T02:30Z')
  expect(parseTime('yesterday 14:10', ZONE, lateEvening).at).toBe(
    Date.parse('2027-06-29T14:10-04:00')
  )
})

test.each([
  '',
  'soon',
  'yesterdy 14:10',
  '25:61',
  '9am to 5pm',
  '1'.repeat(1e5)
])('text that is not one time is refused (%#)', (text) =>
  expect(parseTime(text, ZONE, NOW)).toBeNull()
)

test('a written-out time reads back the same in any zone', () => {
  const zones = fc.constantFrom(ZONE, 'Asia/Kathmandu', 'Pacific/Auckland')
  const format = 'd LLL yyyy HH:mm:ss'
  const write = (at, zone) =>
    DateTime.fromMillis(at, { zone, locale: 'en-US' }).toFormat(format)
  fc.assert(
    fc.property(zones, fc.nat(365 * 86_400), (zone, secondsAgo) => {
      const text = write(NOW - secondsAgo * 1000, zone)
      expect(write(parseTime(text, zone, NOW).at, zone)).toBe(text)
    }),
    { seed: 1410 }
  )
})
