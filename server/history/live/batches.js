import { addTraffic, NO_TRAFFIC_KNOWN } from './device/counters.js'

const hasBytes = ({ rxBytes, txBytes }) => rxBytes > 0 || txBytes > 0

function addClient(clients, { mac, rxBytes, txBytes }, rssiDbm = null) {
  const client = clients.get(mac)
  if (!client) return clients.set(mac, { mac, rxBytes, txBytes, rssiDbm })
  Object.assign(client, addTraffic(client, { rxBytes, txBytes }))
  client.rssiDbm ??= rssiDbm
}

function siteTraffic(sample, { device, site }) {
  const { routedFrom, wanDeviceId } = site
  if (routedFrom !== null && sample.to > routedFrom) {
    const counts = device.id === wanDeviceId && sample.from >= routedFrom
    return counts ? addTraffic(sample.wan) : NO_TRAFFIC_KNOWN
  }
  const isAccessPoint = device.state.identity?.type === 'ap'
  return isAccessPoint ? addTraffic(sample.device) : NO_TRAFFIC_KNOWN
}

/** A sample as the series store takes it, with this device's share of its site. */
export function batchOf(sample, context) {
  const { device, site, wiredMacs, staleAt } = context
  const clients = new Map()
  let count = 0
  for (const station of sample.stations ?? []) {
    if (staleAt(device.id, station) > sample.at) {
      addClient(clients, station, station.rssiDbm)
      count++
    } else if (hasBytes(station)) {
      // What it moved here just before it roamed.
      addClient(clients, station)
    }
  }
  for (const client of sample.owedClients) addClient(clients, client)
  for (const client of sample.portClients) {
    if (wiredMacs.has(client.mac)) addClient(clients, client)
  }
  const speaksForWan = device.id === site.wanDeviceId
  if (speaksForWan || device.state.identity?.knowsWiring) {
    count += sample.hosts.filter(({ mac }) => wiredMacs.has(mac)).length
  }
  const isCounted = sample.stations || sample.hosts.length > 0
  const clientCount = isCounted ? count : null
  const { latencyMs = null, lossPct = null } =
    (speaksForWan && sample.wan) || {}
  return {
    siteId: device.siteId,
    sourceId: device.id,
    from: sample.from,
    to: sample.to,
    clients: [...clients.values()],
    device: { ...sample.device, clients: clientCount },
    site: {
      ...siteTraffic(sample, context),
      clients: clientCount,
      latencyMs,
      lossPct
    }
  }
}
