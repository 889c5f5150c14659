// The least that a controller and its driver can be, for testing what stands above drivers.
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import https from 'node:https'
import {
  createAuthority,
  issueCertificate
} from '#server/platform/tls/authority.js'
import { declareCapabilities } from '#server/contracts/capabilities.js'
import { credentialsRefused, throttled, unreachable } from '../failures.js'
import { freePort } from '#server/testing/ports.js'

export const API_KEY = 'the right key'

const newCertificate = async () =>
  issueCertificate(await createAuthority(), ['plain.test'])

export const plainDriver = {
  product: 'plain',
  label: 'Plain',
  pins: 'certificate',
  syncEveryMs: 5000,
  capabilities: () =>
    declareCapabilities({ startsReadOnly: true, filters: true }),
  limits: ({ allowChanges }) =>
    allowChanges ? {} : { 'wifi.edit': 'Plain is read-only' },

  async recognise(connection) {
    const { json } = await connection.request('/plain')
    return json?.plain ? { credentials: ['apiKey'] } : null
  },

  open({ connection, credentials }) {
    async function get(path, signal) {
      const headers = { authorization: credentials.apiKey }
      const { status, json } = await connection.request(path, {
        headers,
        signal
      })
      if (status === 401) throw credentialsRefused('The key was refused')
      if (status === 429) throw throttled()
      if (status !== 200) throw unreachable('It is starting.')
      return json
    }
    return {
      describe: () => get('/describe'),
      listSites: () => get('/sites'),
      sync: ({ sites, signal }) =>
        get(`/sync?${sites.map((site) => site.remoteKey).sort()}`, signal),
      release: () => get('/release')
    }
  }
}

/**
 * Serves on loopback until the test ends. Set `intercept(request, response)`,
 * returning true, to answer otherwise. `requests` lists what it was sent.
 */
export async function startPlainController(t) {
  const plain = {
    apiKey: API_KEY,
    identity: randomUUID(),
    version: '1.0',
    sites: [
      { key: 'shop', name: 'Shop', timezone: 'Europe/Oslo', country: 'NO' },
      { key: 'depot', name: 'Depot' }
    ],
    requests: [],
    syncs: () => plain.requests.filter(({ url }) => url.startsWith('/sync'))
  }

  function answer(request, response) {
    const { url, headers } = request
    plain.requests.push({ url, credential: headers.authorization })
    if (plain.intercept?.(request, response)) return
    if (url === '/plain') return response.end('{"plain":true}')
    if (headers.authorization !== plain.apiKey) {
      return response.writeHead(headers.authorization ? 401 : 404).end()
    }
    const { identity, version, sites } = plain
    const bodies = { '/describe': { identity, version }, '/sites': sites }
    response.end(JSON.stringify(bodies[url] ?? {}))
  }

  const server = https.createServer(await newCertificate(), answer)
  plain.start = async (port = plain.port) => {
    await once(server.listen(port, '127.0.0.1'), 'listening')
    plain.port = server.address().port
  }
  plain.stop = async () => {
    const closed = once(server.close(), 'close')
    server.closeAllConnections()
    await closed
  }
  plain.replaceCertificate = async () => {
    await plain.stop()
    server.setSecureContext(await newCertificate())
    await plain.start()
  }
  await plain.start(await freePort())
  t.after(() => server.listening && plain.stop())
  return plain
}
