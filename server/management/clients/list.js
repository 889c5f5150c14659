// Finding, ordering and exporting a site's clients.
import Joi from 'joi'
import { id } from '#rules/schemas/common.js'
import { deviceNames } from '#server/inventory/devices.js'
import { indexBy } from '#server/platform/collections.js'
import { selectInChunks, selectMany } from '#server/platform/db/bulk.js'
import {
  csvReply,
  formatParameter,
  zonedTime
} from '#server/platform/http/csv.js'
import {
  ipSortKey,
  listQuery,
  matcherFor,
  pageOf,
  sortBy,
  wordsOf
} from '#server/platform/http/lists.js'
import { clientsOf, presentClient } from './present.js'

const SORTS = {
  name: (client) => client.label,
  status: (client) => (client.blocked ? 2 : Number(!client.online)),
  mac: (client) => parseInt(client.mac.replaceAll(':', ''), 16),
  maker: (client) => client.maker,
  ip: (client) => ipSortKey(client.ip),
  ssid: (client) => client.ssid,
  apName: (client) => client.apName,
  rssiDbm: (client) => client.rssiDbm,
  usage: (client) =>
    client.rxBytes === null ? null : client.rxBytes + client.txBytes,
  lastSeenAt: (client) => client.lastSeenAt
}

const STATUSES = {
  online: (client) => client.online,
  offline: (client) => !client.online,
  blocked: (client) => client.blocked,
  flagged: (client) => client.flag !== null
}

const CSV_COLUMNS = [
  { key: 'label', header: 'name' },
  'mac',
  'maker',
  'ip',
  'online',
  'wired',
  'blocked',
  'ssid',
  'band',
  'apName',
  'rssiDbm',
  { key: 'rxBytes', header: 'rxBytes24h' },
  { key: 'txBytes', header: 'txBytes24h' },
  'lastSeenAt'
]

export const clientQuery = listQuery(SORTS).keys({
  status: Joi.string()
    .valid(...Object.keys(STATUSES))
    .empty(''),
  kind: Joi.string().valid('wifi', 'wired').empty(''),
  apId: id.empty(''),
  format: formatParameter
})

function filterFor({ q, status, kind, apId }) {
  const matches = q && matcherFor(q)
  return (client) => {
    if (status && !STATUSES[status](client)) return false
    if (kind && client.wired !== (kind === 'wired')) return false
    if (apId && client.apId !== apId) return false
    const { name, hostname, maker, ip, ssid, apName, mac } = client
    return !matches || matches([name, hostname, maker, ip, ssid, apName], mac)
  }
}

// Choosing and ordering reads every client of a site, so it takes only these
// columns, and the details that the query needs.
const FINDING_COLUMNS = ['mac', 'name', 'hostname', 'ip', 'blocked']
const SORTS_OF_THE_ROW = ['name', 'mac', 'maker', 'ip']
const DETAIL_FOR = { rssiDbm: 'signal', usage: 'usage', flagged: 'flag' }

/** Most searches name no network or device, and need not know where clients are. */
async function mayNamePlace({ db, site, services }, q) {
  const places = [
    ...(await services.live.ssidsInUse(db, site.id)),
    ...(await deviceNames(db, site.id)).values()
  ]
  return wordsOf(q).some((word) => matcherFor(word)(places))
}

async function detailsFor(call, sort) {
  const { q, status, kind, apId } = call.query
  const key = sort.replace(/^-/, '')
  const needsPresence =
    !SORTS_OF_THE_ROW.includes(key) ||
    status ||
    kind ||
    apId ||
    (q && (await mayNamePlace(call, q)))
  return needsPresence ? ['presence', DETAIL_FOR[key], DETAIL_FOR[status]] : []
}

const siteClients = ({ db, site }) => db('clients').where({ siteId: site.id })

async function findClients(call, sort) {
  const rows = await selectMany(siteClients(call), FINDING_COLUMNS)
  rows.sort((a, b) => (a.mac < b.mac ? -1 : 1))
  const clients = await clientsOf(call, rows, await detailsFor(call, sort))
  return clients.filter(filterFor(call.query))
}

async function inFull(call, found) {
  const macs = found.map(({ mac }) => mac)
  const rows = await selectInChunks(macs, (some) =>
    siteClients(call).whereIn('mac', some)
  )
  const byMac = indexBy(rows, (row) => row.mac)
  // One may have expired since it was found.
  return clientsOf(call, macs.map((mac) => byMac.get(mac)).filter(Boolean))
}

export async function listClients(call) {
  const { site, query, reply } = call
  const { sort = 'name', cursor, limit } = query
  const found = await findClients(call, sort)
  if (query.format === 'csv') {
    const clients = await inFull(call, sortBy(found, SORTS, sort))
    return csvReply(reply, 'clients', CSV_COLUMNS, clients, (client) => ({
      ...client,
      lastSeenAt: zonedTime(client.lastSeenAt, site.timezone)
    }))
  }
  const first = sortBy(found, SORTS, sort, cursor + limit)
  const page = pageOf(first, query, found.length)
  return { ...page, items: (await inFull(call, page.items)).map(presentClient) }
}
