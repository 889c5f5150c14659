import { can } from '#rules/roles.js'
import { routes } from 'routes'

const accountRole = (user) =>
  user.accounts.some((account) => account.isOwner) ? 'owner' : 'viewer'

/** A site's screens go by the role on that site, and the others by the role in the account. */
export function mayOpen(route, user, site) {
  if (!route.needs) return true
  const role = route.path.includes(':siteId') ? site.role : accountRole(user)
  return can(role, route.needs)
}

/** The screens of one group that this person may open. */
export const routesFor = (group, user, site) =>
  routes.filter((route) => route.group === group && mayOpen(route, user, site))
