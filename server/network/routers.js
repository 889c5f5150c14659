import { devicesOf } from '#server/equipment/devices.js'
import { deploymentOf } from './deployment.js'

export const isRouter = ({ adoption, type }) =>
  adoption === 'adopted' && type === 'router'

/** The devices that enforce a site's filters, firewall and tunnels. */
export async function routersOf(call) {
  const devices = await devicesOf(call, [call.site.id])
  return devices.filter(isRouter)
}

export const routerRoutes = [
  {
    method: 'GET',
    path: '/sites/:id/router-deployment',
    summary: "Whether a site's routers have applied all that was saved",
    access: { can: 'site.read', on: 'sites' },
    read: async (call) =>
      deploymentOf(await routersOf(call), call.site.configVersion)
  }
]
