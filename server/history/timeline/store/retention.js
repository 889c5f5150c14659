import { setImmediate as nextTurn } from 'node:timers/promises'
import { DAY } from '#rules/time.js'
import { lastBefore, wanChangesOf } from './rows.js'

// Thirteen months, and a few days so that the longest range is always whole.
const KEEP_MS = 400 * DAY
const ROWS_PER_STEP = 250

/** Expired events, apart from those that say how things still stand. */
function expired(db, siteId, cutoff, wanChangeId) {
  const stillConnected = db('client_presence as presence')
    .whereColumn('presence.siteId', 'events.siteId')
    .whereColumn('presence.mac', 'events.mac')
    .whereColumn('presence.joinedAt', 'events.at')
    .whereNull('presence.leftAt')
  const stillBlocked = db('clients')
    .whereColumn('clients.siteId', 'events.siteId')
    .whereColumn('clients.mac', 'events.mac')
    .where({ 'events.type': 'blocked', 'clients.blocked': true })
  return db('events')
    .where({ siteId })
    .where('at', '<', cutoff)
    .whereNot({ id: wanChangeId })
    .whereNotExists(stillConnected)
    .whereNotExists(stillBlocked)
}

/** Calls `step` until it has no more to delete, with a turn for requests after each. */
async function inSteps(step) {
  let deleted
  do {
    deleted = await step()
    await nextTurn()
  } while (deleted === ROWS_PER_STEP)
}

/** Private MACs change, so clients pile up. Those that someone named or blocked stay. */
async function forgetSomeClients(trx, siteId, cutoff) {
  const macs = await trx('client_presence')
    .where({ siteId })
    .where('leftAt', '<', cutoff)
    .limit(ROWS_PER_STEP)
    .pluck('mac')
  const rowsOf = (table) => trx(table).where({ siteId }).whereIn('mac', macs)
  await rowsOf('clients').where({ name: null, blocked: false }).delete()
  return rowsOf('client_presence').delete()
}

export async function expireHistory({ db, clock }) {
  const cutoff = clock.now() - KEEP_MS
  for (const siteId of await db('sites').pluck('id')) {
    const wanChange = await lastBefore(wanChangesOf(db, siteId), cutoff)
    await inSteps(() => {
      const some = expired(db, siteId, cutoff, wanChange?.id ?? 0)
        .limit(ROWS_PER_STEP)
        .select('id')
      return db('events').whereIn('id', some).delete()
    })
    await inSteps(() =>
      db.transaction(async (trx) => {
        // A commit may be recording the return of one of them.
        await trx('sites').where({ id: siteId }).forNoKeyUpdate().first('id')
        return forgetSomeClients(trx, siteId, cutoff)
      })
    )
  }
}
