// testing/data/0.1.0 holds both ends of a link, as release 0.1.0 left them. Never remake it.
// The controller has history that the backend lacks, and has taken a block whose confirmation
// was lost. A new network, a device's name and a reserved serial wait at the backend.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { httpClient } from '#server/testing/http-client.js'
import { manualClock } from '#server/testing/server.js'
import { startGoBetween } from './backend/testing/go-between.js'
import { assertSame, endOf, syncFully } from './backend/testing/linked.js'
import { asBackend, linkToken } from './on-site/testing/backend.js'
import { startStoredServer } from './testing/stored-server.js'

const fileOf = (name) =>
  fileURLToPath(new URL(`testing/data/0.1.0/${name}`, import.meta.url))
const ABOUT = JSON.parse(readFileSync(fileOf('about.json')))

const folderOf = (end) => ({ database: readFileSync(fileOf(`${end}.db.gz`)) })
const backupOf = (end) => ({ backup: fileOf(`${end}.age`) })

async function startEnd(t, clock, data, { token, siteId, secretKey }) {
  const server = await startStoredServer(t, { ...data, clock, secretKey })
  return { server, end: endOf(httpClient(server.url, { token }), siteId) }
}

/** Both ends, upgraded. Nothing crosses before `connect(port)`. */
async function start(t, backendData, onSiteData = folderOf('on-site')) {
  const clock = manualClock(ABOUT.now)
  const { server: onSite, end: there } = await startEnd(
    t,
    clock,
    onSiteData,
    ABOUT.onSite
  )
  const { server: backend, end: here } = await startEnd(
    t,
    clock,
    backendData,
    ABOUT.backend
  )
  const controller = { id: ABOUT.controllerId }
  const sync = () => syncFully({ clock, backend, owner: here.api, controller })
  async function connect(port = onSite.settings.tlsPort) {
    await backend.services.db('controllers').update({ port })
    return sync()
  }
  return { onSite, backend, here, there, sync, connect }
}

const BACKENDS = { 'data folder': folderOf, backup: backupOf }

for (const [kind, dataOf] of Object.entries(BACKENDS)) {
  test(`a backend's ${kind} of 0.1.0 keeps its pairing, history and waiting edits`, async (t) => {
    const linked = await start(t, dataOf('backend'))
    const { here, there, backend, onSite } = linked
    const storedEvents = () => backend.services.db('events').orderBy('id')
    const importOnSite = () => onSite.services.db('linked_sites').pluck('term')
    const [events, imported] = [await storedEvents(), await importOnSite()]
    const hour = async (end) => (await end.read('/telemetry?range=1h')).totals
    assert.ok((await hour(here)).rxBytes < (await hour(there)).rxBytes)
    assert.equal(await there.ssid('Guests'), undefined)

    assert.equal((await linked.connect()).problem, null)
    const picture = await assertSame(linked)
    assert.deepEqual(await importOnSite(), imported)
    assert.deepEqual((await storedEvents()).slice(0, events.length), events)
    assert.equal((await here.api.get('/sites')).total, 1)
    assert.equal(
      picture.events.filter(({ type }) => type === 'blocked').length,
      1
    )
    assert.ok(await there.ssid('Guests'))
    assert.ok(await there.device('Yard'))
    assert.ok((await there.device('Loft')).reserved)
    assert.equal(
      (await there.list('/filter-categories'))[0].lists[0].size,
      5000
    )
    assert.equal((await onSite.services.db('console_keys')).length, 1)
    assert.deepEqual(await backend.services.db('link_orders'), [])
  })
}

test("a controller's backup of 0.1.0 keeps its pairing", async (t) => {
  const linked = await start(t, folderOf('backend'), backupOf('on-site'))
  assert.equal((await linked.connect()).problem, null)
  assert.ok(
    (await assertSame(linked)).ssids.some(({ name }) => name === 'Guests')
  )
})

test('a backend that is upgraded first says what to do, and loses nothing meanwhile', async (t) => {
  const linked = await start(t, folderOf('backend'))
  const goBetween = await startGoBetween(t, linked.onSite)
  // All that 0.1.0 answers to a later release.
  goBetween.handle = () => ({
    status: 426,
    body: { message: 'The two versions differ', fields: {}, version: '0.1.0' }
  })
  const { problem } = await linked.connect(goBetween.port)
  assert.match(problem.message, /the controller must be upgraded/)
  assert.match(problem.advice, /^Upgrade Sitewave on the controller/)
  await linked.here.api.put(linked.here.path, { name: 'Depot' })

  goBetween.handle = null
  assert.equal((await linked.sync()).problem, null)
  await assertSame(linked)
  assert.equal((await linked.there.read()).name, 'Depot')
})

test('a controller that is upgraded first makes a backend of 0.1.0 wait, but lets it unlink', async (t) => {
  const clock = manualClock(ABOUT.now)
  const { server, end } = await startEnd(
    t,
    clock,
    folderOf('on-site'),
    ABOUT.onSite
  )
  const older = asBackend(server, await linkToken(server, end.api), '1')
  for (const [method, path, body] of [
    ['PUT', '/link', { siteIds: [], shared: { sshKeys: [] } }],
    ['POST', `/link${end.path}/exchange`, { term: null, cursor: null }]
  ]) {
    const reply = await older.request(method, path, body)
    assert.equal(reply.status, 426)
    assert.match(reply.body.version, /^\d+\.\d+/)
  }
  await older.delete('/link')
  assert.deepEqual(await end.api.get('/server/link'), { backend: null })
})
