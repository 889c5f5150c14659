import { randomUUID } from 'node:crypto'
import Bowser from 'bowser'
import Joi from 'joi'
import { signInSchema, signUpSchema } from '#rules/schemas/account.js'
import { valueOnce } from '#server/db/values.js'
import { invalid, unauthorized } from '#server/http/errors.js'
import {
  countAttempt,
  passwordLimits,
  refundAttempt,
  signUpLimits
} from './attempts.js'
import { findInvite, redeemInvite } from './invites.js'
import { hashPassword, passwordMatches } from './passwords.js'
import {
  clearSessionCookie,
  createSession,
  setSessionCookie
} from './sessions.js'
import { checkMaySignUp } from './sign-up-policy.js'
import { presentUser } from './users.js'

const cookie = Joi.boolean().description(
  'Keep the token in an HttpOnly cookie instead of returning it'
)

function deviceLabel({ headers }) {
  const agent = (headers['user-agent'] || 'Unknown program').slice(0, 256)
  const { browser, os } = Bowser.parse(agent)
  return browser.name && os.name
    ? `${browser.name} on ${os.name}`
    : agent.slice(0, 64)
}

async function startSession(call, user) {
  const label = deviceLabel(call.request)
  const { token } = await createSession(call, user.id, 'signIn', label)
  return { token, user: await presentUser(call.db, user.id) }
}

function deliverToken(call, { token, user }) {
  if (!call.body.cookie) return { token, user }
  setSessionCookie(call, token)
  return { user }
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

async function prepareSignUp(call) {
  await countAttempt(call, signUpLimits(call.request))
  await (call.body.invite ? findInvite(call) : checkMaySignUp(call))
  return hashPassword(call.body.password)
}

async function signUp(call) {
  const { db, body, now } = call
  const [user] = await db('users')
    .insert({
      id: randomUUID(),
      name: body.name,
      email: body.email,
      authProvider: 'password',
      passwordHash: call.prepared,
      createdAt: now
    })
    .onConflict('email')
    .ignore()
    .returning(['id', 'name', 'email'])
  if (!user) {
    throw invalid({
      email: 'This email already has an account. Sign in instead.'
    })
  }
  await call.audit({ actor: user, action: 'user.signUp', target: user.email })
  await (body.invite ? redeemInvite(call, user) : createAccount(call, user))
  return startSession(call, user)
}

async function checkCredentials(call) {
  const { email, password } = call.body
  const limits = passwordLimits(call.request, email)
  await countAttempt(call, limits)
  const user = await call.db('users').where({ email }).first()
  if (!(await passwordMatches(password, user?.passwordHash))) {
    throw unauthorized('Wrong email or password')
  }
  await refundAttempt(call, limits)
  return user
}

async function signIn(call) {
  const user = call.prepared
  await call.audit({ actor: user, action: 'user.signIn', target: user.email })
  return startSession(call, user)
}

async function signOut({ db, session, user, audit }) {
  await db('sessions').where({ id: session.id }).delete()
  await audit({ action: 'user.signOut', target: user.email })
}

export const authRoutes = [
  {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Sign up, with a new account or into the one that invited you',
    access: 'public',
    body: signUpSchema.keys({ cookie }),
    status: 201,
    prepare: prepareSignUp,
    write: signUp,
    respond: deliverToken
  },
  {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: signInSchema.keys({ cookie }),
    prepare: checkCredentials,
    write: signIn,
    respond: deliverToken
  },
  {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this sign-in',
    access: 'signedIn',
    write: signOut,
    respond: clearSessionCookie
  }
]
