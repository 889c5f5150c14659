import { randomBytes } from 'node:crypto'
import pg from 'pg'

async function administer(url, statement) {
  const client = new pg.Client(url)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** An empty PostgreSQL database when TEST_DATABASE_URL is set. Otherwise tests use SQLite. */
export async function createTestDatabase() {
  const adminUrl = process.env.TEST_DATABASE_URL
  if (!adminUrl) return { url: undefined, drop() {} }
  const name = `test_${randomBytes(8).toString('hex')}`
  await administer(adminUrl, `create database ${name}`)
  return {
    url: new URL(name, adminUrl).href,
    drop: () => administer(adminUrl, `drop database ${name} with (force)`)
  }
}
