// This server as a local controller. The backend's end is server/link/backend.
import { backendRoutes } from './backend-routes.js'
import { operatorRoutes } from './operator-routes.js'

export const routes = [...operatorRoutes, ...backendRoutes]
