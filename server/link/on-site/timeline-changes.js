// The clients and events of a site that have changed since a backend's position.
import { unpacked } from '#server/history/timeline/store/rows.js'
import { distinct, indexBy } from '#server/platform/collections.js'
import { selectInChunks } from '#server/platform/db/bulk.js'
import { typeOfEvent } from '../event-types.js'
import { clientSchema, eventSchema } from '../messages/history.js'
import { PAGE } from '../messages/protocol.js'
import { writerOf } from '../messages/shape.js'

// Other sites' rows lie between ours. This many are passed over at a time.
const IDS_PER_SCAN = 20_000

export const TIMELINE_START = { eventId: 0, journalId: 0, lastMac: '' }

const writeClient = writerOf(clientSchema)
const writeEvent = writerOf(eventSchema)

const eventOf = (row) =>
  writeEvent({ ...row, type: typeOfEvent(row), details: unpacked(row).data })

/** The site's next rows by id. Its lock ensures that no earlier one is yet to commit. */
async function rowsAfter(db, table, siteId, afterId, limit) {
  const newest = (await db(table).max({ id: 'id' }).first()).id ?? 0
  const until = Math.max(afterId, Math.min(newest, afterId + IDS_PER_SCAN))
  const rows = await db(table)
    .whereBetween('id', [afterId + 1, until])
    // As an expression, so that the site's whole history is not read and sorted.
    .whereRaw(`"siteId" || '' = ?`, [siteId])
    .orderBy('id')
    .limit(limit)
  const lastId = rows.length === limit ? rows.at(-1).id : until
  return { rows, lastId, more: lastId < newest }
}

const isMac = (subject) => subject.includes(':')

/** New events, and those sent earlier that a late report has since changed or removed. */
async function eventChanges(db, siteId, { eventId }, changedIds) {
  const added = await rowsAfter(db, 'events', siteId, eventId, PAGE.events)
  const changed = await selectInChunks(changedIds, (ids) =>
    db('events').whereIn('id', ids)
  )
  const stillThere = new Set(changed.map(({ id }) => id))
  return {
    ...added,
    rows: [...changed.filter(({ id }) => id <= eventId), ...added.rows],
    // Beyond the position too, since a backend may have gone back to read again.
    removedIds: changedIds.filter((id) => !stillThere.has(id))
  }
}

/** The clients of a first pass over them all, which ends with a `lastMac` of null. */
async function nextMacs(db, siteId, { lastMac }) {
  if (lastMac === null) return { macs: [], lastMac }
  const macs = await db('clients')
    .where({ siteId })
    .where('mac', '>', lastMac)
    .orderBy('mac')
    .limit(PAGE.clients)
    .pluck('mac')
  return { macs, lastMac: macs.length === PAGE.clients ? macs.at(-1) : null }
}

async function readClients(db, siteId, macs) {
  const rowsOf = (table) =>
    selectInChunks(macs, (some) =>
      db(table).where({ siteId }).whereIn('mac', some)
    )
  const presence = indexBy(await rowsOf('client_presence'), ({ mac }) => mac)
  return (await rowsOf('clients')).map((row) =>
    writeClient({ ...row, presence: presence.get(row.mac) })
  )
}

/** `{ changes, position, more }`. Needs the site's lock. */
export async function readTimelineChanges(db, siteId, position) {
  const journal = await rowsAfter(
    db,
    'link_journal',
    siteId,
    position.journalId,
    PAGE.journal
  )
  const subjects = journal.rows.map(({ subject }) => subject)
  const changedIds = subjects.filter((one) => !isMac(one)).map(Number)
  const changedMacs = subjects.filter(isMac)
  const events = await eventChanges(db, siteId, position, changedIds)
  const { macs, lastMac } = await nextMacs(db, siteId, position)
  // A client's presence changes only together with its events.
  const moved = events.rows.map(({ mac }) => mac)
  const clients = await readClients(
    db,
    siteId,
    distinct([...macs, ...moved, ...changedMacs])
  )
  const stillThere = new Set(clients.map(({ mac }) => mac))
  return {
    changes: {
      clients,
      removedClients: changedMacs.filter((mac) => !stillThere.has(mac)),
      events: events.rows.map(eventOf),
      removedEvents: events.removedIds
    },
    position: { eventId: events.lastId, journalId: journal.lastId, lastMac },
    more: journal.more || events.more || lastMac !== null
  }
}
