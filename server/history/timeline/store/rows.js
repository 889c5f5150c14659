// The shape of the `events` table, and the queries that its partial indexes serve.

/** The `band` of a client that the router sees and no access point does. */
export const WIRED = 'wired'

/** The types of event that say where a client is. */
export const MOVES = ['connect', 'roam', 'disconnect']

/** An occurrence as a row. Whatever has no column of its own goes in `data`. */
export function rowOf(occurrence, kind = occurrence.kind, type = null) {
  const { siteId, at, mac, deviceId, band, ssid, ...rest } = occurrence
  const { kind: _, knowsWiring: __, ...data } = rest
  return {
    siteId,
    at: Math.round(at),
    kind,
    mac: mac ?? null,
    deviceId: deviceId ?? null,
    band: band ?? null,
    ssid: ssid ?? null,
    data,
    type,
    previousDeviceId: null,
    connectedAt: null,
    remark: null
  }
}

const withoutNulls = (key, value) => value ?? undefined

export const packed = (row) => ({
  ...row,
  data: JSON.stringify(row.data, withoutNulls)
})

export const unpacked = (row) => ({ ...row, data: JSON.parse(row.data) })

// SQLite uses a partial index only when the query repeats its condition as a literal.
export const notesOf = (db, siteId) =>
  db('events').where({ siteId }).whereRaw("kind = 'note'")

export const wanChangesOf = (db, siteId) =>
  db('events').where({ siteId }).whereRaw("kind = 'wan'")

export const blocksOf = (db, siteId) =>
  db('events').where({ siteId }).whereRaw("type in ('blocked', 'unblocked')")

export const quickReturnsOf = (db, siteId) =>
  db('events')
    .where({ siteId })
    .whereRaw("kind = 'joined' and remark is not null")

export const oldestFirst = (a, b) => a.at - b.at || a.id - b.id

export const inOrder = (query) => query.orderBy(['at', 'id'])

export const newestFirst = (query) =>
  query.orderBy('at', 'desc').orderBy('id', 'desc')

export const lastBefore = (query, at) =>
  newestFirst(query.where('at', '<', at)).first()

export const during = (query, { from, to }) =>
  query.where('at', '>=', from).where('at', '<=', to)
