import { getPathFromState, getStateFromPath } from '@react-navigation/native'

import { routes } from 'routes'

const screens = Object.fromEntries(routes.map(({ name, path }) => [name, path]))

const config = {
  path: 'app',
  screens: { ...screens, Sites: { path: screens.Sites, alias: [''] } }
}

export const linking = { prefixes: [], config }

/** Leaves out the parameters that say nothing, so that addresses stay short. */
export const tidy = (params = {}) =>
  Object.fromEntries(
    Object.entries(params)
      .filter(([, value]) => value != null && value !== '')
      .map(([key, value]) => [key, String(value)])
  )

/** Of the parameters on an item's screen, those that belong to its list. */
export const listParams = (itemRoute, params) =>
  Object.fromEntries(
    Object.entries(params).filter(([key]) => !itemRoute.owns.includes(key))
  )

export const addressOf = (name, params) =>
  getPathFromState({ routes: [{ name, params: tidy(params) }] }, config)

/** The `{ name, params }` at one of the app's own addresses, or undefined. */
export function placeAt(address) {
  try {
    const entry = getStateFromPath(address, config)?.routes.at(-1)
    return entry && { name: entry.name, params: entry.params }
  } catch {
    // Broken percent-encoding names no screen.
    return undefined
  }
}
