import { MINUTE } from '#rules/time.js'
import { groupBy } from '#server/platform/collections.js'
import { isoTime } from '#server/platform/http/range.js'
import { during, inOrder, notesOf, unpacked } from '../store/rows.js'
import { detailOf } from './details.js'
import { clip, intersect, totalMs } from './intervals.js'
import { bucketFinder } from './marks.js'
import { duration, plural } from './wording.js'

// The band of a timeline that shows what else was going on.

const MOST_NOTES = 3
// An access point's failure is a client's concern if it was on it this recently.
const RECENTLY_MS = 3 * MINUTE

export async function loadMoments(db, siteId, range) {
  const rows = await inOrder(
    during(notesOf(db, siteId), range).whereIn('type', [
      'restart',
      'deploy',
      'change'
    ])
  )
  return rows.map(unpacked)
}

/** `concerns(deviceId, at)` for a client: whether it was on that device then, or just before. */
export function concernOfClient(stays) {
  return (deviceId, at) => {
    const last = stays.findLast(
      (stay) =>
        stay.from <= at &&
        stay.state === 'connected' &&
        stay.deviceId === deviceId
    )
    return at <= last?.to + RECENTLY_MS
  }
}

function momentEntries(moments, { concerns, words }) {
  return moments
    .filter(({ deviceId, at }) => !deviceId || concerns(deviceId, at))
    .filter(({ data }) => data.outcome !== 'applied')
    .map((event) => {
      const { at, type, deviceId, data } = event
      const name = words.name(deviceId)
      const text =
        type === 'restart'
          ? `${name} restarted`
          : `${data.outcome ? `${name}: ` : ''}${detailOf(event)}`
      return { from: at, to: at, type, text }
    })
}

function silenceEntries({ silences, range, concerns, words }) {
  return silences.contact.flatMap(({ deviceId }) => {
    const offline = silences
      .of(deviceId)
      .filter(({ from }) => from > -Infinity)
      .filter(({ from }) => concerns(deviceId, Math.max(from, range.from)))
    const text = `${words.name(deviceId)} was out of contact`
    return clip(offline, range).map(({ from, to }) => ({
      from,
      to,
      type: 'offline',
      text
    }))
  })
}

/** Entries of one type that start in one bucket become one. */
function bound(entries, grid) {
  const bucketOf = bucketFinder(grid)
  const groups = groupBy(entries, ({ type, from }) => type + bucketOf(from))
  return [...groups.values()].map(([first, ...more]) => ({
    from: isoTime(first.from),
    to: isoTime(more.reduce((to, entry) => Math.max(to, entry.to), first.to)),
    type: first.type,
    text: more.length ? `${first.text}, and ${more.length} more` : first.text
  }))
}

export function contextOf({ moments, wanSpans, grid, ...rest }) {
  const outages = wanSpans
    .filter((span) => span.state === 'down')
    .map(({ from, to }) => ({
      from,
      to,
      type: 'wanDown',
      text: 'The internet was down'
    }))
  const entries = [
    ...outages,
    ...silenceEntries(rest),
    ...momentEntries(moments, rest)
  ]
  return bound(
    entries.sort((a, b) => a.from - b.from),
    grid
  )
}

/** Tells a client that kept its Wi-Fi through an outage that the fault was not the Wi-Fi's. */
export function outageNotes(spans, wanSpans, words) {
  const connected = spans.filter((span) => span.state === 'connected')
  const sat = wanSpans
    .filter((span) => span.state === 'down')
    .map((outage) => intersect([outage], connected))
    .filter((overlaps) => overlaps.length > 0)
  const how = connected.some((span) => span.apId) ? 'on Wi-Fi' : 'connected'
  const notes = sat
    .slice(-MOST_NOTES)
    .map(
      (overlaps) =>
        `Stayed ${how} while the internet was down, for ${duration(totalMs(overlaps))} from ${words.dateTime(overlaps[0].from)}.`
    )
  if (sat.length <= MOST_NOTES) return notes
  const earlier = plural(sat.length - MOST_NOTES, 'earlier outage')
  return [...notes, `The same happened in ${earlier}.`]
}
