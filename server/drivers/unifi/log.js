import { HOUR } from '#rules/time.js'
import { isRefusal } from '#server/controllers/failures.js'
import { parseLog, parseOldLog } from './parse/events.js'
import { listOf, timeOf, uniqueBy, wholeOf } from './parse/values.js'

const PAGE_SIZE = 100
const MOST_PAGES = 30
const MOST_ROWS = PAGE_SIZE * MOST_PAGES

const systemLog = (filter) => async (api, from, to) => {
  const rows = []
  let pageCount = 1
  for (let page = 0; page < Math.min(pageCount, MOST_PAGES); page++) {
    const reply = await api.v2('system-log/all', {
      ...filter,
      timestampFrom: from,
      timestampTo: to,
      pageNumber: page,
      pageSize: PAGE_SIZE
    })
    rows.push(...listOf(reply?.data).slice(0, MOST_ROWS))
    pageCount = wholeOf(reply?.total_page_count) ?? 0
  }
  const cutAt = pageCount > MOST_PAGES && (timeOf(rows.at(-1)?.timestamp) ?? to)
  return { events: parseLog(rows.reverse()), cutAt }
}

async function oldLog(api, from, to) {
  const rows = await api.post('stat/event', {
    within: Math.ceil((to - from) / HOUR),
    _sort: '-time',
    _limit: MOST_ROWS
  })
  const cutAt = rows.length >= MOST_ROWS && (timeOf(rows.at(-1)?.time) ?? to)
  return { events: parseOldLog(rows.slice(0, MOST_ROWS).reverse()), cutAt }
}

// Best first. Unfiltered, firewall entries can crowd out the clients'.
const SOURCES = [
  systemLog({ categories: ['CLIENT_DEVICES'] }),
  systemLog(),
  oldLog
]

/**
 * Wi-Fi `events` between two of our times, oldest first, complete `since` some
 * time. Null if the controller has no log. `memory.logSource` is the one that works.
 */
export async function readLog(api, memory, from, to) {
  const first = Math.max(0, SOURCES.indexOf(memory.logSource))
  for (const source of SOURCES.slice(first)) {
    try {
      const { events, cutAt } = await source(
        api,
        api.toTheirTime(from),
        api.toTheirTime(to)
      )
      memory.logSource = source
      return {
        since: cutAt ? api.toOurTime(cutAt) : from,
        events: uniqueBy(events, 'id')
          .map((event) => ({ ...event, at: api.toOurTime(event.at) }))
          .filter(({ at }) => at >= from)
          .sort((a, b) => a.at - b.at)
      }
    } catch (error) {
      if (!isRefusal(error)) throw error
      // A passing fault is no reason to settle for a log that may be stale.
      if (error.status >= 500) return null
    }
  }
  memory.logSource = null
  return null
}
