// What follows when a profile is given to a client or an SSID, or taken away.
// Call these after the site's configuration has advanced.
import { MOST_FILTERS_IN_USE } from '#rules/filters.js'
import { distinct } from '#server/platform/collections.js'
import { conflict } from '#server/platform/http/errors.js'
import { refuseLimited } from './limits.js'
import { logSwitches } from './schedules/log.js'

/** A profile counts as applied once devices have the version that last assigned it. */
const atCurrentVersion = ({ db, site }) => ({
  savedVersion: db('sites').where({ id: site.id }).select('configVersion')
})

/** `id` is the schedule that was assigned, or null if one was taken away. */
export async function noteScheduled(call, id) {
  if (id) {
    await refuseLimited(call, 'schedules.edit')
    await call
      .db('schedule_profiles')
      .where({ id })
      .update(atCurrentVersion(call))
  }
  await logSwitches(call)
}

/**
 * Clients joined or left the filter profiles `ids`. That is an edit of each
 * profile too, so an editor that still holds its old clients is refused.
 */
export async function noteFilterMembers(call, ids) {
  const { db, site } = call
  await refuseLimited(call, 'filters.edit')
  const inUse = await db('clients')
    .where({ siteId: site.id })
    .whereNotNull('filterProfileId')
    .distinct('filterProfileId')
  if (inUse.length > MOST_FILTERS_IN_USE) {
    throw conflict(
      `At most ${MOST_FILTERS_IN_USE} of a site's filter profiles can have clients`
    )
  }
  await db('filter_profiles')
    .whereIn('id', distinct(ids))
    .update(atCurrentVersion(call))
    .increment('revision')
}
