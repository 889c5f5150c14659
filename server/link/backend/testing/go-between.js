import { once } from 'node:events'
import https from 'node:https'
import { text } from 'node:stream/consumers'
import { asBackend } from '#server/link/on-site/testing/backend.js'

/**
 * A port with the certificate of the test server `onSite`, which passes requests on to it.
 * `alter(reply)` may change or replace the `{ status, body }` of each exchange. For any
 * request, `handle({ method, path, body }, pass)` gives the reply, which `pass()` fetches.
 */
export async function startGoBetween(t, onSite) {
  const goBetween = { alter: null, handle: null }
  async function answer(incoming, response) {
    const { method, url: path, headers } = incoming
    const sent = await text(incoming)
    const request = { method, path, body: sent ? JSON.parse(sent) : undefined }
    const token = headers.authorization?.replace('Bearer ', '')
    async function pass() {
      const client = asBackend(onSite, token)
      const { status, body } = await client.request(method, path, request.body)
      return { status, body }
    }
    const reply = await (goBetween.handle?.(request, pass) ?? pass())
    if (isExchange(request)) await goBetween.alter?.(reply)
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

export const isExchange = ({ path }) => path.endsWith('/exchange')

/** Puts a go-between into the link that `startLinked` made. */
export async function interpose(t, { onSite, owner, controller, sync }) {
  const goBetween = await startGoBetween(t, onSite)
  await owner.put(`/controllers/${controller.id}`, { port: goBetween.port })
  await sync()
  return goBetween
}
