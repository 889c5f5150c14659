// One report, in the terms that the rest of the server uses.
import { MINUTE, SECOND } from '#rules/time.js'
import { distinct } from '#server/platform/collections.js'
import { cleanText } from '#server/drivers/values.js'
import { describeIdentity, sectionNamed, sectionsNamed } from './facts.js'
import { LIMITS } from './limits.js'
import { describeHosts, parseAnswering } from './parse/hosts.js'
import { parseLogReply, readLog } from './parse/log.js'
import { describePorts, parseLinks, parsePoe } from './parse/ports.js'
import { parseStations } from './parse/stations.js'
import { readProbe } from './probe.js'
import { describeVpn } from './strongswan.js'
import { timeLogLines } from './time.js'

// Every boot begins without the time.
const CLOCK_GRACE_MS = 2 * MINUTE
const NO_LOG = { lines: [], lost: false }
const UNKNOWN_NETWORK = { band: null, ssid: null, ssidId: null }
const UNKNOWN_HARDWARE = { lanPorts: [], wanPorts: [], switchLinks: [] }

function findNetwork({ radios }, ifname) {
  for (const { band, networks } of radios ?? []) {
    const found = networks.find((network) => network.ifname === ifname)
    if (found) return { band, ssid: found.ssid, ssidId: found.ssidId }
  }
  return null
}

function describeRadio(radio, isRadarWait) {
  const { name, band, channel, widthMhz, up, wanted, networks } = radio
  return {
    name,
    band,
    channel,
    widthMhz,
    up,
    wanted,
    listening: isRadarWait && band === '5' && !up,
    ssids: networks
      .filter(({ ssid, silent }) => ssid && !silent)
      .map(({ ssid, ssidId }) => ({ name: ssid, ssidId }))
  }
}

/**
 * A list without one interface's clients would read as their leaving, so one failed call makes
 * it unknown. An interface that keeps failing is left out, so as not to hide the others.
 */
function readStations(report, facts, unreadBefore) {
  if (report.thinned) return { stations: null, unread: unreadBefore }
  const sections = sectionsNamed(report, 'clients')
  const stations = []
  const unread = []
  for (const { argument, text } of sections) {
    const network = findNetwork(facts, argument) ?? UNKNOWN_NETWORK
    const found = parseStations(text, network)
    if (found && stations.length + found.length <= LIMITS.stations) {
      stations.push(...found)
    } else unread.push(cleanText(argument))
  }
  const isKnown =
    unread.every((ifname) => unreadBefore.includes(ifname)) &&
    (sections.length === 0 || unread.length < sections.length)
  return { stations: isKnown ? stations : null, unread }
}

function readEvents(report, { at, bootAt, facts, previous }) {
  const section = sectionNamed(report, 'log')
  const { lines, lost } = section ? parseLogReply(section.text) : NO_LOG
  const since = previous?.at ?? bootAt
  const timed = timeLogLines(lines, {
    at,
    clockMs: report.clockMs,
    since,
    previous
  })
  const { events, recent } = readLog(timed, previous?.recentLog, at)
  const ofKind = (wanted) => events.filter(({ kind }) => kind === wanted)
  return {
    events: events
      .filter(({ mac }) => mac)
      .map(({ ifname, sent, ...event }) => ({
        ...event,
        // Clients leave a removed network in the very report that no longer lists it.
        ...(findNetwork(facts, ifname) ??
          findNetwork(previous?.stable.facts ?? facts, ifname) ??
          UNKNOWN_NETWORK)
      })),
    reloads: ofKind('reload').map(({ at, occasion }) => ({ at, occasion })),
    radarWaitUntil: Math.max(
      previous?.stable.radarWaitUntil ?? 0,
      ...ofKind('radarWait').map(({ at, seconds }) => at + seconds * SECOND)
    ),
    recent,
    lost: lost || section?.argument === 'lost'
  }
}

/** The MACs with which the device itself appears on its networks. */
function ownMacsOf({ layout }, links) {
  const macs = (layout?.devices ?? []).map((name) => links.get(name)?.mac)
  return distinct(macs.filter(Boolean)).sort().slice(0, LIMITS.ownMacs)
}

/** Null when the report has no news of them. */
function readHosts(report, facts, known) {
  const neighbours = sectionNamed(report, 'neighbours')
  if (!neighbours && !sectionNamed(report, 'leases')) return null
  const answering = parseAnswering(neighbours?.text)
  return describeHosts(facts, { ...known, answering })
}

const lacksClock = (report) =>
  report.thinned
    ? undefined
    : report.uptimeMs > CLOCK_GRACE_MS &&
      Boolean(sectionNamed(report, 'no-clock'))

function sumOf(links, counter) {
  const values = links
    .map((link) => link[counter])
    .filter((value) => value !== null)
  return values.length > 0 ? values.reduce((sum, value) => sum + value) : null
}

// The address that the server sees is the truth behind a provider's NAT. An IPv6 one is
// only the router's own, so a public IPv4 address on the uplink says more.
const publicIpOf = (seen, own) =>
  seen?.includes(':') ? (own ?? seen) : (seen ?? own ?? null)

function describeWan(wan, { links, probe, seenAddress }) {
  if (!wan && !probe) return null
  const carriers =
    wan?.devices.map((name) => links?.get(name)).filter(Boolean) ?? []
  // An interface with a static address stays up without a cable.
  const isUnplugged = carriers.length > 0 && !carriers.some(({ up }) => up)
  return {
    linkUp: (wan?.up ?? true) && !isUnplugged,
    address: wan?.address ?? null,
    publicIp: publicIpOf(seenAddress, wan?.publicAddress),
    latencyMs: probe?.latencyMs ?? null,
    lossPct: probe?.lossPct ?? null,
    probeHost: probe?.probeHost ?? null,
    rxCounter: sumOf(carriers, 'rxCounter'),
    txCounter: sumOf(carriers, 'txCounter')
  }
}

/**
 * Returns the observation, and the `recentLog` and `memory` that the next report needs.
 * `previous` is the driver state, or null at the first report of a boot.
 */
export function observe(report, context) {
  const { at, bootId, facts, previous, seenAddress } = context
  const { soleMacs } = facts
  const wan = facts.layout?.wan
  const wanDevices = wan?.devices ?? []
  const hardware = facts.hardware ?? UNKNOWN_HARDWARE

  const poeSection = sectionNamed(report, 'poe')
  const hasPoeService = report.thinned
    ? Boolean(previous?.stable.hasPoeService)
    : Boolean(poeSection)
  const poe = parsePoe(poeSection?.text)
  const links = parseLinks(sectionNamed(report, 'devices')?.text)
  const { stations, unread } = readStations(
    report,
    facts,
    previous?.stable.unread ?? []
  )
  const { result: probe, probes } = readProbe(
    sectionNamed(report, 'probe'),
    context
  )
  const { events, reloads, radarWaitUntil, recent, lost } = readEvents(
    report,
    context
  )

  return {
    observation: {
      at,
      bootId,
      uptimeS: Math.floor(report.uptimeMs / SECOND),
      identity: describeIdentity(facts, { hasPoeService }),
      radios:
        facts.radios?.map((radio) =>
          describeRadio(radio, at < radarWaitUntil)
        ) ?? null,
      macs: links && ownMacsOf(facts, links),
      stations,
      hosts: wan ? readHosts(report, facts, { wanDevices, stations }) : null,
      ports:
        links && describePorts(links, { hardware, wanDevices, poe, soleMacs }),
      poe: poe && { budgetW: poe.budgetW, usedW: poe.usedW },
      wan: describeWan(wan, { links, probe, seenAddress }),
      lacksClock: lacksClock(report),
      vlans: facts.layout?.vlans ?? null,
      vpn: describeVpn(facts),
      events,
      reloads,
      lostEvents: lost
    },
    recentLog: recent,
    memory: { hasPoeService, unread, probes, radarWaitUntil }
  }
}
