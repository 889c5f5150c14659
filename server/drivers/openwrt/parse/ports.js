import { distinct } from '#server/platform/collections.js'
import {
  cleanText,
  cleanTexts,
  counterOf,
  entriesOf,
  integerIn,
  jsonObject,
  listOf,
  macOf,
  numberIn
} from '#server/drivers/values.js'
import { LIMITS } from '../limits.js'
import { portOf, splitVlan } from './interfaces.js'

const MAX_DEVICES = 1024
const MAX_WATTS = 10_000
const SOCKET = /^(eth|lan|wan|sfp)[\w-]*$/

function parseBridgeVlans(vlans) {
  return listOf(vlans)
    .filter((vlan) => integerIn(vlan?.id, 1, 4094))
    .slice(0, 4094)
    .map(({ id, ports }) => ({
      id,
      ports: cleanTexts(ports, LIMITS.ports).map(portOf)
    }))
}

function parseLink(device) {
  const up = device?.carrier === true
  const speed = up ? parseInt(cleanText(device.speed), 10) : null
  return {
    up,
    mac: macOf(device?.macaddr),
    speedMbps: integerIn(speed, 1, 1_000_000),
    rxCounter: counterOf(device?.statistics?.rx_bytes),
    txCounter: counterOf(device?.statistics?.tx_bytes),
    members: cleanTexts(device?.['bridge-members'], LIMITS.ports),
    vlans: parseBridgeVlans(device?.['bridge-vlans'])
  }
}

const ABSENT_LINK = parseLink(null)

/** `network.device status` as a Map by device name. */
export function parseLinks(text) {
  const devices = jsonObject(text)
  if (!devices) return null
  return new Map(
    entriesOf(devices)
      .slice(0, MAX_DEVICES)
      .map(([name, device]) => [cleanText(name), parseLink(device)])
  )
}

function wattsOf(port) {
  // realtek-poe leaves the figure out at zero, and cannot read an "unknown" port.
  if (port?.consumption === undefined)
    return port?.status === 'unknown' ? null : 0
  return numberIn(port.consumption, 0, MAX_WATTS)
}

/** `poe info` */
export function parsePoe(text) {
  const info = jsonObject(text)
  const usedW = numberIn(info?.consumption, 0, MAX_WATTS)
  if (usedW === null) return null
  return {
    budgetW: numberIn(info.budget, 1, MAX_WATTS),
    usedW,
    wattsByPort: new Map(
      entriesOf(info.ports).map(([name, port]) => [name, wattsOf(port)])
    )
  }
}

function addVlan(vlansByPort, port, vlanId) {
  const vlanIds = vlansByPort.get(port) ?? vlansByPort.set(port, []).get(port)
  if (vlanId !== null) vlanIds.push(vlanId)
}

function vlansOfPorts(links, ports) {
  const vlansByPort = new Map()
  for (const [name, link] of links) {
    for (const vlan of link.vlans) {
      for (const port of vlan.ports) addVlan(vlansByPort, port, vlan.id)
    }
    const { base, vlanId } = splitVlan(name)
    if (vlanId === null) continue
    addVlan(vlansByPort, ports.includes(name) ? name : base, vlanId)
  }
  return vlansByPort
}

/** The ports under the WAN devices, each with the WAN's own VLANs and no others. */
function vlansOfWanPorts(links, ports, wanDevices, factoryWanPorts) {
  const vlansByPort = new Map()
  for (const device of wanDevices) {
    const { base, vlanId } = splitVlan(device)
    const bridge = links.get(base) ?? ABSENT_LINK
    const vlan = bridge.vlans.find(({ id }) => id === vlanId)
    const under =
      vlan?.ports ?? (bridge.members.length ? bridge.members : [base])
    // A WAN VLAN may also be trunked to LAN ports, which it does not turn into WAN ports.
    const labelled = under.filter((port) => factoryWanPorts.includes(port))
    const carriers = labelled.length > 0 ? labelled : under
    for (const port of ports.includes(device) ? [device] : carriers) {
      addVlan(vlansByPort, port, vlanId)
    }
  }
  return vlansByPort
}

// board.json lists only two of an x86 machine's ports, so bridged ones are added.
function portNames(links, { lanPorts, wanPorts, switchLinks }, wanDevices) {
  const inUse = [
    ...[...links.values()].flatMap((link) => link.members),
    ...wanDevices.map((device) => splitVlan(device).base)
  ]
  const others = inUse.filter(
    (name) => SOCKET.test(name) && !switchLinks.includes(name)
  )
  const names = distinct([...lanPorts, ...wanPorts, ...others.sort()])
  return names.slice(0, LIMITS.ports)
}

/** `wanDevices` is empty on a device that does not route, whatever its sockets are called. */
export function describePorts(links, { hardware, wanDevices, poe, soleMacs }) {
  const names = portNames(links, hardware, wanDevices)
  const wanVlans = vlansOfWanPorts(links, names, wanDevices, hardware.wanPorts)
  const vlans = vlansOfPorts(links, names)
  const macs = new Map(soleMacs)
  return names.map((name, position) => {
    const link = links.get(name) ?? ABSENT_LINK
    const isBehindSwitch = hardware.switchLinks.includes(splitVlan(name).base)
    const vlanIds = wanVlans.get(name) ?? vlans.get(name) ?? []
    const isWan = wanVlans.has(name)
    return {
      name,
      index: position + 1,
      role: isWan ? 'wan' : 'lan',
      up: link.up,
      speedMbps: isBehindSwitch ? null : link.speedMbps,
      vlanIds: distinct(vlanIds).sort((a, b) => a - b),
      poeW: poe?.wattsByPort.get(name) ?? null,
      clientMac: isWan ? null : (macs.get(name) ?? null),
      rxCounter: link.rxCounter,
      txCounter: link.txCounter
    }
  })
}
