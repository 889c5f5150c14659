// What OpenWrt's programs print about things that seldom change.
import { isConnected } from '../world/clients.js'
import { UCI_BANDS, showConfig } from './config.js'
import { sectionsOf } from './uci.js'

const FIRST_CHANNEL_MHZ = { 2.4: 2407, 5: 5000, 6: 5950 }
const DNS_SERVERS = ['9.9.9.9', '149.112.112.112']

export const frequencyOf = ({ band, channel }) =>
  FIRST_CHANNEL_MHZ[band] + channel * 5

export const jsonSection = (name, value) =>
  `@${name}\n${JSON.stringify(value)}\n`

const textSection = (name, lines) => [`@${name}`, ...lines, ''].join('\n')

function board({ name, hardware }) {
  return jsonSection('board', {
    hostname: name.replaceAll(' ', '-'),
    model: hardware.model,
    board_name: hardware.boardName,
    release: {
      distribution: 'OpenWrt',
      version: hardware.release,
      target: hardware.target,
      description: `OpenWrt ${hardware.release}`
    }
  })
}

function boardJson({ hardware, mac }) {
  const bands = Object.entries(hardware.radios).map(([band, maxWidth]) => [
    UCI_BANDS[band].toUpperCase(),
    { he: true, ...(hardware.wifi7 && { eht: true }), max_width: maxWidth }
  ])
  const { lan, wan } = hardware
  return jsonSection('board-json', {
    model: { id: hardware.boardName, name: hardware.model },
    system: { label_macaddr: mac },
    network: {
      lan: lan.length === 1 ? { device: lan[0] } : { ports: lan },
      ...(wan && { wan: { device: wan, protocol: 'dhcp' } })
    },
    ...(bands.length > 0 && {
      wlan: { phy0: { info: { bands: Object.fromEntries(bands) } } }
    })
  })
}

function radioStatus(device, radio) {
  const { disabled, band, channel, htmode, country } =
    device.config.wireless[radio.name]
  const networks = device.networks.filter((network) => network.radio === radio)
  const pending = networks.length > 0 && !networks.some(({ up }) => up)
  return {
    up: disabled !== '1' && !pending,
    pending,
    disabled: disabled === '1',
    retry_setup_failed: false,
    config: { band, channel, htmode, country },
    interfaces: networks.map(({ section, ifname, ssid, encryption, up }) => ({
      section,
      ...(up && { ifname }),
      config: { mode: 'ap', ssid, encryption, network: ['lan'] }
    }))
  }
}

function wireless(device) {
  const radios = device.radios.map((r) => [r.name, radioStatus(device, r)])
  const statuses = device.networks
    .filter(({ up }) => up)
    .map(({ ifname, ssid, radio }) =>
      jsonSection(`bss ${ifname}`, {
        status: 'ENABLED',
        ssid,
        freq: frequencyOf(radio),
        channel: radio.channel
      })
    )
  return jsonSection('wireless', Object.fromEntries(radios)) + statuses.join('')
}

function interfaces(world, device) {
  const describe = (name, port, proto, address, mask) => ({
    interface: name,
    up: true,
    proto,
    device: port,
    l3_device: port,
    'ipv4-address': [{ address, mask }],
    route: [],
    'dns-server': []
  })
  const uplink = (nexthop, dnsServers) => ({
    route: [{ target: '0.0.0.0', mask: 0, nexthop }],
    'dns-server': dnsServers
  })
  const { wan } = device.hardware
  const gateway = world.router?.ip ?? `${world.subnet}.0.254`
  const { network } = device.config
  const vlans = sectionsOf(network, 'interface')
    .filter(([, { ipaddr }]) => ipaddr)
    .map(([name, vlan]) =>
      describe(name, vlan.device, 'static', vlan.ipaddr, 24)
    )
  const list = wan
    ? [
        describe('lan', network.lan.device, 'static', device.ip, 16),
        ...vlans,
        {
          ...describe('wan', wan, 'dhcp', world.wan.address, 24),
          ...uplink(world.wan.address.replace(/\d+$/, '1'), DNS_SERVERS)
        }
      ]
    : [
        {
          ...describe('lan', network.lan.device, 'dhcp', device.ip, 16),
          ...uplink(gateway, [gateway])
        }
      ]
  return jsonSection('interfaces', { interface: list })
}

function leases(world, device) {
  const lines = []
  if (device === world.router) {
    for (const { leasedUntil, mac, ip, hostname } of world.clients) {
      if (leasedUntil <= world.now()) continue
      const expiry = Math.floor((leasedUntil + device.clockErrorMs) / 1000)
      lines.push(`${expiry} ${mac} ${ip} ${hostname ?? '*'} 01:${mac}`)
    }
  }
  return textSection('leases', lines)
}

function neighbours(world, device) {
  const hosts =
    device === world.router
      ? [
          ...world.devices.filter((other) => other !== device && other.powered),
          ...world.clients.filter(isConnected)
        ]
      : [world.router].filter(Boolean)
  return textSection(
    'neighbours',
    hosts.map(({ ip, mac, station, activity }) => {
      const state = station && !activity.inUse ? 'STALE' : 'REACHABLE'
      return `${ip} dev br-lan lladdr ${mac} ${state}`
    })
  )
}

/** The bridge ports on which exactly one MAC has been learned. */
function portMacs({ ports }) {
  const lines = ports
    .filter(({ peer }) => peer?.wired && peer.powered)
    .map(({ name, peer }) => `${name} ${peer.mac}`)
  return textSection('macs', lines)
}

function installed({ hardware }) {
  const routerPrograms = ['fw4', 'dnsmasq', 'swanctl', 'strongswan-openssl']
  return textSection('installed', [
    'dropbear',
    ...(hardware.wan ? routerPrograms : [])
  ])
}

/** Every peer answers, for as long as the internet does. */
function tunnels(world, { config }) {
  const sections = sectionsOf(config.ipsec, 'remote', 'tunnel')
  const lines = sections.map(
    ([name, options]) =>
      `${name} ${options['.type'] === 'remote' ? 'ESTABLISHED' : 'INSTALLED'}`
  )
  return textSection('tunnels', world.wan.state === 'down' ? [] : lines)
}

/** The sections that only a firmware upgrade would change. */
export function fixedFacts(device, originalConfig) {
  const uci = textSection('uci', [showConfig(originalConfig)])
  return board(device) + boardJson(device) + installed(device) + uci
}

/** Groups of sections, each of which is sent when it differs from the last. */
export function changingFacts(world, device) {
  return [
    wireless(device),
    interfaces(world, device),
    leases(world, device),
    neighbours(world, device),
    portMacs(device),
    tunnels(world, device)
  ]
}
