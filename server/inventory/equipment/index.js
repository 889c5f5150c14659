import { clientRoutes } from './client-routes.js'
import { deviceRoutes } from './device-routes.js'

export { createEquipment } from './service.js'

export const routes = [...deviceRoutes, ...clientRoutes]
