import { once } from 'node:events'
import net from 'node:net'
import { Transform, pipeline } from 'node:stream'
import { freePort } from '#server/testing/ports.js'

/**
 * A loopback port that forwards to another, like a link that a test can `cut`
 * and `restore`. After `hang` it takes connections and passes nothing on.
 */
export async function openRelay(targetPort) {
  const sockets = new Set()
  let isHanging = false

  const server = net.createServer((socket) => {
    sockets.add(socket)
    const gate = new Transform({
      transform: (chunk, _, done) => done(null, isHanging ? null : chunk)
    })
    const target = net.connect(targetPort, '127.0.0.1')
    pipeline(socket, gate, target, socket, () => sockets.delete(socket))
  })
  const listen = (port) => once(server.listen(port, '127.0.0.1'), 'listening')
  await listen(await freePort())
  const { port } = server.address()

  async function cut() {
    if (!server.listening) return
    const closed = once(server.close(), 'close')
    for (const socket of sockets) socket.destroy()
    await closed
  }
  /** Another `newTarget` puts a different server behind the same address. */
  function restore(newTarget = targetPort) {
    targetPort = newTarget
    return listen(port)
  }

  return {
    port,
    cut,
    restore,
    hang: () => (isHanging = true)
  }
}

/** A relay that lasts as long as the test `t`. */
export async function startRelay(t, targetPort) {
  const relay = await openRelay(targetPort)
  t.after(relay.cut)
  return relay
}
