import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startBackend } from '#server/controllers/testing/backend.js'
import {
  importSites,
  linkController
} from '#server/controllers/testing/link.js'
import {
  isExchange,
  startGoBetween
} from '#server/link/backend/testing/go-between.js'
import { pairingCredentials } from '#server/link/on-site/testing/backend.js'
import { onlineDevice } from '#server/testing/equipment.js'
import { needsProgram } from '#server/testing/programs.js'
import { startTestServer } from '#server/testing/server.js'
import { adoptedDevice, advanceUntil } from '#agent/testing/site.js'
import { keyLine, newPublicKey } from './testing/keys.js'
import { startWithKeys } from './testing/linked.js'

const AUTHORIZED_KEYS = '/etc/dropbear/authorized_keys'

test('a key is stored rebuilt, labelled, once, and audited', async (t) => {
  const { owner, keysPath, controller } = await startWithKeys(t)
  const line = newPublicKey()
  const key = await owner.post(keysPath, {
    publicKey: ` ${line} admin@laptop\n`
  })
  assert.deepEqual(
    [key.publicKey, key.label, key.controllerId],
    [line, 'admin@laptop', controller.id]
  )
  const bare = await owner.post(keysPath, {
    publicKey: newPublicKey(),
    label: ' '
  })
  assert.equal(bare.label, 'ED25519 key')

  const offCurve = keyLine(
    'ecdsa-sha2-nistp256',
    'nistp256',
    Buffer.alloc(65, 4)
  )
  for (const [publicKey, message] of [
    [`${line} again`, /already here, as admin@laptop/],
    [`no-pty ${newPublicKey()}`, /Key options/],
    [offCurve, /damaged/],
    ['x'.repeat(20_000), /at most/],
    [undefined, /required/]
  ]) {
    const { status, body } = await owner.request('POST', keysPath, {
      publicKey
    })
    assert.equal(status, 422)
    assert.match(body.fields.publicKey, message)
  }

  await owner.put(`/ssh-keys/${key.id}`, { label: 'Laptop' })
  await owner.delete(`/ssh-keys/${bare.id}`)
  const { items } = await owner.get(keysPath)
  assert.deepEqual(
    items.map(({ label }) => label),
    ['Laptop']
  )
  const audit = await owner.get('/audit?action=sshKey&sort=at')
  assert.deepEqual(
    audit.items.map(({ action }) => action),
    ['sshKey.create', 'sshKey.create', 'sshKey.update', 'sshKey.delete']
  )
})

test('another product takes no keys', async (t) => {
  const { owner, addPlain } = await startBackend(t)
  const { path } = await addPlain()
  const { status, body } = await owner.request('POST', `${path}/ssh-keys`, {
    publicKey: newPublicKey()
  })
  assert.deepEqual([status, /Only .* Sitewave/.test(body.message)], [409, true])
})

test('a key waits out an outage, and says where it is and cannot be', async (t) => {
  const { owner, relay, keysPath, run, readConsole } = await startWithKeys(t, {
    before: ({ onSite, operator, simulated }) =>
      onlineDevice(onSite, operator, simulated, {
        hostname: 'no-dropbear',
        abilities: { bands: [], ssh: false }
      })
  })
  await run()
  assert.equal((await readConsole()).hostFingerprint, null)

  await relay.cut()
  const key = await owner.post(keysPath, { publicKey: newPublicKey() })
  assert.equal(key.deployment.applied, 0)
  await relay.restore()
  await run(60)

  const { applied, total, devices } = (await owner.get(`/ssh-keys/${key.id}`))
    .deployment
  assert.ok(applied > 0 && applied === total - 1, `${applied} of ${total}`)
  assert.equal(
    devices.find(({ name }) => name === 'no-dropbear').state,
    'unsupported'
  )
  assert.deepEqual((await readConsole()).keys, [
    { fingerprint: key.fingerprint, lastUsedAt: null }
  ])
})

test(
  'the real agent holds a key only while its site is linked and the key is listed',
  needsProgram('busybox'),
  async (t) => {
    const {
      clock,
      server,
      device,
      owner: operator,
      site
    } = await adoptedDevice(t)
    const ownLine = `${newPublicKey()} own\n`
    device.files.write(AUTHORIZED_KEYS, ownLine)
    const backend = await startTestServer({ clock })
    t.after(() => backend.close())
    const owner = await backend.signUp()
    const { controller } = await linkController(owner, {
      port: server.settings.tlsPort,
      credentials: await pairingCredentials(operator)
    })
    const add = (label) =>
      owner.post(`/controllers/${controller.id}/ssh-keys`, {
        publicKey: newPublicKey(),
        label
      })
    const sync = () => backend.services.controllers.sync(controller.id)
    const holds = (text) =>
      advanceUntil(
        device,
        async () => {
          await sync()
          return device.files.read(AUTHORIZED_KEYS) === ownLine + text
        },
        120
      )

    // Added before the import, to a site whose configuration was never touched.
    const first = await add('Laptop $(reboot)')
    await importSites(owner, controller, [site.split('/').at(-1)])
    await holds(`${first.publicKey} Laptop_reboot_ #sitewave\n`)

    const second = await add('Desktop')
    await owner.delete(`/ssh-keys/${first.id}`)
    await holds(`${second.publicKey} Desktop #sitewave\n`)

    // While no exchange gets through, and so no new version of the site's configuration.
    const goBetween = await startGoBetween(t, server)
    goBetween.handle = (request, pass) =>
      isExchange(request) ? { status: 500 } : pass()
    await owner.put(`/controllers/${controller.id}`, { port: goBetween.port })
    await owner.delete(`/ssh-keys/${second.id}`)
    await holds('')
    goBetween.handle = null
    const third = await add('Tablet')
    await holds(`${third.publicKey} Tablet #sitewave\n`)

    await operator.delete('/server/link')
    await holds('')
  }
)

test('the keys that an owner added leave with them', async (t) => {
  const { backend, owner, keysPath, addKey, sync, readConsole } =
    await startWithKeys(t)
  const leaver = await backend.addMember(owner, 'owner', [])
  await leaver.post(keysPath, { publicKey: newPublicKey(), label: 'Theirs' })
  const kept = await addKey(newPublicKey(), 'Ours')
  assert.equal((await readConsole()).keys.length, 2)

  const { id } = await leaver.get('/me')
  await owner.delete(`/accounts/${owner.accountId}/members/${id}`)
  await sync()
  assert.deepEqual(
    (await readConsole()).keys.map(({ fingerprint }) => fingerprint),
    [kept.fingerprint]
  )
  const { items } = await owner.get('/audit?action=sshKey.delete')
  assert.deepEqual(
    items.map(({ target }) => target),
    ['Theirs']
  )
})
