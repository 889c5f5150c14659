import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { parsePublicKey } from '#rules/ssh-key.js'
import { fingerprintOf } from '../key-crypto.js'

export function uint32(number) {
  const bytes = Buffer.alloc(4)
  bytes.writeUInt32BE(number)
  return bytes
}

/** SSH's length-prefixed fields. */
export const joinFields = (...fields) =>
  Buffer.concat(
    fields.flatMap((field) => [
      uint32(Buffer.byteLength(field)),
      Buffer.from(field)
    ])
  )

export const keyLine = (type, ...fields) =>
  `${type} ${joinFields(type, ...fields).toString('base64')}`

/** The line of a new key whose private half nobody has. */
export function newPublicKey() {
  const { publicKey } = generateKeyPairSync('ed25519')
  const { x } = publicKey.export({ format: 'jwk' })
  return keyLine('ssh-ed25519', Buffer.from(x, 'base64url'))
}

/** Puts a key straight into the database, whatever the controller is. Returns its id. */
export async function storeSshKey({ services: { db, clock } }, controller) {
  const { line, bytes } = parsePublicKey(newPublicKey())
  const id = randomUUID()
  const { accountId } = controller
  const owner = await db('account_members')
    .where({ accountId, isOwner: true })
    .orderBy('joinedAt')
    .first()
  await db('ssh_keys').insert({
    id,
    accountId,
    addedBy: owner.userId,
    controllerId: controller.id,
    label: 'Laptop',
    publicKey: line,
    fingerprint: fingerprintOf(bytes),
    siteVersions: '{}',
    createdAt: clock.now()
  })
  return id
}
