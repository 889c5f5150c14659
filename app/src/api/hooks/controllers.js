import { api } from '../resources'
import { LIVE_AND_KEPT, usePages, useRead, useWrite } from './base'

const CHANGES = ['controllers', 'sites']

export const useControllers = (query) =>
  usePages(['controllers', 'list'], api.controllers.list, {
    ...LIVE_AND_KEPT,
    query
  })

export const useController = (id) =>
  useRead(
    ['controllers', 'one', id],
    () => api.controllers.get(id),
    LIVE_AND_KEPT
  )

export const useControllerOutages = (id) =>
  useRead(
    ['controllers', 'outages', id],
    () => api.controllers.outages(id),
    LIVE_AND_KEPT
  )

/** Asks the controller itself, so it is neither polled nor waited for after a write. */
export const useOfferedSites = (id, enabled) =>
  useRead(['offeredSites', id], () => api.controllers.sites(id), {
    enabled,
    staleTime: 0,
    gcTime: 0,
    retry: false
  })

async function connect({ known, address, accountId, answers, onlyIfMoved }) {
  const { add, update, retry } = api.controllers
  if (!known)
    return (await add({ ...address, accountId, ...answers })).controller
  if (known.host !== address.host || known.port !== address.port) {
    return update(known.id, { ...address, ...answers })
  }
  if (known.name !== address.name) {
    const renamed = await update(known.id, { name: address.name })
    if (onlyIfMoved) return renamed
  }
  return (await retry(known.id, answers)).controller
}

/**
 * Tests an address, for a new controller or a `known` one. Resolves with
 * `{ controller }`, or with the `{ refusal }` of a test that stopped at a step.
 */
export const useTestController = () =>
  useWrite(async (request) => {
    try {
      return { controller: await connect(request) }
    } catch (error) {
      if (!error.details?.steps) throw error
      return { refusal: { ...error.details, status: error.status } }
    }
  }, CHANGES)

export const useAllowChanges = (id) =>
  useWrite(
    (allowChanges) => api.controllers.update(id, { allowChanges }),
    CHANGES
  )

export const useImportSites = () =>
  useWrite(({ id, keys }) => api.controllers.importSites(id, keys), CHANGES)

export const useRemoveController = () =>
  useWrite(api.controllers.remove, CHANGES, { removes: true })
