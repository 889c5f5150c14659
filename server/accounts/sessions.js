import { randomUUID } from 'node:crypto'
import { DAY, HOUR, SECOND } from '#rules/time.js'
import { fixedQuery } from '#server/platform/db/fixed.js'
import { hashToken, newToken } from '#server/platform/db/tokens.js'
import { forbidden, unauthorized } from '#server/platform/http/errors.js'

// A sign-in lasts from its last use, an API token from its creation.
const LIFETIME_MS = { signIn: 30 * DAY, apiToken: 365 * DAY }

export async function createSession({ db, now }, userId, kind, label) {
  const token = newToken()
  const session = {
    id: randomUUID(),
    userId,
    tokenHash: hashToken(token),
    kind,
    label,
    createdAt: now,
    lastUsedAt: now,
    expiresAt: now + LIFETIME_MS[kind]
  }
  await db('sessions').insert(session)
  return { token, session }
}

function cookieOf({ request, services }) {
  const secure = request.protocol === 'https'
  // Cookies ignore ports, so two servers on one host need different names.
  const server = services.authority.fingerprint.replaceAll(':', '').slice(0, 8)
  return {
    name: `${secure ? '__Host-' : ''}sitewave-${server}`,
    options: { path: '/', httpOnly: true, sameSite: 'strict', secure }
  }
}

export function setSessionCookie(call, token) {
  const { name, options } = cookieOf(call)
  // The server decides when it ends; this is the longest that browsers allow.
  call.reply.setCookie(name, token, {
    ...options,
    maxAge: (400 * DAY) / SECOND
  })
}

export function clearSessionCookie(call) {
  const { name, options } = cookieOf(call)
  call.reply.clearCookie(name, options)
}

function tokenOf(call) {
  const { headers, cookies, method } = call.request
  const bearer = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')
  if (bearer) return bearer[1]

  const token = cookies[cookieOf(call).name]
  // Another site cannot add a header without a preflight, which we never allow.
  const isSafe =
    ['GET', 'HEAD'].includes(method) || headers['x-sitewave-client']
  if (token && !isSafe) {
    throw forbidden(
      'A request with a cookie needs the X-Sitewave-Client header'
    )
  }
  return token
}

const sessionWithHash = fixedQuery((db, tokenHash) =>
  db('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .where({ tokenHash })
    .select('sessions.id', 'kind', 'lastUsedAt', 'expiresAt')
    .select('userId', 'name', 'email')
)

/** The caller's `{ user, session }`, or null. */
export async function findCaller(call) {
  const { db, now } = call
  const token = tokenOf(call)
  if (!token) return null
  const [row] = await sessionWithHash(db, hashToken(token))
  if (!row || row.expiresAt <= now) return null

  const { id, kind, userId, name, email } = row
  // Hourly at most, or every poll would be a write.
  if (now - row.lastUsedAt > HOUR) {
    const expiresAt =
      kind === 'signIn' ? now + LIFETIME_MS.signIn : row.expiresAt
    await db('sessions').where({ id }).update({ lastUsedAt: now, expiresAt })
  }
  return { user: { id: userId, name, email }, session: { id, kind } }
}

export async function authenticate(call) {
  const caller = await findCaller(call)
  if (!caller) throw unauthorized()
  return caller
}
