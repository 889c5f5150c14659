import { setParams, useParams } from 'navigation'

/**
 * A table's search, sort and filters, kept in the URL. `params` is ready to
 * send to the server, and `set` takes any of them.
 */
export function useTableState({ sort: usualSort, filters = [] } = {}) {
  const url = useParams()
  const narrowing = ['q', ...filters]
  const drop = (keys) =>
    setParams(Object.fromEntries(keys.map((key) => [key, undefined])))
  const given = narrowing.filter((key) => url[key])
  return {
    params: {
      ...Object.fromEntries(given.map((key) => [key, url[key]])),
      sort: url.sort ?? usualSort
    },
    isNarrowed: given.length > 0,
    set: (changes) =>
      setParams(
        changes.sort && changes.sort === usualSort
          ? { ...changes, sort: undefined }
          : changes
      ),
    clear: () => drop(narrowing),
    // For an address that was typed or has aged, and that the server refuses.
    reset: () => drop([...narrowing, 'sort'])
  }
}
