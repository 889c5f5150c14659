// This server as a local controller. The backend's end is server/drivers/sitewave.
import { backendRoutes } from './backend-routes.js'
import { operatorRoutes } from './operator-routes.js'

export const routes = [...operatorRoutes, ...backendRoutes]
