import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { DateTime } from 'luxon'
import { isOffAt, nextSwitch, switchesBetween } from './downtime.js'
import { blocksOf, covers, rangesOf, timeOf, withoutRange } from './schedule.js'
import { scheduleSchema } from './schemas/schedule.js'
import { validate } from './validate.js'
import { MINUTE } from './time.js'

const SEEDED = { seed: 2027, numRuns: 150 }
const QUARTERS = Array.from({ length: 7 * 96 }, (_, index) => index * 15)

const check = (...blocks) => validate(scheduleSchema, { name: 'Night', blocks })
const block = (day, start, end, crossesMidnight = false) => ({
  day,
  start,
  end,
  crossesMidnight
})
const daily = (...times) =>
  rangesOf([0, 1, 2, 3, 4, 5, 6].map((day) => block(day, ...times)))

const anyBlocks = fc.array(
  fc
    .tuple(fc.nat(6), fc.nat(95), fc.nat(96))
    .map(([day, start, end]) =>
      block(day, timeOf(start * 15), timeOf(end * 15), start >= end)
    ),
  { maxLength: 12 }
)

/** The rule as people say it, with no ranges. */
const isInBlock = (blocks, day, time) =>
  blocks.some(({ start, end, ...one }) =>
    one.crossesMidnight
      ? (one.day === day && time >= start) ||
        ((one.day + 1) % 7 === day && time < end)
      : one.day === day && time >= start && time < end
  )

test('a block may end at 24:00, and runs backwards only across midnight', () => {
  assert.equal(check(block(1, '22:00', '24:00')).fields, null)
  assert.equal(check(block(1, '22:00', '06:00', true)).fields, null)
  const refusals = [
    [block(1, '22:00', '06:00'), /crossing midnight/],
    [block(1, '22:00', '22:00'), /must end after it starts/],
    [block(1, '06:00', '22:00', true), /no later in the day/],
    [block(1, '24:00', '06:00', true), /Start must be a time/],
    [block(1, '22:00', '24:01'), /End must be a time/],
    [block(1, 'late', '24:00'), /Start must be a time/],
    [block(7, '22:00', '24:00'), /0 \(Sunday\)/],
    [{ day: 1 }, /Start is required/],
    [null, /object/]
  ]
  for (const [refused, message] of refusals) {
    assert.match(check(refused).fields.blocks, message)
  }
})

test('times are taken as people type them', () => {
  for (const start of ['19:30', ' 19.30', '1930', '7:30 PM', '19:30:00']) {
    assert.equal(check(block(1, start, '24')).value.blocks[0].start, '19:30')
  }
  assert.deepEqual(check(block(1, '12am', '7')).value.blocks, [
    block(1, '00:00', '07:00')
  ])
})

test('overlapping blocks merge, also from Saturday into Sunday', () => {
  const { value } = check(
    block(1, '10:00', '14:00'),
    block(1, '08:00', '12:00'),
    block(6, '22:00', '02:00', true),
    block(0, '01:00', '06:00')
  )
  assert.deepEqual(value.blocks, [
    block(1, '08:00', '14:00'),
    block(6, '22:00', '06:00', true)
  ])
})

test('merging keeps every minute as it was, and saving again changes nothing', () => {
  const property = fc.property(anyBlocks, (blocks) => {
    const saved = check(...blocks).value.blocks
    assert.deepEqual(check(...saved), check(...blocks))
    const ranges = rangesOf(saved)
    for (const minute of QUARTERS) {
      const [day, time] = [Math.floor(minute / 1440), timeOf(minute % 1440)]
      assert.equal(covers(ranges, minute), isInBlock(blocks, day, time))
    }
  })
  fc.assert(property, SEEDED)
})

test('cutting an hour out of a night leaves both its sides', () => {
  const night = rangesOf([block(0, '22:00', '06:00', true)])
  assert.deepEqual(blocksOf(withoutRange(night, [1440, 1500])), [
    block(0, '22:00', '24:00'),
    block(1, '01:00', '06:00')
  ])
})

test('London nights keep their local times, so last 7 and 9 hours as the clocks change', () => {
  const ranges = daily('22:00', '06:00', true)
  const switchesFrom = (noon) => {
    const from = Date.parse(noon)
    return switchesBetween(
      ranges,
      'Europe/London',
      from,
      from + 2880 * MINUTE
    ).map(({ at }) => new Date(at).toISOString().slice(5, 16))
  }
  assert.deepEqual(switchesFrom('2027-03-27T12:00Z'), [
    ...['03-27T22:00', '03-28T05:00'],
    ...['03-28T21:00', '03-29T05:00']
  ])
  assert.deepEqual(switchesFrom('2027-10-30T12:00Z'), [
    ...['10-30T21:00', '10-31T06:00'],
    ...['10-31T22:00', '11-01T06:00']
  ])
})

test('an empty or a full week never switches', () => {
  assert.equal(nextSwitch([], 'UTC', 0), null)
  assert.equal(nextSwitch(daily('00:00', '24:00'), 'UTC', 0), null)
})

test('switches are exactly where the wall clock enters or leaves a block', () => {
  const clockChanges = fc.constantFrom(
    ['Europe/London', '2027-03-28T01:00Z'],
    ['Europe/London', '2027-10-31T01:00Z'],
    ['America/New_York', '2027-11-07T06:00Z'],
    ['America/Santiago', '2027-09-05T04:00Z'],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
    ['Asia/Kathmandu', '2027-01-02T18:15Z']
  )
  const property = fc.property(anyBlocks, clockChanges, (blocks, change) => {
    const [zone, moment] = change
    const from = Date.parse(moment) - 360 * MINUTE
    const times = QUARTERS.slice(0, 60).map((minute) => from + minute * MINUTE)
    const states = times.map((at) => {
      const local = DateTime.fromMillis(at, { zone })
      const time = local.toFormat('HH:mm')
      return { at, off: isInBlock(blocks, local.weekday % 7, time) }
    })
    const ranges = rangesOf(blocks)
    assert.equal(isOffAt(ranges, zone, from), states[0].off)
    assert.deepEqual(
      switchesBetween(ranges, zone, from, times.at(-1)),
      states.slice(1).filter(({ off }, index) => off !== states[index].off)
    )
  })
  fc.assert(property, SEEDED)
})
