import { createSlice } from '@reduxjs/toolkit'

/** `status` is 'starting', 'signedIn', 'signedOut', or 'left' after a person's own sign-out. */
export const session = createSlice({
  name: 'session',
  initialState: {
    status: 'starting',
    user: null,
    serverUrl: null,
    hasExpired: false
  },
  reducers: {
    serverChosen(state, { payload }) {
      state.serverUrl = payload
    },
    signedIn(state, { payload }) {
      Object.assign(state, {
        status: 'signedIn',
        user: payload,
        hasExpired: false
      })
    },
    signedOut(state, { payload: reason }) {
      Object.assign(state, {
        status: reason === 'left' ? 'left' : 'signedOut',
        user: null,
        hasExpired: reason === 'expired'
      })
    },
    userChanged(state, { payload }) {
      state.user = payload
    }
  }
})

/** The site last looked at. The URL decides on a site's own screens, so two tabs never clash. */
export const currentSite = createSlice({
  name: 'currentSite',
  initialState: { id: null },
  reducers: { siteVisited: (_, { payload }) => ({ id: payload }) },
  extraReducers(builder) {
    builder.addCase(session.actions.signedOut, () => ({ id: null }))
  }
})

export const preferences = createSlice({
  name: 'preferences',
  initialState: { colorMode: 'system', isSidebarFolded: false },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload })
  }
})

export const { serverChosen, signedIn, signedOut, userChanged } =
  session.actions
export const { siteVisited } = currentSite.actions
export const { preferencesChanged } = preferences.actions
