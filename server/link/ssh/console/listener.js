import { once } from 'node:events'
import net from 'node:net'
import ssh2 from 'ssh2'
import { MINUTE } from '#rules/time.js'
import { valueOnce } from '#server/platform/db/values.js'
import { fingerprintOf } from '../key-crypto.js'
import { serveConnection } from './connection.js'

const MOST_CONNECTIONS = 64
const MOST_FROM_ONE_ADDRESS = 10
const SIGN_IN_LIMIT_MS = MINUTE
const GOODBYE_MS = 500

const { generateKeyPairSync, parseKey } = ssh2.utils

const newHostKey = () => generateKeyPairSync('ed25519').private

const loadHostKey = async ({ db, vault }) =>
  vault.open(await valueOnce(db, 'sshHostKey', () => vault.seal(newHostKey())))

/** Opens SSH_PORT, on the addresses of the controller port. */
export async function listen(services) {
  const { tlsHost: host, sshPort: port } = services.settings
  const hostKey = await loadHostKey(services)
  // By the caller's address and port. Once signed in, one has a `key` and can `end`.
  const callers = new Map()

  const ssh = new ssh2.Server(
    { hostKeys: [hostKey], ident: 'Sitewave' },
    (client, from) =>
      serveConnection(services, client, callers.get(`${from.ip} ${from.port}`))
  )

  function admit(socket) {
    const address = socket.remoteAddress
    const same = [...callers.values()].filter((one) => one.address === address)
    if (same.length >= MOST_FROM_ONE_ADDRESS) return socket.destroy()

    const id = `${address} ${socket.remotePort}`
    const caller = { address, socket, key: null }
    const deadline = setTimeout(
      () => caller.key || socket.destroy(),
      SIGN_IN_LIMIT_MS
    )
    callers.set(id, caller)
    socket.setNoDelay().once('close', () => {
      clearTimeout(deadline)
      callers.delete(id)
    })
    ssh.injectSocket(socket)
  }

  function dismiss({ socket, key, end }, reason) {
    if (!key) return socket.destroy()
    end(reason)
    setTimeout(() => socket.destroy(), GOODBYE_MS).unref()
  }

  const server = net.createServer(admit)
  server.maxConnections = MOST_CONNECTIONS
  await once(server.listen({ host, port }), 'listening')
  server.on('error', (err) => services.log.error({ err }, 'SSH_PORT failed'))

  return {
    port: server.address().port,
    hostFingerprint: fingerprintOf(parseKey(hostKey).getPublicSSH()),
    keepOnly(fingerprints) {
      for (const caller of callers.values()) {
        if (!caller.key || fingerprints.includes(caller.key.fingerprint))
          continue
        dismiss(caller, 'Your key was removed.')
      }
    },
    async close() {
      for (const caller of callers.values()) {
        dismiss(caller, 'The console is closing.')
      }
      await once(server.close(), 'close')
    }
  }
}
