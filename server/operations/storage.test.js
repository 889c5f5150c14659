import assert from 'node:assert/strict'
import { execFileSync, spawnSync } from 'node:child_process'
import { rmSync, writeFileSync } from 'node:fs'
import { test } from 'node:test'
import { emptyPlace } from '#server/testing/place.js'
import { CLI } from '#server/testing/process.js'
import { needsProgram } from '#server/testing/programs.js'
import { until } from '#server/testing/until.js'
import { startPostgres } from '../../scripts/support/postgres.js'
import { createLoad, restartableServer } from './testing/load.js'

const onPostgres = Boolean(process.env.TEST_DATABASE_URL)

/** People and devices are told why, and after `mend` all goes on by itself. */
async function assertSurvives(server, { strike, mend, status, message }) {
  const load = await createLoad(server)
  const [device] = load.devices
  await load.write()
  await device.send()

  await strike(load)
  const refused = await until(async () => {
    const reply = await load.write()
    return reply.status !== 201 && reply
  })
  assert.match(refused.body.message, message, server.output())
  assert.equal(refused.status, status)
  assert.match(await until(async () => (await device.send()).message), message)

  await mend(load)
  assert.equal((await load.write()).status, 201)
  assert.ok((await device.send()).ack)
  assert.deepEqual(await server.anonymous.get('/health'), { status: 'ok' })
  await load.assertNothingLost()
}

const healthOf = async (server) =>
  (await server.anonymous.request('GET', '/health')).status
const DISK_FULL = { status: 507, message: /disk is full/ }

// A disk of 16 MB that only the server's process sees. Some containers forbid it.
const ON_SMALL_DISK = [
  'unshare',
  '-rm',
  'sh',
  '-c',
  'mount -t tmpfs -o size=16m none "$DATA_DIR" && exec "$@"',
  'sh'
]

if (!onPostgres) {
  test('a full disk', async (t) => {
    const { env } = await emptyPlace(t)
    const [program, ...args] = [...ON_SMALL_DISK, 'true']
    if (
      spawnSync(program, args, { env: { ...process.env, ...env } }).status !== 0
    ) {
      return t.skip('this machine allows no private mount')
    }
    const server = await restartableServer(t, env, [
      ...ON_SMALL_DISK,
      process.execPath,
      CLI
    ])
    const filler = `/proc/${server.pid}/root${env.DATA_DIR}/filler`
    await assertSurvives(server, {
      ...DISK_FULL,
      strike: () =>
        assert.throws(
          () => writeFileSync(filler, Buffer.alloc(2 ** 24)),
          /ENOSPC/
        ),
      async mend({ owner }) {
        assert.equal(await healthOf(server), 507)
        assert.ok((await owner.get('/sites')).total > 1, 'reading goes on')
        rmSync(filler)
      }
    })
  })

  test('a disk that refuses writes', needsProgram('prlimit'), async (t) => {
    const server = await restartableServer(t, (await emptyPlace(t)).env)
    const limitFiles = (bytes) =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`])
    await assertSurvives(server, {
      ...DISK_FULL,
      strike: () => limitFiles(1),
      mend: () => limitFiles('unlimited')
    })
  })
}

if (onPostgres) {
  test(
    'a database that crashes and comes back',
    needsProgram('initdb'),
    async (t) => {
      const postgres = await startPostgres()
      t.after(postgres.close)
      const { env } = await emptyPlace(t, { sqlite: true })
      const server = await restartableServer(t, {
        ...env,
        DATABASE_URL: postgres.url
      })
      await assertSurvives(server, {
        status: 503,
        message: /cannot reach its database/,
        strike: postgres.stop,
        async mend() {
          assert.equal(await healthOf(server), 503)
          await until(() => server.output().includes('Job failed'))
          postgres.start()
        }
      })
      assert.equal(await server.stop(), 0)
    }
  )
}
