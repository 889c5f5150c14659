import {
  idOf,
  isTrue,
  listOf,
  nameOf,
  numberOf,
  recordsOf,
  textOf,
  uniqueBy,
  wholeOf
} from './values.js'

const MOST_PORTS = 128
const MOST_WATTS = 10_000

/** The VLANs that a port carries, or none if it takes them from a profile. */
function vlanIdsOf(row, networks) {
  const native = idOf(row.native_networkconf_id)
  const excluded = listOf(row.excluded_networkconf_ids)
  const carries = ({ id }) =>
    id === native ||
    row.tagged_vlan_mgmt === 'auto' ||
    (row.tagged_vlan_mgmt === 'custom' && !excluded.includes(id))
  return networks
    .filter(carries)
    .map(({ vlanId }) => vlanId ?? 1)
    .sort((a, b) => a - b)
}

function parsePort(row, position, { uplinks, networks }) {
  const index = wholeOf(row.port_idx, 0, 1000) ?? position + 1
  // A USG goes on naming a second WAN whose port is used for the LAN.
  const isWan =
    (uplinks.some(({ name }) => name === row.ifname) &&
      !/^lan\d?$/.test(textOf(row.name))) ||
    /^wan\d?$/i.test(textOf(row.network_name) ?? '')
  const up = isTrue(row.up)
  return {
    name: nameOf(row.name) ?? `Port ${index}`,
    index,
    role: isWan ? 'wan' : 'lan',
    up,
    // A link that is down may still name a speed.
    speedMbps: up ? wholeOf(row.speed, 1, 1e6) : null,
    vlanIds: isWan ? [] : vlanIdsOf(row, networks),
    poeW: isTrue(row.port_poe) ? numberOf(row.poe_power, 0, MOST_WATTS) : null,
    rxCounter: wholeOf(row.rx_bytes),
    txCounter: wholeOf(row.tx_bytes)
  }
}

/** Ports are told apart by name, and UniFi lets two share one. */
export function parsePorts(device, context) {
  const parse = (row, position) => parsePort(row, position, context)
  const ports = uniqueBy(
    recordsOf(device.port_table, parse, MOST_PORTS),
    'index'
  )
  const isShared = (port) =>
    ports.some((other) => other !== port && other.name === port.name)
  return ports.map((port) =>
    isShared(port) ? { ...port, name: `${port.name} (${port.index})` } : port
  )
}

export function poeOf(device, ports) {
  const budgetW = numberOf(device.total_max_power, 1, MOST_WATTS)
  const draws = ports.flatMap(({ poeW }) => poeW ?? [])
  if (!budgetW && draws.length === 0) return null
  const sum = draws.reduce((total, watts) => total + watts, 0)
  return { budgetW, usedW: Math.round(sum * 100) / 100 }
}
