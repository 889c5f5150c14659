import { Fragment, useEffect } from 'react'

import { useSites } from 'api'
import { addressOf, PageContext, placeAt, startOver } from 'navigation'
import { routeNamed } from 'routes'
import { useSession } from 'store'
import { Lazy, preload } from './Lazy'

const loadShell = () => import('./Shell')
const loadShellScene = () => import('./ShellScene')

/** Where this person must go instead, if anywhere. `next` carries a deep link through sign-in. */
function detour({ name, params }, status) {
  const { access } = routeNamed(name)
  if (!access && status !== 'signedIn') {
    const isWorthKeeping =
      status !== 'left' && !['Sites', 'NotFound'].includes(name)
    return {
      name: 'SignIn',
      params: { next: isWorthKeeping ? addressOf(name, params) : undefined }
    }
  }
  if (access === 'guest' && status === 'signedIn') {
    return (params?.next && placeAt(params.next)) || { name: 'Sites' }
  }
  return null
}

function Redirect({ to }) {
  // Deferred until the navigator has told its container about the current state.
  useEffect(() => {
    const timer = setTimeout(() => startOver(to.name, to.params))
    return () => clearTimeout(timer)
  }, [to])
  return null
}

/** Asks for the sites while the shell's code is still on its way. */
function EarlySites() {
  useSites({ live: false })
  return null
}

function Frame({ entry, children }) {
  const { status, user } = useSession()
  const route = routeNamed(entry.name)

  useEffect(() => {
    const needed = route.access
      ? [route.load]
      : status === 'signedIn'
        ? [loadShell, loadShellScene, route.load]
        : []
    // Side by side instead of one after another. Lazy reports any that fail.
    Promise.allSettled(needed.map(preload))
  }, [route, status])

  if (status === 'starting') return null
  const elsewhere = detour(entry, status)
  if (elsewhere) return <Redirect to={elsewhere} />
  if (route.access) return children
  return (
    <Fragment key={user.id}>
      <EarlySites />
      <Lazy load={loadShell} route={route} siteId={entry.params?.siteId}>
        {children}
      </Lazy>
    </Fragment>
  )
}

/** Around the navigator: sends people to sign-in and back, and draws the shell once they are in. */
export const frame = ({ state, children }) => (
  <Frame entry={state.routes[state.index]}>{children}</Frame>
)

/** One entry of the navigator. */
export function Scene({ route: { name, params = {} } }) {
  const route = routeNamed(name)
  if (!route.access)
    return <Lazy load={loadShellScene} route={route} params={params} />
  return (
    <PageContext value={{ route, params }}>
      <Lazy load={route.load} />
    </PageContext>
  )
}
