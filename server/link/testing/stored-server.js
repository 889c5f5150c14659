import { writeFileSync } from 'node:fs'
import { gunzipSync } from 'node:zlib'
import { restoreBackup } from '#server/operations/backup/index.js'
import { sqliteFile } from '#server/platform/db/open.js'
import { FIXTURE_KEY } from '#server/platform/db/testing/fixture.js'
import { emptyPlace } from '#server/testing/place.js'
import { startTestServer } from '#server/testing/server.js'

/** A test server on the data of an earlier release: a gzipped SQLite `database`, or a `backup` file. */
export async function startStoredServer(t, { database, backup, ...options }) {
  const started = []
  t.after(() => started[0]?.close())
  const { settings } = await emptyPlace(t, { sqlite: Boolean(database) })
  if (database) {
    writeFileSync(sqliteFile(settings.dataDir), gunzipSync(database))
  } else {
    await restoreBackup(
      { ...settings, secretKey: options.secretKey },
      { file: backup, passphrase: FIXTURE_KEY }
    )
  }
  started.push(await startTestServer({ ...settings, ...options }))
  return started[0]
}
