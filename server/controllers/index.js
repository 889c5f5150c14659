import { importRoutes } from './import-routes.js'
import { controllerRoutes } from './routes.js'

export { createControllers } from './service.js'

export const routes = [...controllerRoutes, ...importRoutes]
