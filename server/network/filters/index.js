import { filterSchema } from '#rules/schemas/filter.js'
import { visibleSites } from '#server/accounts/access.js'
import { clientLabel } from '#server/inventory/clients.js'
import { STORED_AS, defineResource } from '#server/network/resource.js'
import { distinct, groupBy, indexBy } from '#server/platform/collections.js'
import { FILTER_FIELDS } from '../answers.js'
import { noteFilterMembers } from '../assignments.js'
import {
  clientsByProfile,
  clientsUsing,
  knownClients,
  updateClients
} from '../client-profiles.js'
import { deploymentOf } from '../deployment.js'
import { routersOf } from '../routers.js'
import { categoryRoutes } from './lists.js'

export { categoryListResource } from './lists.js'

/** A profile's added lists are `missing` on a router, or `unsaved` and so lost at its restart. */
const listGapsOn = ({ id: deviceId, name, features }, id) =>
  (features?.filters?.listGaps ?? [])
    .filter(({ profileId }) => profileId === id)
    .map(({ gap }) => ({ deviceId, deviceName: name, gap }))

async function decorate(call, entries) {
  const siteIds = distinct(entries.map(({ row }) => row.siteId))
  const clients = await clientsByProfile(call.db, siteIds, 'filterProfileId')
  const routers = groupBy(
    await routersOf(call, siteIds),
    ({ siteId }) => siteId
  )
  const sites = await call
    .db('sites')
    .whereIn('id', siteIds)
    .select('id', 'name')
  const sitesById = indexBy(sites, ({ id }) => id)
  return entries.map(({ row: { id, siteId, savedVersion } }) => {
    const assigned = clients.get(id) ?? []
    const ofSite = routers.get(siteId) ?? []
    return {
      siteName: sitesById.get(siteId).name,
      clientMacs: assigned.map(({ mac }) => mac),
      clients: assigned.map((one) => ({
        mac: one.mac,
        label: clientLabel(one)
      })),
      deployment: deploymentOf(ofSite, {
        feature: 'filters',
        version: savedVersion
      }),
      listGaps: ofSite.flatMap((router) => listGapsOn(router, id))
    }
  })
}

/** A client has one filter profile, so joining this one takes it out of another. */
async function assignClients(call, { id, value, before, changes }) {
  if (!changes.clientMacs) return
  const wanted = new Set(value.clientMacs)
  const leaving = (before?.clientMacs ?? []).filter((mac) => !wanted.has(mac))
  const rows = await knownClients(call, value.clientMacs, 'clientMacs')
  const joining = rows.filter((row) => row.filterProfileId !== id)
  await updateClients(call, joining, { filterProfileId: id })
  await updateClients(
    call,
    leaving.map((mac) => ({ mac })),
    { filterProfileId: null }
  )
  await noteFilterMembers(
    call,
    joining.map((row) => row.filterProfileId)
  )
}

export const filterResource = defineResource({
  name: 'filter',
  noun: 'filter profile',
  table: 'filter_profiles',
  path: 'filters',
  schema: filterSchema,
  shows: FILTER_FIELDS,
  columns: {
    categories: STORED_AS.json,
    blockedDomains: STORED_AS.json,
    allowedDomains: STORED_AS.json,
    clientMacs: STORED_AS.elsewhere
  },
  editedWith: 'filters.edit',
  appliesOnSave: true,
  decorate,
  afterSave: assignClients,
  usedBy: (call) => clientsUsing(call, 'filterProfileId')
})

async function listOfAllSites(call) {
  const sites = await visibleSites(call.db, call.user.id)
  return filterResource.list(
    call,
    sites.map(({ id }) => id)
  )
}

export const filterRoutes = [
  ...filterResource.routes,
  ...categoryRoutes,
  {
    method: 'GET',
    path: '/filters',
    summary: 'List the filter profiles of all your sites',
    access: 'signedIn',
    query: filterResource.listParameters,
    answer: filterResource.listAnswer,
    read: listOfAllSites
  }
]
