import { signInSchema, signUpSchema } from '#rules/schemas/account.js'
import { refusedWith } from '#server/platform/http/answers.js'
import { invalid, unauthorized } from '#server/platform/http/errors.js'
import { signInAnswer } from './answers.js'
import { countAttempt, passwordLimits, refundAttempt } from './attempts.js'
import {
  admitNewcomer,
  cookieOption,
  createUser,
  deliverToken,
  startSession
} from './entry.js'
import { hashPassword, passwordMatches } from './passwords.js'
import { clearSessionCookie } from './sessions.js'

async function prepareSignUp(call) {
  await admitNewcomer(call)
  return hashPassword(call.body.password, call.services.settings)
}

async function signUp(call) {
  const user = await createUser(call, {
    name: call.body.name,
    email: call.body.email,
    authProvider: 'password',
    passwordHash: call.prepared
  })
  if (!user) {
    throw invalid({
      email: 'This email already has an account. Sign in instead.'
    })
  }
  return startSession(call, user)
}

async function checkCredentials(call) {
  const { email, password } = call.body
  const limits = passwordLimits(call.request, email)
  await countAttempt(call, limits)
  const user = await call.db('users').where({ email }).first()
  const { settings } = call.services
  if (!(await passwordMatches(password, user?.passwordHash, settings))) {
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
    body: signUpSchema.keys({ cookie: cookieOption }),
    status: 201,
    answer: signInAnswer,
    refusals: refusedWith([403]),
    prepare: prepareSignUp,
    write: signUp,
    respond: deliverToken
  },
  {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: signInSchema.keys({ cookie: cookieOption }),
    answer: signInAnswer,
    refusals: refusedWith([401]),
    prepare: checkCredentials,
    write: signIn,
    respond: deliverToken
  },
  {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this sign-in',
    access: 'signedIn',
    answer: null,
    write: signOut,
    respond: clearSessionCookie
  }
]
