import assert from 'node:assert/strict'
import { test } from 'node:test'
import Database from 'better-sqlite3'
import { emptyPlace } from '#server/testing/place.js'
import { connect, sqliteFile } from './open.js'

test('a transaction holds the write lock before its first write', async (t) => {
  const { settings } = await emptyPlace(t, { sqlite: true })
  const db = await connect(settings)
  const command = new Database(sqliteFile(settings.dataDir), { timeout: 0 })
  const write = () => command.exec('create table scratch (data)')
  try {
    await db.transaction(async () => {
      assert.throws(write, { code: 'SQLITE_BUSY' })
    })
    write()
    assert.ok(await db.schema.hasTable('scratch'))
  } finally {
    command.close()
    await db.destroy()
  }
})
