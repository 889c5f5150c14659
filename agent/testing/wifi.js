import { isDeepStrictEqual } from 'node:util'
import { createStations, describeStation } from './stations.js'
import { optionsOf } from '../../simulator/openwrt/uci.js'

const RADAR_WAIT_S = 60

const ofType = (sections, type) =>
  Object.entries(sections).filter(([, section]) => section['.type'] === type)

const isOn = (section) => section.disabled !== '1'
const settingsOf = (section) => Object.fromEntries(optionsOf(section))

function tuning({ band, channel }) {
  const number = Number(channel) || (band === '2g' ? 6 : 44)
  return { freq: (band === '2g' ? 2407 : 5000) + 5 * number, channel: number }
}

/** netifd's and hostapd's part: which networks are on the air, and who is on them. */
export function createWifi({
  faults,
  errors,
  log,
  time,
  radio: events,
  release
}) {
  let config = {}
  let running = []
  const everBroadcast = new Set()
  const stations = createStations({ log, radio: events })

  const isBanned = (network, mac) => network.bans.get(mac) > time.now()
  const networkOf = (mac) => running.find((one) => one.stations.has(mac))
  const onRadio = (networks, name) =>
    networks.filter(({ settings }) => settings.device === name)
  const isStarted = ({ started }) => started

  function plan([section, settings]) {
    const lines = settings.hostapd_bss_options ?? []
    const raw = Object.fromEntries(lines.map((line) => line.split('=')))
    return {
      section,
      settings,
      raw,
      radio: config[settings.device],
      ssid: raw.ssid ?? settings.ssid,
      ifname: settings.ifname ?? `phy${settings.device.at(-1)}-ap0`,
      stations: new Map(),
      bans: new Map()
    }
  }

  /** An interface comes on ubus only now, after any wait for radar. */
  function start(network) {
    if (!running.includes(network)) return
    network.started = true
    everBroadcast.add(network.ssid)
    events.emit('ubus.object.add', { path: `hostapd.${network.ifname}` })
  }

  function stop(network) {
    if ([...network.bans.keys()].some((mac) => isBanned(network, mac))) {
      errors.push(`hostapd freed ${network.ifname} under a ban's timer`)
    }
    for (const mac of network.stations.keys()) stations.remove(network, mac)
    stations.say(network, 'AP-DISABLED')
    events.emit('ubus.object.remove', { path: `hostapd.${network.ifname}` })
  }

  async function startRadio(networks) {
    const [first] = networks
    log(
      `hostapd: Configuration file: data: driver=nl80211 wpa_passphrase=${first.settings.key} ssid=${first.ssid}`
    )
    // Like one line that hostapd does not know, which netifd never hears of.
    if (networks.some(({ settings }) => settings.bss_transition)) return
    // Each radar hit sends it to another channel, where it listens again.
    const waits = first.radio.band === '5g' ? faults.radarWaits : 0
    for (let wait = 0; wait < waits && running.includes(first); wait++) {
      stations.say(
        first,
        `DFS-CAC-START freq=5560 chan=112 sec_chan=-1, width=1, seg0=106, seg1=0, cac_time=${RADAR_WAIT_S}s`
      )
      await time.sleep(RADAR_WAIT_S)
    }
    networks.forEach(start)
  }

  // 25.12 heads each network with a comment that names it, and hostapd counts that as part
  // of what stands before: the radio's settings, or the previous network's.
  const nameAt = (networks, index) =>
    release === '25.12' && networks[index]?.ifname

  const keepsRadio = (before, after) =>
    before[0]?.started &&
    isDeepStrictEqual(before[0].radio, after[0]?.radio) &&
    nameAt(before, 0) === nameAt(after, 0) &&
    !after.some(({ settings }) => settings.bss_transition)

  function keepNetwork(before, after, index) {
    const old = before.findIndex(({ settings }) =>
      isDeepStrictEqual(settings, after[index].settings)
    )
    if (old < 0) return after[index]
    if (nameAt(before, old + 1) !== nameAt(after, index + 1)) {
      for (const [mac, { sae }] of before[old].stations) {
        if (sae) stations.kick(before[old], mac, 2)
      }
    }
    return before[old]
  }

  function reloadRadio(name, planned) {
    const before = onRadio(running, name)
    const settingsIn = (networks) =>
      networks.map((one) => [one.settings, one.radio])
    if (isDeepStrictEqual(settingsIn(before), settingsIn(planned))) return
    const isKept = keepsRadio(before, planned)
    const after = isKept
      ? planned.map((_, index) => keepNetwork(before, planned, index))
      : planned
    running = [...running.filter((one) => !before.includes(one)), ...after]
    before.filter((one) => !after.includes(one)).forEach(stop)
    if (isKept) after.filter((one) => !one.started).forEach(start)
    else if (after.length > 0) startRadio(after)
  }

  function reload(wireless) {
    config = wireless
    const planned = ofType(config, 'wifi-iface')
      .filter(([, iface]) => isOn(iface) && isOn(config[iface.device]))
      .filter(([, iface]) => iface.device !== faults.deadRadio)
      .map(plan)
    for (const [name] of ofType(config, 'wifi-device')) {
      reloadRadio(name, onRadio(planned, name))
    }
  }

  const describeRadio = ([name, radio]) => [
    name,
    {
      up: isOn(radio) && name !== faults.deadRadio,
      pending: false,
      autostart: true,
      disabled: !isOn(radio),
      retry_setup_failed: isOn(radio) && name === faults.deadRadio,
      config: settingsOf(radio),
      interfaces: onRadio(running, name).map(
        ({ section, ifname, settings }) => ({
          section,
          ifname,
          config: { ...settingsOf(settings), network: [settings.network] },
          vlans: [],
          stations: []
        })
      )
    }
  ]

  const hostapdObject = (network) => ({
    get_status: () => ({
      status: 'ENABLED',
      ssid: network.ssid,
      ...tuning(network.radio),
      airtime: { time: time.uptimeMs() },
      dfs: { cac_active: false }
    }),
    get_clients: () => ({
      freq: tuning(network.radio).freq,
      clients: Object.fromEntries(
        [...network.stations].map(([mac, station], index) => [
          mac,
          describeStation(station, index + 1)
        ])
      )
    }),
    list_bans: () => ({
      clients: [...network.bans.keys()].filter((mac) => isBanned(network, mac))
    }),
    del_client({ addr, reason, ban_time: banMs }) {
      const isEveryone = release === '25.12' && addr === 'ff:ff:ff:ff:ff:ff'
      const macs = isEveryone ? [...network.stations.keys()] : [addr]
      for (const mac of macs) stations.kick(network, mac, reason)
      network.bans.set(addr, time.now() + banMs)
    }
  })

  const visible = () =>
    running.filter(isStarted).filter(({ raw }) => !raw.ignore_broadcast_ssid)

  return {
    reload,
    everBroadcast,
    powerOff: () => (running = []),
    networks: () =>
      visible().map(({ settings, radio }) => ({
        ...settings,
        band: radio.band
      })),
    objects: () => ({
      'network.wireless': {
        status: () =>
          Object.fromEntries(ofType(config, 'wifi-device').map(describeRadio))
      },
      ...Object.fromEntries(
        running
          .filter(isStarted)
          .map((one) => [`hostapd.${one.ifname}`, hostapdObject(one)])
      )
    }),

    /** Returns whether the client was let in. */
    join(mac, { ssid, signal = -55, password } = {}) {
      const network = visible().find((one) => !ssid || one.ssid === ssid)
      if (!network) return false
      if (isBanned(network, mac)) stations.turnAway(network, mac)
      else if (password && password !== network.settings.key) {
        stations.refusePassword(network, mac)
      } else stations.admit(network, mac, signal)
      return network.stations.has(mac)
    },
    leave: (mac, reasonCode = 3) =>
      stations.leave(networkOf(mac), mac, reasonCode),
    askSubscribers: (mac) => stations.askSubscribers(visible()[0], mac),
    station: (mac) => networkOf(mac)?.stations.get(mac)
  }
}
