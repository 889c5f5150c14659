import {
  formatAgo,
  formatBytes,
  formatDuration,
  formatRate,
  formatTime
} from './format'

test.each([
  [formatBytes, 0, '0 B'],
  [formatBytes, 1_540_000, '1.54 MB'],
  [formatRate, 0, '0 bit/s'],
  [formatRate, 0.3, '0 bit/s'],
  [formatRate, 94_170_000, '94.2 Mbit/s'],
  [formatDuration, 400, '0s'],
  [formatDuration, 75_400, '1m 15s'],
  [formatDuration, 400 * 86_400_000 + 3_660_000, '400d 1h']
])('%p shows %p as %p', (format, value, text) => {
  expect(format(value)).toBe(text)
})

test('an unknown value is a dash, never zero', () => {
  const formats = [
    formatBytes,
    formatRate,
    formatDuration,
    formatTime,
    formatAgo
  ]
  expect(formats.map((format) => format(null))).toEqual(formats.map(() => '–'))
})

test('the hour that a clock change repeats is told apart by its zone name', () => {
  const shown = (at) => formatTime(at, 'America/New_York', 'full')
  expect(shown('2026-11-01T05:30:00Z')).toBe('1 Nov 2026, 01:30:00 EDT')
  expect(shown('2026-11-01T06:30:00Z')).toBe('1 Nov 2026, 01:30:00 EST')
})

test("a moment ahead of this device's clock is just now", () => {
  expect(formatAgo(Date.now() + 300_000)).toBe('just now')
  expect(formatAgo(Date.now() - 7_500_000)).toBe('2h ago')
})
