// Plants a secret of every kind, uses and misuses them, and then looks for them everywhere.
import assert from 'node:assert/strict'
import { readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { omitSecrets } from '#rules/secrets.js'
import { contentsOf } from './operations/backup/testing/contents.js'
import { readValue } from './platform/db/values.js'
import { readDataKey } from './platform/db/vault.js'
import { enrolmentCode, testDevice } from './drivers/openwrt/testing/caller.js'
import { WIFI_PASSWORD as OWNERS_WIFI } from './drivers/openwrt/testing/output.js'
import { anEstate } from './drivers/unifi/testing/estate.js'
import {
  linkToken,
  pairingCredentials
} from './link/on-site/testing/backend.js'
import { VPN_KEY, WIFI_PASSWORD } from './network/testing/every-resource.js'
import { createLog } from './platform/log.js'
import { startInstallation } from './testing/installation.js'
import { readablePaths } from './testing/readings.js'
import { PASSWORD } from './testing/server.js'
import { until } from './testing/until.js'

const WRONG_PASSWORD = 'a password for somewhere else'
const LINKED_WIFI = 'sent to the box on site'
const UNIFI_WIFI = anEstate(1)[0].wlans[0].x_passphrase

/** A line from the private part of its PEM. */
async function hostKeyOf({ services: { db, vault } }) {
  const sealed = await until(() => readValue(db, 'sshHostKey'))
  return vault.open(sealed).split('\n')[4]
}

async function plantSecrets(installation) {
  const { backend, onSite, owner, viewer, own, site, unifi, clock, run } =
    installation
  const { db, vault } = backend.services
  const account = `/accounts/${owner.accountId}`
  const tokenIn = ({ url }) => new URL(url).hash.slice(1)

  const code = await enrolmentCode(owner, own)
  const device = testDevice(backend, clock, '02:10:00:00:00:01')
  await device.enrol(code)
  await owner.post(`/sites/${own.id}/devices`, { serial: device.serial })
  await device.report()
  const ssid = await owner.post(`/sites/${site.id}/ssids`, {
    name: 'Linked',
    password: LINKED_WIFI
  })
  await owner.post(`/ssids/${ssid.id}/deploy`)
  await run()
  const { credentials } = await db('controllers')
    .where({ product: 'sitewave' })
    .first()

  return {
    PASSWORD,
    WRONG_PASSWORD,
    WIFI_PASSWORD,
    LINKED_WIFI,
    OWNERS_WIFI,
    VPN_KEY,
    UNIFI_WIFI,
    signIn: owner.token,
    apiToken: (await owner.post('/me/tokens', { label: 'Script' })).token,
    invite: tokenIn(await owner.post(`${account}/invites`, { role: 'owner' })),
    reset: tokenIn(
      await owner.post(`${account}/members/${viewer.user.id}/reset-link`)
    ),
    installCode: code,
    deviceKey: device.envelope.key,
    unifiKey: unifi.credentials.apiKey,
    tokenForSite: JSON.parse(vault.open(credentials)).token,
    tokenOfBackend: await linkToken(backend, owner),
    pairingCode: (await pairingCredentials(owner)).pairingCode,
    authorityKey: JSON.parse(vault.open(await readValue(db, 'authority'))).key
      .d,
    sshHostKey: await hostKeyOf(onSite),
    dataKey: await readDataKey(db, backend.settings),
    secretKey: readFileSync(
      path.join(backend.settings.dataDir, 'secret.key'),
      'utf8'
    ).trim()
  }
}

/** Refusals and failures are where secrets slip into logs. Returns what the callers were told. */
async function provokeErrors({ backend, owner, own }) {
  const { db } = backend.services
  const ssids = `/sites/${own.id}/ssids`
  const replies = [
    await owner.request('POST', '/auth/login', {
      email: owner.email,
      password: WRONG_PASSWORD
    }),
    await owner.request('POST', ssids, {
      name: 'Bad',
      password: `${WIFI_PASSWORD}\n`
    }),
    await owner.request('GET', `/nowhere?token=${owner.token}`)
  ]
  await db.schema.renameTable('audit_events', 'away')
  replies.push(
    await owner.request('POST', ssids, {
      name: 'Lost',
      password: WIFI_PASSWORD
    })
  )
  await db.schema.renameTable('away', 'audit_events')
  assert.deepEqual(
    replies.map(({ status }) => status),
    [401, 422, 404, 500]
  )
  return replies.map(({ body }) => body)
}

async function repliesTo(api, db) {
  const replies = {}
  for (const url of await readablePaths(db)) {
    for (const asked of [url, `${url}?format=csv`]) {
      replies[asked] = (await api.request('GET', asked)).body
    }
  }
  return replies
}

async function storedBy(name, server) {
  await server.stop()
  const { dataDir } = server.settings
  const places = {}
  for (const file of readdirSync(dataDir)) {
    if (file === 'secret.key') continue
    places[`${name} ${file}`] = readFileSync(path.join(dataDir, file), 'latin1')
  }
  for (const [table, rows] of Object.entries(
    await contentsOf(server.settings)
  )) {
    places[`${name} table ${table}`] = rows.join()
  }
  return places
}

const spellingsOf = (secret) => [
  secret,
  encodeURIComponent(secret),
  Buffer.from(secret).toString('base64').slice(0, -4),
  Buffer.from(secret).toString('hex'),
  [...Buffer.from(secret)].join()
]

const leaksIn = (places, secrets) =>
  Object.entries(secrets).flatMap(([kind, secret]) =>
    Object.keys(places)
      .filter((place) =>
        spellingsOf(secret).some((text) => places[place].includes(text))
      )
      .map((place) => `${kind} in ${place}`)
  )

test("no secret reaches a log, an audit row, a viewer, the app's offline cache or a database file", async (t) => {
  let logged = ''
  const log = createLog('debug', { write: (line) => (logged += line) })
  const installation = await startInstallation(t, { log })
  const { backend, onSite, owner, viewer } = installation
  const secrets = await plantSecrets(installation)
  const errors = await provokeErrors(installation)
  const toOwner = await repliesTo(owner, backend.services.db)

  // The search does find what is there.
  assert.deepEqual(leaksIn({ replies: JSON.stringify(toOwner) }, secrets), [
    'WIFI_PASSWORD in replies',
    'LINKED_WIFI in replies',
    'VPN_KEY in replies',
    'UNIFI_WIFI in replies'
  ])
  assert.match(logged, /"level":"error".*Request failed/)

  const places = {
    errors: JSON.stringify(errors),
    'replies to a viewer': JSON.stringify(
      await repliesTo(viewer, backend.services.db)
    ),
    'whatever the app could keep': JSON.stringify(toOwner, omitSecrets),
    ...(await storedBy('backend', backend)),
    ...(await storedBy('on site', onSite)),
    log: logged
  }
  assert.deepEqual(leaksIn(places, secrets), [])
})
