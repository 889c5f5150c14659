// The one-time code, and the token that a backend gets for it.
import { randomInt, randomUUID } from 'node:crypto'
import { MINUTE } from '#rules/time.js'
import { recordAudit } from '#server/accounts/audit/record.js'
import { hashToken, newToken } from '#server/platform/db/tokens.js'
import { writeValue } from '#server/platform/db/values.js'
import {
  ApiError,
  notFound,
  unauthorized
} from '#server/platform/http/errors.js'
import { isoTime } from '#server/platform/http/range.js'
import { VERSION } from '#server/platform/settings.js'
import {
  PROTOCOL,
  PROTOCOL_HEADER,
  UPGRADE_REQUIRED
} from '../messages/protocol.js'
import { replaceConsoleKeys } from '../ssh/shared-keys.js'
import { managedSites, operatorAccountId, releaseSite } from './linked-sites.js'

export const CODE_LIFETIME_MS = 15 * MINUTE
const SEEN_REFRESH_MS = MINUTE

// No 0, 1, I or O, which are misread. Twelve of these are 60 bits.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ'
const CODE_LENGTH = 12

const hashCode = (code) =>
  hashToken(code.toUpperCase().replace(/[^0-9A-Z]/g, ''))

/** A new code, in place of any earlier one, and the audit event that goes with it. */
export async function createPairingCode({ services, db, now }) {
  const letters = Array.from(
    { length: CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)]
  )
  const code = letters.join('').match(/.{4}/g).join('-')
  const expiresAt = now + CODE_LIFETIME_MS
  await writeValue(db, 'pairingCode', `${hashCode(code)} ${expiresAt}`)
  const { fingerprint } = services.authority
  return {
    pairing: { code, fingerprint, expiresAt: isoTime(expiresAt) },
    event: {
      accountId: await operatorAccountId(db),
      action: 'pairingCode.create',
      target: 'This server'
    }
  }
}

async function spendCode({ db, now }, code) {
  const stored = () => db('server_values').where({ name: 'pairingCode' })
  const row = await stored().forUpdate().first()
  const [hash, expiresAt] = row?.value.split(' ') ?? []
  if (hash !== hashCode(code) || Number(expiresAt) <= now) {
    throw unauthorized('This pairing code is wrong, used or expired')
  }
  await stored().delete()
}

/** Revokes the token and gives every site back. Returns the link that ended, if any. */
export async function endLink(call) {
  const link = await call.db('links').forUpdate().first()
  await call.db('links').delete()
  for (const site of await managedSites(call.db).forNoKeyUpdate()) {
    await releaseSite(call, site)
  }
  await replaceConsoleKeys(call.db, [])
  return link
}

/** A server has one backend, so pairing ends an earlier link. */
export async function exchangeCode(call, { code, name }) {
  const { db, now } = call
  await spendCode(call, code)
  const accountId = await operatorAccountId(db)
  const actor = { name }
  const earlier = await endLink(call)
  if (earlier) {
    const event = { action: 'link.delete', target: earlier.name }
    await recordAudit(call, { ...event, accountId, actor })
  }
  const token = newToken()
  await db('links').insert({
    id: randomUUID(),
    name,
    tokenHash: hashToken(token),
    createdAt: now,
    lastSeenAt: now
  })
  await call.audit({ accountId, actor, action: 'link.create', target: name })
  return { token }
}

// All that revoking a key or unlinking takes. No disagreement may stand in their way.
const FOR_ANY_RELEASE = ['GET /link', 'PUT /link/ssh-keys', 'DELETE /link']

/** Backends call the controller port alone, and must send messages that we can read. */
export function refuseOtherCallers({ request }) {
  if (!request.raw.onControllerPort) throw notFound()
  if (request.headers[PROTOCOL_HEADER] === PROTOCOL) return
  if (FOR_ANY_RELEASE.includes(`${request.method} ${request.routeOptions.url}`))
    return
  throw new ApiError(UPGRADE_REQUIRED, 'Upgrade Sitewave at the backend', {
    version: VERSION
  })
}

/** The link that the request's token belongs to. It opens no other kind of route. */
export async function authenticateLink(call) {
  const { db, request, now } = call
  refuseOtherCallers(call)
  const token = request.headers.authorization?.replace(/^Bearer /, '') ?? ''
  const link = await db('links')
    .where({ tokenHash: hashToken(token) })
    .first()
  if (!link) throw unauthorized('This link has been revoked')
  if (now - link.lastSeenAt >= SEEN_REFRESH_MS) {
    await db('links').where({ id: link.id }).update({ lastSeenAt: now })
  }
  return { link }
}

/** Runs `work` in a transaction that an unlink cannot overtake. */
export const whileLinked = (call, work) =>
  call.db.transaction(async (db) => {
    const link = await db('links')
      .where({ id: call.link.id })
      .forShare()
      .first()
    if (!link) throw unauthorized('This link has been revoked')
    return work({ ...call, db })
  })
