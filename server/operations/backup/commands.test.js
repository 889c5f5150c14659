import assert from 'node:assert/strict'
import { readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { Readable } from 'node:stream'
import { test } from 'node:test'
import { emptyPlace, envOf, scratchFolder } from '#server/testing/place.js'
import { runCommand } from '#server/testing/process.js'
import { startTestServer } from '#server/testing/server.js'
import { readEncrypted, writeEncrypted } from './file.js'
import { restoreBackup, writeBackup } from './index.js'
import { contentsOf } from './testing/contents.js'

const passphrase = 'seven sleepy routers'

async function setUp(t) {
  const server = await startTestServer()
  t.after(() => server.close())
  const owner = await server.signUp()
  await owner.addSite()
  const folder = scratchFolder(t)
  return { server, owner, folder, file: path.join(folder, 'backup.age') }
}

test('backup, status and restore as an operator types them', async (t) => {
  const { server, folder, file } = await setUp(t)
  const withPassphrase = { ...envOf(server), BACKUP_PASSPHRASE: passphrase }
  const made = await runCommand(['backup', file], withPassphrase)
  assert.match(made.output, /Wrote \d+ rows/)
  assert.equal(statSync(file).mode & 0o077, 0)
  assert.match(
    readFileSync(file, 'latin1'),
    /^age-encryption.org\/v1\n-> scrypt/
  )
  const running = await runCommand(['status'], envOf(server))
  assert.match(running.output, /Server: +running/)
  assert.equal(running.code, 0)

  const place = await emptyPlace(t)
  const env = { ...place.env, SECRET_KEY: 'another key '.repeat(3) }
  const passphraseFile = path.join(folder, 'passphrase')
  writeFileSync(passphraseFile, `\ufeff${passphrase}\r\n\r\n`)
  const restore = ['restore', file, '--passphrase-file', passphraseFile]
  assert.match((await runCommand(restore, env)).output, /100% of.*Restored/s)
  const { code, output } = await runCommand(['status'], env)
  assert.match(output, /not running.*Sites: +1\n/s)
  assert.ok(output.includes(server.services.authority.fingerprint))
  assert.equal(code, 3)
})

test('backup refuses a missing or short passphrase, a taken name and the wrong folder', async (t) => {
  const { server, folder, file } = await setUp(t)
  const refusal = async (env) =>
    (await runCommand(['backup', file], { ...envOf(server), ...env })).output
  assert.match(await refusal(), /Give the passphrase with/)
  assert.match(await refusal({ BACKUP_PASSPHRASE: 'short' }), /at least 12/)
  const utf16 = path.join(scratchFolder(t), 'passphrase')
  writeFileSync(utf16, `\ufeff${passphrase}`, 'utf16le')
  const fromFile = ['backup', file, '--passphrase-file', utf16]
  assert.match((await runCommand(fromFile, envOf(server))).output, /utf-8/)
  const { settings } = await emptyPlace(t)
  await assert.rejects(
    writeBackup(settings, { file, passphrase }),
    /no Sitewave data/
  )
  assert.deepEqual(readdirSync(folder), [])
  writeFileSync(file, 'precious')
  await assert.rejects(
    writeBackup(server.settings, { file, passphrase }),
    /exists already/
  )
})

test('a backup is of one moment, and holds up no write', async (t) => {
  const { server, owner, file } = await setUp(t)
  const onProgress = () => owner.addSite()
  await writeBackup(server.settings, { file, passphrase, onProgress })
  assert.ok((await owner.get('/sites')).total > 3)
  const { settings } = await emptyPlace(t)
  await restoreBackup(settings, { file, passphrase })
  assert.equal((await contentsOf(settings)).sites.length, 1)
})

test('of two backups to one name, one is whole and the other refused', async (t) => {
  const folder = scratchFolder(t)
  const file = path.join(folder, 'backup.age')
  let resume
  async function* slowly() {
    yield '"slow"\n'
    await new Promise((resolve) => (resume = resolve))
  }
  const slow = writeEncrypted(file, passphrase, slowly())
  await writeEncrypted(file, passphrase, ['"quick"\n'])
  resume()
  await assert.rejects(slow, /exists already/)
  const lines = await Readable.from(readEncrypted(file, passphrase)).toArray()
  assert.deepEqual(lines, ['quick'])
  assert.deepEqual(readdirSync(folder), ['backup.age'])
})

test('an interrupted backup leaves no file', async (t) => {
  const { server, folder, file } = await setUp(t)
  const interruption = new AbortController()
  await assert.rejects(
    writeBackup(server.settings, {
      file,
      passphrase,
      signal: interruption.signal,
      onProgress: () => interruption.abort()
    }),
    /aborted/
  )
  assert.deepEqual(readdirSync(folder), [])
})

test('a table that another tool added does not spoil a backup', async (t) => {
  const { server, file } = await setUp(t)
  const { db } = server.services
  await db.schema.createTable('_replica', (table) => table.integer('position'))
  await db('_replica').insert({ position: 7 })
  await writeBackup(server.settings, { file, passphrase })
  const { settings } = await emptyPlace(t)
  const { leftOut } = await restoreBackup(settings, { file, passphrase })
  assert.deepEqual(leftOut, ['_replica'])
  assert.equal((await contentsOf(settings)).sites.length, 1)
})

test('a restore that is refused changes nothing', async (t) => {
  const { server, owner, folder, file } = await setUp(t)
  // Longer than one of age's chunks, so that damage shows only once loading has begun.
  const filler = Array.from({ length: 6000 }, () => crypto.randomUUID())
  await server.services
    .db('server_values')
    .insert({ name: 'filler', value: filler.join() })
  await writeBackup(server.settings, { file, passphrase })
  await owner.addSite({ name: 'Since the backup' })
  const restore = (options) =>
    restoreBackup(server.settings, {
      file,
      passphrase,
      replace: true,
      ...options
    })
  await assert.rejects(restore(), /Another Sitewave process is using/)
  await server.stop()
  const before = await contentsOf(server.settings)

  const bytes = readFileSync(file)
  const other = path.join(folder, 'other.age')
  const flipped = Buffer.from(bytes)
  flipped[bytes.length - 100] ^= 1
  for (const damaged of [bytes.subarray(0, -1), flipped, 'a letter', '']) {
    writeFileSync(other, damaged)
    await assert.rejects(restore({ file: other }), /cut short, damaged or not/)
  }
  await assert.rejects(
    restore({ passphrase: 'a guess' }),
    /passphrase is wrong/
  )
  await assert.rejects(restore({ file: `${other}.missing` }), /no such file/)
  await assert.rejects(
    restore({ replace: false }),
    /holds data already.*--replace/
  )

  const lines = readEncrypted(file, passphrase)
  const { value: header } = await lines.next()
  await lines.return()
  header.migrations.push('999-future.js')
  const newer = path.join(folder, 'newer.age')
  await writeEncrypted(newer, passphrase, [JSON.stringify(header)])
  await assert.rejects(restore({ file: newer }), /from a newer Sitewave/)
  assert.doesNotMatch(readdirSync(server.settings.dataDir).join(), /before-/)
  assert.deepEqual(await contentsOf(server.settings), before)

  const { copy } = await restore()
  assert.equal((await contentsOf(server.settings)).sites.length, 1)
  if (!server.settings.databaseUrl) assert.ok(statSync(copy).size > 0)
})
