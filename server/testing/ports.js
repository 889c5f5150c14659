// Tests run side by side, so a port that the system chose could go to another test the
// moment it is closed. These lie below the system's own range, and each process keeps
// a block of them to itself by listening on its first.
import { randomInt } from 'node:crypto'
import { once } from 'node:events'
import net from 'node:net'

const FIRST_PORT = 11_000
const BLOCKS = 400
const BLOCK_SIZE = 50

const unused = []

/** Null if the port is taken. */
function listenOn(port) {
  const server = net.createServer().listen(port, '127.0.0.1')
  return once(server, 'listening').then(
    () => server,
    () => null
  )
}

async function claimBlock() {
  const first = FIRST_PORT + randomInt(BLOCKS) * BLOCK_SIZE
  if (!(await listenOn(first))?.unref()) return
  for (let n = 1; n < BLOCK_SIZE; n++) unused.push(first + n)
}

/** A loopback port on which nothing listens, and which no other test will take. */
export async function freePort() {
  for (;;) {
    while (unused.length === 0) await claimBlock()
    const port = unused.shift()
    const server = await listenOn(port)
    if (!server) continue
    await once(server.close(), 'close')
    return port
  }
}
