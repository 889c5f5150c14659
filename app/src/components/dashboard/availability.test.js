import { availabilityText, segmentsOf } from './availability'

test('the shortest outage colours its segment, and unseen time is not called up', () => {
  const spans = [
    { from: 100, to: 250, state: 'up' },
    { from: 250, to: 251, state: 'down' },
    { from: 251, to: 390, state: 'up' },
    { from: 390, to: 400, state: 'degraded' }
  ]
  const states = segmentsOf(spans, { from: 0, to: 400 }, 4).map(
    ({ state }) => state
  )
  expect(states).toEqual(['unobserved', 'up', 'down', 'degraded'])
})

test.each([
  [100, '100%'],
  [99.999, '99.99%'],
  [98.75, '98.75%'],
  [null, '–']
])('an availability of %p reads %s', (percent, text) => {
  expect(availabilityText(percent)).toBe(text)
})
