import {
  categoryListResource,
  filterResource,
  filterRoutes
} from './filters/index.js'
import { scheduleResource } from './schedules/index.js'
import { ssidResource, ssidRoutes } from './ssids.js'

/** Everything that a site's people edit. What is referred to comes before what refers to it. */
export const resources = [
  scheduleResource,
  ssidResource,
  filterResource,
  categoryListResource
]

export const routes = [
  ...ssidRoutes,
  ...scheduleResource.routes,
  ...filterRoutes
]
