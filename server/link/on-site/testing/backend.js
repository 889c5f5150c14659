import { Agent } from 'undici'
import { httpClient } from '#server/testing/http-client.js'
import { PROTOCOL, PROTOCOL_HEADER } from '../../messages/protocol.js'

/** Calls a test server's controller port as a backend with this token would. */
export const asBackend = (server, token, protocol = PROTOCOL) =>
  httpClient(server.deviceUrl, {
    token,
    headers: { [PROTOCOL_HEADER]: protocol },
    dispatcher: new Agent({
      connect: { ca: server.services.authority.certificate },
      pipelining: 0
    })
  })

/** Fresh credentials for adding the operator's server as a local controller. */
export async function pairingCredentials(operator) {
  const { code } = await operator.post('/server/pairing-code')
  return { pairingCode: code }
}

export async function linkToken(server, operator) {
  const { pairingCode: code } = await pairingCredentials(operator)
  const name = 'backend.example'
  return (await asBackend(server).post('/link', { code, name })).token
}
