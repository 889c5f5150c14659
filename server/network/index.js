import {
  categoryListResource,
  filterResource,
  filterRoutes
} from './filters/index.js'
import {
  firewallGroupResource,
  firewallRuleResource
} from './firewall/index.js'
import { portLabelResource } from './ports/labels.js'
import { portSettingResource } from './ports/settings.js'
import { routerRoutes } from './routers.js'
import { scheduleResource } from './schedules/index.js'
import { passwordRoutes } from './ssid-passwords.js'
import { ssidResource, ssidRoutes } from './ssids.js'
import { vpnTunnelResource } from './vpn/index.js'

/** Everything that a site's people edit. What is referred to comes before what refers to it. */
export const resources = [
  scheduleResource,
  ssidResource,
  portLabelResource,
  portSettingResource,
  filterResource,
  categoryListResource,
  firewallGroupResource,
  firewallRuleResource,
  vpnTunnelResource
]

export const routes = [
  ...routerRoutes,
  ...ssidRoutes,
  ...passwordRoutes,
  ...portLabelResource.routes,
  ...portSettingResource.routes,
  ...scheduleResource.routes,
  ...firewallGroupResource.routes,
  ...firewallRuleResource.routes,
  ...vpnTunnelResource.routes,
  ...filterRoutes
]
