import { BANDS } from '#rules/channels.js'
import { addressOf } from '#server/platform/ip.js'
import { parsePorts, poeOf } from './ports.js'
import {
  bandOf,
  idOf,
  isTrue,
  macOf,
  nameOf,
  numberOf,
  recordsOf,
  textOf,
  timeOfSeconds,
  uniqueBy,
  wholeOf
} from './values.js'

const MOST_DEVICES = 2000
const MOST_RADIOS = 16
const MOST_NETWORKS = 128

const TYPES = new Map([
  ['uap', 'ap'],
  ['usw', 'switch'],
  ...['ugw', 'udm', 'uxg', 'ucg'].map((type) => [type, 'router'])
])

const CONNECTED = 1
const UPGRADING = 4
const PROVISIONING = 5
const STATES = new Map([
  [CONNECTED, 'online'],
  [2, 'pending'],
  [UPGRADING, 'online'],
  [PROVISIONING, 'online'],
  [7, 'adopting'],
  [10, 'pending'] // its adoption failed
])

function stateOf(row) {
  const state = STATES.get(wholeOf(row.state)) ?? 'offline'
  return row.adopted === false && state !== 'adopting' ? 'pending' : state
}

function parseRadios(device) {
  const all = (table, most) => recordsOf(table, (row) => [row], most)
  const stats = all(device.radio_table_stats, MOST_RADIOS)
  const networks = all(device.vap_table, MOST_NETWORKS)
  const parse = (row) => {
    const band = bandOf(row.radio)
    if (!band) return null
    // The table holds what was asked for, which may be "auto".
    const actual = stats.find(({ name }) => name === row.name) ?? {}
    const ssids = networks
      .filter((vap) => vap.radio === row.radio && vap.up !== false)
      .map((vap) => ({ name: textOf(vap.essid) }))
      .filter(({ name }) => name)
    return {
      name: textOf(row.name) ?? row.radio,
      band,
      channel: wholeOf(actual.channel ?? row.channel, 1, 233),
      widthMhz: wholeOf(actual.bw ?? row.ht, 1, 320),
      up: actual.state === 'RUN' || ssids.length > 0,
      ssids
    }
  }
  return recordsOf(device.radio_table, parse, MOST_RADIOS)
}

/** Model codes mislead: U7PG2 is a Wi-Fi 5 access point. */
function generationOf(device, bands) {
  if (bands.length === 0) return null
  const has = (flag) =>
    recordsOf(device.radio_table, (row) => isTrue(row[flag])).includes(true)
  if (has('is_11be')) return '7'
  if (bands.includes('6')) return '6E'
  if (has('is_11ax')) return '6'
  return has('is_11ac') ? '5' : '4'
}

const parseUplinks = (device) =>
  recordsOf([device.wan1, device.wan2, device.wan3], (row, index) => ({
    name: textOf(row.ifname) ?? `wan${index + 1}`,
    up: isTrue(row.up),
    isActive: isTrue(row.is_uplink),
    address: addressOf(row.ip),
    latencyMs: numberOf(row.latency, 0.001, 60_000),
    rxCounter: wholeOf(row.rx_bytes),
    txCounter: wholeOf(row.tx_bytes)
  }))

function parseDevice(row, networks) {
  const mac = macOf(row.mac)
  if (!mac) return null
  const type = TYPES.get(row.type) ?? null
  const radios = parseRadios(row)
  const bands = BANDS.filter((band) => radios.some((r) => r.band === band))
  const uplinks = parseUplinks(row)
  const ports = parsePorts(row, { uplinks, networks })
  const poe = poeOf(row, ports)
  const { cfgversion: wanted, known_cfgversion: running = wanted } = row
  return {
    mac,
    remoteId: idOf(row._id),
    name: nameOf(row.name),
    state: stateOf(row),
    isUpdating: [UPGRADING, PROVISIONING].includes(wholeOf(row.state)),
    isProvisioned: wholeOf(row.state) === CONNECTED && wanted === running,
    seenAt: timeOfSeconds(row.last_seen) ?? timeOfSeconds(row.disconnected_at),
    reportsEveryS: wholeOf(row.next_interval, 1, 120),
    uptimeS: wholeOf(row.uptime, 0, 2 ** 30),
    identity: {
      type,
      model: nameOf(row.model_name) ?? nameOf(row.model),
      firmware: nameOf(row.version),
      ip: addressOf(row.lan_ip) ?? addressOf(row.ip),
      abilities: {
        bands,
        wifi: generationOf(row, bands),
        poe: poe !== null,
        routing: type === 'router'
      }
    },
    radios,
    ports,
    poe,
    uplinks
  }
}

export const parseDevices = (rows, networks = []) =>
  uniqueBy(
    recordsOf(rows, (row) => parseDevice(row, networks), MOST_DEVICES),
    'mac'
  )
