import { routes as accounts } from './accounts/index.js'
import { routes as audit } from './audit/index.js'
import { routes as controllers } from './controllers/index.js'
import { routes as openwrt } from './drivers/openwrt/index.js'
import { routes as equipment } from './equipment/index.js'
import { routes as link } from './link/index.js'
import { routes as network } from './network/index.js'
import { routes as operations } from './operations/routes.js'
import { routes as sites } from './sites/index.js'
import { routes as ssh } from './ssh/index.js'
import { routes as telemetry } from './telemetry/index.js'
import { routes as timeline } from './timeline/index.js'

/** The whole API. server/http/routes.js explains an entry. */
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
