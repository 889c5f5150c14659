// The parts of a configuration that are not UCI, as docs/agent-protocol.md gives them.
import { LRUCache } from 'lru-cache'
import { DateTime, IANAZone } from 'luxon'
import { digest, ssidIdOfSection } from '../names.js'
import { RenderError } from './batch.js'

const YEARS_AHEAD = 10
const WEEK_S = 7 * 86_400
const ONE_LINE = /^[^@\p{Cc}]\P{Cc}*$/u

// Every device of a site asks for the same ones.
const offsetTables = new LRUCache({ max: 500 })

function findOffsets(timezone, year) {
  const zone = IANAZone.create(timezone)
  const offsetAt = (seconds) => zone.offset(seconds * 1000) * 60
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

function offsetLines(timezone, now) {
  const year = new Date(now).getUTCFullYear()
  const key = `${timezone} ${year}`
  if (!offsetTables.has(key)) offsetTables.set(key, findOffsets(timezone, year))
  return offsetTables.get(key)
}

/** An SSID's downtime covers each of its sections among `entries`. */
export function downtimeLines(entries, timezone, now) {
  const sectionsBySsid = new Map()
  for (const { type, section } of entries) {
    if (type !== 'wifi-iface') continue
    const ssidId = ssidIdOfSection(section)
    sectionsBySsid.set(ssidId, [...(sectionsBySsid.get(ssidId) ?? []), section])
  }
  const lines = entries
    .filter(({ offAt }) => offAt?.length > 0)
    .flatMap(({ offAt, ssidId, mac }) => {
      const ranges = offAt.map((range) => range.join('-')).join(' ')
      if (mac) return `client ${mac} ${ranges}`
      const sections = sectionsBySsid.get(ssidId) ?? []
      return sections.map((section) => `network ${section} ${ranges}`)
    })
  return lines.length > 0 ? [...offsetLines(timezone, now), ...lines] : []
}

export const filesOf = (entries) =>
  entries
    .filter(({ file }) => file)
    .map((entry) => ({ ...entry, sha256: entry.sha256 ?? digest(entry.text) }))

export const fileLine = ({ file, sha256, service }) =>
  `${file} ${sha256} ${service}`

export function keyLines(entries) {
  const keys = entries.flatMap(({ authorizedKey }) => authorizedKey ?? [])
  if (keys.every((key) => ONE_LINE.test(key))) return keys
  throw new RenderError('An SSH key is not a single line')
}
