// The real server, for a Jest test that cannot import it. Sends its address, then
// plugs a simulated access point into the site that the test names.
import { once } from 'node:events'
import { httpClient } from '../../../server/testing/http-client.js'
import { startTestServer } from '../../../server/testing/server.js'
import { adoptSimulatedSite } from '../../../simulator/adopt.js'

const server = await startTestServer()
const stopped = new AbortController()
process.on('disconnect', () => {
  stopped.abort()
  server.close().then(() => process.exit())
})
process.send(server.url)

const [{ token, siteId }] = await once(process, 'message')
const site = await adoptSimulatedSite({
  api: httpClient(server.url, { token }),
  siteId,
  adopt: false,
  existingSsid: 'Office',
  devices: [{ kind: 'wifi6', name: 'Front' }]
})
site.stage.join(site.addClient({ kind: 'till', near: 'Front' }))
process.send('plugged in')
await site.run({
  signal: stopped.signal,
  onError: console.error,
  firstInMs: () => 0
})
