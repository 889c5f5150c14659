import { sharedSshKeys } from '#server/link/ssh/shared-keys.js'

/*
 * Settings that the backend keeps for a whole controller, not for one site:
 *
 *   name
 *   read(services, db, controller)       at the backend: its value, as JSON
 *   write({ services, db, now }, value)  on site, in a transaction. It may be
 *       given the same value again, and gets null when the link ends.
 */
const SHARED_SETTINGS = [sharedSshKeys]

export async function readShared(services, db, controller) {
  const values = {}
  for (const { name, read } of SHARED_SETTINGS) {
    values[name] = await read(services, db, controller)
  }
  return values
}

export async function writeShared(call, values) {
  for (const { name, write } of SHARED_SETTINGS) {
    await write(call, values[name] ?? null)
  }
}
