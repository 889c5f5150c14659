import { once } from 'node:events'
import { createServer } from 'node:http'

import { CONTROLLER_WAIT_MS } from '#rules/waits.js'
import { api, ApiError, http, UnreachableError } from 'api'

let server, address, requests, answer

const json = (status, body) => (response) =>
  response
    .writeHead(status, { 'content-type': 'application/json' })
    .end(JSON.stringify(body))

function heard(event) {
  const listener = jest.fn()
  server.on('close', http.on(event, listener))
  return listener
}

beforeEach(async () => {
  requests = []
  answer = json(200, {})
  server = createServer((request, response) => {
    requests.push(request)
    answer(response)
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  address = `http://127.0.0.1:${server.address().port}`
  http.configure({ address, token: 'secret' })
})

afterEach(() => {
  jest.useRealTimers()
  server.close().closeAllConnections()
})

test('typed values stay inside their part of the address, and empty ones are left out', async () => {
  await api.clients.list('../me?', { q: 'a&b=c é', status: '', cursor: null })
  expect(requests[0].url).toBe('/sites/..%2Fme%3F/clients?q=a%26b%3Dc+%C3%A9')
})

test('the token goes to the configured server, but not to one being tried', async () => {
  await api.me.get()
  await api.server.describe(address)
  expect(requests.map(({ headers }) => headers.authorization)).toEqual([
    'Bearer secret',
    undefined
  ])
})

test('a refusal carries its status, message and fields', async () => {
  answer = json(422, { message: 'Check it', fields: { name: 'Too long' } })
  const error = await api.sites.create({}).catch((thrown) => thrown)
  expect(error).toBeInstanceOf(ApiError)
  expect(error).toMatchObject({
    status: 422,
    message: 'Check it',
    fields: { name: 'Too long' }
  })
})

test('a 401 is announced, unless it answers a sign-in', async () => {
  const expired = heard(401)
  answer = json(401, { message: 'No' })
  await expect(api.auth.signIn({})).rejects.toThrow('No')
  expect(expired).not.toHaveBeenCalled()
  await expect(api.me.get()).rejects.toThrow('No')
  expect(expired).toHaveBeenCalledTimes(1)
})

test("a proxy's 502 means unreachable, but the server's own is a refusal", async () => {
  answer = (response) => response.writeHead(502).end('<h1>Bad Gateway</h1>')
  await expect(api.me.get()).rejects.toBeInstanceOf(UnreachableError)
  answer = json(502, { message: 'Controller unreachable' })
  await expect(api.me.get()).rejects.toBeInstanceOf(ApiError)
})

test('an answer that stalls halfway times out', async () => {
  const unreachable = heard('unreachable')
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']
  })
  answer = (response) =>
    response.writeHead(200).write('{', () => jest.advanceTimersByTime(15_000))
  await expect(api.me.get()).rejects.toMatchObject({ reason: 'timeout' })
  expect(unreachable).toHaveBeenCalledTimes(1)
})

test('a write outwaits a slow controller, so that its reason is shown', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']
  })
  answer = (response) => {
    jest.advanceTimersByTime(CONTROLLER_WAIT_MS + 1000)
    json(502, { message: 'Controller unreachable' })(response)
  }
  await expect(http.put('/devices/1', {})).rejects.toMatchObject({
    status: 502
  })
})

test('a search that is called off is not taken for a lost server', async () => {
  const unreachable = heard('unreachable')
  const search = new AbortController()
  answer = () => search.abort()
  await expect(
    api.search.find('x', { signal: search.signal })
  ).rejects.toMatchObject({ name: 'AbortError' })
  expect(unreachable).not.toHaveBeenCalled()
})

test('a listener that comes late still hears which build answered first', async () => {
  const from = (build) => (response) =>
    response.writeHead(204, { 'x-sitewave-build': build }).end()
  answer = from('old')
  await api.me.get()
  const answered = heard('answered')
  answer = from('new')
  await api.me.get()
  expect(answered).toHaveBeenCalledWith({ build: 'new', firstBuild: 'old' })
})
