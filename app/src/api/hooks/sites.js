import { api } from '../resources'
import {
  DEPLOY_POLL_MS,
  isBeingApplied,
  LIVE_AND_KEPT,
  POLL_MS,
  useRead,
  useWrite
} from './base'

async function allSites() {
  const items = []
  let cursor = null
  do {
    const page = await api.sites.list({ cursor })
    items.push(...page.items)
    cursor = page.next
  } while (cursor)
  return items
}

/** Every site of the signed-in person as an array, worst first. */
export const useSites = (options) =>
  useRead(['sites', 'all'], allSites, { ...LIVE_AND_KEPT, ...options })

export const useDashboard = (id) =>
  useRead(
    ['sites', 'dashboard', id],
    () => api.sites.dashboard(id),
    LIVE_AND_KEPT
  )

/** Creates a site, or updates it when given its `id`. */
export const useSaveSite = () =>
  useWrite(
    ({ id, ...values }) =>
      id ? api.sites.update(id, values) : api.sites.create(values),
    ['sites', 'ssids']
  )

export const useRemoveSite = () =>
  useWrite(api.sites.remove, ['sites', 'members'], { removes: true })

export const useRouterDeployment = (id, feature) =>
  useRead(
    ['deployment', id, feature],
    () => api.sites.routerDeployment(id, { feature }),
    {
      refetchInterval: ({ state }) =>
        isBeingApplied(state.data) ? DEPLOY_POLL_MS : POLL_MS
    }
  )
