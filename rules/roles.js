/** From least to most trusted. Each role may do all that those before it may. */
export const ROLES = ['viewer', 'manager', 'owner']

const LEAST_ROLE = {
  'site.read': 'viewer',
  'wifi.readPasswords': 'manager',
  'wifi.edit': 'manager',
  'clients.edit': 'manager',
  'filters.edit': 'manager',
  'schedules.edit': 'manager',
  'devices.operate': 'manager',
  'devices.manage': 'owner',
  'filters.editLists': 'owner',
  'ports.edit': 'owner',
  'firewall.edit': 'owner',
  'vpn.edit': 'owner',
  'vpn.readKeys': 'owner',
  'site.manage': 'owner',
  'site.remove': 'owner',
  'account.manage': 'owner'
}

/** The permissions that change a site, as opposed to reading it or running its account. */
export const SITE_EDITS = Object.keys(LEAST_ROLE).filter(
  (permission) => !/\.read|^account\./.test(permission)
)

export function can(role, permission) {
  const leastRole = LEAST_ROLE[permission]
  if (!leastRole) throw new Error(`Unknown permission: ${permission}`)
  return ROLES.indexOf(role) >= ROLES.indexOf(leastRole)
}
