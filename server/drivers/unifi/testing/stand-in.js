// An HTTPS server on loopback that answers as open-source clients say UniFi Network does.
// It shows that Sitewave copes with such answers, not that a real controller gives them.
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import https from 'node:https'
import { text } from 'node:stream/consumers'
import {
  createAuthority,
  issueCertificate
} from '#server/platform/tls/authority.js'
import { answerForSite, error, ok } from './endpoints.js'
import { catchUp } from './equipment.js'
import { anEstate } from './estate.js'
import { freePort } from '#server/testing/ports.js'

export const ACCOUNT = { username: 'sitewave', password: 'local account 2027' }
export const API_KEY = 'stand-in-key-0123456789'

const PREFIX = '/proxy/network'
const SITE_PATH = /\/(?:api\/s|v2\/api\/site)\/([^/]+)\/(.+)$/

function signIn(unifi, { body }) {
  const { username, password } = unifi.account
  if (body?.username !== username || body.password !== password) {
    return unifi.isConsole
      ? [401, { errors: ['Invalid username or password'] }]
      : error(400, 'Invalid')
  }
  const token = randomUUID()
  unifi.tokens.add(token)
  const headers = unifi.isConsole
    ? {
        'set-cookie': `TOKEN=${token}; Path=/; Secure; Partitioned`,
        'x-csrf-token': unifi.csrfToken
      }
    : { 'set-cookie': [`unifises=${token}`, `csrf_token=${unifi.csrfToken}`] }
  return [...ok(), headers]
}

function turnAway(unifi, { method, headers }) {
  if (unifi.isConsole && headers['x-api-key'] === unifi.apiKey) return null
  const [, token] = /(?:TOKEN|unifises)=([\w-]+)/.exec(headers.cookie) ?? []
  if (!unifi.tokens.has(token)) {
    return unifi.isConsole ? [401, 'Unauthorized'] : error(401, 'LoginRequired')
  }
  const isForged =
    method !== 'GET' && headers['x-csrf-token'] !== unifi.csrfToken
  return isForged ? [403, 'Forbidden'] : null
}

function answer(unifi, request, now) {
  const { isConsole, sites } = unifi
  const { path } = request
  if (path === '/') {
    return isConsole
      ? [200, '<!doctype html>']
      : [302, '', { location: '/manage' }]
  }
  if (path === (isConsole ? '/api/auth/login' : '/api/login')) {
    return signIn(unifi, request)
  }
  if (path.startsWith(PREFIX) !== isConsole) return [404, 'Not Found']
  const refusal = turnAway(unifi, request)
  if (refusal) return refusal
  if (path.endsWith('/api/self/sites')) {
    return ok(sites.map(({ name, desc }) => ({ name, desc, role: 'admin' })))
  }
  if (!request.endpoint) return error(404, 'NotFound')
  const site = sites.find(({ name }) => name === request.siteKey)
  if (!site) return error(401, 'NoSiteContext')
  catchUp(site, now)
  return answerForSite({ ...request, unifi, site, now })
}

/**
 * Resolves with its state, which a test may change: `sites` (see estate.js), `viewOnly`,
 * `drops` (a field that writes lose) and `intercept(request)`, which may resolve with
 * `[status, body, headers]`. It also has `port`, `credentials`, `requests` and `close()`.
 */
export async function startUnifi(options = {}) {
  const { clock = Date, isConsole = true, siteCount = 2 } = options
  const unifi = {
    isConsole,
    identity: randomUUID(),
    account: ACCOUNT,
    apiKey: API_KEY,
    tokens: new Set(),
    csrfToken: randomUUID(),
    historyHours: options.historyHours ?? 2,
    sites: anEstate(siteCount),
    requests: []
  }

  async function serve(incoming, response) {
    const { method, url: path, headers } = incoming
    const [, siteKey, endpoint] = SITE_PATH.exec(path) ?? []
    const body = JSON.parse((await text(incoming)) || 'null')
    const request = { method, path, headers, siteKey, endpoint, body }
    unifi.requests.push(request)
    const [status, reply, replyHeaders] =
      (await unifi.intercept?.(request)) || answer(unifi, request, clock.now())
    const date = new Date(clock.now()).toUTCString()
    response.writeHead(status, { date, ...replyHeaders })
    response.end(typeof reply === 'string' ? reply : JSON.stringify(reply))
  }

  const server = https.createServer(
    await issueCertificate(await createAuthority(), ['unifi.local']),
    (incoming, response) =>
      serve(incoming, response).catch(() => response.destroy())
  )
  await once(server.listen(await freePort(), '127.0.0.1'), 'listening')
  return Object.assign(unifi, {
    port: server.address().port,
    credentials: isConsole ? { apiKey: API_KEY } : ACCOUNT,
    close() {
      server.close()
      server.closeAllConnections()
    }
  })
}
