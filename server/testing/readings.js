import { routes } from '#server/routes.js'

async function pathsOf(db, { path, access }) {
  if (!access.on) return [path]
  const isOfClient = path.includes(':mac')
  const items = isOfClient
    ? await db('clients').select('siteId as id', 'mac')
    : await db(access.on).select('id')
  return items.map(({ id, mac }) =>
    path.replace(':id', id).replace(':mac', mac)
  )
}

/** Every path that a signed-in person can GET, for every item in the database. */
export async function readablePaths(db) {
  const paths = []
  for (const route of routes) {
    const isForPeople = route.access.can || route.access === 'signedIn'
    if (route.method !== 'GET' || !isForPeople) continue
    paths.push(...(await pathsOf(db, route)))
  }
  return paths.sort()
}
