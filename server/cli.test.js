import assert from 'node:assert/strict'
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { afterEach, beforeEach, test } from 'node:test'
import { createTestDatabase } from './testing/database.js'
import { httpClient } from './testing/http-client.js'
import { serveInProcess } from './testing/process.js'

let scratch, database, env
beforeEach(async () => {
  scratch = mkdtempSync(path.join(os.tmpdir(), 'sitewave-cli-'))
  database = await createTestDatabase()
  env = { DATA_DIR: path.join(scratch, 'data'), DATABASE_URL: database.url }
})
afterEach(async () => {
  await database.drop()
  rmSync(scratch, { recursive: true })
})

test('it starts in a private folder, stops cleanly, and keeps its authority', async () => {
  const first = await serveInProcess(env)
  assert.match(
    first.output(),
    /Setup code for the first account: \w{4}-\w{4}-\w{4}/
  )
  const authority = await httpClient(first.url).get('/authority.crt')
  for (const name of ['.', ...readdirSync(env.DATA_DIR)]) {
    assert.equal(statSync(path.join(env.DATA_DIR, name)).mode & 0o077, 0, name)
  }
  assert.equal(await first.stop(), 0)

  const second = await serveInProcess(env)
  assert.equal(await httpClient(second.url).get('/authority.crt'), authority)
  await second.stop()
})

test('a wrong or missing key is refused at start', async () => {
  await (await serveInProcess({ ...env, SECRET_KEY: 'a'.repeat(32) })).stop()
  await assert.rejects(
    serveInProcess({ ...env, SECRET_KEY: 'b'.repeat(32) }),
    /SECRET_KEY is not the key/
  )
  await assert.rejects(serveInProcess(env), /secret\.key is missing/)
})

test('a bad setting is refused by name', async () => {
  await assert.rejects(
    serveInProcess({ ...env, PORT: '70000' }),
    /PORT must be a valid port/
  )
  await assert.rejects(
    serveInProcess({ ...env, DEVICE_URL: 'http://a.example' }),
    /DEVICE_URL.*https/
  )
  await assert.rejects(
    serveInProcess({ ...env, TLS_CERT: 'a.pem' }),
    /set together/
  )
})
