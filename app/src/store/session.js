import { onlineManager } from '@tanstack/react-query'
import { Platform } from 'react-native'

import { api, http } from 'api'
import { eraseSavedFiles } from 'platform/saveFile'
import { tokenStore } from 'platform/tokenStore'
import { ignoreStorageFailure, recall } from './remembered'
import {
  preferencesChanged,
  serverChosen,
  signedIn,
  signedOut,
  siteVisited,
  userChanged
} from './slices'

const usesCookie = Platform.OS === 'web'

/** Scripts cannot see the session's cookie, so the server says whether it got one. */
async function cookieHolder() {
  try {
    return (await api.server.describe()).signedIn ? await api.me.get() : null
  } catch {
    return null
  }
}

const enter =
  (user) =>
  async (dispatch, _, { offlineCache }) => {
    await offlineCache.open(user.id)
    dispatch(signedIn(user))
  }

/** Trusts the remembered person at once, so that the app opens without the server. */
export const resumeSession = () => async (dispatch) => {
  eraseSavedFiles().catch(ignoreStorageFailure)
  const [saved, token] = await Promise.all([
    recall(),
    tokenStore.read().catch(ignoreStorageFailure)
  ])
  http.configure({ address: saved.serverUrl ?? '', token })
  dispatch(preferencesChanged(saved.preferences))
  dispatch(serverChosen(saved.serverUrl))
  dispatch(siteVisited(saved.siteId))

  const user = usesCookie
    ? (saved.user ?? (await cookieHolder()))
    : token && saved.user
  await dispatch(user ? enter(user) : signedOut())
}

export const chooseServer =
  (address) =>
  (dispatch, _, { offlineCache }) => {
    http.configure({ address: address ?? '' })
    offlineCache.close()
    // The last server's silence says nothing about the next.
    onlineManager.setOnline(true)
    dispatch(serverChosen(address))
  }

/** Takes what sign-in or sign-up answered. */
export const startSession =
  ({ token = null, user }) =>
  async (dispatch, getState, { offlineCache }) => {
    // A reset link may be opened while someone else is signed in.
    if (getState().session.user) offlineCache.close()
    http.configure({ token })
    await tokenStore.write(token)
    await dispatch(enter(user))
  }

/** `reason` is 'left' or 'expired'. */
export const endSession =
  (reason) =>
  async (dispatch, getState, { offlineCache }) => {
    if (getState().session.status !== 'signedIn') return
    dispatch(signedOut(reason))
    http.configure({ token: null })
    await Promise.all([
      offlineCache.erase(),
      tokenStore.clear(),
      eraseSavedFiles().catch(ignoreStorageFailure)
    ])
  }

export const signOut = () => async (dispatch) => {
  try {
    await api.auth.signOut()
  } catch (error) {
    // A phone can drop its own token, but only the server can take a cookie away.
    if (usesCookie && error.status !== 401) throw error
  }
  await dispatch(endSession('left'))
}

/** Takes a fresh GET /me, which names someone else if they signed in from another tab. */
export const refreshUser =
  (user) =>
  (dispatch, getState, { offlineCache }) => {
    const known = getState().session.user
    if (!known) return
    if (known.id === user.id) return dispatch(userChanged(user))
    offlineCache.close()
    dispatch(enter(user))
  }
