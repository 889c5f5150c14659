// The real server, for a Jest test that cannot import it. Sends its address, then
// follows the test's orders.
import { httpClient } from '../../../server/testing/http-client.js'
import { startTestServer } from '../../../server/testing/server.js'
import { adoptSimulatedSite } from '../../../simulator/adopt.js'

let aheadMs = 0
const server = await startTestServer({
  clock: { now: () => Date.now() + aheadMs }
})
const stopped = new AbortController()
process.on('disconnect', () => {
  stopped.abort()
  server.close().then(() => process.exit())
})
process.send(server.url)

const ORDERS = {
  async plugIn({ token, siteId }) {
    const site = await adoptSimulatedSite({
      api: httpClient(server.url, { token }),
      siteId,
      adopt: false,
      existingSsid: 'Office',
      devices: [{ kind: 'wifi6', name: 'Front' }]
    })
    site.stage.join(site.addClient({ kind: 'till', near: 'Front' }))
    site.run({
      signal: stopped.signal,
      onError: console.error,
      firstInMs: () => 0
    })
  },

  async setClock({ time }) {
    aheadMs = time - Date.now()
    await server.services.jobs.run('schedules.log')
  }
}

process.on('message', async ({ order, ...details }) => {
  await ORDERS[order](details)
  process.send('done')
})
