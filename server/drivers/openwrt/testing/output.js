// Program output in the shapes that OpenWrt prints, for tests.
import { showSection } from '../../../../simulator/openwrt/uci.js'
import { sectionName } from '../names.js'

export const PHONE = '02:00:00:00:00:01'
export const LAPTOP = '02:00:00:00:00:02'
export const SHOP_ID = '0b6f3a52-6d0e-4f0e-9c55-0d2f1f6e7a10'
export const WIFI_PASSWORD = 'never leaves the parser'

export const board = (version = '24.10.2') => ({
  hostname: 'hall',
  model: 'Example AX1',
  release: { distribution: 'OpenWrt', version }
})

export const networkInterface = (name, device, more) => ({
  interface: name,
  up: true,
  proto: 'static',
  device,
  l3_device: device,
  ...more
})

export const addressed = (address) => ({
  'ipv4-address': [{ address, mask: 24 }]
})

export const via = (nexthop) => ({
  route: [{ target: '0.0.0.0', mask: 0, nexthop }]
})

export const link = (more) => ({
  up: true,
  carrier: true,
  speed: '1000F',
  statistics: { rx_bytes: 900, tx_bytes: 100 },
  ...more
})

export const station = (download, upload, signal = -55) => ({
  authorized: true,
  signal,
  bytes: { rx: upload, tx: download }
})

export const log = (...lines) => ({
  log: lines.map(([time, text], id) => ({ id, time, msg: `hostapd: ${text}` }))
})

export const ping = (host, lossPct, address = host) =>
  [
    `PING ${host} (${address}): 56 data bytes`,
    `3 packets transmitted, 0 packets received, ${lossPct}% packet loss`,
    lossPct < 100 ? 'round-trip min/avg/max = 9.1/9.8/10.4 ms' : ''
  ].join('\n')

/** `uci show` for `{ 'wireless.radio0=wifi-device': { band: '2g' } }`. */
export const uciShow = (sections) =>
  Object.entries(sections)
    .flatMap(([heading, options]) => {
      const [path, type] = heading.split('=')
      return showSection(path, { '.type': type, ...options })
    })
    .join('\n')

const stockRadio = (index, band, htmode) => ({
  [`wireless.radio${index}=wifi-device`]: { band, htmode, disabled: 1 },
  [`wireless.default_radio${index}=wifi-iface`]: {
    device: `radio${index}`,
    mode: 'ap',
    ssid: 'OpenWrt',
    encryption: 'none'
  }
})

export const STOCK_WIRELESS = {
  ...stockRadio(0, '2g', 'HE20'),
  ...stockRadio(1, '5g', 'HE80'),
  ...stockRadio(2, '6g', 'HE80')
}

const TIME_SERVERS = {
  'system.ntp=timeserver': {
    server: ['0.pool.example.org', '1.pool.example.org']
  }
}

/** Every section of an access point's report. Its unplugged WAN port is still set up. */
export const accessPoint = (changes) => ({
  board: board(),
  'board-json': {
    network: { lan: { ports: ['lan1'] }, wan: { device: 'wan' } }
  },
  wireless: {
    radio1: {
      up: true,
      config: { band: '5g', channel: 'auto', htmode: 'HE80' },
      interfaces: [
        {
          section: sectionName(SHOP_ID, 'radio1'),
          ifname: 'phy1-ap0',
          config: { mode: 'ap', ssid: 'Shop', key: WIFI_PASSWORD }
        }
      ]
    }
  },
  'bss phy1-ap0': { status: 'ENABLED', ssid: 'Shop', freq: 5220, channel: 44 },
  interfaces: {
    interface: [
      networkInterface('loopback', 'lo', addressed('127.0.0.1')),
      networkInterface('lan', 'br-lan', {
        ...addressed('192.168.1.2'),
        ...via('192.168.1.1')
      }),
      networkInterface('wan', 'wan', { up: false, proto: 'dhcp' })
    ]
  },
  leases: '',
  neighbours: '',
  uci: uciShow({ ...STOCK_WIRELESS, ...TIME_SERVERS }),
  'clients phy1-ap0': { freq: 5220, clients: { [PHONE]: station(6000, 60) } },
  devices: { 'br-lan': link({ 'bridge-members': ['lan1'] }), lan1: link() },
  ...changes
})

/** The `interfaces` of a router whose uplink has `wan` among its members. */
export const routing = (wan) => ({
  interface: [
    networkInterface('lan', 'br-lan', addressed('192.168.1.1')),
    networkInterface('wan', 'wan', {
      proto: 'dhcp',
      ...addressed('100.64.0.9'),
      ...via('100.64.0.1'),
      ...wan
    })
  ]
})

export const WAN_DOWN = routing({ up: false, route: [], 'ipv4-address': [] })

export const router = (changes) =>
  accessPoint({
    interfaces: routing(),
    devices: { lan1: link(), wan: link() },
    ...changes
  })
