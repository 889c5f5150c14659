// Writes this version's data fixture, which every later release must open whole.
// Run it once for each release, and never again for a version that is out.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { gzipSync } from 'node:zlib'
import { restoreBackup, writeBackup } from '#server/operations/backup/index.js'
import { withExistingDatabase } from '#server/platform/db/existing.js'
import { sqliteFile } from '#server/platform/db/open.js'
import {
  FIXTURES,
  FIXTURE_KEY,
  answersOf
} from '#server/platform/db/testing/fixture.js'
import { VERSION } from '#server/platform/settings.js'
import { startInstallation } from '#server/testing/installation.js'
import { emptyPlace } from '#server/testing/place.js'
import { readablePaths } from '#server/testing/readings.js'
import { withCleanUp } from './support/clean-up.js'

const folder = path.join(FIXTURES, VERSION)
const save = (name, content) =>
  writeFileSync(path.join(folder, `${name}.gz`), gzipSync(content))

async function makeFixture(t) {
  const { backend, owner, clock } = await startInstallation(t)
  await backend.stop()
  rmSync(folder, { recursive: true, force: true })
  mkdirSync(folder, { recursive: true })
  const backup = {
    file: path.join(folder, 'backup.age'),
    passphrase: FIXTURE_KEY
  }
  await writeBackup(backend.settings, backup)

  const { settings } = await emptyPlace(t, { sqlite: true })
  await restoreBackup({ ...settings, secretKey: FIXTURE_KEY }, backup)
  save('sitewave.db', readFileSync(sqliteFile(settings.dataDir)))

  const paths = await withExistingDatabase(settings, readablePaths)
  const asked = { now: clock.now(), token: owner.token }
  const answers = await answersOf(settings, {
    ...asked,
    paths: [...paths, '/authority.crt']
  })
  const given = Object.entries(answers).filter(
    ([, body]) => typeof body !== 'number'
  )
  save(
    'answers.json',
    JSON.stringify({ ...asked, answers: Object.fromEntries(given) })
  )
  console.log(`Wrote ${folder}, with ${given.length} answers.`)
}

await withCleanUp(makeFixture)
