// The real server, for a Jest test that cannot import it. Sends its address, then
// answers the test's orders. Its clock moves only when one of them says so.
import { httpClient } from '../../../server/testing/http-client.js'
import { freePort } from '../../../server/testing/ports.js'
import { manualClock, startTestServer } from '../../../server/testing/server.js'
import { adoptSimulatedSite } from '../../../simulator/adopt.js'

const clock = manualClock(Date.now())
const server = await startTestServer({ clock })
process.on('disconnect', () => server.close().then(() => process.exit()))
process.send(server.url)

let site
const ORDERS = {
  freePort,

  async plugIn({ token, siteId }) {
    site = await adoptSimulatedSite({
      api: httpClient(server.url, { token }),
      siteId,
      clock,
      adopt: false,
      existingSsid: 'Office',
      devices: [{ kind: 'wifi6', name: 'Front' }]
    })
    site.stage.join(site.addClient({ kind: 'till', near: 'Front' }))
  },

  step: ({ seconds }) => site.step(seconds),

  async setClock({ time }) {
    clock.set(time)
    await server.services.jobs.run('schedules.log')
  }
}

process.on('message', async ({ order, ...details }) => {
  process.send({ result: await ORDERS[order](details) })
})
