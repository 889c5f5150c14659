import assert from 'node:assert/strict'
import { readdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import Database from 'better-sqlite3'
import { contentsOf } from '#server/operations/backup/testing/contents.js'
import { emptyPlace } from '#server/testing/place.js'
import { freePort } from '#server/testing/ports.js'
import { serveInProcess } from '#server/testing/process.js'
import { startTestServer } from '#server/testing/server.js'
import { irreversible as down } from './columns.js'
import { connect, sqliteFile } from './open.js'
import { MIGRATIONS, openDatabase } from './upgrade.js'

async function usedDatabase(t) {
  const server = await startTestServer()
  t.after(() => server.close())
  await (await server.signUp()).addSite()
  await server.stop()
  return server
}

async function upgradeWith(settings, ...ups) {
  const later = ups.map((up, index) => ({
    name: `90${index}-later.js`,
    load: async () => ({ up, down })
  }))
  const db = await openDatabase(settings, undefined, [...MIGRATIONS, ...later])
  await db.destroy()
}

const renameSites = (db) => db('sites').update({ name: 'Renamed' })

test('an upgrade that fails leaves no trace, not even of its earlier steps', async (t) => {
  const { settings } = await usedDatabase(t)
  const before = await contentsOf(settings)
  async function fail(db) {
    await db.schema.createTable('notes', (table) => table.text('text'))
    throw new Error('Out of luck')
  }
  await assert.rejects(
    upgradeWith(settings, renameSites, fail),
    /nothing was changed: Out of luck/
  )
  assert.deepEqual(await contentsOf(settings), before)
})

test('altering a table keeps the rows that refer to it', async (t) => {
  const { settings } = await usedDatabase(t)
  const before = await contentsOf(settings)
  await upgradeWith(settings, (db) =>
    db.schema.alterTable('accounts', (table) =>
      table.text('name').nullable().alter()
    )
  )
  assert.deepEqual(await contentsOf(settings), before)
})

test('a SQLite database is copied first, and the older release then refuses the upgraded one', async (t) => {
  const server = await usedDatabase(t)
  const { dataDir, databaseUrl } = server.settings
  const copies = () =>
    readdirSync(dataDir).filter((name) => name.startsWith('before-'))
  assert.deepEqual(copies(), [])
  await upgradeWith(server.settings, renameSites)
  await assert.rejects(server.start(), /from a newer Sitewave.*900-later/)
  if (databaseUrl) return

  assert.deepEqual(copies(), ['before-900-later.db'])
  const copy = new Database(path.join(dataDir, copies()[0]))
  assert.deepEqual(copy.prepare('select name from sites').all(), [
    { name: 'Warehouse' }
  ])
  copy.close()
})

test("another program's database is refused", async (t) => {
  const { settings } = await emptyPlace(t)
  const db = await connect(settings)
  await db.schema.createTable('orders', (table) => table.bigint('expiresAt'))
  await db.destroy()
  await assert.rejects(openDatabase(settings), /another program's.*orders/)
})

test('a damaged SQLite file is refused, with what to do', async (t) => {
  const { settings } = await emptyPlace(t, { sqlite: true })
  writeFileSync(sqliteFile(settings.dataDir), 'noise'.repeat(1000))
  await assert.rejects(openDatabase(settings), /damaged.*restore a backup/)
})

test('an unreachable PostgreSQL is refused by address, without its password', async (t) => {
  const { env } = await emptyPlace(t, { sqlite: true })
  const address = `127.0.0.1:${await freePort()}/wifi`
  const DATABASE_URL = `postgres://sitewave:hush-hush@${address}`
  await assert.rejects(
    serveInProcess({ ...env, DATABASE_URL }),
    ({ message }) => {
      assert.ok(
        message.startsWith(`Exit 1: Cannot open PostgreSQL at ${address}`),
        message
      )
      assert.doesNotMatch(message, /hush|node_modules/)
      return true
    }
  )
})
