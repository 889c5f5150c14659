// Any product that keeps its own devices, clients and networks, and is asked for them.
// Its driver brings only a client. The importing, reconciling and scheduling are all here.
import { SITE_EDITS } from '#rules/roles.js'
import { declareCapabilities } from '#server/contracts/capabilities.js'
import { POLL_EVERY_S } from './observation.js'
import { openSession } from './session.js'

const CAPABILITIES = declareCapabilities({
  startsReadOnly: true,
  actsAtOnce: true
})

function limitsOf(brand, { allowChanges, name }) {
  const filters = `Filters for this site are managed in ${brand}.`
  const never = {
    'filters.edit': filters,
    'filters.editLists': filters,
    'firewall.edit': `The firewall of this site is managed in ${brand}.`,
    'vpn.edit': `VPN tunnels for this site are managed in ${brand}.`,
    'ports.edit': `Ports are managed in ${brand}.`
  }
  if (allowChanges) return never
  const reason = `This site is managed in ${brand}. To change it from here, an owner can turn on changes for the controller ${name}.`
  // The site's name, and removing it, concern only Sitewave.
  const edits = SITE_EDITS.filter((edit) => !edit.startsWith('site.'))
  return {
    ...Object.fromEntries(edits.map((edit) => [edit, reason])),
    ...never
  }
}

/**
 * The driver of a polled product. `product`, `label` and `recognise` are as for any driver,
 * and `brand` is its name within a sentence.
 *
 * `createClient({ connection, traits, credentials, clock })` makes no request. The client has:
 *
 *   describe()   -> { identity, version, fineHours }, the last being for how many hours
 *       the controller keeps 5-minute usage
 *   listSites()  -> [{ key, name, timezone, country }]
 *   check()      any cheap request that needs the sign-in
 *   site(key, signal)  -> the calls below, for one site
 *
 * Reads resolve with the records of contracts/controller-records.js:
 *
 *   networks()          -> [network], which is handed back to the calls that take it
 *   devices(networks?)  -> [device]
 *   wlans(networks?)    -> [wlan]
 *   clients()           -> [client], all that the controller remembers
 *   connectedClients()  -> [connectedClient]
 *   health()            -> health
 *   log(from, to)       -> log, or null if the controller keeps none
 *   usage({ from, to, stepMs })  -> usage, in buckets of 5 minutes or an hour
 *
 * Writes only send. Each is read back here, so "ok" need not be true:
 *
 *   createWlan(fields, networks) -> its id      updateWlan(id, changedFields, networks)
 *   deleteWlan(id)                              enableWlan(id, enabled)
 *   blockClient(mac, blocked)                   renameClient(client, name)
 *   adoptDevice(mac)    restartDevice(mac)      renameDevice(device, name)
 *
 * A call that this controller does not have or allow throws `refused`, and the rest goes on.
 */
export function polledDriver(product) {
  const { brand, createClient } = product
  return {
    pins: 'certificate',
    syncEveryMs: POLL_EVERY_S * 1000,
    syncLimitMs: 120_000,
    capabilities: () => CAPABILITIES,
    limits: (controller) => limitsOf(brand, controller),
    ...product,
    open({ services, ...context }) {
      const client = createClient({ ...context, clock: services.clock })
      return openSession(services, client, brand)
    }
  }
}
