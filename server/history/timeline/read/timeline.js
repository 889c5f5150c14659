import { isoTime } from '#server/platform/http/range.js'
import { loadWanSpans } from './availability.js'
import { loadSilences, ongoingSilences } from './contact.js'
import { contextOf, loadMoments } from './context.js'
import { silencesAmong } from './events.js'
import { totalMs } from './intervals.js'
import { marksOf } from './marks.js'
import { boundSpans } from './spans.js'
import { loadView } from './views.js'
import { loadWording } from './wording.js'

const WORKING = ['connected', 'online', 'up', 'degraded']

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
  const ongoing = silencesAmong(
    ongoingSilences(site.id, silences.contact, now),
    subject,
    range
  )
  const scene = { range, words, silences, ongoing, wanSpans }
  const view = await loadView(db, subject, scene)

  const { events, spans, concerns } = view
  const marks = marksOf(events, grid)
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
