// Sites, devices and clients as people see and change them. Each combines the inventory
// with its history, its configuration and its controller.
import { clientRoutes } from './clients/routes.js'
import { deviceRoutes } from './devices/routes.js'
import { searchRoute } from './search.js'
import { importRoutes } from './sites/import-routes.js'
import { siteRoutes } from './sites/routes.js'

export const routes = [
  ...siteRoutes,
  ...importRoutes,
  ...deviceRoutes,
  ...clientRoutes,
  searchRoute
]
