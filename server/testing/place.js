import { mkdtempSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { createTestDatabase } from './database.js'

export function scratchFolder(t) {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'sitewave-test-'))
  t.after(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

/** An empty data folder and database, as `settings` and as a command's `env`. */
export async function emptyPlace(t, { sqlite } = {}) {
  const dataDir = scratchFolder(t)
  const database = sqlite ? null : await createTestDatabase()
  t.after(() => database?.drop())
  const databaseUrl = database?.url
  return {
    settings: { dataDir, databaseUrl },
    env: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl }
  }
}

/** The environment with which a command works on a test server's data. */
export const envOf = ({ settings }) => ({
  DATA_DIR: settings.dataDir,
  DATABASE_URL: settings.databaseUrl
})
