/**
 * Remembers what `compute` makes of each object. Every device of a site is rendered from
 * the same configuration, which never changes.
 */
export function oncePer(compute) {
  const results = new WeakMap()
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object))
    return results.get(object)
  }
}
