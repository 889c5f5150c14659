import { publicAddress } from '#server/platform/ip.js'
import { addTraffic } from '#server/history/live/device/counters.js'
import { clientsAt } from './presence.js'

export const POLL_EVERY_S = 30

function wanOf({ mac, uplinks, uptimeS }, { health, meter }, step) {
  if (uplinks.length === 0) return null
  const working = uplinks.filter(({ up }) => up)
  const active = working.find(({ isActive }) => isActive) ?? working[0]
  const condition = active ? (health?.condition ?? 'unknown') : 'down'
  const address = active?.address ?? null
  const trafficOf = (uplink) =>
    meter.take(`${mac} ${uplink.name}`, { ...uplink, uptimeS }, step)
  return {
    linkUp: Boolean(active),
    condition,
    address,
    publicIp: publicAddress(address) ?? publicAddress(health?.address),
    latencyMs:
      condition === 'down'
        ? null
        : (active.latencyMs ?? health?.latencyMs ?? null),
    traffic: uplinks.map(trafficOf).reduce(addTraffic)
  }
}

function withClientMacs(ports, wired) {
  return ports.map((port) => {
    const onPort = wired.filter(({ portIndex }) => portIndex === port.index)
    return { ...port, clientMac: onPort.length === 1 ? onPort[0].mac : null }
  })
}

function clientFields(device, poll, step) {
  const { stationsOf, stationsByMac, eventsOf, ssidIds, meter } = poll
  if (!stationsOf) return { stations: null, hosts: null, ports: device.ports }
  const clients = clientsAt(step.at, {
    listed: stationsOf.get(device.mac) ?? [],
    events: eventsOf.get(device.mac) ?? [],
    stationsByMac
  })
  // A client's wired counters are not its wireless ones.
  const trafficOf = (client) =>
    meter.take(`${client.mac} ${Boolean(client.isWired)}`, client, step)
  const wired = clients.filter(({ isWired }) => isWired)
  const stations = clients
    .filter(({ isWired, band }) => !isWired && band)
    .map((client) => ({
      mac: client.mac,
      band: client.band,
      ssid: client.ssid,
      ssidId: ssidIds.get(client.ssid) ?? null,
      rssiDbm: client.rssiDbm,
      traffic: trafficOf(client)
    }))
  return {
    stations,
    hosts: wired.map((client) => ({
      mac: client.mac,
      ip: client.ip,
      hostname: client.hostname,
      present: true,
      traffic: trafficOf(client)
    })),
    ports: withClientMacs(device.ports, wired)
  }
}

/** A device's latest report as an observation, without its events. Moves the meter on. */
export function observe(device, poll, step) {
  const withId = ({ name }) => ({
    name,
    ssidId: poll.ssidIds.get(name) ?? null
  })
  return {
    at: step.at,
    intervalS: Math.max(POLL_EVERY_S, device.reportsEveryS ?? 0),
    uptimeS: device.uptimeS,
    identity: { ...device.identity, knowsWiring: true },
    radios: device.radios.map((radio) => ({
      ...radio,
      ssids: radio.ssids.map(withId)
    })),
    poe: device.poe,
    wan: wanOf(device, poll, step),
    ...clientFields(device, poll, step)
  }
}
