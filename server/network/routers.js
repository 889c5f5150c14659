import Joi from 'joi'
import { devicesOf } from '#server/history/live/devices.js'
import { deploymentAnswer } from './answers.js'
import { deploymentOf } from './deployment.js'

export const isRouter = ({ adoption, type }) =>
  adoption === 'adopted' && type === 'router'

/** The devices that enforce a site's filters, firewall and tunnels. */
export async function routersOf(call, siteIds = [call.site.id]) {
  const devices = await devicesOf(call, siteIds, { type: 'router' })
  return devices.filter(isRouter)
}

/** A router cuts off a client on a schedule in the same way as a blocked one. */
export const routerBlocksOf = (site) => ({
  feature: 'blocks',
  version: site.configVersion
})

async function readDeployment(call) {
  const { site, query } = call
  return deploymentOf(
    await routersOf(call),
    { feature: query.feature, version: site.configVersion },
    query.feature === 'schedules' && routerBlocksOf(site)
  )
}

export const routerRoutes = [
  {
    method: 'GET',
    path: '/sites/:id/router-deployment',
    summary: "Whether a site's routers have applied one feature, or all",
    access: { can: 'site.read', on: 'sites' },
    query: Joi.object({
      feature: Joi.valid('firewall', 'filters', 'vpn', 'blocks', 'schedules')
    }),
    answer: deploymentAnswer,
    read: readDeployment
  }
]
