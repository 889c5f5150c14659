import { can } from '#rules/roles.js'
import { useSite } from 'navigation'

/** Whether this person's role on the current site has a permission of rules/roles.js. */
export const useCan = (permission) => can(useSite().role, permission)
