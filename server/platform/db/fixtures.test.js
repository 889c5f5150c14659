// scripts/make-fixture.js writes the fixtures. A failure here means that an
// upgrade would lose or change what people have.
import assert from 'node:assert/strict'
import { readdirSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { restoreBackup } from '#server/operations/backup/index.js'
import { emptyPlace } from '#server/testing/place.js'
import { withExistingDatabase } from './existing.js'
import {
  FIXTURES,
  FIXTURE_KEY,
  answersOf,
  placeOfFixture,
  unpack
} from './testing/fixture.js'

/** Later releases may add fields to an answer. */
function knownPart(value, recorded) {
  if (!value || !recorded || typeof value !== 'object') return value
  if (Array.isArray(value)) {
    return value.map((item, index) => knownPart(item, recorded[index]))
  }
  return Object.fromEntries(
    Object.keys(recorded).map((key) => [
      key,
      knownPart(value[key], recorded[key])
    ])
  )
}

/** 0.1.0 gave a site an undocumented list of what its controller lacks. `capabilities` says that now. */
function withCapabilities(key, value) {
  if (!value?.unserved) return value
  const { unserved, ...site } = value
  const able = ['filters', 'firewall', 'vpn'].map((name) => [
    name,
    !unserved.includes(`${name}.edit`)
  ])
  return { ...site, capabilities: Object.fromEntries(able) }
}

/** No answer shows this. Without it, a sync would read the history and add each network again. */
async function assertSyncGoesOn(db) {
  const sites = await db('polled_sites').whereNotNull('polledAt')
  const networks = await db('polled_wlans').join('ssids', 'ssids.id', 'ssidId')
  assert.deepEqual([sites.length, networks.length], [1, 2])
}

for (const version of readdirSync(FIXTURES)) {
  async function assertWhole(settings) {
    const { answers, ...asked } = JSON.parse(
      unpack(version, 'answers.json'),
      withCapabilities
    )
    const paths = Object.keys(answers)
    const given = await answersOf(settings, { ...asked, paths })
    for (const url of paths) {
      assert.deepEqual(
        { [url]: knownPart(given[url], answers[url]) },
        { [url]: answers[url] }
      )
    }
    await withExistingDatabase(settings, assertSyncGoesOn)
  }

  test(`the SQLite file of ${version} opens whole`, async (t) => {
    await assertWhole(await placeOfFixture(t, version))
  })

  test(`the backup of ${version} restores whole`, async (t) => {
    const { settings } = await emptyPlace(t)
    await restoreBackup(
      { ...settings, secretKey: FIXTURE_KEY },
      {
        file: path.join(FIXTURES, version, 'backup.age'),
        passphrase: FIXTURE_KEY
      }
    )
    await assertWhole(settings)
  })
}
