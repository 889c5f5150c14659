import assert from 'node:assert/strict'
import { readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { connect } from '#server/platform/db/open.js'
import {
  FIXTURES,
  placeOfFixture
} from '#server/platform/db/testing/fixture.js'
import { openDatabase } from '#server/platform/db/upgrade.js'
import { resources } from '#server/network/index.js'
import { FORMAT } from './protocol.js'

const CROSSING = [
  ...resources.map(({ table }) => table),
  ...['devices', 'device_parts', 'device_status', 'site_status'],
  ...['clients', 'client_presence', 'events'],
  ...['series_chunks', 'series_inbox', 'series_members']
]

async function columnsIn(db) {
  const columns = {}
  for (const table of CROSSING) columns[table] = await db(table).columnInfo()
  await db.destroy()
  return columns
}

for (const version of readdirSync(FIXTURES)) {
  test(`a link with ${version} is refused, or its tables that cross are still ours`, async (t) => {
    const file = path.join(FIXTURES, version, 'link-format')
    if (readFileSync(file, 'utf8') !== FORMAT) return
    const settings = await placeOfFixture(t, version)
    const released = await columnsIn(await connect(settings))
    assert.deepEqual(
      await columnsIn(await openDatabase(settings)),
      released,
      'A migration changed rows that cross the link. Raise FORMAT.'
    )
  })
}
