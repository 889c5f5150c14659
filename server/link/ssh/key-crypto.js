import { createHash, createPublicKey, verify } from 'node:crypto'
import { splitFields } from '#rules/ssh-key.js'

const ECDSA_HASHES = { 256: 'sha256', 384: 'sha384', 521: 'sha512' }
const FLAGS_AND_COUNTER_BYTES = 5
const USER_WAS_PRESENT = 0x01

const sha256 = (bytes) => createHash('sha256').update(bytes).digest()
const base64url = (bytes) => Buffer.from(bytes).toString('base64url')

/** As `ssh-keygen -l` prints it. */
export const fingerprintOf = (keyBytes) =>
  `SHA256:${sha256(keyBytes).toString('base64').replace(/=+$/, '')}`

function jwkOf({ kind, bits, fields }) {
  if (kind === 'RSA') {
    return { kty: 'RSA', e: base64url(fields[0]), n: base64url(fields[1]) }
  }
  if (kind.startsWith('ED25519')) {
    return { kty: 'OKP', crv: 'Ed25519', x: base64url(fields[0]) }
  }
  const size = Math.ceil(bits / 8)
  const x = base64url(fields[1].subarray(1, 1 + size))
  const y = base64url(fields[1].subarray(1 + size))
  return { kty: 'EC', crv: `P-${bits}`, x, y }
}

/** Null for a key whose numbers are no key, such as a point that is off its curve. */
export function cryptoKeyOf(key) {
  try {
    return createPublicKey({ key: jwkOf(key), format: 'jwk' })
  } catch {
    return null
  }
}

const to32Bytes = (number) =>
  Buffer.concat([Buffer.alloc(32), number]).subarray(-32)

/** A hardware key signs its own wrapping of the data (OpenSSH's PROTOCOL.u2f). */
function verifyHardwareKey(key, data, signature) {
  const bare = signature.subarray(0, -FLAGS_AND_COUNTER_BYTES)
  const trailer = signature.subarray(-FLAGS_AND_COUNTER_BYTES)
  if (!(trailer[0] & USER_WAS_PRESENT)) return false
  const application = key.fields.at(-1)
  const signed = Buffer.concat([sha256(application), trailer, sha256(data)])
  if (key.kind === 'ED25519-SK') {
    return verify(null, signed, cryptoKeyOf(key), bare)
  }
  const numbers = splitFields(bare)
  if (numbers?.length !== 2) return false
  return verify(
    'sha256',
    signed,
    { key: cryptoKeyOf(key), dsaEncoding: 'ieee-p1363' },
    Buffer.concat(numbers.map(to32Bytes))
  )
}

/** Checks an attempt as ssh2 presents it. ssh2 itself cannot check hardware keys. */
export function isSignedBy(key, { blob, signature, hashAlgo }) {
  if (key.kind.endsWith('-SK')) return verifyHardwareKey(key, blob, signature)
  const hashes = { RSA: hashAlgo, ECDSA: ECDSA_HASHES[key.bits], ED25519: null }
  // RSA with no hash named means SHA-1.
  if (hashes[key.kind] === undefined) return false
  return verify(hashes[key.kind], blob, cryptoKeyOf(key), signature)
}
