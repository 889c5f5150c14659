import { ownedAccountIds, visibleSites } from '#server/accounts/access.js'
import { groupBy } from '#server/platform/collections.js'

/**
 * Owners see their accounts whole; others see their sites and their own sign-ins.
 * Returns a query for each such scope. They do not overlap, and each follows one index,
 * where a single query would read and sort the whole trail for every page.
 */
export async function visibleEvents({ db, user }) {
  const ofAccount = (accountId) => db('audit_events').where({ accountId })
  const owned = await ownedAccountIds(db, user.id)
  const sites = await visibleSites(db, user.id)
  const granted = groupBy(
    sites.filter(({ role }) => role !== 'owner'),
    (site) => site.accountId
  )
  const ofSites = ([accountId, some]) =>
    ofAccount(accountId).whereIn(
      'siteId',
      some.map(({ id }) => id)
    )
  return [
    ...owned.map(ofAccount),
    ...[...granted].map(ofSites),
    ofAccount(null).where({ actorId: user.id })
  ]
}
