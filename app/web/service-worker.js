// Lets the app open while its server is away. It never sees an API answer.
import { addRoute, matchPrecache, precache } from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'

const PATIENCE_MS = 5000

const savedPage = () => matchPrecache('index.html')
const pause = (ms) => new Promise((done) => setTimeout(done, ms))

/** The server is always asked first, so that a reload brings its current build. */
async function openPage({ request }) {
  const asked = fetch(request).catch(() => null)
  const answer = await Promise.race([asked, pause(PATIENCE_MS)])
  // A reverse proxy answers 502 in place of a server that is down.
  if (answer && answer.status < 500) return answer
  return (await savedPage()) ?? (await asked) ?? Response.error()
}

// The build fills in the list: see `listFilesInWorker`.
precache(self.BUILT_FILES)
registerRoute(new NavigationRoute(openPage))
addRoute()

self.addEventListener('install', () => self.skipWaiting())
