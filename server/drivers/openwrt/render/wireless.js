import { sectionName, ssidInterface } from '../names.js'
import { changesIn, RenderError } from './batch.js'
import { channelOptions } from './channels.js'
import { sixGhzOptions } from './six-ghz.js'
import { vlansOn } from './vlans.js'

const SECURITY = {
  wpa2: { encryption: 'psk2' },
  wpa3: { encryption: 'sae', ieee80211w: 2 },
  wpa2wpa3: { encryption: 'sae-mixed', ieee80211w: 1 }
}

// hostapd logs a client's goodbye and its reason code only at debug level. The mask keeps
// that to its IEEE 802.11 and MLME lines, since the log is a small ring.
const LOGGING = ['logger_syslog_level=1', 'logger_syslog=65']

const change = changesIn('wireless')

function ssidChange(ssid, radio, network) {
  const options = {
    device: radio.name,
    mode: 'ap',
    ifname: ssidInterface(ssid.id, radio.name),
    network,
    ssid: ssid.name,
    ...SECURITY[radio.band === '6' ? 'wpa3' : ssid.security],
    key: ssid.password,
    hidden: ssid.hidden ? 1 : undefined,
    hostapd_bss_options: LOGGING
  }
  return change(sectionName(ssid.id, radio.name), options, 'wifi-iface')
}

function radioChange({ radio, ssids }, place, device) {
  const isUsed = ssids.length > 0
  const tuning = () =>
    radio.band === '6'
      ? sixGhzOptions(radio, ssids, place)
      : channelOptions(radio, device)
  return change(radio.name, {
    // Linux has one country for all radios.
    country: place.country,
    disabled: isUsed && radio.disabled ? 0 : undefined,
    ...(isUsed && tuning())
  })
}

export function wirelessChanges(configuration, device) {
  const { ssids, country } = configuration
  const { deviceId, facts } = device
  const { ownConfig, layout, board } = facts
  const plans = ownConfig.radios.map((radio) => ({
    radio,
    ssids: ssids.filter(({ bands }) => bands.includes(radio.band))
  }))
  if (plans.every((plan) => plan.ssids.length === 0)) return []
  if (!layout?.lanName) {
    throw new RenderError('It has no LAN for the Wi-Fi networks to join')
  }
  const place = { country, deviceId, release: board?.release }
  const networks = new Map(
    vlansOn(configuration, device).map(({ vlanId, network }) => [
      vlanId,
      network
    ])
  )
  const networkOf = ({ vlanId }) => networks.get(vlanId) ?? layout.lanName
  return [
    ...ownConfig.enabledWifi
      .filter(({ isStock }) => isStock)
      .map(({ name }) => change(name, { disabled: 1 })),
    ...plans.map((plan) => radioChange(plan, place, device)),
    ...plans.flatMap((plan) =>
      plan.ssids.map((ssid) => ssidChange(ssid, plan.radio, networkOf(ssid)))
    )
  ]
}
