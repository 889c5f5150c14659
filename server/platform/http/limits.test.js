// Against a real process whose heap is capped, so that a limit that leaks kills it.
import assert from 'node:assert/strict'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import http from 'node:http'
import { test } from 'node:test'
import { gzipSync } from 'node:zlib'
import fc from 'fast-check'
import { LIMITS as DEVICE_LIMITS } from '#server/drivers/openwrt/limits.js'
import {
  controllerClient,
  enrolmentCode,
  testDevice
} from '#server/drivers/openwrt/testing/caller.js'
import { restartableServer } from '#server/operations/testing/load.js'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { httpClient } from '#server/testing/http-client.js'
import { emptyPlace } from '#server/testing/place.js'
import { CLI } from '#server/testing/process.js'
import { manualClock } from '#server/testing/server.js'
import { until } from '#server/testing/until.js'
import { LIMITS, refuseOversized } from './limits.js'

const CAPPED = [process.execPath, '--max-old-space-size=128', CLI]
const MOST_MEMORY_MB = 512

/** Announces a body of `bytes`, and leaves sending it to the caller. */
function upload(url, bytes, token) {
  const request = http.request(url, {
    method: 'POST',
    agent: false,
    headers: {
      'content-type': 'application/json',
      'content-length': bytes,
      ...(token && { authorization: `Bearer ${token}` })
    }
  })
  // The server may hang up on it.
  request.on('error', () => {}).flushHeaders()
  return request
}

async function answerTo(request) {
  const [response] = await once(request, 'response')
  request.destroy()
  return response.statusCode
}

test('limits', async (t) => {
  const { env } = await emptyPlace(t)
  const server = await restartableServer(t, { ...env, RATE_LIMIT: 5 }, CAPPED)
  const owner = await server.signUp()
  const site = await owner.addSite()
  const login = `${server.url}/auth/login`

  await t.test(
    'a body that is too large is refused before it is sent',
    async () => {
      assert.equal(await answerTo(upload(login, LIMITS.bodyBytes + 1)), 413)
      const lists = `${server.url}/sites/${site.id}/category-lists`
      assert.equal(await answerTo(upload(lists, 1e9, owner.token)), 413)
      assert.equal(await answerTo(upload(lists, 8e6)), 401)
    }
  )

  await t.test('deep nesting and long lists are refused', async () => {
    const depth = 400_000
    const nested = '['.repeat(depth) + ']'.repeat(depth)
    assert.equal(await answerTo(upload(login, nested.length).end(nested)), 413)
    const macs = Array(LIMITS.listLength + 1).fill(0)
    const { status, body } = await owner.request(
      'POST',
      `/sites/${site.id}/clients/bulk`,
      { macs }
    )
    assert.equal(status, 413)
    assert.match(body.message, /at most 10000 items/)
  })

  await t.test('JSON that would not fit in memory is not parsed', async () => {
    const lists = `${server.url}/sites/${site.id}/category-lists`
    const text = JSON.stringify(Array(1000).fill(Array(5000).fill({})))
    const request = upload(lists, text.length, owner.token)
    assert.equal(await answerTo(request.end(text)), 413)
  })

  await t.test(
    'gzip is inflated only for devices, and only so far',
    async () => {
      const bomb = gzipSync(Buffer.alloc(8 * DEVICE_LIMITS.inflatedBytes))
      const { post } = controllerClient(server)
      const replies = await Promise.all(
        Array.from({ length: 10 }, () => post('/agent/report', bomb))
      )
      for (const { message } of replies)
        assert.match(message, /inflates to more/)
      const headers = {
        'content-type': 'application/json',
        'content-encoding': 'gzip'
      }
      const { status } = await fetch(login, {
        method: 'POST',
        headers,
        body: bomb
      })
      assert.equal(status, 400)
    }
  )

  await t.test(
    'uploads that never finish are cut off, and others are served',
    async () => {
      const nearlyAll = Buffer.alloc(LIMITS.bodyBytes - 1, ' ')
      const room = Math.ceil(LIMITS.uploadingBytes / LIMITS.bodyBytes) + 2
      const uploads = Array.from({ length: 3 * room }, () =>
        upload(login, LIMITS.bodyBytes)
      )
      for (const request of uploads) request.write(nearlyAll)
      await until(
        () => uploads.filter((request) => !request.destroyed).length <= room
      )
      await owner.addSite()
      for (const request of uploads) request.destroy()

      const text = 'ads.example\n'.repeat(200_000)
      await owner.get('/me')
      await owner.post(`/sites/${site.id}/category-lists`, {
        name: 'hosts',
        category: 'ads',
        text
      })
    }
  )

  await t.test(
    'one address that asks too often waits, and no other does',
    async () => {
      const askFrom = (address) =>
        httpClient(server.url, {
          headers: { 'x-forwarded-for': address }
        }).request('GET', '/health')
      const replies = await Promise.all(
        [1, 2, 3, 4, 5, 6].map((host) => askFrom(`2001:db8::${host}`))
      )
      const refused = replies.filter(({ status }) => status === 429)
      assert.equal(refused.length, 1)
      assert.ok(refused[0].headers.get('retry-after') > 0)
      assert.equal((await askFrom('192.0.2.1')).status, 200)
    }
  )

  await t.test('a site takes only so many pending devices', async () => {
    const code = await enrolmentCode(owner, site)
    const enrol = (number) =>
      testDevice(
        server,
        manualClock(),
        `0210${String(number).padStart(8, '0')}`
      ).enrol(code)
    for (let number = 0; number < 200; number++) {
      assert.equal((await enrol(number)).status, 'pending')
    }
    assert.match((await enrol(200)).message, /200 devices waiting/)
  })

  // The cap on the heap leaves out buffers, which is where uploads and gunzip go.
  if (process.platform === 'linux') {
    const status = readFileSync(`/proc/${server.pid}/status`, 'utf8')
    const peakMb = /VmHWM:\s+(\d+)/.exec(status)[1] / 1000
    assert.ok(peakMb < MOST_MEMORY_MB, `It took ${peakMb} MB`)
  }
  assert.equal(await server.stop(), 0)
})

test('JSON is judged by its own shape, not by the text in its strings', () => {
  const longest = (value) =>
    typeof value === 'object' && value
      ? Math.max(
          Object.keys(value).length,
          ...Object.values(value).map(longest)
        )
      : 0
  const marks = fc.string({ unit: fc.constantFrom(...'[]{},"\\a') })
  const lists = fc.array(fc.oneof(marks, fc.jsonValue({ maxDepth: 3 })))
  function isJudgedRightly(value) {
    const judge = () =>
      refuseOversized(JSON.stringify(value), { ...LIMITS, listLength: 5 })
    if (longest(value) > 5) assert.throws(judge, /at most 5 items/)
    else judge()
  }
  fc.assert(fc.property(lists, isJudgedRightly), fuzzRuns(300))
})
