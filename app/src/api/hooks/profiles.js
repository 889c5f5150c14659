import { api } from '../resources'
import {
  KEPT_OFFLINE,
  LIVE_AND_KEPT,
  usePages,
  useRead,
  useSave,
  useWrite
} from './base'

const SCHEDULE_CHANGES = ['schedules', 'ssids', 'clients']
const FILTER_CHANGES = ['filters', 'clients']

export const useSchedules = (siteId) =>
  useRead(
    ['schedules', siteId],
    () => api.schedules.list(siteId),
    LIVE_AND_KEPT
  )

export const useSaveSchedule = (siteId) =>
  useSave(api.schedules, siteId, SCHEDULE_CHANGES)

export const useRemoveSchedule = () =>
  useWrite(api.schedules.remove, SCHEDULE_CHANGES)

/** With no `siteId`, the profiles of all the person's sites. */
export const useFilters = (siteId, query) =>
  usePages(
    ['filters', 'list', siteId ?? 'all'],
    (page) =>
      siteId ? api.filters.list(siteId, page) : api.filters.listAll(page),
    { query, ...LIVE_AND_KEPT }
  )

export const useSaveFilter = (siteId) =>
  useSave(api.filters, siteId, FILTER_CHANGES)

export const useRemoveFilter = () =>
  useWrite(api.filters.remove, FILTER_CHANGES)

export const useFilterCategories = (siteId) =>
  useRead(
    ['filters', 'categories', siteId],
    () => api.filters.categories(siteId),
    { meta: KEPT_OFFLINE }
  )

export const useAddCategoryList = (siteId) =>
  useWrite((values) => api.filters.addList(siteId, values), ['filters'])

export const useRemoveCategoryList = () =>
  useWrite(api.filters.removeList, ['filters'])
