import {
  counterOf,
  entriesOf,
  integerIn,
  jsonObject,
  macOf
} from '#server/drivers/values.js'
import { LIMITS } from '../limits.js'
import { bandAt } from './wireless.js'

/** `hostapd.IFNAME get_clients` for `network`, which is `{ band, ssid, ssidId }`. */
export function parseStations(text, network) {
  const reply = jsonObject(text)
  if (!reply?.clients) return null
  const entries = entriesOf(reply.clients)
  if (entries.length > LIMITS.stations) return null

  const band = bandAt(reply.freq) ?? network.band
  const stations = []
  for (const [address, client] of entries) {
    const mac = macOf(address)
    if (!mac || client?.authorized !== true) continue
    stations.push({
      mac,
      band,
      ssid: network.ssid,
      ssidId: network.ssidId,
      rssiDbm: integerIn(client.signal, -127, -1),
      // hostapd counts as the access point: what it transmits, the client downloads.
      rxCounter: counterOf(client.bytes?.tx),
      txCounter: counterOf(client.bytes?.rx)
    })
  }
  return stations
}
