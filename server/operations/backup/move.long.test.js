import assert from 'node:assert/strict'
import path from 'node:path'
import { test } from 'node:test'
import {
  assertSame,
  endOf,
  startLinked
} from '#server/link/backend/testing/linked.js'
import { WIFI_PASSWORD } from '#server/network/testing/every-resource.js'
import { separateIndexes } from '#server/platform/db/schema.js'
import { startInstallation } from '#server/testing/installation.js'
import { emptyPlace, scratchFolder } from '#server/testing/place.js'
import { restoreBackup, writeBackup } from './index.js'
import { contentsOf } from './testing/contents.js'

const passphrase = 'seven sleepy routers'

async function backUp(t, settings) {
  const file = path.join(scratchFolder(t), 'backup.age')
  await writeBackup(settings, { file, passphrase })
  return file
}

async function restoreAnew(t, file, options) {
  const { settings } = await emptyPlace(t, options)
  await restoreBackup(settings, { file, passphrase })
  return settings
}

/** The new place has a key of its own, under which the data key is sealed. */
async function comparable(settings) {
  const tables = await contentsOf(settings)
  const isKept = (row) => !row.includes('"dataKey"')
  return { ...tables, server_values: tables.server_values.filter(isKept) }
}

async function deployGuests(owner, siteId) {
  const body = { name: 'Guests', password: 'a new password' }
  const { id } = await owner.post(`/sites/${siteId}/ssids`, body)
  await owner.post(`/ssids/${id}/deploy`)
  return async () => (await owner.get(`/ssids/${id}`)).deployState
}

const indexesOf = async ({ services }) =>
  new Set((await separateIndexes(services.db)).map(({ sql }) => sql))

test('a backend moves whole, through either database, and nobody needs a visit', async (t) => {
  const installation = await startInstallation(t)
  const { backend, owner, own, site, run } = installation
  const indexes = await indexesOf(backend)
  await backend.stop()
  const before = await comparable(backend.settings)

  const first = await backUp(t, backend.settings)
  const onSqlite = await restoreAnew(t, first, { sqlite: true })
  assert.deepEqual(await comparable(onSqlite), before)
  const moved = await restoreAnew(t, await backUp(t, onSqlite))
  assert.deepEqual(await comparable(moved), before)

  await backend.start(moved)
  assert.deepEqual(await indexesOf(backend), indexes)
  const staff = await endOf(owner, own.id).ssid('Staff')
  assert.equal(staff.password, WIFI_PASSWORD)
  const states = [
    await deployGuests(owner, own.id),
    await deployGuests(owner, site.id)
  ]
  await own.step(30)
  await run()
  for (const state of states) assert.equal(await state(), 'deployed')
  await assertSame(installation)
  await backend.stop()
})

for (const end of ['backend', 'onSite']) {
  test(`the link carries on when ${end} goes back to an older backup`, async (t) => {
    const linked = await startLinked(t)
    const { owner, site, run, here, there } = linked
    const server = linked[end]
    const file = await backUp(t, server.settings)
    const { id } = await owner.post(`${here.path}/ssids`, {
      name: 'Later',
      password: 'after the backup'
    })
    await owner.post(`/ssids/${id}/deploy`)
    await run()

    await server.stop()
    await restoreBackup(server.settings, { file, passphrase, replace: true })
    await server.start()
    await run()
    const state = await deployGuests(owner, site.id)
    await run()
    assert.equal(await state(), 'deployed')
    const names = async ({ list }) => (await list('/ssids')).map((s) => s.name)
    assert.deepEqual(await names(there), await names(here))
  })
}
