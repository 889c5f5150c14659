import { setImmediate as nextTurn } from 'node:timers/promises'
import { DAY } from '../time.js'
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

/** Deletes old events in small steps, with a turn for requests after each. */
export async function expireEvents({ db, clock }) {
  const cutoff = clock.now() - KEEP_MS
  for (const siteId of await db('sites').pluck('id')) {
    const wanChange = await lastBefore(wanChangesOf(db, siteId), cutoff)
    let deleted
    do {
      const some = expired(db, siteId, cutoff, wanChange?.id ?? 0)
        .limit(ROWS_PER_STEP)
        .select('id')
      deleted = await db('events').whereIn('id', some).delete()
      await nextTurn()
    } while (deleted === ROWS_PER_STEP)
  }
}
