// What every way of signing in or up ends with.
import { randomUUID } from 'node:crypto'
import Bowser from 'bowser'
import Joi from 'joi'
import { valueOnce } from '#server/platform/db/values.js'
import { countAttempt, signUpLimits } from './attempts.js'
import { findInvite, redeemInvite } from './invites.js'
import { createSession, setSessionCookie } from './sessions.js'
import { checkMaySignUp } from './sign-up-policy.js'
import { presentUser } from './users.js'

export const cookieOption = Joi.boolean().description(
  'Keep the token in an HttpOnly cookie instead of returning it'
)

function deviceLabel({ headers }) {
  const agent = (headers['user-agent'] || 'Unknown program').slice(0, 256)
  const { browser, os } = Bowser.parse(agent)
  return browser.name && os.name
    ? `${browser.name} on ${os.name}`
    : agent.slice(0, 64)
}

export async function startSession(call, user) {
  const label = deviceLabel(call.request)
  const { token } = await createSession(call, user.id, 'signIn', label)
  return { token, user: await presentUser(call.db, user.id) }
}

export function deliverToken(call, { token, ...entered }) {
  if (!call.body.cookie) return { token, ...entered }
  setSessionCookie(call, token)
  return entered
}

/** Refuses a newcomer whom neither an invite nor the sign-up policy lets in. */
export async function admitNewcomer(call) {
  await countAttempt(call, signUpLimits(call.request))
  await (call.body.invite ? findInvite(call) : checkMaySignUp(call))
}

async function createAccount({ db, now }, user) {
  const id = randomUUID()
  await db('accounts').insert({ id, name: user.name, createdAt: now })
  await db('account_members').insert({
    userId: user.id,
    accountId: id,
    isOwner: true,
    joinedAt: now
  })
  await valueOnce(db, 'operatorAccountId', () => id)
}

/** A new person, in the inviting account or one of their own. Null if the email is taken. */
export async function createUser(call, columns) {
  const { db, body, now } = call
  const [user] = await db('users')
    .insert({ id: randomUUID(), ...columns, createdAt: now })
    .onConflict('email')
    .ignore()
    .returning(['id', 'name', 'email'])
  if (!user) return null
  await call.audit({ actor: user, action: 'user.signUp', target: user.email })
  await (body.invite ? redeemInvite(call, user) : createAccount(call, user))
  return user
}
