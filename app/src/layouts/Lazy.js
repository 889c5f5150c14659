import { useEffect, useReducer, useState } from 'react'

import { Loading } from 'components/ui'

const components = new Map()

/** Fetches a module ahead of its use. `load` is `() => import(...)`. */
export async function preload(load) {
  components.set(load, (await load()).default)
}

/**
 * Draws a module's default export once it has arrived. React.lazy would do,
 * but it holds every fallback on screen for 300 ms.
 */
export function Lazy({ load, fallback = <Loading />, ...props }) {
  const [, redraw] = useReducer((count) => count + 1, 0)
  const [error, setError] = useState(null)
  const Component = components.get(load)

  useEffect(() => {
    if (!Component) preload(load).then(redraw, setError)
  }, [load, Component])

  if (error) throw error
  return Component ? <Component {...props} /> : fallback
}
