import assert from 'node:assert/strict'
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { after, before, test } from 'node:test'
import Fastify from 'fastify'
import { Agent } from 'undici'
import { httpClient } from '#server/testing/http-client.js'
import { startTestServer } from '#server/testing/server.js'
import { registerRoutes } from './routes.js'

let server, owner, webDir
before(async () => {
  webDir = mkdtempSync(path.join(os.tmpdir(), 'sitewave-web-'))
  mkdirSync(path.join(webDir, 'assets'))
  writeFileSync(path.join(webDir, 'index.html'), '<p>app</p>')
  writeFileSync(path.join(webDir, 'assets', 'main-1.js'), 'main()')
  server = await startTestServer({ webDir })
  owner = await server.signUp()
})
after(async () => {
  await server.close()
  rmSync(webDir, { recursive: true })
})

async function postSite(body, type = 'application/json') {
  const headers = {
    authorization: `Bearer ${owner.token}`,
    'content-type': type
  }
  const response = await fetch(`${server.url}/sites`, {
    method: 'POST',
    headers,
    body
  })
  return { status: response.status, ...(await response.json()) }
}

test('any screen address gives the app, under a strict policy', async () => {
  const { request } = server.anonymous
  assert.equal((await request('GET', '/')).headers.get('location'), '/app/')
  const page = await request('GET', '/app/sites/1/clients/00:00:5e:00:53:01')
  assert.deepEqual(
    [page.body, page.headers.get('cache-control')],
    ['<p>app</p>', 'no-cache']
  )
  assert.match(
    page.headers.get('content-security-policy'),
    /default-src 'none';script-src 'self';/
  )
  assert.match(
    (await request('GET', '/app/assets/main-1.js')).headers.get(
      'cache-control'
    ),
    /immutable/
  )
  assert.equal((await request('GET', '/app/assets/main-0.js')).status, 404)
})

test('the controller port serves the app under the authority it publishes', async () => {
  const ca = await server.anonymous.get('/authority.crt')
  const dispatcher = new Agent({ connect: { ca } })
  assert.equal(
    await httpClient(server.deviceUrl, { dispatcher }).get('/app/'),
    '<p>app</p>'
  )
  await dispatcher.close()
  await assert.rejects(httpClient(server.deviceUrl).get('/app/'))
})

test('a bad body is refused with its cause', async () => {
  assert.match((await postSite('{"name":')).message, /not valid JSON/)
  assert.equal((await postSite('[]')).message, 'Send a JSON object')
  assert.equal((await postSite('name=Shop', 'text/plain')).status, 415)
  assert.match(
    (await postSite('{"name":"a\\u0000b","country":"DE"}')).fields.name,
    /control/
  )
})

test('a revision that is no number is a faulty field', async () => {
  const path = `/sites/${(await owner.addSite({ name: 'Yard' })).id}`
  for (const revision of ['latest', { toString: 1 }]) {
    const { status, body } = await owner.request('PUT', path, { revision })
    assert.deepEqual(
      [status, body.fields],
      [422, { revision: 'revision must be a number' }]
    )
  }
})

test('a path that cannot be read is refused in the usual form', async () => {
  for (const [id, expected] of [
    ['%ff', 400],
    ['x'.repeat(200), 414]
  ]) {
    const { status, body } = await owner.request('GET', `/sites/${id}`)
    assert.deepEqual(
      [status, Object.keys(body)],
      [expected, ['message', 'fields']]
    )
  }
})

test('a body that starts with a byte order mark is read', async () => {
  assert.equal(
    (await postSite('\ufeff{"name":"Shop",\r\n"country":"de"}')).status,
    201
  )
})

test('a route for people cannot get around the role check with `handle`', () => {
  const route = {
    method: 'POST',
    path: '/sites/:id/reset',
    access: { can: 'site.manage', on: 'sites' },
    handle: () => ({})
  }
  assert.throws(() => registerRoutes(Fastify(), {}, [route]), /read or write/)
})
