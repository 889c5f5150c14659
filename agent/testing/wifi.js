import { isDeepStrictEqual } from 'node:util'
import { optionsOf } from './uci-files.js'

const ofType = (sections, type) =>
  Object.entries(sections).filter(([, section]) => section['.type'] === type)

const isOn = (section) => section.disabled !== '1'
const settingsOf = (section) => Object.fromEntries(optionsOf(section))

function tuning({ band, channel }) {
  const number = Number(channel) || (band === '2g' ? 6 : 44)
  return { freq: (band === '2g' ? 2407 : 5000) + 5 * number, channel: number }
}

const MCS_MAP = Object.fromEntries(
  [9, 9, -1, -1, -1, -1, -1, -1].map((mcs, index) => [`${index + 1}ss`, mcs])
)

// hostapd's view: `tx` is what the client downloaded.
const describeStation = ({ down, up, signal }, aid) => ({
  auth: true,
  assoc: true,
  authorized: true,
  preauth: false,
  wds: false,
  wmm: true,
  ht: true,
  vht: true,
  he: true,
  wps: false,
  mfp: false,
  rrm: [0, 0, 0, 0, 0],
  extended_capabilities: [4, 0, 8, 0, 0, 0, 0, 64],
  aid,
  bytes: { rx: up, tx: down },
  airtime: { rx: Math.ceil(up / 9), tx: Math.ceil(down / 9) },
  packets: { rx: Math.ceil(up / 900), tx: Math.ceil(down / 1400) },
  rate: { rx: 573500, tx: 573500 },
  signal,
  capabilities: { vht: { mcs_map: { rx: MCS_MAP, tx: MCS_MAP } } }
})

/** netifd's and hostapd's part: which networks are on the air, and who is on them. */
export function createWifi({ faults, log, time }) {
  let config = {}
  let running = []
  const everBroadcast = new Set()

  const say = (network, text) => log(`hostapd: ${network.ifname}: ${text}`)
  const isBanned = (network, mac) => network.bans.get(mac) > time.now()
  const networkOf = (mac) => running.find(({ stations }) => stations.has(mac))

  function disconnect(network, mac, cause) {
    if (!network.stations.delete(mac)) return
    say(network, `AP-STA-DISCONNECTED ${mac}`)
    if (cause) say(network, `STA ${mac} IEEE 802.11: ${cause}`)
  }

  function startNetwork([section, settings]) {
    const radio = config[settings.device]
    const unchanged = running.find(
      (old) =>
        old.section === section &&
        isDeepStrictEqual([old.settings, old.radio], [settings, radio])
    )
    everBroadcast.add(settings.ssid)
    return (
      unchanged ?? {
        section,
        settings,
        radio,
        ifname: settings.ifname ?? `phy${settings.device.at(-1)}-ap0`,
        readyAt: time.now() + (radio.band === '5g' ? faults.radarS * 1000 : 0),
        stations: new Map(),
        bans: new Map()
      }
    )
  }

  /** Restarts only the networks whose settings changed. */
  function reload(wireless) {
    config = wireless
    const wanted = ofType(config, 'wifi-iface')
      .filter(([, iface]) => isOn(iface) && isOn(config[iface.device]))
      .filter(([, iface]) => iface.device !== faults.deadRadio)
      .map(startNetwork)
    for (const network of running.filter((old) => !wanted.includes(old))) {
      for (const mac of network.stations.keys()) disconnect(network, mac)
      say(network, 'AP-DISABLED')
    }
    running = wanted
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
      interfaces: running
        .filter(({ settings }) => settings.device === name)
        .map(({ section, ifname, settings }) => ({
          section,
          ifname,
          config: { ...settingsOf(settings), network: [settings.network] },
          vlans: [],
          stations: []
        }))
    }
  ]

  const hostapdObject = (network) => ({
    get_status() {
      const listening = network.readyAt > time.now()
      return {
        status: listening ? 'DFS' : 'ENABLED',
        ssid: network.settings.ssid,
        ...tuning(network.radio),
        airtime: { time: time.uptimeMs() },
        dfs: { cac_active: listening }
      }
    },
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
    del_client({ addr, ban_time: banMs }) {
      disconnect(network, addr, 'deauthenticated due to local deauth request')
      network.bans.set(addr, time.now() + banMs)
    }
  })

  return {
    reload,
    everBroadcast,
    powerOff: () => (running = []),
    networks: () =>
      running.map(({ settings, radio }) => ({ ...settings, band: radio.band })),
    objects: () => ({
      'network.wireless': {
        status: () =>
          Object.fromEntries(ofType(config, 'wifi-device').map(describeRadio))
      },
      ...Object.fromEntries(
        running.map((one) => [`hostapd.${one.ifname}`, hostapdObject(one)])
      )
    }),

    /** Returns whether the client was let in. */
    join(mac, { ssid, signal = -55 } = {}) {
      const network = running.find(
        ({ settings }) => !ssid || settings.ssid === ssid
      )
      if (!network || isBanned(network, mac)) return false
      network.stations.set(mac, { signal, down: 0, up: 0 })
      say(network, `AP-STA-CONNECTED ${mac} auth_alg=open`)
      return true
    },
    leave: (mac) => disconnect(networkOf(mac), mac, 'disassociated'),
    station: (mac) => networkOf(mac)?.stations.get(mac)
  }
}
