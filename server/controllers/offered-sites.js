import { siteSchema } from '#rules/schemas/site.js'
import { unreachable } from './failures.js'

const MOST_SITES = 1000
const LONGEST_KEY = 256
const LONGEST_NAME = 64
// ISO 3166 has no code for "unknown".
const LAST_RESORT_COUNTRY = 'US'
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

/** For a site whose controller names no country: that of the account's first site. */
export async function assumedCountry(db, accountId) {
  const first = await db('sites')
    .where({ accountId })
    .orderBy(['createdAt', 'id'])
    .first('country')
  return first?.country ?? LAST_RESORT_COUNTRY
}
