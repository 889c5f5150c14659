import { QueryClient } from '@tanstack/react-query'

import { KEPT_FOR_MS } from './offlineCache'

class AppQueryClient extends QueryClient {
  // An answer that left memory would leave the offline cache too.
  defaultQueryOptions(options) {
    const defaulted = super.defaultQueryOptions(options)
    return defaulted.meta?.persist
      ? { ...defaulted, gcTime: KEPT_FOR_MS }
      : defaulted
  }
}

export const createQueryClient = () =>
  new AppQueryClient({
    defaultOptions: {
      queries: {
        // Screens that mount together share one request.
        staleTime: 2000,
        // A refusal is final, and a missing server is left to connection.js.
        retry: (failures, error) => error.status >= 500 && failures < 1
      },
      mutations: { networkMode: 'always' }
    }
  })
