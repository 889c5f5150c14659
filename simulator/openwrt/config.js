// A device's configuration is { package: { section: { '.type', option } } }.
import { setNetworks } from '../world/networks.js'
import { parseTarget, showSection, splitWords, WRITES } from './uci.js'

const NTP_SERVERS = [0, 1].map((n) => `${n}.openwrt.pool.ntp.org`)

export const UCI_BANDS = { 2.4: '2g', 5: '5g', 6: '6g' }

const zone = (name) => ({ '.type': 'zone', name, network: [name] })

const ROUTER_CONFIG = {
  dhcp: {
    cfg01411c: { '.type': 'dnsmasq', domain: 'lan' },
    lan: { '.type': 'dhcp', interface: 'lan' }
  },
  firewall: { cfg02dc81: zone('lan'), cfg03dc81: zone('wan') },
  ipsec: {}
}

function stockNetwork({ lan: ports, wan, target }) {
  // Realtek switches filter by VLAN from the start.
  const filters = target.startsWith('realtek/')
  const name = filters ? 'switch' : 'br-lan'
  return {
    cfg030f15: { '.type': 'device', name, type: 'bridge', ports },
    ...(filters && {
      lan_vlan: {
        '.type': 'bridge-vlan',
        device: name,
        vlan: '1',
        ports: ports.join(' ')
      }
    }),
    lan: {
      '.type': 'interface',
      device: filters ? `${name}.1` : name,
      proto: wan ? 'static' : 'dhcp'
    },
    ...(wan && { wan: { '.type': 'interface', device: wan, proto: 'dhcp' } })
  }
}

/** As it left the factory, or with one SSID that its owner set up by hand. */
export function originalConfig(device, existingSsid) {
  const wireless = {}
  for (const { name, band, channel, widthMhz } of device.radios) {
    wireless[name] = {
      '.type': 'wifi-device',
      type: 'mac80211',
      band: UCI_BANDS[band],
      channel: String(channel),
      htmode: `${device.hardware.wifi7 ? 'EHT' : 'HE'}${widthMhz}`,
      disabled: existingSsid ? '0' : '1'
    }
    wireless[`default_${name}`] = {
      '.type': 'wifi-iface',
      device: name,
      network: 'lan',
      mode: 'ap',
      ssid: existingSsid ?? 'OpenWrt',
      encryption: 'none',
      ...(existingSsid && {
        encryption: band === '6' ? 'sae' : 'psk2',
        key: 'set up by hand'
      })
    }
  }
  return {
    wireless,
    network: stockNetwork(device.hardware),
    ...(device.hardware.wan && structuredClone(ROUTER_CONFIG)),
    system: { ntp: { '.type': 'timeserver', server: NTP_SERVERS } }
  }
}

/** The text of `uci show`, less the passwords. */
export const showConfig = (config) =>
  Object.entries(config)
    .flatMap(([name, sections]) =>
      Object.entries(sections).flatMap(([section, { key, ...options }]) =>
        showSection(`${name}.${section}`, options)
      )
    )
    .join('\n')

/** `uci batch` on a copy. Throws at a line that the agent would refuse. */
export function runBatch(original, lines) {
  const config = structuredClone(original)
  lines.forEach((line, index) => {
    const [command, argument] = splitWords(line)
    const target = parseTarget(argument)
    const { section, option } = target
    const sections = config[target.config]
    const isAllowed = option
      ? WRITES[command] && sections?.[section]
      : command === 'set' && sections && section?.startsWith('sitewave_')
    if (!isAllowed) throw new Error(`uci refused line ${index + 1}`)
    const isMoot = command === 'delete' && !sections[section][option]
    if (!isMoot) WRITES[command](sections, target)
  })
  return config
}

function tune(radio, { channel, channels }) {
  const allowed = [channel === 'auto' ? (channels ?? radio.channel) : channel]
    .flat()
    .map(Number)
  if (!allowed.includes(radio.channel)) radio.channel = allowed[0]
}

function networksOnRadio(wireless, radio, radioIndex) {
  const radioOptions = wireless[radio.name]
  if (radioOptions.disabled === '1') return []
  return Object.entries(wireless)
    .filter(([, { device, disabled }]) => {
      return device === radio.name && disabled !== '1'
    })
    .map(([section, options], index) => ({
      radio,
      // A change to the radio restarts every network on it.
      radioOptions: JSON.stringify(radioOptions),
      section,
      ifname: options.ifname ?? `phy${radioIndex}-ap${index}`,
      ssid: options.ssid,
      bridgedTo: options.network,
      encryption: options.encryption,
      key: options.key,
      hidden: options.hidden === '1',
      logsDebug: [options.hostapd_bss_options]
        .flat()
        .includes('logger_syslog_level=1')
    }))
}

/** Puts a configuration on the air, as `wifi reload` does. */
export function reloadWifi(world, device, config, reloadMs) {
  const networks = device.radios.flatMap((radio, index) =>
    networksOnRadio(config.wireless, radio, index)
  )
  if (networks.some(({ encryption }) => encryption === 'none')) {
    throw new Error('It would start an open network')
  }
  device.config = config
  for (const radio of device.radios) tune(radio, config.wireless[radio.name])
  setNetworks(world, device, networks, reloadMs)
}
