import { setTimeout as sleep } from 'node:timers/promises'
import { createAgent } from './agent/index.js'
import { addClient } from './world/clients.js'
import * as incidents from './world/incidents.js'
import { createWorld } from './world/index.js'
import { SECOND } from './world/time.js'

export { createTransport } from './agent/transport.js'

const REPORT_EVERY_MS = 10 * SECOND

/** A site's equipment and clients, with an agent on each device. See docs/maintainers/simulator.md. */
export function createSimulatedSite({ clock, existingSsid, ...options }) {
  const world = createWorld({ ...options, start: clock.now() })
  const agents = world.devices.map((device) =>
    createAgent(world, device, { clock, existingSsid })
  )
  world.advanceTo(world.now())
  let transport = null

  /** Lives through the time that the clock has moved, and queues the reports. */
  function takeReports(everyMs = REPORT_EVERY_MS) {
    const now = clock.now()
    while (world.now() < now) {
      world.advanceTo(Math.min(now, world.now() + everyMs))
      for (const agent of agents) agent.takeReport()
    }
  }

  async function catchUp(everyMs) {
    takeReports(everyMs)
    await Promise.all(agents.map((agent) => agent.send(transport)))
  }

  async function keepReporting(agent, { signal, onError, firstInMs }) {
    let dueAt = clock.now() + firstInMs()
    while (!signal?.aborted) {
      await sleep(Math.max(0, dueAt - clock.now()), null, { signal })
      // Devices that report together share one step of the world.
      if (clock.now() - world.now() > SECOND) world.advanceTo(clock.now())
      agent.takeReport()
      const reply = await agent.send(transport).catch(onError)
      dueAt = reply?.next
        ? clock.now() + reply.next * SECOND
        : Math.max(dueAt + REPORT_EVERY_MS, clock.now())
    }
  }

  return {
    world,
    devices: world.devices,
    clients: world.clients,
    device: world.device,
    client: world.client,
    addClient: (options = {}) => addClient(world, options),
    stage: Object.fromEntries(
      Object.entries(incidents).map(([name, incident]) => [
        name,
        (...args) => incident(world, ...args)
      ])
    ),

    /** Chooses how messages reach the server: anything with `post(path, text)`. */
    use(chosen) {
      transport = chosen
    },
    async enrol(code) {
      for (const agent of agents) await agent.enrol(transport, code)
    },
    catchUp,

    /** Moves a settable clock on, and reports to the server every 10 s of it. */
    async step(seconds = 10) {
      for (let left = seconds * SECOND; left > 0; left -= REPORT_EVERY_MS) {
        clock.advance(Math.min(left, REPORT_EVERY_MS))
        await catchUp()
      }
    },

    /** Like `step`, but quicker: all the reports are sent at the end. */
    async skip(seconds) {
      clock.advance(seconds * SECOND)
      await catchUp()
    },

    /** Reports at real pace, each device on its own timer, until `signal` aborts. */
    async run({ signal, onError, firstInMs = () => REPORT_EVERY_MS }) {
      const loops = agents.map((agent) =>
        keepReporting(agent, { signal, onError, firstInMs })
      )
      for (const { reason } of await Promise.allSettled(loops)) {
        if (reason && reason.name !== 'AbortError') throw reason
      }
    }
  }
}
