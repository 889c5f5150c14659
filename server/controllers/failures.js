/**
 * Why a controller could not be used. `message` says what happened and `advice`
 * what to try. Both are shown to people, so they hold no secret.
 */
export class ControllerFailure extends Error {
  constructor(kind, message, details = {}) {
    super(message)
    Object.assign(this, { kind, advice: null }, details)
  }
}

/** No usable answer: down, starting, too slow or too large. Tried again with backoff. */
export const unreachable = (advice, details) =>
  new ControllerFailure('unreachable', 'The controller is unreachable', {
    advice,
    ...details
  })

export const addressRefused = (reason, step) =>
  unreachable('Use another address for this controller.', { reason, step })

/** Never tried again until the owner acts, since that could lock the account. */
export const credentialsRefused = (message, advice) =>
  new ControllerFailure('credentials', message, { advice })

export const throttled = (retryAfterMs = 300_000) =>
  new ControllerFailure(
    'throttled',
    'The controller is turning away sign-ins for now',
    {
      advice: 'Your credentials may be right. Wait a few minutes.',
      retryAfterMs
    }
  )

export const certificateChanged = () =>
  new ControllerFailure(
    'certificate',
    'The certificate is not the one that was approved',
    {
      advice:
        'No credential was sent. If the controller was reinstalled or its certificate replaced, compare the new fingerprint and approve it.'
    }
  )

export const versionMismatch = (message, advice) =>
  new ControllerFailure('version', message, { advice })

export const differentController = () =>
  new ControllerFailure(
    'identity',
    'A different controller answers at this address',
    {
      advice:
        'Check the host and port. If this one replaces the old one, confirm it: sites that it does not have keep their history but get no new data.'
    }
  )

export const tooSlow = () =>
  unreachable('It took too long to answer. It may be busy or starting.')

/** Any error of a driver's as a failure. One that it did not foresee is logged. */
export function asFailure(error, log) {
  if (error instanceof ControllerFailure) return error
  if (error.name === 'TimeoutError') return tooSlow()
  log.error({ err: error }, 'A controller could not be read')
  return unreachable(
    "Its answer could not be used. The server's log has the cause."
  )
}

/** The controller works, but one thing cannot be done. Everything else carries on. */
export const refused = (message, details) =>
  new ControllerFailure('refused', message, details)

export const isRefusal = (error) => error?.kind === 'refused'

const nullFor = (kind) => (promise) =>
  promise.catch((error) => {
    if (error.kind === kind) return null
    throw error
  })

/** Null in place of something that this controller does not have or allow. */
export const unlessRefused = nullFor('refused')

/** Null in place of an answer that was too slow or too large, where the rest must go on. */
export const unlessUnreachable = nullFor('unreachable')

export const ifPossible = (promise) => unlessUnreachable(unlessRefused(promise))

/** Why `work` was refused, or null if it succeeded. */
export const reasonAgainst = (work) =>
  work.then(
    () => null,
    (error) => {
      if (isRefusal(error)) return error.message
      throw error
    }
  )
