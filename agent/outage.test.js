import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { needsProgram } from '#server/testing/programs.js'
import {
  assertBackfilled,
  outage,
  reportCount,
  thinning
} from './testing/outage.js'
import { LAPTOP, PHONE } from './testing/site.js'

const options = { ...needsProgram('busybox'), concurrency: true }

describe('an outage', options, () => {
  it('keeps every total and event when quiet samples are thinned', async (t) => {
    const atEnd = thinning('packed sparse')
    const { setting, truth, sent } = await outage(t, { minutes: 6, atEnd })

    await assertBackfilled(truth, setting, [PHONE, LAPTOP])
    assert.ok(reportCount(sent) < 30)
  })

  it('where connections hang does not hold up the reports', async (t) => {
    const { setting, truth, sent } = await outage(t, {
      minutes: 4,
      uplink: 'stalled'
    })

    await assertBackfilled(truth, setting, [PHONE, LAPTOP])
    assert.ok(reportCount(sent) >= 24)
  })
})
