import { createContext, useContext } from 'react'
import { Platform } from 'react-native'

import { navigate } from './actions'
import { addressOf } from './linking'

/**
 * What the shell tells a view: its row of the route table, the URL's
 * parameters, its site, and its `placement` ('page', 'pane' or 'besidePane').
 */
export const PageContext = createContext({ params: {} })

export const usePage = () => useContext(PageContext)
export const useParams = () => usePage().params
export const useSite = () => usePage().site

const asksForNewTab = (event) =>
  event.metaKey || event.ctrlKey || event.shiftKey || event.altKey

/** Props that make a Pressable or Text a real link, which a browser can also open in a new tab. */
export function linkProps(name, params, onFollow) {
  return {
    role: 'link',
    href: Platform.OS === 'web' ? addressOf(name, params) : undefined,
    onPress(event) {
      if (event && asksForNewTab(event)) return
      event?.preventDefault?.()
      onFollow?.()
      navigate(name, params)
    }
  }
}
