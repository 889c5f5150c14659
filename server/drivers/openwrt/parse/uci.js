import { cleanText, cleanTexts } from '#server/drivers/values.js'
import { LIMITS } from '../limits.js'
import { bandNamed, parseHtmode } from './wireless.js'

const MAX_SECTIONS = 2048
const LINE =
  /^(\w{1,64})\.(\w{1,64}|@[\w-]{1,64}\[\d+\])(?:\.(\w{1,64}))?=(.*)$/gm
const VALUE = /(?:'[^']*'|\\'|[^\s'])+/g
const QUOTED = /'([^']*)'|\\(')/g

const KEYLESS = ['none', 'open', 'owe']
const TRUE = ['1', 'true', 'yes', 'on', 'enabled']

const valuesOf = (text) =>
  (text.slice(0, 1024).match(VALUE) ?? []).map((value) =>
    value.replace(QUOTED, '$1$2')
  )

/** `uci show` as `[{ config, name, type, options }]`; each option is a list of values. */
export function parseUciShow(text) {
  const sections = []
  for (const [, config, name, option, value] of text.matchAll(LINE)) {
    const last = sections.at(-1)
    if (!option) {
      if (sections.length === MAX_SECTIONS) break
      sections.push({ config, name, type: value, options: new Map() })
    } else if (last?.config === config && last.name === name) {
      last.options.set(option, valuesOf(value))
    }
  }
  return sections
}

const first = (section, option) => cleanText(section.options.get(option)?.[0])

const isDisabled = (section) => TRUE.includes(first(section, 'disabled'))

const describeRadio = (section) => ({
  name: section.name,
  band: bandNamed(first(section, 'band') ?? first(section, 'hwmode')),
  channel: first(section, 'channel'),
  ...parseHtmode(first(section, 'htmode')),
  disabled: isDisabled(section)
})

const describeWifi = (section) => ({
  name: section.name,
  radios: cleanTexts(section.options.get('device'), LIMITS.radios),
  isStock:
    first(section, 'ssid') === 'OpenWrt' &&
    KEYLESS.includes(first(section, 'encryption') ?? 'none')
})

// A list may also be written as one value with spaces in it.
const wordsOf = (section, option) =>
  cleanTexts(section.options.get(option)?.join(' ').split(' '), LIMITS.ports)

const describeBridge = (section, vlanSections) => ({
  name: first(section, 'name'),
  ports: wordsOf(section, 'ports'),
  vlans: vlanSections
    .filter((vlan) => first(vlan, 'device') === first(section, 'name'))
    .map((vlan) => ({
      section: vlan.name,
      id: Number(first(vlan, 'vlan')),
      members: wordsOf(vlan, 'ports')
    }))
})

const describeZone = (section) => ({
  name: first(section, 'name'),
  networks: wordsOf(section, 'network')
})

/** What the owner has set up, as far as rendering and the probe need to know. */
export function parseOwnConfig(text) {
  const sections = parseUciShow(text ?? '')
  if (sections.length === 0) return null
  const ofType = (config, type) =>
    sections.filter((found) => found.config === config && found.type === type)
  return {
    radios: ofType('wireless', 'wifi-device')
      .slice(0, LIMITS.radios)
      .map(describeRadio),
    enabledWifi: ofType('wireless', 'wifi-iface')
      .filter((section) => !isDisabled(section))
      .map(describeWifi),
    interfaces: ofType('network', 'interface').map((section) => ({
      name: section.name,
      device: first(section, 'device')
    })),
    bridges: ofType('network', 'device')
      .filter((section) => first(section, 'type') === 'bridge')
      .map((section) =>
        describeBridge(section, ofType('network', 'bridge-vlan'))
      ),
    zones: ofType('firewall', 'zone').map(describeZone),
    forwardsByDefault: ofType('firewall', 'defaults').some(
      (section) => first(section, 'forward')?.toUpperCase() === 'ACCEPT'
    ),
    dnsmasq: ofType('dhcp', 'dnsmasq').map(({ name }) => name),
    dhcpPools: ofType('dhcp', 'dhcp').map((section) => ({
      section: section.name,
      instance: first(section, 'instance')
    })),
    hasIpsecSection: ofType('ipsec', 'ipsec').length > 0,
    timeServers: cleanTexts(
      ofType('system', 'timeserver')[0]?.options.get('server'),
      4
    )
  }
}
