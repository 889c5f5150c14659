import { Agent } from 'undici'
import { httpClient } from '#server/testing/http-client.js'
import { FORMAT, FORMAT_HEADER } from '../protocol.js'

/** Calls a test server's controller port as a backend with this token would. */
export const asBackend = (server, token, format = FORMAT) =>
  httpClient(server.deviceUrl, {
    token,
    headers: { [FORMAT_HEADER]: format },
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
