import { once } from 'node:events'
import https from 'node:https'
import { text } from 'node:stream/consumers'
import { asBackend } from '#server/link/on-site/testing/backend.js'

/**
 * A port with the certificate of the test server `onSite`, which passes requests on
 * to it. `alter(reply)` may change or replace the `{ status, body }` of each exchange.
 */
export async function startGoBetween(t, onSite) {
  const goBetween = { alter: null }
  async function answer(request, response) {
    const { method, url, headers } = request
    const sent = await text(request)
    const token = headers.authorization?.replace('Bearer ', '')
    const reply = await asBackend(onSite, token).request(
      method,
      url,
      sent ? JSON.parse(sent) : undefined
    )
    reply.headers = {}
    if (url.endsWith('/exchange')) await goBetween.alter?.(reply)
    const { status, body } = reply
    response
      .writeHead(status, reply.headers)
      .end(Buffer.isBuffer(body) ? body : JSON.stringify(body))
  }
  const identity = await onSite.services.authority.issue(['127.0.0.1'])
  const server = https.createServer(identity, (request, response) =>
    answer(request, response).catch(() => response.destroy())
  )
  await once(server.listen(0, '127.0.0.1'), 'listening')
  t.after(() => server.close().closeAllConnections())
  return Object.assign(goBetween, { port: server.address().port })
}
