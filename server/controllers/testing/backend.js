import { manualClock, startTestServer } from '#server/testing/server.js'
import { importSites, linkController } from './link.js'
import {
  API_KEY,
  plainDriver,
  startPlainController
} from './plain-controller.js'

/** A server that also knows the plain driver, with its operator signed in. */
export async function startBackend(t, driverChanges) {
  const clock = manualClock()
  const server = await startTestServer({ clock })
  t.after(() => server.close())
  server.services.controllers.drivers.unshift({
    ...plainDriver,
    ...driverChanges
  })
  const owner = await server.signUp()

  /** A new plain controller, linked and with its first site imported. */
  async function addPlain(fields) {
    const plain = await startPlainController(t)
    const { controller } = await linkController(owner, {
      port: plain.port,
      credentials: { apiKey: API_KEY },
      ...fields
    })
    const [site] = await importSites(owner, controller, ['shop'])
    const path = `/controllers/${controller.id}`
    const read = () => owner.get(path)
    const sync = () =>
      server.services.controllers.sync(controller.id).then(read)
    return { plain, controller, site, path, read, sync }
  }

  return { clock, server, owner, addPlain }
}
