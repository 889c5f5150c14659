// All that a site's people edit, as one document. It goes up once, at the import,
// and down after every edit.
import { isDeepStrictEqual } from 'node:util'
import Joi from 'joi'
import { mac } from '#rules/schemas/common.js'
import { siteSchema } from '#rules/schemas/site.js'
import { insertRows, upsertRows } from '#server/platform/db/bulk.js'
import { fieldsOf, pick } from '#server/platform/http/edits.js'
import { checked } from '#server/platform/http/input.js'
import { resources } from '#server/network/index.js'
import { rowCodec } from './rows.js'

/** The columns of a client that devices fill. People edit all the others. */
export const SEEN_OF_CLIENT = ['hostname', 'ip', 'firstSeenAt']

const UNEDITED_CLIENT = { blocked: false, revision: 1 }
const MOST_ROWS = 50_000

const rowsSchema = (row) => Joi.array().items(row).max(MOST_ROWS).required()

const documentSchema = Joi.object({
  site: siteSchema.required(),
  version: Joi.number().integer().min(0).max(2e9).required(),
  resources: Joi.object().pattern(/./, rowsSchema(Joi.object())).required(),
  clients: rowsSchema(Joi.object({ mac: mac.required() }).unknown()),
  deviceNames: rowsSchema(
    Joi.object({ serial: mac.required(), name: Joi.string().max(256) })
  )
})

/** Each end has its own key, so secrets cross the link under TLS alone. */
function withSealed({ secrets, sealedColumns = [] }, row, convert) {
  const converted = { ...row }
  for (const column of [...secrets, ...sealedColumns]) {
    if (row[column] != null) converted[column] = convert(row[column])
  }
  return converted
}

async function readResources({ vault }, db, siteId) {
  const tables = {}
  for (const resource of resources) {
    const { send } = await rowCodec(db, resource.table)
    const rows = await db(resource.table).where({ siteId }).orderBy('id')
    tables[resource.table] = rows.map((row) =>
      withSealed(resource, send(row), vault.open)
    )
  }
  return tables
}

async function readClients(db, siteId) {
  const { names, send } = await rowCodec(db, 'clients', SEEN_OF_CLIENT)
  const rows = await db('clients')
    .where({ siteId })
    .where((edited) => {
      for (const name of names.filter((name) => name !== 'mac')) {
        edited.orWhereNot(name, UNEDITED_CLIENT[name] ?? null)
      }
    })
    .orderBy('mac')
  return rows.map(send)
}

/** The caller holds the site's lock. */
export async function readConfiguration(services, db, siteId) {
  const site = await db('sites').where({ id: siteId }).first()
  return {
    site: pick(site, fieldsOf(siteSchema)),
    version: site.configVersion,
    resources: await readResources(services, db, siteId),
    clients: await readClients(db, siteId),
    deviceNames: await db('devices')
      .where({ siteId })
      .whereNotNull('name')
      .orderBy('serial')
      .select('serial', 'name')
  }
}

/** A table that is left out stays as it is. */
async function writeResources({ services: { vault }, db }, siteId, tables) {
  const given = resources.filter(({ table }) => tables[table])
  for (const { table } of given.toReversed()) {
    await db(table).where({ siteId }).delete()
  }
  const deviceIds = new Set(await db('devices').where({ siteId }).pluck('id'))
  for (const resource of given) {
    const { take } = await rowCodec(db, resource.table)
    const rows = tables[resource.table]
      .map((row) => withSealed(resource, take(row), vault.seal))
      .filter(({ deviceId }) => !deviceId || deviceIds.has(deviceId))
      .map((row) => ({ ...row, siteId }))
    await insertRows(db, resource.table, rows)
  }
}

async function writeClients({ db, now }, siteId, wanted) {
  const { names, take } = await rowCodec(db, 'clients', SEEN_OF_CLIENT)
  const rows = new Map(wanted.map((row) => [row.mac, take(row)]))
  for (const current of await readClients(db, siteId)) {
    const { mac } = current
    if (!rows.has(mac)) rows.set(mac, take({ ...UNEDITED_CLIENT, mac }))
    else if (isDeepStrictEqual(rows.get(mac), current)) rows.delete(mac)
  }
  await upsertRows(
    db,
    'clients',
    [...rows.values()].map((row) => ({ ...row, siteId, firstSeenAt: now })),
    ['siteId', 'mac'],
    names
  )
}

async function writeDeviceNames({ db }, siteId, wanted) {
  const names = new Map(wanted.map(({ serial, name }) => [serial, name]))
  for (const device of await db('devices').where({ siteId })) {
    const name = names.get(device.serial) ?? null
    if (name === device.name) continue
    await db('devices')
      .where({ id: device.id })
      .update({ name, revision: device.revision + 1 })
  }
}

/** Makes the site's configuration that of the other end. `call.db` is a transaction. */
export async function writeConfiguration(call, siteId, document) {
  const given = checked(documentSchema, document)
  await call
    .db('sites')
    .where({ id: siteId })
    .update({ ...given.site, configVersion: given.version })
    .increment('revision')
  await writeResources(call, siteId, given.resources)
  await writeClients(call, siteId, given.clients)
  await writeDeviceNames(call, siteId, given.deviceNames)
}
