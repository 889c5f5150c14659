import { can } from '#rules/roles.js'
import { fixedQuery } from '#server/platform/db/fixed.js'
import { readValue } from '#server/platform/db/values.js'
import { forbidden, notFound } from '#server/platform/http/errors.js'

const UUID = /^[0-9a-f-]{36}$/

/** Sites of the person's accounts, with the columns that decide their role. */
const sitesInAccountsOf = (db, userId) =>
  db('sites')
    .join('account_members', 'account_members.accountId', 'sites.accountId')
    .leftJoin('memberships', {
      'memberships.siteId': 'sites.id',
      'memberships.userId': 'account_members.userId'
    })
    .where('account_members.userId', userId)
    .select('sites.*', 'isOwner', 'memberships.role as siteRole')

const withRole = ({ isOwner, siteRole, ...site }) => ({
  ...site,
  role: isOwner ? 'owner' : siteRole
})

/** Every site that the person may see, each with their `role` in it. */
export async function visibleSites(db, userId) {
  const rows = await sitesInAccountsOf(db, userId)
  return rows.map(withRole).filter((site) => site.role)
}

export const accountsOf = async (db, userId) => {
  const rows = await db('account_members')
    .join('accounts', 'accounts.id', 'accountId')
    .where({ userId })
    .orderBy(['joinedAt', 'id'])
    .select('id', 'name', 'isOwner')
  return rows.map((row) => ({ ...row, isOwner: Boolean(row.isOwner) }))
}

export async function ownedAccountIds(db, userId) {
  const accounts = await accountsOf(db, userId)
  return accounts.filter(({ isOwner }) => isOwner).map(({ id }) => id)
}

/** Owners of the first account operate the server. */
export async function isOperator(db, userId) {
  const operatorAccountId = await readValue(db, 'operatorAccountId')
  return (await ownedAccountIds(db, userId)).includes(operatorAccountId)
}

const siteInAccountsOf = fixedQuery((db, userId, siteId) =>
  sitesInAccountsOf(db, userId).where('sites.id', siteId)
)

async function siteScope(db, userId, siteId) {
  const [row] = await siteInAccountsOf(db, userId, siteId)
  if (!row) return null
  const site = withRole(row)
  return { site, accountId: site.accountId, role: site.role }
}

async function accountScope(db, userId, accountId) {
  const member = await db('account_members')
    .where({ userId, accountId })
    .first()
  return member && { accountId, role: member.isOwner ? 'owner' : null }
}

const SCOPES = { sites: siteScope, accounts: accountScope }

async function scopeOf({ db, user }, table, id, lock) {
  if (SCOPES[table]) {
    if (lock) await db(table).where({ id }).forNoKeyUpdate().first('id')
    return SCOPES[table](db, user.id, id)
  }
  const findItem = () => db(table).where({ id }).first()
  const found = await findItem()
  if (!found) return null
  const scope = found.siteId
    ? await scopeOf({ db, user }, 'sites', found.siteId, lock)
    : await scopeOf({ db, user }, 'accounts', found.accountId, lock)
  // It may have changed while we waited for our turn.
  const item = lock ? await findItem() : found
  return scope && item && { ...scope, item }
}

/**
 * The one place where roles are enforced. Another account's things answer 404,
 * like things that do not exist; a role that falls short answers 403.
 */
export async function authorize(call, access, { lock = false } = {}) {
  if (access === 'public' || access === 'signedIn') return {}
  if (access === 'operator') {
    if (await isOperator(call.db, call.user.id)) return {}
    throw forbidden()
  }
  const { id } = call.params
  const scope = UUID.test(id) && (await scopeOf(call, access.on, id, lock))
  if (!scope) throw notFound()
  if (!can(scope.role, access.can)) throw forbidden()
  return { ...scope, can: (permission) => can(scope.role, permission) }
}
