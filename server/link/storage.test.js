// The messages and the tables are apart: neither changes the other, and no setting falls between them.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { port, radio } from '#server/contracts/observation.js'
import { EVENT_TYPES as LISTED_TYPES } from '#server/history/answers.js'
import { resources } from '#server/network/index.js'
import { configure } from '#server/network/testing/every-resource.js'
import { dataTables } from '#server/platform/db/schema.js'
import { fieldsOf } from '#server/platform/http/edits.js'
import { siteSchema } from '#rules/schemas/site.js'
import { IS_REFERENCE } from './backend/ids.js'
import { interpose, isExchange } from './backend/testing/go-between.js'
import { startLinked } from './backend/testing/linked.js'
import { configurationSchema } from './messages/configuration.js'
import { devicesSchema, equipmentSchema } from './messages/devices.js'
import { FEATURES } from './messages/features.js'
import { EVENT_TYPES, clientSchema, eventSchema } from './messages/history.js'
import { orderSchema } from './messages/orders.js'
import { shapeOf } from './messages/shape.js'
import { RESOURCES } from './stored-configuration.js'

const STORED_JSON = [
  ['events', 'data'],
  ['devices', 'abilities'],
  ['device_parts', 'json', { name: 'equipment' }]
]

/** What a later release's migration might do: a table, a column in every other, and more in stored JSON. */
async function growTables(db) {
  for (const table of await dataTables(db)) {
    await db.schema.alterTable(table, (t) => t.text('later').defaultTo('new'))
  }
  await db.schema.createTable('later_things', (table) => table.text('siteId'))
  await db('later_things').insert(await db('sites').select('id as siteId'))
  for (const [table, column, only = {}] of STORED_JSON) {
    const rows = () => db(table).where(only).whereNotNull(column)
    for (const text of await rows().distinct().pluck(column)) {
      const grown = JSON.stringify({ ...JSON.parse(text), later: 'new' })
      await rows().where(column, text).update(column, grown)
    }
  }
}

test('new columns, tables and stored JSON change nothing on the wire, and outlast edits', async (t) => {
  const linked = await startLinked(t, { clients: [{ kind: 'till' }] })
  const { here, owner, onSite, backend, simulated } = linked
  const goBetween = await interpose(t, linked)
  await configure(here, simulated.clients[0])
  await linked.run(40)

  /** The fullest request and answer there are: all edits, and everything from the start. */
  async function fullExchange() {
    const seen = []
    await backend.services.db('site_mirrors').update({ editMark: null })
    goBetween.handle = async (request, pass) => {
      if (!isExchange(request)) return pass()
      const sent = structuredClone(request.body)
      const { importId } = sent
      request.body = { importId, wantsConfiguration: true }
      const { now, positions, ...answer } = (await pass()).body
      seen.push({ sent, answer })
      return { status: 503 }
    }
    await backend.services.controllers.sync(linked.controller.id)
    return seen[0]
  }
  const before = await fullExchange()
  assert.ok(
    before.sent.edits.configuration.vpnTunnels[0] && before.answer.events[0]
  )
  for (const server of [onSite, backend]) {
    await growTables(server.services.db)
    await server.stop()
    await server.start()
  }
  assert.deepEqual(await fullExchange(), before)

  goBetween.handle = null
  const ssids = () => onSite.services.db('ssids')
  await ssids().update({ later: 'set on site' })
  await owner.put(`/ssids/${(await here.ssid('Staff')).id}`, { name: 'Team' })
  await owner.post(`${here.path}/ssids`, {
    name: 'Zoo',
    password: 'open sesame'
  })
  await linked.sync()
  assert.deepEqual(await ssids().orderBy('name').select('name', 'later'), [
    { name: 'Team', later: 'set on site' },
    { name: 'Zoo', later: 'new' }
  ])
})

test('every setting that people can edit is in the messages', () => {
  assert.deepEqual(new Set(Object.values(RESOURCES)), new Set(resources))
  const schemas = { ...RESOURCES, site: { schema: siteSchema } }
  const missing = Object.entries(schemas)
    .flatMap(([section, { schema }]) =>
      fieldsOf(schema).map((field) => `${section}.${field}`)
    )
    .filter((feature) => !FEATURES.has(feature))
  // It crosses as each client's profile.
  assert.deepEqual(missing, ['filters.clientMacs'])
})

test('every type of event that the API lists is in the messages', () => {
  assert.deepEqual(
    LISTED_TYPES.filter((type) => !EVENT_TYPES.includes(type)),
    []
  )
})

test('all that a device reports of its radios and ports is in the messages', () => {
  const namesIn = ({ fields }) => fields.map(([name]) => name)
  const lists = Object.fromEntries(shapeOf(equipmentSchema).fields)
  const missing = (observed, list) =>
    namesIn(shapeOf(observed)).filter(
      (name) => !namesIn(list.item).includes(name)
    )
  assert.deepEqual(missing(radio, lists.radios), [])
  // Watts cross with the status, and counters as series.
  assert.deepEqual(missing(port, lists.ports), [
    'poeW',
    'rxCounter',
    'txCounter'
  ])
})

test('exactly the ids are named so that the backend translates them', () => {
  const misnamed = ({ fields = [], item }) =>
    item
      ? misnamed(item)
      : fields.flatMap(([name, field]) =>
          Boolean(field.isId) ===
          (field.type === 'string' && IS_REFERENCE.test(name))
            ? misnamed(field)
            : name
        )
  const schemas = [
    configurationSchema,
    devicesSchema,
    clientSchema,
    orderSchema,
    eventSchema
  ]
  assert.deepEqual(schemas.map(shapeOf).flatMap(misnamed), [])
})
