import { fromOtherEnd, interfaceTraffic } from './counters.js'

const sameName = (items, item) => items?.find(({ name }) => name === item.name)

export function noteContact(state, { step, occurrences }) {
  if (step.isFirst || !step.watched) state.onlineSince = step.at
  if (step.isFirst) {
    state.firstAt = step.at
    occurrences.push({ kind: 'online', at: step.at })
    return
  }
  if (!step.watched) {
    const { previousAt: silentSince, restarted } = step
    occurrences.push({ kind: 'offline', at: silentSince })
    occurrences.push({ kind: 'online', at: step.at, silentSince, restarted })
  }
  if (step.restarted) occurrences.push({ kind: 'restart', at: step.from })
}

export function trackClock(state, lacksClock, { step, occurrences }) {
  if (lacksClock === undefined) return
  if (lacksClock && !state.lacksClock)
    occurrences.push({ kind: 'deploy', at: step.at, outcome: 'noClock' })
  state.lacksClock = lacksClock
}

const lifetimeBytes = (port) => (port.rxCounter ?? 0) + (port.txCounter ?? 0)

/** A switch does not name its uplink, but that port carries the traffic of all the others. */
function uplinkOf(ports) {
  return ports.reduce(
    (busiest, port) =>
      lifetimeBytes(port) > lifetimeBytes(busiest) ? port : busiest,
    ports[0]
  )
}

/** Returns the traffic of the uplink, and of each client that has a port to itself. */
export function trackPorts(state, ports, { step, occurrences }) {
  if (!ports) return { portClients: [] }
  const previous = state.ports
  const trafficOf = (port) =>
    interfaceTraffic(sameName(previous, port), port, step)
  for (const port of ports) {
    const before = sameName(previous, port)
    const { name, up, speedMbps } = port
    if (before && (before.up !== up || before.speedMbps !== speedMbps)) {
      const { clientMac } = before
      occurrences.push({
        kind: 'link',
        at: step.at,
        port: name,
        up,
        speedMbps,
        clientMac
      })
    }
  }
  state.ports = ports
  const uplink = uplinkOf(ports)
  return {
    uplink: uplink && trafficOf(uplink),
    portClients: ports
      .filter((port) => port.clientMac)
      .map((port) => ({
        mac: port.clientMac,
        ...fromOtherEnd(trafficOf(port))
      }))
  }
}
