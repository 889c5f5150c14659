import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR } from '#rules/time.js'
import { planBackfill } from './backfill.js'

test('a month is planned in slices of at most 12 buckets, so that none holds up requests', () => {
  const slices = planBackfill({
    polledAt: null,
    now: 1000 * 24 * HOUR,
    fineHours: 24
  })
  const buckets = slices.map(({ from, to, stepMs }) => (to - from) / stepMs)
  assert.equal(Math.max(...buckets), 12)
  assert.equal(slices.at(-1).from, 970 * 24 * HOUR)
})
