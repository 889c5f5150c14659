import { writeLog } from './devices.js'
import { SECOND } from './time.js'

// hostapd lists a silent station for this long before it gives up on it.
const INACTIVITY_MS = 300 * SECOND
const NEAR_DBM = { 2.4: -50, 5: -55, 6: -58 }
const OTHER_ROOM_DB = 14
const KICKED = 'deauthenticated due to local deauth request'

export function logNetwork(world, network, text) {
  writeLog(world, network.device, `hostapd: ${network.ifname}: ${text}`)
}

function logStation(world, network, mac, text) {
  logNetwork(world, network, `STA ${mac} IEEE 802.11: ${text}`)
}

/** A line of the agent's listener. */
function logHeard(world, { device, ifname }, mac, text) {
  writeLog(world, device, `sitewave: Wi-Fi: ${ifname}: STA ${mac} ${text}`)
}

function findNetwork(world, client, { ap, band }) {
  const inReach = ap ? [ap] : [client.near]
  if (!ap && client.roams) inReach.push(...world.devices)
  for (const device of inReach.filter((device) => device?.powered)) {
    for (const wanted of band ? [band] : client.bands) {
      const network = device.networks.find(
        ({ up, radio, ssid }) =>
          up && radio.band === wanted && ssid === (client.ssid ?? ssid)
      )
      if (network) return network
    }
  }
  return null
}

function failHandshake(world, network, mac) {
  // WPA3 fails before association, and hostapd does not say why.
  if (network.encryption !== 'psk2') {
    logHeard(world, network, mac, 'was refused: auth_alg=3 seq=2 status=15')
    return
  }
  logStation(world, network, mac, 'associated (aid 1)')
  for (let attempt = 0; attempt < 4; attempt++) {
    world.after(attempt * SECOND, () =>
      logNetwork(world, network, `AP-STA-POSSIBLE-PSK-MISMATCH ${mac}`)
    )
  }
  world.after(4 * SECOND, () =>
    logHeard(world, network, mac, 'was sent away: reason=15')
  )
  world.after(9 * SECOND, () => logStation(world, network, mac, KICKED))
}

/** Joins the best network in reach, or the given `ap` and `band`. */
export function associate(world, client, target = {}) {
  const network = findNetwork(world, client, target)
  if (!network || network === client.station?.network) return
  const { mac } = client
  if (network.device.bans.has(mac)) {
    logHeard(world, network, mac, 'was refused: auth_alg=0 seq=2 status=17')
    return
  }
  if (client.password !== null && client.password !== network.key) {
    failHandshake(world, network, mac)
    return
  }

  // There is no roam line: the old access point just stops hearing the client.
  if (client.station) fallSilent(world, client)
  const distanceDb = network.device === client.near ? 0 : OTHER_ROOM_DB
  const typicalDbm = Math.round(
    world.random.normal(NEAR_DBM[network.radio.band] - distanceDb, 4)
  )
  client.station = {
    network,
    client,
    since: world.now(),
    typicalDbm,
    signalDbm: client.forcedDbm ?? typicalDbm,
    downloaded: 0,
    uploaded: 0
  }
  network.stations.set(mac, client.station)

  const algorithm = network.encryption === 'psk2' ? 'open' : 'sae'
  logStation(world, network, mac, `associated (aid ${network.stations.size})`)
  logNetwork(world, network, `AP-STA-CONNECTED ${mac} auth_alg=${algorithm}`)
}

/** The access point drops its entry. `explain` logs why, if anything does. */
export function removeStation(world, station, explain) {
  const { network, client, uploaded, downloaded } = station
  if (network.stations.get(client.mac) !== station) return
  network.stations.delete(client.mac)
  if (client.station === station) client.station = null
  logNetwork(world, network, `AP-STA-DISCONNECTED ${client.mac}`)
  explain?.(network, client.mac)
  logHeard(
    world,
    network,
    client.mac,
    `was removed: rx=${uploaded} tx=${downloaded}`
  )
}

export const kick = (world, station) =>
  removeStation(world, station, (network, mac) =>
    logHeard(world, network, mac, 'was sent away: reason=1')
  )

/** The client is gone without a word, and its entry lingers with frozen counters. */
export function fallSilent(world, client, noticedAfterMs = INACTIVITY_MS) {
  const { station } = client
  if (!station) return
  client.station = null
  world.after(noticedAfterMs, () =>
    removeStation(world, station, (network, mac) =>
      logStation(world, network, mac, 'disassociated due to inactivity')
    )
  )
}

/** hostapd logs a deauthentication only at debug level. Elsewhere the listener hears of it. */
export function deauthenticate(world, { station }) {
  if (!station) return
  removeStation(world, station, (network, mac) => {
    if (!network.logsDebug) return logHeard(world, network, mac, 'said goodbye')
    logStation(world, network, mac, 'deauthenticated')
    logNetwork(
      world,
      network,
      `STA ${mac} MLME: MLME-DEAUTHENTICATE.indication(${mac}, 3)`
    )
  })
}

/** Clients that want Wi-Fi and have none try again within a few seconds. */
export function retryJoins(world) {
  for (const client of world.clients) {
    if (!wantsToJoin(client)) continue
    world.after(world.random.between(3, 9) * SECOND, () => {
      if (wantsToJoin(client)) associate(world, client)
    })
  }
}

const wantsToJoin = (client) =>
  client.powered && !client.wired && !client.station
