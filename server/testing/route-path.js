import assert from 'node:assert/strict'

/** A route's path, filled in. `ids` holds an id for each table, a `userId` and a `mac`. */
export function pathOf({ path, access }, ids) {
  if (access.on) assert.ok(ids[access.on], `Add one of ${access.on} to the ids`)
  return path
    .replace(':id', ids[access.on] ?? ids.sites)
    .replace(':userId', ids.userId)
    .replace(':mac', ids.mac)
}
