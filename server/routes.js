import { routes as audit } from './accounts/audit/index.js'
import { routes as accounts } from './accounts/index.js'
import { routes as controllers } from './controllers/index.js'
import { routes as openwrt } from './drivers/openwrt/index.js'
import { routes as telemetry } from './history/telemetry/index.js'
import { routes as timeline } from './history/timeline/index.js'
import { routes as link } from './link/on-site/index.js'
import { routes as ssh } from './link/ssh/index.js'
import { routes as management } from './management/index.js'
import { routes as network } from './network/index.js'
import { routes as operations } from './operations/routes.js'

// Each set of routes, lowest layer first, with all that it finds in `call.services`.
// prettier-ignore
const ROUTE_SETS = [
  [accounts, ['settings', 'vault', 'authority', 'urls', 'webBuild', 'google', 'removeSshKeysAddedBy']],
  [audit, []],
  [telemetry, ['series']],
  [timeline, []],
  [network, ['vault', 'live', 'timeline', 'supportFor']],
  [controllers, ['urls', 'controllers']],
  [openwrt, ['settings', 'log', 'clock', 'authority', 'urls', 'equipment', 'live', 'fleet']],
  [management, ['clock', 'vault', 'authority', 'urls', 'series', 'timeline', 'live', 'supportFor', 'controllers']],
  [link, ['log', 'vault', 'authority', 'urls', 'timeline']],
  [ssh, ['live', 'controllers', 'sshConsole']],
  [operations, ['settings', 'metrics']]
]

/** The whole API. server/platform/http/routes.js explains an entry. */
export const routes = ROUTE_SETS.flatMap(([entries]) => entries)

function serviceNamed(services, name) {
  if (name in services) return services[name]
  throw new Error(`There is no service called ${name}`)
}

/** The same routes, each with its own `services`. */
export const routesWith = (all) =>
  ROUTE_SETS.flatMap(([entries, names]) => {
    const services = Object.fromEntries(
      names.map((name) => [name, serviceNamed(all, name)])
    )
    return entries.map((route) => ({ ...route, services }))
  })
