// scripts/record-link.js makes the recordings. A failure here means that this release could
// not link with that one. Change the code, never a recording.
import assert from 'node:assert/strict'
import { readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { gunzipSync } from 'node:zlib'
import { httpClient } from '#server/testing/http-client.js'
import { manualClock, startTestServer } from '#server/testing/server.js'
import { isExchange, startGoBetween } from './backend/testing/go-between.js'
import { endOf } from './backend/testing/linked.js'
import { asBackend } from './on-site/testing/backend.js'
import {
  RECORDINGS,
  liveThroughLink,
  outcomeOn,
  wholePictureOf
} from './testing/recording.js'
import { startStoredServer } from './testing/stored-server.js'

// A controller makes these up afresh, and a backend hands back what it was given.
const ECHOED = /^(token|importId|historyId|timeline|devices|series)$/
const OF_THE_MOMENT =
  /^(now|version|tag|declarationTag|installLine|expiresAt|port|hostFingerprint)$/

const routeOf = ({ method, path }) => `${method} ${path.split('?')[0]}`

/** `value` as a release sees it that knows only what is in `recorded`. Lists its echoed values in `fresh`. */
function asSeenBy(recorded, value, fresh, key) {
  const isPlain = typeof recorded !== 'object' || recorded === null
  if (isPlain && fresh && typeof value === typeof recorded) {
    if (typeof value === 'string' && ECHOED.test(key))
      fresh.set(recorded, value)
    if (fresh.get(recorded) === value) return recorded
  }
  if (fresh && isPlain && OF_THE_MOMENT.test(key) && value !== undefined)
    return recorded
  if (isPlain || !value) return value
  if (key === 'features') return recorded.filter((one) => value.includes(one))
  if (Array.isArray(value)) {
    return value.map((item, index) => asSeenBy(recorded[index], item, fresh))
  }
  return Object.fromEntries(
    Object.keys(recorded).map((name) => [
      name,
      asSeenBy(recorded[name], value[name], fresh, name)
    ])
  )
}

const assertHolds = (value, recorded, fresh) =>
  assert.deepEqual(asSeenBy(recorded, value, fresh), recorded)

/** Each field's path and type. */
function fieldsIn(value, at) {
  if (value === null || value === undefined) return []
  if (typeof value !== 'object') return [`${at}: ${typeof value}`]
  return Object.entries(value).flatMap(([key, item]) =>
    fieldsIn(item, Array.isArray(value) ? `${at}[]` : `${at}.${key}`)
  )
}

const fieldsOfAll = (requests) =>
  new Set(
    requests.flatMap((one) => [
      routeOf(one),
      ...fieldsIn(one.body, routeOf(one))
    ])
  )

const lastKeysIn = (requests) =>
  requests.findLast(({ path }) => path === '/link/ssh-keys')?.body

/** Gives the recorded pages of the import, and after them confirms whatever it is sent. */
function recordedController(stages) {
  const calls = stages.flatMap((stage) => stage.calls)
  const pages = stages[0].calls.filter(({ request }) => isExchange(request))
  let editTag = null
  return (request) => {
    if (!isExchange(request)) {
      return calls.find((call) => routeOf(call.request) === routeOf(request))
        .reply
    }
    const { reply } = pages.length > 1 ? pages.shift() : pages[0]
    const { edits, orders = [] } = request.body
    editTag = edits?.tag ?? editTag
    const results = orders.map(({ id }) => ({ id, outcome: 'done' }))
    return { ...reply, body: { ...reply.body, editTag, orders: results } }
  }
}

for (const version of readdirSync(RECORDINGS)) {
  const read = (name) => readFileSync(path.join(RECORDINGS, version, name))
  const { given, stages } = JSON.parse(gunzipSync(read('link.json.gz')))

  test(`a backend of ${version} pairs with us, imports, edits, revokes a key and unlinks`, async (t) => {
    const clock = manualClock(given.now)
    const database = read('controller.db.gz')
    const { secretKey, operatorToken: token, siteId } = given
    const server = await startStoredServer(t, { database, clock, secretKey })
    await server.services.jobs.close()
    const there = endOf(httpClient(server.url, { token }), siteId)
    const fresh = new Map()
    let linkToken

    for (const stage of stages) {
      for (const { now, request, reply } of stage.calls) {
        clock.set(now)
        const body =
          request.body &&
          JSON.parse(
            JSON.stringify(request.body),
            (_, value) => fresh.get(value) ?? value
          )
        const answer = await asBackend(server, linkToken).request(
          request.method,
          request.path,
          body
        )
        linkToken = answer.body.token ?? linkToken
        const route = routeOf(request)
        assertHolds({ route, ...answer }, { route, ...reply }, fresh)
      }
      clock.set(stage.now)
      assertHolds(await outcomeOn(server, there), stage.outcome)
    }
  })

  test(`a controller of ${version} is imported, and sent what it understands`, async (t) => {
    const clock = manualClock(given.now)
    const [backend, standIn] = [
      await startTestServer({ clock }),
      await startTestServer()
    ]
    t.after(() => Promise.all([backend.close(), standIn.close()]))
    const goBetween = await startGoBetween(t, standIn)
    const answer = recordedController(stages)
    const sent = []
    goBetween.handle = (request) => {
      sent.push(request)
      return answer(request)
    }

    async function reached(name, here) {
      const stage = stages.find((one) => one.name === name)
      if (stage.atBackend) {
        clock.set(stage.now)
        assertHolds(await wholePictureOf(here), stage.atBackend)
      }
      const recorded = stage.calls.map(({ request }) => request)
      const requests = sent.splice(0)
      const fields = fieldsOfAll(requests)
      assert.deepEqual(
        [...fieldsOfAll(recorded)].filter((one) => !fields.has(one)),
        []
      )
      assertHolds(lastKeysIn(requests), lastKeysIn(recorded))
    }
    await liveThroughLink({
      clock,
      backend,
      port: goBetween.port,
      given,
      reached
    })
  })
}
