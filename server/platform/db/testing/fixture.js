// A fixture is one release's data: its SQLite file, a backup, and what the API answered.
import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { gunzipSync } from 'node:zlib'
import { createApi } from '#server/app.js'
import { sqliteFile } from '#server/platform/db/open.js'
import { notFound } from '#server/platform/http/errors.js'
import { readSettings } from '#server/platform/settings.js'
import { createServices } from '#server/services.js'
import { emptyPlace } from '#server/testing/place.js'

export const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url))
export const FIXTURE_KEY = 'this key protects only test data'

const ADDRESS = 'https://wifi.example'

export const unpack = (version, name) =>
  gunzipSync(readFileSync(path.join(FIXTURES, version, `${name}.gz`)))

/** The settings of a data folder that holds a copy of that release's SQLite file. */
export async function placeOfFixture(t, version) {
  const { settings } = await emptyPlace(t, { sqlite: true })
  writeFileSync(sqliteFile(settings.dataDir), unpack(version, 'sitewave.db'))
  return settings
}

/** Opens no port and calls no controller, since a fixture's are long gone. */
export async function answersOf(place, { now, token, paths }) {
  const settings = readSettings(
    { ...place, secretKey: FIXTURE_KEY, logLevel: 'error' },
    {}
  )
  const services = await createServices(settings, { clock: { now: () => now } })
  // Housekeeping would change the answers halfway.
  await services.jobs.close()
  services.controllers.withSession = () => Promise.reject(notFound())
  services.urls = { lan: ADDRESS, device: ADDRESS, public: ADDRESS }
  const app = await createApi(services)
  const headers = { authorization: `Bearer ${token}` }
  const answers = {}
  try {
    for (const url of paths) {
      const { statusCode, body } = await app.inject({ url, headers })
      if (statusCode !== 200) answers[url] = statusCode
      else answers[url] = /^[{[]/.test(body) ? JSON.parse(body) : body
    }
    return answers
  } finally {
    await app.close()
    await services.close()
  }
}
