import { can } from '#rules/roles.js'
import { useSite } from 'navigation'

/** Whether this person's role has a permission of rules/roles.js, and the site can use it. */
export const canOn = (site, permission) =>
  can(site.role, permission) && !site.limits[permission]

export const useCan = (permission) => canOn(useSite(), permission)
