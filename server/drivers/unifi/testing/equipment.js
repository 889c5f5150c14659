// How the stand-in's devices and clients behave over time.

const UPLOAD_SHARE = 0.1

function addBytes(station, seconds) {
  const prefix = station.is_wired ? 'wired-' : ''
  const down = station.rate * seconds
  station[`${prefix}tx_bytes`] += down
  station[`${prefix}rx_bytes`] += down * UPLOAD_SHARE
}

export const totalRate = (stations) =>
  stations.reduce((sum, { rate }) => sum + rate, 0)

function report(site, device, nowS) {
  const seconds = nowS - (device.last_seen ?? nowS)
  device.last_seen = nowS
  device.uptime += seconds
  device.known_cfgversion = device.cfgversion
  for (const station of site.stations) {
    const deviceMac = station.is_wired ? station.sw_mac : station.ap_mac
    if (deviceMac !== device.mac || station.frozen) continue
    station.assoc_time ??= nowS - station.uptime
    station.last_seen = nowS
    station.uptime += seconds
    addBytes(station, seconds)
  }
  const uplink = device.wan1 ?? device.port_table?.[0]
  if (!uplink) return
  const down = totalRate(site.stations) * seconds
  uplink.rx_bytes += down
  uplink.tx_bytes += down * UPLOAD_SHARE
}

/** Counters move only when a device reports in, every `next_interval` seconds. */
export function catchUp(site, now) {
  const nowS = Math.floor(now / 1000)
  for (const device of site.devices) {
    const isDue = nowS - (device.last_seen ?? 0) >= device.next_interval
    if (device.state === 7 && isDue) device.state = 1
    if (device.state === 1 && isDue) report(site, device, nowS)
  }
  for (const { mac, hostname } of site.stations) {
    if (site.users.some((user) => user.mac === mac)) continue
    site.users.push({ _id: `u${mac.replaceAll(':', '')}`, mac, hostname })
  }
}

export const withNetworks = (site) => (device) => ({
  ...device,
  vap_table: device.radio_table?.flatMap(({ radio }) =>
    site.wlans
      .filter(({ enabled }) => enabled)
      .map(({ _id, name }) => ({ essid: name, wlanconf_id: _id, radio }))
  )
})

/** As if every client had always moved its `rate`. */
export function reportRows(site, subject, time, seconds) {
  const row = (stations, [down, up]) => ({
    time,
    [down]: totalRate(stations) * seconds,
    [up]: totalRate(stations) * seconds * UPLOAD_SHARE,
    num_sta: stations.length,
    signal: stations[0]?.signal
  })
  const sentAndReceived = ['tx_bytes', 'rx_bytes']
  if (subject === 'site') {
    return [row(site.stations, ['wan-rx_bytes', 'wan-tx_bytes'])]
  }
  if (subject === 'user') {
    return site.stations.map((s) => ({
      user: s.mac,
      ...row([s], sentAndReceived)
    }))
  }
  const on = (mac) => site.stations.filter(({ ap_mac }) => ap_mac === mac)
  return site.devices
    .filter(({ type, state }) => type === 'uap' && state === 1)
    .map(({ mac }) => ({ ap: mac, ...row(on(mac), sentAndReceived) }))
}

const LOG_KEYS = {
  connect: 'CLIENT_CONNECTED_WIRELESS_2',
  disconnect: 'CLIENT_DISCONNECTED_WIRELESS_2',
  roam: 'CLIENT_ROAMED_2'
}

const OLD_KEYS = {
  connect: 'EVT_WU_Connected',
  disconnect: 'EVT_WU_Disconnected',
  roam: 'EVT_WU_Roam'
}

/** An entry of `site.log` is `{ type, at, mac, ap, fromAp, signal }`. */
export const asLogRow = ({ type, at, mac, ap, fromAp, signal }, index) => ({
  id: `e${index}`,
  key: LOG_KEYS[type],
  timestamp: at,
  parameters: {
    CLIENT: { id: mac },
    WLAN: { name: 'Staff' },
    CHANNEL: { name: '44' },
    SIGNAL_STRENGTH: { name: String(signal ?? -58) },
    ...(fromAp
      ? { DEVICE_FROM: { id: fromAp }, DEVICE_TO: { id: ap } }
      : { DEVICE: { id: ap } })
  }
})

export const asOldRow = ({ type, at, mac, ap, fromAp }, index) => ({
  _id: `e${index}`,
  key: OLD_KEYS[type],
  time: at,
  user: mac,
  ssid: 'Staff',
  ...(fromAp
    ? { ap_from: fromAp, ap_to: ap, radio_to: 'na' }
    : { ap, radio: 'na' })
})
