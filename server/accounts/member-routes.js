import { grantSchema } from '#rules/schemas/account.js'
import { changesBetween } from '#server/platform/http/edits.js'
import { conflict, notFound } from '#server/platform/http/errors.js'
import { wholeList } from '#server/platform/http/lists.js'
import { memberAnswer, memberListAnswer } from './answers.js'
import { addGrant, checkGrant, removeGrants } from './grants.js'

async function membersOf({ db, accountId }) {
  const people = await db('account_members')
    .join('users', 'users.id', 'userId')
    .where({ accountId })
    .orderBy(['joinedAt', 'id'])
    .select('id', 'name', 'email', 'isOwner')
  const memberships = await db('memberships')
    .join('sites', 'sites.id', 'siteId')
    .where({ accountId })
    .orderBy('name')
    .select('userId', 'siteId', 'name as siteName', 'role')

  const members = new Map(
    people.map((person) => [
      person.id,
      { ...person, isOwner: Boolean(person.isOwner), sites: [] }
    ])
  )
  for (const { userId, ...site } of memberships) {
    const member = members.get(userId)
    if (!member.isOwner) member.sites.push(site)
  }
  return [...members.values()]
}

const accessOf = ({ isOwner, sites }) => ({
  role: isOwner
    ? 'owner'
    : [...new Set(sites.map(({ role }) => role))].join(', '),
  sites: sites.map(({ siteName }) => siteName)
})

async function findMember(call) {
  const members = await membersOf(call)
  const member = members.find(({ id }) => id === call.params.userId)
  if (!member) throw notFound()
  return { member, ownerCount: members.filter(({ isOwner }) => isOwner).length }
}

/** Strips a member's access, with the ways back in that they made as an owner. */
async function withdrawAccess(call, { member, ownerCount }) {
  const { db, accountId } = call
  if (member.isOwner && ownerCount === 1) {
    throw conflict('An account needs an owner. Make someone else one first.')
  }
  await removeGrants(db, member.id, accountId)
  await db('invites').where({ accountId, invitedBy: member.id }).delete()
  await db('enrolment_codes')
    .where({ createdBy: member.id })
    .whereIn('siteId', db('sites').where({ accountId }).select('id'))
    .delete()
  await call.services.removeSshKeysAddedBy(call, member.id)
}

async function changeMember(call) {
  const { db, accountId, body } = call
  const before = await findMember(call)
  const { id, email } = before.member
  await checkGrant(db, accountId, body)
  if (body.role !== 'owner') await withdrawAccess(call, before)
  await addGrant(call, id, accountId, body)

  const { member } = await findMember(call)
  const changes = changesBetween(accessOf(before.member), accessOf(member))
  await call.audit({
    action: 'member.update',
    target: email,
    detail: { changes }
  })
  return member
}

async function removeMember(call) {
  const found = await findMember(call)
  await withdrawAccess(call, found)
  await call.audit({ action: 'member.remove', target: found.member.email })
}

const access = { can: 'account.manage', on: 'accounts' }

export const memberRoutes = [
  {
    method: 'GET',
    path: '/accounts/:id/members',
    summary: "List an account's members",
    access,
    answer: memberListAnswer,
    read: async (call) => wholeList(await membersOf(call))
  },
  {
    method: 'PUT',
    path: '/accounts/:id/members/:userId',
    summary: "Set a member's role and sites",
    access,
    body: grantSchema,
    answer: memberAnswer,
    write: changeMember
  },
  {
    method: 'DELETE',
    path: '/accounts/:id/members/:userId',
    summary: 'Remove a member',
    access,
    answer: null,
    write: removeMember
  }
]
