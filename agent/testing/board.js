// What the test device is made of: a dual-band Wi-Fi 6 board with two LAN ports,
// and a WAN port if it is a router.

export const LAN_PORTS = ['lan1', 'lan2']
const OWN_NETWORK = { ssid: 'Back office', key: 'the owner’s secret' }

export const systemBoard = ({ release }) => ({
  kernel: '6.6.110',
  hostname: 'OpenWrt',
  system: 'ARMv8 Processor rev 4',
  model: 'BusyBox Test AP',
  board_name: 'sitewave,test-ap',
  rootfs_type: 'squashfs',
  release: {
    distribution: 'OpenWrt',
    version: `${release}.4`,
    revision: 'r1-test',
    target: 'mediatek/filogic',
    description: `OpenWrt ${release}.4 r1-test`
  }
})

const phy = (index, bands) => ({ path: `soc/wifi+${index}`, info: { bands } })

export const boardJson = ({ router }) => ({
  model: { id: 'sitewave,test-ap', name: 'BusyBox Test AP' },
  network: {
    lan: { ports: LAN_PORTS, protocol: router ? 'static' : 'dhcp' },
    ...(router && { wan: { device: 'wan', protocol: 'dhcp' } })
  },
  wlan: {
    phy0: phy(0, { '2G': { ht: true, he: true, max_width: 40 } }),
    phy1: phy(1, { '5G': { ht: true, vht: true, he: true, max_width: 80 } })
  }
})

// 25.12 switches the stock network off, and earlier releases its radio.
function stockRadio(index, settings, inUse, release) {
  const off = !inUse && { disabled: '1' }
  const radio = `radio${index}`
  const security = inUse
    ? { ...OWN_NETWORK, encryption: 'psk2' }
    : { ssid: 'OpenWrt', encryption: 'none' }
  return {
    [radio]: {
      '.type': 'wifi-device',
      type: 'mac80211',
      path: `soc/wifi+${index}`,
      ...settings,
      ...(release !== '25.12' && off)
    },
    [`default_${radio}`]: {
      '.type': 'wifi-iface',
      device: radio,
      network: 'lan',
      mode: 'ap',
      ...security,
      ...(release === '25.12' && off)
    }
  }
}

const zone = (name) => ({ '.type': 'zone', name, network: [name] })

const ROUTER_CONFIG = {
  dhcp: {
    main: { '.type': 'dnsmasq', domain: 'lan' },
    lan: { '.type': 'dhcp', interface: 'lan', start: '100', limit: '150' }
  },
  firewall: { inside: zone('lan'), outside: { ...zone('wan'), masq: '1' } }
}

export const stockConfig = ({ router, ownNetwork, release }) => ({
  wireless: {
    ...stockRadio(
      0,
      { band: '2g', channel: '1', htmode: 'HE20' },
      ownNetwork,
      release
    ),
    ...stockRadio(
      1,
      { band: '5g', channel: '36', htmode: 'HE80' },
      false,
      release
    )
  },
  network: {
    bridge: {
      '.type': 'device',
      name: 'br-lan',
      type: 'bridge',
      ports: LAN_PORTS
    },
    lan: {
      '.type': 'interface',
      device: 'br-lan',
      proto: router ? 'static' : 'dhcp'
    },
    ...(router && {
      wan: { '.type': 'interface', device: 'wan', proto: 'dhcp' }
    })
  },
  ...(router && ROUTER_CONFIG),
  system: { ntp: { '.type': 'timeserver', server: ['0.ntp.example'] } }
})
