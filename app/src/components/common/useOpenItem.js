import { useRef } from 'react'

import { setParams, useParams } from 'navigation'

const NEW = 'new'

/**
 * Which of `items` has its editor open, kept in the URL parameter `param`.
 * `item` is `{}` for a new one, and undefined while none is open.
 */
export function useOpenItem(param, items = []) {
  const openId = useParams()[param]
  const open = (id) => setParams({ [param]: id })
  // An editor keeps what was typed even if its item leaves the list meanwhile.
  const shown = useRef()
  shown.current = [...items, shown.current].find((one) => one?.id === openId)
  const item = openId === NEW ? {} : shown.current
  return {
    item,
    isUnlisted: Boolean(openId) && !item,
    add: () => open(NEW),
    edit: ({ id }) => open(id),
    close: () => open(undefined)
  }
}
