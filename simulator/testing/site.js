import { manualClock, startTestServer } from '#server/testing/server.js'
import { adoptSimulatedSite } from '../adopt.js'

/**
 * A test server with a manual clock, an owner, and one adopted simulated site
 * that has been reporting for half a minute. Closed when `test` ends.
 */
export async function startSimulation(test, { log, ...options } = {}) {
  const clock = manualClock()
  const server = await startTestServer({ clock, log })
  test.after(() => server.close())
  const owner = await server.signUp({ name: 'Site owner' })
  const { id: siteId } = await owner.addSite()
  const site = await adoptSimulatedSite({
    api: owner,
    siteId,
    clock,
    ...options
  })
  await site.step(30)

  const pathOf = (subject) => {
    if (subject === site) return `/sites/${siteId}`
    if (subject.id) return `/devices/${subject.id}`
    return `/sites/${siteId}/clients/${subject.mac}`
  }
  /** Reads `part` of the site, a simulated device or a simulated client. */
  const read = (subject, part = '') => owner.get(pathOf(subject) + part)

  return {
    clock,
    server,
    owner,
    site,
    pathOf,
    read,

    /** Oldest first. */
    async eventsOf(subject, type = '') {
      const filter = type && `&type=${type}`
      const page = await read(subject, `/events?range=24h&limit=200${filter}`)
      return page.items.toReversed()
    },

    async bytesOf(subject) {
      await server.services.series.foldAll()
      const { totals } = await read(subject, '/telemetry?range=24h')
      return { rxBytes: totals.rxBytes, txBytes: totals.txBytes }
    },

    async deploy(fields) {
      const ssid = await owner.post(`/sites/${siteId}/ssids`, {
        password: 'open sesame',
        ...fields
      })
      return owner.post(`/ssids/${ssid.id}/deploy`)
    }
  }
}
