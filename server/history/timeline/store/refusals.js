import { HOUR, MINUTE } from '#rules/time.js'
import { clientKey, groupBy } from '#server/platform/collections.js'
import { insertRows } from '#server/platform/db/bulk.js'
import { during, packed, rowOf, unpacked } from './rows.js'

// A client with a wrong password retries for ever. Attempts close together make
// one event, and a new one starts each hour so that recent ranges still show it.

const SAME_RUN_MS = 5 * MINUTE

const hourOf = (at) => Math.floor(at / HOUR)

const runKey = ({ at, ssid, data }) =>
  JSON.stringify([hourOf(at), ssid, data.reason ?? null])

function mergeRuns(rows) {
  const runs = []
  for (const row of rows.toSorted((a, b) => a.at - b.at)) {
    const run = runs.at(-1)
    if (run && row.at - run.data.lastAt <= SAME_RUN_MS) {
      run.data.attempts += row.data.attempts
      run.data.lastAt = Math.max(run.data.lastAt, row.data.lastAt)
      run.id ??= row.id
    } else {
      runs.push({ ...row, data: { ...row.data } })
    }
  }
  return runs
}

async function recordOfClient(trx, occurrences) {
  const fresh = occurrences
    .map((occurrence) => ({
      ...occurrence,
      attempts: 1,
      lastAt: occurrence.at
    }))
    .map((occurrence) => rowOf(occurrence, 'refused', 'failedJoin'))
    .sort((a, b) => a.at - b.at)
  const { siteId, mac } = fresh[0]
  const stored = () =>
    during(trx('events').where({ siteId, mac, type: 'failedJoin' }), {
      from: hourOf(fresh[0].at) * HOUR,
      to: fresh.at(-1).at + SAME_RUN_MS
    })
  const rows = [...(await stored()).map(unpacked), ...fresh]
  const runs = [...groupBy(rows, runKey).values()].flatMap(mergeRuns)
  // A run that grows keeps its id, since links name events by it.
  const kept = runs.filter((run) => run.id).map(packed)
  const added = runs
    .filter((run) => !run.id)
    .map(({ id, ...row }) => packed(row))
  await stored().delete()
  await insertRows(trx, 'events', kept)
  await insertRows(trx, 'events', added)
}

export async function recordRefusals(trx, occurrences) {
  for (const ofClient of groupBy(occurrences, clientKey).values()) {
    await recordOfClient(trx, ofClient)
  }
}
