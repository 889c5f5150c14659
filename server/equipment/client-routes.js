import Joi from 'joi'
import { id } from '#rules/schemas/common.js'
import { bulkClientsSchema, clientSchema } from '#rules/schemas/equipment.js'
import { noteOnTimeline } from '#server/audit/timeline-notes.js'
import { csvReply, formatParameter, zonedTime } from '#server/http/csv.js'
import { planEdit } from '#server/http/edits.js'
import { invalid } from '#server/http/errors.js'
import {
  ipSortKey,
  listQuery,
  matcherFor,
  pageOf,
  sortBy
} from '#server/http/lists.js'
import { advanceConfiguration } from '#server/network/configuration.js'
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

async function announceBlocks(call, macs, blocked) {
  await advanceConfiguration(call)
  const kind = blocked ? 'blocked' : 'unblocked'
  await noteOnTimeline(call, ...macs.map((mac) => ({ kind, mac })))
}

const blockAction = (blocked) => (blocked ? 'client.block' : 'client.unblock')

async function editClient(call) {
  const { db, site, prepared } = call
  const row = await findClient(call)
  const { mac, name, blocked, revision } = row
  const current = { ...prepared, name, blocked: Boolean(blocked), revision }
  const edit = planEdit(call, clientSchema, current)
  const { value, changes } = edit

  await db('clients')
    .where({ siteId: site.id, mac })
    .update({ ...value, revision: edit.revision })
  if (changes.blocked) await announceBlocks(call, [mac], value.blocked)
  await call.audit({
    action: changes.blocked ? blockAction(value.blocked) : 'client.update',
    target: clientLabel({ ...row, ...value }),
    detail: { mac, changes }
  })
}

async function editMany(call) {
  const { db, site, body } = call
  const { blocked } = body
  const inSite = () => db('clients').where({ siteId: site.id })
  const rows = await inSite().whereIn('mac', body.macs)
  const known = new Set(rows.map(({ mac }) => mac))
  const unknown = body.macs.find((mac) => !known.has(mac))
  if (unknown) throw invalid({ macs: `This site has not seen ${unknown}` })

  const macs = rows
    .filter((row) => Boolean(row.blocked) !== blocked)
    .map(({ mac }) => mac)
  if (macs.length) {
    await inSite()
      .whereIn('mac', macs)
      .update({ blocked })
      .increment('revision')
    await announceBlocks(call, macs, blocked)
  }
  await call.audit({
    action: blockAction(blocked),
    target: rows.length === 1 ? clientLabel(rows[0]) : `${rows.length} clients`,
    detail: { macs }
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
    summary: 'Block or unblock many clients',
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
    summary: 'Rename, block or unblock a client',
    access: { can: 'clients.edit', on: 'sites' },
    edits: clientSchema,
    // Usage is read in a transaction of the store's own, so outside the write.
    prepare: readClient,
    write: editClient,
    respond: readClient
  }
]
