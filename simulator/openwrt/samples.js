// What OpenWrt's programs print about things that change all the time.
import { hasCarrier } from '../world/devices.js'
import { frequencyOf, jsonSection } from './facts.js'
import { sectionsOf } from './uci.js'

const round = (value) => Math.round(value * 10) / 10

function clients({ ifname, radio, stations }) {
  const listed = {}
  for (const [mac, station] of stations) {
    listed[mac] = {
      authorized: true,
      // The access point's view: what it transmits is the client's download.
      bytes: { rx: station.uploaded, tx: station.downloaded },
      signal: station.signalDbm
    }
  }
  return jsonSection(`clients ${ifname}`, {
    freq: frequencyOf(radio),
    clients: listed
  })
}

function bridge({ network }, ports, macaddr) {
  const [[, { name }]] = sectionsOf(network, 'device')
  const vlans = sectionsOf(network, 'bridge-vlan').map(([, options]) => ({
    id: Number(options.vlan),
    ports: [options.ports ?? []].flat().flatMap((list) => list.split(' '))
  }))
  return {
    [name]: {
      up: true,
      macaddr,
      'bridge-members': ports,
      ...(vlans.length > 0 && { 'bridge-vlans': vlans })
    }
  }
}

function devices({ ports, config, hardware, mac }) {
  const statuses = bridge(config, hardware.lan, mac)
  for (const port of ports) {
    const carrier = hasCarrier(port)
    const slow = port.peer?.wired && port.peer.drawW > 0
    statuses[port.name] = {
      up: true,
      carrier,
      ...(carrier && { speed: slow ? '100F' : '1000F' }),
      statistics: { rx_bytes: port.rxBytes, tx_bytes: port.txBytes }
    }
  }
  return jsonSection('devices', statuses)
}

function poe({ ports, hardware }) {
  const statuses = {}
  let consumption = 0
  for (const port of ports) {
    const drawW = hasCarrier(port) ? (port.peer.drawW ?? 0) : 0
    consumption += drawW
    statuses[port.name] = drawW
      ? { mode: 'PoE+', status: 'Delivering power', consumption: drawW }
      : { mode: 'PoE+', status: 'Searching' }
  }
  return jsonSection('poe', {
    budget: hardware.poeBudgetW,
    consumption: round(consumption),
    ports: statuses
  })
}

function probe({ wan, random }, host) {
  const received = { up: 3, degraded: 2, down: 0 }[wan.state]
  const lossPct = Math.floor(((3 - received) / 3) * 100)
  const lines = [
    `@probe ${host}`,
    `3 packets transmitted, ${received} packets received, ${lossPct}% packet loss`
  ]
  if (received > 0) {
    const queuedMs = random.skewed(wan.state === 'degraded' ? 320 : 2, 0.5)
    const times = [0.9, 1, 1.2].map((k) =>
      round((wan.latencyMs + queuedMs) * k)
    )
    lines.push(`round-trip min/avg/max = ${times.join('/')} ms`)
  }
  return lines.join('\n') + '\n'
}

export function samples(world, device, probeHost) {
  return [
    ...device.networks.filter(({ up }) => up).map(clients),
    devices(device),
    device.hardware.poeBudgetW ? poe(device) : '',
    probeHost ? probe(world, probeHost) : ''
  ].join('')
}

/** Takes the lines that no earlier report carried. */
export function takeLog(device) {
  if (device.log.length === 0) return ''
  const name = device.logOverflowed ? 'log lost' : 'log'
  device.logOverflowed = false
  const log = device.log.splice(0).map(({ id, at, message }) => ({
    msg: message,
    id,
    time: at + device.clockErrorMs
  }))
  return jsonSection(name, { log })
}
