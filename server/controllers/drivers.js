import { driver as sitewave } from '#server/link/backend/index.js'
import { driver as unifi } from '#server/drivers/unifi/index.js'

/*
 * A driver is all that Sitewave knows about one product of local controller:
 *
 *   product       its name in the API
 *   label         its name for people
 *   pins          'authority' or 'certificate': whose fingerprint the owner approves
 *   syncEveryMs   from the start of one sync to the start of the next
 *   syncLimitMs   when a sync's `signal` aborts
 *   startsReadOnly  true if the owner must turn on `controller.allowChanges`
 *   actsAtOnce    true if its sessions have `act`
 *   takesSshKeys  true if it has an SSH console; its session then has `sshConsole()`
 *   unserved      permissions whose screens have nothing to show for its sites
 *
 *   limits(controller, site)  -> { [permission]: why its sites cannot do that }
 *   recognise(connection)     -> null, or its `traits`: JSON that is stored, with
 *       `credentials`, the kinds that it takes ('pairingCode', 'apiKey', 'password'),
 *       and `identity` if that is known already. The certificate is not trusted
 *       yet, and the answer may be any web server's.
 *   pair(context)             -> optional: the credentials to keep in place of those typed
 *   open(context)             -> a session, at once, without any request
 *
 * `context` is { services, connection, traits, credentials }. A session lasts
 * until the address or credentials change, so it may hold a sign-in, but another
 * process may take over at any time. It has:
 *
 *   describe()   -> { identity, version }. Proves the credentials. `identity` is
 *       the same at any address, or null if the product has none.
 *   listSites()  -> [{ key, name, timezone, country }]
 *   sync({ controller, sites, signal })  -> { upTo, more, error }, all optional
 *       `sites` are the imported rows, each with its `remoteKey`, and the only
 *       ones that it may write to. One not seen before is to be imported, and one
 *       that is gone let go. `upTo` is the time up to which data is complete, and
 *       `more` asks for another sync at once. An `error` that spared other sites
 *       is shown, but does not slow their syncs. Syncs never overlap.
 *   installLine({ controller, site })  -> optional: { installLine, expiresAt }
 *   act({ site, action, ...details })  -> optional: does what pass-on.js is given
 *   release({ controller, sites })     -> optional: the controller is being removed
 *
 * All of them throw the failures of failures.js.
 */
export const DRIVERS = [sitewave, unifi]
