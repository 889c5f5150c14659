// These lists are stored in the driver state, so their rows are short arrays.
import { addressOf } from '#server/platform/ip.js'
import { cleanText, macOf } from '#server/drivers/values.js'
import { LIMITS } from '../limits.js'

const LEASE = /^\d+ (\S+) (\S+) (\S+)/gm
const NEIGHBOUR = /^(\S+) dev (\S+) lladdr (\S+)(?: \S+){0,4}? ([A-Z]+) *$/gm
const SOLE_MAC = /^(\S+) (\S+)$/gm

// STALE says nothing: on a small network Linux keeps such entries for good.
const ANSWERING = ['REACHABLE', 'DELAY', 'PROBE']

function rowsOf(text, pattern, toRow) {
  if (text === null) return null
  const rows = []
  for (const match of text.matchAll(pattern)) {
    const row = toRow(match)
    if (row[0] && row[1]) rows.push(row)
    if (rows.length > LIMITS.hosts) return null
  }
  return rows
}

/** `/tmp/dhcp.leases` as `[mac, ip, hostname]` rows. */
export const parseLeases = (text) =>
  rowsOf(text, LEASE, ([, mac, ip, name]) => [
    macOf(mac),
    addressOf(ip),
    name === '*' ? null : cleanText(name)
  ])

const byMacAndAddress = ([macA, ipA], [macB, ipB]) =>
  macA < macB || (macA === macB && ipA < ipB) ? -1 : 1

/** `ip neigh` as `[mac, ip, device]` rows. States flip all the time, so they are not kept. */
export const parseNeighbours = (text) =>
  rowsOf(text, NEIGHBOUR, ([, ip, device, mac]) => [
    macOf(mac),
    addressOf(ip),
    cleanText(device)
  ])?.sort(byMacAndAddress)

/** The addresses in `ip neigh` that have just answered. */
export const parseAnswering = (text) =>
  new Set(
    [...(text ?? '').matchAll(NEIGHBOUR)]
      .filter((match) => ANSWERING.includes(match[4]))
      .map(([, ip]) => ip)
  )

/** The bridge ports that have one host behind them, as `[port, mac]` rows. */
export const parseSoleMacs = (text) =>
  rowsOf(text, SOLE_MAC, ([, port, mac]) => [cleanText(port), macOf(mac)])

export function describeHosts({ leases, neighbours }, now) {
  const { answering, wanDevices, stations } = now
  if (!leases && !neighbours) return null
  const onWifi = new Set(stations?.map(({ mac }) => mac))
  const hosts = new Map()
  const add = (mac, ip, hostname, present) => {
    // Any other host may be on a cable or on another access point.
    const wired = onWifi.has(mac) ? false : null
    hosts.set(mac, { mac, ip, hostname, present, wired })
  }
  for (const [mac, ip, hostname] of leases ?? []) {
    add(mac, ip, hostname, neighbours ? false : null)
  }
  for (const [mac, ip, device] of neighbours ?? []) {
    const known = hosts.get(mac)
    if (wanDevices.includes(device) || known?.present) continue
    const answers = answering.has(ip)
    const address = answers ? ip : (known?.ip ?? ip)
    add(mac, address, known?.hostname ?? null, answers ? true : null)
  }
  return [...hosts.values()]
}
