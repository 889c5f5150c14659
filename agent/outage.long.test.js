import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { needsProgram } from '#server/testing/programs.js'
import {
  assertBackfilled,
  outage,
  reportCount,
  thinning
} from './testing/outage.js'
import { LAPTOP, PHONE, sentTexts } from './testing/site.js'

const options = { ...needsProgram('busybox'), concurrency: true }

describe('a long outage', options, () => {
  it('of two hours is filled in whole, with true times', async (t) => {
    const { setting, truth, sent } = await outage(t, { minutes: 120 })

    await assertBackfilled(truth, setting, [PHONE, LAPTOP])
    assert.ok(reportCount(sent) >= 720)
  })

  it('that overflows the buffer loses the oldest reports, and says so', async (t) => {
    const { setting, sent } = await outage(t, {
      minutes: 11,
      env: { SITEWAVE_BUFFER_KB: 0 }
    })

    assert.match(sent, /^@report .* thinned\n@log lost$/m)
    assert.doesNotMatch(sent, /AP-STA-CONNECTED/)
    assert.equal((await setting.owner.get(setting.item)).clientCount, 1)
  })

  it('keeps every event, and the totals of clients that stay, when thinned again', async (t) => {
    const atEnd = thinning('packed sparse', 'sparse bare')
    const { setting, truth, sent } = await outage(t, { minutes: 6, atEnd })

    await assertBackfilled(truth, setting, [PHONE])
    assert.match(sent, /^@report .* thinned\n@log\n.*AP-STA-CONNECTED/m)
  })

  it('goes on when the server takes only part of a pack', async (t) => {
    const atEnd = (device) => {
      device.faults.rewriteAnswer = (path, text) => {
        const [, first] = /^@report (\d+)/m.exec(sentTexts(device).at(-1))
        return text.replace(
          /^ack (\d+)/m,
          (line, last) => `ack ${Math.min(last, Number(first) + 9)}`
        )
      }
    }
    const { setting, truth } = await outage(t, { minutes: 6, atEnd })

    await assertBackfilled(truth, setting, [PHONE, LAPTOP])
    assert.deepEqual(
      sentTexts(setting.device).slice(0, 3).map(reportCount),
      [30, 20, 10]
    )
  })
})
