import { addressOf } from '#server/platform/ip.js'
import {
  bandOf,
  idOf,
  isTrue,
  macOf,
  nameOf,
  recordsOf,
  signalOf,
  textOf,
  timeOfSeconds,
  uniqueBy,
  wholeOf
} from './values.js'

const MOST_CLIENTS = 50_000

function parseClient(row) {
  const mac = macOf(row.mac)
  return (
    mac && {
      mac,
      remoteId: idOf(row._id),
      name: nameOf(row.name),
      hostname: nameOf(row.hostname),
      ip: addressOf(row.ip) ?? addressOf(row.last_ip),
      blocked: isTrue(row.blocked),
      firstSeenAt: timeOfSeconds(row.first_seen),
      seenAt: timeOfSeconds(row.last_seen)
    }
  )
}

function parseStation(row) {
  const client = parseClient(row)
  if (!client) return null
  const isWired = isTrue(row.is_wired)
  const counter = (name) =>
    wholeOf((isWired ? row[`wired-${name}`] : null) ?? row[name])
  return {
    ...client,
    isWired,
    deviceMac: macOf(isWired ? (row.sw_mac ?? row.gw_mac) : row.ap_mac),
    portIndex: isWired ? wholeOf(row.sw_port) : null,
    band: bandOf(row.radio),
    ssid: textOf(row.essid),
    // UniFi's `rssi` is a height above the noise, not dBm.
    rssiDbm: signalOf(row.signal),
    joinedAt: timeOfSeconds(row.assoc_time),
    uptimeS: wholeOf(row.uptime),
    // UniFi counts from the network's side: what it sent, the client downloaded.
    rxCounter: counter('tx_bytes'),
    txCounter: counter('rx_bytes')
  }
}

const listUsing = (parse) => (rows) =>
  uniqueBy(recordsOf(rows, parse, MOST_CLIENTS), 'mac')

/** Every client that UniFi remembers. */
export const parseClients = listUsing(parseClient)

/** Those that it lists as connected. */
export const parseStations = listUsing(parseStation)
