// What hostapd and the kernel say as stations come and go, as seen on OpenWrt 23.05 to 25.12.

const AUTHENTICATION = 0xb0
const DEAUTHENTICATION = 0xc0
const SAE = 3

const MCS_MAP = Object.fromEntries(
  [9, 9, -1, -1, -1, -1, -1, -1].map((mcs, index) => [`${index + 1}ss`, mcs])
)

// hostapd's view: `tx` is what the client downloaded.
export const describeStation = ({ down, up, signal }, aid) => ({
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

function frameTo(mac, kind, words) {
  const frame = Buffer.alloc(24 + 2 * words.length)
  frame[0] = kind
  frame.write(mac.replaceAll(':', ''), 4, 'hex')
  words.forEach((word, index) => frame.writeUInt16LE(word, 24 + 2 * index))
  return frame.toString('latin1')
}

/** `radio` emits what ubus and nl80211 tell their listeners. */
export function createStations({ log, radio }) {
  const say = (network, text) => log(`hostapd: ${network.ifname}: ${text}`)

  function debug(network, mac, text) {
    if (network.raw.logger_syslog_level === '1')
      say(network, `STA ${mac} ${text}`)
  }

  function send({ ifname: dev }, mac, kind, ...words) {
    radio.emit('nl80211', 'NL80211_CMD_FRAME_TX_STATUS', {
      dev,
      frame: frameTo(mac, kind, words)
    })
  }

  /** `why` writes whatever comes between the two. */
  function remove(network, mac, why) {
    const station = network.stations.get(mac)
    if (!network.stations.delete(mac)) return
    say(network, `AP-STA-DISCONNECTED ${mac}`)
    why?.()
    radio.emit('nl80211', 'NL80211_CMD_DEL_STATION', {
      dev: network.ifname,
      mac,
      sta_info: { rx_bytes64: station.up, tx_bytes64: station.down }
    })
  }

  const indication = (network, mac, code) =>
    debug(network, mac, `MLME: MLME-DEAUTHENTICATE.indication(${mac}, ${code})`)

  return {
    say,
    remove,

    /** With `notify_response` on, a subscriber's answer is hostapd's. Null if there is none. */
    askSubscribers(network, mac) {
      const notice = { type: 'auth', data: { address: mac }, answer: null }
      radio.emit(`hostapd.${network.ifname}`, notice)
      return notice.answer
    },

    admit(network, mac, signal) {
      const sae = network.settings.encryption.startsWith('sae')
      network.stations.set(mac, { signal, sae, down: 0, up: 0 })
      say(network, `AP-STA-CONNECTED ${mac} auth_alg=${sae ? 'sae' : 'open'}`)
    },

    /** hostapd logs nothing of this. */
    turnAway: (network, mac) => send(network, mac, AUTHENTICATION, 0, 2, 17),

    refusePassword(network, mac) {
      if (network.settings.encryption.startsWith('sae')) {
        // The first step goes well, by hash-to-element, and hostapd logs neither.
        send(network, mac, AUTHENTICATION, SAE, 1, 126)
        send(network, mac, AUTHENTICATION, SAE, 2, 15)
      } else {
        say(network, `AP-STA-POSSIBLE-PSK-MISMATCH ${mac}`)
        send(network, mac, DEAUTHENTICATION, 15)
      }
    },

    kick: (network, mac, code) =>
      remove(network, mac, () => {
        send(network, mac, DEAUTHENTICATION, code)
        indication(network, mac, code)
      }),

    /** Stations leave with a deauthentication, which only the debug level shows. */
    leave(network, mac, code) {
      radio.emit(`hostapd.${network.ifname}`, {
        type: 'deauth',
        data: { address: mac }
      })
      remove(network, mac, () => {
        debug(network, mac, 'IEEE 802.11: deauthenticated')
        indication(network, mac, code)
      })
    }
  }
}
