import { configureStore } from '@reduxjs/toolkit'
import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { Provider } from 'react-redux'

import { http } from 'api'
import { watchConnection } from './connection'
import { createOfflineCache } from './offlineCache'
import { createQueryClient } from './queryClient'
import { remember } from './remembered'
import { endSession, resumeSession } from './session'
import { currentSite, preferences, session } from './slices'

function createStores() {
  const queryClient = createQueryClient()
  const offlineCache = createOfflineCache(queryClient)
  const store = configureStore({
    reducer: {
      session: session.reducer,
      currentSite: currentSite.reducer,
      preferences: preferences.reducer
    },
    middleware: (standard) =>
      standard({ thunk: { extraArgument: { offlineCache } } }).concat(remember)
  })
  return { store, queryClient, offlineCache }
}

function start({ store, queryClient, offlineCache }) {
  // A refusal means a role has changed. Reading it again hides the controls that it no longer allows.
  const rereadRoles = () =>
    queryClient.invalidateQueries(
      {
        predicate: ({ queryKey: [kind, which] }) =>
          kind === 'me' || (kind === 'sites' && which === 'all')
      },
      { cancelRefetch: false }
    )
  const stops = [
    watchConnection(),
    http.on(401, () => store.dispatch(endSession('expired'))),
    http.on(403, rereadRoles),
    offlineCache.close
  ]
  store.dispatch(resumeSession())
  return () => stops.forEach((stop) => stop())
}

/** Redux holds the session, current site and preferences; React Query holds the server's data. */
export function StoreProvider({ children }) {
  const [stores] = useState(createStores)
  useEffect(() => start(stores), [stores])
  return (
    <Provider store={stores.store}>
      <QueryClientProvider client={stores.queryClient}>
        {children}
      </QueryClientProvider>
    </Provider>
  )
}
