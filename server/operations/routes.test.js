import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createLog } from '#server/platform/log.js'
import { onlineDevice } from '#server/testing/equipment.js'
import { httpClient } from '#server/testing/http-client.js'
import { startTestServer } from '#server/testing/server.js'

const metricsToken = 'a token for the metrics'

async function serve(t, options) {
  const server = await startTestServer(options)
  t.after(() => server.close())
  return server
}

test('health is for anyone, and there are no metrics without a token', async (t) => {
  const { anonymous } = await serve(t)
  assert.deepEqual(await anonymous.get('/health'), { status: 'ok' })
  assert.equal((await anonymous.request('GET', '/metrics')).status, 404)
})

test('metrics are for their token alone, which opens nothing else', async (t) => {
  const server = await serve(t, { metricsToken })
  const owner = await server.signUp()
  const site = await owner.addSite()
  await onlineDevice(server, owner, site)
  await owner.get(`/sites/${site.id}`)
  await server.services.jobs.run('expiry')
  for (const caller of [server.anonymous, owner]) {
    assert.equal((await caller.request('GET', '/metrics')).status, 401)
  }
  const scraper = httpClient(server.url, { token: metricsToken })
  assert.equal((await scraper.request('GET', '/sites')).status, 401)

  const text = await scraper.get('/metrics')
  for (const line of [
    'sitewave_request_seconds_count{method="GET",route="/sites/:id",status="200"} 1',
    'sitewave_job_seconds_count{task="expiry",outcome="done"} 1',
    'sitewave_devices_online 1',
    'sitewave_database_up 1'
  ]) {
    assert.ok(text.split('\n').includes(line), line)
  }
  assert.match(text, /^process_resident_memory_bytes \d+/m)
  assert.ok(!text.includes(site.id) && !text.includes(site.name))
})

test('the log is JSON lines, and an error brings only its story', () => {
  const lines = []
  const log = createLog('info', {
    write: (line) => lines.push(JSON.parse(line))
  })
  const cause = Object.assign(new Error('Null in a column'), {
    code: '23502',
    detail: 'the whole row'
  })
  log.error({ err: new Error('Could not fold', { cause }) }, 'Job failed')
  const [{ level, time, msg, err }] = lines
  assert.deepEqual(
    [level, msg, err.cause.code],
    ['error', 'Job failed', '23502']
  )
  assert.match(time, /^\d{4}-.*Z$/)
  assert.doesNotMatch(JSON.stringify(lines), /whole row/)
})
