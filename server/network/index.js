export { ssidRoutes as routes } from './ssids.js'
