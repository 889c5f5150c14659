import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { signOut } from './session'
import { preferencesChanged } from './slices'

export const useSession = () => useSelector((state) => state.session)
export const useUser = () => useSelector((state) => state.session.user)
export const useOwnedAccounts = () =>
  useUser().accounts.filter(({ isOwner }) => isOwner)
export const useServerUrl = () =>
  useSelector((state) => state.session.serverUrl)
export const useCurrentSiteId = () =>
  useSelector((state) => state.currentSite.id)

const watchOnline = (onChange) => onlineManager.subscribe(onChange)

export const useOnline = () =>
  useSyncExternalStore(watchOnline, () => onlineManager.isOnline())

/** The function rejects in a browser that cannot reach the server. */
export function useSignOut() {
  const dispatch = useDispatch()
  return () => dispatch(signOut())
}

/** `[value, setValue]`, kept on this device. */
export function usePreference(name) {
  const dispatch = useDispatch()
  return [
    useSelector((state) => state.preferences[name]),
    (value) => dispatch(preferencesChanged({ [name]: value }))
  ]
}

export const useColorMode = () => usePreference('colorMode')
