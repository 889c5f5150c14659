import assert from 'node:assert/strict'
import { mkdtempSync, rmSync, statSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { test } from 'node:test'
import { SECOND } from '#rules/time.js'
import { connect, sqliteFile } from './open.js'

const MB = 2 ** 20

async function openScratch(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] })
  const dataDir = mkdtempSync(path.join(os.tmpdir(), 'sitewave-test-'))
  const db = await connect({ dataDir })
  t.after(async () => {
    await db.destroy()
    rmSync(dataDir, { recursive: true })
  })
  await db.raw('pragma synchronous = off')
  await db.raw('create table scratch (data blob)')
  return {
    db,
    write: (megabytes, via = db) =>
      via('scratch').insert({ data: Buffer.alloc(megabytes * MB) }),
    megabytesInFile: () => Math.floor(statSync(sqliteFile(dataDir)).size / MB)
  }
}

test('a full log is copied after its commit, and never in a transaction', async (t) => {
  const { db, write, megabytesInFile } = await openScratch(t)
  await db.transaction(async (trx) => {
    await write(5, trx)
    t.mock.timers.tick(SECOND)
  })
  assert.equal(megabytesInFile(), 0)
  t.mock.timers.tick(SECOND)
  assert.equal(megabytesInFile(), 5)
})

test('a trickle may make the log longer, within a limit', async (t) => {
  const { write, megabytesInFile } = await openScratch(t)
  async function trickle(megabytes) {
    for (let eighth = 0; eighth < 8 * megabytes; eighth++) {
      await write(1 / 8)
      t.mock.timers.tick(SECOND)
    }
  }
  await trickle(12)
  assert.equal(megabytesInFile(), 0)
  await trickle(4)
  assert.equal(megabytesInFile(), 15)
})
