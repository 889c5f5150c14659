import { indexBy } from '#server/platform/collections.js'
import { packReadings, unpackReadings } from './readings.js'
import { listingKey } from './stations.js'
import { DEFAULT_INTERVAL_S, patienceMs } from './step.js'

// A device's state is stored by how often it changes, to spare SD cards: its
// `status` with every report, and each of its `sections` only when the text differs.

const STATION_NAMES = ['mac', 'band', 'ssid', 'ssidId', 'joinedAt']
const STATION_READINGS = ['rxCounter', 'txCounter', 'rssiDbm']
const PORT_READINGS = ['rxCounter', 'txCounter', 'poeW']
const WAN_READINGS = ['rxCounter', 'txCounter', 'latencyMs', 'lossPct']
const HOST_FIELDS = ['mac', 'ip', 'hostname', 'present']
const EQUIPMENT_FIELDS = [
  ...['bootId', 'intervalS', 'knewStations', 'identity', 'radios', 'channels'],
  ...['lacksClock', 'vlans', 'vpn', 'wanHealth', 'lastWanVerdict', 'macs']
]

// When a row keeps its length, SQLite writes only those of its pages that differ.
const LENGTH_STEP = 256
const MOST_PADDING = 1024

function padded(json, earlier = '') {
  const spare = earlier.length - json.length
  if (spare >= 0 && spare < MOST_PADDING) return json.padEnd(earlier.length)
  return json.padEnd(Math.ceil(json.length / LENGTH_STEP) * LENGTH_STEP)
}

const toRows = (items, fields) =>
  items.map((item) => fields.map((field) => item[field]))

const fromRows = (json = '[]', fields) =>
  JSON.parse(json).map((values) => {
    const item = {}
    for (let i = 0; i < fields.length; i++) item[fields[i]] = values[i]
    return item
  })

function without(item, fields) {
  const rest = {}
  for (const key in item) if (!fields.includes(key)) rest[key] = item[key]
  return rest
}

// In the order that lets a reader stop after the sections that it has loaded.
const readingGroups = (
  { wan, ports = [] },
  listings,
  driverState,
  countNames
) => [
  [wan ? [wan] : [], WAN_READINGS],
  [ports, PORT_READINGS],
  [listings, STATION_READINGS],
  [driverState ? [driverState] : [], countNames]
]

// `true` is shorter than `false`, and would move all the text after it.
const ofSteadyLength = (host) => ({ ...host, present: Number(host.present) })

const isCount = (value) => Number.isSafeInteger(value) && value >= 0

/** `earlierSections` are those that are stored now. */
export function packState(state, earlierSections) {
  const { ports, wan, slot, driverState, poe } = state
  const listings = [...state.listings.values()]
  const countNames = Object.keys(driverState ?? {}).filter((name) =>
    isCount(driverState[name])
  )
  const equipment = {
    ports: ports?.map((port) => without(port, PORT_READINGS)),
    wan: wan && without(wan, WAN_READINGS)
  }
  for (const field of EQUIPMENT_FIELDS) equipment[field] = state[field]
  const sections = {
    equipment,
    stations: toRows(listings, STATION_NAMES),
    hosts: toRows([...state.hosts.values()].map(ofSteadyLength), HOST_FIELDS),
    stable: { stable: driverState?.stable },
    progress: {
      cursor: driverState && without(driverState, ['stable', ...countNames]),
      countNames,
      owed: slot?.owed,
      leavers: state.leavers
    }
  }
  for (const name in sections) {
    sections[name] = padded(
      JSON.stringify(sections[name]),
      earlierSections[name]
    )
  }
  return {
    status: {
      firstAt: state.firstAt,
      lastAt: state.at,
      overdueAt: state.at && state.at + Math.round(patienceMs(state.intervalS)),
      onlineSince: state.onlineSince,
      uptimeS: state.uptimeS == null ? null : Math.round(state.uptimeS),
      poeBudgetW: poe?.budgetW,
      poeUsedW: poe?.usedW,
      slotEnd: slot?.end,
      slotFilledAt: slot?.filledAt,
      readings: packReadings(
        readingGroups(state, listings, driverState, countNames)
      )
    },
    sections
  }
}

export const poeOf = ({ poeBudgetW, poeUsedW }) =>
  poeUsedW == null ? null : { budgetW: poeBudgetW ?? null, usedW: poeUsedW }

/**
 * With no `status`, the device is new. A reader may load only `equipment`, or
 * that and `stations`; the other sections then come back empty.
 */
export function unpackState({ status = {}, sections }) {
  const equipment = JSON.parse(sections.equipment ?? '{}')
  const {
    cursor: driverState,
    countNames = [],
    owed,
    leavers
  } = JSON.parse(sections.progress ?? '{}')
  const listings = fromRows(sections.stations, STATION_NAMES)
  const groups = readingGroups(equipment, listings, driverState, countNames)
  if (status.readings) unpackReadings(status.readings, groups)
  const { slotEnd: end, slotFilledAt: filledAt } = status
  return {
    intervalS: DEFAULT_INTERVAL_S,
    channels: {},
    ...equipment,
    firstAt: status.firstAt,
    at: status.lastAt ?? null,
    onlineSince: status.onlineSince,
    uptimeS: status.uptimeS,
    poe: poeOf(status),
    slot: end ? { end, filledAt, owed } : undefined,
    driverState: driverState
      ? { ...driverState, ...JSON.parse(sections.stable) }
      : null,
    leavers,
    listings: indexBy(listings, listingKey),
    hosts: indexBy(fromRows(sections.hosts, HOST_FIELDS), (host) => host.mac)
  }
}
