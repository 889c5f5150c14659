// The throw-away server with its one site, seen only through the HTTP API.
import { randomBytes } from 'node:crypto'
import { startTestServer } from '#server/testing/server.js'
import { waitFor } from './wait.js'

export const newPassword = () => randomBytes(12).toString('hex')

const portOf = (url) => new URL(url).port || 443

export const startServer = ({ listen, port, url }) =>
  startTestServer({
    tlsHost: listen,
    tlsPort: port ?? (url ? portOf(url) : 0),
    deviceUrl: url
  })

export async function createSite(server, { country, mac }) {
  // The server may be open to the LAN, so the tests' usual password will not do.
  const api = await server.signUp({ name: 'Owner', password: newPassword() })
  const { id } = await api.addSite({ name: 'Check', timezone: 'UTC', country })
  const path = `/sites/${id}`
  const clientPath = `${path}/clients/${mac}`

  /** Null until the site has seen the station. */
  async function client() {
    const { status, body } = await api.request('GET', clientPath)
    return status === 200 ? body : null
  }

  /** Oldest first. */
  async function eventsOf(subject) {
    const { items } = await api.get(`${subject}/events?range=24h&limit=1000`)
    return items.reverse()
  }

  async function device() {
    const [first] = (await api.get(`${path}/devices`)).items
    if (!first) throw new Error('The site has no device')
    return api.get(`/devices/${first.id}`)
  }

  return {
    api,
    path,
    clientPath,
    devicePort: portOf(server.deviceUrl),
    client,
    device,
    eventsOf,
    clientEvents: async () => ((await client()) ? eventsOf(clientPath) : []),

    async nextReport() {
      const { lastContactAt } = await device()
      await waitFor(
        "the device's next report",
        async () => (await device()).lastContactAt > lastContactAt
      )
    },

    /** The first may have been on its way already. */
    async catchUp() {
      await this.nextReport()
      await this.nextReport()
    }
  }
}
