import { selectColumns } from '#server/db/bulk.js'
import { isoTime } from '#server/http/range.js'
import {
  during,
  lastBefore,
  notesOf,
  oldestFirst,
  wanChangesOf
} from '../store/rows.js'
import { loadWanSpans, withSilences } from './availability.js'
import {
  concernOfClient,
  contextOf,
  loadMoments,
  outageNotes
} from './context.js'
import { loadSilences, ongoingSilences } from './contact.js'
import { eventsOf, silencesAmong } from './events.js'
import { flagOf } from './flags.js'
import { totalMs } from './intervals.js'
import { marksOf } from './marks.js'
import {
  boundSpans,
  clientSpans,
  deviceSpans,
  MOVES,
  staysOf
} from './spans.js'
import { loadWording } from './wording.js'

const MARK_COLUMNS = ['id', 'at', 'type']
const DEVICE_COLUMNS = [...MARK_COLUMNS, 'remark']
const CLIENT_COLUMNS = [...DEVICE_COLUMNS, 'deviceId', 'band']
const WORKING = ['connected', 'online', 'up', 'degraded']

/** Rows nearly always come in order already, and checking is quicker than sorting. */
function sortedByTime(events) {
  const isSorted = events.every(
    (event, i) => i === 0 || oldestFirst(events[i - 1], event) < 0
  )
  return isSorted ? events : events.sort(oldestFirst)
}

async function shown(query, range, columns = MARK_COLUMNS) {
  const visible = during(query, range).whereNotNull('type')
  const { id, at, type, deviceId, band, remark } = await selectColumns(
    visible,
    columns
  )
  const events = id.map((_, i) => ({
    id: id[i],
    at: at[i],
    type: type[i],
    deviceId: deviceId?.[i],
    band: band?.[i],
    remark: remark?.[i]
  }))
  return sortedByTime(events)
}

async function clientView(db, subject, scene) {
  const { range, silences, wanSpans, words } = scene
  const events = await shown(eventsOf(db, subject), range, CLIENT_COLUMNS)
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

async function deviceView(db, subject, { range, silences }) {
  return {
    events: await shown(eventsOf(db, subject), range, DEVICE_COLUMNS),
    spans: deviceSpans({ deviceId: subject.deviceId, range, silences }),
    concerns: (deviceId) => deviceId === subject.deviceId
  }
}

/** A large site's clients come and go all the time, so its marks leave them out. */
async function siteView(db, { siteId }, { range, silences, wanSpans }) {
  const notes = await shown(notesOf(db, siteId), range)
  const wanChanges = await shown(wanChangesOf(db, siteId), range)
  return {
    events: [...notes, ...wanChanges],
    spans: withSilences(wanSpans, silences),
    concerns: () => true,
    omitsClients: true
  }
}

function viewOf(subject) {
  if (subject.mac) return clientView
  return subject.deviceId ? deviceView : siteView
}

function summaryOf(view, marks, restarts) {
  const { spans, flag = null, notes = [], omitsClients } = view
  const count = (type) =>
    omitsClients
      ? null
      : marks.reduce((sum, mark) => sum + (mark.types[type] ?? 0), 0)
  return {
    connectedMs: totalMs(spans.filter(({ state }) => WORKING.includes(state))),
    drops: count('disconnect'),
    leftNormally: view.leftNormally ?? null,
    roams: count('roam'),
    failedJoins: count('failedJoin'),
    restarts,
    flag,
    notes
  }
}

/** All that a timeline draws for `grid`, which is `{ from, to, buckets }`. */
export async function readTimeline({ db, site, now }, subject, grid) {
  const { from } = grid
  const range = { from, to: Math.max(from, Math.min(grid.to, now)) }
  const words = await loadWording(db, site)
  const silences = await loadSilences(db, site.id, from, now)
  const wanSpans = await loadWanSpans(db, site.id, range, silences)
  const moments = await loadMoments(db, site.id, range)
  const scene = { range, words, silences, wanSpans }
  const view = await viewOf(subject)(db, subject, scene)

  const { concerns, spans } = view
  const ongoing = ongoingSilences(site.id, silences.contact, now)
  const events = silencesAmong(ongoing, subject, range).concat(view.events)
  const marks = marksOf(sortedByTime(events), grid)
  const restarts = moments.filter(
    ({ type, deviceId, at }) => type === 'restart' && concerns(deviceId, at)
  )
  return {
    from: isoTime(from),
    to: isoTime(grid.to),
    timezone: site.timezone,
    spans: boundSpans(spans, grid).map((span) => ({
      from: isoTime(span.from),
      to: isoTime(span.to),
      state: span.state,
      apId: span.apId ?? null,
      apName: words.nameOrNull(span.apId),
      band: span.band ?? null
    })),
    marks,
    context: contextOf({ ...scene, moments, concerns, grid }),
    summary: summaryOf(view, marks, restarts.length)
  }
}
