import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'
import { HOUR } from '#rules/time.js'
import {
  importSites,
  linkController
} from '#server/controllers/testing/link.js'
import { connect } from '#server/platform/db/open.js'
import { PAGE } from '#server/link/messages/protocol.js'
import { pairingCredentials } from '#server/link/on-site/testing/backend.js'
import { onlineDevice } from '#server/testing/equipment.js'
import { serveInProcess } from '#server/testing/process.js'
import { startTestServer } from '#server/testing/server.js'
import { startGoBetween } from './testing/go-between.js'
import { assertSame, endOf, startLinked } from './testing/linked.js'

const EVENTS = 6 * PAGE.events
const HOURS = 100

async function fill({ services: { db, series, timeline } }, siteId, sourceId) {
  const start = (Math.floor(Date.now() / HOUR) - HOURS - 2) * HOUR
  const times = (length, stepMs) =>
    Array.from({ length }, (_, index) => start + index * stepMs)
  const site = { rxBytes: 1001, txBytes: 7 }
  await series.append(
    db,
    times(HOURS, HOUR).map((from) => ({
      siteId,
      sourceId,
      from,
      to: from + HOUR,
      site
    }))
  )
  await series.foldAll()
  await timeline.record(
    db,
    times(EVENTS, 1000).map((at) => ({
      siteId,
      at,
      kind: 'deploy',
      ssid: 'Staff'
    }))
  )
}

/** How many events a dead backend has stored. Its lease is ended, to spare the wait. */
async function eventsLeftBy({ settings }) {
  const db = await connect(settings)
  await db('controllers').update({ leaseUntil: 0 })
  const { count } = await db('events').count({ count: '*' }).first()
  await db.destroy()
  return count
}

test('a backend that is killed in mid-sync loses and doubles nothing', async (t) => {
  const [onSite, backend] = [await startTestServer(), await startTestServer()]
  t.after(() => Promise.all([onSite.close(), backend.close()]))
  const operator = await onSite.signUp()
  const owner = await backend.signUp()
  const remote = await operator.addSite()
  const device = await onlineDevice(onSite, operator, remote)
  const goBetween = await startGoBetween(t, onSite)
  const { controller } = await linkController(owner, {
    port: goBetween.port,
    credentials: await pairingCredentials(operator)
  })
  const [site] = await importSites(owner, controller, [remote.id])
  await backend.stop()
  await fill(onSite, remote.id, device.id)

  const { dataDir, databaseUrl } = backend.settings
  const env = {
    DATA_DIR: dataDir,
    ...(databaseUrl && { DATABASE_URL: databaseUrl })
  }
  const answers = (count) =>
    new Promise((resolve) => {
      goBetween.alter = () => void (--count === 0 && resolve())
    })
  // At once, and then while it is likely to be storing the page.
  for (const delayMs of [0, 30]) {
    const secondPage = answers(2)
    const running = await serveInProcess(env)
    await secondPage
    await sleep(delayMs)
    await running.stop('SIGKILL')
    assert.ok((await eventsLeftBy(backend)) > 0)
  }

  await backend.start()
  const [here, there] = [endOf(owner, site.id), endOf(operator, remote.id)]
  // More than enough, even if each sync had time for one page only.
  for (let page = 0; page < 10; page++) {
    await backend.services.controllers.sync(controller.id)
  }
  const times = async (end) =>
    (await end.events('range=7d&type=deploy')).map(({ at }) => at)
  assert.deepEqual(await times(here), await times(there))
  assert.equal((await times(here)).length, EVENTS)
  const { totals } = await here.read('/telemetry?range=7d')
  assert.equal(totals.rxBytes, HOURS * 1001)
})

test('a controller that stops between taking an edit and answering takes it once', async (t) => {
  const linked = await startLinked(t, { clients: [{ kind: 'till' }] })
  const { here, owner, onSite, controller, simulated } = linked
  const goBetween = await startGoBetween(t, onSite)
  await owner.put(`/controllers/${controller.id}`, { port: goBetween.port })
  await linked.sync()

  goBetween.alter = () => Promise.reject(new Error('The answer is lost'))
  const client = `/clients/${simulated.clients[0].mac}`
  await owner.put(here.path + client, { blocked: true })
  assert.equal((await linked.sync()).status, 'offline')
  await onSite.stop()
  goBetween.alter = null
  await onSite.start()
  assert.equal((await linked.there.read(client)).blocked, true)

  await linked.run(40)
  const { events } = await assertSame(linked)
  assert.equal(events.filter(({ type }) => type === 'blocked').length, 1)
})
