import { indexBy } from '#server/timeline/collections.js'
import { listingKey } from './stations.js'
import { DEFAULT_INTERVAL_S, patienceMs } from './step.js'

// A device's state is stored by how often it changes, to spare SD cards:
// `readings` with every report, and each of the `parts` only when its text differs.

const STATION_NAMES = ['mac', 'band', 'ssid', 'ssidId', 'joinedAt']
const STATION_READINGS = ['rxCounter', 'txCounter', 'rssiDbm']
const PORT_READINGS = ['rxCounter', 'txCounter', 'poeW']
const WAN_READINGS = ['rxCounter', 'txCounter', 'latencyMs', 'lossPct']
const HOST_FIELDS = ['mac', 'ip', 'hostname', 'present']

const valuesOf = (item, fields) => fields.map((field) => item[field])

function assignValues(item, fields, values) {
  for (let i = 0; i < fields.length; i++) item[fields[i]] = values[i]
  return item
}

function without(item, fields) {
  const rest = {}
  for (const key in item) if (!fields.includes(key)) rest[key] = item[key]
  return rest
}

export function packState(state) {
  const { identity, radios, channels, ports, wan, wanHealth } = state
  const { bootId, intervalS, knewStations, lastWanVerdict } = state
  const listings = [...state.listings.values()]
  const { stable, ...movingCursor } = state.cursor ?? {}
  const readings = {
    cursor: stable === undefined ? state.cursor : movingCursor,
    slot: state.slot,
    stations: listings.map((listing) => valuesOf(listing, STATION_READINGS)),
    ports: ports?.map((port) => valuesOf(port, PORT_READINGS)),
    wan: wan && valuesOf(wan, WAN_READINGS)
  }
  const equipment = {
    bootId,
    intervalS,
    knewStations,
    identity,
    radios,
    channels,
    ports: ports?.map((port) => without(port, PORT_READINGS)),
    wan: wan && without(wan, WAN_READINGS),
    wanHealth,
    lastWanVerdict
  }
  return {
    status: {
      firstAt: state.firstAt,
      lastAt: state.at,
      overdueAt: state.at && state.at + Math.round(patienceMs(intervalS)),
      onlineSince: state.onlineSince,
      uptimeS: state.uptimeS == null ? null : Math.round(state.uptimeS),
      poeBudgetW: state.poe?.budgetW,
      poeUsedW: state.poe?.usedW,
      readings: JSON.stringify(readings)
    },
    parts: {
      cursor: JSON.stringify(stable),
      equipment: JSON.stringify(equipment),
      stations: JSON.stringify(
        listings.map((listing) => valuesOf(listing, STATION_NAMES))
      ),
      hosts: JSON.stringify(
        [...state.hosts.values()].map((host) => valuesOf(host, HOST_FIELDS))
      )
    }
  }
}

export const poeOf = ({ poeBudgetW, poeUsedW }) =>
  poeUsedW == null ? null : { budgetW: poeBudgetW ?? null, usedW: poeUsedW }

/** Parts that were not loaded come back empty. With no `status`, the device is new. */
export function unpackState({ status = {}, parts }) {
  const readings = JSON.parse(status.readings ?? '{}')
  const equipment = JSON.parse(parts.equipment ?? '{}')
  const listings = JSON.parse(parts.stations ?? '[]').map((names, index) =>
    assignValues(
      assignValues({}, STATION_NAMES, names),
      STATION_READINGS,
      readings.stations[index]
    )
  )
  const hosts = JSON.parse(parts.hosts ?? '[]').map((values) =>
    assignValues({}, HOST_FIELDS, values)
  )
  equipment.ports?.forEach((port, index) =>
    assignValues(port, PORT_READINGS, readings.ports[index])
  )
  if (equipment.wan) assignValues(equipment.wan, WAN_READINGS, readings.wan)
  return {
    intervalS: DEFAULT_INTERVAL_S,
    channels: {},
    ...equipment,
    firstAt: status.firstAt,
    at: status.lastAt ?? null,
    onlineSince: status.onlineSince,
    uptimeS: status.uptimeS,
    poe: poeOf(status),
    slot: readings.slot,
    cursor: parts.cursor
      ? { ...readings.cursor, stable: JSON.parse(parts.cursor) }
      : (readings.cursor ?? null),
    listings: indexBy(listings, listingKey),
    hosts: indexBy(hosts, (host) => host.mac)
  }
}
