import { bulkClientsSchema, clientSchema } from '#rules/schemas/equipment.js'
import { passOn } from '#server/controllers/pass-on.js'
import { refuseOwnEquipment } from '#server/history/live/own-equipment.js'
import {
  bulkEditAnswer,
  clientAnswer,
  clientListAnswer,
  CONTROLLER_REFUSALS
} from '#server/inventory/answers.js'
import { clientLabel, findClient } from '#server/inventory/clients.js'
import {
  knownClients,
  PROFILE_TABLES
} from '#server/network/client-profiles.js'
import { refuseForeign, withNames } from '#server/network/references.js'
import { orCsv } from '#server/platform/http/answers.js'
import {
  changesBetween,
  fieldsOf,
  pick,
  planEdit
} from '#server/platform/http/edits.js'
import { editClients } from './edits.js'
import { clientQuery, listClients } from './list.js'
import { clientsOf, presentClient } from './present.js'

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
  const { row, fields } = await planClientEdit(call, presented)
  const { name, blocked } = fields
  await refuseForeign(call, PROFILE_TABLES, fields)
  await refuseOwnEquipment(call, [row], fields)
  if (name !== undefined) await passOn(call, 'renameClient', { mac, name })
  if (blocked !== undefined) {
    await passOn(call, 'blockClients', { macs: [mac], blocked })
  }
  return presented
}

async function prepareMany(call) {
  const { macs, blocked } = call.body
  const rows = await knownClients(call, macs, 'macs')
  await refuseOwnEquipment(call, rows, call.body)
  if (blocked === undefined) return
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
    answer: orCsv(clientListAnswer),
    read: listClients
  },
  {
    method: 'POST',
    path: '/sites/:id/clients/bulk',
    summary: 'Block, unblock or assign profiles to many clients',
    access: { can: 'clients.edit', on: 'sites' },
    body: bulkClientsSchema,
    answer: bulkEditAnswer,
    refusals: CONTROLLER_REFUSALS,
    prepare: prepareMany,
    write: editMany
  },
  {
    method: 'GET',
    path: '/sites/:id/clients/:mac',
    summary: 'Read a client',
    access: { can: 'site.read', on: 'sites' },
    answer: clientAnswer,
    read: readClient
  },
  {
    method: 'PUT',
    path: '/sites/:id/clients/:mac',
    summary: 'Rename, block or unblock a client, or assign its profiles',
    access: { can: 'clients.edit', on: 'sites' },
    edits: clientSchema,
    answer: clientAnswer,
    refusals: CONTROLLER_REFUSALS,
    prepare: prepareClientEdit,
    write: editClient,
    respond: readClient
  }
]
