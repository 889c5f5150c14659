import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery
} from '@tanstack/react-query-persist-client'

import { omitSecrets } from '#rules/secrets.js'
import { ignoreStorageFailure } from './remembered'

export const KEPT_FOR_MS = 7 * 24 * 3600_000
const KEY = 'sitewave.cache'
// Raise it when the shape of a kept answer changes.
const FORMAT = 2
const SAVE_EVERY_MS = 3000
// Android reads no stored value over 2 MB.
const MOST_ANSWERS = 40

const firstPageOnly = (data) =>
  data.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data

// An answer whose refresh failed is still the last one known.
const asLastKnown = ({ state, ...query }) => ({
  ...query,
  state: {
    ...state,
    data: firstPageOnly(state.data),
    error: null,
    fetchFailureReason: null,
    fetchMeta: null,
    status: 'success',
    fetchStatus: 'idle',
    isInvalidated: true
  }
})

function serialize({ clientState, ...stamp }) {
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MOST_ANSWERS)
    .map(asLastKnown)
  // Queries opt in, so this is a second fence against a secret added to one of them.
  return JSON.stringify(
    { ...stamp, clientState: { queries, mutations: [] } },
    omitSecrets
  )
}

const isKept = ({ meta, state }) =>
  Boolean(meta?.persist) &&
  state.data !== undefined &&
  ![403, 404].includes(state.error?.status)

/** Keeps the answers marked `meta.persist` on the device, for one person at a time. */
export function createOfflineCache(queryClient) {
  let stopSaving = null

  async function open(userId) {
    stopSaving?.()
    let isOpen = true
    const storage = {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A save that was waiting its turn must not land after sign-out.
      setItem: async (key, value) => isOpen && AsyncStorage.setItem(key, value)
    }
    const options = {
      queryClient,
      // Another person's cache is thrown away instead of read.
      buster: `${FORMAT}:${userId}`,
      maxAge: KEPT_FOR_MS,
      dehydrateOptions: { shouldDehydrateQuery: isKept },
      persister: createAsyncStoragePersister({
        storage,
        key: KEY,
        serialize,
        throttleTime: SAVE_EVERY_MS,
        retry: removeOldestQuery
      })
    }
    await persistQueryClientRestore(options).catch(ignoreStorageFailure)
    const unsubscribe = persistQueryClientSubscribe(options)
    stopSaving = () => {
      isOpen = false
      unsubscribe()
    }
  }

  function close() {
    stopSaving?.()
    queryClient.clear()
  }

  function erase() {
    close()
    return AsyncStorage.removeItem(KEY).catch(ignoreStorageFailure)
  }

  return { open, close, erase }
}
