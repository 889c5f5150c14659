import { createSimulatedSite, createTransport } from './index.js'

const SMALL_OFFICE = {
  existingSsid: 'Office',
  devices: [
    { kind: 'router', name: 'Router' },
    { kind: 'switch', name: 'Switch' },
    { kind: 'wifi6', name: 'Front' },
    { kind: 'wifi7', name: 'Back' }
  ]
}

let sitesStarted = 0

/**
 * Does what an owner does: pastes the install line into each device of a new
 * simulated site, and adopts it. `api` is a signed-in client of the HTTP API
 * with `get` and `post`. Each device gets the `id` that the server gave it.
 */
export async function adoptSimulatedSite({
  api,
  siteId,
  clock = Date,
  adopt = true,
  keepAlive = true,
  ...options
}) {
  const { installLine } = await api.post(`/sites/${siteId}/enrolment`)
  const [, url, code] = /(https:\/\/[^\s']+)'? '?([\w-]+)'?$/.exec(installLine)
  const authority = await api.get('/authority.crt')
  const transport = createTransport({ url, authority, keepAlive })

  // Two sites with one seed would share their keys.
  const seed = ++sitesStarted
  const site = createSimulatedSite({ ...SMALL_OFFICE, seed, clock, ...options })
  site.use(transport)
  await site.enrol(code)

  for (const device of adopt ? site.devices : []) {
    const { mac: serial, name } = device
    const { id } = await api.post(`/sites/${siteId}/devices`, { serial, name })
    device.id = id
  }
  return { ...site, id: siteId, transport }
}
