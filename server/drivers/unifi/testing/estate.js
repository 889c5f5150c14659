// What the stand-in manages, in UniFi's own field names. Written by hand: none of it is recorded.

export const MACS = {
  gateway: '02:55:00:00:00:01',
  switch: '02:55:00:00:00:02',
  counterAp: '02:55:00:00:00:03',
  terraceAp: '02:55:00:00:00:04',
  newAp: '02:55:00:00:00:05',
  till: '02:55:00:00:01:01',
  phone: '02:55:00:00:01:02',
  television: '02:55:00:00:01:03'
}

export const DEVICE_SECRET = 'a device key that must stay in UniFi'

const WEEK_S = 7 * 86_400

export const aDevice = (mac, fields) => ({
  _id: `d${mac.replaceAll(':', '')}`,
  mac,
  adopted: true,
  state: 1,
  version: '7.0.95',
  uptime: 5 * WEEK_S,
  next_interval: 30,
  cfgversion: 'first',
  known_cfgversion: 'first',
  x_authkey: DEVICE_SECRET,
  ...fields
})

const RADIOS = [
  { name: 'wifi0', radio: 'ng', channel: 6, bw: 20 },
  { name: 'wifi1', radio: 'na', channel: 44, bw: 80 }
]

export const anAccessPoint = (mac, fields) =>
  aDevice(mac, {
    type: 'uap',
    model: 'UAP6MP',
    radio_table: RADIOS.map(({ name, radio, bw }) => {
      return { name, radio, channel: 'auto', ht: String(bw), is_11ax: true }
    }),
    radio_table_stats: RADIOS.map((radio) => ({ ...radio, state: 'RUN' })),
    ...fields
  })

const aPort = (index, fields) => ({
  port_idx: index,
  name: `Port ${index}`,
  up: true,
  speed: 1000,
  native_networkconf_id: 'lan',
  tagged_vlan_mgmt: 'auto',
  rx_bytes: 0,
  tx_bytes: 0,
  ...fields
})

const aGateway = () =>
  aDevice(MACS.gateway, {
    type: 'udm',
    model: 'UDMPRO',
    name: 'Gateway',
    ip: '203.0.113.40',
    lan_ip: '192.168.40.1',
    wan1: {
      ifname: 'eth8',
      up: true,
      is_uplink: true,
      ip: '203.0.113.40',
      latency: 14,
      rx_bytes: 9000,
      tx_bytes: 900
    },
    wan2: { ifname: 'eth9', up: false, speed: 10, ip: null },
    port_table: [aPort(1, { ifname: 'eth0' }), aPort(9, { ifname: 'eth8' })]
  })

const aSwitch = () =>
  aDevice(MACS.switch, {
    type: 'usw',
    model: 'USL8LP',
    name: 'Cellar switch',
    ip: '192.168.40.2',
    total_max_power: 52,
    port_table: [
      aPort(1, { is_uplink: true, rx_bytes: 1e6 }),
      aPort(2, { port_poe: true, poe_power: '6.25' }),
      aPort(3, { port_poe: true, poe_power: '5.50' }),
      aPort(4, {
        native_networkconf_id: 'guests',
        tagged_vlan_mgmt: 'block_all'
      }),
      aPort(5, { name: '', up: false, speed: 10 })
    ]
  })

export const aWlan = (id, fields) => ({
  _id: id,
  enabled: true,
  security: 'wpapsk',
  wpa_mode: 'wpa2',
  x_passphrase: 'flat white 2027',
  wlan_bands: ['2g', '5g'],
  networkconf_id: 'lan',
  fast_roaming_enabled: true,
  ...fields
})

/** `rate` is the stand-in's own: the bytes a second that the client downloads. */
export const aStation = (mac, fields) => ({
  mac,
  is_wired: false,
  ap_mac: MACS.counterAp,
  essid: 'Staff',
  radio: 'na',
  signal: -58,
  rssi: 38,
  uptime: 7200,
  tx_bytes: 5e6,
  rx_bytes: 5e5,
  rate: 0,
  ...fields
})

export const aWiredStation = (mac, fields) => ({
  mac,
  is_wired: true,
  sw_mac: MACS.switch,
  sw_port: 4,
  uptime: WEEK_S,
  'wired-tx_bytes': 7e9,
  'wired-rx_bytes': 7e7,
  rate: 0,
  ...fields
})

export const aSite = (name, desc, fields) => ({
  name,
  desc,
  devices: [],
  stations: [],
  users: [],
  wlans: [],
  log: [],
  networks: [
    { _id: 'lan', purpose: 'corporate', vlan_enabled: false },
    { _id: 'guests', purpose: 'guest', vlan_enabled: true, vlan: '20' },
    { _id: 'wan', purpose: 'wan' }
  ],
  internet: 'ok',
  ...fields
})

const cafe = () =>
  aSite('default', 'Harbour Cafe', {
    devices: [
      aGateway(),
      aSwitch(),
      anAccessPoint(MACS.counterAp, { name: 'Counter AP', ip: '192.168.40.3' }),
      anAccessPoint(MACS.terraceAp, { name: 'Terrace AP', ip: '192.168.40.4' }),
      anAccessPoint(MACS.newAp, { adopted: false, state: 2 })
    ],
    wlans: [
      aWlan('staff', { name: 'Staff' }),
      aWlan('visitors', {
        name: 'Visitors',
        security: 'open',
        wpa3_support: true,
        networkconf_id: 'guests'
      })
    ],
    stations: [
      aStation(MACS.till, {
        hostname: 'till-1',
        ip: '192.168.40.21',
        rate: 2000
      }),
      aStation(MACS.phone, {
        hostname: 'phone',
        ip: '192.168.40.22',
        rate: 50_000
      }),
      aWiredStation(MACS.television, {
        hostname: 'menu-screen',
        ip: '192.168.40.23',
        rate: 400_000
      })
    ]
  })

/** Every site but the first has just one access point. */
export function anEstate(siteCount) {
  const branch = (n) =>
    aSite(`k${n}x7q2`, `Branch ${n}`, {
      devices: [anAccessPoint(`02:55:00:00:02:${String(n).padStart(2, '0')}`)]
    })
  const branches = Array.from({ length: siteCount - 1 }, (_, i) =>
    branch(i + 1)
  )
  return [cafe(), ...branches]
}
