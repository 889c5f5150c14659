// Stands in for a FIDO key behind ssh-agent, so that the real client can present one.
import { createHash, generateKeyPairSync, sign } from 'node:crypto'
import { once } from 'node:events'
import net from 'node:net'
import { splitFields } from '#rules/ssh-key.js'
import { joinFields, keyLine, uint32 } from './keys.js'

const APPLICATION = 'ssh:'
const AGENT = { failure: 5, list: 11, listed: 12, sign: 13, signed: 14 }

const sha256 = (bytes) => createHash('sha256').update(bytes).digest()
const bytesOf = (base64url) => Buffer.from(base64url, 'base64url')

function signedNumber(bytes) {
  const digits = bytes.subarray(bytes.findIndex(Boolean))
  return digits[0] < 0x80 ? digits : Buffer.concat([Buffer.of(0), digits])
}

const MAKERS = {
  ed25519() {
    const { publicKey, privateKey } = generateKeyPairSync('ed25519')
    return {
      type: 'sk-ssh-ed25519@openssh.com',
      fields: [bytesOf(publicKey.export({ format: 'jwk' }).x)],
      signBare: (data) => sign(null, data, privateKey)
    }
  },
  ecdsa() {
    const pair = generateKeyPairSync('ec', { namedCurve: 'P-256' })
    const { x, y } = pair.publicKey.export({ format: 'jwk' })
    return {
      type: 'sk-ecdsa-sha2-nistp256@openssh.com',
      fields: [
        'nistp256',
        Buffer.concat([Buffer.of(4), bytesOf(x), bytesOf(y)])
      ],
      signBare(data) {
        const key = { key: pair.privateKey, dsaEncoding: 'ieee-p1363' }
        const both = sign('sha256', data, key)
        return joinFields(
          ...[both.subarray(0, 32), both.subarray(32)].map(signedNumber)
        )
      }
    }
  }
}

/** Returns `{ line, agent }`. Its `isTouched` and `isForged` decide how it signs. */
export async function startHardwareKey(t, kind, socketPath) {
  const { type, fields, signBare } = MAKERS[kind]()
  const line = keyLine(type, ...fields, APPLICATION)
  const key = { line, agent: socketPath, isTouched: true, isForged: false }

  function signature(data) {
    const trailer = Buffer.concat([Buffer.of(Number(key.isTouched)), uint32(1)])
    const wrapped = Buffer.concat([
      sha256(APPLICATION),
      trailer,
      sha256(key.isForged ? 'other data' : data)
    ])
    return Buffer.concat([joinFields(type, signBare(wrapped)), trailer])
  }

  function answer(request) {
    if (request[0] === AGENT.list) {
      const blob = joinFields(type, ...fields, APPLICATION)
      return [Buffer.of(AGENT.listed), uint32(1), joinFields(blob, 'token')]
    }
    if (request[0] !== AGENT.sign) return [Buffer.of(AGENT.failure)]
    const [, data] = splitFields(request.subarray(1, -4))
    return [Buffer.of(AGENT.signed), joinFields(signature(data))]
  }

  const agent = net.createServer((socket) => {
    let received = Buffer.alloc(0)
    socket.on('data', (bytes) => {
      received = Buffer.concat([received, bytes])
      const [request] = splitFields(received) ?? []
      if (!request) return
      received = Buffer.alloc(0)
      socket.write(joinFields(Buffer.concat(answer(request))))
    })
  })
  await once(agent.listen(socketPath), 'listening')
  t.after(() => agent.close())
  return key
}
