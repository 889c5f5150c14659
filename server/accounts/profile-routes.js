import {
  apiTokenSchema,
  passwordChangeSchema,
  profileSchema
} from '#rules/schemas/account.js'
import { id as idSchema } from '#rules/schemas/common.js'
import { planEdit } from '#server/platform/http/edits.js'
import { forbidden, invalid, notFound } from '#server/platform/http/errors.js'
import { wholeList } from '#server/platform/http/lists.js'
import { isoTime } from '#server/platform/http/range.js'
import { newTokenAnswer, sessionListAnswer, userAnswer } from './answers.js'
import { countAttempt, passwordLimits, refundAttempt } from './attempts.js'
import { hashPassword, passwordMatches } from './passwords.js'
import { createSession } from './sessions.js'
import { presentUser } from './users.js'

async function editProfile(call) {
  const { db, user } = call
  const current = await presentUser(db, user.id)
  const { value, changes } = planEdit(call, profileSchema, current)
  await db('users').where({ id: user.id }).update(value)
  await call.audit({
    action: 'user.update',
    target: user.email,
    detail: { changes }
  })
  return { ...current, ...value }
}

async function prepareNewPassword(call) {
  const { db, user, body, request } = call
  const limits = passwordLimits(request, user.email)
  await countAttempt(call, limits)
  const { passwordHash } = await db('users').where({ id: user.id }).first()
  const { settings } = call.services
  if (!(await passwordMatches(body.currentPassword, passwordHash, settings))) {
    throw invalid({ currentPassword: 'This is not your current password' })
  }
  await refundAttempt(call, limits)
  return hashPassword(body.password, settings)
}

async function changePassword({ db, user, session, prepared, audit }) {
  await db('users').where({ id: user.id }).update({ passwordHash: prepared })
  await db('sessions')
    .where({ userId: user.id, kind: 'signIn' })
    .whereNot({ id: session.id })
    .delete()
  await db('password_resets').where({ userId: user.id }).delete()
  await audit({ action: 'user.changePassword', target: user.email })
}

const presentSession = (call, session) => ({
  id: session.id,
  kind: session.kind,
  label: session.label,
  createdAt: isoTime(session.createdAt),
  lastUsedAt: isoTime(session.lastUsedAt),
  expiresAt: isoTime(session.expiresAt),
  current: session.id === call.session.id
})

async function listSessions(call) {
  const sessions = await call
    .db('sessions')
    .where({ userId: call.user.id })
    .where('expiresAt', '>', call.now)
    .orderBy('createdAt', 'desc')
  return wholeList(sessions.map((session) => presentSession(call, session)))
}

async function createApiToken(call) {
  // Otherwise a leaked token could outlive its own revocation.
  if (call.session.kind === 'apiToken') {
    throw forbidden('An API token cannot create another. Sign in first.')
  }
  const { label } = call.body
  const { token, session } = await createSession(
    call,
    call.user.id,
    'apiToken',
    label
  )
  await call.audit({ action: 'token.create', target: label })
  return { ...presentSession(call, session), token }
}

async function revokeSession({ db, user, params, audit }) {
  if (idSchema.validate(params.id).error) throw notFound()
  const own = { id: params.id, userId: user.id }
  const session = await db('sessions').where(own).first('label')
  if (!session) throw notFound()
  await db('sessions').where(own).delete()
  await audit({ action: 'token.revoke', target: session.label })
}

export const profileRoutes = [
  {
    method: 'GET',
    path: '/me',
    summary: 'Read your profile and accounts',
    access: 'signedIn',
    answer: userAnswer,
    read: ({ db, user }) => presentUser(db, user.id)
  },
  {
    method: 'PUT',
    path: '/me',
    summary: 'Edit your profile',
    access: 'signedIn',
    edits: profileSchema,
    answer: userAnswer,
    write: editProfile
  },
  {
    method: 'PUT',
    path: '/me/password',
    summary: 'Change your password, which ends your other sign-ins',
    access: 'signedIn',
    body: passwordChangeSchema,
    answer: null,
    prepare: prepareNewPassword,
    write: changePassword
  },
  {
    method: 'GET',
    path: '/me/sessions',
    summary: 'List your sign-ins and API tokens',
    access: 'signedIn',
    answer: sessionListAnswer,
    read: listSessions
  },
  {
    method: 'POST',
    path: '/me/tokens',
    summary: 'Create an API token, which is shown once',
    access: 'signedIn',
    body: apiTokenSchema,
    status: 201,
    answer: newTokenAnswer,
    write: createApiToken
  },
  {
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: 'Revoke a sign-in or an API token',
    access: 'signedIn',
    answer: null,
    write: revokeSession
  }
]
