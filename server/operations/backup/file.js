// A backup file is JSON lines, gzipped, then encrypted with age. So
// `age -d FILE | gunzip` reads one without Sitewave.
import { randomUUID } from 'node:crypto'
import { createReadStream, createWriteStream, existsSync } from 'node:fs'
import { rename, rm } from 'node:fs/promises'
import { createInterface } from 'node:readline'
import { Readable, compose } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { createGunzip, createGzip } from 'node:zlib'
import { Decrypter, Encrypter } from 'age-encryption'
import { SetupError } from '#server/platform/setup-error.js'

// 128 MB of scrypt, which a small box at a site can still spare.
const WORK_FACTOR = 17

// Each piece is a trip to another thread, which costs more than packing a small one.
const chunkSize = 2 ** 18

function refuseTaken(file) {
  if (existsSync(file)) throw new Error('it exists already. Name a new file.')
}

/** `file` appears only once all of `texts` is on disk, and replaces no other. */
export async function writeEncrypted(file, passphrase, texts, signal) {
  const encrypter = new Encrypter()
  encrypter.setPassphrase(passphrase)
  encrypter.setScryptWorkFactor(WORK_FACTOR)
  // Of its own, since two backups in one file would ruin each other.
  const partial = `${file}.${randomUUID().slice(0, 8)}.partial`
  try {
    refuseTaken(file)
    await pipeline(
      texts,
      createGzip({ level: 1, chunkSize }),
      async function* (packed) {
        yield* await encrypter.encrypt(ReadableStream.from(packed))
      },
      createWriteStream(partial, { mode: 0o600, flush: true }),
      { signal }
    )
    refuseTaken(file)
    await rename(partial, file)
  } catch (error) {
    await rm(partial, { force: true })
    throw new SetupError(`Could not write ${file}: ${error.message}`)
  }
}

function whyUnreadable(error) {
  if (error.syscall) return error.message
  if (error.message.includes('no identity matched')) {
    return 'the passphrase is wrong'
  }
  return 'it is cut short, damaged or not a Sitewave backup'
}

/** Each line's value. Damage anywhere in the file throws, at the latest after the last. */
export async function* readEncrypted(file, passphrase) {
  const decrypter = new Decrypter()
  decrypter.addPassphrase(passphrase)
  const source = createReadStream(file, { highWaterMark: chunkSize })
  try {
    const packed = await decrypter.decrypt(ReadableStream.from(source))
    const input = compose(Readable.fromWeb(packed), createGunzip({ chunkSize }))
    for await (const line of createInterface({ input })) yield JSON.parse(line)
  } catch (error) {
    throw new SetupError(
      `Cannot read ${file}: ${whyUnreadable(error)}. Nothing was changed.`
    )
  } finally {
    source.destroy()
  }
}
