import { builtInAnswer } from './answers.js'

// The server is itself the controller of the sites that were added by hand.
export const BUILT_IN_ID = 'built-in'

function presentBuiltIn({ services }) {
  const { hostname, port } = new URL(services.urls.device)
  return {
    id: BUILT_IN_ID,
    kind: 'cloud',
    name: 'Built in',
    host: hostname,
    port: Number(port || 443),
    status: 'online',
    capabilities: services.controllers.capabilitiesOf(null)
  }
}

export const builtInRoute = {
  method: 'GET',
  path: `/controllers/${BUILT_IN_ID}`,
  summary: "Read the server's own controller, which devices call",
  access: 'signedIn',
  answer: builtInAnswer,
  read: presentBuiltIn
}
