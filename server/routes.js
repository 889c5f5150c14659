import { routes as accounts } from './accounts/index.js'
import { routes as audit } from './accounts/audit/index.js'
import { routes as controllers } from './controllers/index.js'
import { routes as openwrt } from './drivers/openwrt/index.js'
import { routes as equipment } from './inventory/equipment/index.js'
import { routes as link } from './link/on-site/index.js'
import { routes as network } from './network/index.js'
import { routes as operations } from './operations/routes.js'
import { routes as sites } from './inventory/sites/index.js'
import { routes as ssh } from './link/ssh/index.js'
import { routes as telemetry } from './history/telemetry/index.js'
import { routes as timeline } from './history/timeline/index.js'

/** The whole API. server/platform/http/routes.js explains an entry. */
export const routes = [
  ...accounts,
  ...sites,
  ...equipment,
  ...network,
  ...telemetry,
  ...timeline,
  ...controllers,
  ...ssh,
  ...link,
  ...audit,
  ...operations,
  ...openwrt
]
