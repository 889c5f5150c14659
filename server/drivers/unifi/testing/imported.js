import {
  importSites,
  linkController
} from '#server/controllers/testing/link.js'
import { usePolledDriver } from '#server/controllers/testing/polled.js'
import { manualClock, startTestServer } from '#server/testing/server.js'
import { driver } from '../index.js'
import { isWrite } from './endpoints.js'
import { startUnifi } from './stand-in.js'

/**
 * A server that has imported the stand-in's first `importCount` sites.
 * `before(unifi, clock)` may change the stand-in first.
 */
export async function startImported(t, options = {}) {
  const { before, credentials, allowChanges, importCount = 1, log } = options
  const clock = manualClock()
  const theirClock = { now: () => clock.now() + (options.aheadMs ?? 0) }
  const server = await startTestServer({ clock, log })
  t.after(() => server.close())
  usePolledDriver(server, driver)
  const unifi = await startUnifi({
    historyHours: 0,
    ...options,
    clock: theirClock
  })
  t.after(() => unifi.close())
  before?.(unifi, clock)

  const owner = await server.signUp()
  const { controller, sites: offered } = await linkController(owner, {
    port: unifi.port,
    credentials: credentials ?? unifi.credentials
  })
  const controllerPath = `/controllers/${controller.id}`
  if (allowChanges) await owner.put(controllerPath, { allowChanges })
  const keys = offered.slice(0, importCount).map(({ key }) => key)
  const sites = await importSites(owner, controller, keys)
  const path = `/sites/${sites[0].id}`
  const sync = () => server.services.controllers.sync(controller.id)
  await sync()

  const list = async (name) => (await owner.get(`${path}/${name}`)).items
  const find = (name, key) => async (value) =>
    (await list(name)).find((item) => item[key] === value)

  return {
    ...{ clock, server, unifi, owner, sites, path, controllerPath, sync, list },
    cafe: unifi.sites[0],
    device: find('devices', 'serial'),
    client: find('clients', 'mac'),
    ssid: find('ssids', 'name'),
    controller: () => owner.get(controllerPath),
    writes: () => unifi.requests.filter(isWrite),
    /** Lets `times` polls pass, 30 s apart. */
    async poll(times = 1) {
      for (let done = 0; done < times; done++) {
        await sync()
        clock.advance(30_000)
        await sync()
      }
    },
    /** The oldest first. */
    async eventsOf(mac) {
      return (await list(`clients/${mac}/events?range=7d&limit=200`)).reverse()
    },
    totalsOf: async (subject, range = '1h') =>
      (await owner.get(`${subject}/telemetry?range=${range}`)).totals
  }
}
