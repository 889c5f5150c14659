// dnsmasq has no lists per client. So each filter profile gets a dnsmasq of its own on
// the router, in front of the main one, and the firewall sends its clients' DNS there.
import { digest, filePath } from '../names.js'
import { RenderError } from './batch.js'
import { oncePer } from './once.js'
import { vlanZoneChange, zonesBySide } from './zones.js'

const FIRST_PORT = 5401
// Firefox leaves its own encrypted DNS off where this name does not exist.
const FIREFOX_CANARY = 'use-application-dns.net'

/** Each of `lists` has one domain a line. `replaceAll` would take four times as long. */
const serverLines = (lists, server) =>
  lists
    .map((list) => list.split('\n').join(`/${server}\nserver=/`))
    .map((middle) => `server=/${middle}/${server}\n`)
    .join('')

/**
 * The file, and the added lists that follow it if there are any: the router always keeps the
 * first on flash. It is named by its content, so that a change restarts the server that reads it.
 */
const piecesOf = oncePer(({ id, blocked, added, allowed }) => {
  const texts = [
    serverLines([FIREFOX_CANARY, ...blocked], '') + serverLines(allowed, '#'),
    serverLines(added, '')
  ].filter(Boolean)
  const sums = texts.map((text) => digest(text))
  const file = `filter-${digest(id, ...sums).slice(0, 12)}`
  return texts.map((text, index) => ({
    file,
    text,
    sha256: sums[index],
    service: 'dnsmasq',
    ...(index > 0 && { listOf: id })
  }))
})

const resolver = (section, port, file) => ({
  config: 'dhcp',
  section,
  type: 'dnsmasq',
  options: {
    port,
    serversfile: filePath(file),
    noresolv: 1,
    server: ['127.0.0.1'],
    localservice: 1,
    localuse: 0,
    // The main dnsmasq caches, guards and knows the local names.
    cachesize: 0,
    nohosts: 1,
    ignore_hosts_dir: 1,
    boguspriv: 0,
    rebind_protection: 0,
    leasefile: `/tmp/${section}.leases`,
    confdir: `/tmp/${section}.d`
  }
})

const redirect = (section, port, zone, macs) => ({
  config: 'firewall',
  section,
  type: 'redirect',
  options: {
    name: section,
    src: zone,
    src_mac: macs,
    src_dport: 53,
    dest_port: port,
    proto: 'tcp udp',
    family: 'any',
    target: 'DNAT'
  }
})

/** A pool that names no instance would be served by ours as well. */
const poolsKeptToMain = ({ dhcpPools, dnsmasq: [main] }) =>
  dhcpPools
    .filter(({ instance }) => !instance)
    .map(({ section }) => ({
      config: 'dhcp',
      section,
      options: { instance: main }
    }))

function refuseUnable({ installed, ownConfig }, zones) {
  const lacking = [
    [installed.includes('dnsmasq') && ownConfig.dnsmasq.length, 'dnsmasq'],
    [installed.includes('fw4'), 'the firewall4 package'],
    [zones.length, 'a firewall zone for its LAN']
  ].find(([has]) => !has)
  if (lacking) throw new RenderError(`It needs ${lacking[1]} to filter`)
}

export function filterEntries(configuration, device) {
  const { filters = [], clientPolicies } = configuration
  const { facts } = device
  if (filters.length === 0 || !facts.layout?.wan) return []
  const zones = zonesBySide(device).inside
  refuseUnable(facts, zones)

  const entries = filters.flatMap((filter, index) => {
    const macs = clientPolicies
      .filter(({ filterProfileId }) => filterProfileId === filter.id)
      .map(({ mac }) => mac)
    // A redirect with no MACs would catch everyone.
    if (macs.length === 0) return []
    const port = FIRST_PORT + index
    const section = `sitewave_filter_${port}`
    const pieces = piecesOf(filter)
    return [
      ...pieces,
      resolver(section, port, pieces[0].file),
      ...zones.map((zone, n) => redirect(`${section}_${n}`, port, zone, macs))
    ]
  })
  return [vlanZoneChange(), ...poolsKeptToMain(facts.ownConfig), ...entries]
}
