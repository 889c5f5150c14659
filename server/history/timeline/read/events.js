import { clientLabels } from '#server/inventory/clients.js'
import { distinct } from '#server/platform/collections.js'
import { isoTime } from '#server/platform/http/range.js'
import {
  during,
  newestFirst,
  oldestFirst,
  unpacked,
  WIRED
} from '../store/rows.js'
import { causeOf, mayHaveCause } from './causes.js'
import { loadCircumstances } from './circumstances.js'
import { loadContact, ongoingSilences } from './contact.js'
import { detailOf } from './details.js'
import { eventId } from './marks.js'
import { loadWording } from './wording.js'

// A subject is `{ siteId }`, with a `deviceId` or a `mac` to narrow it.

export const eventsOf = (db, { siteId, deviceId, mac }) =>
  db('events').where(deviceId ? { deviceId } : { siteId, ...(mac && { mac }) })

export function matchingEvents(db, subject, { from, to, types }) {
  const query = during(eventsOf(db, subject), { from, to })
  return types ? query.whereIn('type', types) : query.whereNotNull('type')
}

/** The ongoing silences that are among a subject's events in a range. */
export const silencesAmong = (silences, { deviceId, mac }, { from, to }) =>
  silences.filter(
    (event) =>
      !mac &&
      (!deviceId || event.deviceId === deviceId) &&
      event.at >= from &&
      event.at <= to
  )

async function loadPage(db, subject, request, silences) {
  const { types, limit, cursor } = request
  const range = { ...request, to: Math.min(request.to, cursor?.at ?? Infinity) }
  const query = matchingEvents(db, subject, range)
  if (cursor) query.whereRaw('(at < ? or id < ?)', [cursor.at, cursor.id])
  // Asked for whole rows, SQLite would look for a client among all of its site's events.
  const ids = newestFirst(query)
    .limit(limit + 1)
    .select('id')
  const stored = await db('events').whereIn('id', ids)
  const ongoing = silencesAmong(silences, subject, range).filter(
    (event) =>
      (types?.includes(event.type) ?? true) &&
      (!cursor || oldestFirst(event, cursor) < 0)
  )
  const found = [...stored.map(unpacked), ...ongoing]
    .sort(oldestFirst)
    .reverse()
  const events = found.slice(0, limit)
  return { events, next: found.length > limit ? events.at(-1) : null }
}

function present(event, context) {
  const { words, clientNames } = context
  const { mac = null, ssid = null, previousDeviceId = null, data } = event
  const isWired = event.band === WIRED
  const apId = isWired ? null : event.deviceId
  return {
    id: eventId(event),
    at: isoTime(event.at),
    type: event.type,
    siteId: event.siteId,
    mac,
    clientName: clientNames.get(mac) ?? mac,
    apId,
    apName: words.nameOrNull(apId),
    previousApId: previousDeviceId,
    previousApName: words.nameOrNull(previousDeviceId),
    ssid,
    band: isWired ? null : (event.band ?? null),
    rssiDbm: data.rssiDbm ?? null,
    actorName: data.actorName ?? null,
    detail: detailOf(event),
    cause: causeOf(event, context)
  }
}

/**
 * One page of a subject's events, newest first. `request` holds `from`, `to`,
 * `limit`, and perhaps `types` and the `cursor` that the last page gave as `next`.
 */
export async function readEvents({ db, site, now }, subject, request) {
  const silences = ongoingSilences(site.id, await loadContact(db, site.id), now)
  const { events, next } = await loadPage(db, subject, request, silences)
  const explained = events.filter(mayHaveCause)
  const macs = distinct(events.map((event) => event.mac))
  const context = {
    words: await loadWording(db, site),
    clientNames: await clientLabels(db, site.id, macs),
    around:
      explained.length > 0 &&
      (await loadCircumstances(db, site.id, explained, silences))
  }
  return {
    items: events.map((event) => present(event, context)),
    next: next && { at: next.at, id: next.id }
  }
}
