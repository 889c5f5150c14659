// A driver is all that Sitewave knows about one product. For one that is polled,
// controllers/polling/index.js fills most of this in.
import Joi from 'joi'
import { contract, milliseconds, oneOf, text } from './fields.js'

const call = (meaning) => Joi.function().description(meaning)

// prettier-ignore
export const driverSchema = contract({
  product: text('Its name in the API'),
  label: text('Its name for people'),
  capabilities: call("(controller's row) -> what it can do, from declareCapabilities"),
  limits: call("(controller's row, site) -> { [permission]: why the site cannot do that now }")
}).unknown()

/*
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
 *   release({ controller, sites })     -> optional: the controller is being removed
 *
 * and, with the capability `installLine`, `actsAtOnce` or `sshKeys`:
 *
 *   installLine({ controller, site })  -> { installLine, expiresAt }
 *   act({ site, action, ...details })  -> does what controllers/pass-on.js is given
 *   sshConsole()                       -> how its console is reached
 *
 * All of them throw the errors of controllers/failures.js.
 */
// prettier-ignore
export const localDriverSchema = driverSchema.keys({
  pins: oneOf(['authority', 'certificate'], 'Whose fingerprint the owner approves'),
  syncEveryMs: milliseconds('From the start of one sync to the start of the next'),
  syncLimitMs: milliseconds("When a sync's signal aborts; a minute unless given").optional(),
  recognise: call('(connection) -> null, or its traits: JSON that is stored, with the kinds of `credentials` that it takes, and its `identity` if known. Any web server may be answering, under a certificate not yet trusted'),
  pair: call('(context) -> the credentials to keep in place of those typed').optional(),
  needsUpgradeFor: call("(controller's row) -> the features, in words, that it is too old for").optional(),
  guardEdit: call("(call, controller's row, write) -> runs a site's write in its transaction, and throws if the controller could not apply the result").optional(),
  open: call('(context) -> a session, at once and without any request')
})
