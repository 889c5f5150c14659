// What has changed in a site's store since a backend's cursor. The import, every
// sync and the backfill after an outage are all this one read.
import Joi from 'joi'
import { selectInChunks } from '#server/platform/db/bulk.js'
import {
  SERIES_START,
  isAheadOfSeries,
  readSeriesChanges
} from '#server/history/telemetry/copy/send.js'
import { distinct } from '#server/platform/collections.js'
import { SEEN_OF_CLIENT } from './configuration.js'
import { claimOf } from './orders.js'
import { PAGE, digestOf } from './protocol.js'
import { rowCodec, sendRows } from './rows.js'

/** The columns of a device that stay on site, or that the backend owns. */
export const KEPT_OF_DEVICE = [
  ...['keyHash', 'command', 'commandAt'],
  ...['name', 'revision']
]
export const SHOWN_PARTS = ['equipment', 'stations']

// Other sites' rows lie between ours. This many are passed over at a time.
const IDS_PER_SCAN = 20_000

const count = Joi.number().integer().min(0).required()

export const cursorSchema = Joi.object({
  historyId: Joi.string().max(36).required(),
  eventId: count,
  journalId: count,
  lastMac: Joi.string().max(17).allow('', null).required(),
  digests: Joi.object()
    .pattern(/^\w{1,20}$/, Joi.string().max(20))
    .max(8),
  series: Joi.object(
    Object.fromEntries(Object.keys(SERIES_START).map((key) => [key, count]))
  ).required()
})

async function newestId(db, table) {
  const { newest } = await db(table).max({ newest: 'id' }).first()
  return newest ?? 0
}

export const firstCursor = async (db, { historyId }) => ({
  historyId,
  eventId: 0,
  journalId: await newestId(db, 'link_journal'),
  lastMac: '',
  digests: {},
  series: SERIES_START
})

/** True if this server's data was put back to a time before the cursor's. */
export const isOfOtherHistory = async (db, linked, cursor) =>
  cursor.historyId !== linked.historyId ||
  (await isAheadOfSeries(db, linked.siteId, cursor.series))

/** The site's next rows by id. Its lock ensures that no earlier one is yet to commit. */
async function rowsAfter(db, table, siteId, afterId, limit) {
  const newest = await newestId(db, table)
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
async function eventChanges(db, siteId, cursor, subjects) {
  const added = await rowsAfter(
    db,
    'events',
    siteId,
    cursor.eventId,
    PAGE.events
  )
  const rewrittenIds = subjects.map(Number).filter((id) => id <= cursor.eventId)
  const rewritten = await selectInChunks(rewrittenIds, (ids) =>
    db('events').whereIn('id', ids)
  )
  const stillThere = new Set(rewritten.map(({ id }) => id))
  const { send } = await rowCodec(db, 'events', ['remoteId'])
  return {
    ...added,
    rows: [...rewritten, ...added.rows].map(send),
    removedIds: rewrittenIds.filter((id) => !stillThere.has(id))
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

async function clientRows(db, siteId, macs) {
  const ofClients = (table) =>
    selectInChunks(macs, (some) =>
      table.clone().where({ siteId }).whereIn('mac', some)
    )
  return {
    clients: await ofClients(db('clients').select('mac', ...SEEN_OF_CLIENT)),
    presence: await sendRows(db, 'client_presence', ofClients)
  }
}

/** The present state of the devices. It is small, so each part goes whole or not at all. */
async function readState(db, siteId) {
  const inSite = (order) => (table) => table.where({ siteId }).orderBy(order)
  const devices = await sendRows(db, 'devices', inSite('id'), KEPT_OF_DEVICE)
  const parts = await db('device_parts')
    .whereIn('deviceId', db('devices').where({ siteId }).select('id'))
    .whereIn('name', SHOWN_PARTS)
    .orderBy(['deviceId', 'name'])
  return {
    devices: devices.map((row) => ({ ...row, claimKeyHash: claimOf(row) })),
    parts,
    statuses: await sendRows(db, 'device_status', inSite('deviceId')),
    wan: await sendRows(db, 'site_status', inSite('siteId'))
  }
}

async function stateChanges(db, siteId, known) {
  const state = await readState(db, siteId)
  const digests = {}
  for (const [name, rows] of Object.entries(state)) {
    digests[name] = digestOf(rows)
    if (digests[name] === known?.[name]) delete state[name]
  }
  return { state, digests }
}

/** One page of changes, the cursor after it, and whether there is more. Needs the site's lock. */
export async function readChanges(db, siteId, cursor) {
  const journal = await rowsAfter(
    db,
    'link_journal',
    siteId,
    cursor.journalId,
    PAGE.journal
  )
  const subjects = journal.rows.map(({ subject }) => subject)
  const events = await eventChanges(
    db,
    siteId,
    cursor,
    subjects.filter((subject) => !isMac(subject))
  )
  const { macs, lastMac } = await nextMacs(db, siteId, cursor)
  // A client's presence changes only together with its events.
  const moved = events.rows.flatMap(({ mac }) => mac ?? [])
  const changedMacs = distinct([...macs, ...moved, ...subjects.filter(isMac)])
  const { state, digests } = await stateChanges(db, siteId, cursor.digests)
  const series = await readSeriesChanges(db, siteId, cursor.series)
  return {
    changes: {
      state,
      events: events.rows,
      removedEventIds: events.removedIds,
      ...(await clientRows(db, siteId, changedMacs)),
      series: series.changes
    },
    cursor: {
      historyId: cursor.historyId,
      eventId: events.lastId,
      journalId: journal.lastId,
      lastMac,
      digests,
      series: series.cursor
    },
    more: journal.more || events.more || series.more || lastMac !== null
  }
}
