import { searchRoute } from './search.js'
import { siteRoutes } from './site-routes.js'

export const routes = [...siteRoutes, searchRoute]
