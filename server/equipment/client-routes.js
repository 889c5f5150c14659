import Joi from 'joi'
import { id } from '#rules/schemas/common.js'
import { bulkClientsSchema, clientSchema } from '#rules/schemas/equipment.js'
import { csvReply, formatParameter, zonedTime } from '#server/http/csv.js'
import { fieldsOf, pick, planEdit } from '#server/http/edits.js'
import {
  ipSortKey,
  listQuery,
  matcherFor,
  pageOf,
  sortBy
} from '#server/http/lists.js'
import { knownClients } from '#server/network/client-profiles.js'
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

async function listClients(call) {
  const { db, site, query, reply } = call
  const rows = await db('clients').where({ siteId: site.id }).orderBy('mac')
  const found = (await clientsOf(call, rows)).filter(filterFor(query))
  const sorted = sortBy(found, SORTS, query.sort ?? 'name')
  if (query.format === 'csv') {
    const inSiteTime = (client) => ({
      ...client,
      lastSeenAt: zonedTime(client.lastSeenAt, site.timezone)
    })
    return csvReply(reply, 'clients', CSV_COLUMNS, sorted.map(inSiteTime))
  }
  const page = pageOf(sorted, query)
  return { ...page, items: page.items.map(presentClient) }
}

async function readClient(call) {
  const [client] = await clientsOf(call, [await findClient(call)])
  return presentClient(client)
}

function actionOf({ blocked }) {
  if (blocked === undefined) return 'client.update'
  return blocked ? 'client.block' : 'client.unblock'
}

async function editClient(call) {
  const row = await findClient(call)
  const { mac, revision } = row
  const stored = { ...pick(row, fieldsOf(clientSchema)), revision }
  const current = { ...call.prepared, ...stored, blocked: Boolean(row.blocked) }
  const { value, changes } = planEdit(call, clientSchema, current)
  const fields = pick(value, Object.keys(changes))

  await editClients(call, [row], fields)
  await call.audit({
    action: actionOf(fields),
    target: clientLabel({ ...row, ...value }),
    detail: { mac, changes }
  })
}

async function editMany(call) {
  const { macs: asked, ...fields } = call.body
  const rows = await knownClients(call, asked, 'macs')
  const macs = await editClients(call, rows, fields)
  const { blocked, ...profiles } = fields
  await call.audit({
    action: actionOf(fields),
    target: rows.length === 1 ? clientLabel(rows[0]) : `${rows.length} clients`,
    detail: { macs, ...profiles }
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
    // Usage is read in a transaction of the store's own, so outside the write.
    prepare: readClient,
    write: editClient,
    respond: readClient
  }
]
