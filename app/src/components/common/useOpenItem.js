import { setParams, useParams } from 'navigation'

const NEW = 'new'

/**
 * Which of `items` has its editor open, kept in the URL parameter `param`.
 * `item` is `{}` for a new one, and undefined while none is open.
 */
export function useOpenItem(param, items = []) {
  const openId = useParams()[param]
  const open = (id) => setParams({ [param]: id })
  return {
    item: openId === NEW ? {} : items.find(({ id }) => id === openId),
    add: () => open(NEW),
    edit: ({ id }) => open(id),
    close: () => open(undefined)
  }
}
