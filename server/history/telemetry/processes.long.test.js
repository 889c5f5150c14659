import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { createServices } from '#server/services.js'
import { testOnPostgres } from '#server/testing/engines.js'
import {
  DAY,
  HOUR,
  NOON,
  PHONE,
  batchesBetween,
  phoneGets,
  startSite,
  storeOf
} from './testing/site.js'

const WRITER = fileURLToPath(new URL('testing/writer.js', import.meta.url))
const START = NOON - DAY

/** Kills a writer after `count` commits. Returns the last time it acknowledged. */
async function writeUntilKilled(job, count) {
  const writer = spawn(process.execPath, [WRITER, JSON.stringify(job)], {
    stdio: ['ignore', 'pipe', 'inherit']
  })
  const exited = once(writer, 'exit')
  const acknowledged = []
  for await (const line of createInterface(writer.stdout)) {
    if (acknowledged.push(Number(line)) === count) writer.kill('SIGKILL')
  }
  assert.deepEqual(await exited, [null, 'SIGKILL'])
  return acknowledged.at(-1)
}

async function assertEachSlotOnce({ foldAll, readPhone }, to) {
  await foldAll()
  const { totals } = await readPhone(START, to)
  assert.equal(totals.rxBytes, (to - START) / 10_000)
  assert.equal(totals.coveredS, (to - START) / 1000)
}

test('every acknowledged batch survives kill -9, in the middle of folding too', async (t) => {
  const { server, site } = await startSite(t)
  const job = { settings: server.settings, siteId: site.id, now: NOON }
  await server.stop()
  // Each writer starts just after what the last one acknowledged, as an agent does.
  let from = START
  for (const count of [35, 7, 64]) {
    from = await writeUntilKilled({ ...job, from }, count)
  }
  await server.start()
  await assertEachSlotOnce(storeOf(server.services, site.id), from)
})

testOnPostgres(
  'two processes that take the same batches and fold at once count each one once',
  async (t) => {
    const store = await startSite(t)
    const { server, site } = store
    const job = {
      settings: server.settings,
      siteId: site.id,
      now: NOON,
      from: START
    }
    const ends = await Promise.all([
      writeUntilKilled(job, 150),
      writeUntilKilled(job, 120)
    ])
    await assertEachSlotOnce(store, Math.max(...ends))
  }
)

test('a reader never sees a total change while another store folds under it', async (t) => {
  const { server, clock, site, append, readPhone, usage } = await startSite(t)
  await append(batchesBetween(NOON - 2 * HOUR, NOON, () => phoneGets(1)))
  const other = await createServices(server.settings, { clock })

  clock.set(NOON - 2 * HOUR)
  try {
    while (clock.advance(HOUR / 12) <= NOON + HOUR / 12) {
      const [chart, used] = await Promise.all([
        readPhone(START, NOON),
        usage(START, NOON),
        storeOf(other, site.id).foldAll()
      ])
      assert.equal(chart.totals.rxBytes, 720)
      assert.equal(used.get(PHONE).rxBytes, 720)
    }
  } finally {
    await other.close()
  }
  assert.deepEqual(await server.services.db('series_inbox'), [])
})
