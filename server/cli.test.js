import assert from 'node:assert/strict'
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync
} from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { afterEach, beforeEach, test } from 'node:test'
import { connect } from './platform/db/open.js'
import { createTestDatabase } from './testing/database.js'
import { httpClient } from './testing/http-client.js'
import { CLI, runCommand, serveInProcess } from './testing/process.js'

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

test('a key file that was left empty is not taken for a key', async () => {
  const file = path.join(env.DATA_DIR, 'secret.key')
  mkdirSync(env.DATA_DIR)
  writeFileSync(file, '')
  await (await serveInProcess(env)).stop()
  assert.ok(readFileSync(file).length > 32)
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
  await assert.rejects(
    serveInProcess({ ...env, TRUST_PROXY: 'proxy.lan' }),
    /Exit 1: TRUST_PROXY must be IP addresses/
  )
  await assert.rejects(
    serveInProcess({ ...env, TLS_CERT: CLI, TLS_KEY: CLI }),
    /Exit 1: TLS_CERT and TLS_KEY must name/
  )
})

test('a mistyped command is named', async () => {
  assert.match((await runCommand(['bakup'], env)).output, /Did you mean backup/)
})

test('a command neither makes nor upgrades a database', async () => {
  const assertRefused = async (reason) => {
    for (const args of [['pair'], ['reset-password', 'a@example.com']]) {
      assert.match((await runCommand(args, env)).output, reason)
    }
  }
  await assertRefused(/no Sitewave data/)
  assert.ok(!existsSync(env.DATA_DIR))

  await (await serveInProcess(env)).stop()
  const db = await connect({ dataDir: env.DATA_DIR, databaseUrl: database.url })
  await db('knex_migrations').whereLike('name', '042%').delete()
  await db.destroy()
  await assertRefused(/older Sitewave. Restart the server/)
})
