// One SSH connection. ssh2 refuses whatever has no listener here, which covers
// forwarding of every kind, subsystems such as SFTP, and environment variables.
import { parsePublicKey } from '#rules/ssh-key.js'
import { fingerprintOf, isSignedBy } from '../key-crypto.js'
import { auditConsole } from './audit.js'
import { cutOff, finish, runOne, runPrompt } from './terminal.js'

const MOST_REFUSALS = 20
const MOST_SESSIONS = 10

/** The stored key that an attempt names and, if it is signed, proves. */
async function keyOf({ db }, attempt) {
  if (attempt.method !== 'publickey') return null
  const fingerprint = fingerprintOf(attempt.key.data)
  const stored = await db('console_keys').where({ fingerprint }).first()
  if (!stored) return null
  const key = parsePublicKey(stored.publicKey)
  if (attempt.key.algo !== key.type) return null
  return !attempt.signature || isSignedBy(key, attempt) ? stored : null
}

const noteSignIn = (services, { address }, key) =>
  services.db.transaction(async (db) => {
    const now = services.clock.now()
    await db('console_keys')
      .where({ fingerprint: key.fingerprint })
      .update({ lastUsedAt: now })
    await auditConsole(
      { db, now, key, address },
      { action: 'sshConsole.signIn', target: key.label }
    )
  })

export function serveConnection(services, client, caller) {
  const { log } = services
  const terminals = new Set()
  let refusals = 0

  function fail(err) {
    log.error({ err }, 'An SSH connection failed')
    client.end()
  }

  caller.end = (reason) => {
    for (const terminal of terminals) {
      if (terminal.channel) cutOff(terminal, reason)
    }
  }

  async function authenticate(attempt) {
    const key = await keyOf(services, attempt)
    if (!key) {
      refusals += 1
      if (refusals > MOST_REFUSALS) return client.end()
      return attempt.reject(['publickey'])
    }
    // Unsigned, it only asks whether this key is worth trying.
    if (attempt.signature) {
      await noteSignIn(services, caller, key)
      caller.key = key
    }
    attempt.accept()
  }

  function openSession(accept, reject) {
    if (terminals.size >= MOST_SESSIONS) return reject()
    const terminal = { services, caller, channel: null, columns: null }
    terminals.add(terminal)

    const resize = (agree, _, { cols }) => {
      terminal.columns = cols || 80
      agree?.()
    }
    const starting = (run) => (agree, _, request) => {
      terminal.channel = agree()
      // Null when this session already runs something.
      if (!terminal.channel) return client.end()
      run(terminal, request?.command)
        .then((status) => finish(terminal, status))
        .catch(fail)
    }
    accept()
      .on('pty', resize)
      .on('shell', starting(runPrompt))
      .on('exec', starting(runOne))
      .on('close', () => terminals.delete(terminal))
  }

  client
    .on('authentication', (attempt) => authenticate(attempt).catch(fail))
    .on('session', openSession)
    .on('error', (err) => log.debug({ err }, 'An SSH caller went wrong'))
    .on('close', () => {
      if (!caller.key)
        log.info({ address: caller.address }, 'SSH sign-in failed')
    })
}
