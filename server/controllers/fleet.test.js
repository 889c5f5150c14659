import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newPublicKey } from '#server/link/ssh/testing/keys.js'
import { manualClock, startTestServer } from '#server/testing/server.js'

test('a revoked SSH key leaves the cached configuration within 20 s, with no new version', async (t) => {
  const clock = manualClock()
  const server = await startTestServer({ clock })
  t.after(() => server.close())
  const { db, fleet } = server.services
  const { id } = await (await server.signUp()).addSite()
  await db('sites').where({ id }).update({ managedFrom: 'hq.test' })
  const publicKey = newPublicKey()
  await db('console_keys').insert({
    fingerprint: 'a',
    label: 'Laptop',
    publicKey
  })
  const site = await db('sites').where({ id }).first()

  const revision = await fleet.revisionOf(site)
  const before = await fleet.configurationOf(site)
  assert.deepEqual(before.sshKeys, [`${publicKey} Laptop`])
  clock.advance(20_000)
  assert.equal(await fleet.configurationOf(site), before)
  assert.equal(await fleet.revisionOf(site), revision)

  await db('console_keys').delete()
  clock.advance(20_000)
  assert.notEqual(await fleet.revisionOf(site), revision)
  const { version, sshKeys } = await fleet.configurationOf(site)
  assert.deepEqual([version, sshKeys], [before.version, []])
})
