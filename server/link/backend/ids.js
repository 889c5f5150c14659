// A controller chooses its own ids, and could choose one of another site's. So each
// id is enciphered with a key of the site's, which needs no table and works both ways.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'
import { unusable } from './client.js'

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}'
const IS_UUID = new RegExp(`^${UUID}$`)
const IS_REFERENCE = /^id$|Id$/
// In JSON text, a quote inside a string is escaped, so this finds only real keys.
const REFERENCE_IN_JSON = new RegExp(`("\\w+Id":")(${UUID})`, 'g')

export const newIdKey = () => randomBytes(16).toString('hex')

function translator(cipher) {
  cipher.setAutoPadding(false)

  function id(given) {
    if (!IS_UUID.test(given)) throw unusable('an id is not a UUID.')
    return cipher
      .update(given.replaceAll('-', ''), 'hex', 'hex')
      .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
  }

  /** A copy of `value` with every reference translated: a key that is `id` or ends in `Id`. */
  function all(value, key = '') {
    if (typeof value === 'string') {
      if (IS_REFERENCE.test(key) && IS_UUID.test(value)) return id(value)
      return value.replace(
        REFERENCE_IN_JSON,
        (_, head, uuid) => head + id(uuid)
      )
    }
    if (Array.isArray(value)) return value.map((item) => all(item, key))
    if (value === null || typeof value !== 'object') return value
    return Object.fromEntries(
      Object.entries(value).map(([name, item]) => [name, all(item, name)])
    )
  }
  return { id, all }
}

/** One AES block is one UUID, so ECB here is a plain keyed permutation. */
export function idTranslators(idKey) {
  const parameters = ['aes-128-ecb', Buffer.from(idKey, 'hex'), null]
  return {
    inward: translator(createCipheriv(...parameters)),
    outward: translator(createDecipheriv(...parameters))
  }
}
