import { createContext, useContext, useMemo } from 'react'
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient
} from '@tanstack/react-query'

export const POLL_MS = 10_000
export const DEPLOY_POLL_MS = 2000
const PAGE_SIZE = 100

export const isBeingApplied = (deployment) =>
  deployment?.devices.some(({ state }) => state === 'deploying')

/** False around a screen that is mounted but covered, which stops its polling. */
export const ScreenVisible = createContext(true)

/** Marks an answer as free of secrets, so that the offline cache may keep it. */
export const KEPT_OFFLINE = { persist: true }
export const LIVE_AND_KEPT = { live: true, meta: KEPT_OFFLINE }

/*
 * A query key is [...what it is about, query]. While only the query changes
 * (a search, a sort, a zoom) the old answer stays on screen; one site's or
 * client's answer never stands in for another's.
 */
function useReadOptions(about, { query, live, ...options }) {
  const isVisible = useContext(ScreenVisible)
  return {
    queryKey: [...about, query ?? {}],
    refetchInterval: live && isVisible ? POLL_MS : false,
    subscribed: isVisible,
    placeholderData: (data, previous) =>
      about.every((part, index) => previous?.queryKey[index] === part)
        ? data
        : undefined,
    ...options
  }
}

export function useRead(about, read, options = {}) {
  return useQuery({ ...useReadOptions(about, options), queryFn: read })
}

/** Asks for a new list now, so that the server works while the screen is still being drawn. */
function useHeadStart(listing) {
  const queryClient = useQueryClient()
  const { queryKey, subscribed, enabled = true } = listing
  if (subscribed && enabled && !queryClient.getQueryState(queryKey)) {
    // A failure reaches the screen through the query itself.
    queryClient.infiniteQuery(listing).catch(() => {})
  }
}

/** A list that the server pages: a result with `items` (all pages so far), `total` and `loadMore`. */
export function usePages(about, readPage, options) {
  const listing = {
    ...useReadOptions(about, options),
    queryFn: ({ pageParam: cursor, signal }) =>
      readPage({ limit: PAGE_SIZE, ...options.query, cursor }, { signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next
  }
  useHeadStart(listing)
  const result = useInfiniteQuery(listing)
  const pages = result.data?.pages
  const items = useMemo(
    () => pages?.flatMap((page) => page.items) ?? [],
    [pages]
  )
  const loadMore = () => {
    if (result.hasNextPage && !result.isFetchingNextPage) result.fetchNextPage()
  }
  // Each field that is read redraws the list when it changes, so not all are.
  return {
    data: result.data,
    error: result.error,
    refetch: result.refetch,
    dataUpdatedAt: result.dataUpdatedAt,
    fetchStatus: result.isPaused ? 'paused' : 'idle',
    isPaused: result.isPaused,
    isPlaceholderData: result.isPlaceholderData,
    hasNextPage: result.hasNextPage,
    isFetchingNextPage: result.isFetchingNextPage,
    items,
    total: pages?.[0].total,
    loadMore
  }
}

/**
 * A write. It settles once the answers whose keys start with one of `changes`
 * are fresh again, so a list already shows the change when its dialog closes.
 * With `removes`, its input is an id that is no longer worth asking about.
 */
export function useWrite(write, changes, { removes = false } = {}) {
  const queryClient = useQueryClient()
  const refresh = (kinds, removedId) =>
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) =>
        kinds.includes(queryKey[0]) &&
        !(removedId && queryKey.includes(removedId))
    })
  return useMutation({
    mutationFn: (input) => write(input),
    // What was typed may hold a password.
    gcTime: 0,
    onSuccess: (_, input) => {
      const removedId = removes && input
      refresh(['audit', 'search', 'history', 'deployment'], removedId)
      return refresh(changes, removedId)
    },
    onError: (error) => {
      if (error.status === 409) refresh(changes)
    }
  })
}

/** Creates an item of a `siteResource`, or updates it when given its `id`. */
export const useSave = (resource, siteId, changes) =>
  useWrite(
    ({ id, ...values }) =>
      id ? resource.update(id, values) : resource.create(siteId, values),
    changes
  )
