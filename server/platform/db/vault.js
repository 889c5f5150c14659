import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes
} from 'node:crypto'
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { SetupError } from '#server/platform/setup-error.js'
import { readValue, valueOnce, writeValue } from './values.js'

// Secrets are sealed with a data key, and only that with SECRET_KEY. A backup
// can therefore be restored under another SECRET_KEY.
const DATA_KEY = 'dataKey'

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

const newKey = () => randomBytes(32).toString('base64url')
const keyFile = (dataDir) => path.join(dataDir, 'secret.key')

// A full disk or a power cut may have left the file empty, which is no key.
const keyIn = (file) => existsSync(file) && readFileSync(file, 'utf8').trim()

function outerVault({ secretKey, dataDir }) {
  if (secretKey) return createVault(secretKey)
  const file = keyFile(dataDir)
  if (!keyIn(file)) {
    writeFileSync(file, `${newKey()}\n`, { mode: 0o600, flush: true })
  }
  return createVault(keyIn(file))
}

/** Made on first use. Refuses a SECRET_KEY that is not this database's. */
export async function readDataKey(db, settings) {
  const { secretKey, dataDir } = settings
  const file = keyFile(dataDir)
  if (!secretKey && !keyIn(file) && (await readValue(db, DATA_KEY))) {
    throw new SetupError(
      `The database is encrypted, but SECRET_KEY is not set and ${file} is missing or empty.`
    )
  }
  const outer = outerVault(settings)
  const sealed = await valueOnce(db, DATA_KEY, () => outer.seal(newKey()))
  try {
    return outer.open(sealed)
  } catch {
    throw new SetupError(
      `${secretKey ? 'SECRET_KEY' : file} is not the key that this database was encrypted with.`
    )
  }
}

export const writeDataKey = (db, settings, dataKey) =>
  writeValue(db, DATA_KEY, outerVault(settings).seal(dataKey))

/** Encrypts secrets at rest. */
export const openVault = async (db, settings) =>
  createVault(await readDataKey(db, settings))
