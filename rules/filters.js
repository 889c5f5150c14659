export const CATEGORIES = [
  'ads',
  'adult',
  'gambling',
  'games',
  'social',
  'video'
]

export const MOST_TYPED_DOMAINS = 2000
export const MOST_FILE_BYTES = 8_000_000
/** Over all of a site's added lists. A router holds them in memory. */
export const MOST_ADDED_DOMAINS = 200_000
/** Each takes a DNS server of its own on the router. */
export const MOST_FILTERS_IN_USE = 20
