import { once } from 'node:events'
import net from 'node:net'
import { shellQuote } from '../bundle.js'

export const SEPARATOR = '\x1f'

const asShellText = ({ code = 0, stdout = '', stderr = '' } = {}) =>
  `printf %s ${shellQuote(stdout)}; printf %s ${shellQuote(stderr)} >&2; return ${code}`

/**
 * Answers `stand_in` of shell/profile.sh on a loopback port. `run(name, args, caller)`
 * returns `{ code, stdout, stderr }`.
 */
export async function serveStandIns(run) {
  const sockets = new Set()
  const server = net.createServer({ allowHalfOpen: true }, (socket) => {
    let call = ''
    sockets.add(socket)
    socket.setEncoding('utf8')
    socket.on('data', (chunk) => (call += chunk))
    socket.on('close', () => sockets.delete(socket))
    // A power cut ends callers in mid-call.
    socket.on('error', () => socket.destroy())
    socket.on('end', async () => {
      const [group, pid, job, input, name, ...args] = call
        .slice(0, -1)
        .split(SEPARATOR)
      const caller = { group, pid: Number(pid), job: Number(job), input }
      socket.end(asShellText(await run(name, args, caller)))
    })
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    port: server.address().port,
    close() {
      for (const socket of sockets) socket.destroy()
      server.close()
    }
  }
}
