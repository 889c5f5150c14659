import { usePreventRemove, NavigationContext } from '@react-navigation/native'
import { useContext, useEffect } from 'react'

import { holdBrowserTab } from 'platform/browserTab'

const questions = new Set()

/** Resolves to true once every form with unsaved edits has agreed to lose them. */
export async function mayLeave() {
  for (const mayDiscard of questions) {
    if (!(await mayDiscard())) return false
  }
  return true
}

/**
 * While `hasEdits`, links, Back and closing the tab ask first.
 * `mayDiscard` resolves to the person's answer.
 */
export function useLeaveGuard(hasEdits, mayDiscard) {
  const navigation = useContext(NavigationContext)

  usePreventRemove(hasEdits, async ({ data: { action } }) => {
    // A reset is the session ending, or a link that has already asked.
    if (action.type === 'RESET' || (await mayDiscard()))
      navigation.dispatch(action)
  })

  useEffect(() => {
    if (!hasEdits) return undefined
    questions.add(mayDiscard)
    const releaseTab = holdBrowserTab()
    return () => {
      questions.delete(mayDiscard)
      releaseTab()
    }
  }, [hasEdits, mayDiscard])
}
