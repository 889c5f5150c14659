// A controller chooses its own ids, and could choose one of another site's. So each
// id is enciphered with a key of the site's, which needs no table and works both ways.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'
import { UUID } from '../messages/fields.js'
import { unusable } from './client.js'

export const IS_REFERENCE = /^id$|Id$/

export const newIdKey = () => randomBytes(16).toString('hex')

function translator(cipher) {
  cipher.setAutoPadding(false)

  function id(given) {
    if (!UUID.test(given)) throw unusable('an id is not a UUID.')
    return cipher
      .update(given.replaceAll('-', ''), 'hex', 'hex')
      .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
  }

  /** A copy of `value` with every reference translated: a key that is `id` or ends in `Id`. */
  function all(value, key = '') {
    if (typeof value === 'string') {
      return IS_REFERENCE.test(key) ? id(value) : value
    }
    if (Array.isArray(value)) return value.map((item) => all(item, key))
    if (value == null || typeof value !== 'object') return value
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
