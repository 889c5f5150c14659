export { controllerRoutes as routes } from './routes.js'
export { createControllers } from './service.js'
