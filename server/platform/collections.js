/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy(items, keyOf) {
  const groups = new Map()
  for (const item of items) {
    const key = keyOf(item)
    if (groups.has(key)) groups.get(key).push(item)
    else groups.set(key, [item])
  }
  return groups
}

export const indexBy = (items, keyOf) =>
  new Map(items.map((item) => [keyOf(item), item]))

/** A map's value for a key, made on first use. */
export function entryOf(map, key, create) {
  let value = map.get(key)
  if (value === undefined) map.set(key, (value = create(key)))
  return value
}

export const distinct = (values) =>
  [...new Set(values)].filter((value) => value != null)

export const clientKey = ({ siteId, mac }) => `${siteId} ${mac}`
