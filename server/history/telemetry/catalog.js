import { LRUCache } from 'lru-cache'
import { KINDS, macToNumber } from './kinds.js'
import { SITE_KEY } from './tiers.js'

const CACHED_MEMBERS = 200_000

/** How the inbox names a subject: a MAC as a number, or a device's id. */
export function identityOf(kind, name) {
  if (kind === KINDS.site) return null
  return kind === KINDS.client ? macToNumber(name) : String(name)
}

/** The clients and devices of a site, numbered in order of first sight. */
class Members {
  keys = new Map([[null, SITE_KEY]])
  /** By key. Only clients have one. */
  macs = [undefined]

  add({ key, kind, name }) {
    this.keys.set(identityOf(KINDS[kind], name), key)
    this.macs[key] = kind === KINDS.client.name ? name : undefined
  }
}

export const NEVER_FOLDED = { key: 0, version: 0, foldedTo: 0, memberCount: 0 }

/**
 * Remembers each site's row of series_sites and its members. Members never
 * change once written. The rest is a guess that callers check: every fold
 * raises `version`, and both reads and folds compare it in the database.
 */
export function createCatalog(db) {
  const cache = new LRUCache({
    maxSize: CACHED_MEMBERS,
    sizeCalculation: (site) => 10 + site.memberCount
  })

  async function load(siteId) {
    const row = await db('series_sites').where({ siteId }).first()
    const state = row ?? NEVER_FOLDED
    const earlier = cache.get(siteId)
    const members = earlier?.key === state.key ? earlier.members : new Members()
    if (members.macs.length <= state.memberCount) {
      const added = await db('series_members')
        .select('key', 'kind', 'name')
        .where('siteKey', state.key)
        .whereBetween('key', [members.macs.length, state.memberCount])
        .orderBy('key')
      for (const member of added) members.add(member)
    }
    const site = { ...state, siteId, members }
    cache.set(siteId, site)
    return site
  }

  return { load, guess: (siteId) => cache.get(siteId) ?? load(siteId) }
}
