import { createGate } from './gate.js'
import { createApp } from './platform/http/app.js'
import { routesWith } from './routes.js'

/** The API and the web app, not yet listening. */
export function createApi(services) {
  const { settings, log, db, clock, webBuild, metrics } = services
  const { authority, vault, controllers, supportFor } = services
  const gate = createGate({ authority, vault, controllers, supportFor })
  const noteRequest = metrics?.noteRequest
  return createApp(
    { settings, log, db, clock, webBuild, gate, noteRequest },
    routesWith(services)
  )
}
