import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { asLogRow, asOldRow, reportRows } from '../testing/equipment.js'
import { MACS, anEstate } from '../testing/estate.js'
import { parseClients, parseStations } from './clients.js'
import { parseDevices } from './devices.js'
import { parseLog, parseOldLog } from './events.js'
import { parseHealth } from './health.js'
import { parseReport } from './reports.js'
import { parseSettings, parseSites, parseSystem } from './sites.js'
import { parseNetworks, parseWlans } from './wlans.js'

const [cafe] = anEstate(1)
const networks = parseNetworks(cafe.networks)
const roam = {
  type: 'roam',
  at: 1e12,
  mac: MACS.phone,
  ap: MACS.terraceAp,
  fromAp: MACS.counterAp
}

const PARSERS = {
  devices: [(rows) => parseDevices(rows, networks), cafe.devices],
  stations: [parseStations, cafe.stations],
  clients: [parseClients, cafe.stations],
  wlans: [(rows) => parseWlans(rows, networks), cafe.wlans],
  networks: [parseNetworks, cafe.networks],
  log: [parseLog, [asLogRow(roam, 0)]],
  'old log': [parseOldLog, [asOldRow(roam, 0)]],
  reports: [
    (rows) => parseReport('user', rows),
    reportRows(cafe, 'user', 1e12, 300)
  ],
  health: [parseHealth, [{ subsystem: 'www', status: 'ok', latency: 9 }]],
  sites: [parseSites, [{ name: 'default', desc: 'Cafe' }]],
  system: [parseSystem, [{ version: '9.0.1', timezone: 'UTC' }]],
  settings: [parseSettings, [{ key: 'country', code: '620' }]]
}

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom('', 'auto', '-1', '1e999', 'constructor', 'a\0b', 1e308, {
    toString: 0
  }),
  fc.string({ unit: 'binary', minLength: 80 })
)

function placesIn(node) {
  if (!node || typeof node !== 'object') return []
  return Object.keys(node).flatMap((key) => [
    [node, key],
    ...placesIn(node[key])
  ])
}

function assertStorable(value) {
  if (typeof value === 'number') assert.ok(Math.abs(value) < 2 ** 53, value)
  if (typeof value !== 'string') return
  assert.ok(value.length < 128 && value.isWellFormed() && !value.includes('\0'))
}

for (const [name, [parse, sample]] of Object.entries(PARSERS)) {
  test(`odd values among the ${name} give only what can be stored`, () => {
    const edits = fc.array(fc.tuple(fc.nat(), oddValue), { maxLength: 8 })
    const survives = (changes) => {
      const rows = structuredClone(sample)
      const places = placesIn(rows)
      for (const [index, value] of changes) {
        const [node, key] = places[index % places.length]
        node[key] = value
      }
      for (const [node, key] of placesIn(parse(rows))) {
        // Importing checks a site's key, which must stay as it is.
        if (key !== 'key') assertStorable(node[key])
      }
    }
    fc.assert(fc.property(edits, survives), fuzzRuns(300, 2027))
  })
}
