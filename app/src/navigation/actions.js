import {
  CommonActions,
  createNavigationContainerRef
} from '@react-navigation/native'

import { mayLeave } from './leaveGuard'
import { addressOf, tidy } from './linking'
import { transitionTo } from './transition'

export const navigationRef = createNavigationContainerRef()

function go(name, params) {
  const current = navigationRef.getCurrentRoute()
  if (addressOf(name, params) === addressOf(current.name, current.params))
    return
  navigationRef.dispatch(transitionTo(name, tidy(params)))
}

/** Opens a screen, asking first if that would lose unsaved edits. */
export async function navigate(name, params) {
  if (await mayLeave()) go(name, params)
}

/** Merges into the current address. An undefined or empty value removes its parameter. */
export function setParams(changes, { push = false } = {}) {
  const current = navigationRef.getCurrentRoute()
  const params = tidy({ ...current.params, ...changes })
  if (push) go(current.name, params)
  else navigationRef.dispatch(CommonActions.replaceParams(params))
}

/** Opens a screen with no way back. */
export const startOver = (name, params) =>
  navigationRef.dispatch(
    CommonActions.reset({ index: 0, routes: [{ name, params: tidy(params) }] })
  )
