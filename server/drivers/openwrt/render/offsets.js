// A time zone as a table of its lead over UTC, since a device may have no zone data.
import { LRUCache } from 'lru-cache'
import { DateTime, IANAZone } from 'luxon'
import { DAY, SECOND } from '#rules/time.js'

const YEARS_AHEAD = 10
const WEEK_S = (7 * DAY) / SECOND

// Every device of a site asks for the same ones.
const offsetTables = new LRUCache({ max: 500 })

function findOffsets(timezone, year) {
  const zone = IANAZone.create(timezone)
  const offsetAt = (seconds) => zone.offset(seconds * SECOND) * 60
  const start = DateTime.utc(year).toSeconds()
  const end = DateTime.utc(year + YEARS_AHEAD + 1).toSeconds()
  let offset = offsetAt(start)
  const lines = [`offset 0 ${offset}`]
  for (let week = start; week < end; week += WEEK_S) {
    if (offsetAt(week + WEEK_S) === offset) continue
    let [before, after] = [week, week + WEEK_S]
    while (after - before > 1) {
      const middle = Math.floor((before + after) / 2)
      if (offsetAt(middle) === offset) before = middle
      else after = middle
    }
    offset = offsetAt(after)
    lines.push(`offset ${after} ${offset}`)
  }
  return lines
}

/** The `offset` lines of `@downtime`. */
export function offsetLines(timezone, now) {
  const year = new Date(now).getUTCFullYear()
  const key = `${timezone} ${year}`
  if (!offsetTables.has(key)) offsetTables.set(key, findOffsets(timezone, year))
  return offsetTables.get(key)
}
