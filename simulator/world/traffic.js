import { isConnected } from './clients.js'
import { reachesInternet } from './devices.js'
import { busyness } from './routine.js'
import { MINUTE } from './time.js'

const MEAN_ACTIVITY_MS = 6 * MINUTE

/** Clients alternate between spells of rest and of use, so traffic is bursty. */
function downloadBetween({ random }, client, from, to, busy) {
  const { restKbps, useKbps, inUse } = client.profile.traffic
  const { activity } = client
  let bytes = 0
  for (let at = from; at < to; at = activity.until) {
    if (activity.until <= at) {
      activity.inUse = random.chance(inUse * busy)
      const kbps = activity.inUse ? useKbps : restKbps
      activity.bytesPerMs = random.skewed(kbps, 0.6) / 8
      activity.until = at + random.wait(MEAN_ACTIVITY_MS)
    }
    bytes += activity.bytesPerMs * (Math.min(activity.until, to) - at)
  }
  return Math.round(bytes * random.between(0.6, 1.4))
}

function count(port, received, sent) {
  port.rxBytes += received
  port.txBytes += sent
}

/** Counts the bytes on every port from the client up to the WAN. */
function carry(client, download, upload) {
  const { station } = client
  if (station) {
    station.downloaded += download
    station.uploaded += upload
    count(station.network.device.uplink, download, upload)
  }
  const first = station ? station.network.device.cable : client.cable
  for (let cable = first; cable; cable = cable.device.cable) {
    count(cable.port, upload, download)
    count(cable.device.uplink, download, upload)
  }
}

function driftSignal({ random }, { station, forcedDbm }) {
  const pull = ((forcedDbm ?? station.typicalDbm) - station.signalDbm) * 0.6
  station.signalDbm += Math.round(pull + random.between(-1.6, 1.6))
}

/**
 * Moves the traffic of the time since `from`. Only clients that are connected
 * now get any, so every byte shows in the counters that are read next.
 */
export function moveTraffic(world, from) {
  const now = world.now()
  const busy = busyness(world)
  for (const client of world.clients) {
    if (!isConnected(client)) continue
    const { station } = client
    if (station) driftSignal(world, client)
    const device = station ? station.network.device : client.cable?.device
    const isCutOff = world.router?.bans.has(client.mac)
    if (isCutOff || !reachesInternet(world, device)) continue

    const since = Math.max(from, station ? station.since : client.arrivedAt)
    const download = downloadBetween(world, client, since, now, busy)
    const upload = Math.round(
      download * client.profile.traffic.upload * world.random.between(0.8, 1.2)
    )
    carry(client, download, upload)
    for (const total of [client.total, world.total]) {
      count(total, download, upload)
    }
  }
}
