import assert from 'node:assert/strict'
import { test } from 'node:test'
import { siteConfiguration } from '#server/network/configuration.js'
import { DRIVERS } from '#server/services.js'
import { onlineDevice, station } from '#server/testing/equipment.js'
import { startInstallation } from '#server/testing/installation.js'
import { startTestServer } from '#server/testing/server.js'
import { capabilitiesSchema, declareCapabilities } from './capabilities.js'
import { READS } from './controller-records.js'
import { driverSchema, localDriverSchema } from './driver.js'
import { observationSchema } from './observation.js'
import { siteConfigurationSchema } from './site-configuration.js'
import { assertFits } from './testing/check.js'

/** Each field at any depth, as `[path, description]`. */
const fieldsOf = ({ keys = {}, items = [] }, path) => [
  ...Object.entries(keys).flatMap(([name, field]) => [
    [`${path}.${name}`, field],
    ...fieldsOf(field, `${path}.${name}`)
  ]),
  ...items.flatMap((item) => fieldsOf(item, path))
]

test('every field says what it means, and every measure its unit', () => {
  const schemas = {
    capabilitiesSchema,
    observationSchema,
    siteConfigurationSchema,
    ...READS
  }
  const fields = Object.entries(schemas).flatMap(([name, schema]) =>
    fieldsOf(schema.describe(), name)
  )
  const MEASURE = /(\.at|At|S|Ms|W|Pct|Dbm|Mhz|Mbps|Bytes|Counter)$/
  const lacking = fields.filter(
    ([path, { flags }]) =>
      !flags?.description || (MEASURE.test(path) && !flags.unit)
  )
  assert.ok(fields.length > 200)
  assert.deepEqual(
    lacking.map(([path]) => path),
    []
  )
})

test('a capability that is not declared is false, and an unknown one is refused', () => {
  const { vpn, filters, needsUpgrade } = declareCapabilities({ vpn: true })
  assert.deepEqual([vpn, filters, needsUpgrade], [true, false, []])
  assert.throws(
    () => declareCapabilities({ vnp: true }),
    /"vnp" is not allowed/
  )
})

test("every driver fits its schema, and a site of the server's own has OpenWrt's capabilities", async (t) => {
  assertFits(driverSchema, DRIVERS.builtIn)
  for (const driver of DRIVERS.local) assertFits(localDriverSchema, driver)

  const server = await startTestServer()
  t.after(() => server.close())
  const owner = await server.signUp()
  const { capabilities } = await owner.addSite()
  assert.deepEqual(capabilities, DRIVERS.builtIn.capabilities())
  assert.deepEqual(
    (await owner.get('/controllers/built-in')).capabilities,
    capabilities
  )
})

test('a test server fails at its close if an observation broke the contract', async () => {
  const server = await startTestServer()
  const owner = await server.signUp()
  const device = await onlineDevice(server, owner, await owner.addSite())
  const mac = '02:00:00:00:00:01'
  await device.report({ stations: [station(mac, { rssiDbm: 40 })] })
  await device.report({ temperature: 20 })
  await assert.rejects(server.close(), /rssiDbm.*temperature/s)
})

test('the configurations of an own, a linked and a UniFi site fit their schema', async (t) => {
  const { backend, onSite, owner, own } = await startInstallation(t)
  const path = `/sites/${own.id}`
  await owner.put(`${path}/clients/${own.clients[1].mac}`, { blocked: true })
  const [port] = (await owner.get(`${path}/port-settings`)).items
  await owner.put(`/port-settings/${port.id}`, { vlanId: 20 })
  const used = new Set()
  for (const { services } of [backend, onSite]) {
    for (const id of await services.db('sites').pluck('id')) {
      const configuration = await siteConfiguration(services, services.db, id)
      assertFits(siteConfigurationSchema, configuration)
      for (const [name, list] of Object.entries(configuration)) {
        if (Array.isArray(list) && list.length > 0) used.add(name)
      }
    }
  }
  const { keys } = siteConfigurationSchema.describe()
  const lists = Object.keys(keys).filter((name) => keys[name].type === 'array')
  assert.deepEqual([...used].sort(), lists.sort())
})
