// How a backend's keys reach its controller.
import { MOST_SSH_KEYS, sshKeySchema } from '#rules/schemas/ssh-key.js'
import { parsePublicKey } from '#rules/ssh-key.js'
import { fingerprintOf } from './key-crypto.js'

/** At the backend. */
export const keysOf = (db, controller) =>
  db('ssh_keys')
    .where({ controllerId: controller.id })
    .orderBy('fingerprint')
    .select('label', 'publicKey')

function rowOf({ publicKey, label }) {
  if (sshKeySchema.validate({ publicKey }).error) return []
  const { line, bytes, kind } = parsePublicKey(publicKey)
  const { value, error } = sshKeySchema.extract('label').validate(label)
  return {
    label: (!error && value) || `${kind} key`,
    publicKey: line,
    fingerprint: fingerprintOf(bytes)
  }
}

/** On site. A key that this release cannot read is passed over, so that it holds up no revocation. */
export async function replaceConsoleKeys(db, keys) {
  const rows = keys.flatMap(rowOf).slice(0, MOST_SSH_KEYS)
  const wanted = rows.map(({ fingerprint }) => fingerprint)
  await db('console_keys').whereNotIn('fingerprint', wanted).delete()
  for (const row of rows) {
    await db('console_keys')
      .insert(row)
      .onConflict('fingerprint')
      .merge(['label'])
      .whereNot('console_keys.label', row.label)
  }
}

export const hasConsoleKeys = async (db) =>
  Boolean(await db('console_keys').first('fingerprint'))
