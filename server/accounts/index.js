import { authRoutes } from './auth-routes.js'
import { inviteRoutes } from './invites.js'
import { memberRoutes } from './member-routes.js'
import { profileRoutes } from './profile-routes.js'
import { serverRoutes } from './server-routes.js'

export const routes = [
  ...serverRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...memberRoutes,
  ...inviteRoutes
]
