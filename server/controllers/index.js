export { controllerRoutes as routes } from './routes.js'
export { createFleet } from './fleet.js'
export { createControllers } from './service.js'
