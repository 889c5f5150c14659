import { HOUR, MINUTE } from '#rules/time.js'
import { readAvailability } from './read/availability.js'
import { readFlags } from './read/flags.js'
import { recordOccurrences } from './store/record.js'
import { clearRemovedSites } from './store/removed-sites.js'
import { expireHistory } from './store/retention.js'

export { routes } from './routes.js'

/** What happened at each site, and why. */
export function createTimeline({ db, clock, jobs }) {
  jobs.every('timeline.expire', HOUR, () => expireHistory({ db, clock }), {
    deletesByAge: true
  })
  jobs.every('timeline.clear', MINUTE, () => clearRemovedSites({ db }))
  return {
    record: recordOccurrences,
    flags: (db, siteId) => readFlags(db, siteId, clock.now()),
    availability: (db, siteId, from, to) =>
      readAvailability(db, siteId, { from, to }, clock.now())
  }
}
