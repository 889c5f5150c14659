import { randomUUID } from 'node:crypto'
import { isPostgres } from '#server/platform/db/open.js'

const LEASE_MS = 20_000
const RENEW_EVERY_MS = 5000

/** SQLite has one server process, which need not wear the disk to say so. */
const soleProcess = (db) => ({
  held: () => db('controllers').select('id', 'wakes'),
  take: async () => true,
  releaseAll: async () => {}
})

function sharedDatabase(db, clock) {
  const leaseHolder = randomUUID()
  let renewedAt = -Infinity

  const lease = (now) => ({ leaseHolder, leaseUntil: now + LEASE_MS })
  const available = (now) =>
    db('controllers').where((row) =>
      row
        .where({ leaseHolder })
        // One that ends far ahead was taken before the clock was set back.
        .orWhereNotBetween('leaseUntil', [now, now + 2 * LEASE_MS])
    )

  return {
    async held() {
      const now = clock.now()
      if (Math.abs(now - renewedAt) >= RENEW_EVERY_MS) {
        const free = available(now).select('id').forNoKeyUpdate().skipLocked()
        await db('controllers').whereIn('id', free).update(lease(now))
        renewedAt = now
      }
      return db('controllers').where({ leaseHolder }).select('id', 'wakes')
    },
    async take(id) {
      const now = clock.now()
      return (await available(now).where({ id }).update(lease(now))) > 0
    },
    releaseAll: () =>
      db('controllers')
        .where({ leaseHolder })
        .update({ leaseHolder: null, leaseUntil: 0 })
  }
}

/** Which controllers this process syncs. Those of a dead process move when their leases end. */
export const createLeases = ({ db, clock }) =>
  isPostgres(db) ? sharedDatabase(db, clock) : soleProcess(db)
