import { insertRows, upsertRows } from '#server/platform/db/bulk.js'
import { invalid } from '#server/platform/http/errors.js'

// A grant is `{ role, siteIds }`: what an invite offers, or a member holds.

export const sitesOfGrant = (db, accountId, { siteIds }) =>
  db('sites')
    .where({ accountId })
    .whereIn('id', siteIds)
    .orderBy('name')
    .select('id', 'name')

/** Refuses sites of other accounts, and describes the grant for the audit trail. */
export async function checkGrant(db, accountId, grant) {
  const sites = await sitesOfGrant(db, accountId, grant)
  if (sites.length !== grant.siteIds.length) {
    throw invalid({ siteIds: 'One of these sites is not in this account' })
  }
  return { role: grant.role, sites: sites.map(({ name }) => name) }
}

/** Adds a grant to what the person already holds. It never lowers a role. */
export async function addGrant({ db, now }, userId, accountId, grant) {
  const isOwner = grant.role === 'owner'
  const member = db('account_members')
    .insert({ userId, accountId, isOwner, joinedAt: now })
    .onConflict(['userId', 'accountId'])
  await (isOwner ? member.merge(['isOwner']) : member.ignore())
  if (isOwner) return

  const { role } = grant
  const sites = await sitesOfGrant(db, accountId, grant)
  const rows = sites.map(({ id }) => ({ userId, siteId: id, role }))
  if (role === 'manager') {
    await upsertRows(db, 'memberships', rows, ['userId', 'siteId'])
  } else await insertRows(db, 'memberships', rows, 'on conflict do nothing')
}

export async function removeGrants(db, userId, accountId) {
  await db('memberships')
    .where({ userId })
    .whereIn('siteId', db('sites').where({ accountId }).select('id'))
    .delete()
  await db('account_members').where({ userId, accountId }).delete()
}
