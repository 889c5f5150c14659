import { randomBytes } from 'node:crypto'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import pg from 'pg'
import { sqliteFile } from '#server/platform/db/open.js'
import { openDatabase } from '#server/platform/db/upgrade.js'

const ADMIN_URL = process.env.TEST_DATABASE_URL

async function administer(statement) {
  const client = new pg.Client(ADMIN_URL)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** An empty PostgreSQL database when TEST_DATABASE_URL is set. Otherwise tests use SQLite. */
export async function createTestDatabase(template = 'template1') {
  if (!ADMIN_URL) return { url: undefined, drop() {} }
  const name = `test_${randomBytes(8).toString('hex')}`
  await administer(`create database ${name} template ${template}`)
  return {
    name,
    url: new URL(name, ADMIN_URL).href,
    drop: () => administer(`drop database ${name} with (force)`)
  }
}

async function migrateOnce() {
  const dataDir = mkdtempSync(path.join(os.tmpdir(), 'sitewave-test-'))
  const { name, url } = await createTestDatabase()
  const db = await openDatabase({ dataDir, databaseUrl: url })
  await db.destroy()
  const bytes = url ? null : readFileSync(sqliteFile(dataDir))
  rmSync(dataDir, { recursive: true })
  return { name, bytes }
}

let migrated

/** Like `createTestDatabase`, with every table made: a copy of the one that this process migrated. */
export async function createMigratedDatabase(dataDir) {
  const { name, bytes } = await (migrated ??= migrateOnce())
  if (bytes) writeFileSync(sqliteFile(dataDir), bytes, { mode: 0o600 })
  return createTestDatabase(name)
}
