// A host in the lab. It echoes TCP and UDP, and runs what its parent process asks for.
import dgram from 'node:dgram'
import { Resolver } from 'node:dns/promises'
import { once } from 'node:events'
import net from 'node:net'

const ECHO_PORT = 7
const PATIENCE_MS = 10_000

const sockets = []

const codeOf = ({ code }) => code

/** Resolves with the `event`'s name, or with the code of an error. */
const outcomeOf = (socket, event) =>
  once(socket, event, { signal: AbortSignal.timeout(PATIENCE_MS) }).then(
    () => 'answered',
    codeOf
  )

function connect(protocol, address) {
  if (protocol === 'tcp') return net.connect(ECHO_PORT, address)
  const socket = dgram.createSocket(`udp${net.isIP(address)}`)
  socket.connect(ECHO_PORT, address)
  return socket
}

const FUNCTIONS = {
  /** Resolves with the connection's number, or with the code of an error. */
  async open(protocol, address) {
    const socket = connect(protocol, address)
    const outcome = await outcomeOf(socket, 'connect')
    return outcome === 'answered' ? sockets.push(socket) - 1 : outcome
  },

  /** Sends a word over an open connection. */
  say(number) {
    const socket = sockets[number]
    const isTcp = socket instanceof net.Socket
    if (isTcp) socket.write('hello')
    else socket.send('hello')
    return outcomeOf(socket, isTcp ? 'data' : 'message')
  },

  resolve(server, name) {
    const resolver = new Resolver()
    resolver.setServers([server])
    return resolver.resolve4(name).then(String, codeOf)
  }
}

const tcp = net.createServer((socket) => {
  socket.on('error', () => socket.destroy()).pipe(socket)
})
const udp = dgram.createSocket('udp6', (message, { port, address }) =>
  udp.send(message, port, address)
)
await once(tcp.listen(ECHO_PORT), 'listening')
await once(udp.bind(ECHO_PORT), 'listening')

process.on('message', async ([name, ...args]) =>
  process.send(await FUNCTIONS[name](...args))
)
process.send('ready')
