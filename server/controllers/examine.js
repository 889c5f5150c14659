import { formatAddress, TEST_STEPS } from '#rules/controller-address.js'
import { kindOfCredentials } from '#rules/schemas/controller.js'
import { isTrusted } from './certificates.js'
import { openConnection } from './connection.js'
import { within } from './deadline.js'
import { dial } from './dial.js'
import {
  ControllerFailure,
  asFailure,
  certificateChanged,
  credentialsRefused,
  differentController,
  unreachable
} from './failures.js'
import { offeredSites } from './offered-sites.js'
import { isDifferent, versionOf } from './sessions.js'

const TEST_LIMIT_MS = 9000

function notAController({ drivers }) {
  const labels = drivers.map(({ label }) => label)
  return unreachable(
    `A web server answered, but it is neither ${labels.join(' nor ')}. For Sitewave, use its controller port: 7443 unless TLS_PORT is set.`
  )
}

const asks = (needs, message) =>
  new ControllerFailure('question', message, { needs })

/** Asks each driver. Nothing secret is sent, so the certificate need not be trusted yet. */
async function recognise(test) {
  const { services, drivers, target, certificate } = test
  test.connection = openConnection(services, {
    ...target,
    pins: 'certificate',
    fingerprint: certificate.fingerprints.certificate
  })
  for (const driver of drivers) {
    const traits = await driver.recognise(test.connection)
    if (traits) return Object.assign(test, { driver, traits })
  }
  throw notAController(test)
}

async function checkIdentity(test, { identity }) {
  const { services, target, known, answers, driver } = test
  if (!identity) return
  const twin = await services
    .db('controllers')
    .where({ accountId: target.accountId, product: driver.product, identity })
    .whereNot({ id: known?.id ?? '' })
    .first()
  if (twin) {
    throw new ControllerFailure(
      'duplicate',
      `This controller is already added, as ${twin.name} at ${formatAddress(twin)}`,
      { advice: 'If it has moved, edit that one, which keeps its history.' }
    )
  }
  if (isDifferent(known, { identity }) && !answers.confirmDifferent) {
    throw differentController()
  }
}

function checkProduct({ known, driver }) {
  if (!known?.product || known.product === driver.product) return
  throw new ControllerFailure(
    'product',
    `${driver.label} answers at this address, which is another product`,
    { advice: 'Check the host and port, or add it as a new controller.' }
  )
}

function checkCertificate(test) {
  const { certificate, driver, known, answers } = test
  const { pins } = driver
  test.fingerprint = certificate.fingerprints[pins]
  const fingerprint = answers.fingerprint ?? known?.fingerprint
  if (isTrusted(certificate, { pins, fingerprint })) {
    // A public certificate is renewed often, so it is not pinned.
    if (certificate.publiclyTrusted) test.fingerprint = null
    return
  }
  if (!test.fingerprint) throw notAController(test)
  if (fingerprint || known?.product) throw certificateChanged()
  throw asks('fingerprint', "Approve the controller's certificate to continue")
}

/** Stored credentials go only to the certificate or the host that they were typed for. */
function storedCredentials({ services, known, target, fingerprint, traits }) {
  if (!known?.credentials || isDifferent(known, traits)) return null
  const isSameCertificate = fingerprint && fingerprint === known.fingerprint
  if (!isSameCertificate && target.host !== known.host) return null
  return JSON.parse(services.vault.open(known.credentials))
}

async function credentialsFor(test, context) {
  const { driver, traits, answers } = test
  const { credentials } = answers
  if (!credentials) {
    const stored = storedCredentials(test)
    if (stored) return stored
    throw asks('credentials', `Sign in to ${driver.label} to continue`)
  }
  if (!traits.credentials.includes(kindOfCredentials(credentials))) {
    throw credentialsRefused(
      `This ${driver.label} controller does not take that kind of credential`
    )
  }
  if (!driver.pair) return credentials
  const kept = await driver.pair({ ...context, credentials })
  test.isPaired = true
  return kept
}

async function signIn(test) {
  const { services, target, driver, traits, fingerprint } = test
  await test.connection.close()
  const { pins } = driver
  test.connection = openConnection(services, { ...target, pins, fingerprint })
  const context = { services, connection: test.connection, traits }
  test.credentials = await credentialsFor(test, context)
  test.session = driver.open({ ...context, credentials: test.credentials })
  test.description = await test.session.describe()
  await checkIdentity(test, test.description)
  test.sites = offeredSites(await test.session.listSites())
}

async function runSteps(test) {
  const { socket, certificate } = await dial(test.services, test.target)
  socket.destroy()
  test.certificate = certificate
  test.passed.push('lookup', 'port')

  test.step = 'product'
  await recognise(test)
  checkProduct(test)
  await checkIdentity(test, test.traits)
  test.passed.push('product')

  test.step = 'certificate'
  checkCertificate(test)
  test.passed.push('certificate')

  test.step = 'signIn'
  await signIn(test)
  test.passed.push('signIn')
}

function stepsOf({ passed, step: running }, failure) {
  const stoppedAt = failure && (failure.step ?? running)
  const stateOf = (step, index) => {
    if (step === stoppedAt) return failure.needs ? 'waiting' : 'failed'
    const isBehind = index < TEST_STEPS.indexOf(stoppedAt)
    // An unapproved certificate has not passed, although the product was asked.
    const isImplied = isBehind && step !== 'certificate'
    return passed.includes(step) || isImplied ? 'passed' : 'notRun'
  }
  return TEST_STEPS.map((step, index) => ({
    step,
    state: stateOf(step, index)
  }))
}

/** The columns of a controller that has accepted its credentials. */
const columnsOf = (test) => ({
  product: test.driver.product,
  traits: JSON.stringify(test.traits),
  fingerprint: test.fingerprint,
  credentials: test.services.vault.seal(JSON.stringify(test.credentials)),
  identity: test.description?.identity ?? test.traits.identity ?? null,
  version: versionOf(test.description ?? {})
})

/**
 * Tests `target` step by step. `known` is its row, if it has one, and `answers`
 * what the owner sent. `report` is for the reply. On success there are `columns`
 * to store, `sites` and an open session; otherwise a `failure`.
 */
export async function examine({ services, drivers }, target, known, answers) {
  const test = {
    ...{ services, drivers, target, known, answers },
    passed: [],
    step: 'lookup'
  }
  let failure
  try {
    await within(AbortSignal.timeout(TEST_LIMIT_MS), runSteps(test))
  } catch (error) {
    failure = asFailure(error, services.log)
    await test.connection?.close()
  }
  const { connection, session, sites } = test
  return {
    failure,
    // A pairing code works once, so its token is kept whatever went wrong later.
    columns: !failure || test.isPaired ? columnsOf(test) : null,
    opened: { connection, session },
    sites,
    report: {
      steps: stepsOf(test, failure),
      product: test.driver?.product ?? null,
      fingerprint: test.fingerprint ?? null,
      credentialKinds: test.traits?.credentials ?? []
    }
  }
}
