import { TEST_STEPS } from '#rules/controller-address.js'
import { CREDENTIAL_SCHEMAS } from '#rules/schemas/controller.js'
import {
  capabilitiesAnswer,
  controllerErrorAnswer,
  controllerStatusAnswer
} from '#server/inventory/answers.js'
import {
  arrayOf,
  boolean,
  integer,
  listOf,
  named,
  object,
  oneOf,
  refusedWith,
  revision,
  text,
  time,
  uuid
} from '#server/platform/http/answers.js'

const product = text('Such as unifi. Null until it is recognised.').allow(null)
const fingerprint = text(
  'The SHA-256 hash of its pinned certificate or authority'
).allow(null)
const credentialKinds = arrayOf(
  oneOf(Object.keys(CREDENTIAL_SCHEMAS)),
  'The credentials that it takes'
)
const problemKind = text('Such as unreachable, credentials or certificate')

export const builtInAnswer = named(
  'BuiltInController',
  "The server's own controller",
  {
    id: oneOf(['built-in']),
    kind: oneOf(['cloud']),
    name: text(),
    host: text(),
    port: integer(),
    status: controllerStatusAnswer,
    capabilities: capabilitiesAnswer
  }
)

export const controllerAnswer = named('Controller', 'A local controller', {
  id: uuid(),
  accountId: uuid(),
  kind: oneOf(['local']),
  name: text(),
  host: text(),
  port: integer(),
  product,
  version: text().allow(null),
  capabilities: capabilitiesAnswer.allow(null),
  // The `current` of a stale edit leaves it out.
  fingerprint: fingerprint.optional(),
  needsUpgradeFor: arrayOf(
    text(),
    'The features, in words, that need a newer controller'
  ),
  credentialKinds,
  allowChanges: boolean(
    'Whether Sitewave may change it. Null where no permission is needed.'
  ).allow(null),
  status: controllerStatusAnswer,
  since: time('When it got its status'),
  problem: object({
    kind: problemKind,
    message: text(),
    advice: text().allow(null)
  }).allow(null),
  lastSyncAt: time().allow(null),
  lagS: integer('Seconds by which our copy is behind').allow(null),
  sites: arrayOf(
    object({ id: uuid(), name: text() }),
    'Those that were imported'
  ),
  revision
})

export const controllerListAnswer = listOf('Controller', controllerAnswer)

const offeredSite = named('OfferedSite', 'A site that a controller has', {
  key: text('What importing it takes'),
  name: text(),
  siteId: uuid('If it is imported').optional(),
  assumedCountry: text(
    'The country that it would get, if the controller names none'
  ).optional()
})

export const offeredSitesAnswer = listOf('OfferedSite', offeredSite)

const steps = arrayOf(
  named('TestStep', 'One step of testing a controller', {
    step: oneOf(TEST_STEPS),
    state: oneOf(['passed', 'waiting', 'failed', 'notRun'])
  })
)

export const testAnswer = named(
  'ControllerTest',
  'A controller that passed its test',
  {
    controller: controllerAnswer,
    steps,
    sites: arrayOf(offeredSite)
  }
)

/** The `refusals` of a route that tests a controller. */
export const TEST_REFUSALS = refusedWith(
  [409, 422, 428, 502],
  named(
    'ControllerTestError',
    'A refusal, with what the test learned if it ran',
    controllerErrorAnswer.keys({
      steps: steps.optional(),
      product: product.optional(),
      fingerprint: fingerprint
        .description('The SHA-256 hash to compare and approve')
        .optional(),
      credentialKinds: credentialKinds.optional(),
      controller: controllerAnswer.description('If it was stored').optional()
    })
  )
)

export const outagesAnswer = listOf(
  'ControllerOutage',
  named('ControllerOutage', 'A time when a controller could not be used', {
    from: time(),
    to: time('Null while it lasts').allow(null),
    kind: problemKind,
    message: text()
  })
)
