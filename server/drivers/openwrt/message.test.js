import assert from 'node:assert/strict'
import { test } from 'node:test'
import { readRequest } from './message.js'
import { reportText, requestText } from './testing/requests.js'

test('reading stops at a flood of sections', () => {
  const flood = '@a\n'.repeat(100_000)
  const reports = [reportText(1, {}) + flood, reportText(2, {})]
  const request = readRequest(requestText({ uptime: 20 }, reports))
  assert.deepEqual(
    request.reports.map(({ sequence }) => sequence),
    [1]
  )
})
