import { ssidResource, ssidRoutes } from './ssids.js'

/** Everything that a site's people edit. What is referred to comes before what refers to it. */
export const resources = [ssidResource]

export const routes = [...ssidRoutes]
