import { setImmediate as nextTurn } from 'node:timers/promises'
import { csvReply, zonedTime } from '#server/platform/http/csv.js'
import { invalid } from '#server/platform/http/errors.js'
import { matchingEvents, readEvents } from './read/events.js'

const MOST_EVENTS = 50_000
const PAGE = 250

const COLUMNS = [
  ...['at', 'type', 'clientName', 'mac', 'apName', 'previousApName', 'ssid'],
  ...['band', 'rssiDbm', 'actorName', 'detail'],
  ...['causeCode', 'causeIsLikely', 'cause', 'evidence']
]

const csvRow = ({ at, cause, ...event }, timezone) => ({
  ...event,
  at: zonedTime(at, timezone),
  causeCode: cause?.code,
  causeIsLikely: cause?.likely,
  cause: cause?.text,
  evidence: cause?.evidence.join(' | ')
})

async function refuseTooMany(db, subject, request) {
  const beyondLimit = await matchingEvents(db, subject, request)
    .offset(MOST_EVENTS)
    .first('id')
  if (!beyondLimit) return
  throw invalid({
    range: `An export holds at most ${MOST_EVENTS} events. Choose a shorter range or fewer types.`
  })
}

/** Every event of the range, newest first, with times in the site's zone. */
export async function eventsCsv(call, subject, request) {
  await refuseTooMany(call.db, subject, request)
  const rows = []
  let cursor
  do {
    const page = await readEvents(call, subject, {
      ...request,
      limit: PAGE,
      cursor
    })
    rows.push(...page.items.map((event) => csvRow(event, call.site.timezone)))
    cursor = page.next
    await nextTurn()
  } while (cursor)
  return csvReply(call.reply, 'events', COLUMNS, rows)
}
