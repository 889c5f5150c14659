// A site's configuration message, read from this server's tables and written to them.
import { isDeepStrictEqual } from 'node:util'
import { resources } from '#server/network/index.js'
import { indexBy } from '#server/platform/collections.js'
import { chunksOf, insertRows, upsertRows } from '#server/platform/db/bulk.js'
import { configurationSchema } from './messages/configuration.js'
import { writerOf } from './messages/shape.js'

const resourceNamed = (wanted) => resources.find(({ name }) => name === wanted)

/** The resource behind each section of the message. */
export const RESOURCES = {
  schedules: resourceNamed('schedule'),
  ssids: resourceNamed('ssid'),
  portLabels: resourceNamed('portLabel'),
  portSettings: resourceNamed('port'),
  filters: resourceNamed('filter'),
  categoryLists: resourceNamed('categoryList'),
  firewallGroups: resourceNamed('firewallGroup'),
  firewallRules: resourceNamed('firewallRule'),
  vpnTunnels: resourceNamed('vpnTunnel')
}

const complete = writerOf(configurationSchema, { keepsNulls: true })

const completeItem = (section, item) =>
  complete({ [section]: [item] })[section][0]

const UNEDITED_CLIENT = completeItem('clients', {})
const EDITED_OF_CLIENT = Object.keys(UNEDITED_CLIENT).filter((f) => f !== 'mac')

// Each end has its own key, so secrets cross the link under TLS alone.
function itemOf(resource, row, vault) {
  const item = { ...row, ...resource.fieldsOfRow(row, vault) }
  if (row.deployed) item.deployed = JSON.parse(vault.open(row.deployed))
  return item
}

function columnsOf(resource, item, vault) {
  const columns = { ...item, ...resource.toColumns(item, vault) }
  if (item.deployed)
    columns.deployed = vault.seal(JSON.stringify(item.deployed))
  return columns
}

export const editedClients = (db, siteId) =>
  db('clients')
    .where({ siteId })
    .where((edited) => {
      for (const name of EDITED_OF_CLIENT) {
        edited.orWhereNot(name, UNEDITED_CLIENT[name])
      }
    })

/** The caller holds the site's lock. */
export async function readConfiguration({ vault }, db, siteId) {
  const site = await db('sites').where({ id: siteId }).first()
  const stored = {
    version: site.configVersion,
    site,
    clients: await editedClients(db, siteId).orderBy('mac'),
    devices: await db('devices')
      .where({ siteId })
      .whereNotNull('name')
      .orderBy('serial')
  }
  for (const [section, resource] of Object.entries(RESOURCES)) {
    const rows = await db(resource.table).where({ siteId }).orderBy('id')
    stored[section] = rows.map((row) => itemOf(resource, row, vault))
  }
  return complete(stored)
}

/** Changed rows are put in anew, since two may have swapped names. They keep their other columns. */
async function writeItems({ db, services }, siteId, resource, before, wanted) {
  const { table } = resource
  const current = indexBy(before, ({ id }) => id)
  const changed = []
  for (const item of wanted) {
    if (isDeepStrictEqual(current.get(item.id), item)) current.delete(item.id)
    else changed.push(item)
  }
  const removed = new Map()
  for (const ids of chunksOf([...current.keys()])) {
    const rows = () => db(table).whereIn('id', ids)
    for (const row of await rows()) removed.set(row.id, row)
    await rows().delete()
  }
  const rowOf = (item) => ({
    ...removed.get(item.id),
    ...columnsOf(resource, item, services.vault),
    siteId
  })
  for (const isNew of [false, true]) {
    const items = changed.filter(({ id }) => removed.has(id) !== isNew)
    await insertRows(db, table, items.map(rowOf))
  }
}

async function writeClients({ db, now }, siteId, before, wanted) {
  const rows = indexBy(wanted, ({ mac }) => mac)
  for (const current of before) {
    const { mac } = current
    if (!rows.has(mac)) rows.set(mac, { ...UNEDITED_CLIENT, mac })
    else if (isDeepStrictEqual(rows.get(mac), current)) rows.delete(mac)
  }
  await upsertRows(
    db,
    'clients',
    [...rows.values()].map((row) => ({ ...row, siteId, firstSeenAt: now })),
    ['siteId', 'mac'],
    EDITED_OF_CLIENT
  )
}

async function writeDeviceNames({ db }, devices, wanted) {
  const names = new Map(wanted.map(({ serial, name }) => [serial, name]))
  for (const device of devices) {
    const name = names.get(device.serial) ?? null
    if (name === device.name) continue
    await db('devices')
      .where({ id: device.id })
      .update({ name, revision: device.revision + 1 })
  }
}

/** Replaces the site's configuration with `change(current)`. `call.db` is a transaction. */
export async function changeConfiguration(call, siteId, change) {
  const { db, services } = call
  const before = await readConfiguration(services, db, siteId)
  const wanted = complete(change(before))
  await db('sites')
    .where({ id: siteId })
    .update({ ...wanted.site, configVersion: wanted.version })
    .increment('revision')

  const devices = await db('devices').where({ siteId })
  const deviceIds = new Set(devices.map(({ id }) => id))
  const isOfOwnDevice = ({ deviceId }) => !deviceId || deviceIds.has(deviceId)
  for (const [section, resource] of Object.entries(RESOURCES)) {
    const items = wanted[section].filter(isOfOwnDevice)
    await writeItems(call, siteId, resource, before[section], items)
  }
  await writeClients(call, siteId, before.clients, wanted.clients)
  await writeDeviceNames(call, devices, wanted.devices)
}
