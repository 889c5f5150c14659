import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes
} from 'node:crypto'
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { SetupError } from '#server/setup-error.js'
import { readValue, valueOnce } from './values.js'

const CIPHER = 'aes-256-gcm'
const IV_BYTES = 12
const TAG_BYTES = 16

function createVault(secretKey) {
  const key = Buffer.from(hkdfSync('sha256', secretKey, '', 'vault', 32))
  return {
    seal(text) {
      const iv = randomBytes(IV_BYTES)
      const cipher = createCipheriv(CIPHER, key, iv)
      const body = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()])
      return Buffer.concat([iv, cipher.getAuthTag(), body]).toString('base64')
    },
    open(sealed) {
      const bytes = Buffer.from(sealed, 'base64')
      const cipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_BYTES))
      cipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES))
      const body = cipher.update(bytes.subarray(IV_BYTES + TAG_BYTES))
      return Buffer.concat([body, cipher.final()]).toString()
    }
  }
}

async function keyFromFile(db, file) {
  if (!existsSync(file)) {
    if (await readValue(db, 'keyCheck')) {
      throw new SetupError(
        `The database is encrypted, but SECRET_KEY is not set and ${file} is missing.`
      )
    }
    const key = randomBytes(32).toString('base64url')
    writeFileSync(file, `${key}\n`, { mode: 0o600, flush: true })
  }
  return readFileSync(file, 'utf8').trim()
}

/** Encrypts secrets at rest. Refuses a key that is not this database's. */
export async function openVault(db, { secretKey, dataDir }) {
  const file = path.join(dataDir, 'secret.key')
  const vault = createVault(secretKey ?? (await keyFromFile(db, file)))
  const check = await valueOnce(db, 'keyCheck', () => vault.seal('sitewave'))
  try {
    vault.open(check)
  } catch {
    throw new SetupError(
      `${secretKey ? 'SECRET_KEY' : file} is not the key that this database was encrypted with.`
    )
  }
  return vault
}
