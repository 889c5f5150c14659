import { HOUR } from '#rules/time.js'
import { dataTables } from './schema.js'

async function deleteExpired(db, clock) {
  for (const table of await dataTables(db)) {
    if (!(await db.schema.hasColumn(table, 'expiresAt'))) continue
    await db(table).where('expiresAt', '<=', clock.now()).delete()
  }
}

/** In any table with an `expiresAt`. Readers already ignore expired rows; this only frees their space. */
export function scheduleExpiry({ db, clock, jobs }) {
  jobs.every('expiry', HOUR, () => deleteExpired(db, clock), {
    deletesByAge: true
  })
}
