// What differs between the timeline of a client, a device and a site.
import { selectColumns } from '#server/platform/db/bulk.js'
import {
  MOVES,
  during,
  lastBefore,
  notesOf,
  oldestFirst,
  wanChangesOf
} from '../store/rows.js'
import { withSilences } from './availability.js'
import { concernOfClient, outageNotes } from './context.js'
import { eventsOf } from './events.js'
import { flagOf } from './flags.js'
import { clientSpans, deviceSpans, staysOf } from './spans.js'

const MARK_COLUMNS = ['id', 'at', 'type']
const DEVICE_COLUMNS = [...MARK_COLUMNS, 'remark']
const CLIENT_COLUMNS = [...DEVICE_COLUMNS, 'deviceId', 'band']

/** Rows nearly always come in order already, and checking is quicker than sorting. */
function sortedByTime(events) {
  const isSorted = events.every(
    (event, i) => i === 0 || oldestFirst(events[i - 1], event) < 0
  )
  return isSorted ? events : events.sort(oldestFirst)
}

/** Events by the ten thousand: naming the columns here is quicker than selectMany. */
async function shown(query, range, columns = MARK_COLUMNS) {
  const visible = during(query, range).whereNotNull('type')
  const { id, at, type, deviceId, band, remark } = await selectColumns(
    visible,
    columns
  )
  return id.map((_, i) => ({
    id: id[i],
    at: at[i],
    type: type[i],
    deviceId: deviceId?.[i],
    band: band?.[i],
    remark: remark?.[i]
  }))
}

async function clientView(db, subject, scene) {
  const { range, silences, wanSpans, words } = scene
  const events = sortedByTime(
    await shown(eventsOf(db, subject), range, CLIENT_COLUMNS)
  )
  const before = await lastBefore(
    eventsOf(db, subject).whereIn('type', MOVES).select(CLIENT_COLUMNS),
    range.from
  )
  const stays = staysOf({ before, events, range, silences })
  const spans = clientSpans(stays, silences)
  return {
    events,
    spans,
    concerns: concernOfClient(stays),
    flag: flagOf(events),
    leftNormally: events.filter(({ remark }) => remark === 'leftNormally')
      .length,
    notes: outageNotes(spans, wanSpans, words)
  }
}

async function deviceView(db, subject, { range, silences, ongoing }) {
  const stored = await shown(eventsOf(db, subject), range, DEVICE_COLUMNS)
  return {
    events: sortedByTime(ongoing.concat(stored)),
    spans: deviceSpans({ deviceId: subject.deviceId, range, silences }),
    concerns: (deviceId) => deviceId === subject.deviceId
  }
}

/** A large site's clients come and go all the time, so its marks leave them out. */
async function siteView(db, { siteId }, scene) {
  const { range, silences, ongoing, wanSpans } = scene
  const notes = await shown(notesOf(db, siteId), range)
  const wanChanges = await shown(wanChangesOf(db, siteId), range)
  return {
    events: sortedByTime(ongoing.concat(notes, wanChanges)),
    spans: withSilences(wanSpans, silences),
    concerns: () => true,
    omitsClients: true
  }
}

/**
 * A subject's `events` in order, its `spans`, and `concerns(deviceId, at)`:
 * whether what befell a device then is this subject's business.
 */
export function loadView(db, subject, scene) {
  if (subject.mac) return clientView(db, subject, scene)
  return (subject.deviceId ? deviceView : siteView)(db, subject, scene)
}
