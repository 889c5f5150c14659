import { linkProps, listParams, usePage } from 'navigation'
import { routeNamed } from 'routes'

/** Gives a row its `opener` (the props that open it) and `isCurrent` (it is open beside the list). */
export function useOpening({ link, onOpen }) {
  const { route, params } = usePage()
  return (row) => {
    if (!link)
      return {
        opener: onOpen && { role: 'button', onPress: () => onOpen(row) }
      }
    const target = link(row)
    const itemRoute = routeNamed(target.to)
    const isOwnItem = itemRoute.parent === route.name
    return {
      // An item's address keeps the list's search and sort, for the pane and the way back.
      opener: linkProps(target.to, {
        ...(isOwnItem && listParams(itemRoute, params)),
        ...target.params
      }),
      isCurrent:
        isOwnItem &&
        Object.entries(target.params).every(
          ([key, value]) => params[key] === String(value)
        )
    }
  }
}
