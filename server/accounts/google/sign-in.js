// From an ID token to a person. People are known by Google's id, never by email.
import { phoneNonceOrigin } from '#rules/google.js'
import { signUpSchema } from '#rules/schemas/account.js'
import { conflict, forbidden, notFound } from '#server/platform/http/errors.js'
import { admitNewcomer, createUser, startSession } from '../entry.js'
import { redeemInvite } from '../invites.js'

export function googleOf({ services }) {
  if (!services.google) throw notFound('Google sign-in is off on this server')
  return services.google
}

const findUser = (db, subject) =>
  db('google_identities')
    .join('users', 'users.id', 'userId')
    .where({ subject })
    .first('id', 'name', 'email')

function cleaned(field, value) {
  const result = signUpSchema.extract(field).validate(value)
  return result.error ? null : result.value
}

/** One phone app serves many servers, so a token that it gave one must not open another. */
function refuseOtherServers({ urls }, nonce) {
  const origin = phoneNonceOrigin(nonce)
  const ours = Object.values(urls).map((url) => new URL(url).origin)
  if (!origin || ours.includes(origin)) return
  throw forbidden(
    `To sign in with Google, connect to this server as ${urls.public}`
  )
}

/** The `{ subject, email, name }` that the token proves, if that person may come in. */
export async function checkIdToken(call, idToken) {
  const claims = await googleOf(call).verify(idToken, call.now)
  refuseOtherServers(call.services, claims.nonce)
  const email = claims.email_verified === true && cleaned('email', claims.email)
  if (!email) throw forbidden('Google has not verified this email address')

  const subject = claims.sub
  if (!(await findUser(call.db, subject))) {
    if (await call.db('users').where({ email }).first('id')) throw emailTaken()
    await admitNewcomer(call)
  }
  const name = cleaned('name', claims.name) ?? email.split('@')[0].slice(0, 64)
  return { subject, email, name }
}

const emailTaken = () =>
  conflict(
    'This email already has an account here. Sign in with its password, or ask an owner for a reset link.'
  )

export async function enterWithGoogle(call, { subject, ...person }) {
  const known = await findUser(call.db, subject)
  if (known) {
    await call.audit({
      actor: known,
      action: 'user.signIn',
      target: known.email
    })
    if (call.body.invite) await redeemInvite(call, known)
    return startSession(call, known)
  }
  const user = await createUser(call, { ...person, authProvider: 'google' })
  if (!user) throw emailTaken()
  await call.db('google_identities').insert({ subject, userId: user.id })
  return startSession(call, user)
}
