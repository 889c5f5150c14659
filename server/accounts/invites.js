import { randomUUID } from 'node:crypto'
import { grantSchema, inviteSchema } from '#rules/schemas/account.js'
import { DAY } from '#rules/time.js'
import { hashToken, newToken } from '#server/platform/db/tokens.js'
import { changesBetween } from '#server/platform/http/edits.js'
import { invalid } from '#server/platform/http/errors.js'
import { wholeList } from '#server/platform/http/lists.js'
import { isoTime } from '#server/platform/http/range.js'
import {
  inviteListAnswer,
  invitePreviewAnswer,
  newInviteAnswer,
  userAnswer
} from './answers.js'
import { addGrant, checkGrant, sitesOfGrant } from './grants.js'
import { presentUser } from './users.js'

const LIFETIME_MS = 7 * DAY

const grantOf = ({ role, siteIds }) => ({ role, siteIds: JSON.parse(siteIds) })

const presentInvite = (invite) => ({
  id: invite.id,
  ...grantOf(invite),
  createdAt: isoTime(invite.createdAt),
  expiresAt: isoTime(invite.expiresAt)
})

/** The invite that the call's body names, if it can still be used. */
export async function findInvite({ db, body, now }) {
  const invite = await db('invites')
    .where({ tokenHash: hashToken(body.invite) })
    .where('expiresAt', '>', now)
    .forUpdate()
    .first()
  if (invite) return invite
  throw invalid({
    invite: 'This invite has expired or was already used. Ask for a new one.'
  })
}

export async function redeemInvite(call, user) {
  const invite = await findInvite(call)
  await call.db('invites').where({ id: invite.id }).delete()
  await addGrant(call, user.id, invite.accountId, grantOf(invite))
  await call.audit({
    actor: user,
    accountId: invite.accountId,
    action: 'member.join',
    target: user.email,
    detail: { changes: changesBetween({}, { role: invite.role }) }
  })
}

async function createInvite({ db, body, accountId, user, now, ...call }) {
  const described = await checkGrant(db, accountId, body)
  const token = newToken()
  const invite = {
    id: randomUUID(),
    accountId,
    invitedBy: user.id,
    tokenHash: hashToken(token),
    role: body.role,
    siteIds: JSON.stringify(body.siteIds),
    createdAt: now,
    expiresAt: now + LIFETIME_MS
  }
  await db('invites').insert(invite)
  await call.audit({
    action: 'invite.create',
    target: body.role,
    detail: { changes: changesBetween({}, described) }
  })
  // After the #, the token reaches no log of any proxy.
  const url = `${call.services.urls.public}/app/invite#${token}`
  return { ...presentInvite(invite), url }
}

async function listInvites({ db, accountId, now }) {
  const invites = await db('invites')
    .where({ accountId })
    .where('expiresAt', '>', now)
    .orderBy('createdAt', 'desc')
  return wholeList(invites.map(presentInvite))
}

async function revokeInvite({ db, item, audit }) {
  await db('invites').where({ id: item.id }).delete()
  await audit({ action: 'invite.revoke', target: item.role })
}

async function previewInvite(call) {
  const { db } = call
  const invite = await findInvite(call)
  const account = await db('accounts').where({ id: invite.accountId }).first()
  const inviter = await db('users').where({ id: invite.invitedBy }).first()
  const sites = await sitesOfGrant(db, account.id, grantOf(invite))
  return {
    accountName: account.name,
    invitedBy: inviter.name,
    role: invite.role,
    siteNames: sites.map(({ name }) => name),
    expiresAt: isoTime(invite.expiresAt)
  }
}

async function acceptInvite(call) {
  await redeemInvite(call, call.user)
  return presentUser(call.db, call.user.id)
}

export const inviteRoutes = [
  {
    method: 'GET',
    path: '/accounts/:id/invites',
    summary: 'List open invites',
    access: { can: 'account.manage', on: 'accounts' },
    answer: inviteListAnswer,
    read: listInvites
  },
  {
    method: 'POST',
    path: '/accounts/:id/invites',
    summary: 'Create an invite link, good once and for 7 days',
    access: { can: 'account.manage', on: 'accounts' },
    body: grantSchema,
    status: 201,
    answer: newInviteAnswer,
    write: createInvite
  },
  {
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Revoke an invite',
    access: { can: 'account.manage', on: 'invites' },
    answer: null,
    write: revokeInvite
  },
  {
    method: 'POST',
    path: '/invites/preview',
    summary: 'Read what an invite offers',
    access: 'public',
    body: inviteSchema,
    answer: invitePreviewAnswer,
    read: previewInvite
  },
  {
    method: 'POST',
    path: '/invites/accept',
    summary: 'Join the account that an invite is for',
    access: 'signedIn',
    body: inviteSchema,
    answer: userAnswer,
    write: acceptInvite
  }
]
