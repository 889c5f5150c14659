import { authRoutes } from './auth-routes.js'
import { googleRoutes } from './google/routes.js'
import { inviteRoutes } from './invites.js'
import { memberRoutes } from './member-routes.js'
import { passwordResetRoutes } from './password-resets.js'
import { profileRoutes } from './profile-routes.js'
import { serverRoutes } from './server-routes.js'

export const routes = [
  ...serverRoutes,
  ...authRoutes,
  ...googleRoutes,
  ...passwordResetRoutes,
  ...profileRoutes,
  ...memberRoutes,
  ...inviteRoutes
]
