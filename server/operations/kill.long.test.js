import assert from 'node:assert/strict'
import { test } from 'node:test'
import Database from 'better-sqlite3'
import { sqliteFile } from '#server/platform/db/open.js'
import { emptyPlace } from '#server/testing/place.js'
import { createLoad, restartableServer } from './testing/load.js'

// PostgreSQL keeps its own promises, so fewer rounds show that we wait for them.
const ROUNDS = process.env.TEST_DATABASE_URL ? 20 : 100
// Starting takes most of a round, so several installations share them.
const SERVERS = 4
const ROUNDS_EACH = ROUNDS / SERVERS

/** Repeats `step` until the server is gone. */
async function untilKilled(step) {
  try {
    for (;;) await step()
  } catch (error) {
    if (error.name !== 'TypeError' || !error.cause) throw error
  }
}

async function killRepeatedly(t) {
  const { env, settings } = await emptyPlace(t)
  const server = await restartableServer(t, env)
  const load = await createLoad(server, 2)
  const steps = [load.write, ...load.devices.map(({ send }) => send)]

  for (let round = 0; round < ROUNDS_EACH; round++) {
    // The kill follows an answer at once, while the other callers are mid-request.
    let answersLeft = 5 + (round % 10)
    async function callAndCount(step) {
      await step()
      if (--answersLeft === 0) await server.stop('SIGKILL')
    }
    await Promise.all(
      steps.map((step) => untilKilled(() => callAndCount(step)))
    )
    assert.ok(answersLeft <= 0, server.output())
    await server.start()
  }

  const { writes, reports } = await load.assertNothingLost()
  t.diagnostic(`${writes} writes and ${reports} reports were acknowledged`)
  assert.ok(writes > 0 && reports > 0)
  assert.equal(await server.stop(), 0)
  if (settings.databaseUrl) return
  const db = new Database(sqliteFile(settings.dataDir))
  assert.equal(db.pragma('integrity_check', { simple: true }), 'ok')
  db.close()
}

test(`${ROUNDS} rounds of kill -9 under load lose nothing that was acknowledged`, async (t) => {
  await Promise.all(Array.from({ length: SERVERS }, () => killRepeatedly(t)))
})
