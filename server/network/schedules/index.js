import { scheduleSchema } from '#rules/schemas/schedule.js'
import { devicesOf } from '#server/history/live/devices.js'
import { STORED_AS, defineResource } from '#server/network/resource.js'
import { groupBy } from '#server/platform/collections.js'
import { SCHEDULE_FIELDS } from '../answers.js'
import { clientsByProfile, clientsUsing } from '../client-profiles.js'
import { deploymentOf } from '../deployment.js'
import { routerBlocksOf, isRouter } from '../routers.js'
import { logSwitches } from './log.js'

const scheduledSsids = ({ db, site }) =>
  db('ssids')
    .where({ siteId: site.id })
    .whereNotNull('scheduleProfileId')
    .orderBy('name')
    .select('name', 'scheduleProfileId')

const isAccessPoint = ({ adoption, abilities }) =>
  adoption === 'adopted' && abilities?.bands.length > 0

async function decorate(call, entries) {
  const { db, site } = call
  const ssids = groupBy(await scheduledSsids(call), (s) => s.scheduleProfileId)
  const clients = await clientsByProfile(db, [site.id], 'scheduleProfileId')
  const devices = await devicesOf(call, [site.id])
  const accessPoints = devices.filter(isAccessPoint)
  const withRouters = devices.filter(
    (one) => isAccessPoint(one) || isRouter(one)
  )
  function deploymentFor({ id, savedVersion }) {
    const needed = { feature: 'schedules', version: savedVersion }
    return clients.has(id)
      ? deploymentOf(withRouters, needed, routerBlocksOf(site))
      : deploymentOf(ssids.has(id) ? accessPoints : [], needed)
  }
  return entries.map(({ row }) => ({
    ssidNames: (ssids.get(row.id) ?? []).map(({ name }) => name),
    clientCount: clients.get(row.id)?.length ?? 0,
    deployment: deploymentFor(row)
  }))
}

async function usedBy(call) {
  const ssids = await scheduledSsids(call).where({
    scheduleProfileId: call.item.id
  })
  return [
    ...ssids.map(({ name }) => `the Wi-Fi network "${name}"`),
    ...(await clientsUsing(call, 'scheduleProfileId'))
  ]
}

export const scheduleResource = defineResource({
  name: 'schedule',
  noun: 'schedule',
  table: 'schedule_profiles',
  path: 'schedules',
  schema: scheduleSchema,
  shows: SCHEDULE_FIELDS,
  columns: { blocks: STORED_AS.json },
  editedWith: 'schedules.edit',
  appliesOnSave: true,
  decorate,
  afterSave: logSwitches,
  usedBy
})
