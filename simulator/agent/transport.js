import { once } from 'node:events'
import { Agent, request } from 'node:https'
import { text as readText } from 'node:stream/consumers'
import { createSecureContext } from 'node:tls'
import { gzipSync } from 'node:zlib'

const REPLY_TIMEOUT_MS = 20_000

/**
 * Posts as uclient-fetch does: chunked, labelled as a form, trusting only the
 * server's authority, and with a full TLS 1.2 handshake each time.
 * `keepAlive` spares tests the handshakes.
 */
export function createTransport({ url, authority, keepAlive = false }) {
  const agent = new Agent({
    secureContext: createSecureContext({
      ca: authority,
      maxVersion: 'TLSv1.2'
    }),
    maxCachedSessions: 0,
    keepAlive
  })

  return {
    async post(path, message) {
      const outgoing = request(new URL(path, url), {
        method: 'POST',
        agent,
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        signal: AbortSignal.timeout(REPLY_TIMEOUT_MS)
      })
      outgoing.write(gzipSync(message))
      outgoing.end()
      const [response] = await once(outgoing, 'response')
      const body = await readText(response)
      if (response.statusCode === 200) return body
      throw new Error(`${path} answered ${response.statusCode}: ${body}`)
    },
    close: () => agent.destroy()
  }
}
