import { fixedQuery } from '#server/platform/db/fixed.js'

const CHECK_EVERY_MS = 1000

const FAULTS = { EADDRINUSE: 'inUse', EACCES: 'notAllowed' }

const storedKeys = fixedQuery((db) => db('console_keys').select('fingerprint'))

/**
 * Keeps the SSH console in step with the stored keys: it listens only while there is one,
 * and a session lasts only while its own is there. Any process may have changed them.
 */
export function createSshConsole(services) {
  const { db, log, settings } = services
  let listener = null
  let fault = null
  let timer
  let isClosed = false
  let idle = Promise.resolve()

  async function open() {
    // Most servers never have a key, and need not load SSH.
    const { listen } = await import('./listener.js')
    try {
      listener = await listen(services)
      fault = null
    } catch (err) {
      if (!fault) log.error({ err }, 'The SSH console cannot open SSH_PORT')
      fault = FAULTS[err.code] ?? 'failed'
    }
  }

  async function follow() {
    const keys = isClosed ? [] : await storedKeys(db)
    const fingerprints = keys.map(({ fingerprint }) => fingerprint)
    listener?.keepOnly(fingerprints)
    if (fingerprints.length > 0) return listener ?? open()
    await listener?.close()
    listener = null
    fault = null
  }

  const refresh = () =>
    (idle = idle
      .then(follow)
      .catch((err) => log.error({ err }, 'The SSH console failed')))

  return {
    start() {
      timer = setInterval(refresh, CHECK_EVERY_MS).unref()
      return refresh()
    },
    async describe() {
      await refresh()
      return {
        port: listener?.port ?? settings.sshPort,
        hostFingerprint: listener?.hostFingerprint ?? null,
        fault,
        keys: await db('console_keys').select('fingerprint', 'lastUsedAt')
      }
    },
    close() {
      isClosed = true
      clearInterval(timer)
      return refresh()
    }
  }
}
