// SSH public keys, as people paste them. It runs on phones too, so it uses no Node API.

const LEAST_RSA_BITS = 2048
const MOST_RSA_BITS = 16_384

/** Its message is for the person who pasted the key. */
export class KeyError extends Error {}

const DAMAGED =
  'This key is incomplete or damaged. Copy the whole line of the .pub file again.'
const NOT_A_KEY =
  'This is not an SSH public key. Paste the line in a file such as ~/.ssh/id_ed25519.pub.'
const OPTIONS =
  'Remove everything before the key type. Key options, such as command= or from=, are not supported.'

const REFUSALS = [
  [
    /PRIVATE KEY-|PRIVATE KEY -|PuTTY-User-Key-File|b3BlbnNzaC1rZXktdjE/,
    'This is a private key, which must stay on your computer. Paste its public key, the file that ends in .pub.'
  ],
  [
    /-BEGIN (RSA )?PUBLIC KEY-/,
    'This key is in PEM format. Convert it with "ssh-keygen -i -m PKCS8 -f FILE" (for RSA PUBLIC KEY, "-m PEM").'
  ],
  [
    /-cert-v01@openssh\.com\s/,
    'This is a certificate. Paste the public key that it was made from.'
  ],
  [
    /AAAAB3NzaC1kc3M/,
    'OpenSSH no longer supports DSA keys. Make a new key with "ssh-keygen -t ed25519".'
  ]
]

const bitLength = (bytes) =>
  bytes.length * 8 - (bytes[0] ? Math.clz32(bytes[0]) - 24 : 8)

// A signed number with no needless zero in front. Others would change the fingerprint.
const isPositive = ([first, second]) =>
  first === 0 ? second >= 0x80 : first < 0x80

function rsaBits([exponent, modulus]) {
  if (![exponent, modulus].every(isPositive)) return null
  const bits = bitLength(modulus)
  if (bits >= LEAST_RSA_BITS && bits <= MOST_RSA_BITS) return bits
  throw new KeyError(
    `An RSA key needs ${LEAST_RSA_BITS} to ${MOST_RSA_BITS} bits; this one has ${bits}.`
  )
}

const ed25519Bits = ([point]) => point.length === 32 && 256

const ecdsaBits =
  (bits) =>
  ([curve, point]) =>
    String.fromCharCode(...curve) === `nistp${bits}` &&
    point[0] === 4 &&
    point.length === 1 + 2 * Math.ceil(bits / 8) &&
    bits

// Each type: its name in `ssh-keygen -l`, how many fields follow the type, and its size.
const TYPES = new Map([
  ['ssh-ed25519', ['ED25519', 1, ed25519Bits]],
  ['ssh-rsa', ['RSA', 2, rsaBits]],
  ['ecdsa-sha2-nistp256', ['ECDSA', 2, ecdsaBits(256)]],
  ['ecdsa-sha2-nistp384', ['ECDSA', 2, ecdsaBits(384)]],
  ['ecdsa-sha2-nistp521', ['ECDSA', 2, ecdsaBits(521)]],
  ['sk-ssh-ed25519@openssh.com', ['ED25519-SK', 2, ed25519Bits]],
  ['sk-ecdsa-sha2-nistp256@openssh.com', ['ECDSA-SK', 3, ecdsaBits(256)]]
])

export const KEY_TYPES = [...TYPES.keys()]

/** Splits SSH's length-prefixed fields. Null unless the bytes end with a whole one. */
export function splitFields(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  const fields = []
  let at = 0
  while (at + 4 <= bytes.length) {
    const end = at + 4 + view.getUint32(at)
    fields.push(bytes.subarray(at + 4, end))
    at = end
  }
  return at === bytes.length ? fields : null
}

/** The key that the base64 holds, or null if it holds no whole key. */
function decode(base64) {
  const digits = base64.replace(/=+$/, '')
  if (!/^[A-Za-z\d+/]+$/.test(digits) || digits.length % 4 === 1) return null
  const binary = atob(digits.padEnd(Math.ceil(digits.length / 4) * 4, '='))
  const bytes = Uint8Array.from(binary, (letter) => letter.charCodeAt(0))
  const [typeBytes = [], ...fields] = splitFields(bytes) ?? []
  const type = String.fromCharCode(...typeBytes)
  const [kind, fieldCount, bitsOf] = TYPES.get(type) ?? []
  const bits = fields.length === fieldCount && bitsOf(fields)
  if (!bits) return null
  return { type, kind, bits, bytes, fields, line: `${type} ${btoa(binary)}` }
}

/** PuTTYgen's "Save public key" (RFC 4716), as its base64 and then its comment. */
function unwrapBlock(text) {
  const block = /BEGIN SSH2 PUBLIC KEY ----([^]*)---- END SSH2/.exec(text)
  if (!block) return text
  const lines = block[1].replace(/\\\r?\n/g, '').split(/[\r\n]+/)
  const comment = lines.find((line) => /^\s*Comment:/i.test(line)) ?? ''
  const body = lines.filter((line) => !line.includes(':')).join(' ')
  return `${body} ${comment.replace(/^\s*Comment:|"/gi, '')}`
}

/** Without what chat programs, mail and shells put around and inside a key. */
const wordsOf = (text) =>
  unwrapBlock(text.replace(/\p{Cf}/gu, ''))
    .replace(/^[ \t]*(#|```\w*\s*$).*$/gm, '')
    .replace(/^[ \t]*>[ \t>]*/gm, '')
    .replace(/^[\s"'`“‘]+|[\s"'`”’]+$/g, '')
    .split(/[\s\p{Cc}]+/u)

const startsKey = (word) => /^AAAA(B3Nza|C3Nza|E2VjZ|GnNrL|InNrL)/.test(word)

/** A key may be wrapped over several words. What follows it is the comment. */
function joinKey(words) {
  let base64 = ''
  for (const [index, word] of words.slice(0, 100).entries()) {
    base64 += word
    const key = decode(base64)
    if (!key) continue
    const rest = words.slice(index + 1).join(' ')
    return { ...key, comment: rest.replace(/^=+ ?/, '') }
  }
  throw new KeyError(DAMAGED)
}

/**
 * Returns `{ type, kind, bits, bytes, fields, line, comment }`, or throws a KeyError.
 * `line` is rebuilt from the key's own bytes, so nothing else that was pasted is in it.
 */
export function parsePublicKey(text) {
  const refusal = REFUSALS.find(([pattern]) => pattern.test(text))
  if (refusal) throw new KeyError(refusal[1])

  const words = wordsOf(text)
  if (words.filter(startsKey).length > 1) {
    throw new KeyError('This holds several keys. Add them one at a time.')
  }
  const start = words.findIndex(startsKey)
  if (start === -1) {
    throw new KeyError(TYPES.has(words[0]) ? DAMAGED : NOT_A_KEY)
  }
  if (start > 1 || (start === 1 && !TYPES.has(words[0]))) {
    throw new KeyError(OPTIONS)
  }
  const key = joinKey(words.slice(start))
  if (start === 1 && words[0] !== key.type) throw new KeyError(DAMAGED)
  return key
}
