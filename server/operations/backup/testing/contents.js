import { withExistingDatabase } from '#server/platform/db/existing.js'
import { dataTables } from '#server/platform/db/schema.js'

// SQLite reads a boolean as a number.
const rowText = (row) =>
  JSON.stringify(row, (key, value) =>
    typeof value === 'boolean' ? Number(value) : value
  )

/** Every row of every table as text, the same on both engines. */
export const contentsOf = (settings) =>
  withExistingDatabase(settings, async (db) => {
    const tables = {}
    for (const table of await dataTables(db)) {
      tables[table] = (await db(table)).map(rowText).sort()
    }
    return tables
  })
