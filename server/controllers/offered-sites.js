import { siteSchema } from '#rules/schemas/site.js'
import { unreachable } from './failures.js'

const MOST_SITES = 1000
const LONGEST_KEY = 256
const LONGEST_NAME = 64
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u2028\u2029]/gu

function accepted(field, value) {
  const result = siteSchema.extract(field).validate(value ?? undefined)
  return result.error ? null : result.value
}

const printable = (text) =>
  text.slice(0, LONGEST_NAME).replace(UNPRINTABLE, ' ').trim()

const hasUsableKey = (site) =>
  typeof site?.key === 'string' &&
  site.key.length <= LONGEST_KEY &&
  site.key.search(UNPRINTABLE) < 0 &&
  site.key.trim() !== ''

/** A controller's own list of sites, cut to what the rules for a site allow. */
export function offeredSites(sites) {
  if (sites.length > MOST_SITES) {
    throw unreachable(`It lists more than ${MOST_SITES} sites.`)
  }
  const byKey = new Map(sites.filter(hasUsableKey).map((s) => [s.key, s]))
  return [...byKey.values()].map(({ key, name, timezone, country }) => ({
    key,
    name: printable(String(name ?? '')) || printable(key.trim()),
    timezone: accepted('timezone', timezone) ?? 'UTC',
    country: accepted('country', country)
  }))
}
