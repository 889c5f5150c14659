// How a backend's keys reach its controller, and from there the devices.
import Joi from 'joi'
import { MOST_SSH_KEYS, sshKeySchema } from '#rules/schemas/ssh-key.js'
import { parsePublicKey } from '#rules/ssh-key.js'
import { checked } from '#server/platform/http/input.js'
import { fingerprintOf } from './key-crypto.js'

const keysSchema = Joi.array()
  .items(sshKeySchema.fork('label', (label) => label.required()))
  .max(MOST_SSH_KEYS)

export const sharedSshKeys = {
  name: 'sshKeys',

  read: (services, db, controller) =>
    db('ssh_keys')
      .where({ controllerId: controller.id })
      .orderBy('fingerprint')
      .select('label', 'publicKey'),

  async write({ db }, given) {
    const rows = checked(keysSchema, given ?? []).map(
      ({ label, publicKey }) => {
        const { line, bytes } = parsePublicKey(publicKey)
        return { label, publicKey: line, fingerprint: fingerprintOf(bytes) }
      }
    )
    const wanted = rows.map(({ fingerprint }) => fingerprint)
    await db('console_keys').whereNotIn('fingerprint', wanted).delete()
    for (const row of rows) {
      await db('console_keys')
        .insert(row)
        .onConflict('fingerprint')
        .merge(['label'])
    }
  }
}

export const hasConsoleKeys = async (db) =>
  Boolean(await db('console_keys').first('fingerprint'))
