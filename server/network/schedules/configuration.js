import { isOffAt, nextSwitch } from '#rules/downtime.js'
import { rangesOf } from '#rules/schedule.js'
import { isoTime } from '#server/platform/http/range.js'

/** The schedules that a site's SSIDs or clients have, as `{ id, name, ranges }`. */
export async function schedulesInUse(db, siteId) {
  const usedIn = (table) =>
    db(table).where({ siteId }).select('scheduleProfileId')
  const rows = await db('schedule_profiles')
    .where({ siteId })
    .where((either) =>
      either.whereIn('id', usedIn('ssids')).orWhereIn('id', usedIn('clients'))
    )
    .orderBy('id')
    .select('id', 'name', 'blocks')
  return rows.map(({ id, name, blocks }) => ({
    id,
    name,
    ranges: rangesOf(JSON.parse(blocks))
  }))
}

/** Schedule id to how it stands now, as SSIDs and clients show it. */
export async function scheduleStates({ db, site, now }) {
  const schedules = await schedulesInUse(db, site.id)
  return new Map(
    schedules.map(({ id, name, ranges }) => [
      id,
      {
        name,
        off: isOffAt(ranges, site.timezone, now),
        until: isoTime(nextSwitch(ranges, site.timezone, now))
      }
    ])
  )
}
