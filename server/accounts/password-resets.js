import { passwordResetSchema, resetLinkSchema } from '#rules/schemas/account.js'
import { id as idSchema } from '#rules/schemas/common.js'
import { HOUR } from '#rules/time.js'
import { hashToken, newToken } from '#server/platform/db/tokens.js'
import { conflict, invalid, notFound } from '#server/platform/http/errors.js'
import { isoTime } from '#server/platform/http/range.js'
import { accountsOf, ownedAccountIds } from './access.js'
import { resetLinkAnswer, resetPreviewAnswer, signInAnswer } from './answers.js'
import { cookieOption, deliverToken, startSession } from './entry.js'
import { hashPassword } from './passwords.js'

const LIFETIME_MS = 24 * HOUR

/** Sets a password and closes every other way in, since one may be a thief's. */
export async function replacePassword(db, userId, passwordHash) {
  await db('users')
    .where({ id: userId })
    .update({ passwordHash, authProvider: 'password' })
  for (const table of ['sessions', 'password_resets', 'google_identities']) {
    await db(table).where({ userId }).delete()
  }
}

const accountIdsOf = async (db, userId) =>
  (await accountsOf(db, userId)).map(({ id }) => id)

async function createLink({ db, accountId, params, user, now, ...call }) {
  const { userId } = params
  if (idSchema.validate(userId).error) throw notFound()
  const accountIds = await accountIdsOf(db, userId)
  if (!accountIds.includes(accountId)) throw notFound()
  if (userId === user.id) {
    throw conflict('Change your own password in Settings')
  }
  const { name, email } = await db('users').where({ id: userId }).first()
  // Whoever holds the link becomes this person, in all of their accounts.
  if (accountIds.length > 1) {
    throw conflict(
      `${name} also belongs to another account. Ask the server's operator to run "sitewave reset-password".`
    )
  }

  const token = newToken()
  const expiresAt = now + LIFETIME_MS
  await db('password_resets')
    .insert({
      userId,
      accountId,
      createdBy: user.id,
      tokenHash: hashToken(token),
      expiresAt
    })
    .onConflict('userId')
    .merge()
  await call.audit({ action: 'member.resetLink', target: email })
  return {
    url: `${call.services.urls.public}/app/reset-password#${token}`,
    expiresAt: isoTime(expiresAt)
  }
}

/** Either person's role may have changed since the link was made. */
async function isStillAllowed(db, { userId, accountId, createdBy }) {
  const accountIds = await accountIdsOf(db, userId)
  const owned = await ownedAccountIds(db, createdBy)
  return accountIds.join() === accountId && owned.includes(accountId)
}

async function findReset({ db, body, now }) {
  const reset = await db('password_resets')
    .where({ tokenHash: hashToken(body.token) })
    .where('expiresAt', '>', now)
    .forUpdate()
    .first()
  if (!reset || !(await isStillAllowed(db, reset))) {
    throw invalid({
      token: 'This link has expired or was already used. Ask for a new one.'
    })
  }
  const user = await db('users').where({ id: reset.userId }).first()
  return { ...reset, user }
}

async function prepareReset(call) {
  await findReset(call)
  return hashPassword(call.body.password, call.services.settings)
}

async function resetPassword(call) {
  const { user, accountId } = await findReset(call)
  await replacePassword(call.db, user.id, call.prepared)
  await call.audit({
    actor: user,
    accountId,
    action: 'user.resetPassword',
    target: user.email
  })
  return startSession(call, user)
}

export const passwordResetRoutes = [
  {
    method: 'POST',
    path: '/accounts/:id/members/:userId/reset-link',
    summary:
      "Create a link that sets a member's password, good once and for a day",
    access: { can: 'account.manage', on: 'accounts' },
    status: 201,
    answer: resetLinkAnswer,
    write: createLink
  },
  {
    method: 'POST',
    path: '/auth/reset-password/preview',
    summary: 'Read whose password a reset link sets',
    access: 'public',
    body: resetLinkSchema,
    answer: resetPreviewAnswer,
    read: async (call) => ({ email: (await findReset(call)).user.email })
  },
  {
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a password with a reset link, ending all sign-ins and tokens',
    access: 'public',
    body: passwordResetSchema.keys({ cookie: cookieOption }),
    answer: signInAnswer,
    prepare: prepareReset,
    write: resetPassword,
    respond: deliverToken
  }
]
