// A second server, as on a box at a site, which the demo's server links to.
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import ssh2 from 'ssh2'
import {
  importSites,
  linkController
} from '#server/controllers/testing/link.js'
import { pairingCredentials } from '#server/link/on-site/testing/backend.js'
import { httpClient } from '#server/testing/http-client.js'
import { freePort } from '#server/testing/ports.js'
import { OWNER, runWithHistory } from './history.js'

const CLINIC = {
  site: {
    name: 'Riverside Clinic (simulated)',
    timezone: 'Europe/Dublin',
    country: 'IE'
  },
  ssids: [
    { name: 'Clinic Staff', security: 'wpa3', bands: ['2.4', '5'] },
    { name: 'Waiting Room', security: 'wpa2wpa3', bands: ['2.4', '5'] }
  ],
  world: {
    seed: 44,
    rhythm: 'office',
    wan: { address: '203.0.113.144', latencyMs: 12 },
    devices: [
      { kind: 'wifiRouter', name: 'Reception' },
      { kind: 'wifi6', name: 'Surgery' }
    ],
    clients: [
      { kind: 'laptop', count: 3, ssid: 'Clinic Staff' },
      { kind: 'cardReader', near: 'Reception', ssid: 'Clinic Staff' },
      { kind: 'guest', count: 4, ssid: 'Waiting Room' },
      { kind: 'printer', hostname: 'Label-Printer' }
    ]
  }
}

async function asOwner({ url }, work) {
  const { email, password } = OWNER
  const session = await httpClient(url).post('/auth/login', { email, password })
  const api = httpClient(url, session)
  const result = await work(api)
  await api.post('/auth/logout')
  return result
}

/** Adds a throw-away SSH key, and returns the file of its private half. */
async function addAdmin(api, controller, { dataDir }) {
  const pair = ssh2.utils.generateKeyPairSync('ed25519')
  const file = path.join(dataDir, 'demo-key')
  await writeFile(file, pair.private, { mode: 0o600 })
  await api.post(`/controllers/${controller.id}/ssh-keys`, {
    publicKey: pair.public,
    label: 'Demo laptop'
  })
  return file
}

export async function runLinkedController(backend) {
  const { settings } = backend.services
  const host = '127.0.0.1'
  const sshPort = await freePort()
  const { server, running } = await runWithHistory(
    {
      ...settings,
      dataDir: path.join(settings.dataDir, 'on-site'),
      host,
      port: 0,
      tlsHost: host,
      tlsPort: 0,
      sshPort
    },
    { plans: { CLINIC }, days: 7, storyOf: () => [] }
  )
  const credentials = await asOwner(server, pairingCredentials)
  const keyFile = await asOwner(backend, async (api) => {
    const { controller, sites } = await linkController(api, {
      name: 'Clinic controller',
      port: server.ports.controller,
      credentials
    })
    await importSites(api, controller, [sites[0].key])
    return addAdmin(api, controller, settings)
  })
  // Cookies ignore ports, so under the same host name one sign-in would end the other.
  const address = `http://localhost:${server.ports.people}`
  const hint = `Riverside Clinic runs on a linked controller. Its own pages, with the same sign-in: ${address}\nIts SSH console: ssh -i ${keyFile} -p ${sshPort} ${host}`
  return { hint, running }
}
