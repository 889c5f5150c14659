import { CommonActions, StackActions } from '@react-navigation/native'

import { routeNamed } from 'routes'

// A site's tabs share one place in the stack, so switching tabs does not slide.
const placeOf = (name) =>
  routeNamed(name).group === 'site' ? 'siteTabs' : name

/** A phone returns to a screen that is already open instead of stacking it twice. */
export const transitionTo = (name, params) => (state) => {
  const index = state.routes.findIndex(
    (open) => placeOf(open.name) === placeOf(name)
  )
  if (index < 0) return StackActions.push(name, params)
  const { key } = state.routes[index]
  const routes = [...state.routes.slice(0, index), { key, name, params }]
  return CommonActions.reset({ ...state, index, routes })
}
