import Joi from 'joi'
import { id } from '#rules/schemas/common.js'
import { bulkClientsSchema, clientSchema } from '#rules/schemas/equipment.js'
import { passOn } from '#server/controllers/pass-on.js'
import { selectInChunks, selectMany } from '#server/db/bulk.js'
import { csvReply, formatParameter, zonedTime } from '#server/http/csv.js'
import { changesBetween, fieldsOf, pick, planEdit } from '#server/http/edits.js'
import {
  ipSortKey,
  listQuery,
  matcherFor,
  pageOf,
  sortBy
} from '#server/http/lists.js'
import { refuseForeign, withNames } from '#server/http/references.js'
import {
  knownClients,
  PROFILE_TABLES
} from '#server/network/client-profiles.js'
import { indexBy } from '#server/collections.js'
import { editClients } from './client-edits.js'
import { clientLabel, clientsOf, findClient, presentClient } from './clients.js'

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

const clientQuery = listQuery(SORTS).keys({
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
// columns, presence, and the one detail that a sort or a status may add.
const FINDING_COLUMNS = ['mac', 'name', 'hostname', 'ip', 'blocked']
const DETAIL_FOR = { rssiDbm: 'signal', usage: 'usage', flagged: 'flag' }

const siteClients = ({ db, site }) => db('clients').where({ siteId: site.id })

async function findClients(call) {
  const { sort = 'name', status } = call.query
  const rows = await selectMany(siteClients(call), FINDING_COLUMNS)
  rows.sort((a, b) => (a.mac < b.mac ? -1 : 1))
  const clients = await clientsOf(call, rows, [
    'presence',
    DETAIL_FOR[sort.replace(/^-/, '')],
    DETAIL_FOR[status]
  ])
  return sortBy(clients.filter(filterFor(call.query)), SORTS, sort)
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

async function listClients(call) {
  const { site, query, reply } = call
  const found = await findClients(call)
  if (query.format === 'csv') {
    const clients = (await inFull(call, found)).map((client) => ({
      ...client,
      lastSeenAt: zonedTime(client.lastSeenAt, site.timezone)
    }))
    return csvReply(reply, 'clients', CSV_COLUMNS, clients)
  }
  const page = pageOf(found, query)
  return { ...page, items: (await inFull(call, page.items)).map(presentClient) }
}

async function readClient(call) {
  const [client] = await clientsOf(call, [await findClient(call)])
  return presentClient(client)
}

function actionOf({ blocked }) {
  if (blocked === undefined) return 'client.update'
  return blocked ? 'client.block' : 'client.unblock'
}

async function planClientEdit(call, presented) {
  const row = await findClient(call)
  const stored = {
    ...pick(row, fieldsOf(clientSchema)),
    revision: row.revision
  }
  const current = { ...presented, ...stored, blocked: Boolean(row.blocked) }
  const { value, changes } = planEdit(call, clientSchema, current)
  return { row, value, changes, fields: pick(value, Object.keys(changes)) }
}

// Usage is read in a transaction of the store's own, so outside the write.
async function prepareClientEdit(call) {
  const presented = await readClient(call)
  const { mac } = presented
  const { fields } = await planClientEdit(call, presented)
  const { name, blocked } = fields
  await refuseForeign(call, PROFILE_TABLES, fields)
  if (name !== undefined) await passOn(call, 'renameClient', { mac, name })
  if (blocked !== undefined) {
    await passOn(call, 'blockClients', { macs: [mac], blocked })
  }
  return presented
}

async function prepareMany(call) {
  const { macs, blocked } = call.body
  if (blocked === undefined) return
  await knownClients(call, macs, 'macs')
  await refuseForeign(call, PROFILE_TABLES, call.body)
  await passOn(call, 'blockClients', { macs, blocked })
}

async function editClient(call) {
  const { row, value, changes, fields } = await planClientEdit(
    call,
    call.prepared
  )
  await editClients(call, [row], fields)
  await call.audit({
    action: actionOf(fields),
    target: clientLabel({ ...row, ...value }),
    detail: {
      mac: row.mac,
      changes: await withNames(call, PROFILE_TABLES, changes)
    }
  })
}

async function editMany(call) {
  const { macs: asked, ...fields } = call.body
  const rows = await knownClients(call, asked, 'macs')
  const macs = await editClients(call, rows, fields)
  const named = await withNames(
    call,
    PROFILE_TABLES,
    changesBetween({}, fields)
  )
  const profiles = Object.keys(PROFILE_TABLES)
    .filter((field) => field in fields)
    .map((field) => [field, named[field]?.to ?? null])
  await call.audit({
    action: actionOf(fields),
    target: rows.length === 1 ? clientLabel(rows[0]) : `${rows.length} clients`,
    detail: { macs, ...Object.fromEntries(profiles) }
  })
  return { changed: macs.length }
}

export const clientRoutes = [
  {
    method: 'GET',
    path: '/sites/:id/clients',
    summary: "List a site's clients, online and offline",
    access: { can: 'site.read', on: 'sites' },
    query: clientQuery,
    read: listClients
  },
  {
    method: 'POST',
    path: '/sites/:id/clients/bulk',
    summary: 'Block, unblock or assign profiles to many clients',
    access: { can: 'clients.edit', on: 'sites' },
    body: bulkClientsSchema,
    prepare: prepareMany,
    write: editMany
  },
  {
    method: 'GET',
    path: '/sites/:id/clients/:mac',
    summary: 'Read a client',
    access: { can: 'site.read', on: 'sites' },
    read: readClient
  },
  {
    method: 'PUT',
    path: '/sites/:id/clients/:mac',
    summary: 'Rename, block or unblock a client, or assign its profiles',
    access: { can: 'clients.edit', on: 'sites' },
    edits: clientSchema,
    prepare: prepareClientEdit,
    write: editClient,
    respond: readClient
  }
]
