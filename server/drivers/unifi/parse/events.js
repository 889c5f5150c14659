import {
  bandOf,
  idOf,
  macOf,
  recordsOf,
  signalOf,
  textOf,
  timeOf,
  wholeOf
} from './values.js'

// Both of UniFi's logs, as what each access point saw: a roam is a `left` on one
// and a `joined` on another.

const LAST_LOW_CHANNEL = 14

/** 6 GHz reuses these numbers, but a controller that has it also names the radio. */
function bandOfChannel(value) {
  const channel = wholeOf(value, 1, 233)
  return channel && (channel <= LAST_LOW_CHANNEL ? '2.4' : '5')
}

function eventsOf({ id, key, at, mac, ssid }, { from, to }) {
  if (!at || !mac) return null
  const shared = { at, mac, ssid, evidence: `UniFi logged ${key}` }
  return [
    from && { kind: 'left', band: null, ...from },
    to && { kind: 'joined', ...to }
  ]
    .filter((side) => side?.deviceMac)
    .map((side) => ({
      ...shared,
      ...side,
      id: `${id ?? `${mac} ${at}`} ${side.kind}`
    }))
}

function parseLogRow(row) {
  const key = textOf(row.key) ?? ''
  const named = (name) => row.parameters?.[name]?.name
  const side = (device, signal) => ({
    deviceMac: macOf(row.parameters?.[device]?.id),
    rssiDbm: signalOf(named(signal))
  })
  const arrival = (device) => ({
    ...side(device, 'SIGNAL_STRENGTH'),
    band: bandOf(named('RADIO_BAND')) ?? bandOfChannel(named('CHANNEL'))
  })
  const entry = {
    id: idOf(row.id),
    key,
    at: timeOf(row.timestamp),
    mac: macOf(row.parameters?.CLIENT?.id),
    ssid: textOf(named('WLAN'))
  }
  // Keys end in a version, such as _2.
  if (key.startsWith('CLIENT_CONNECTED_WIRELESS')) {
    return eventsOf(entry, { to: arrival('DEVICE') })
  }
  if (key.startsWith('CLIENT_DISCONNECTED_WIRELESS')) {
    return eventsOf(entry, { from: side('DEVICE', 'SIGNAL_STRENGTH') })
  }
  if (!key.startsWith('CLIENT_ROAMED')) return null
  const from = side('DEVICE_FROM', 'PREVIOUS_SIGNAL_STRENGTH')
  return eventsOf(entry, { from, to: arrival('DEVICE_TO') })
}

function parseOldRow(row) {
  const [key, action] = /^EVT_W[UG]_(\w+)$/.exec(textOf(row.key) ?? '') ?? []
  const side = (device) => ({ deviceMac: macOf(device) })
  const arrival = (device) => ({
    ...side(device),
    band:
      bandOf(row.radio_to ?? row.radio) ??
      bandOfChannel(row.channel_to ?? row.channel)
  })
  const sides = new Map([
    ['Connected', { to: arrival(row.ap) }],
    ['Disconnected', { from: side(row.ap) }],
    ['Roam', { from: side(row.ap_from), to: arrival(row.ap_to) }],
    ['RoamRadio', { from: side(row.ap), to: arrival(row.ap) }]
  ])
  const entry = {
    id: idOf(row._id),
    key,
    at: timeOf(row.time),
    mac: macOf(row.user ?? row.guest),
    ssid: textOf(row.ssid)
  }
  return eventsOf(entry, sides.get(action) ?? {})
}

/** The v2 system log. */
export const parseLog = (rows) => recordsOf(rows, parseLogRow)

/** `stat/event`, which Network 10 stopped filling. */
export const parseOldLog = (rows) => recordsOf(rows, parseOldRow)
