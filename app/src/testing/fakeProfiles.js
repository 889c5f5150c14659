import { isOffAt, nextSwitch } from '#rules/downtime.js'
import { CATEGORIES } from '#rules/filters.js'
import { rangesOf } from '#rules/schedule.js'
import { aSite, listOf } from './fixtures'

const BUILT_IN_SIZE = 130
const NO_DEVICES = { applied: 0, total: 0, devices: [] }

export const aSchedule = (fields) => ({
  siteId: aSite().id,
  name: 'Night',
  blocks: [],
  revision: 1,
  ssidNames: [],
  clientCount: 0,
  deployment: NO_DEVICES,
  ...fields
})

export const aFilter = (fields) => ({
  siteId: aSite().id,
  siteName: 'Warehouse',
  name: 'Children',
  categories: [],
  blockedDomains: [],
  allowedDomains: [],
  clientMacs: [],
  clients: [],
  revision: 1,
  deployment: NO_DEVICES,
  ...fields
})

/** An SSID or a client with how its schedule stands at the test's time. */
export function withSchedule(data, item) {
  const schedule = data.schedules.find(
    ({ id }) => id === item.scheduleProfileId
  )
  if (!schedule) return item
  const { timezone } = data.sites.find(({ id }) => id === item.siteId)
  const at = [rangesOf(schedule.blocks), timezone, Date.now()]
  const until = new Date(nextSwitch(...at))
  return {
    ...item,
    schedule: { name: schedule.name, off: isOffAt(...at), until }
  }
}

export function fakeProfiles(data, { add, remove, siteResource }) {
  function categoryOf(id) {
    const lists = data.categoryLists.filter(({ category }) => category === id)
    const size = lists.reduce((sum, list) => sum + list.size, BUILT_IN_SIZE)
    return { id, size, builtInSize: BUILT_IN_SIZE, lists }
  }
  return {
    schedules: siteResource('schedules', aSchedule),
    filters: {
      ...siteResource('filters', aFilter),
      listAll: () => listOf(data.filters),
      categories: () => listOf(CATEGORIES.map(categoryOf)),
      addList: (_, { text, ...list }) => ({
        ...add('categoryLists', { ...list, size: text.split('\n').length }),
        unreadCount: 0,
        unread: []
      }),
      removeList: remove('categoryLists')
    }
  }
}
